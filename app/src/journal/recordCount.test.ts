import { addActivity, emptyJournal, NOW } from '@test/support/journal';
import { deleteActivity } from './activities/write';
import { anythingWent, countRecords } from './recordCount';

test('screens out of sight are told of a deletion and a rename, and not of an addition', async () => {
  const journal = await emptyJournal();
  async function tells(change) {
    const before = await countRecords(journal);
    await change();
    return anythingWent(before, await countRecords(journal));
  }
  const rename = (table, id) =>
    journal.write((writer) => writer.update(table, id, { name: 'Other', updatedAt: NOW + 1 }));

  expect(await tells(() => addActivity(journal, { tags: ['cinema'] }))).toBe(false);
  expect(await tells(() => addActivity(journal, { tags: ['cinema'], now: NOW + 5 }))).toBe(false);
  const [tag] = await journal.select('tags');
  const [activity] = await journal.select('activities');
  expect(await tells(() => rename('contacts', 'sam'))).toBe(true);
  expect(await tells(() => rename('tags', tag.id))).toBe(true);
  expect(await tells(() => deleteActivity(journal, activity.id))).toBe(true);
});
