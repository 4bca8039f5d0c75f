import { plural } from '@lingui/core/macro';
import { formatNumber } from '@/wording/numbers';

test("plurals and numbers are written with only Hermes's part of Intl", () => {
  expect([Intl.ListFormat, Intl.RelativeTimeFormat]).toEqual([undefined, undefined]);
  expect(Intl.PluralRules.polyfilled).toBe(true);
  const dates = (count) => plural(count, { one: '# date', other: '# dates' });
  expect([0, 1, 1.5, 1200].map(dates)).toEqual(['0 dates', '1 date', '1.5 dates', '1,200 dates']);
  expect(formatNumber(4.25, 1)).toBe('4.3');
});
