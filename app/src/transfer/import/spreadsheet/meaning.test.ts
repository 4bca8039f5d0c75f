import { bytesAsFile } from '@test/support/files';
import { readFile, readingOptions } from '@test/support/importing';
import { readImport } from '../readImport';

const read = async (text, answers = {}, more = {}) =>
  readImport(bytesAsFile('file', text), { ...(await readingOptions(answers)), ...more });

const openIn = ({ questions }) => questions.filter(({ answer }) => !answer).map(({ id }) => id);

beforeEach(() => setTimeZone('UTC'));

describe('what the rows are', () => {
  test.each([
    ['only days', 'Date,Notes\n2024-01-31,Ran 5 km'],
    ['a diary’s scores', 'Date,Score\n2024-01-31,4'],
    ['habits, of which one is a date', 'Date,Activity\n2024-01-29,gym\n2024-01-30,work\n2024-01-31,date'],
    ['protection on some rows', 'Date,Who,Protection\n2024-01-30,Sam,\n2024-01-31,Sam,yes'],
    ['people with a day each', 'Name,Phone,Last seen\nSam,07700 900123,2024-01-31'],
    ['a bank statement', 'Date,Name,Amount,Category\n2024-01-30,Grocer,12,Food\n2024-01-31,Garage,40,Fuel'],
    ['films', 'Date,Name,Year,Rating\n2024-01-31,Harold and Maude,1971,5'],
    ['anniversaries', 'Name,Anniversary\nMum and Dad,1983-03-04'],
    ['matches', 'Name,App,Date matched\nSam,Hinge,2024-01-31'],
    ['sex under other headings', 'Date,Partner,Position,Orgasm\n2024-01-31,Sam,spoon,yes'],
    ['protection that does not apply', 'Date,Who,Protection\n2024-01-30,Sam,n/a\n2024-01-31,Sam,yes'],
    ['satisfaction alone', 'Date,Who,Satisfaction\n2024-01-31,Sam,4'],
    ['sex in words', 'Date,Who,Sex\n2024-01-31,Sam,oral'],
  ])('is asked of %s', async (_, file) =>
    expect(await read(file)).toMatchObject({
      activities: [],
      contacts: [],
      questions: [{ id: 'rows', answer: undefined }],
    }),
  );

  test.each([
    'Date,Name,Rating\n2024-01-31,Sam,4',
    'Date,Name,Age,Place\n2024-01-31,Sam,32,Quay',
    'Date,Who,Sex\n2024-01-31,Sam,F',
  ])('is not asked of %j', async (file) =>
    expect((await read(file)).activities).toMatchObject([{ kind: 'date' }]),
  );

  test('a form’s questions say whether there was sex, and what it cost', async () =>
    expect(
      (
        await read(
          'Timestamp,Who did you see?,Did you have sex?,How much did you spend?\n2024/01/31 11:12:44 PM EST,Sam,Yes,40',
        )
      ).activities,
    ).toMatchObject([{ kind: 'both', cost: 40, notes: '' }]));

  test('a diary’s own word for a date, on a day with sex, makes a date with sex', async () =>
    expect(
      (
        await read('full_date,mood,activities\n2024-01-30,ok,Sex\n2024-01-31,ok,Sex | Ausgehen', {
          'only-values': 'Sex | Ausgehen',
          'only-kind': 'date',
        })
      ).activities,
    ).toMatchObject([{ kind: 'sex' }, { kind: 'both' }]));

  test('a diary’s day with a date and a solo is two activities', async () =>
    expect(
      (await read('full_date,mood,activities\n2024-01-31,ok,date | solo', { 'only-values': 'date | solo' }))
        .activities,
    ).toMatchObject([
      { kind: 'date', solo: false },
      { kind: 'sex', solo: true },
    ]));

  test('with protection on some rows, those can be the dates with sex', async () =>
    expect(
      (await read('Date,Who,Protection\n2024-01-30,Sam,\n2024-01-31,Sam,no', { rows: 'typed' })).activities,
    ).toMatchObject([{ kind: 'date' }, { kind: 'both', protection: 'no' }]));

  test('any file can be cut down to the rows with chosen values', async () => {
    const file = 'Date,Who,Mood\n2024-01-29,Ana,"tired, Keen"\n2024-01-30,Ben,tired\n2024-01-31,Sam,keen';
    const answers = { rows: 'only', 'only-column': 'column-C', 'only-values': 'Keen', 'only-kind': 'sex' };
    expect(await read(file, answers)).toMatchObject({
      passedOver: 1,
      activities: [{ line: 2, kind: 'sex' }, { line: 4 }],
    });
  });

  test('a No beside a name is a date, and a number under Sex is a count', async () =>
    expect(
      (await read('Date,Who,Sex\n2024-01-29,Ana,no\n2024-01-30,,no\n2024-01-31,Sam,2')).activities,
    ).toMatchObject([
      { line: 2, kind: 'date' },
      { line: 4, kind: 'both' },
      { line: 4, kind: 'both' },
    ]));

  test('a count can be just a number, and one past belief is reported', async () => {
    const file = 'Date,Who,Count\n2024-01-31,Sam,900';
    expect((await read(file, { counted: 'nothing' })).activities).toMatchObject([{ notes: 'Count: 900' }]);
    expect((await read(file, { counted: 'date' })).skipped).toMatchObject([
      { reason: { code: 'notACount' } },
    ]);
  });

  test('a drip day with a partner and alone is two activities', async () =>
    expect(
      (await read('date,sex.solo,sex.partner,sex.none\n2024-01-31,true,true,true')).activities,
    ).toMatchObject([
      { solo: false, protection: 'no' },
      { solo: true, protection: null },
    ]));
});

