import fc from 'fast-check';
import { includesSex } from '@/domain/activity';
import { BLANK_CONTACT } from '@/domain/records';
import { exportActivities } from '@/transfer/export/csv';
import { mergePeople } from '@test/support/contacts';
import { backupOf, restoreInto } from '@test/support/backups';
import { dumpOf } from '@test/support/dump';
import { addActivity, emptyJournal, NOW } from '@test/support/journal';
import { column, describeBothWays, merge } from '@test/support/merging';
import { importFile, importSample } from '@test/support/sampleJournal';
import { findActivity } from '../activities/read';
import { deleteActivity, rateActivity } from '../activities/write';
import { deleteContact } from '../contacts/write';
import { photoIdsOf, setPhotos, storePhoto } from '../photos';
import { setPreference } from '../preferences';
import { contactColumns, newRow, tagColumns } from '../rows';
import { deleteTag, mergeTags } from '../tags';
import { changesNothing } from './summary';

const RATING = { overall: 4, chemistry: 3, satisfaction: 5, seeAgain: 'yes', note: '' };
const PHOTO = { image: new Uint8Array([1]), thumbnail: new Uint8Array([2]) };
const [T1, T2, T3] = [NOW + 1, NOW + 2, NOW + 3];

const tagNames = (journal) => column(journal, 'select name from tags order by name');

const editContact = (journal, id, values, now) =>
  journal.write((writer) =>
    writer.update('contacts', id, contactColumns({ ...BLANK_CONTACT, ...values }, now)),
  );

async function renameTag(journal, from, name, now, color = '#149C94') {
  const [tag] = await journal.all('select id from tags where name = ?', [from]);
  if (tag && (from === name || !(await tagNames(journal)).includes(name)))
    await journal.write((writer) => writer.update('tags', tag.id, tagColumns({ name, color }, now)));
}

async function deleteTagNamed(journal, name) {
  const [tag] = await journal.all('select id from tags where name = ?', [name]);
  if (tag) await deleteTag(journal, tag.id);
}

const addPhotos = (journal, count, now) =>
  journal.write(async (writer) => {
    const ids = [];
    while (ids.length < count) ids.push(await storePhoto(writer, 'sam', PHOTO, now));
    await writer.update('contacts', 'sam', { updatedAt: now });
    return ids;
  });

/** Two devices that both hold one activity with Sam and Ana, tagged walk and gig. */
async function twoDevices() {
  const [here, there] = [await emptyJournal(), await emptyJournal()];
  await addActivity(here, { id: 'a', kind: 'both', people: ['Sam', 'Ana'], tags: ['walk', 'gig'] });
  await restoreInto(there, await backupOf(here));
  return [here, there];
}

async function activityIn(journal, id = 'a') {
  const { people, tags, ...rest } = await findActivity(journal, id);
  return { ...rest, people: people.map(({ name }) => name), tags: tags.map(({ name }) => name) };
}

