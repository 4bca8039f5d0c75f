import fc from 'fast-check';
import Papa from 'papaparse';
import { csvRows } from './csv';

const rowsOf = (text) => csvRows({ onProgress: () => undefined }, text);

test('whatever Papa Parse writes is read back, with each row’s first line', () => {
  const cell = fc.string({ unit: fc.constantFrom(...'ab é,;|"\t\r\n'), maxLength: 6 });
  return fc.assert(
    fc.asyncProperty(
      fc.array(fc.tuple(cell, cell), { maxLength: 6 }),
      fc.constantFrom(',', ';', '\t'),
      fc.constantFrom('\n', '\r\n', '\r'),
      async (pairs, delimiter, newline) => {
        const table = [['Date', 'Who', 'Notes'], ...pairs.map((pair) => [...pair, 'x'])];
        const lineOf = (at) =>
          at ? Papa.unparse(table.slice(0, at), { delimiter, newline }).split(/\r\n?|\n/).length + 1 : 1;
        expect(await rowsOf(Papa.unparse(table, { delimiter, newline }))).toEqual(
          table.map((cells, at) => ({ line: lineOf(at), cells, width: 3 })),
        );
      },
    ),
    { seed: 18, numRuns: 200 },
  );
});
