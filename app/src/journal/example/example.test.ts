import { fillExample } from '@/wording/example/fillExample';
import { lifeWords } from '@/wording/example/words';
import { LIVES } from '@test/support/lives';
import { emptyJournal, NOW } from '@test/support/journal';
import { DAY_MS, dayOf, daysBetween } from '@/domain/time';
import { fillWithLife } from './fill';

test.each([0, 3, 200])('the example is two years that end today, %i days from now too', async (days) => {
  const now = NOW + days * DAY_MS;
  const journal = await emptyJournal();
  await fillExample(journal, now);
  const [found] = await journal.all(
    `select min(day) first, max(day) filter (where startAt <= ?) last, count(*) filter (where startAt > ?) plans,
       (select count(*) from notes where flag is not null) flags, (select count(*) from tests) tests
     from activities`,
    [now, now],
  );
  expect(daysBetween(found.first, dayOf(now))).toBeGreaterThan(700);
  expect(daysBetween(found.last, dayOf(now))).toBeLessThan(10);
  expect(found).toMatchObject({ plans: 2, flags: 5, tests: 4 });
});

test.each(Object.entries(LIVES))('a life of %s can be written, with each person in it', async (_, life) => {
  const journal = await emptyJournal();
  await fillWithLife(journal, life, lifeWords(), NOW);
  expect(await journal.all('select 1 from contactSums')).toHaveLength(life.people.length);
});
