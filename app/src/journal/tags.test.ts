import { addActivity, emptyJournal, NOW } from '@test/support/journal';
import { deleteTag, listUsedTags, mergeTags, saveTag } from './tags';

const counts = async (journal) =>
  (await listUsedTags(journal)).map(({ name, activityCount }) => `${name} ${activityCount}`);

async function tagged() {
  const journal = await emptyJournal();
  for (const tags of [['Été'], ['summer'], ['Été', 'summer']]) await addActivity(journal, { tags });
  const [ete, summer] = await listUsedTags(journal);
  return { journal, ete, summer };
}

test('a tag takes a new name or colour, but not the name of another in any case', async () => {
  const { journal, ete, summer } = await tagged();
  await expect(saveTag(journal, { ...summer, name: 'éTÉ' }, NOW)).rejects.toRefuse('already a tag “Été”');
  await saveTag(journal, { ...ete, name: 'été', color: '#112233' }, NOW);
  expect(await listUsedTags(journal)).toEqual([{ ...ete, name: 'été', color: '#112233' }, summer]);
});

test('a merge tags each activity once, and can be undone', async () => {
  const { journal, ete, summer } = await tagged();
  const undo = await mergeTags(journal, ete.id, summer.id);
  expect(await counts(journal)).toEqual(['Été 3']);
  await undo();
  expect(await listUsedTags(journal)).toEqual([ete, summer]);
});

test('deleting a tag unlinks it, and can be undone', async () => {
  const { journal, ete, summer } = await tagged();
  const undo = await deleteTag(journal, ete.id);
  expect(await journal.all('select distinct tagId from activityTags')).toEqual([{ tagId: summer.id }]);
  await undo();
  expect(await listUsedTags(journal)).toEqual([ete, summer]);
});

test('Undo joins a tag whose name was used again meanwhile', async () => {
  const { journal, ete, summer } = await tagged();
  const undoMerge = await mergeTags(journal, ete.id, summer.id);
  await addActivity(journal, { tags: ['Summer'] });
  await undoMerge();
  const undoDelete = await deleteTag(journal, ete.id);
  await addActivity(journal, { tags: ['été'] });
  await undoDelete();
  expect(await counts(journal)).toEqual(['été 3', 'Summer 3']);
});
