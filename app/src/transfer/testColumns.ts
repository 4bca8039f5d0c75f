import { TEST_RESULTS } from '@/domain/records';
import type { TestValues } from '@/domain/records';
import { joinIds, joinNames, splitIds, splitNames } from './csvCells';

type TestColumns = {
  [Name in keyof TestValues]: {
    heading: string;
    write(value: TestValues[Name]): string;
    /** Undefined for a cell that is not what Export writes. */
    read(cell: string): TestValues[Name] | undefined;
  };
};

function readResults(cell: string): TestValues['results'] | undefined {
  const results = splitNames(cell).map((text) => {
    const at = text.lastIndexOf(': ');
    const result = TEST_RESULTS.find((known) => known === text.slice(at + 2).toLowerCase());
    return at > 0 && result ? { infection: text.slice(0, at), result } : undefined;
  });
  return results.every((result) => result !== undefined) ? results : undefined;
}

/** The columns of the spreadsheet of tests, for both directions. */
export const TEST_COLUMNS: TestColumns = {
  day: { heading: 'Date', write: String, read: String },
  results: {
    heading: 'Test results',
    write: (results) => joinNames(results.map(({ infection, result }) => `${infection}: ${result}`)),
    read: readResults,
  },
  note: { heading: 'Note', write: String, read: String },
  told: { heading: 'Told', write: joinIds, read: (cell) => (cell ? splitIds(cell) : []) },
};
