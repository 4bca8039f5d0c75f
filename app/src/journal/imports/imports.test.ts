import { BLANK_CONTACT } from '@/domain/records';
import { chosenFrom } from '@/transfer/import/chosen';
import { previewImport } from '@/transfer/import/preview';
import { bytesAsFile } from '@test/support/files';
import { cardOf } from '@test/support/importFiles';
import { addActivity, emptyJournal, NOW } from '@test/support/journal';
import { addPreview, importFile, importSample } from '@test/support/sampleJournal';
import { selectActivities } from '../activities/read';
import { rateActivity } from '../activities/write';
import { contactColumns, newRow } from '../rows';
import { addImport } from './add';
import { personKey } from './directory';
import { lastImport, undoImport } from './undo';

const LATER = NOW + 60_000;
const TABLES = [
  'activities',
  'ratings',
  'contacts',
  'tags',
  'activityPeople',
  'activityTags',
  'photos',
  'imports',
];

const preview = (journal, text) =>
  previewImport(journal, bytesAsFile('file', text), { now: NOW, answers: { rows: 'date' } });
const everything = (journal) =>
  Promise.all(TABLES.map((table) => journal.all(`select * from ${table} order by id`)));
const peopleOn = async (journal) =>
  (await selectActivities(journal, [], 'asc')).map(({ people }) => people.map(({ id }) => id));
const addContact = (journal, id, values) =>
  journal.write((writer) =>
    writer.create('contacts', [{ ...newRow(1, id), ...contactColumns({ ...BLANK_CONTACT, ...values }, 1) }]),
  );

let journal;
beforeEach(async () => (journal = await emptyJournal()));

test('the sample is added once however often it is imported, and undone to the last row', async () => {
  await addActivity(journal, { people: ['SAM'], tags: ['ÉTÉ'] });
  const before = await everything(journal);
  const id = await importSample(journal);
  const after = await everything(journal);
  expect(await lastImport(journal)).toMatchObject({ id, activities: 420, contacts: 15 });
  expect(await journal.all("select name from tags where nameKey = 'été'")).toEqual([{ name: 'ÉTÉ' }]);

  await importSample(journal, LATER);
  expect(await everything(journal)).toEqual(after);

  expect(await undoImport(journal, id)).toBe(0);
  expect(await everything(journal)).toEqual(before);
  expect(await lastImport(journal)).toBeNull();
});

test('identical rows all stay, and a file that has grown adds only its new rows, however it was saved', async () => {
  await importFile(journal, 'a.csv', 'Date,Who\n2024-01-31,Sam\n2024-01-31,Sam');
  const grown = await preview(
    journal,
    'Partner;When\nsam;31.01.2024\nSam;31.01.2024\nSam;31.01.2024\nAna;31.01.2024',
  );
  expect(grown).toMatchObject({ known: 2, activities: [{ line: 4 }, { line: 5 }] });
});

test('a row is known after its activity was edited, and when it equals one typed in the app', async () => {
  await importFile(journal, 'a.csv', 'Date,Who\n2024-01-31,Sam');
  const [{ id }] = await journal.select('activities');
  await addActivity(journal, { id, notes: 'Edited', people: [] });
  await addActivity(journal, { day: '2024-02-01', time: null, people: ['Ana'] });
  expect(await preview(journal, 'When;Who\n31.01.2024;Sam\n01.02.2024;Ana\n01.02.2024;Ben')).toMatchObject({
    known: 2,
    activities: [{ people: [{ name: 'Ben' }] }],
  });
});

test('a file is known whatever was answered about it, and a row that differs in an unmatched column is not', async () => {
  const file = 'Date,Crush\n2024-01-31,Sam';
  const corrected = await previewImport(journal, bytesAsFile('file', file), {
    now: NOW,
    answers: { 'column-B': 'people' },
  });
  await addPreview(journal, corrected);
  expect(await preview(journal, file)).toMatchObject({ known: 1, activities: [] });
  expect(await preview(journal, 'Date,Crush\n2024-01-31,Ana')).toMatchObject({ known: 0 });
});

test('a file is known when a spreadsheet has changed how its unmatched columns look', async () => {
  await importFile(journal, 'a.csv', 'Date,Tip,Matched,Kiss\n1/31/24,$45.00,1/13/24,True', NOW, {
    rows: 'date',
  });
  expect(await preview(journal, 'Date;Tip;Matched;Kiss\n31.01.2024;45;13.01.2024;TRUE')).toMatchObject({
    known: 1,
    activities: [],
  });
});

