import { cpSync } from 'node:fs';
import { join } from 'node:path';
import fc from 'fast-check';
import { activitiesOf, addActivity, emptyJournal, KEY, NOW, scratchFolder } from '@test/support/journal';
import { importFile } from '@test/support/sampleJournal';
import { BLANK_CONTACT } from '@/domain/records';
import { explainMatch, numberOf, termsOf } from '@/domain/search';
import { nodeStorage } from '@/platform/database/nodeStorage';
import { openJournal } from './journal';
import { deleteActivity } from './activities/write';
import { deleteContact, saveContact } from './contacts/write';
import { saveTest } from './health/write';
import { saveNote } from './notes/write';
import { searchActivities, searchNicknames, searchPeople, searchTests } from './search';
import { deleteTag, listUsedTags, saveTag } from './tags';

const addContact = (journal, values) =>
  saveContact(journal, { ...BLANK_CONTACT, id: values.name, photoIds: [], ...values }, NOW);

const find = async (journal, terms, count = 1000) =>
  activitiesOf(journal, await searchActivities(journal, terms, count));

async function search(journal, query) {
  const terms = termsOf(query);
  return {
    people: (await searchPeople(journal, terms, -1, { number: numberOf(query) })).people.map(
      ({ name }) => name,
    ),
    activities: (await find(journal, terms)).map(({ id }) => id),
  };
}

test.each([
  ['émile', 'Émile'],
  ['emile', 'Émile'],
  ['E\u0301MI', 'Émile'],
  ['Лена', 'Лена'],
  ['ЛЕН', 'Лена'],
  ['寿司', '寿司屋'],
  ['%', '100%'],
  ['_', 'a_b'],
  ['"', 'Al "Ace"'],
  ['\\', 'back\\slash'],
  ["o'n", 'O’Neil'],
  ['smith  sam', 'Sam Smith'],
  ['احمد', 'أحمد'],
  ['محمد', 'مُحَمَّد'],
  ['שרה', 'שָׂרָה'],
  ['كيان', 'کیان'],
])('%s finds %s alone, and their activity', async (query, name) => {
  const journal = await emptyJournal();
  const ids = {};
  for (const each of [
    'Émile',
    'Лена',
    'Sam Smith',
    '寿司屋',
    '100%',
    'a_b',
    'Al "Ace"',
    'back\\slash',
    'O’Neil',
    'أحمد',
    'مُحَمَّد',
    'שָׂרָה',
    'کیان',
  ]) {
    ids[each] = await addActivity(journal, { people: [each] });
  }
  expect(await search(journal, query)).toEqual({ people: [name], activities: [ids[name]] });
});

test('a phone is found however it is spaced, and with or without its country', async () => {
  const journal = await emptyJournal();
  await addContact(journal, { name: 'Abroad', phone: '+44 7700 900-123' });
  await addContact(journal, { name: 'Home', phone: '07700 900123' });
  await addContact(journal, { name: 'Other', phone: '07700 900124' });
  for (const query of [
    '7700900123',
    '07700 900123',
    '7700-900-123',
    '+447700900123',
    '0044 (7700) 900.123',
    '۷۷۰۰۹۰۰۱۲۳',
  ]) {
    expect([query, (await search(journal, query)).people]).toEqual([query, ['Abroad', 'Home']]);
  }
});

test('a nickname finds the person’s activities, and a quick note finds the person', async () => {
  const journal = await emptyJournal();
  const id = await addActivity(journal);
  await addActivity(journal, { people: ['Ana'] });
  await addContact(journal, { id: 'sam', name: 'Sam', nickname: 'Doc' });
  await saveNote(
    journal,
    { id: 'n', contactId: 'sam', day: '2026-11-01', flag: null, text: 'Plays cello' },
    NOW,
  );
  expect(await search(journal, 'doc')).toEqual({ people: ['Sam'], activities: [id] });
  expect(await searchNicknames(journal, ['doc'])).toEqual({ sam: 'Doc' });
  expect(await search(journal, 'sam cello')).toEqual({ people: ['Sam'], activities: [] });
  expect((await searchPeople(journal, ['cello'])).people).toMatchObject([{ quickNotes: ['Plays cello'] }]);
});

