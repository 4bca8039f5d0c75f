import sql from 'sql-template-tag';
import type { Reader, Writer } from '../store/access';

/** A contact or tag that its owner merged into another. */
export interface Absorbed {
  id: string;
  intoId: string;
  /** The time of its own last edit. The other record holds all that it said by then. */
  updatedAt: number;
  /** Of the card that it was imported from. */
  fingerprint: string | null;
}

type Merged = Pick<Absorbed, 'id' | 'updatedAt'> & { fingerprint?: string | null };

export const absorbedInto = (intoId: string, { id, updatedAt, fingerprint = null }: Merged): Absorbed => ({
  id,
  intoId,
  updatedAt,
  fingerprint,
});

/** Remembers a merge, so that no backup or import brings the duplicate back. Returns how to forget it. */
export async function noteAbsorbed(
  writer: Writer,
  { id, updatedAt, fingerprint = null }: Merged,
  intoId: string,
): Promise<(writer: Writer) => Promise<void>> {
  await writer.execute(
    sql`insert or replace into absorbed values (${id}, ${intoId}, ${updatedAt}, ${fingerprint})`,
  );
  return (undo) => undo.execute(sql`delete from absorbed where id = ${id}`);
}

/**
 * Records that were merged, on either side and through any number of steps, are one. For each such id, this gives the
 * id that stays: the first of `present` that was never merged away, or else the one edited last.
 */
export function keptIdsOf(present: readonly Merged[], merges: readonly Absorbed[]): Map<string, string> {
  const groups = new Map<string, Set<string>>();
  for (const { id, intoId } of merges) {
    const group = groups.get(intoId) ?? new Set([intoId]);
    for (const each of groups.get(id) ?? [id]) groups.set(each, group.add(each));
    groups.set(intoId, group);
  }
  const mergedAway = new Set(merges.map(({ id }) => id));
  const keptIds = new Map<string, string>();
  const grouped = present.filter(({ id }) => groups.has(id));
  const byLastEdit = [...grouped].sort((a, b) => b.updatedAt - a.updatedAt || (a.id < b.id ? -1 : 1));
  for (const { id } of [...grouped.filter((row) => !mergedAway.has(row.id)), ...byLastEdit]) {
    if (!keptIds.has(id)) groups.get(id)!.forEach((each) => keptIds.set(each, id));
  }
  return keptIds;
}

export const readAbsorbed = (reader: Reader): Promise<Absorbed[]> =>
  reader.all('select id, intoId, updatedAt, fingerprint from absorbed order by rowid');

/** The contact who now holds each one that was merged away, by the id that they had and by their card's fingerprint. */
export async function readMergedContacts(
  reader: Reader,
): Promise<Record<'byId' | 'byFingerprint', Map<string, string>>> {
  const merges = await readAbsorbed(reader);
  const contacts = await reader.all<Merged>('select id, updatedAt from contacts');
  const byId = keptIdsOf(contacts, merges);
  for (const { id } of contacts) byId.delete(id);
  const byFingerprint = new Map<string, string>();
  for (const { id, fingerprint } of merges)
    if (fingerprint !== null && byId.has(id)) byFingerprint.set(fingerprint, byId.get(id)!);
  return { byId, byFingerprint };
}

/** The merges that this journal has yet to remember. */
export function newMerges(ours: Absorbed[], others: Absorbed[]): Absorbed[] {
  const known = new Map(ours.map((merge) => [merge.id, merge]));
  const added = new Map<string, Absorbed>();
  for (const merge of others) {
    const before = added.get(merge.id) ?? known.get(merge.id);
    if (!before || merge.updatedAt > before.updatedAt) added.set(merge.id, merge);
  }
  return [...added.values()];
}
