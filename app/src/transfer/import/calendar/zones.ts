import { findIana } from 'windows-iana';
import { DAY_MS } from '@/domain/time';
import { allOf, textIn, type Component } from '../contentLines';
import { partOf, repeatsOf, wallTimeOf, type Effort, type WallTime } from './repeats';

/** How many milliseconds a zone's clock is ahead of UTC at an instant. */
export type Zone = (instant: number) => number;

export const UTC: Zone = () => 0;

export const DEVICE_ZONE: Zone = (instant) => -new Date(instant).getTimezoneOffset() * 60_000;

/** A time that a clock change skips moves forward, and one that it repeats is the first. */
export function instantIn(zone: Zone, wall: WallTime): number {
  const [before, after] = [zone(wall - DAY_MS), zone(wall + DAY_MS)];
  return before === after || zone(wall - before) === before || zone(wall - after) !== after
    ? wall - before
    : wall - after;
}

/** Asks only for a formatted date, the one part of Intl's zones that every phone has. */
function namedZone(timeZone: string): Zone | undefined {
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
    const text = clock.format(instant);
    const [hour = 0, minute = 0] = text.match(/\d+/g)?.map(Number) ?? [];
    const weekday = ['Sun', 'Mon', 'Tue', 'Wed', 'Thu', 'Fri', 'Sat'].findIndex((name) =>
      text.includes(name),
    );
    const utc = new Date(instant);
    const days = ((weekday - utc.getUTCDay() + 8) % 7) - 1;
    return days * DAY_MS + (((hour % 24) - utc.getUTCHours()) * 60 + minute - utc.getUTCMinutes()) * 60_000;
  };
  // Formatting is slow, and an offset holds for a whole week nearly always.
  const weekly = new Map<number, number>();
  const atWeek = (week: number): number => {
    if (!weekly.has(week)) weekly.set(week, offsetAt(week * 7 * DAY_MS));
    return weekly.get(week)!;
  };
  return (instant) => {
    const week = Math.floor(instant / (7 * DAY_MS));
    return atWeek(week) === atWeek(week + 1) ? atWeek(week) : offsetAt(instant);
  };
}

function offsetIn(part: Component, name: string): number {
  const [, sign, hours, minutes] = /^([+-])(\d\d):?(\d\d)/.exec(textIn(part, name)) ?? [];
  return (sign === '-' ? -60_000 : 60_000) * (Number(hours) * 60 + Number(minutes));
}

/** A zone that the calendar spells out as a list of clock changes. */
function definedZone(definition: Component, horizon: number, effort: Effort): Zone | undefined {
  const changes = definition.parts
    .flatMap((part) => {
      const [from, to] = [offsetIn(part, 'TZOFFSETFROM'), offsetIn(part, 'TZOFFSETTO')];
      const start = wallTimeOf(textIn(part, 'DTSTART'));
      if (Number.isNaN(from + to + start)) return [];
      const rule = textIn(part, 'RRULE');
      const until = wallTimeOf(partOf(rule, 'UNTIL') ?? '') + DAY_MS || horizon;
      const listed = allOf(part, 'RDATE').flatMap(({ value }) => value.split(',').map(wallTimeOf));
      const repeats = /YEARLY/i.test(rule)
        ? repeatsOf(rule, start, Math.min(until, horizon), effort)
        : undefined;
      return [...(repeats ?? [start]), ...listed.filter(Boolean)].map((wall) => ({
        at: wall - from,
        from,
        to,
      }));
    })
    .sort((a, b) => b.at - a.at);
  const earliest = changes.at(-1);
  return earliest && ((instant) => changes.find(({ at }) => at <= instant)?.to ?? earliest.from);
}

/** Finds a zone by its label: an IANA name (perhaps behind a prefix), the file's own definition, or Windows' name. */
export function zoneFinder(
  components: Component[],
  horizon: number,
  effort: Effort,
): (label: string) => Zone | undefined {
  const definitions = new Map(
    components.filter(({ name }) => name === 'VTIMEZONE').map((zone) => [textIn(zone, 'TZID'), zone]),
  );
  const found = new Map<string, Zone | undefined>();
  function find(label: string): Zone | undefined {
    const path = label.split('/');
    const definition = definitions.get(label);
    const [windows] = findIana(label, '001');
    return (
      (path.length > 1
        ? (namedZone(path.slice(-3).join('/')) ?? namedZone(path.slice(-2).join('/')))
        : undefined) ??
      (definition && definedZone(definition, horizon, effort)) ??
      namedZone(windows ?? label)
    );
  }
  return (label) => {
    if (!found.has(label)) found.set(label, find(label));
    return found.get(label);
  };
}
