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

test('a well-formed file is read as Papa Parse reads it, however its cells are quoted and its rows end', () => {
  const text = fc.string({
    unit: fc.constantFrom(...'ab é😀,;|"\t\n\\\'', '""', '\r\n', '","'),
    maxLength: 8,
  });
  const row = fc.array(fc.record({ text, isQuoted: fc.boolean() }), { maxLength: 5 });
  return fc.assert(
    fc.asyncProperty(
      fc.array(row, { maxLength: 8 }),
      fc.constantFrom(',', ';', '\t', '|'),
      fc.constantFrom('\n', '\r\n', '\r'),
      fc.boolean(),
      async (rows, delimiter, newline, endsInNewline) => {
        const written = ({ text, isQuoted }) =>
          isQuoted || /["\r\n]/.test(text) || text.includes(delimiter)
            ? `"${text.replaceAll('"', '""')}"`
            : text;
        const lines = [['Date', 'Who', 'Notes'], ...rows.map((cells) => cells.map(written))];
        const file =
          lines.map((cells) => cells.join(delimiter)).join(newline) + (endsInNewline ? newline : '');
        const { data, errors } = Papa.parse(file, { delimiter, newline, skipEmptyLines: 'greedy' });
        expect(errors).toEqual([]);
        expect(
          (await rowsOf(file)).map(({ cells, width }) =>
            Array.from({ length: width }, (_, at) => cells[at] ?? ''),
          ),
        ).toEqual(data);
      },
    ),
    { seed: 18, numRuns: 1000 },
  );
});
