import fc from 'fast-check';
import { strFromU8, unzipSync } from 'fflate';
import { checkName, checkTagName } from '@/domain/checks';
import { checkActivity, CONTACT, RATING } from '@/domain/records';
import { Refusal } from '@/domain/failure';
import { NOW } from '@test/support/defaults';
import { bytesAsFile } from '@test/support/files';
import {
  calendarOf,
  cardOf,
  eventOf,
  healthExportOf,
  healthRecordOf,
  workbookOf,
  zipOf,
} from '@test/support/importFiles';
import { readFile, readingOptions } from '@test/support/importing';
import { readImport } from './readImport';
import { checkFields } from '@/domain/fields';

const now = new Date(NOW).getTime();

const TEXTS = {
  spreadsheet:
    'Title\nDate,Time,Type,Who,Duration,Tags,Notes,Protection,Rating,Satisfaction,Offset\n31/1/2024,8:30 pm,both,"Ana, Ben",1h30,a|b,"x ""y""",yes,4,8/10,+01:00\n45322.5,7-9pm,date,Sam,90,,,,★★,,',
  contacts: cardOf(
    'VERSION:2.1',
    'N;CHARSET=UTF-8;ENCODING=QUOTED-PRINTABLE:=C3=\r\n=91;Jo',
    'TEL;CELL:0123456',
    'BDAY:--0203',
    'PHOTO;ENCODING=b:AQID\r\n BAU=',
  ),
  calendar: calendarOf(
    'BEGIN:VTIMEZONE\r\nTZID:Z\r\nBEGIN:STANDARD\r\nDTSTART:20201025T030000\r\nTZOFFSETFROM:+0200\r\nTZOFFSETTO:+0100\r\nRRULE:FREQ=YEARLY;BYDAY=-1SU;BYMONTH=10\r\nEND:STANDARD\r\nEND:VTIMEZONE',
    eventOf(
      'UID:a',
      'DTSTART;TZID=Z:20260131T190000',
      'DURATION:PT1H',
      'RRULE:FREQ=MONTHLY;INTERVAL=2;BYDAY=5SA;COUNT=9',
      'EXDATE:20260530T180000Z',
    ),
    eventOf(
      'UID:a',
      'RECURRENCE-ID;RANGE=THISANDFUTURE:20260131T180000Z',
      'DTSTART;TZID=Asia/Tokyo:20260201T100000',
      'DTEND:20260201T030000Z',
    ),
  ),
  health: healthExportOf(healthRecordOf('2026-10-13 22:00:00 +0100', '2026-10-13 22:30:00 +0100', 1)),
};
const WORKBOOK = workbookOf(
  {
    Dates: [
      ['Date', 'Time', 'Who'],
      [{ date: 45322 }, { time: 0.5 }, 'Sam'],
    ],
  },
  { afterRows: '<mergeCell ref="A2:A3"/>' },
);

test.each([
  ['', 'empty'],
  ['Dear diary,\nnothing happened.', 'No dates were found'],
  ['Date,Who\n', 'no rows'],
  ['%PDF-1.7', 'not a file that Import reads'],
  [Uint8Array.from({ length: 4096 }, (_, index) => index * 97), 'not a file that Import reads'],
  [Uint8Array.of(0xd0, 0xcf, 0x11, 0xe0), 'Save it as .xlsx'],
  [zipOf({ 'photo.jpg': '' }), 'holds nothing that Import reads'],
  [calendarOf(), 'no events'],
])('file %# is refused with its cause', (content, cause) =>
  expect(readFile(content)).rejects.toRefuse(cause),
);

test.each([
  ['spreadsheet', 25],
  ['contacts', 100],
  ['calendar', 100],
  ['health', 20_000],
])('a %s file over %i MB is refused from its first bytes', async (format, megabytes) => {
  const file = bytesAsFile('file', TEXTS[format].padEnd(5000));
  const read = jest.fn(file.read);
  await expect(
    readImport({ ...file, read, size: megabytes * 1e6 + 1 }, await readingOptions()),
  ).rejects.toRefuse(`up to ${megabytes.toLocaleString('en')} MB`);
  expect(read.mock.calls.map(([start]) => start)).toEqual([0, 0]);
});

