import { strFromU8, unzipSync } from 'fflate';
import { bytesAsFile } from '@test/support/files';
import { calendarOf, eventOf, workbookOf, zipOf } from '@test/support/importFiles';
import { readFile, readingOptions } from '@test/support/importing';
import { refuseIfMore, rowCounter } from './limits';
import { readImport } from './readImport';
import { csvRows } from './spreadsheet/csv';
import { withoutLiterals } from './spreadsheet/xlsxNumbers';

// What makes a large file costly, at small sizes. `npm run bench:import -- --large` reads the large ones under a 512 MB heap.

test('empty rows and the empty cells that end a row are not kept', async () => {
  const rows = await csvRows(
    await readingOptions(),
    `Date,Who,,,\n${',,,,\r\n'.repeat(20_000)}2024-01-31,Sam,,,`,
  );
  expect(rows).toEqual([
    { line: 1, cells: ['Date', 'Who'], width: 5 },
    { line: 20_002, cells: ['2024-01-31', 'Sam'], width: 5 },
  ]);
});

test('a stray cell in column IV costs only its own row', async () => {
  const parts = Object.entries(
    unzipSync(
      workbookOf({
        Dates: [
          ['Date', 'Who'],
          ['2024-01-30', 'Ana'],
          ['2024-01-31', 'Sam'],
        ],
      }),
    ),
  );
  const file = zipOf(
    Object.fromEntries(
      parts.map(([name, bytes]) => [
        name,
        strFromU8(bytes).replace('</row></sheetData>', '<c r="IV3"><v>7</v></c></row></sheetData>'),
      ]),
    ),
  );
  expect((await readFile(file)).activities).toMatchObject([{ notes: '' }, { notes: 'Column IV: 7' }]);
});

test('no event, letter or line is lost where one piece of a file ends', async () => {
  const text = calendarOf(
    ...['One', 'Zwölf 🙂'].map((title) => eventOf('DTSTART:20240131', `SUMMARY:${title}`)),
  );
  const [second, end] = [text.lastIndexOf('BEGIN') - 2, Buffer.byteLength(text)];
  for (let cut = second; cut < end; cut += 3) {
    const padded = text.replace('VERSION:2.0', 'VERSION:2.0'.padEnd(256 * 1024 - cut + 11, '0'));
    expect((await readFile(padded)).activities).toMatchObject([
      { line: 3, notes: 'One' },
      { line: 7, notes: 'Zwölf 🙂' },
    ]);
  }
});

test('exactly 200,000 rows under a header are allowed, and one more is not', () => {
  expect(() => rowCounter()(200_001, 0)).not.toThrow();
  expect(() => refuseIfMore(200_000, 'rows')).not.toThrow();
  expect(() => refuseIfMore(200_001, 'rows')).toThrow('tooManyRecords');
});

test('a number format of a million brackets is passed over', () =>
  expect(withoutLiterals('['.repeat(1e6))).toHaveLength(255));

test('progress is reported before the file is read, and never goes back', async () => {
  const shares = [];
  const file = bytesAsFile('file', `Date,Who\n${'2024-01-31,Sam\n'.repeat(2000)}`);
  const read = (...range) =>
    shares.length > 0 ? file.read(...range) : Promise.reject(new Error('No progress yet'));
  await readImport(
    { ...file, read },
    { ...(await readingOptions()), onProgress: (share) => void shares.push(share) },
  );
  expect(shares).toEqual([...shares].sort((a, b) => a - b));
  expect(Math.max(...shares.map((share, at) => share - (shares[at - 1] ?? 0)))).toBeLessThan(0.15);
});

test('plain text is never normalised', async () => {
  const normalize = jest.spyOn(String.prototype, 'normalize');
  await readFile('When,Who,Rating,Notes,Length\n31 Jan 2024,Sam and Ana,3.5,"two\nlines ",1h30');
  expect(normalize).not.toHaveBeenCalled();
  normalize.mockRestore();
});

describe('a zip', () => {
  const altered = (change) => {
    const zip = Buffer.from(zipOf({ 'dates.txt': '', 'dates.csv': 'Date\n2024-01-31' }));
    change(zip, zip.lastIndexOf('PK\x01\x02'));
    return readFile(zip);
  };

  test('whose checksum is wrong is damaged', () =>
    expect(altered((zip, entry) => (zip[entry + 16] ^= 1))).rejects.toRefuse('damaged'));

  test('that is locked says so', () =>
    expect(altered((zip, entry) => (zip[entry + 8] |= 1))).rejects.toRefuse('locked'));

  test('that is packed in another way says so', () =>
    expect(altered((zip, entry) => (zip[entry + 10] = 12))).rejects.toRefuse('packed in a way'));
});
