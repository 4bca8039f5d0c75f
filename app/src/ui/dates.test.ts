import { formatDay } from './dates';

jest.mock('@/platform/region/region', () => ({ region: () => ({ locale: 'ar-EG' }) }));

test('a date written from right to left is isolated from the line around it', () => {
  expect(formatDay('2026-11-18', 'short')).toBe('\u2067١٨ نوفمبر\u2069');
});
