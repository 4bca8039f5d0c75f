import fc from 'fast-check';
import { dayOf, isDay, shiftMonths, startOn, timeOf } from './time';
import { followZone, namedZone } from './zones';

afterEach(() => {
  followZone(null);
  setTimeZone('UTC');
  jest.restoreAllMocks();
});

test("the device's zone decides, whatever the engine's Date believes", () => {
  followZone('Asia/Almaty');
  // It was six hours ahead of UTC until March 2024, and has been five since.
  expect(startOn('2023-06-01', '19:00')).toEqual({
    startAt: Date.UTC(2023, 5, 1, 13),
    day: '2023-06-01',
    time: '19:00',
  });
  expect([dayOf(Date.UTC(2026, 10, 18, 20)), timeOf(Date.UTC(2026, 10, 18, 20))]).toEqual([
    '2026-11-19',
    '01:00',
  ]);
});

test('a phone that insists on AM and PM still has its offset right', () => {
  const { DateTimeFormat } = Intl;
  jest
    .spyOn(Intl, 'DateTimeFormat')
    .mockImplementation((locale, options) => new DateTimeFormat(locale, { ...options, hour12: true }));
  for (const ahead of [-8, 0, 9, 12, 13]) {
    const zone = namedZone(`Etc/GMT${ahead < 0 ? '+' : '-'}${Math.abs(ahead)}`);
    expect(zone(Date.UTC(2026, 10, 18, 20))).toBe(ahead * 3_600_000);
  }
});

test.each([
  'Europe/Berlin',
  'America/Sao_Paulo',
  'Australia/Lord_Howe',
  'Asia/Kathmandu',
  'Pacific/Kiritimati',
])('in %s a start is the one that a correct engine gives, around clock changes too', (zone) => {
  setTimeZone(zone);
  followZone(zone);
  const anyDay = fc
    .integer({ min: 9500, max: 21_000 })
    .map((days) => new Date(days * 86_400_000).toISOString().slice(0, 10));
  const changes = fc.constantFrom(
    '2026-03-29',
    '2026-10-25',
    '2018-11-04',
    '2019-02-16',
    '2026-10-04',
    '2026-04-05',
  );
  fc.assert(
    fc.property(
      fc.oneof(anyDay, changes),
      fc.constantFrom('00:30', '01:45', '02:15', '23:30'),
      (day, time) => {
        expect(startOn(day, time).startAt).toBe(new Date(`${day}T${time}`).getTime());
      },
    ),
    { seed: 2, numRuns: 300 },
  );
});

test('no text is a day because an engine would read it as one', () => {
  // Hermes takes ten digits for a year, and rolls a thirteenth month over.
  jest.spyOn(Date, 'parse').mockReturnValue(1e19);
  const texts = [
    '0612345678',
    '2024-13-01',
    '2023-02-29',
    '2024-00-10',
    '2024-1-05',
    '2024-02-29',
    '0099-12-31',
  ];
  expect(texts.filter(isDay)).toEqual(['2024-02-29', '0099-12-31']);
  expect(startOn('2024-13-01', null).startAt).toBeNaN();
});

test('a month that lacks the day gives its last', () => {
  expect([-1, 1, 11, -25].map((months) => shiftMonths('2024-03-31', months))).toEqual([
    '2024-02-29',
    '2024-04-30',
    '2025-02-28',
    '2022-02-28',
  ]);
});
