import { PAGE_SIZE } from '@/journal/activities/read';

/** How much of a long list has to be read. */
export interface Reach {
  /** How many entries are listed. It doubles, so that scrolling far lists each about twice. */
  count: number;
  /** The pages whose activities are read whole. */
  pages: number[];
}

export const FIRST_REACH: Reach = { count: PAGE_SIZE, pages: [0] };

/** Rows this near to a drawn one are read, so that they are there before they are needed. */
const AHEAD = 8;

const pagesNear = (index: number): number[] =>
  [Math.max(0, index - AHEAD), index + AHEAD].map((near) => Math.floor(near / PAGE_SIZE));

/** Says that the row at this index is drawn, and returns how to say that it no longer is. */
export type NoteDrawn = (index: number) => () => void;

/** Follows which rows are drawn, and reports a new reach whenever one comes near a page that is not read. */
export function followRows(onReach: (reach: Reach) => void): NoteDrawn {
  const drawn = new Set<number[]>();
  let reach = FIRST_REACH;
  return (index) => {
    const needed = pagesNear(index);
    drawn.add(needed);
    if (!needed.every((page) => reach.pages.includes(page))) {
      // The top is always one tap away.
      const pages = [...new Set([0, ...[...drawn].flat()])].sort((a, b) => a - b);
      const enough = PAGE_SIZE * 2 ** Math.ceil(Math.log2(pages.at(-1)! + 1));
      reach = { pages, count: Math.max(reach.count, enough) };
      onReach(reach);
    }
    return () => drawn.delete(needed);
  };
}

export const withinReach = <T>(entries: readonly T[], { pages }: Reach): T[] =>
  pages.flatMap((page) => entries.slice(page * PAGE_SIZE, (page + 1) * PAGE_SIZE));
