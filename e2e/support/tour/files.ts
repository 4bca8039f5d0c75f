import { readFileSync } from 'node:fs';
import Papa from 'papaparse';

type Own = (text: string) => string;

export const LONG_NAME = 'Wolfeschlegelsteinhausenbergerdorff'.padEnd(60, 'w');
export const LONG_NOTE = 'word '.repeat(40);
const TAGS = Array.from({ length: 12 }, (_, at) => `tag${at}`.padEnd(at % 3 ? 8 : 24, 'm')).join(' | ');

const EXTREMES = `Date,Time,Type,People,Place,Tags,Notes,Overall,Chemistry,Satisfaction,Cost
2026-11-19,19:00,date,${LONG_NAME},The long table at the back of the old bell,${TAGS},Bring flowers,,,,
2026-11-17,20:00,both,${LONG_NAME},,${TAGS},${LONG_NOTE},5,5,5,1234.56
2026-11-17,10:00,sex,${LONG_NAME},,,,5,5,5,`;

const file = (name: string, content: string) => ({
  name,
  mimeType: 'application/octet-stream',
  buffer: Buffer.from(content),
});

function spreadsheet(name: string, csv: string, own: Own) {
  const transform = (cell: string, column: string) =>
    ['People', 'Place', 'Tags', 'Notes'].includes(column) ? own(cell) : cell;
  return file(name, Papa.unparse(Papa.parse(csv, { header: true, skipEmptyLines: true, transform }).data));
}

/** Three years of a journal, then a 60-letter name with twelve tags, and a file that leaves Import in doubt. */
export const filesOf = (own: Own) => ({
  sample: spreadsheet('sample.csv', readFileSync('samples/three-years.csv', 'utf8'), own),
  extremes: spreadsheet('long.csv', EXTREMES, own),
  card: file(
    'card.vcf',
    `BEGIN:VCARD\r\nVERSION:3.0\r\nFN:${own(LONG_NAME)}\r\nTEL:+44 20 7946 0000\r\nEMAIL:${'w'.repeat(40)}@example.com\r\nBDAY:1994-11-24\r\nEND:VCARD\r\n`,
  ),
  doubtful: file('doubtful.csv', own('When,Who,Score\n03/04/2025,Sam,4\n05/06/2025,Sam,3\nsoon,Sam,2')),
});
