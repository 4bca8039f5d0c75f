import { rank, scoreOf, weightsOf, withoutEnded } from './compatibility';

const parts = (overall, chemistry = null, satisfaction = null) => ({ overall, chemistry, satisfaction });
const contact = (name, rated, means, status = 'active') => ({ id: name, name, status, rated, ...means });
const names = (ranking) => ranking.map(({ name }) => name);

test.each([
  [parts(4, 3, 2), 3.3],
  [parts(4, 2), 3.25],
  [parts(5, null, 1.5), 4],
  [parts(4), 4],
])('%j scores %d', (means, score) => {
  expect(scoreOf(means)).toBeCloseTo(score, 10);
});

test('a part with no ratings gives its weight to the others', () => {
  expect(weightsOf(parts(4, 2)).map(({ weight }) => weight)).toEqual([
    expect.closeTo(0.625, 9),
    expect.closeTo(0.375, 9),
    0,
  ]);
});

test('ranks from two ratings on, unrounded, then by more ratings, then by name', () => {
  const ranking = rank([
    contact('Once', 1, parts(5, 5, 5)),
    contact('Zoe', 2, parts(3, 3, 3)),
    contact('émile', 2, parts(3, 3)),
    contact('Dee', 2, parts(3, null, 3)),
    contact('Often', 9, parts(3)),
    contact('Ahead', 2, parts(3.01)),
  ]);
  expect(names(ranking)).toEqual(['Ahead', 'Often', 'Dee', 'émile', 'Zoe']);
});

test('paused people still count as current', () => {
  const ranking = rank([contact('A', 2, parts(5), 'ended'), contact('B', 2, parts(4), 'paused')]);
  expect(names(withoutEnded(ranking))).toEqual(['B']);
});