test('adding the same preview twice adds it once', async () => {
  const additions = chosenFrom(await preview(journal, 'Date\n2024-01-31'));
  await Promise.all([addImport(journal, additions, NOW), addImport(journal, additions, NOW)]);
  expect(await journal.select('activities')).toHaveLength(1);
});

test('a failure halfway leaves nothing', async () => {
  const before = await everything(journal);
  const additions = chosenFrom(
    await preview(journal, `Date,Who,Tags\n${'2024-01-31,Sam,gig\n'.repeat(600)}`),
  );
  const adding = addImport(journal, additions, NOW, (share) => {
    if (share > 0) throw new Error('disk is full');
  });
  await expect(adding).rejects.toThrow('disk is full');
  expect(await everything(journal)).toEqual(before);
});

test('a name that two contacts share must be chosen, and any name can be new or left out', async () => {
  for (const [id, name] of Object.entries({ first: 'Sam', second: 'Sam', ana: 'Ana', ben: 'Ben' }))
    await addContact(journal, id, { name });
  const matches = await preview(journal, 'Date,Who\n2024-01-01,Sam\n2024-01-02,Ana\n2024-01-03,Ben');
  await expect(addPreview(journal, matches)).rejects.toRefuse('Choose which contact Sam is');
  const people = new Map([
    [personKey({ name: 'Sam' }), { is: 'contact', id: 'second' }],
    [personKey({ name: 'Ana' }), { is: 'nobody' }],
    [personKey({ name: 'Ben' }), { is: 'new', name: 'Benjamin' }],
  ]);
  await addPreview(journal, matches, { people });
  expect(await journal.select('contacts', { name: 'Benjamin' })).toHaveLength(1);
  expect(await peopleOn(journal)).toEqual([['second'], [], [expect.not.stringMatching(/^ben$/)]]);
});

test('undo keeps what was rated or used since', async () => {
  const id = await importFile(
    journal,
    'a.csv',
    'Date,Who,Tags\n2024-01-01,Sam,gig\n2024-01-02,Ana,walk\n2024-01-03,Ben,quiz',
  );
  const [first] = await selectActivities(journal, [], 'asc');
  const [ana] = await journal.select('contacts', { name: 'Ana' });
  await rateActivity(
    journal,
    first.id,
    { overall: 5, chemistry: 5, satisfaction: null, seeAgain: 'yes', note: '' },
    LATER,
  );
  await journal.write((writer) =>
    writer.update('contacts', ana.id, { notes: 'Likes jazz', updatedAt: LATER }),
  );

  expect(await undoImport(journal, id)).toBe(3);
  expect(await selectActivities(journal, [], 'asc')).toMatchObject([
    { people: [{ name: 'Sam' }], rating: { overall: 5 } },
  ]);
  expect(
    await journal.all('select name from contacts union all select name from tags order by name'),
  ).toEqual([{ name: 'Ana' }, { name: 'Sam' }, { name: 'gig' }]);
});

test('a card fills in the contact of its name unless they disagree, and undo takes that back', async () => {
  await addContact(journal, 'sam', { name: 'Sam', notes: 'Tall', email: 'sam@example.com' });
  await addContact(journal, 'ana', { name: 'Ana', phone: '0111111' });
  await addContact(journal, 'ben', { name: 'Ben', phone: '033 3333' });
  const before = await everything(journal);
  const file =
    cardOf('FN:sam', 'TEL:0123456', 'NOTE:Vegan', 'PHOTO:AQID') +
    cardOf('FN:Ana', 'TEL:0222222') +
    cardOf('FN:Ben', 'TEL:0333333');
  const offered = await preview(journal, file);
  const { people, ...chosen } = chosenFrom(offered);
  expect([offered.known, people.map(({ who }) => who)]).toEqual([
    1,
    [
      { is: 'contact', id: 'sam' },
      { is: 'new', name: 'Ana' },
    ],
  ]);

  const photos = [{ image: Uint8Array.of(1), thumbnail: Uint8Array.of(2) }];
  await addImport(
    journal,
    { ...chosen, people: people.map((person) => ({ ...person, card: { ...person.card, photos } })) },
    NOW,
  );
  expect(await journal.select('contacts', { id: 'sam' })).toMatchObject([
    { name: 'Sam', phone: '0123456', email: 'sam@example.com', notes: 'Tall\nVegan' },
  ]);
  expect(await journal.all('select id from photos')).toHaveLength(2);
  expect(await preview(journal, file)).toMatchObject({ known: 3, cards: [] });

  await undoImport(journal, chosen.importId);
  const withoutSync = (tables) => tables.map((rows) => rows.map(({ _status, _changed, ...row }) => row));
  expect(withoutSync(await everything(journal))).toEqual(withoutSync(before));
});
