import { differences } from '@/domain/fields';
import { TEST } from '@/domain/records';
import type { Test } from '@/domain/records';
import { findRow } from '../findRow';
import type { Journal, Undo } from '../journal';
import { newRow, testColumns } from '../rows';
import { fromStored } from '../tables';

/** Who was told stays as it is stored: `setTold` changes that. */
export function saveTest(journal: Journal, test: Omit<Test, 'told'>, now: number): Promise<void> {
  return journal.write(async (writer) => {
    const [row] = await writer.select('tests', { id: test.id });
    if (!row) {
      return writer.create('tests', [
        { ...newRow(now, test.id), ...testColumns({ ...test, told: [] }, now) },
      ]);
    }
    const stored = fromStored(TEST, row);
    const values = { ...test, told: stored.told };
    // Restore keeps the later version, so one that did not change keeps its time.
    if (differences(TEST, stored, values).length > 0) {
      await writer.update('tests', test.id, testColumns(values, now));
    }
  });
}

export function setTold(
  journal: Journal,
  testId: string,
  personId: string,
  isTold: boolean,
  now: number,
): Promise<void> {
  return journal.write(async (writer) => {
    const test = fromStored(TEST, await findRow(writer, 'tests', testId));
    const others = test.told.filter((id) => id !== personId);
    const told = isTold ? [...others, personId] : others;
    await writer.update('tests', testId, testColumns({ ...test, told }, now));
  });
}

export function deleteTest(journal: Journal, id: string): Promise<Undo> {
  return journal.write(async (writer) => {
    const tests = await writer.destroy('tests', { id });
    return () => journal.write((undo) => undo.create('tests', tests));
  });
}
