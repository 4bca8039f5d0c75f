import { calendarOf, eventOf, zipOf } from '@test/support/importFiles';
import { readFile } from '@test/support/importing';
import { repeatsOf } from './repeats';

const read = (...parts) => readFile(calendarOf(...parts));
const startsIn = async (...parts) =>
  (await read(...parts)).activities.map(({ day, time }) => `${day} ${time ?? ''}`.trim());

const CUSTOM_ZONE = `BEGIN:VTIMEZONE
TZID:(UTC+01:00) Amsterdam\\, Berlin
BEGIN:STANDARD
DTSTART:16010101T030000
TZOFFSETFROM:+0200
TZOFFSETTO:+0100
RRULE:FREQ=YEARLY;INTERVAL=1;BYDAY=-1SU;BYMONTH=10
END:STANDARD
BEGIN:DAYLIGHT
DTSTART:16010101T020000
TZOFFSETFROM:+0100
TZOFFSETTO:+0200
RRULE:FREQ=YEARLY;INTERVAL=1;BYDAY=-1SU;BYMONTH=3
END:DAYLIGHT
END:VTIMEZONE`;

beforeEach(() => setTimeZone('Pacific/Auckland'));

test.each([
  [';TZID=America/Vancouver:20220705T090000', '2022-07-05 09:00', '2022-07-05T16:00Z'],
  [';TZID=Asia/Kathmandu:20220705T001000', '2022-07-05 00:10', '2022-07-04T18:25Z'],
  [';TZID=/mozilla.org/20050126_1/Europe/Berlin:20220705T090000', '2022-07-05 09:00', '2022-07-05T07:00Z'],
  [';TZID=Pacific Standard Time:20220705T090000', '2022-07-05 09:00', '2022-07-05T16:00Z'],
  [';TZID="(UTC+01:00) Amsterdam, Berlin":20220705T090000', '2022-07-05 09:00', '2022-07-05T07:00Z'],
  [';TZID="(UTC+01:00) Amsterdam, Berlin":20221205T090000', '2022-12-05 09:00', '2022-12-05T08:00Z'],
  [';TZID="(UTC-05:00) Eastern Time (US & Canada)":20260701T190000', '2026-07-01 19:00', '2026-07-01T23:00Z'],
  [';TZID="(GMT+01.00) Sarajevo/Warsaw/Zagreb":20260701T190000', '2026-07-01 19:00', '2026-07-01T17:00Z'],
  [
    ';TZID="(UTC) Dublin, Edinburgh, Lisbon, London":20260701T190000',
    '2026-07-01 19:00',
    '2026-07-01T18:00Z',
  ],
  [
    ';TZID="(UTC+10:00) Canberra, Melbourne, Sydney":20260101T190000',
    '2026-01-01 19:00',
    '2026-01-01T08:00Z',
  ],
  [';TZID="(UTC-07:00) Arizona":20260701T190000', '2026-07-01 19:00', '2026-07-02T02:00Z'],
  [';TZID=Asia/Almaty:20230701T190000', '2023-07-01 19:00', '2023-07-01T13:00Z'],
  [';TZID=Europe/Berlin:20260329T023000', '2026-03-29 03:30', '2026-03-29T01:30Z'],
  [';TZID=Europe/Berlin:20261025T023000', '2026-10-25 02:30', '2026-10-25T00:30Z'],
  [':20220705T200000Z', '2022-07-06 08:00', '2022-07-05T20:00Z'],
  [':20220705T090000', '2022-07-05 09:00', '2022-07-04T21:00Z'],
  [';VALUE=DATE:20220705', '2022-07-05 null', '2022-07-05T00:00Z'],
])('DTSTART%s is %s', async (start, local, instant) => {
  const [{ day, time, startAt, remarks }] = (await read(CUSTOM_ZONE, eventOf(`DTSTART${start}`))).activities;
  expect([`${day} ${time}`, startAt, remarks]).toEqual([local, Date.parse(instant), []]);
});

test('UTC is shown on the calendar’s own clock, and an unknown zone is remarked on', async () => {
  const { activities } = await read(
    'X-WR-TIMEZONE:America/Vancouver',
    eventOf('DTSTART:20220705T020000Z'),
    eventOf('DTSTART;TZID=Moon:20220706T090000'),
  );
  expect(activities).toMatchObject([
    { day: '2022-07-04', time: '19:00' },
    { time: '09:00', remarks: [expect.stringContaining('Moon')] },
  ]);
});