describe('address books', () => {
  test.each([
    [
      'older Google',
      'Name,Given Name,Family Name,Birthday,Phone 1 - Type,Phone 1 - Value\nKim Lee,Kim,Lee,1965-04-17,Mobile,07700 900123',
    ],
    [
      'Outlook',
      'First Name,Last Name,Home Phone,Mobile Phone,Anniversary,Birthday,E-mail Address,Gender\nKim,Lee,+44 7700 900123,07700 900123,0/0/00,4/17/65,,Unspecified',
    ],
    [
      'Google in capitals',
      'FIRST NAME,LAST NAME,BIRTHDAY,LABELS,PHONE 1 - VALUE\nKim,Lee,1965-04-17,* myContacts,07700 900123',
    ],
    [
      'German Outlook',
      'Vorname;Nachname;Mobiltelefon;Geburtstag;Jahrestag\nKim;Lee;07700 900123;17.4.1965;0.0.00',
    ],
    ['French Outlook', 'Prénom;Nom;Tél. mobile;Anniversaire\nKim;Lee;07700 900123;17/04/1965'],
  ])('%s', async (_, file) =>
    expect(await readFile(file)).toMatchObject({
      activities: [],
      contacts: [{ name: 'Kim Lee', phone: '07700 900123', birthday: '1965-04-17', notes: '' }],
    }),
  );

  test('a postcode is no date', async () =>
    expect(await read('Name,Phone,Postcode\nKim,07700 900123,45322')).toMatchObject({
      activities: [],
      contacts: [{ notes: 'Postcode: 45322' }],
    }));

  test('a log’s details of a person make their contact, and a ten-digit phone fails nothing', async () =>
    expect(
      await read('Date,Who,Phone,App\n2024-01-05,Sam,0612345678,Hinge\n2024-01-06,Sam,0612345678,Tinder'),
    ).toMatchObject({
      contacts: [{ name: 'Sam', phone: '0612345678', howMet: 'Hinge' }],
      activities: [{ notes: '' }, { notes: 'App: Tinder' }],
    }));
});

