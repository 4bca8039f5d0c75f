import { PAGE_SIZE } from '@/journal/activities/read';

/** How much of a long list has to be read. */
export interface ReadRange {
  /** How many entries are listed. It doubles, so that scrolling far lists each about twice. */
  count: number;
  /** The pages whose activities are read whole. */
  pages: number[];
}

export const FIRST_RANGE: ReadRange = { count: PAGE_SIZE, pages: [0] };

/** A count that lists everything. */
export const ALL = 1_000_000_000;

/** Rows this near to a drawn one are read, so that they are there before they are needed. */
const AHEAD = 8;

const pagesNear = (index: number): number[] =>
  [Math.max(0, index - AHEAD), index + AHEAD].map((near) => Math.floor(near / PAGE_SIZE));

/** Says that the row at this index is drawn, and returns how to say that it no longer is. */
export type NoteDrawn = (index: number) => () => void;

/** Follows which rows are drawn, and reports a new range whenever one comes near a page that is not read. */
export function followRows(onRange: (range: ReadRange) => void): NoteDrawn {
  const drawn = new Set<number[]>();
  let range = FIRST_RANGE;
  return (index) => {
    const needed = pagesNear(index);
    drawn.add(needed);
    if (!needed.every((page) => range.pages.includes(page))) {
      // The top is always one tap away.
      const pages = [...new Set([0, ...[...drawn].flat()])].sort((a, b) => a - b);
      const enough = PAGE_SIZE * 2 ** Math.ceil(Math.log2(pages.at(-1)! + 1));
      range = { pages, count: Math.max(range.count, enough) };
      onRange(range);
    }
    return () => drawn.delete(needed);
  };
}

export const withinRange = <T>(entries: readonly T[], { pages }: ReadRange): T[] =>
  pages.flatMap((page) => entries.slice(page * PAGE_SIZE, (page + 1) * PAGE_SIZE));
