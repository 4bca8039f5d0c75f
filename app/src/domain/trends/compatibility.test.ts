import { bestMatches } from './bestMatch';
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

describe('the best match', () => {
  const scoring = (name, score, rest = {}) => ({ ...contact(name, 2, parts(score)), ...rest });

  test.each([
    ['is the highest', [scoring('A', 4), scoring('B', 4.5)], ['B']],
    ['is not ended', [scoring('A', 4), scoring('B', 5, { status: 'ended' })], ['A']],
    ['was not last answered No about', [scoring('A', 4), scoring('B', 5, { lastAnswer: 'no' })], ['A']],
    [
      'may be paused or unsure',
      [scoring('A', 4), scoring('B', 5, { status: 'paused', lastAnswer: 'unsure' })],
      ['B'],
    ],
    ['scores 3.5 at least', [scoring('A', 1), scoring('B', 3.44)], []],
    ['may score what is shown as 3.5', [scoring('A', 1), scoring('B', 3.45)], ['B']],
    ['is all who are shown alike', [scoring('A', 4.46), scoring('B', 4.5), scoring('C', 4.4)], ['B', 'A']],
    ['is not an only partner', [scoring('A', 5)], []],
  ])('%s', (_, people, best) => {
    expect(names(bestMatches(rank(people)))).toEqual(best);
  });
});
