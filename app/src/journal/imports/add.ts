import type { Identity, OnProgress } from '@/domain/imported';
import type { Photo } from '@/domain/photos';
import { relinkDeletedPeople } from '../contacts/deletedPeople';
import type { Journal } from '../journal';
import { settleCurrency } from '../preferences';
import { noteColumns, testColumns } from '../rows';
import { inBulk } from '../summaries/triggers';
import type { Rows } from '../tables';
import { addActivities } from './addActivities';
import { addPeople } from './addPeople';
import type { PersonToAdd } from './addPeople';
import { changeRecord, stampFor } from './changes';
import type { Batch } from './changes';
import { marked } from './fingerprints';
import type { Matches } from './match';

export interface Additions<Picture = Photo> extends Pick<Matches, 'activities' | 'notes' | 'tests'> {
  /** Chosen with the preview, so that adding it twice adds it once. */
  importId: string;
  people: PersonToAdd<Picture>[];
  /** What the costs are in, for a journal that has no currency yet. */
  currency?: string;
}

type ExportedTable = 'notes' | 'tests';

async function addExported<T extends ExportedTable>(
  batch: Batch,
  table: T,
  records: { identity: Identity; columns: ReturnType<typeof noteColumns | typeof testColumns> }[],
): Promise<void> {
  if (records.length === 0) return;
  const { writer, importId, now } = batch;
  const stored = new Map((await writer.select<ExportedTable>(table)).map((row) => [row.id, row]));
  const rows: Rows[ExportedTable][] = [];
  for (const { identity, columns } of records) {
    const { id, changedAt } = identity;
    const row = stored.get(id);
    if (row)
      await changeRecord<ExportedTable>(batch, table, row, {
        ...columns,
        updatedAt: stampFor(row, identity, now),
      });
    else
      rows.push({
        ...columns,
        id,
        createdAt: changedAt,
        updatedAt: changedAt,
        importId,
        fingerprint: marked('', true),
      });
  }
  await writer.create<ExportedTable>(table, rows);
}

/** Adds everything or nothing. */
export function addImport(
  journal: Journal,
  { importId, people, activities, notes, tests, currency }: Additions,
  now: number,
  onProgress: OnProgress = () => undefined,
): Promise<void> {
  return journal.writeLarge(async (writer) => {
    if (people.length + activities.length + tests.length === 0) return;
    if ((await writer.select('imports', { id: importId })).length > 0) return;
    const batch = { writer, importId, now };
    const contactIdOf = await addPeople(batch, people);
    await inBulk(writer, activities.length, () => addActivities(batch, activities, contactIdOf, onProgress));
    await addExported(
      batch,
      'notes',
      notes.flatMap((note) => {
        const contactId = contactIdOf({ id: note.contactId, name: note.contactName });
        return contactId
          ? { identity: note.identity, columns: noteColumns({ ...note, contactId }, now) }
          : [];
      }),
    );
    await addExported(
      batch,
      'tests',
      tests.map((test) => ({ identity: test.identity, columns: testColumns(test, now) })),
    );
    if (currency && activities.some(({ cost }) => cost !== null)) await settleCurrency(writer, currency);
    await relinkDeletedPeople(writer);
    await writer.create('imports', [{ id: importId, createdAt: now, filled: '[]' }]);
  });
}
