import { readdirSync, readFileSync } from 'node:fs';
import fc from 'fast-check';
import { Refusal } from '@/domain/failure';
import { selectActivities } from '@/journal/activities/read';
import { personKey } from '@/journal/imports/directory';
import { undoImport } from '@/journal/imports/undo';
import { bytesAsFile } from '@test/support/files';
import { emptyJournal, NOW } from '@test/support/journal';
import { addPreview } from '@test/support/sampleJournal';
import { chosenFrom, NO_DECISIONS } from './chosen';
import { previewImport } from './preview';

// Files in the shapes that owners really keep, each added to a journal and read back.

let journal;
beforeEach(async () => {
  setTimeZone('UTC');
  journal = await emptyJournal();
});

const preview = (name, answers = {}) =>
  previewImport(journal, bytesAsFile(name, readFileSync(`samples/awkward/${name}`)), { now: NOW, answers });

const openIn = ({ questions }) => questions.filter(({ answer }) => !answer).map(({ id }) => id);

const stored = async () =>
  (await selectActivities(journal, [], 'asc')).map(({ people, tags, ...values }) => ({
    ...values,
    people: people.map(({ name }) => name).join(),
    tags: tags.map(({ name }) => name).join(),
  }));

/** Checks that exactly these are asked, adds the file with the answers, and that it then has nothing more to add. */
async function add(name, answers = {}) {
  expect(openIn(await preview(name))).toEqual(Object.keys(answers));
  const answered = await preview(name, answers);
  expect(answered.skipped).toEqual([]);
  await addPreview(journal, answered);
  expect(await preview(name, answers)).toMatchObject({ activities: [], cards: [] });
  return stored();
}

const march = (day) => `2026-03-${day}`;

test('an address book is contacts, and no birthday is a date', async () => {
  expect(await add('address-book.csv')).toEqual([]);
  expect(await journal.select('contacts')).toMatchObject([
    {
      name: 'Robin Vale',
      nickname: 'Rob',
      phone: '+44 7700 900123',
      email: 'robin@example.com',
      birthday: '1993-04-17',
      notes: 'Climbs on Tuesdays',
    },
    {
      name: 'Ines Marsh',
      phone: '+44 7700 900456',
      birthday: '1990-11-02',
      notes: 'Phone: +44 20 7946 0000',
    },
    { name: 'Teo Lind', phone: '', email: 'teo@example.com', birthday: null, notes: '' },
  ]);
});

test('drip gives its sex, and nothing of the cycle', async () =>
  expect(await add('cycle-app.csv')).toMatchObject([
    {
      day: march(14),
      kind: 'sex',
      solo: false,
      protection: 'yes',
      methods: ['condom'],
      notes: 'after the concert',
    },
    { day: march(17), kind: 'sex', solo: true, methods: [], notes: '' },
    { day: march(21), kind: 'sex', solo: false, protection: null, methods: ['pill'], notes: '' },
  ]));

test('Daylio asks which activities count', async () =>
  expect(await add('mood-diary.csv', { 'only-values': 'date | sex' })).toMatchObject([
    { day: march(14), time: '22:40', kind: 'date', tags: 'friends' },
    { day: march(15), time: '09:30', kind: 'sex', tags: 'sleep in' },
    { day: march(22), kind: 'date', tags: 'cinema', notes: 'Second time with Robin\nmood: rad' },
  ]));

test('a renamed Daylio activity is asked about', async () => {
  expect(openIn(await preview('mood-diary.csv', { 'only-values': 'cinema' }))).toEqual(['only-kind']);
  expect(await preview('mood-diary.csv', { 'only-values': 'cinema', 'only-kind': 'both' })).toMatchObject({
    activities: [{ day: march(22), kind: 'both' }],
    passedOver: 4,
  });
});

test('a No with nobody and no place is no activity', async () =>
  expect(await add('daily-tally.csv')).toMatchObject([
    { day: march(14), kind: 'sex', people: '', notes: 'Who initiated: Me' },
    { day: march(16), kind: 'sex', people: '' },
  ]));

test('a count asks what is counted', async () =>
  expect(await add('daily-count.csv', { counted: 'sex' })).toMatchObject(
    [14, 14, 16].map((day) => ({ day: march(day), kind: 'sex', notes: '' })),
  ));

test('a log of protection is sex', async () =>
  expect(await add('sex-log.csv')).toMatchObject([
    {
      kind: 'sex',
      people: 'Robin',
      protection: 'yes',
      methods: ['condom'],
      rating: { overall: 4, satisfaction: 4 },
    },
    { kind: 'sex', people: 'Robin', protection: 'no', notes: '' },
    { kind: 'sex', people: 'Ines', protection: 'no', rating: { overall: 3, satisfaction: 2 } },
  ]));

test('a row for each person gives contacts, and a date for each numbered column', async () => {
  expect(
    (await add('one-row-a-person.csv')).map(({ day, people, kind, rating }) => [day, people, kind, rating]),
  ).toEqual([
    [march(14), 'Robin', 'date', null],
    [march(18), 'Ines', 'date', null],
    [march(22), 'Robin', 'date', null],
    ['2026-04-19', 'Robin', 'date', null],
  ]);
  expect(await journal.select('contacts')).toMatchObject([
    {
      name: 'Robin',
      howMet: 'Hinge',
      notes: 'Age: 32\nMatched: 2026-02-20\nRating: 4\nOutcome: Still seeing',
    },
    { name: 'Ines', howMet: 'Bumble' },
    { name: 'Teo', howMet: 'Hinge' },
  ]);
});

