import { mergePlaces, standoutsOf } from './standouts';

const trait = (name, count, sum) => ({ name, count, sum });
const AVERAGE_3_5 = { count: 100, sum: 350 };

test('lists what is over 0.3 stars from the average, and nothing from fewer than three dates', () => {
  const { better, worse } = standoutsOf(
    [
      trait('twice', 2, 10),
      trait('limit', 10, 38),
      trait('good', 10, 39),
      trait('best', 3, 14),
      trait('bad', 4, 8),
    ],
    AVERAGE_3_5,
  );
  expect(better.map(({ name }) => name)).toEqual(['best', 'good']);
  expect(worse).toEqual([{ name: 'bad', count: 4, sum: 8, mean: 2 }]);
});

test('of too many, keeps those with the most evidence', () => {
  const lucky = Array.from({ length: 8 }, (_, at) => trait(`lucky ${at}`, 3, 13));
  const { better } = standoutsOf([...lucky, trait('proven', 30, 120)], AVERAGE_3_5);
  expect([better.length, better.at(-1).name]).toEqual([8, 'proven']);
});

test('a place is one whatever its case', () => {
  expect(mergePlaces([trait('café', 1, 5), trait('Café', 2, 8)])).toEqual([
    { name: 'Café', count: 3, sum: 13, spellings: ['Café', 'café'] },
  ]);
});

test('with no rated date there is no average', () => {
  expect(standoutsOf([], { count: 0, sum: 0 })).toBeNull();
});
