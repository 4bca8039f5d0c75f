export const DAY_MS = 86_400_000;
const WEEK_MS = 7 * DAY_MS;
const WEEKDAYS = ['Sun', 'Mon', 'Tue', 'Wed', 'Thu', 'Fri', 'Sat'];

/** How many milliseconds a zone's clock is ahead of UTC at an instant. */
export type Zone = (instant: number) => number;

/** The instant at which a zone's clock shows `wall`. A skipped time moves forward, and a repeated one is the first. */
export function instantIn(zone: Zone, wall: number): number {
  const before = zone(wall - DAY_MS);
  const after = zone(wall + DAY_MS);
  return before === after || zone(wall - before) === before || zone(wall - after) !== after
    ? wall - before
    : wall - after;
}

/** A zone by its IANA name. It asks only for a formatted date, the one part of Intl's zones that every phone has. */
export function namedZone(timeZone: string): Zone | undefined {
  let clock: Intl.DateTimeFormat;
  try {
    clock = new Intl.DateTimeFormat('en-US', {
      timeZone,
      hour12: false,
      weekday: 'short',
      hour: 'numeric',
      minute: 'numeric',
    });
  } catch {
    return undefined;
  }
  const offsetAt: Zone = (instant) => {
    const utc = new Date(instant);
    if (Number.isNaN(utc.getTime())) return NaN;
    const text = clock.format(instant);
    const [shown = 0, minute = 0] = text.match(/\d+/g)?.map(Number) ?? [];
    // An iPhone's own 12-hour switch can overrule the clock that a formatter asks for.
    const hour = /[AP]M/i.test(text) ? (shown % 12) + (/PM/i.test(text) ? 12 : 0) : shown % 24;
    const days = ((WEEKDAYS.findIndex((name) => text.includes(name)) - utc.getUTCDay() + 8) % 7) - 1;
    return days * DAY_MS + ((hour - utc.getUTCHours()) * 60 + minute - utc.getUTCMinutes()) * 60_000;
  };
  // Formatting is slow, and an offset holds for a whole week nearly always.
  const weekly = new Map<number, number>();
  const atWeek = (week: number): number => {
    if (!weekly.has(week)) weekly.set(week, offsetAt(week * WEEK_MS));
    return weekly.get(week)!;
  };
  return (instant) => {
    const week = Math.floor(instant / WEEK_MS);
    return atWeek(week) === atWeek(week + 1) ? atWeek(week) : offsetAt(instant);
  };
}

const engineZone: Zone = (instant) => -new Date(instant).getTimezoneOffset() * 60_000;

let followed: { name: string | null; zone: Zone } = { name: null, zone: engineZone };

/**
 * Names the zone that the device is in. A phone must, since Hermes's Date keeps the offset that it first saw, and
 * takes today's standard offset for every past year's.
 */
export function followZone(name: string | null): void {
  if (name !== followed.name) followed = { name, zone: (name && namedZone(name)) || engineZone };
}

export const deviceZone: Zone = (instant) => followed.zone(instant);
