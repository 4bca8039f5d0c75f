import { BLANK_CONTACT } from '@/domain/records';
import { chosenFrom, NO_DECISIONS } from '@/transfer/import/chosen';
import { previewImport } from '@/transfer/import/preview';
import { backupOf, restoreInto } from '@test/support/backups';
import { mergePeople } from '@test/support/contacts';
import { dumpOf } from '@test/support/dump';
import { bytesAsFile } from '@test/support/files';
import { calendarOf, cardOf, eventOf } from '@test/support/importFiles';
import { addActivity, emptyJournal, NOW } from '@test/support/journal';
import { addPreview, importFile } from '@test/support/sampleJournal';
import { selectActivities } from '../activities/read';
import { deleteActivity, rateActivity } from '../activities/write';
import { saveContact } from '../contacts/write';
import { isSameNumber } from './details';
import { lastImport, undoImport } from './undo';

const LATER = NOW + 60_000;
const RATING = { overall: 5, chemistry: null, satisfaction: null, seeAgain: null, note: '' };

let journal;
beforeEach(async () => {
  setTimeZone('UTC');
  journal = await emptyJournal();
});

const preview = (text) =>
  previewImport(journal, bytesAsFile('file', text), { now: LATER, answers: { rows: 'date' } });
const tallyOf = async (text) =>
  Object.fromEntries(Object.entries(chosenFrom(await preview(text)).tally).filter(([, count]) => count));
const add = (text, now = NOW) => importFile(journal, 'file', text, now, { rows: 'date' });
const activities = () => selectActivities(journal, [], 'asc');
const addContact = (id, values) =>
  saveContact(journal, { ...BLANK_CONTACT, id, ...values, photoIds: [] }, NOW);

/** Takes the second file as changes alone, finds nothing more in it, and undoes it to the last column. */
async function expectChanges(second, changes, check) {
  const before = await dumpOf(journal);
  expect(await tallyOf(second)).toEqual({ changes });
  const id = await add(second, LATER);
  await check();
  expect(await preview(second)).toMatchObject({ activities: [], cards: [] });
  expect(await lastImport(journal)).toMatchObject({ id, changes });
  expect(await undoImport(journal, id)).toBe(0);
  expect(await dumpOf(journal)).toEqual(before);
}

describe('rows', () => {
  const FIRST = 'Date,Who,Place\n2024-01-30,Ana,Quay\n2024-01-31,Sam,Park';

  test.each([
    ['Rating', '4', { rating: { overall: 4 } }],
    ['Time', '19:30', { time: '19:30' }],
    ['Tags', 'gig', { tags: [{ name: 'gig' }] }],
    ['Shoes', 'red', { notes: 'Shoes: red' }],
  ])('an added column %s is a change', async (heading, cell, expected) => {
    await add(FIRST);
    await expectChanges(
      `Date,Who,Place,${heading}\n2024-01-30,Ana,Quay,${cell}\n2024-01-31,Sam,Park,${cell}`,
      2,
      async () => expect(await activities()).toMatchObject([expected, expected]),
    );
  });

  test('a corrected cell is a change where the rest of the file is known, and else another activity', async () => {
    await add(FIRST);
    await expectChanges(FIRST.replace('Park', 'Pier'), 1, async () =>
      expect((await activities())[1].place).toBe('Pier'),
    );
    expect(await tallyOf('Date,Who,Place\n2024-01-31,Sam,Pier')).toEqual({ activities: 1 });
  });

  test('an added column leaves the owner’s edits alone, and one that contradicts them starts unticked', async () => {
    await add('Date,Time,Who\n2024-01-31,19:00,Sam');
    const [{ id }] = await activities();
    await addActivity(journal, {
      id,
      day: '2024-01-31',
      notes: 'Mine',
      place: 'Pier',
      people: ['Samuel'],
      rating: RATING,
      now: LATER,
    });
    await expectChanges('Date,Time,Who,Notes\n2024-01-31,19:00,Sam,Theirs', 1, async () =>
      expect(await activities()).toMatchObject([
        { notes: 'Mine\nTheirs', place: 'Pier', people: [{ name: 'Samuel' }], rating: RATING },
      ]),
    );
    const other = await preview('Date,Time,Who,Place\n2024-01-31,19:00,Sam,Quay');
    expect(other.activities).toMatchObject([{ change: { id, isSafe: false } }]);
    expect(chosenFrom(other).activities).toEqual([]);
  });

  test('a change can be added as another activity', async () => {
    await add(FIRST);
    const offered = await preview('Date,Who,Rating\n2024-01-31,Sam,4');
    await addPreview(journal, offered, { edits: new Map([[offered.activities[0].key, { isApart: true }]]) });
    expect((await activities()).map(({ rating }) => rating?.overall)).toEqual([undefined, undefined, 4]);
  });

  test('what a change replaced is forgotten when its record is edited or deleted, and undo leaves those', async () => {
    await add(
      'Date,Time,Who,Notes\n2024-01-29,19:00,Ana,secret\n2024-01-30,19:00,Ben,secret\n2024-01-31,19:00,Sam,same',
    );
    const id = await add(
      'Date,Time,Who,Notes\n2024-01-29,19:00,Ana,new\n2024-01-30,19:00,Ben,new\n2024-01-31,19:00,Sam,same',
      LATER,
    );
    const kept = async () => JSON.stringify(await journal.all('select * from importChanges'));
    expect(await kept()).toContain('secret');
    const [first, second] = await activities();
    await addActivity(journal, { id: first.id, notes: 'edited', now: LATER + 1 });
    await deleteActivity(journal, second.id);
    expect(await kept()).not.toContain('secret');
    expect(await undoImport(journal, id)).toBe(1);
  });
});

