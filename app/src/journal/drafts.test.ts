import { addActivity, emptyJournal } from '@test/support/journal';

afterEach(() => jest.useRealTimers());

test('steady typing is stored as it goes, and is never more than a second behind', async () => {
  const journal = await emptyJournal();
  jest.useFakeTimers({ doNotFake: ['nextTick', 'setImmediate'] });
  for (let keys = 1; keys <= 70; keys++) {
    journal.drafts.keep('/entry/edit', { keys });
    await jest.advanceTimersByTimeAsync(100);
    const [stored] = await journal.all("select data ->> 'keys' keys from drafts");
    expect(keys - (stored?.keys ?? 0)).toBeLessThan(10);
  }
});

test('a save takes its own draft away in the same step, and one that fails leaves it', async () => {
  const journal = await emptyJournal();
  const stored = async () => (await journal.all('select route from drafts')).map(({ route }) => route);
  journal.drafts.keep('/card/edit', { name: 'Ana' });
  journal.drafts.keep('/entry/edit', { notes: 'Dinner' });
  await journal.drafts.flush();
  const saving = journal.savingDraft('/entry/edit');

  await expect(saving.write(() => Promise.reject(new Error('Disk full')))).rejects.toThrow('Disk full');
  expect(await stored()).toEqual(['/card/edit', '/entry/edit']);
  expect(journal.drafts.find('/entry/edit')).toEqual({ notes: 'Dinner' });

  await addActivity(saving);
  expect(await stored()).toEqual(['/card/edit']);

  // The last keys are stored while the save is under way.
  journal.drafts.keep('/entry/edit', { notes: 'Dinner and a film' });
  await Promise.all([addActivity(saving), journal.drafts.flush()]);
  expect(await stored()).toEqual(['/card/edit']);
  expect(journal.drafts.routes()).toEqual(['/card/edit']);
});
