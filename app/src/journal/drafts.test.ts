import { emptyJournal } from '@test/support/journal';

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