describe('events', () => {
  const dinner = (start, ...more) =>
    calendarOf(eventOf('UID:dinner-0001', 'SUMMARY:Dinner with Sam', `DTSTART:${start}`, ...more));

  test.each([
    ['moved', dinner('20240202T200000Z'), { day: '2024-02-02', time: '20:00' }],
    ['given a place', dinner('20240131T190000Z', 'LOCATION:Quay'), { place: 'Quay' }],
    ['called off', dinner('20240131T190000Z', 'STATUS:CANCELLED'), { cancelled: true }],
  ])('one that was %s is a change, also when version 1.0.0 imported it', async (_, second, expected) => {
    await add(dinner('20240131T190000Z'));
    const check = async () =>
      expect(await activities()).toMatchObject([{ ...expected, people: [{ name: 'Sam' }] }]);
    await expectChanges(second, 1, check);
    await journal.write((writer) =>
      writer.run([['update activities set fingerprint = substr(fingerprint, 1, 18)', [[]]]]),
    );
    await expectChanges(second, 1, check);
  });

  test('one that was rated took place, so its UID on a day to come is another', async () => {
    await add(dinner('20240131T190000Z'));
    await rateActivity(journal, (await activities())[0].id, RATING, LATER);
    await add(dinner('20261201T190000Z'));
    expect(await activities()).toMatchObject([{ rating: RATING }, { day: '2026-12-01' }]);
    expect((await preview(dinner('20261201T190000Z'))).activities).toEqual([]);
  });

  describe('of a repeating one, with only some occurrences imported', () => {
    const weekly = (start, ...more) => dinner(start, 'RRULE:FREQ=WEEKLY;UNTIL=20240201', ...more);
    async function addOnly(day) {
      const offered = await preview(weekly('20240103T190000Z'));
      const ticks = new Map(offered.activities.map((event) => [event.key, event.day === day]));
      await addPreview(journal, offered, { ticks });
    }

    test('the next is no move of one that was deleted', async () => {
      await addOnly('2024-01-10');
      const { activities: events } = await preview(weekly('20240103T190000Z', 'EXDATE:20240110T190000Z'));
      expect(events.map(({ change }) => change)).toEqual([undefined, undefined, undefined, undefined]);
    });

    test('a move is still found behind one that was deleted', async () => {
      await addOnly('2024-01-17');
      const moved = await preview(weekly('20240103T200000Z', 'EXDATE:20240110T200000Z'));
      expect(chosenFrom(moved).activities).toMatchObject([
        { day: '2024-01-17', time: '20:00', change: { before: { day: '2024-01-17' } } },
      ]);
    });

    test('nothing is ticked when the series starts a week later', async () => {
      await addOnly('2024-01-03');
      expect(await tallyOf(weekly('20240110T190000Z'))).toEqual({});
    });
  });

  test('two calendars that both count from 1 share no event', async () => {
    await add(calendarOf(eventOf('UID:1', 'SUMMARY:Walk', 'DTSTART:20240131')));
    expect(
      (await preview(calendarOf(eventOf('UID:1', 'SUMMARY:Gig', 'DTSTART:20240201')))).activities[0].change,
    ).toBeUndefined();
  });
});