describeBothWays(twoDevices, (order, merged) => {
  test('the later edit stays, with its own people and tags', async () => {
    const journal = await merged(async (one, other) => {
      await addActivity(other, { id: 'a', notes: 'earlier', people: ['Sam', 'Ana'], tags: ['gig'], now: T1 });
      await addActivity(one, { id: 'a', notes: 'later', people: ['Ana'], tags: ['walk'], now: T2 });
      await editContact(one, 'sam', { name: 'Sammy' }, T1);
      await editContact(other, 'sam', { name: 'Samuel' }, T2);
      await setPreference(one, 'appearance', 'dark', T2);
      await setPreference(other, 'appearance', 'light', T1);
    });
    expect(await activityIn(journal)).toMatchObject({ notes: 'later', people: ['Ana'], tags: ['walk'] });
    expect(await column(journal, "select searchText from contacts where id = 'sam'")).toEqual(['samuel']);
    expect(journal.preferences().appearance).toBe('dark');
  });

  test('a deleted contact and tag come back with their links and photos, even past a later edit', async () => {
    const journal = await merged(async (one, other) => {
      await addPhotos(other, 2, T1);
      await deleteContact(one, 'sam');
      await deleteTagNamed(one, 'gig');
      await addActivity(one, { id: 'a', notes: 'later', people: ['Ana'], tags: ['walk'], now: T2 });
    });
    expect(await activityIn(journal)).toMatchObject({
      notes: 'later',
      people: ['Ana', 'Sam'],
      tags: ['gig', 'walk'],
    });
    expect(await photoIdsOf(journal, 'sam')).toHaveLength(2);
  });

  test('tags of one name become one, in any case and script', async () => {
    const journal = await merged(async (one, other) => {
      await addActivity(one, { id: 'b', tags: ['été'], now: T1 });
      await addActivity(other, { id: 'c', tags: ['ÉTÉ'], now: T2 });
    });
    expect(await tagNames(journal)).toEqual(['gig', 'walk', 'ÉTÉ']);
    expect((await activityIn(journal, 'b')).tags).toEqual(['ÉTÉ']);
    expect((await activityIn(journal, 'c')).tags).toEqual(['ÉTÉ']);
  });

  test('a tag renamed onto a name that the other side has becomes one with it', async () => {
    const journal = await merged(async (one, other) => {
      await renameTag(one, 'walk', 'hike', T2);
      await addActivity(other, { id: 'b', tags: ['hike', 'walk'], now: T1 });
    });
    expect(await tagNames(journal)).toEqual(['gig', 'hike']);
    expect((await activityIn(journal)).tags).toEqual(['gig', 'hike']);
    expect((await activityIn(journal, 'b')).tags).toEqual(['hike']);
  });

  test('two tags may swap names', async () => {
    const journal = await merged(async (one) => {
      await addActivity(one, { id: 'a', tags: ['walk'], now: T1 });
      await renameTag(one, 'walk', 'spare', T1);
      await renameTag(one, 'gig', 'walk', T2);
      await renameTag(one, 'spare', 'gig', T3);
    });
    expect((await activityIn(journal)).tags).toEqual(['gig']);
  });

  test.each([
    [T1, T3],
    [T3, T1],
  ])(
    'a rating outlives an edit made without it, but sex changed to a date has no satisfaction',
    async (ratedAt, now) => {
      const journal = await merged(async (one, other) => {
        await rateActivity(one, 'a', RATING, ratedAt);
        await addActivity(other, { id: 'a', kind: 'date', now });
      });
      expect(await activityIn(journal)).toMatchObject({
        kind: 'date',
        rating: { overall: 4, satisfaction: null },
      });
    },
  );

  test.each([
    ['put off after it was rated loses the rating', T1, T2, { day: '2026-12-24', rating: null }],
    ['rated after it was put off did happen', T2, T1, { day: '2026-11-10', rating: RATING }],
  ])('an activity %s', async (_name, ratedAt, now, expected) => {
    const journal = await merged(async (one, other) => {
      await rateActivity(one, 'a', RATING, ratedAt);
      await addActivity(other, { id: 'a', kind: 'both', day: '2026-12-24', now });
    });
    expect(await activityIn(journal)).toMatchObject(expected);
  });

  test('photos from both sides stay, in the order of the later edit', async () => {
    let expected;
    const journal = await merged(async (one, other) => {
      const earlier = await addPhotos(other, 2, T1);
      const later = (await addPhotos(one, 2, T2)).reverse();
      await one.write((writer) => setPhotos(writer, 'sam', later));
      expected = [...later, ...earlier];
    });
    expect([...(await photoIdsOf(journal, 'sam'))]).toEqual(expected);
  });

  test('an export that was imported on the other side is there once, beside what differs from it', async () => {
    const [here, there] = [await emptyJournal(), await emptyJournal()];
    const [old, fresh] = order([here, there]);
    await importSample(old);
    for (const id of ['a', 'b']) await addActivity(old, { id, kind: 'both', people: ['Kit'], tags: ['gig'] });
    await rateActivity(old, 'a', RATING, NOW);
    await importFile(fresh, 'export.csv', (await exportActivities(old, NOW)).bytes, T1);
    await importFile(fresh, 'more.csv', 'Date,Type,People\n2026-01-05,date,Kit', T1);
    await importFile(old, 'other.csv', 'Date,Type,People\n2026-01-05,date,Sam', T1);
    const counts = async (journal) => {
      const { activities, contacts, ratings, activityPeople, activityTags } = await dumpOf(journal);
      return [activities, contacts, ratings, activityPeople, activityTags].map((rows) => rows.length);
    };
    const [activities, contacts, ratings, people, tags] = await counts(old);

    expect(await merge(here, there)).toMatchObject({ added: { activities: 1 } });
    expect(await counts(here)).toEqual([activities + 1, contacts, ratings, people + 1, tags]);
    expect(await activityIn(here)).toMatchObject({ people: ['Kit'], tags: ['gig'], rating: RATING });
  });

  test('a file imported on both sides is there once, and importing it later undoes no edit', async () => {
    const [here, there] = [await emptyJournal(), await emptyJournal()];
    const [old, fresh] = order([here, there]);
    for (const [journal, now] of [
      [old, NOW],
      [fresh, T3],
    ]) {
      await importSample(journal, now);
      await importFile(
        journal,
        'cards.vcf',
        'BEGIN:VCARD\nVERSION:3.0\nFN:Wren\nTEL:0123456\nEND:VCARD',
        now,
      );
    }
    const [{ id: sam }] = await old.all("select id from contacts where name = 'Sam'");
    await editContact(old, sam, { name: 'Sam', notes: 'Kept' }, T1);
    const [{ id }] = await old.all('select id from activities order by localStart limit 1');
    await rateActivity(old, id, { ...RATING, note: 'Kept' }, T1);
    const counts = `select (select count(*) from activities), (select count(*) from contacts),
      (select count(*) from activityPeople), (select count(*) from activityTags), (select count(*) from ratings)`;
    const before = await old.all(counts);

    await merge(here, there);
    expect(await here.all(counts)).toEqual(before);
    expect(await column(here, "select notes from contacts where name = 'Sam'")).toEqual(['Kept']);
    expect(await column(here, "select note from ratings where note <> ''")).toEqual(['Kept']);
  });
});

