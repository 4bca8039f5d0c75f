import { BLANK_CONTACT } from '@/domain/records';
import { backupOf, previewOf, restoreInto } from '@test/support/backups';
import { mergePeople } from '@test/support/contacts';
import { dumpOf } from '@test/support/dump';
import { addActivity, emptyJournal, NOW } from '@test/support/journal';
import { column, describeBothWays, merge } from '@test/support/merging';
import { findActivity } from '../activities/read';
import { rateActivity } from '../activities/write';
import { deleteContact, saveContact } from '../contacts/write';
import { saveTest, setTold } from '../health/write';
import { saveNote } from '../notes/write';
import { photoIdsOf, storePhoto } from '../photos';
import { contactColumns, newRow } from '../rows';
import { mergeTags, saveTag } from '../tags';
import { readMergedContacts } from './absorbed';
import { changesNothing } from './summary';

const [T1, T2, T3] = [NOW + 1, NOW + 2, NOW + 3];
const RATING = { overall: 4, chemistry: 3, satisfaction: null, seeAgain: null, note: '' };
const PHOTO = { image: new Uint8Array([1]), thumbnail: new Uint8Array([2]) };

const edit = async (journal, id, values, now) =>
  saveContact(journal, { ...BLANK_CONTACT, id, ...values, photoIds: await photoIdsOf(journal, id) }, now);
const note = (journal, id, contactId, text, now) =>
  saveNote(journal, { id, contactId, day: '2026-11-11', flag: 'red', text }, now);
const peopleOn = async (journal, id = 'a') =>
  (await findActivity(journal, id)).people.map(({ name }) => name);

/** Both hold activity a with Sammy, activity b with Sam, a note on Sammy and a test. */
async function twoDevices() {
  const [here, there] = [await emptyJournal(), await emptyJournal()];
  await addActivity(here, { id: 'a', people: ['Sammy'], tags: ['pub'] });
  await addActivity(here, { id: 'b', people: ['Sam'], tags: ['drinks'] });
  await edit(here, 'sammy', { name: 'Sammy', phone: '0123456' }, NOW);
  await note(here, 'n', 'sammy', 'Late twice', NOW);
  await saveTest(
    here,
    { id: 't', day: '2026-11-01', results: [{ infection: 'HIV', result: 'waiting' }], note: '' },
    NOW,
  );
  await restoreInto(there, await backupOf(here));
  return [here, there];
}

test('a merge made on one device is carried out on the other, which is told of it', async () => {
  const [here, there] = await twoDevices();
  await mergePeople(there, 'sam', 'sammy', T1);
  const [drinks, pub] = await column(there, 'select id from tags order by name');
  await mergeTags(there, drinks, pub);
  expect(await merge(here, there)).toMatchObject({
    newPeople: [],
    mergedPeople: [{ name: 'Sammy', into: 'Sam' }],
  });
  expect(await peopleOn(here)).toEqual(['Sam']);
  expect(await dumpOf(here)).toEqual(await dumpOf(there));
  expect((await readMergedContacts(here)).byId).toEqual(new Map([['sammy', 'sam']]));
});

describeBothWays(twoDevices, (order, merged) => {
  test('all that the other side gave the merged person since follows them', async () => {
    const journal = await merged(async (one, other) => {
      await mergePeople(one, 'sam', 'sammy', T1);
      await addActivity(other, { id: 'c', people: ['Sammy'], now: T2 });
      await note(other, 'm', 'sammy', 'Apologised', T2);
      await setTold(other, 't', 'sammy', true, T2);
      await other.write((writer) => storePhoto(writer, 'sammy', PHOTO, T2));
      await edit(
        other,
        'sammy',
        { name: 'Sammy', phone: '0123456', notes: 'Moving house', status: 'ended' },
        T2,
      );
    });
    const { contacts, notes, tests, photos } = await dumpOf(journal);
    expect(contacts).toMatchObject([
      { id: 'sam', phone: '0123456', status: 'ended', notes: expect.stringContaining('Moving house') },
    ]);
    expect([...notes, ...photos].map(({ contactId }) => contactId)).toEqual(['sam', 'sam', 'sam']);
    expect(tests[0].told).toBe('["sam"]');
    expect([await peopleOn(journal), await peopleOn(journal, 'c')]).toEqual([['Sam'], ['Sam']]);
  });

  test('a later edit of the one who was kept does not lose the other’s details', async () => {
    const journal = await merged(async (one, other) => {
      await mergePeople(one, 'sam', 'sammy', T1);
      await edit(other, 'sam', { name: 'Sam', howMet: 'At work' }, T2);
    });
    expect((await dumpOf(journal)).contacts).toMatchObject([{ howMet: 'At work', phone: '0123456' }]);
  });

  test('two people who were merged each way round are one', async () => {
    const journal = await merged(async (one, other) => {
      await mergePeople(one, 'sam', 'sammy', T1);
      await mergePeople(other, 'sammy', 'sam', T2);
    });
    expect((await dumpOf(journal)).contacts).toMatchObject([{ phone: '0123456' }]);
    expect(await peopleOn(journal)).toEqual(await peopleOn(journal, 'b'));
  });

  test('a tag that both sides made is one from then on, through a rename or a merge', async () => {
    const [one, other] = order(await twoDevices());
    await addActivity(one, { id: 'c', tags: ['gig'], now: T1 });
    await addActivity(other, { id: 'd', tags: ['gig'], now: T1 });
    await merge(one, other);
    const [gig] = await other.select('tags', { nameKey: 'gig' });
    await saveTag(other, { ...gig, name: 'concert' }, T2);
    await merge(one, other);
    expect(await column(one, 'select name from tags order by 1')).toEqual(['concert', 'drinks', 'pub']);
    const [concert, drinks] = await column(one, 'select id from tags order by name');
    await mergeTags(one, drinks, concert);
    await merge(other, one);
    expect(await column(other, 'select name from tags order by 1')).toEqual(['drinks', 'pub']);
  });

  test('a test takes its later results, and the ticks of both sides', async () => {
    const results = [{ infection: 'HIV', result: 'negative' }];
    const journal = await merged(async (one, other) => {
      await setTold(other, 't', 'sam', true, T1);
      await setTold(one, 't', 'sammy', true, T2);
      await saveTest(one, { id: 't', day: '2026-11-01', results, note: '' }, T3);
      await note(other, 'n', 'sammy', 'Late three times', T2);
    });
    const { tests, notes } = await dumpOf(journal);
    expect(tests).toMatchObject([{ results: JSON.stringify(results), told: '["sammy","sam"]' }]);
    expect(notes).toMatchObject([{ text: 'Late three times', searchText: 'late three times' }]);
  });

  test('a deleted person comes back with their notes, and onto activities that the other side never had', async () => {
    const journal = await merged(async (one) => {
      await addActivity(one, { id: 'c', people: ['Sammy', 'Kit'], now: T1 });
      await deleteContact(one, 'sammy');
      await deleteContact(one, 'kit');
    });
    expect(await findActivity(journal, 'a')).toMatchObject({ people: [{ id: 'sammy' }], deletedPeople: [] });
    expect(await findActivity(journal, 'c')).toMatchObject({
      people: [{ id: 'sammy' }],
      deletedPeople: ['kit'],
    });
    expect(await column(journal, 'select id from notes')).toEqual(['n']);
  });

  test('an activity that became solo gets nobody back', async () => {
    const journal = await merged(async (one) => {
      await addActivity(one, { id: 'a', kind: 'sex', people: [], solo: true, now: T1 });
      await deleteContact(one, 'sammy');
    });
    expect(await peopleOn(journal)).toEqual([]);
  });
});