test('a file that this version imported and a backup of what version 1.0.0 made of it are the same records', async () => {
  const files = [
    cardOf('FN:Kim', 'TEL:07700 900123'),
    calendarOf(eventOf('UID:walk-0001', 'SUMMARY:Walk', 'DTSTART:20240131')),
  ];
  const older = await emptyJournal();
  for (const file of files) await Promise.all([add(file), importFile(older, 'file', file)]);
  await older.write((writer) =>
    writer.run(
      ['activities', 'contacts'].map((table) => [
        `update ${table} set fingerprint = substr(fingerprint, 1, 18)`,
        [[]],
      ]),
    ),
  );
  await addActivity(older, {
    id: (await older.select('activities'))[0].id,
    people: [],
    notes: 'Edited',
    now: LATER,
  });
  await restoreInto(journal, await backupOf(older));
  expect([await activities(), await journal.select('contacts')]).toMatchObject([
    [{ notes: 'Edited' }],
    [{ name: 'Kim' }],
  ]);
});

describe('cards', () => {
  const contacts = () => journal.select('contacts');

  test.each([
    [
      'gained a birthday',
      cardOf('FN:Kim', 'TEL:07700 900123', 'BDAY:1991-05-06'),
      { birthday: '1991-05-06' },
    ],
    [
      'has its number written another way',
      cardOf('FN:Kim', 'TEL:+44 7700 900123', 'EMAIL:kim@example.com'),
      { phone: '07700 900123', email: 'kim@example.com', notes: '' },
    ],
    [
      'has a new name and number under its UID',
      cardOf('FN:Kim Lee', 'UID:0000-kim-0001', 'TEL:07700 900999'),
      { name: 'Kim Lee', phone: '07700 900999' },
    ],
  ])('one that %s is a change', async (_, second, expected) => {
    await add(cardOf('FN:Kim', 'UID:0000-kim-0001', 'TEL:07700 900123'));
    await expectChanges(second, 1, async () => expect(await contacts()).toMatchObject([expected]));
  });

  test('a detail that the owner cleared is not offered again by the same card', async () => {
    const card = cardOf('FN:Kim', 'BDAY:1991-05-06');
    await add(card);
    await saveContact(journal, { ...(await contacts())[0], birthday: null, photoIds: [] }, LATER);
    expect(await preview(card)).toMatchObject({ cards: [], known: 1 });
  });

  test('the card of someone who was merged away is not offered again', async () => {
    const cards = cardOf('FN:Sam', 'TEL:07700 900123') + cardOf('FN:Sammy', 'TEL:07700 900456');
    await add(cards);
    const [sam, sammy] = await contacts();
    await mergePeople(journal, sam.id, sammy.id, LATER);
    expect(await preview(cards)).toMatchObject({ cards: [], known: 2 });
  });

  test('a first name is a suggestion, and a name written backwards is a question', async () => {
    await addContact('kim', { name: 'Kim Lee' });
    expect(chosenFrom(await preview('Date,Who\n2024-01-31,Kim')).people).toMatchObject([
      { who: { is: 'new' }, likely: [{ id: 'kim' }] },
    ]);
    const backwards = await preview(cardOf('FN:Lee\\, Kim', 'TEL:07700 900123'));
    const [mention] = chosenFrom(backwards, NO_DECISIONS).people;
    expect(mention).toMatchObject({ who: undefined, likely: [{ id: 'kim' }] });
    await addPreview(journal, backwards, { people: new Map([[mention.key, { is: 'contact', id: 'kim' }]]) });
    expect(await contacts()).toMatchObject([{ name: 'Kim Lee', phone: '07700 900123' }]);
  });

  test.each([
    ['+44 7700 900123', '07700 900123', true],
    ['0044 (0)7700 900-123', '+447700900123', true],
    ['+1 202 555 0100', '(202) 555-0100', true],
    ['+44 7700 900123', '+4 7700 900123', false],
    ['07700 900123', '07700 900124', false],
    ['900123', '07700 900123', false],
  ])('%s and %s are one number: %s', (a, b, same) =>
    expect([isSameNumber(a, b), isSameNumber(b, a)]).toEqual([same, same]),
  );
});
