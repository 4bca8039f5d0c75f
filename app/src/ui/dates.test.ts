import { i18n } from '@lingui/core';
import { formatDay, formatTime } from './dates';

const mockRegion = { locale: 'en-GB', uses24Hours: true };
jest.mock('@/platform/region/region', () => ({ region: () => mockRegion }));

afterEach(() => {
  jest.restoreAllMocks();
  i18n.activate('en');
});

test.each([
  ['en', 'en-GB', '8 Nov 2026'],
  ['en', 'en-US', 'Nov 8, 2026'],
  ['en', 'de-DE', '8 Nov 2026'],
  ['en', 'ja-JP', 'Nov 8, 2026'],
  ['en', 'zh-Hant-HK', '8 Nov 2026'],
  ['en', 'ar', 'Nov 8, 2026'],
  ['ja', 'en-GB', '2026年11月8日'],
  ['pt-BR', 'pt', '8 de nov. de 2026'],
])('in %s, on a device set to %s, a day reads %s', (language, device, text) => {
  i18n.loadAndActivate({ locale: language, messages: {} });
  mockRegion.locale = device;
  expect(formatDay('2026-11-08')).toBe(text);
});

test('times follow the 24-hour switch', () => {
  Object.assign(mockRegion, { locale: 'en-GB', uses24Hours: true });
  expect(formatTime('19:30')).toBe('19:30');
  mockRegion.uses24Hours = false;
  expect(formatTime('19:30')).toMatch(/^7:30\spm$/);
});

test.each([
  ['fa-IR', 'persian'],
  ['th-TH', 'buddhist'],
  ['ar-SA', 'islamic-umalqura'],
  ['en-SA', 'islamic-umalqura'],
])(
  "an iPhone set to %s, which insists on its region's calendar, shows Gregorian months",
  (device, calendar) => {
    const { DateTimeFormat } = Intl;
    jest.spyOn(Intl, 'DateTimeFormat').mockImplementation(
      (locale, options) =>
        new DateTimeFormat(locale, {
          ...options,
          calendar: locale.endsWith(device.slice(2)) ? calendar : 'gregory',
        }),
    );
    mockRegion.locale = device;
    expect(formatDay('2026-11-01', 'monthAndYear')).toBe('November 2026');
  },
);
