import fc from 'fast-check';
import { activitiesOf, addActivity, emptyJournal, NOW } from '@test/support/journal';
import { importFile } from '@test/support/sampleJournal';
import { BLANK_CONTACT } from '@/domain/records';
import { explainMatch, termsOf } from '@/domain/search';
import { deleteActivity } from './activities/write';
import { deleteContact, saveContact } from './contacts/write';
import { searchActivities, searchPeople } from './search';
import { deleteTag, listUsedTags, saveTag } from './tags';

const addContact = (journal, values) =>
  saveContact(journal, { ...BLANK_CONTACT, id: values.name, photoIds: [], ...values }, NOW);

const find = async (journal, terms, count = 1000) =>
  activitiesOf(journal, await searchActivities(journal, terms, count));

async function search(journal, query) {
  const terms = termsOf(query);
  return {
    people: (await searchPeople(journal, terms)).people.map(({ name }) => name),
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
  ]) {
    ids[each] = await addActivity(journal, { people: [each] });
  }
  expect(await search(journal, query)).toEqual({ people: [name], activities: [ids[name]] });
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
