import { addActivity, emptyJournal, NOW } from '@test/support/journal';
import { toRepeat } from '@/domain/activityChanges';
import { BLANK_CONTACT } from '@/domain/records';
import { mergePeople } from '@test/support/contacts';
import { deleteContact, saveContact } from '../contacts/write';
import { findCurrentId } from './currentId';
import { listPersonChoices, matchPeople, readSuggestions } from './suggestions';
import { readUsedMethods } from './usedMethods';

test('people to choose from are in the order of the alphabet, whatever their accents', async () => {
  const journal = await emptyJournal();
  for (const name of ['Zoë', 'Émile', 'ana']) {
    await saveContact(journal, { ...BLANK_CONTACT, id: name, name, photoIds: [] }, NOW);
  }
  expect((await listPersonChoices(journal)).map(({ name }) => name)).toEqual(['ana', 'Émile', 'Zoë']);
});

const addContact = (journal, name, details = {}) =>
  saveContact(journal, { ...BLANK_CONTACT, id: name, name, photoIds: [], ...details }, NOW);

test('a typed name finds its namesakes, then a few who start with it or hold it, and never by a note', async () => {
  const journal = await emptyJournal();
  await addContact(journal, 'Joanna');
  await addContact(journal, 'Anders', { status: 'ended' });
  await addContact(journal, 'Ánita');
  await addContact(journal, 'Bo', { nickname: 'Banana' });
  await addContact(journal, 'Kit', { notes: 'Knows An' });
  await addContact(journal, 'An', { status: 'ended' });
  const found = async (typed) => (await matchPeople(journal, typed)).map(({ name }) => name);
  expect(await found('an')).toEqual(['An', 'Ánita', 'Bo', 'Joanna', 'Anders']);
  expect(await found('%')).toEqual([]);
  for (let number = 0; number < 12; number++) await addContact(journal, 'Sam', { id: `sam ${number}` });
  expect(await found('s')).toHaveLength(8);
  expect(await found('sam')).toHaveLength(12);
});

test('"Again with" has the last of each kind, looks past a solo entry, and is not offered after a No', async () => {
  const journal = await emptyJournal();
  const id = await addActivity(journal, { day: '2026-11-10' });
  const sex = await addActivity(journal, { day: '2026-11-10', kind: 'sex' });
  await addActivity(journal, { day: '2026-11-09', kind: 'sex' });
  await addActivity(journal, { day: '2026-11-11', people: [], solo: true });
  expect((await readSuggestions(journal, NOW)).repeatable.latest).toMatchObject([{ id: sex }, { id }]);
  await addActivity(journal, { day: '2026-11-12', rating: { overall: 2, seeAgain: 'no' } });
  expect((await readSuggestions(journal, NOW)).repeatable).toEqual({ latest: [], byPerson: [] });
});

test('"Again with" follows the person who is chosen, and then the type', async () => {
  const journal = await emptyJournal();
  const sexWithAna = await addActivity(journal, { day: '2026-11-01', kind: 'sex', people: ['Ana'] });
  const withAna = await addActivity(journal, { day: '2026-11-02', people: ['Ana'] });
  await addActivity(journal, { day: '2026-11-03', people: ['Ben'], rating: { overall: 1, seeAgain: 'no' } });
  await addActivity(journal, { day: '2026-11-04', kind: 'sex' });
  const last = await addActivity(journal, { day: '2026-11-05' });
  const { repeatable } = await readSuggestions(journal, NOW);
  const offered = (kind, ...ids) => toRepeat(repeatable, { kind, people: ids.map((id) => ({ id })) }).id;
  expect([offered('date'), offered('date', 'ana'), offered('sex', 'ana'), offered('date', 'ben')]).toEqual([
    last,
    withAna,
    sexWithAna,
    last,
  ]);
});

test('how people were met is offered with the commonest answer first', async () => {
  const journal = await emptyJournal();
  for (const [name, howMet] of [
    ['Ana', 'Choir'],
    ['Ben', 'Choir'],
    ['Jo', 'Feeld'],
    ['Kai', ''],
  ])
    await addContact(journal, name, { howMet });
  expect((await readSuggestions(journal, NOW)).howMet).toEqual(['Choir', 'Feeld']);
});

test('the methods offered first are those of the last time with that partner', async () => {
  const journal = await emptyJournal();
  const sex = (day, name, methods, more = {}) =>
    addActivity(journal, { kind: 'sex', day, people: [name], methods, ...more });
  await sex('2026-11-01', 'Sam', ['condom']);
  await sex('2026-11-02', 'Sam', ['IUD', 'PrEP']);
  await sex('2026-11-03', 'Sam', []);
  await sex('2026-11-04', 'Sam', ['withdrawal'], { cancelled: true });
  await sex('2026-11-05', 'Ana', ['vasectomy']);
  expect(await readUsedMethods(journal, ['sam'], NOW)).toEqual({
    withThem: ['IUD', 'PrEP'],
    lately: ['vasectomy', 'IUD', 'PrEP', 'condom'],
  });
});

test('an id is followed through merges, and to nobody after a deletion', async () => {
  const journal = await emptyJournal();
  for (const name of ['S', 'Sammy', 'Sam']) await addContact(journal, name);
  await mergePeople(journal, 'Sammy', 'S', NOW);
  await mergePeople(journal, 'Sam', 'Sammy', NOW);
  expect(await findCurrentId(journal, 'contacts', 'S')).toBe('Sam');
  expect(await findCurrentId(journal, 'contacts', 'Sam')).toBe('Sam');
  await deleteContact(journal, 'Sam');
  expect(await findCurrentId(journal, 'contacts', 'S')).toBeNull();
});