describe('names', () => {
  const peopleIn = async (cells, answers = {}, contacts = []) => {
    const file = `Date,Who${cells.map((cell) => `\n2024-01-31,"${cell}"`).join('')}`;
    const reading = await readFile(
      file,
      answers,
      'file',
      contacts.map((name) => ({ name })),
    );
    return openIn(reading).length > 0
      ? openIn(reading)
      : reading.activities.map(({ people }) => people.join('+'));
  };

  test('“Lee, Kim” is a question beside Kim Lee, and where every name is written so', async () => {
    expect(await peopleIn(['Lee, Kim', 'Ana'], {}, ['Kim Lee'])).toEqual(['comma-contact']);
    expect(
      await peopleIn(['Lee, Kim', 'Ana, Ben'], { 'comma-contact': 'one', comma: 'two' }, ['Kim Lee']),
    ).toEqual(['Kim Lee', 'Ana+Ben']);
    expect(await peopleIn(['Lee, Kim', 'Park, Jo'])).toEqual(['comma']);
    expect(await peopleIn(['Ana, Ben', 'Ana'])).toEqual(['Ana+Ben', 'Ana']);
    expect(await peopleIn(['Lee, Kim'], {}, ['Lee, Kim'])).toEqual(['Lee, Kim']);
  });

  test('“Lee, Kim” is a question beside a Kim Lee in the same file', async () =>
    expect(await peopleIn(['Lee, Kim', 'Kim Lee', 'Kim'])).toEqual(['comma-contact']));

  test('a ditto is the name above, and “nobody” is no name', async () =>
    expect(await peopleIn(['same', 'Ana', '""', 'ditto', 'Nobody'])).toEqual(['', 'Ana', 'Ana', 'Ana', '']));

  test('a row’s one person loses Notion’s link', async () =>
    expect(
      (await read('Name,Phone\nSam (https://www.notion.so/Sam-1f),07700 900123')).contacts,
    ).toMatchObject([{ name: 'Sam' }]));

  test('a name on a line of its own can stand for the rows under it', async () => {
    const file = 'Name,Date\nRobin,\n,2024-01-30\nInes,\n,2024-01-31';
    expect(openIn(await read(file))).toEqual(['empty-name']);
    expect(await readFile(file, { 'empty-name': 'above' })).toMatchObject({
      skipped: [],
      activities: [{ people: ['Robin'] }, { people: ['Ines'] }],
    });
  });
});

test.each([
  ['June 3-4, 2026', '2026-06-03'],
  ['3.–4.6.2026', '2026-06-03'],
  ['3rd to 4th June 2026', '2026-06-03'],
  ['30 May - 2 June 2026', '2026-05-30'],
  ['30 Dec – 2 Jan 2026', '2025-12-30'],
  ['2026-06-03 - 2026-06-05', '2026-06-03'],
])('%s starts on %s, and is kept in the notes', async (cell, day) =>
  expect((await readFile(`Date;Who\n${cell};Sam`, { 'date-order': 'day-first' })).activities).toMatchObject([
    { day, notes: `Date: ${cell}` },
  ]),
);

test.each(['12-13 June', 'June 12-13'])('%s has no year, and is no other day', async (cell) =>
  expect(await readFile(`Date;Who\n2026-01-31;Ana\n${cell};Sam`)).toMatchObject({
    activities: { length: 1 },
    skipped: [{ line: 3 }],
  }),
);

test('a range that ends the next morning is a duration', async () =>
  expect(
    (await readFile('Date;Who\nApril 19, 2026 9:00 PM → April 20, 2026 1:00 AM (GMT+2);Sam')).activities,
  ).toMatchObject([
    { time: '21:00', startAt: Date.parse('2026-04-19T19:00Z'), durationMin: 240, notes: '' },
  ]));

test('a range’s zone may stand behind its start', async () =>
  expect((await readFile('Date;Who\nApril 19, 2026 2:00 PM (GMT+2) → 4:00 PM;Sam')).activities).toMatchObject(
    [{ time: '14:00', startAt: Date.parse('2026-04-19T12:00Z'), durationMin: 120 }],
  ));

test('a cost in another currency keeps its sign in the notes', async () =>
  expect(
    (await read('Date,Who,Cost\n2024-01-30,Sam,€42.00\n2024-01-31,Sam,£5', {}, { currency: 'GBP £0' }))
      .activities,
  ).toMatchObject([
    { cost: 42, notes: 'Cost: €42.00', remarks: [{ code: 'otherCurrency' }] },
    { cost: 5, notes: '' },
  ]));