test.each([
  ['above', ['Robin', 'Ines', 'Robin', 'Robin']],
  ['nobody', ['Robin', 'Ines', '', '']],
])('an empty name is asked about, and can be %s', async (answer, people) =>
  expect((await add('name-once.csv', { 'empty-name': answer })).map((each) => each.people)).toEqual(people),
);

test('Notion’s ranges, zones, relations and costs are read', async () =>
  expect(await add('notion-table.csv')).toMatchObject([
    {
      day: march(14),
      time: '19:30',
      startAt: Date.parse('2026-03-14T18:30Z'),
      people: 'Robin',
      rating: { overall: 4 },
      cost: 42,
    },
    {
      day: '2026-04-03',
      time: null,
      people: 'Ines',
      cost: 260,
      notes: expect.stringContaining('April 5, 2026'),
    },
    { day: '2026-04-19', time: '14:00', people: 'Robin', durationMin: 120, cost: null, notes: 'Name: Walk' },
  ]));

test('a form’s questions are its columns', async () =>
  expect(await add('form-answers.csv')).toMatchObject([
    { day: march(14), people: 'Robin', notes: 'Good talker', rating: { overall: 4, seeAgain: 'yes' } },
    { day: march(18), people: 'Ines', rating: { overall: 2, seeAgain: 'no' } },
  ]));

test('evenings and hours are asked about, and an end is the sooner one', async () => {
  const activities = await add('evenings.csv', { 'half-of-day': 'pm', 'duration-unit': 'hours' });
  expect(activities.map(({ time, durationMin }) => `${time} ${durationMin}`)).toEqual([
    '19:00 210',
    '21:00 240',
    '19:30 120',
    '19:00 90',
    '22:30 90',
  ]);
});

test('several days are put on the first', async () =>
  expect((await add('day-ranges.csv')).map(({ day }) => day)).toEqual([
    '2026-05-20',
    '2026-06-03',
    '2026-06-12',
  ]));

test('a card in a note does not make a contacts file', async () =>
  expect(await add('card-in-a-note.csv')).toMatchObject([
    { people: 'Robin', notes: expect.stringContaining('BEGIN:VCARD') },
    { people: 'Ines' },
  ]));

test('a title’s name matches only a whole name or nickname, and two that it may be are asked about', async () => {
  await add('known-people.vcf');
  const [[sam], [jo]] = await Promise.all(
    ['Sam Carter', 'Jo Park'].map((name) => journal.select('contacts', { name })),
  );
  expect(sam).toMatchObject({ birthday: '1991-05-06', notes: '' });

  const events = await preview('titles.ics');
  const ticks = new Map(events.activities.map(({ key }) => [key, true]));
  const unsettled = chosenFrom(events, { ...NO_DECISIONS, ticks }).people.filter(({ who }) => !who);
  expect(unsettled).toMatchObject([{ name: 'Jo', likely: [{ name: 'Jo Smith' }, { name: 'Jo Park' }] }]);

  await addPreview(journal, events, {
    people: new Map([[personKey({ name: 'Jo' }), { is: 'contact', id: jo.id }]]),
  });
  const activities = await stored();
  expect(activities.map(({ people }) => people)).toEqual([
    'Sam Jones',
    'Tom',
    'Maya',
    'Ben',
    'Jo Park',
    'Alexandra Reed',
    'Priya',
  ]);
  expect(activities[0]).toMatchObject({ time: '19:00', startAt: Date.parse('2026-07-01T23:00Z') });
  expect(await journal.select('contacts')).toHaveLength(10);
});

test('whatever a damaged file’s preview offers, under any answers, can be added and then is known', () => {
  const edit = fc.tuple(
    fc.noBias(fc.nat(2000)),
    fc.nat(6),
    fc.constantFrom(...'09,;:"\n -/|(→é', '', '2026-01-02', 'true'),
  );
  return fc.assert(
    fc.asyncProperty(
      fc.constantFrom(...readdirSync('samples/awkward')),
      fc.array(edit, { maxLength: 4 }),
      fc.nat(),
      async (name, edits, pick) => {
        const text = edits.reduce(
          (before, [at, length, piece]) =>
            before.slice(0, at % before.length) + piece + before.slice((at % before.length) + length),
          readFileSync(`samples/awkward/${name}`, 'utf8'),
        );
        const answers = {};
        const read = () => previewImport(journal, bytesAsFile(name, text), { now: NOW, answers });
        let found = await read().catch((error) =>
          error instanceof Refusal ? undefined : Promise.reject(error),
        );
        for (
          let open;
          (open = found?.questions.find(({ answer, options }) => !answer && options.length > 0));
          found = await read()
        )
          answers[open.id] = open.options[pick % open.options.length].value;
        if (!found || openIn(found).length > 0) return;
        const ticks = new Map([...found.activities, ...found.cards].map(({ key }) => [key, true]));
        const unsettled = chosenFrom(found, { ...NO_DECISIONS, ticks }).people.filter(({ who }) => !who);
        const id = await addPreview(journal, found, {
          ticks,
          people: new Map(unsettled.map(({ key, name }) => [key, { is: 'new', name }])),
        });
        expect((await read()).activities).toEqual([]);
        if (pick % 2 && (await journal.select('imports', { id })).length > 0)
          expect(await undoImport(journal, id)).toBe(0);
      },
    ),
    { seed: 18, numRuns: Number(process.env.FUZZ_RUNS ?? 60) },
  );
});