test('an event gives its words, length and cancellation, and its alarm gives nothing', async () => {
  const { activities } = await read(
    eventOf(
      'DTSTART:20240131T190000',
      'BEGIN:VALARM\r\nDESCRIPTION:Reminder\r\nDURATION:PT5M\r\nEND:VALARM',
      'DURATION:PT1H30M',
      'SUMMARY:Dinner',
      'DESCRIPTION:Window\\, if free',
      'LOCATION:The Bell\\n1 Quay',
      'CATEGORIES:gig,Gig',
      'ATTENDEE;CN="Smith: Jo":mailto:jo@example.com',
      'STATUS:CANCELLED',
    ),
  );
  expect(activities).toMatchObject([
    {
      notes: 'Dinner\nWindow, if free\nInvited: Smith: Jo',
      place: 'The Bell, 1 Quay',
      durationMin: 90,
      tags: { length: 1 },
      cancelled: true,
    },
  ]);
});

test('one unreadable event costs only itself', async () => {
  expect(
    await read(
      eventOf('SUMMARY:Trip', 'DTSTART;VALUE=DATE:Next Year'),
      eventOf('DTSTART:20240230'),
      eventOf('DTSTART:20240131'),
      eventOf('DTSTART:20241301'),
    ),
  ).toMatchObject({
    activities: [{ day: '2024-01-31' }],
    skipped: [{ line: 3, reason: '“Trip”: The start “Next Year” is not a date.' }, { line: 7 }, { line: 13 }],
  });
});

describe('repeats', () => {
  const WEEKLY = [
    'UID:a',
    'SUMMARY:Swim',
    'DTSTART;TZID=Europe/Berlin:20240320T190000',
    'RRULE:FREQ=WEEKLY;UNTIL=20240417T170000Z',
  ];

  test('keep their hour over a clock change, with exceptions, moves and cancellations', async () => {
    const { activities } = await read(
      eventOf(
        'UID:a',
        'RECURRENCE-ID:20240403T170000Z',
        'DTSTART;TZID=Europe/Berlin:20240404T200000',
        'SUMMARY:Moved',
      ),
      eventOf(
        ...WEEKLY,
        'EXDATE;TZID=Europe/Berlin:20240327T190000',
        'RDATE;TZID=Europe/Berlin:20240501T100000',
      ),
      eventOf('UID:a', 'RECURRENCE-ID;TZID=Europe/Berlin:20240410T190000', 'SUMMARY:Off', 'STATUS:CANCELLED'),
    );
    expect(activities.map(({ day, time, notes, cancelled }) => [day, time, notes, cancelled])).toEqual([
      ['2024-03-20', '19:00', 'Swim', false],
      ['2024-04-04', '20:00', 'Moved', false],
      ['2024-04-10', '19:00', 'Off', true],
      ['2024-04-17', '19:00', 'Swim', false],
      ['2024-05-01', '10:00', 'Swim', false],
    ]);
  });

  test('a change to this and all later ones moves them all', async () => {
    const change = eventOf(
      'UID:a',
      'RECURRENCE-ID;RANGE=THISANDFUTURE:20240410T170000Z',
      'DTSTART;TZID=Europe/Berlin:20240411T200000',
    );
    expect((await startsIn(eventOf(...WEEKLY), change)).slice(2)).toEqual([
      '2024-04-03 19:00',
      '2024-04-11 20:00',
      '2024-04-18 20:00',
    ]);
  });

  test('a day of an all-day series can be named by its midnight', async () => {
    const series = eventOf('UID:a', 'DTSTART;VALUE=DATE:20240101', 'RRULE:FREQ=DAILY;COUNT=2');
    const moved = eventOf(
      'UID:a',
      'RECURRENCE-ID;TZID=Europe/Berlin:20240102T000000',
      'DTSTART;VALUE=DATE:20240105',
    );
    expect(await startsIn(series, moved)).toEqual(['2024-01-01', '2024-01-05']);
  });

  test.each([
    ['20240131', 'FREQ=MONTHLY;COUNT=3', ['2024-01-31', '2024-03-31', '2024-05-31']],
    ['20240126', 'FREQ=MONTHLY;BYDAY=-1FR;UNTIL=20240329', ['2024-01-26', '2024-02-23', '2024-03-29']],
    ['20240101', 'FREQ=WEEKLY;INTERVAL=2;BYDAY=MO,TH;COUNT=3', ['2024-01-01', '2024-01-04', '2024-01-15']],
    ['20200229', 'FREQ=YEARLY', ['2020-02-29', '2024-02-29', '2028-02-29']],
    ['20240101', 'FREQ=DAILY;BYMONTH=2;BYMONTHDAY=30', ['2024-01-01']],
  ])('from %s, %s', async (start, rule, days) => {
    expect(await startsIn(eventOf(`DTSTART;VALUE=DATE:${start}`, `RRULE:${rule}`))).toEqual(days);
  });

  test('a repeat within a day is reported, and endless ones past the limit are refused', async () => {
    expect(await read(eventOf('DTSTART:20240101T100000', 'RRULE:FREQ=SECONDLY'))).toMatchObject({
      activities: { length: 1 },
      skipped: { length: 1 },
    });
    const century = [Date.UTC(1926, 0), Date.UTC(2026, 0)];
    expect(() => repeatsOf('FREQ=DAILY;BYMONTH=2;BYMONTHDAY=30', ...century, { left: 1000 })).toThrow(
      'tooManyRepeats',
    );
  });
});