test('the preview lists what was edited here since, and the owner may take the backup’s version of any', async () => {
  const [here, there] = await twoDevices();
  await rateActivity(there, 'a', RATING, NOW);
  await merge(here, there);
  await edit(here, 'sammy', { name: 'Sammy' }, T1);
  await addActivity(here, {
    id: 'a',
    people: ['Sam'],
    tags: ['pub'],
    cost: 12.5,
    rating: { ...RATING, overall: 1 },
    now: T1,
  });
  await note(here, 'n', 'sammy', 'Oops', T1);
  // Neither a first rating nor a tick is a difference: taking the backup's would not remove them.
  await rateActivity(here, 'b', RATING, T1);
  await setTold(here, 't', 'sam', true, T1);

  const { summary, differences } = await previewOf(here, await backupOf(there));
  expect(changesNothing(summary)).toBe(true);
  expect(differences).toMatchObject([
    { id: 'sammy', fields: ['phone'], ours: { phone: '' }, theirs: { phone: '0123456' } },
    {
      id: 'a',
      fields: ['cost', 'people', 'rating'],
      ours: { people: ['Sam'] },
      theirs: { people: ['Sammy'] },
    },
    { id: 'n', fields: ['text'] },
  ]);

  const third = await emptyJournal();
  await merge(third, here);
  expect(await merge(here, there, { preferred: ['sammy', 'a'] })).toMatchObject({
    changedPeople: ['Sammy'],
    changed: { activities: 1, notes: 0 },
  });
  expect(await findActivity(here, 'a')).toMatchObject({
    cost: null,
    people: [{ id: 'sammy' }],
    rating: RATING,
  });
  expect((await previewOf(here, await backupOf(there))).differences).toMatchObject([{ id: 'n' }]);
  // It is an edit like any other, so it also undoes the mistake on a device that has it by now.
  await merge(third, here);
  expect(await dumpOf(third)).toEqual(await dumpOf(here));
});

describe('a contact who came from an export', () => {
  /** As Import leaves them: under their own id, stamped with the file's time, with a small copy of their photo. */
  async function exported(journal, notes, time) {
    await journal.write(async (writer) => {
      const columns = contactColumns({ ...BLANK_CONTACT, name: 'Sam', notes }, time);
      await writer.create('contacts', [
        { ...newRow(time, 'sam'), ...columns, importId: 'x', fingerprint: 'id:x' },
      ]);
      await storePhoto(writer, 'sam', PHOTO, time);
    });
  }

  test.each([
    ['gives way to the backup of the same moment', T1, 'Backed up'],
    ['stays when the backup is older', T2, 'Exported'],
  ])('%s, and their small photo gives way to the whole one', async (_, time, notes) => {
    for (const order of [(pair) => pair, ([one, other]) => [other, one]]) {
      const [original, copy] = [await emptyJournal(), await emptyJournal()];
      await edit(original, 'sam', { name: 'Sam', notes: 'Backed up' }, T1);
      const whole = await original.write((writer) =>
        storePhoto(writer, 'sam', { ...PHOTO, image: new Uint8Array(9) }, T1),
      );
      await exported(copy, 'Exported', time);
      const [here, there] = order([original, copy]);
      await merge(here, there);
      expect(await column(here, 'select notes from contacts')).toEqual([notes]);
      expect(await column(here, 'select id from photos')).toEqual([whole]);
    }
  });
});
