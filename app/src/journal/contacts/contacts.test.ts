import { mergePeople } from '@test/support/contacts';
import { addActivity, emptyJournal, NOW } from '@test/support/journal';
import { BLANK_CONTACT } from '@/domain/records';
import { findActivity } from '../activities/read';
import { deleteActivity } from '../activities/write';
import { saveTest, setTold } from '../health/write';
import { deleteNote, saveNote } from '../notes/write';
import { photoIdsOf, readCovers, storeDraftPhotos, sweepDraftPhotos } from '../photos';
import { listEveryone } from './list';
import { findProfile, isNameTaken } from './read';
import { deleteContact, saveContact, setStatus } from './write';

const save = (journal, id, values = {}, now = NOW) =>
  saveContact(journal, { ...BLANK_CONTACT, id, name: id, photoIds: [], ...values }, now);

const draftPhotos = (journal, count) =>
  storeDraftPhotos(
    journal,
    Array.from({ length: count }, (_, n) => ({ image: Uint8Array.of(n, 1), thumbnail: Uint8Array.of(n) })),
    NOW,
  );

const storedPhotoIds = async (journal) =>
  (await journal.all('select id from photos order by id')).map(({ id }) => id);

const everything = async (journal) => [
  await journal.select('contacts').then((rows) => rows.sort((a, b) => a.id.localeCompare(b.id))),
  await journal.all('select activityId, contactId from activityPeople order by 1, 2'),
  await journal.all('select * from photos order by id'),
  ...(await Promise.all(
    ['notes', 'tests', 'activities'].map((table) => journal.all(`select * from ${table} order by id`)),
  )),
];

const note = (journal, id, contactId) =>
  saveNote(journal, { id, contactId, day: '2026-11-10', flag: null, text: id }, NOW);

const namesOn = async (journal, id) => (await findActivity(journal, id)).people.map(({ name }) => name);

test('the figures take only activities that happened', async () => {
  const journal = await emptyJournal();
  await addActivity(journal, { day: '2026-11-01', rating: { overall: 5 }, people: ['Sam', 'Émile'] });
  await addActivity(journal, { day: '2026-11-02', rating: { overall: 2 } });
  await addActivity(journal, { day: '2026-11-03' });
  await addActivity(journal, { day: '2026-11-04', rating: { overall: 1 }, cancelled: true });
  await addActivity(journal, { day: '2026-12-01', people: ['Sam', 'ana'] });
  const sam = { name: 'Sam', activityCount: 3, averageRating: 3.5, lastSeen: '2026-11-03' };
  expect(await listEveryone(journal, NOW)).toMatchObject([
    { name: 'ana', activityCount: 0, averageRating: null, lastSeen: null },
    { name: 'Émile', activityCount: 1, averageRating: 5, lastSeen: '2026-11-01' },
    sam,
  ]);
  expect(await findProfile(journal, 'sam', NOW)).toMatchObject({ ...sam, linkCount: 5 });
  expect([await isNameTaken(journal, ' ÉMILE', 'new'), await isNameTaken(journal, 'Sam', 'sam')]).toEqual([
    true,
    false,
  ]);
});

test('photos are saved in order, and those removed are gone', async () => {
  const journal = await emptyJournal();
  const [a, b, c] = await draftPhotos(journal, 3);
  await save(journal, 'sam', { photoIds: [a, b, c] });
  await save(journal, 'sam', { photoIds: [c, a] });
  expect(await photoIdsOf(journal, 'sam')).toEqual([c, a]);
  expect(await readCovers(journal, ['nobody', 'sam'])).toEqual(new Map([['sam', Buffer.of(2)]]));
  expect(await storedPhotoIds(journal)).toEqual([a, c].sort());
});

test('an eleventh photo is refused, and nothing is saved', async () => {
  const journal = await emptyJournal();
  await expect(save(journal, 'sam', { photoIds: await draftPhotos(journal, 11) })).rejects.toRefuse(
    'up to 10',
  );
  expect(await listEveryone(journal, NOW)).toEqual([]);
});

test('the sweep takes only photos that neither a contact nor a draft holds', async () => {
  const journal = await emptyJournal();
  const [owned, drafted] = await draftPhotos(journal, 3);
  await save(journal, 'sam', { photoIds: [owned] });
  journal.drafts.keep('/card/edit', { photoIds: [drafted] });
  journal.drafts.keep('/entry/edit', { notes: '' });
  await sweepDraftPhotos(journal);
  expect(await storedPhotoIds(journal)).toEqual([owned, drafted].sort());
});

test('deleting Ben leaves Ana, takes his links, notes and photos, and can be undone', async () => {
  const journal = await emptyJournal();
  const both = await addActivity(journal, { people: ['Ana', 'Ben'] });
  const alone = await addActivity(journal, { people: ['Ben'] });
  await save(journal, 'ben', { photoIds: await draftPhotos(journal, 2) });
  await note(journal, 'late', 'ben');
  await note(journal, 'kind', 'ana');
  const before = await everything(journal);

  const undo = await deleteContact(journal, 'ben');
  expect([await namesOn(journal, both), await namesOn(journal, alone)]).toEqual([['Ana'], []]);
  expect((await everything(journal)).map((rows) => rows.length)).toEqual([1, 1, 0, 1, 0, 2]);
  for (const id of [both, alone]) expect((await findActivity(journal, id)).deletedPeople).toEqual(['ben']);
  await undo();
  expect(await everything(journal)).toEqual(before);
});

