import { standouts, traitsOf } from './traits';

const dates = (value, count, sum) => ({
  value,
  name: value,
  dates: count,
  ratedDates: count,
  overallSum: sum,
});

/** Among 100 dates that average 3.5. */
const among100 = (counts) =>
  traitsOf('dates', { tags: [], places: [], lengths: [], weekdays: [dates(1, 100, 350)], ...counts });

const names = (traits) => traits.map(({ trait }) => trait.name);

test('what stands out is clear of the other entries, the surest first, and never from fewer than five', () => {
  const found = among100({
    tags: [
      dates('four times', 4, 20),
      dates('lucky', 5, 21),
      dates('best', 5, 24),
      dates('proven', 40, 160),
      dates('bad', 6, 12),
      dates('nearly always', 96, 346),
    ],
  });
  expect(names(standouts(found, 'better'))).toEqual(['proven', 'best']);
  expect(names(standouts(found, 'worse'))).toEqual(['bad']);
  expect(names(found.traits.slice(0, 6))).toEqual([
    'best',
    'lucky',
    'proven',
    'nearly always',
    'bad',
    'four times',
  ]);
  expect(names(found.traits.filter(({ thin }) => thin))).toEqual(['four times']);
});

test('a place is one whatever its case', () => {
  expect(among100({ places: [dates('café', 1, 5), dates('Café', 3, 11)] }).traits[0]).toMatchObject({
    trait: { name: 'Café', spellings: ['Café', 'café'] },
    count: 4,
    mean: 4,
  });
});

test('with no rating there is no average', () => {
  expect(among100({ weekdays: [dates(1, 0, 0)] })).toBeNull();
});