test('any one of a deleted person’s names finds the notes that hold it', async () => {
  const journal = await emptyJournal();
  for (const notes of ['Sam was late', 'Sammy paid', 'Rain'])
    await addActivity(journal, { people: ['Ana'], notes });
  const terms = termsOf('Sam Jones Sammy');
  expect(await searchActivities(journal, terms, 9)).toEqual([]);
  expect(await searchActivities(journal, terms, 9, { anyWord: true })).toHaveLength(2);
});

test('tests and methods are found, also by their names in another language', async () => {
  const journal = await emptyJournal();
  const results = [{ infection: 'chlamydia', result: 'negative' }];
  await saveTest(journal, { id: 'test', day: '2026-11-01', results, note: 'Dean Street' }, NOW);
  await addActivity(journal, { kind: 'sex', methods: ['pill'] });
  await addActivity(journal, { notes: 'Pillow fight' });
  const codes = new Map([
    ['clamidia', ['chlamydia']],
    ['pildora', ['pill']],
  ]);
  for (const terms of [['chlam', 'dean'], ['clamidia']]) {
    expect(await searchTests(journal, terms, { codes })).toMatchObject([{ id: 'test', results }]);
  }
  expect(await searchTests(journal, ['syphilis'])).toEqual([]);
  expect(
    await activitiesOf(journal, await searchActivities(journal, ['pildora'], 9, { codes })),
  ).toMatchObject([{ methods: ['pill'] }]);
});

test('a journal of the second format is found in the new ways once it is opened', async () => {
  const root = scratchFolder();
  cpSync('test/fixtures/journal-2.db', join(root, 'journal', 'data.db'));
  const storage = nodeStorage(root);
  const names = { احمد: 'أحمد', محمد: 'مُحَمَّد', שרה: 'שָׂרָה', كيان: 'کیان' };
  const old = await storage.open('journal', KEY);
  for (const [at, name] of Object.values(names).entries()) {
    await old.exec(`update contacts set name = '${name}', searchText = '${name}'
      where id = (select id from contacts where nickname = '' order by id limit 1 offset ${at})`);
  }
  await old.close();

  const journal = await openJournal(storage, 'journal', KEY);
  for (const [query, name] of Object.entries(names))
    expect((await search(journal, query)).people).toEqual([name]);
  expect((await search(journal, '07700900149')).people).toEqual(['Ben']);
  const { activities } = await search(journal, 'ben');
  expect(activities).not.toEqual([]);
  expect((await search(journal, 'doc')).activities).toEqual(activities);
  await journal.close();
});

test('no character is a wildcard, and no word is too long', async () => {
  const journal = await emptyJournal();
  const long = 'é?'.repeat(30_000);
  const ids = {};
  for (const notes of ['abc', 'a*c', 'a?c', '[ab]', long]) ids[notes] = await addActivity(journal, { notes });
  for (const notes of ['a*c', 'a?c', '[ab]', long]) {
    expect((await search(journal, notes)).activities).toEqual([ids[notes]]);
  }
});

test("words may come from different parts of an activity, but not from its people's own notes", async () => {
  const journal = await emptyJournal();
  const id = await addActivity(journal, { place: 'Harbour', tags: ['picnic'] });
  await addActivity(journal, { people: ['Ana'], place: 'Harbour' });
  await addContact(journal, { id: 'sam', name: 'Sam', notes: 'Plays cello' });
  expect((await search(journal, 'harb sam pic')).activities).toEqual([id]);
  expect(await search(journal, 'cello')).toEqual({ people: ['Sam'], activities: [] });
});

test('renaming or deleting a person or a tag changes the results', async () => {
  const journal = await emptyJournal();
  const id = await addActivity(journal, { tags: ['picnic'] });
  const [tag] = await listUsedTags(journal);
  const nothing = { people: [], activities: [] };
  await addContact(journal, { id: 'sam', name: 'Kit' });
  await saveTag(journal, { ...tag, name: 'walk' }, NOW);
  for (const query of ['sam', 'picnic']) expect(await search(journal, query)).toEqual(nothing);
  expect((await search(journal, 'kit walk')).activities).toEqual([id]);
  await deleteContact(journal, 'sam');
  await deleteTag(journal, tag.id);
  for (const query of ['kit', 'walk']) expect(await search(journal, query)).toEqual(nothing);
});

