import fc from 'fast-check';
import Papa from 'papaparse';
import { escapeCell, joinNames } from '@/transfer/csvCells';
import { FIRST_HEADINGS } from '@/transfer/csvColumns';
import { readFile } from '@test/support/importing';

const OWN = FIRST_HEADINGS.slice(0, 13).join();

const activitiesIn = async (text, answers = {}) => (await readFile(text, answers)).activities;

async function only(heading, cell, answers = {}) {
  const { activities, skipped, questions } = await readFile(
    Papa.unparse([
      ['When', heading],
      ['2024-01-31', cell],
    ]),
    answers,
  );
  expect([skipped, questions.filter(({ answer }) => !answer)]).toEqual([[], []]);
  return activities[0];
}

beforeEach(() => setTimeZone('UTC'));

describe('dates', () => {
  test.each([
    ...[
      '2024-01-31',
      '2024/1/31',
      '2024.01.31.',
      '20240131',
      '31.01.2024',
      '31/1/24',
      '1/31/2024',
      '31-Jan-24',
      '45322',
    ],
    ...[
      '31 January 2024',
      'Wed, Jan 31st, 2024',
      '31. Januar 2024',
      'mercredi 31 janv. 2024',
      '31 de enero de 2024',
    ],
    ...['2024年1月31日', '２０２４－０１－３１', '2024-01-31 00:00:00', '2024-01-31T00:00:00Z'],
  ])('%s is 31 January, with no time', async (cell) => {
    setTimeZone('America/Los_Angeles');
    expect(await activitiesIn(`Date;Who\n${cell};Sam`)).toMatchObject([
      { day: '2024-01-31', time: null, kind: 'date' },
    ]);
  });

  test.each([
    '2024-01-31 20:30',
    '31.01.2024 20.30',
    '31. Januar 2024 um 20.30 Uhr',
    '2024-01-31T20:30:00',
    '1/31/2024 8:30:00 PM',
    'January 31, 2024 at 8:30pm',
    '45322.8541666667',
  ])('%s carries its time', async (cell) =>
    expect(await activitiesIn(`Date;Who\n${cell};Sam`)).toMatchObject([{ day: '2024-01-31', time: '20:30' }]),
  );

  test('an offset fixes the instant and leaves the clock as written, and UTC is read on the device’s clock', async () => {
    setTimeZone('Europe/Berlin');
    expect(await activitiesIn('Date\n2024-01-31T20:30-05:00\n2024-01-31T23:30:00Z')).toMatchObject([
      { day: '2024-01-31', time: '20:30', startAt: Date.parse('2024-02-01T01:30Z') },
      { day: '2024-02-01', time: '00:30', startAt: Date.parse('2024-01-31T23:30Z') },
    ]);
  });

  test('3/4/2022 is asked about, and nothing is read until it is answered', async () => {
    const file = 'Date\n1/1/2022\n3/4/2022';
    expect(await readFile(file)).toMatchObject({
      activities: [],
      questions: [
        {
          text: 'Which day is “3/4/2022” on line 3?',
          options: [{ label: '3 April 2022' }, { label: '4 March 2022' }],
        },
      ],
    });
    expect((await activitiesIn(file, { 'date-order': 'month-first' }))[1].day).toBe('2022-03-04');
    expect((await activitiesIn(file, { 'date-order': 'day-first' }))[1].day).toBe('2022-04-03');
  });

  test.each([
    ['a later row', 'Date\n3/4/2022\n25/4/2022', '2022-04-03'],
    ['a later row', 'Date\n3/4/2022\n4/25/2022', '2022-03-04'],
    ['its weekday', 'Date\nTue 2/1/2024', '2024-01-02'],
    ['the heading', 'Date (DD/MM/YYYY)\n3/4/2022', '2022-04-03'],
  ])('%s settles the order', async (_, file, day) => expect((await activitiesIn(file))[0].day).toBe(day));

  test.each([
    ['mixes both orders', 'Date\n3/4/2022\n25/4/2022\n4/25/2022'],
    ['is one year if it starts with that', 'Date\n24/01/13\n24/02/14\n24/03/25'],
    ['is out of range unless it starts with its year', 'Date\n23/04/30\n23/05/31'],
    ['may start with its year', 'Date\n22-03-14\n23-05-20'],
  ])('a column that %s is asked about', async (_, file) => {
    expect(await readFile(file)).toMatchObject({
      activities: [],
      questions: [{ id: 'date-order', answer: undefined }],
    });
  });
});