test('Undo leaves no link to an activity that went meanwhile', async () => {
  const journal = await emptyJournal();
  const id = await addActivity(journal);
  const undo = await deleteContact(journal, 'sam');
  await deleteActivity(journal, id);
  await undo();
  expect(await findProfile(journal, 'sam', NOW)).toMatchObject({ linkCount: 0 });
});

test('a status is set for several at once, and Undo spares one that was changed since', async () => {
  const journal = await emptyJournal();
  for (const [id, status] of [
    ['ana', 'active'],
    ['ben', 'paused'],
    ['cy', 'active'],
  ])
    await save(journal, id, { status });
  const statuses = () => journal.all('select status, updatedAt from contacts order by id');
  const undo = await setStatus(journal, ['ana', 'ben', 'cy'], 'ended', NOW + 1);
  expect(await statuses()).toEqual(Array(3).fill({ status: 'ended', updatedAt: NOW + 1 }));
  await setStatus(journal, ['cy'], 'paused', NOW + 2);
  await undo();
  expect(await statuses()).toEqual([
    { status: 'active', updatedAt: NOW },
    { status: 'paused', updatedAt: NOW },
    { status: 'paused', updatedAt: NOW + 2 },
  ]);
});

test('a phone typed in another script is stored in digits that dial', async () => {
  const journal = await emptyJournal();
  await save(journal, 'sam', { phone: '۰۹۱۲ ۳۴۵ ۶۷۸۹' });
  expect((await findProfile(journal, 'sam', NOW)).phone).toBe('0912 345 6789');
});

test('a note is stored once, comes back by Undo, and never outlives its person', async () => {
  const journal = await emptyJournal();
  await save(journal, 'sam');
  await note(journal, 'late', 'sam');
  await note(journal, 'late', 'sam');
  const before = await journal.select('notes');
  expect(before).toHaveLength(1);
  await (
    await deleteNote(journal, 'late')
  )();
  expect(await journal.select('notes')).toEqual(before);

  const undo = await deleteNote(journal, 'late');
  await deleteContact(journal, 'sam');
  await expect(undo()).rejects.toRefuse('contact is no longer');
  await expect(note(journal, 'other', 'sam')).rejects.toRefuse('contact is no longer');
});

describe('a merge', () => {
  async function enteredTwice() {
    const journal = await emptyJournal();
    for (const people of [['Sam'], ['Sammy'], ['Sam', 'Sammy']]) await addActivity(journal, { people });
    const photoIds = await draftPhotos(journal, 12);
    await save(journal, 'sam', { notes: 'Vegan', photoIds: photoIds.slice(0, 6) });
    await save(journal, 'sammy', { phone: '123456', photoIds: photoIds.slice(6) });
    await note(journal, 'late', 'sammy');
    await saveTest(journal, { id: 'test', day: '2026-11-01', results: [], note: '' }, NOW);
    for (const id of ['sammy', 'sam']) await setTold(journal, 'test', id, true, NOW);
    return { journal, photoIds };
  }

  test('keeps each activity once and every photo, and can be undone', async () => {
    const { journal, photoIds } = await enteredTwice();
    const before = await everything(journal);
    const undo = await mergePeople(journal, 'sam', 'sammy', NOW + 1);
    expect(await findProfile(journal, 'sammy', NOW)).toBeNull();
    expect(await findProfile(journal, 'sam', NOW)).toMatchObject({
      linkCount: 3,
      phone: '123456',
      notes: 'Vegan\n\nname: sammy',
      photoIds,
    });
    expect(await journal.select('notes')).toMatchObject([{ contactId: 'sam' }]);
    expect(await journal.select('tests')).toMatchObject([{ told: '["sam"]' }]);
    await undo();
    expect(await everything(journal)).toEqual(before);
  });

  test('takes the status that was chosen', async () => {
    const journal = await emptyJournal();
    await save(journal, 'a', { name: 'Sam', birthday: '--07-01' });
    await save(journal, 'b', { name: 'Sam', birthday: '--05-04', status: 'ended' });
    await mergePeople(journal, 'a', 'b', NOW + 1, 'ended');
    expect(await findProfile(journal, 'a', NOW)).toMatchObject({
      status: 'ended',
      notes: 'birthday: --05-04',
    });
  });

  test('past ten photos can still be edited, and is then no longer undone', async () => {
    const { journal, photoIds } = await enteredTwice();
    const undo = await mergePeople(journal, 'sam', 'sammy', NOW + 1);
    await save(journal, 'sam', { notes: 'New', photoIds }, NOW + 2);
    await expect(undo()).rejects.toRefuse('edited after');
    expect(await findProfile(journal, 'sam', NOW)).toMatchObject({ notes: 'New', photoIds });
  });
});
