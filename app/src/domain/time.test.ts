import fc from 'fast-check';
import { isDay, localStartOf, shiftDay, startOn } from './time';

afterEach(() => setTimeZone('UTC'));

test('a time that a clock change skips moves forward', () => {
  setTimeZone('Europe/Berlin');
  expect(startOn('2026-03-29', '02:30')).toEqual({
    day: '2026-03-29',
    time: '03:30',
    startAt: Date.parse('2026-03-29T01:30Z'),
  });
});

test('a time that a clock change repeats is the first', () => {
  setTimeZone('Europe/Berlin');
  expect(startOn('2026-10-25', '02:30').startAt).toBe(Date.parse('2026-10-25T00:30Z'));
});

test('an activity with no time has none, and sorts as noon', () => {
  const start = startOn('2026-03-01', null);
  expect(start.time).toBeNull();
  expect(localStartOf(start)).toBe('2026-03-01T12:00');
});

test.each(['2026-02-29', '2026-13-01', '2026-04-31', '26-01-01', '2026-1-1', ''])('%j is no day', (text) => {
  expect(isDay(text)).toBe(false);
});

test('days are calendar days in every zone', () => {
  const zones = fc.constantFrom(
    'Europe/Berlin',
    'America/Sao_Paulo',
    'Pacific/Auckland',
    'America/Los_Angeles',
  );
  const dayAt = (count) => new Date(count * 86_400_000).toISOString().slice(0, 10);
  fc.assert(
    fc.property(
      zones,
      fc.integer({ min: 400, max: 25_000 }),
      fc.integer({ min: -400, max: 400 }),
      (zone, day, by) => {
        setTimeZone(zone);
        expect(shiftDay(dayAt(day), by)).toBe(dayAt(day + by));
      },
    ),
    { seed: 1 },
  );
});
