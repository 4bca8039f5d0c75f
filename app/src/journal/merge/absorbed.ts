import type { Reader, Writer } from '../store/access';

interface Versioned {
  id: string;
  updatedAt: number;
}

/** A contact or tag that its owner merged into another, with the time of its own last edit. */
export interface Absorbed extends Versioned {
  intoId: string;
}

/** Remembers a merge, so that an older backup does not bring the duplicate back. Returns how to forget it. */
export async function noteAbsorbed(
  writer: Writer,
  { id, updatedAt }: Versioned,
  intoId: string,
): Promise<(writer: Writer) => Promise<void>> {
  await writer.run([['insert or replace into absorbed values (?, ?, ?)', [[id, intoId, updatedAt]]]]);
  return (undo) => undo.run([['delete from absorbed where id = ?', [[id]]]]);
}

export const readAbsorbed = (reader: Reader): Promise<Absorbed[]> =>
  reader.all('select id, intoId, updatedAt from absorbed');

/**
 * For each of the backup's records that was merged away here, the one that holds it now. There is none if the
 * backup has a later edit of it, or the other has been deleted: then only its return loses nothing.
 */
export function mergeTargetsOf(
  ours: Versioned[],
  theirs: Versioned[],
  absorbed: Absorbed[],
): Map<string, string> {
  const here = new Set(ours.map(({ id }) => id));
  const merges = new Map(absorbed.map((merge) => [merge.id, merge]));
  const mergeTargets = new Map<string, string>();
  for (const { id, updatedAt } of theirs) {
    if (here.has(id) || updatedAt > (merges.get(id)?.updatedAt ?? -Infinity)) continue;
    // A set's loop also visits what is added to it, and each only once.
    const line = new Set([id]);
    for (const each of line) {
      if (here.has(each)) mergeTargets.set(id, each);
      else line.add(merges.get(each)?.intoId ?? each);
    }
  }
  return mergeTargets;
}