test('a contact keeps every photo of both sides, even past ten', async () => {
  const [here, there] = await twoDevices();
  const own = await addPhotos(here, 8, T1);
  const later = await addPhotos(there, 5, T2);
  expect(await merge(here, there)).toMatchObject({ added: { photos: 5 }, changedPeople: ['Sam'] });
  expect([...(await photoIdsOf(here, 'sam'))]).toEqual([...later, ...own]);
});

test.each([
  [1, 'is there once'],
  [0, 'comes back once removed'],
])('with %d left here, the photo of a card imported on both sides %s', async (left) => {
  const [here, there] = [await emptyJournal(), await emptyJournal()];
  for (const [journal, id, now] of [
    [here, 'sam', NOW],
    [there, 'copy', T1],
  ]) {
    await journal.write(async (writer) => {
      const columns = contactColumns({ ...BLANK_CONTACT, name: 'Sam' }, now);
      await writer.create('contacts', [
        { ...newRow(now, id), ...columns, importId: id, fingerprint: 'card' },
      ]);
      await storePhoto(writer, id, PHOTO, now);
    });
  }
  await here.write(async (writer) =>
    setPhotos(writer, 'sam', (await photoIdsOf(writer, 'sam')).slice(0, left)),
  );
  expect(await merge(here, there)).toMatchObject({ newPeople: [] });
  expect(await photoIdsOf(here, 'sam')).toHaveLength(1);
});

