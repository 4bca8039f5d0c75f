import sql from 'sql-template-tag';
import type { Identity } from '@/domain/imported';
import { isAsImported } from '../merge/changes';
import { among } from '../sqlParts';
import type { Writer } from '../store/access';
import type { Rows } from '../tables';

// What an import replaced in a record that was there already is kept for its undo. A trigger forgets it as soon as the
// record is edited or deleted, so that text which the owner removes leaves no copy.

type ChangedTable = 'activities' | 'contacts' | 'notes' | 'tests';
type LinkTable = 'activityPeople' | 'activityTags';

export interface Batch {
  writer: Writer;
  importId: string;
  now: number;
}

/** What goes with a record's own columns. */
interface Belongings {
  /** Present when the rating was replaced. */
  ratings?: Rows['ratings'][];
  /** When the activity's rating was last changed, as the import left it. */
  ratedAt?: number;
  addedLinks?: Partial<Record<LinkTable, string[]>>;
  removedLinks?: { [T in LinkTable]?: Rows[T][] };
  addedPhotos?: string[];
}

interface Before extends Belongings {
  table: ChangedTable;
  columns: object;
  /** The record's entries for earlier imports, which the trigger empties. */
  earlier: { importId: string; before: string }[];
}

/**
 * The `updatedAt` for a record that an import changes. A later version from Export keeps the time in its file. A
 * record that the owner never edited gains a millisecond: it then wins over its copy in a backup, but not over an edit.
 */
export function stampFor(
  row: Rows[ChangedTable],
  identity: Identity | undefined,
  now: number,
  changedAt = row.updatedAt,
): number {
  if (identity?.id === row.id)
    return identity.changedAt > changedAt ? identity.changedAt : Math.max(now, changedAt + 1);
  return isAsImported(row) && changedAt === row.updatedAt ? row.updatedAt + 1 : now;
}

/** Gives a record these columns, and keeps those that it had. */
export async function changeRecord<T extends ChangedTable>(
  { writer, importId }: Batch,
  table: T,
  row: Rows[T],
  columns: Partial<Rows[T]> & { updatedAt: number },
  belongings: Belongings = {},
  staysImported = isAsImported(row),
): Promise<void> {
  const after = staysImported ? { ...columns, createdAt: columns.updatedAt } : columns;
  const names = (Object.keys(after) as (keyof Rows[T])[]).filter((name) => after[name] !== row[name]);
  const earlier = await writer.query<Before['earlier'][number]>(
    sql`select importId, before from importChanges where recordId = ${row.id} and before is not null`,
  );
  const before: Before = {
    table,
    columns: Object.fromEntries(names.map((name) => [name, row[name]])),
    earlier,
    ...belongings,
  };
  await writer.update(table, row.id, after);
  await writer.execute(
    sql`insert into importChanges values (${row.id}, ${importId}, ${JSON.stringify(before)})`,
  );
}

async function putBack(writer: Writer, id: string, before: Before): Promise<void> {
  await writer.update(before.table, id, before.columns);
  if (before.ratings) {
    await writer.destroy('ratings', { activityId: id });
    await writer.create('ratings', before.ratings);
  }
  for (const [table, ids] of Object.entries(before.addedLinks ?? {}))
    await writer.destroy(table as LinkTable, { id: ids });
  // A person or a tag may have gone in the meantime.
  for (const link of before.removedLinks?.activityPeople ?? []) {
    const isThere = (await writer.select('contacts', { id: link.contactId })).length > 0;
    await writer.destroy('activityPeople', { activityId: id, contactId: link.contactId });
    if (isThere) await writer.create('activityPeople', [link]);
  }
  for (const link of before.removedLinks?.activityTags ?? []) {
    const isThere = (await writer.select('tags', { id: link.tagId })).length > 0;
    await writer.destroy('activityTags', { activityId: id, tagId: link.tagId });
    if (isThere) await writer.create('activityTags', [link]);
  }
  if (before.addedPhotos)
    await writer.execute(sql`delete from photos where id in ${among(before.addedPhotos)}`);
  for (const entry of before.earlier)
    await writer.execute(
      sql`update importChanges set before = ${entry.before} where recordId = ${id} and importId = ${entry.importId}`,
    );
}

/** Takes back an import's changes. Returns how many stay, because the owner has edited or rated those records since. */
export async function undoChanges(writer: Writer, importId: string): Promise<number> {
  const entries = await writer.query<{ recordId: string; before: string | null; ratedAt: number | null }>(
    sql`select recordId, before, (select ratedAt from ratings where activityId = recordId) ratedAt
        from importChanges where importId = ${importId}`,
  );
  let kept = 0;
  for (const { recordId, before: json, ratedAt } of entries) {
    const before = json === null ? undefined : (JSON.parse(json) as Before);
    if (before && (before.ratedAt ?? null) === ratedAt) await putBack(writer, recordId, before);
    else kept++;
  }
  await writer.execute(sql`delete from importChanges where importId = ${importId}`);
  return kept;
}
