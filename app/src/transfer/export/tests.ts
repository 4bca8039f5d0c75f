import { TEST } from '@/domain/records';
import type { TestValues } from '@/domain/records';
import { dayOf } from '@/domain/time';
import type { Reader } from '@/journal/store/access';
import { fromStored } from '@/journal/tables';
import type { FileToSave } from '@/platform/files/fileToSave';
import { joinIds } from '../csvCells';
import { IDENTITY_HEADINGS, writeStamp } from '../identity';
import { TEST_COLUMNS } from '../testColumns';
import { csvFile, csvLine } from './csvFile';

const cellOf = <Name extends keyof TestValues>(test: TestValues, name: Name): string =>
  TEST_COLUMNS[name].write(test[name]);

/** Every test, oldest first. With none the file is empty. */
export async function exportTests(reader: Reader, now: number): Promise<FileToSave> {
  const names = Object.keys(TEST_COLUMNS) as (keyof TestValues)[];
  const headings = [
    ...names.map((name) => TEST_COLUMNS[name].heading),
    IDENTITY_HEADINGS.id,
    IDENTITY_HEADINGS.changed,
  ];
  const rows = (await reader.select('tests')).sort((a, b) => Number(a.day > b.day) - Number(a.day < b.day));
  const lines = rows.map((row) => [
    ...names.map((name) => cellOf(fromStored(TEST, row), name)),
    joinIds([row.id]),
    writeStamp(row.updatedAt),
  ]);
  const name = `tests-${dayOf(now)}.csv`;
  if (rows.length === 0) return { ...csvFile(name, []), bytes: new Uint8Array() };
  return csvFile(name, [headings, ...lines].map(csvLine));
}