describe('cells', () => {
  test.each([
    ...[
      '20:30',
      '20:30:00',
      '8:30 PM',
      '8:30:00 pm',
      '8.30p.m.',
      '8:30\u202fPM',
      '20.30',
      '20h30',
      '2030',
      '20:30 Uhr',
      '0.854166667',
    ].map((cell) => [cell, '20:30']),
    ['12:05 AM', '00:05'],
    ['12:05 PM', '12:05'],
    ['8pm', '20:00'],
    ['8:30:00 AM', '08:30'],
  ])('the time %s is %s', async (cell, time) => expect((await only('Time', cell)).time).toBe(time));

  test.each([
    ['Time', '7–9:30pm', { time: '19:00', durationMin: 150 }],
    ['Time', '11-1am', { time: '23:00', durationMin: 120 }],
    ...['90', '90 min', '1:30', '1h30', '1,5 h', '1 hour 30 minutes'].map((cell) => [
      'Length',
      cell,
      { durationMin: 90 },
    ]),
    ['Duration (hours)', '1.5', { durationMin: 90 }],
    ['Duration', '2000', { durationMin: null, remarks: [expect.stringContaining('2,000 minutes')] }],
    ...['Ana, Ben', 'Ana & Ben', 'Ana and Ben', 'Ana; Ben', 'Ana|Ben', 'Ana, Ben, ana'].map((cell) => [
      'Who',
      cell,
      { people: ['Ana', 'Ben'] },
    ]),
    ['Partner', 'Smith, Jo | Ana', { people: ['Smith, Jo', 'Ana'] }],
    ['NAME', 'Sam (tall, from work)', { people: ['Sam (tall, from work)'] }],
    ...['Ana y Ben', 'Ana en Ben', 'Ana+Ben'].map((cell) => ['Con quién', cell, { people: ['Ana', 'Ben'] }]),
    ...['Jo Smith, Jr.', 'Sam w/ glasses', 'Ana E Lee'].map((cell) => ['Mit wem', cell, { people: [cell] }]),
    ['Score', '★★★★☆☆☆☆☆☆', { rating: { overall: 2 } }],
    ['Who', 'n/a', { people: [] }],
    ['Labels', '#first date #gig', { tags: ['first date', 'gig'] }],
    ['Type', 'Date with sex', { kind: 'both' }],
    ['Type', 'Hook-up', { kind: 'sex' }],
    ['Activity', 'Coffee', { kind: 'date', notes: 'Activity: Coffee' }],
    ['Sex?', 'Y', { kind: 'sex' }],
    ['Type', 'Solo', { kind: 'sex', solo: true }],
    ['Protection', 'Pill', { kind: 'sex', protection: 'yes', methods: ['pill'] }],
    ['Time', '19:00-10', { time: '19:00', durationMin: 180 }],
    ['Time', '22:00-08:00', { time: '22:00', durationMin: 600 }],
    ['Sex', 'F', { kind: 'date', notes: 'Sex: F' }],
    [
      'Date rating',
      '★★★★☆',
      { rating: { overall: 4, chemistry: null, satisfaction: null, seeAgain: null, note: '' } },
    ],
    ['Score', '7/10', { rating: { overall: 4, note: 'Score: 7/10' } }],
    ['Rating (1-10)', '2', { rating: { overall: 1 } }],
    [
      'Rating',
      '3,5',
      { rating: { overall: 4, note: 'Rating: 3.5/5' }, remarks: [expect.stringContaining('becomes 4')] },
    ],
    ['Place rating', '4', { place: '', rating: null, notes: 'Place rating: 4' }],
    ['Chemistry', '4', { rating: null, notes: 'Chemistry: 4' }],
  ])('%s: %s', async (heading, cell, expected) => expect(await only(heading, cell)).toMatchObject(expected));

  test('ratings above 5 ask for their scale, and so do low ones beside them', async () => {
    const file = 'Date,Rating,Chemistry\n2024-01-01,8,4\n2024-01-02,4,2';
    const open = async (answers) =>
      (await readFile(file, answers)).questions.filter(({ answer }) => !answer).map(({ id }) => id);
    expect(await open({})).toEqual(['overall-scale']);
    expect(await open({ 'overall-scale': '10' })).toEqual(['chemistry-scale']);
    expect(await activitiesIn(file, { 'overall-scale': '10', 'chemistry-scale': '5' })).toMatchObject([
      { rating: { overall: 4, chemistry: 4, note: 'Rating: 8/10' } },
      { rating: { overall: 2, chemistry: 2 } },
    ]);
    expect((await readFile(file, { 'overall-scale': '5' })).skipped).toEqual([
      { line: 2, reason: 'Rating is “8”, and must be from 1 to 5.' },
    ]);
  });

  test.each([
    ['a total', 'Date,Rating\n2024-01-01,4\n2024-01-02,4\nTotal,8'],
    ['stars beside tenths', 'Date,Rating\n2024-01-01,★★★★\n2024-01-02,8/10'],
  ])('%s raises no question of scale', async (_, file) => {
    expect((await activitiesIn(file)).map(({ rating }) => rating.overall)).toEqual([4, 4]);
  });

  test('7:30 is asked about, unless many times show a 24-hour clock', async () => {
    const timesIn = async (cells, answers) =>
      (await activitiesIn(`Date,Time${cells.map((cell) => `\n2024-01-31,${cell}`).join('')}`, answers)).map(
        ({ time }) => time,
      );
    expect(await timesIn(['7:30', '9am'], {})).toEqual([]);
    expect(await timesIn(['7:30', '9am'], { 'half-of-day': 'pm' })).toEqual(['19:30', '09:00']);
    expect(await timesIn(['7:30', '19:00'], {})).toEqual([]);
    expect(await timesIn(['10:30'], {})).toEqual([]);
    expect(await timesIn(['10:30', '07:30'], {})).toEqual(['10:30', '07:30']);
    expect((await timesIn(['7:30', ...Array(20).fill('19:00')], {}))[0]).toBe('07:30');
  });

  test('1h30 under Time is asked about', async () => {
    expect(await activitiesIn('Date,Time\n2024-01-31,1h30')).toEqual([]);
    expect(await only('Time', '1h30', { 'time-meaning': 'duration' })).toMatchObject({
      time: null,
      durationMin: 90,
    });
  });

  test('a last name tells two Anas apart', async () => {
    expect(
      await activitiesIn('First name,Last name,Date\nAna,Lee,2024-01-01\nAna,,2024-01-02'),
    ).toMatchObject([{ people: ['Ana Lee'], notes: '' }, { people: ['Ana'] }]);
  });

  test('small bare durations ask for their unit', async () => {
    expect((await readFile('Date,Duration\n2024-01-01,2')).questions).toMatchObject([
      { id: 'duration-unit' },
    ]);
    expect((await only('Duration', '2', { 'duration-unit': 'hours' })).durationMin).toBe(120);
  });

  test('what the journal has no place for is kept in the notes, and remarked on', async () => {
    const activities = await activitiesIn(
      [
        OWN,
        '2027-01-01,,date,,,,,Plan,,4,3,,yes',
        '2024-01-01,evening,date,,,,a tag that is far too long to be one,,no,4,,5,',
        '2024-01-02,20:00,,,,,,,,,,,',
      ].join('\n'),
    );
    expect(activities.slice(0, 2)).toMatchObject([
      { rating: null, notes: 'Plan\nOverall: 4\nChemistry: 3\nSee again: yes', remarks: { length: 1 } },
      {
        time: null,
        tags: [],
        protection: null,
        rating: { overall: 4, satisfaction: null },
        notes: 'Time: evening\nTag: a tag that is far too long to be one\nSatisfaction: 5\nProtection: no',
        remarks: { length: 4 },
      },
    ]);
  });
});