test('pages hold each match once, newest first, also when starts are equal', async () => {
  const journal = await emptyJournal();
  const ids = [];
  for (let n = 0; n < 65; n++) ids.unshift(await addActivity(journal, { day: `2026-10-1${n >> 4}` }));
  for (const count of [40, 80])
    expect((await find(journal, ['sam'], count)).map(({ id }) => id)).toEqual(ids.slice(0, count));
});

test('any piece of any stored text finds its record, and is shown', async () => {
  const journal = await emptyJournal();
  const character = fc.oneof(
    fc.constantFrom(...'%_"\'\\ \nßẞİıΣςσÉéøǅﬁ½が한😀'),
    fc.string({ unit: 'grapheme', minLength: 1, maxLength: 1 }),
    fc.string({ unit: 'grapheme-ascii', minLength: 1, maxLength: 1 }),
  );
  const run = (minLength) => fc.array(character, { minLength, maxLength: 4 }).map((each) => each.join(''));
  const homes = {
    name: (name) => ({ contact: { name }, activity: { people: [name] } }),
    nickname: (nickname) => ({ contact: { nickname } }),
    howMet: (howMet) => ({ contact: { howMet } }),
    contactNotes: (notes) => ({ contact: { notes } }),
    place: (place) => ({ activity: { place } }),
    notes: (notes) => ({ activity: { notes: `${'Straße ½ 한 '.repeat(40)}${notes}` } }),
    ratingNote: (note) => ({ activity: { rating: { overall: 3, note } } }),
    tag: (tag) => ({ activity: { tags: [tag] } }),
  };
  const home = fc.constantFrom(...Object.keys(homes));
  await fc.assert(
    fc.asyncProperty(home, run(0), run(1), run(0), async (where, before, piece, after) => {
      const terms = termsOf(piece);
      const text = before + piece + after;
      fc.pre(terms.length > 0 && [...text].length <= 24);
      const { contact, activity } = homes[where](text);
      if (contact) {
        await addContact(journal, { id: 'one', name: 'One', ...contact });
        expect((await searchPeople(journal, terms)).people.map(({ id }) => id)).toContain('one');
      }
      if (activity) {
        const id = await addActivity(journal, activity);
        const [found] = await find(journal, terms);
        expect(found?.id).toBe(id);
        expect(explainMatch([found.notes, text], terms).some(({ matched }) => matched)).toBe(true);
        await deleteActivity(journal, id);
      }
    }),
    { seed: 8, numRuns: 400 },
  );
});

test('the first people come with the count of all who match', async () => {
  const journal = await emptyJournal();
  await addActivity(journal, { people: ['Ann C', 'Ann A', 'Ann B', 'Ben'] });
  expect(await searchPeople(journal, ['ann'], 2)).toMatchObject({
    people: [{ name: 'Ann A' }, { name: 'Ann B' }],
    count: 3,
  });
});

test('a person, a tag or a rating’s note on hundreds of activities finds them all, and no other', async () => {
  const journal = await emptyJournal();
  const rows = Array.from(
    { length: 260 },
    (_, row) => `2026-01-15,${row % 10 ? 'Ana,gig' : 'Ben,walk'},Row ${row},4`,
  );
  await importFile(journal, 'rows.csv', ['Date,People,Tags,Notes,Overall', ...rows].join('\n'));
  const ofAna =
    "select activityId from activityPeople join contacts c on c.id = contactId where name = 'Ana'";
  await journal.write((writer) =>
    writer.run([[`update ratings set searchText = 'lovely' where activityId in (${ofAna})`, [[]]]]),
  );
  for (const term of ['ana', 'gig', 'lovely']) {
    const names = (await find(journal, [term])).map(({ people }) => people[0].name);
    expect(names).toEqual(Array(234).fill('Ana'));
  }
});
