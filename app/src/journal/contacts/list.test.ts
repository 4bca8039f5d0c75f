import { shiftDay } from '@/domain/time';
import { addActivity, emptyJournal, NOW } from '@test/support/journal';
import { generateJournal } from '../../../../bench/generateJournal';
import { listEveryone, listPeople } from './list';

test('people sort with the unseen and unrated last, and ties by name', async () => {
  const journal = await emptyJournal();
  await addActivity(journal, { people: ['A'], day: '2026-12-24' });
  await addActivity(journal, { people: ['D'], day: '2025-12-31', rating: { overall: 4 } });
  await addActivity(journal, { people: ['D'], day: '2026-12-25' });
  await addActivity(journal, { people: ['C'], day: '2026-03-01', rating: { overall: 3 } });
  await addActivity(journal, { people: ['B'], day: '2026-01-02', rating: { overall: 4 } });
  await journal.write((writer) => writer.update('contacts', 'b', { status: 'ended' }));
  const names = async (order, status = null) =>
    (await listPeople(journal, { order, status }, 40, NOW)).map(({ name }) => name).join('');
  expect(
    await Promise.all([names('lastSeen'), names('rating'), names('name'), names('rating', 'active')]),
  ).toEqual(['CBDA', 'BDCA', 'ABCD', 'DCA']);
});

test.each([1, 2])(
  'any first few are those of everyone sorted, whatever is planned (seed %i)',
  async (seed) => {
    const journal = await emptyJournal();
    await generateJournal(journal, { seed, activities: 150, people: 70, photos: 0, now: NOW });
    const figures = {
      lastSeen: ({ lastSeen }) => Date.parse(lastSeen ?? '1970-01-01'),
      rating: ({ averageRating }) => averageRating ?? 0,
      name: () => 0,
    };
    // With the clock put back, rated activities are plans again.
    for (const now of [NOW, Date.parse(shiftDay('2026-11-18', -300))]) {
      const everyone = await listEveryone(journal, now);
      expect(everyone.filter(({ lastSeen }) => !lastSeen).length).toBeGreaterThan(3);
      for (const [order, figure] of Object.entries(figures))
        for (const status of [null, 'active', 'paused', 'ended']) {
          const sorted = everyone
            .filter((person) => !status || person.status === status)
            .sort((a, b) => figure(b) - figure(a));
          for (const count of [1, 7, 40, 65, 80])
            expect(await listPeople(journal, { order, status }, count, now)).toEqual(sorted.slice(0, count));
        }
    }
  },
);