test('a zip that unpacks to more than it says is refused', async () => {
  const zip = Buffer.from(zipOf({ 'dates.csv': `Date\n${'2024-01-31\n'.repeat(10_000)}` }));
  zip.writeUInt32LE(5000, zip.indexOf('PK\x01\x02') + 24);
  await expect(readFile(zip)).rejects.toRefuse('damaged');
});

test.each([
  ['a phone of a million digits', cardOf('FN:Sam', `TEL:${'1'.repeat(1e6)}`)],
  [
    '30,000 tags that are too long',
    `Date,Tags\n2024-01-31,${Array.from({ length: 30_000 }, (_, index) => 'x'.repeat(25) + index).join('|')}`,
  ],
])('%s is reported, and does not hang', async (_, content) => {
  expect((await readFile(content)).skipped).toMatchObject([
    { reason: expect.stringContaining('100,000 characters') },
  ]);
});

describe('a damaged file gives records that may be stored, or a clear refusal', () => {
  const RUNS = { seed: 2026, numRuns: Number(process.env.FUZZ_RUNS ?? 200) };
  const PIECES = [
    ...'0123456789,;:="\\\n\r\t -+./<>|\0é',
    '',
    '',
    '99',
    '0000',
    '1e99',
    '🙂',
    '\ud83d',
    'END:',
    'BEGIN:',
    'constructor',
    ';BYMONTHDAY=31',
    ';BYSETPOS=-9',
  ];
  const edits = fc.array(fc.tuple(fc.noBias(fc.nat(9999)), fc.nat(4), fc.constantFrom(...PIECES)), {
    minLength: 1,
    maxLength: 5,
  });
  const edited = (text, list) =>
    list.reduce((result, [place, length, piece]) => {
      const at = place % (result.length + 1);
      return result.slice(0, at) + piece + result.slice(at + length);
    }, text);

  async function expectSound(content) {
    const reading = await readFile(content, {
      'date-order': 'day-first',
      'overall-scale': '10',
      encoding: 'utf-8',
    }).catch((error) => {
      if (!(error instanceof Refusal)) throw error;
      return { activities: [], contacts: [] };
    });
    const problems = [
      ...reading.activities.flatMap((activity) => [
        checkActivity(activity, now),
        activity.rating && checkFields(RATING, activity.rating),
        ...activity.people.map(checkName),
        ...activity.tags.map(checkTagName),
      ]),
      ...reading.contacts.map((contact) => checkFields(CONTACT, contact)),
    ];
    expect(problems.filter(Boolean)).toEqual([]);
  }

  test.each(Object.keys(TEXTS))('%s', async (format) => {
    const { activities, contacts } = await readFile(TEXTS[format], { 'satisfaction-scale': '5' });
    expect(activities.length + contacts.length).toBeGreaterThan(0);
    await fc.assert(
      fc.asyncProperty(edits, (list) => expectSound(edited(TEXTS[format], list))),
      RUNS,
    );
  });

  test('the parts of a workbook', async () => {
    const parts = Object.entries(unzipSync(WORKBOOK)).map(([name, bytes]) => [name, strFromU8(bytes)]);
    await fc.assert(
      fc.asyncProperty(fc.constantFrom(...parts), edits, ([name, text], list) =>
        expectSound(zipOf({ ...Object.fromEntries(parts), [name]: edited(text, list) })),
      ),
      RUNS,
    );
  });

  test('the bytes of a zip', async () => {
    const flips = fc.array(fc.tuple(fc.noBias(fc.nat(WORKBOOK.length - 1)), fc.nat(255)), { maxLength: 4 });
    await fc.assert(
      fc.asyncProperty(flips, (list) =>
        expectSound(Object.assign(WORKBOOK.slice(), Object.fromEntries(list))),
      ),
      RUNS,
    );
  });
});
