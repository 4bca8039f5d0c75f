import { readFileSync } from 'node:fs';
import Papa from 'papaparse';
import { workbookOf, zipOf } from '@test/support/importFiles';
import { readFile } from '@test/support/importing';

const SAMPLE = readFileSync('samples/three-years.csv', 'utf8');
const [HEADER, ...ROWS] = Papa.parse<string[]>(SAMPLE.trim()).data;

const saved = (change, options = {}) => Papa.unparse([HEADER, ...ROWS.map(change)], options);
const withDates = (spell) => saved(([day, ...rest]) => [spell(...day.split('-')), ...rest]);
const serialOf = (day) => Date.parse(day) / 86_400_000 + 25_569;
const fractionOf = (time) => Date.parse(`1970-01-01T${time}Z`) / 86_400_000;
const twelveHour = (time) =>
  `${Number(time.slice(0, 2)) % 12 || 12}${time.slice(2)}:00 ${time < '12' ? 'AM' : 'PM'}`;
const asWorkbook = (shift, options?) =>
  workbookOf(
    {
      Dates: [
        ['My dates'],
        [],
        HEADER,
        ...ROWS.map(([day, time, ...rest]) => [
          { date: serialOf(day) - shift },
          { time: fractionOf(time) },
          ...rest.map((cell) => Number(cell) || cell),
        ]),
      ],
    },
    options,
  );

async function recordsIn(content, answers?) {
  const { activities, skipped } = await readFile(content, answers);
  return { skipped, activities: activities.map(({ line, source, ...activity }) => activity) };
}

let original;
beforeAll(async () => (original = await recordsIn(SAMPLE)));

test('the sample journal is read whole', () => {
  expect(original).toMatchObject({ skipped: [], activities: { length: 420 } });
  expect(original.activities[5]).toMatchObject({
    day: '2023-09-12',
    time: '12:45',
    kind: 'both',
    people: ['Sam'],
    place: 'Their place',
    durationMin: 45,
    tags: ['dinner'],
    notes: 'Laughed a lot 🙂',
    protection: 'yes',
    rating: { overall: 2, chemistry: 2, satisfaction: 3, seeAgain: 'unsure' },
  });
});

test.each(
  Object.entries({
    'with a byte-order mark and Windows line ends': () => `\ufeff${saved((row) => row)}`,
    'as Unicode text with tabs': () =>
      Buffer.from(`\ufeff${saved((row) => row, { delimiter: '\t' })}`, 'utf16le'),
    'as big-endian UTF-16': () => Buffer.from(`\ufeff${SAMPLE}`, 'utf16le').swap16(),
    'with semicolons under a title': () =>
      `sep=;\nMy dates, all of them\n\n${saved((row) => row, { delimiter: ';' })}`,
    'with old Mac line ends': () => saved((row) => row, { newline: '\r' }),
    'in quotes, with spaces between': () => saved((row) => row, { quotes: true, delimiter: ', ' }),
    'with accents apart': () => SAMPLE.normalize('NFD'),
    'with its columns reversed': () => Papa.unparse([HEADER, ...ROWS].map((row) => [...row].reverse())),
    'with commas between people and tags': () =>
      saved((row) => row.map((cell) => cell.replaceAll(' | ', ', '))),
    'with American dates': () => withDates((year, month, day) => `${+month}/${+day}/${year.slice(2)}`),
    'with German dates': () => withDates((year, month, day) => `${day}.${month}.${year}`),
    'with 12-hour times': () => saved(([day, time, ...rest]) => [day, twelveHour(time), ...rest]),
    'with bare serial numbers': () =>
      saved(([day, time, ...rest]) => [serialOf(day), fractionOf(time), ...rest]),
    'in a zip': () => zipOf({ 'dates.csv': SAMPLE, '__MACOSX/._dates.csv': 'x' }),
    'as a workbook': () => asWorkbook(0),
    'as an older Mac’s workbook': () => asWorkbook(1462, { properties: 'date1904="1"' }),
  }),
)('the sample saved %s is the same', async (_, save) => expect(await recordsIn(save())).toEqual(original));

describe('text that is not Unicode', () => {
  const inBytes = (name) => Buffer.from(`Date,Who\n2024-01-31,${name}`, 'latin1');

  test('Windows-1252 needs no answer', async () => {
    expect((await recordsIn(inBytes('H\xe9l\xe8ne D\x92Arcy'))).activities).toMatchObject([
      { people: ['Hélène D’Arcy'] },
    ]);
  });

  test('a file with enough to go by starts in its own encoding', async () => {
    const bytes =
      '\x94\xfc\x8d\xe7\x82\xc6\x8f\x61\x92\x4a\x82\xcc\x83\x4a\x83\x74\x83\x46\x82\xc5\x82\xc6\x82\xc4\x82\xe0';
    expect((await readFile(inBytes(bytes))).activities).toMatchObject([
      { people: ['美咲と渋谷のカフェでとても'] },
    ]);
  });

  test('a replacement character in valid UTF-8 raises no question', async () => {
    expect(await readFile('Date,Who\n2024-01-31,Zo\ufffd')).toMatchObject({
      questions: [],
      activities: [{ people: ['Zo\ufffd'] }],
    });
  });

  test.each([
    ['windows-1251', '\xcb\xe5\xed\xe0', 'Лена'],
    ['windows-1254', 'Ay\xfee', 'Ayşe'],
    ['windows-1250', 'Pawe\xb3', 'Paweł'],
    ['macintosh', 'J\x9arg', 'Jörg'],
    ['macintosh', 'Ren\x8ee', 'Renée'],
    ['shift_jis', '\x94\xfc\x8d\xe7', '美咲'],
  ])('%s can be chosen, by the name spelled in each way', async (encoding, bytes, name) => {
    const { questions } = await readFile(inBytes(bytes));
    expect(questions[0].options).toContainEqual({ value: encoding, label: expect.stringContaining(name) });
    expect((await recordsIn(inBytes(bytes), { encoding })).activities).toMatchObject([{ people: [name] }]);
  });
});

describe('workbooks', () => {
  test('formatted text, formulas, spans and merged dates are read as they show', async () => {
    const rows = [
      ['When', 'Who', 'Length', 'Sex'],
      [
        { stamp: 45322.854166666664 },
        { xml: 't="inlineStr"><is><r><t>美</t></r><r><t>咲</t></r><rPh><t>ミサキ</t></rPh></is>' },
        { span: 0.0625 },
        { xml: 't="b"><v>1</v>' },
      ],
      ['', { xml: 't="str"><f>A1</f><v>Sam</v>' }],
    ];
    const file = workbookOf(
      { Dates: rows },
      { afterRows: '<mergeCells><mergeCell ref="A2:A3"/></mergeCells>' },
    );
    expect((await readFile(file)).activities).toMatchObject([
      { line: 2, day: '2024-01-31', time: '20:30', people: ['美咲'], durationMin: 90, kind: 'both' },
      { line: 3, day: '2024-01-31', people: ['Sam'] },
    ]);
  });

  test('of several sheets with dates, the owner picks one', async () => {
    const file = workbookOf({
      About: [['Private']],
      First: [['Date'], ['2023-01-31']],
      Second: [['Date'], ['2024-01-31']],
    });
    expect((await readFile(file)).questions).toMatchObject([
      { id: 'sheet', options: [{ value: 'First' }, { value: 'Second' }] },
    ]);
    expect((await readFile(file, { sheet: 'Second' })).activities).toMatchObject([{ day: '2024-01-31' }]);
  });
});