describe('tables', () => {
  test('each bad row is reported by its line and cause, and the others are read', async () => {
    const { activities, skipped } = await readFile(
      [
        OWN,
        '2024-01-01,20:00,date,Sam,,,,"Two\nlines",,4,,,',
        '2024-02-30,,,,,,,,,,,,',
        '',
        ',,date,Ana,,,,,,,,,',
        '2024-01-02,25:10,,,,,,,,,,,',
        '2024-01-03,,banana,,,,,,,,,,',
        '2024-01-04,,,,,,,,,9,,,',
        `2024-01-05,,,${'x'.repeat(61)},,,,,,,,,`,
        '1969-12-31,,,,,,,,,,,,',
        '2031-01-01,,,,,,,,,,,,',
        '2024-01-06,,,Sam,Bell, upstairs,,,,,,,,',
        '2024-01-07,,,Sam,"Old" Bell,,,"never closed,,,,,',
        '2024-01-08,,,Ana,"Quay, north",,,,,,,,',
      ].join('\n'),
    );
    expect(activities).toMatchObject([
      { line: 2, notes: 'Two\nlines' },
      { line: 14, place: '"Old" Bell', notes: '"never closed' },
      { line: 15, place: 'Quay, north' },
    ]);
    const causes = {
      4: '2024-02-30',
      6: 'no date',
      7: '25:10',
      8: 'banana',
      9: '1 to 5',
      10: '60 characters',
      11: '1970',
      12: '2 years',
      13: 'more cells',
    };
    expect(skipped).toEqual(
      Object.entries(causes).map(([line, cause]) => ({
        line: Number(line),
        reason: expect.stringContaining(cause),
      })),
    );
  });

  test.each([
    ['synonyms in any order', 'Score,WHERE,Partner,When\n4,Quay,Sam,2024-01-31'],
    ['German', 'Datum;Wer;Ort;Bewertung\n31.01.2024;Sam;Quay;4'],
    [
      'a title, and details with a date',
      'Dates, people, and places\nDate:;2026-01-01\n\nDate;Who;Where;Rating\n2024-01-31;Sam;Quay;4',
    ],
    [
      'a title row that holds a date',
      'Updated,2024-05-01,by me\nDate,Who,Where,Rating\n2024-01-31,Sam,Quay,4',
    ],
    ['the date in three columns', 'Year,Month,Day,Who,Where,Rating\n2024,Jan,31,Sam,Quay,4'],
    ['the year apart', 'Year,Date,Who,Where,Rating\n2024,31 Jan,Sam,Quay,4'],
    ['questions', 'When was it?,Who was it with?,Where did you go?,How was it?\n2024-01-31,Sam,Quay,4'],
    ['a weekday and a row number', '#,Day,Date,Who,Where,Rating\n1,Wed,2024-01-31,Sam,Quay,4'],
    ['a form’s own timestamp', 'Timestamp,Date,Who,Where,Rating\n2024-02-02 10:00:00,2024-01-31,Sam,Quay,4'],
    ['an unknown name for the dates', 'Met,Who,Where,Rating\n2024-01-31,Sam,Quay,4'],
    ['Markdown', '| Date | Who | Where | Rating |\n|---|---|---|---|\n| 2024-01-31 | Sam | Quay | 4 |'],
    ['the header twice', 'Date,Who,Where,Rating\n2024-01-31,Sam,Quay,4\nDate,Who,Where,Rating'],
  ])('columns are found with %s', async (_, file) => {
    expect(await readFile(file)).toMatchObject({
      activities: [{ day: '2024-01-31', time: null, people: ['Sam'], place: 'Quay', rating: { overall: 4 } }],
      skipped: [],
    });
  });

  test('with no header no row is lost, and the owner says what the columns hold', async () => {
    const file = 'Sam,2024-01-31,date,£20\nAna,2024-02-01,sex,£5';
    expect(await activitiesIn(file)).toMatchObject([
      { notes: 'Column A: Sam\nColumn C: date\nColumn D: £20' },
      { day: '2024-02-01' },
    ]);
    expect(
      await activitiesIn(file, { 'column-A': 'people', 'column-C': 'kind', 'column-D': 'omitted' }),
    ).toMatchObject([
      { people: ['Sam'], notes: '' },
      { people: ['Ana'], kind: 'sex' },
    ]);
  });

  test('a corrected column takes the field from the one that had it', async () => {
    expect(await activitiesIn('Date,Rating,Fun\n2024-01-31,2,5', { 'column-C': 'overall' })).toMatchObject([
      { rating: { overall: 5 }, notes: 'Rating: 2' },
    ]);
  });

  test('a form’s timestamp is not taken for the date when another column has dates', async () => {
    const file = 'Timestamp,Night out\n2024-02-02 10:00:00,2024-01-31';
    expect(await activitiesIn(file)).toEqual([]);
    expect(await activitiesIn(file, { dates: 'column-B' })).toMatchObject([{ day: '2024-01-31' }]);
  });

  test('a narrow table is found under a dated note, and a day with no year says so', async () => {
    expect(await readFile('Updated,2024-05-01\nDate,Who\n2024-01-31,Sam\n13-Jan,Ana')).toMatchObject({
      activities: [{ day: '2024-01-31', people: ['Sam'] }],
      skipped: [{ line: 4, reason: expect.stringContaining('has no year') }],
    });
  });

  test('two columns of dates with unknown names are asked about', async () => {
    expect((await readFile('Matched,Met\n2024-01-01,2024-01-31')).questions).toMatchObject([
      { id: 'dates', options: { length: 2 } },
    ]);
  });

  test('any names and text come back unchanged from the journal’s own columns', async () => {
    const text = fc.string({ unit: fc.constantFrom(...'ab é,;|"\'=+-@\t\r\n'), maxLength: 12 });
    const names = fc.array(text.map((name) => name.trim()).filter(Boolean), { maxLength: 3 });
    await fc.assert(
      fc.asyncProperty(names, names, text, text, async (people, tags, notes, note) => {
        const row = [
          '2024-01-31',
          '20:30',
          'date',
          joinNames(people),
          '',
          '',
          joinNames(tags),
          notes,
          '',
          '4',
          '',
          '',
          'no',
          '-05:00',
          'yes',
          note,
        ];
        expect(await activitiesIn(Papa.unparse([[...FIRST_HEADINGS], row.map(escapeCell)]))).toMatchObject([
          {
            people,
            tags,
            notes,
            cancelled: true,
            rating: { note },
            time: '20:30',
            startAt: Date.parse('2024-02-01T01:30Z'),
          },
        ]);
      }),
      { seed: 7, numRuns: 200 },
    );
  });
});