test('of the calendars in a zip, the owner picks one', async () => {
  const zip = zipOf({ 'work.ics': calendarOf(), 'home.ics': calendarOf(eventOf('DTSTART:20240131')) });
  expect((await readFile(zip)).questions).toMatchObject([{ id: 'file' }]);
  expect((await readFile(zip, { file: 'home.ics' })).activities).toHaveLength(1);
});

test.each([
  ['Dinner with Noor and Kai Lee', ['Noor', 'Kai Lee']],
  ['Dinner with Noor, Kai & Jo at Will’s', ['Noor', 'Kai', 'Jo']],
  ['Dinner with Noor and drinks', ['Noor']],
  ['Sam Smith’s birthday', ['Sam Smith']],
  ['Sam’s birthday', []],
  ['Will Young concert', []],
  ['drinks w/ will', ['Will']],
  ['we will see', []],
  ['Lunch with the team', []],
  ['Drinks with May', ['May']],
  ['Drinks with Zoë May 4', ['Zoë']],
  ['Cena con José', ['José']],
  ['Ana', []],
  ['Ana Ruiz, cinema', ['Ana Ruiz']],
  ['Dinner With Maya Then Cinema', ['Maya']],
  ['date with priya and then cinema', ['Priya']],
  ['Lunch with Will’s parents', []],
  ['Date with Tom - Will & Grace', ['Tom']],
  ['Date with Smith, Sam', ['Smith, Sam']],
])('the title “%s” names %j', async (title, people) => {
  const contacts = ['Sam Smith', 'Will', 'Ana Ruiz', 'Ana Berg'].map((name) => ({ name }));
  const file = calendarOf(eventOf('DTSTART:20240131', `SUMMARY:${title}`));
  expect((await readFile(file, {}, 'file', contacts)).activities).toMatchObject([{ people }]);
});

test('300 yearly birthdays from 1604 are read from 1970 on', async () => {
  const birthdays = Array.from({ length: 300 }, (_, at) =>
    eventOf(`DTSTART;VALUE=DATE:1604${at === 0 ? '0229' : '0704'}`, 'RRULE:FREQ=YEARLY'),
  );
  const { activities, skipped } = await read(...birthdays);
  expect([activities.length, activities[0].day, skipped]).toEqual([299 * 59 + 15, '1970-07-04', []]);
});

test('a label that names no known place gives its offset, and says so', async () => {
  const { activities } = await read(eventOf('DTSTART;TZID="(UTC+03:00) Somewhere":20260701T190000'));
  expect(activities).toMatchObject([
    { startAt: Date.parse('2026-07-01T16:00Z'), remarks: [expect.stringContaining('offset')] },
  ]);
});

test.each([
  [
    '<b>Fish &amp; chips</b><br>at <a href="https://example.com/">the quay</a>',
    'Fish & chips\nat the quay (https://example.com/)',
  ],
  ['Ask <b and c> or <jo@example.com> <3', 'Ask <b and c> or <jo@example.com> <3'],
])('the description %s becomes plain text', async (written, notes) => {
  const { activities } = await read(eventOf('DTSTART:20240131T190000', `DESCRIPTION:${written}`));
  expect(activities).toMatchObject([{ notes }]);
});