describe('after a duplicate was merged here', () => {
  const tagId = async (journal, name) =>
    (await column(journal, `select id from tags where name = '${name}'`))[0];

  /** Sam, who has two photos and activity b to himself, becomes Ana. */
  async function mergedHere() {
    const [here, there] = await twoDevices();
    await addPhotos(here, 2, T1);
    await addActivity(here, { id: 'b', people: ['Sam'], tags: ['gig'] });
    await merge(there, here);
    const undo = await mergePeople(here, 'ana', 'sam', T2);
    return { here, there, undo };
  }

  test('an older backup brings back neither person nor tag, through any number of merges', async () => {
    const { here, there } = await mergedHere();
    await addActivity(here, { id: 'c', people: ['Ben'] });
    await mergePeople(here, 'ben', 'ana', T3);
    await mergeTags(here, await tagId(here, 'walk'), await tagId(here, 'gig'));
    const before = await dumpOf(here);
    expect(changesNothing(await merge(here, there))).toBe(true);
    expect(await dumpOf(here)).toEqual(before);
  });

  test('their deleted activity and photos come back to the one who was kept', async () => {
    const { here, there } = await mergedHere();
    await deleteActivity(here, 'b');
    await here.write((writer) => setPhotos(writer, 'ana', []));
    expect(await merge(here, there)).toMatchObject({ newPeople: [], added: { activities: 1, photos: 2 } });
    expect((await activityIn(here, 'b')).people).toEqual(['Ana']);
    expect(await photoIdsOf(here, 'ana')).toHaveLength(2);
  });

  test('they come back as one, with the details of both, if the one who was kept is deleted', async () => {
    const { here, there } = await mergedHere();
    await deleteContact(here, 'ana');
    expect((await merge(here, there)).newPeople).toEqual(['Ana']);
    expect(await column(here, 'select notes from contacts')).toEqual(['name: Sam']);
    expect(await activityIn(here, 'b')).toMatchObject({ people: ['Ana'], deletedPeople: [] });
  });

  test('they come back if it was undone before they were deleted', async () => {
    const { here, there, undo } = await mergedHere();
    await undo();
    await deleteContact(here, 'sam');
    expect((await merge(here, there)).newPeople).toEqual(['Sam']);
  });
});

test('two people of one name who were each entered stay two', async () => {
  const [here, there] = [await emptyJournal(), await emptyJournal()];
  await addActivity(here);
  await addActivity(there, { people: ['Other'] });
  await editContact(there, 'other', { name: 'Sam' }, T1);
  expect(await merge(here, there)).toMatchObject({
    newPeople: ['Sam'],
    added: { activities: 1 },
    changed: { activities: 0 },
  });
});

test('after any edits on two devices, a merge loses no record, obeys the rules, and is complete at once', () => {
  const [id, tag, person] = [
    ['a', 'b'],
    ['walk', 'gig', 'hike'],
    ['Sam', 'Ana', 'Ben'],
  ].map((all) => fc.constantFrom(...all));
  const some = (each) => fc.uniqueArray(each, { maxLength: 2 });
  const entry = fc.record({
    id,
    kind: fc.constantFrom('date', 'both'),
    day: fc.constantFrom('2026-11-10', '2026-12-24'),
    people: some(person),
    tags: some(tag),
  });
  const edit = fc.oneof(
    entry.map((values) => (journal, now) => addActivity(journal, { ...values, now })),
    id.map((which) => (journal, now) => rateActivity(journal, which, RATING, now).catch(() => undefined)),
    id.map((which) => (journal) => deleteActivity(journal, which)),
    fc.tuple(tag, tag).map(
      ([from, to]) =>
        (journal, now) =>
          renameTag(journal, from, to, now),
    ),
    tag.map((name) => (journal) => deleteTagNamed(journal, name)),
    person.map((name) => (journal) => deleteContact(journal, name.toLowerCase())),
  );
  const ids = (dump) => [...dump.activities, ...dump.contacts].map((row) => row.id);

  return fc.assert(
    fc.asyncProperty(fc.array(fc.tuple(fc.nat(1), edit), { minLength: 4, maxLength: 14 }), async (edits) => {
      const devices = await twoDevices();
      for (const [index, [side, apply]] of edits.entries()) await apply(devices[side], T1 + index);
      const before = [await dumpOf(devices[0]), await dumpOf(devices[1])];
      await merge(...devices);
      const after = await dumpOf(devices[0]);

      expect(new Set(ids(after))).toEqual(new Set(before.flatMap(ids)));
      const find = (table, wanted) => after[table].find((row) => row.id === wanted);
      for (const link of after.activityPeople) expect(find('contacts', link.contactId)).toBeDefined();
      for (const link of after.activityTags) expect(find('tags', link.tagId)).toBeDefined();
      for (const { activityId, satisfaction } of after.ratings) {
        const { startAt, kind } = find('activities', activityId);
        expect(startAt < NOW && (satisfaction === null || includesSex(kind))).toBe(true);
      }
    }),
    { seed: 5, numRuns: 40 },
  );
});
