import { addActivity, emptyJournal, NOW } from '@test/support/journal';
import { deleteContact } from '../contacts/write';
import { findActivity } from './read';
import { deleteActivity, rateActivity, setCancelled } from './write';

const RATING = { overall: 4, chemistry: 3, satisfaction: 5, seeAgain: 'yes', note: 'Easy' };

test('an activity comes back with its people, tags and rating', async () => {
  const journal = await emptyJournal();
  const details = { kind: 'both', place: 'Café Müller', notes: 'a\n"b"', durationMin: 90, protection: 'yes' };
  const id = await addActivity(journal, {
    ...details,
    people: ['Ben', 'Ana'],
    tags: ['walk'],
    rating: RATING,
  });
  expect(await findActivity(journal, id)).toMatchObject({
    ...details,
    day: '2026-11-10',
    time: '19:00',
    cancelled: false,
    people: [{ name: 'Ana' }, { name: 'Ben' }],
    tags: [{ name: 'walk' }],
    rating: RATING,
  });
});

test('saving twice saves once', async () => {
  const journal = await emptyJournal();
  const entry = { id: 'same', tags: ['walk'], rating: RATING };
  await Promise.all([addActivity(journal, entry), addActivity(journal, entry)]);
  for (const table of ['activities', 'contacts', 'tags', 'ratings', 'activityPeople', 'activityTags']) {
    expect(await journal.select(table)).toHaveLength(1);
  }
});

test('tag names are unique without regard to case in any script', async () => {
  const journal = await emptyJournal();
  await addActivity(journal, { tags: ['Été', 'été', 'ete'] });
  await addActivity(journal, { tags: ['ÉTÉ', 'Лето', 'лето'] });
  expect((await journal.select('tags')).map(({ name }) => name).sort()).toEqual(['ete', 'Été', 'Лето']);
});

test('a refused save leaves nothing behind, and the next one works', async () => {
  const journal = await emptyJournal();
  const heard = jest.fn();
  journal.subscribe(heard);
  await expect(addActivity(journal, { tags: ['x'.repeat(25)] })).rejects.toRefuse('up to 24 characters');
  expect(await journal.select('activities')).toEqual([]);
  expect(await journal.select('contacts')).toEqual([]);
  expect(heard).not.toHaveBeenCalled();
  await addActivity(journal);
  expect(heard).toHaveBeenCalledTimes(1);
});

test('a planned activity cannot be rated', async () => {
  const journal = await emptyJournal();
  const id = await addActivity(journal, { day: '2026-11-19' });
  await expect(rateActivity(journal, id, RATING, NOW)).rejects.toRefuse('cannot be rated yet');
});

test('a plain date keeps no satisfaction or protection', async () => {
  const journal = await emptyJournal();
  const id = await addActivity(journal, { kind: 'date', protection: 'yes', rating: RATING });
  expect(await findActivity(journal, id)).toMatchObject({ protection: null, rating: { satisfaction: null } });
});

test('a rating keeps its time until it changes', async () => {
  const journal = await emptyJournal();
  const id = await addActivity(journal, { kind: 'sex', rating: RATING });
  await addActivity(journal, { id, kind: 'sex', rating: RATING, notes: 'more', now: NOW + 1 });
  expect(await journal.select('ratings')).toMatchObject([{ ratedAt: NOW }]);
  await rateActivity(journal, id, { ...RATING, overall: 2 }, NOW + 2);
  expect(await journal.select('ratings')).toMatchObject([{ ratedAt: NOW + 2, overall: 2 }]);
});

test('a deletion takes every row of the activity, and its undo puts them back', async () => {
  const journal = await emptyJournal();
  const id = await addActivity(journal, { tags: ['walk'], rating: RATING });
  await setCancelled(journal, id, true, NOW);
  const before = await findActivity(journal, id);
  const undo = await deleteActivity(journal, id);
  for (const table of ['activities', 'ratings', 'activityPeople', 'activityTags']) {
    expect(await journal.select(table)).toEqual([]);
  }
  await undo();
  expect(await findActivity(journal, id)).toEqual({ ...before, cancelled: true });
});

test('a person whose deletion was undone while the editor was open stays on the activity', async () => {
  const journal = await emptyJournal();
  const id = await addActivity(journal, { people: ['Ana', 'Ben'] });
  const undo = await deleteContact(journal, 'ben');
  const { deletedPeople } = await findActivity(journal, id);
  await undo();
  await addActivity(journal, { id, people: ['Ana'], deletedPeople });
  expect(await findActivity(journal, id)).toMatchObject({
    people: [{ name: 'Ana' }, { name: 'Ben' }],
    deletedPeople: [],
  });
});
