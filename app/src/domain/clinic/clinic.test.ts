import { coverOf } from './cover';
import { periodOf } from './lookBack';
import { checkTestDraft, draftOf, withTyped } from './testDraft';

const TODAY = '2026-11-18';

test.each([
  ['yes', ['condom'], 'barrier'],
  ['yes', ['pill', 'other barrier'], 'barrier'],
  ['unknown', ['condom'], 'barrier'],
  ['yes', ['pill'], 'noBarrier'],
  ['yes', ['PrEP', 'doxy-PEP', 'withdrawal'], 'noBarrier'],
  ['no', [], 'noBarrier'],
  ['no', ['condom'], 'noBarrier'],
  ['yes', [], 'unspecified'],
  ['yes', ['pill', 'Femidom'], 'unspecified'],
  ['unknown', ['pill'], 'unknown'],
  [null, [], 'unknown'],
])('protection %s with %j is %s', (protection, methods, cover) => {
  expect(coverOf({ protection, methods })).toBe(cover);
});

test.each([
  [3, [], 3, '2026-08-18'],
  [12, [TODAY], 12, '2025-11-18'],
  ['lastTest', ['2026-10-01', '2026-05-01'], 'lastTest', '2026-10-01'],
  ['lastTest', ['2026-11-20', TODAY, '2026-05-01'], 'lastTest', '2026-05-01'],
  ['lastTest', [TODAY], 3, '2026-08-18'],
  [{ from: '2020-02-29' }, [TODAY], { from: '2020-02-29' }, '2020-02-29'],
  [{ from: '2026-11-19' }, [], 3, '2026-08-18'],
])('the look-back %j, with tests on %j, is %j from %s', (chosen, days, lookBack, from) => {
  const tests = days.map((day) => ({ day }));
  expect(periodOf(chosen, TODAY, tests)).toMatchObject({ lookBack, from });
});

const blank = draftOf({ id: 'a', day: TODAY, results: [], note: '' });

test.each([
  [{}, {}],
  [{ day: '2026-11-19' }, { day: { code: 'dayToCome' } }],
  [{ day: '0002-08-01' }, { day: { code: 'before1970' } }],
  [{ day: '2026-02-30' }, { day: { code: 'notADay' } }],
  [{ day: '' }, { day: { code: 'notADay' } }],
  [{ typed: 'x'.repeat(61) }, { typed: expect.objectContaining({ code: 'tooLong' }) }],
])('a test with %j has the problems %j', (changes, problems) => {
  expect(checkTestDraft({ ...blank, ...changes }, TODAY)).toEqual(problems);
});

test('a typed infection is added once, as the usual one where it names that', () => {
  const known = new Map([['VIH', 'HIV']]);
  const results = [{ infection: 'Mpox', result: 'negative' }];
  const after = (typed) => withTyped({ ...blank, results, typed }, known).slice(1);
  expect(['vih', 'hiv', ' Scabies ', 'MPOX', ' '].map(after)).toEqual([
    [{ infection: 'HIV', result: 'waiting' }],
    [{ infection: 'HIV', result: 'waiting' }],
    [{ infection: 'Scabies', result: 'waiting' }],
    [],
    [],
  ]);
});
