import { checkTestDay, protectedPercent } from './protection';

test.each([
  [2, 1, 5, 67],
  [3, 0, 1, 100],
  [0, 3, 0, 0],
  [299, 1, 0, 99],
  [1, 299, 0, 1],
  [0, 0, 4, null],
])('%d with, %d without and %d unknown are %s percent', (yes, no, unknown, percent) => {
  expect(protectedPercent({ yes, no, unknown })).toBe(percent);
});

test('a test was on a real day, today at the latest', () => {
  const problems = ['2026-11-18', '2026-11-19', '0002-08-01', '2026-02-30'].map((day) =>
    checkTestDay(day, '2026-11-18'),
  );
  expect(problems).toEqual([
    undefined,
    expect.stringMatching(/earlier/),
    expect.stringMatching(/1970/),
    expect.stringMatching(/real/),
  ]);
});
