import type ICAL from 'ical.js';
import { Refusal } from '@/domain/failure';
import { DAY_MS, isDay, isTimeOfDay, wallOf } from '@/domain/time';
import { libraries } from '../libraries';

/** A time on some clock, counted in milliseconds as if that clock were UTC. */
export type WallTime = number;

/** `20220705T090000` or `20220705`, with or without dashes, colons and Z. NaN for anything else. */
export function wallTimeOf(value: string): WallTime {
  const [, year, month, day, hour = '00', minute = '00', second = '00'] =
    /^(\d{4})-?(\d\d)-?(\d\d)(?:T(\d\d):?(\d\d):?(\d\d)?)?Z?$/i.exec(value.trim()) ?? [];
  const [date, time] = [`${year}-${month}-${day}`, `${hour}:${minute}`];
  return isDay(date) && isTimeOfDay(time) && second <= '60'
    ? wallOf(date, time) + Math.min(Number(second), 59) * 1000
    : NaN;
}

export const partOf = (rule: string, name: string): string | undefined =>
  new RegExp(`(?:^|;)${name}=([^;]*)`, 'i').exec(rule)?.[1];

/** The work that all of a file's repeats may take. A daily repeat costs about 730 a year. */
export interface Effort {
  left: number;
}

export const fullEffort = (): Effort => ({ left: 600_000 });

class PastTheEnd extends Error {}

/** ical.js searches for ever for a day that never comes, such as 30 February, unless it is stopped. */
function boundedIterator(
  rule: ICAL.Recur,
  start: ICAL.Time,
  lastYear: number,
  effort: Effort,
): ICAL.RecurIterator {
  // `initialized` holds back the first search until the guards are in place.
  const iterator = new libraries.ICAL.RecurIterator({ rule, dtstart: start, initialized: true });
  const steps = iterator as unknown as Record<string, (...values: unknown[]) => unknown>;
  const costs = {
    check_contracting_rules: 1,
    increment_monthday: 1,
    increment_month: 4,
    expand_year_days: 4,
  };
  for (const [name, cost] of Object.entries(costs)) {
    const step = steps[name]!.bind(iterator);
    steps[name] = (...values) => {
      if ((effort.left -= cost) < 0) throw new Refusal({ code: 'tooManyRepeats' });
      if (iterator.last.year > lastYear) throw new PastTheEnd();
      return step(...values);
    };
  }
  steps.init!();
  return iterator;
}

/** The same point of a rule's cycle, shortly before 1970. Apple starts a birthday that has no year in 1604. */
function nearer1970(rule: string, start: WallTime): WallTime {
  const interval = Number(partOf(rule, 'INTERVAL')) || 1;
  if (/FREQ=(DAILY|WEEKLY)/i.test(rule)) return start % (7 * interval * DAY_MS);
  // Whole leap cycles, so that 29 February is still a day.
  const date = new Date(start);
  const cycles = Math.floor((1968 - date.getUTCFullYear()) / (4 * interval));
  return cycles > 0 ? date.setUTCFullYear(date.getUTCFullYear() + cycles * 4 * interval) : start;
}

/**
 * The times from `start` to `end` at which a rule repeats, the start included and most before 1970 left out. UNTIL is for the caller, who
 * knows its zone. Undefined when the rule makes no sense, or repeats within a day.
 */
export function repeatsOf(
  rule: string,
  start: WallTime,
  end: WallTime,
  effort: Effort,
): WallTime[] | undefined {
  const parts = rule.toUpperCase().replace(/\s/g, '').split(';');
  const count = Number(partOf(rule, 'COUNT') ?? Infinity);
  const isSane =
    /FREQ=(DAILY|WEEKLY|MONTHLY|YEARLY)/i.test(rule) &&
    !/INTERVAL=(\d{4}|\D)|BY(SECOND|MINUTE)=\d+,/i.test(rule);
  if (!isSane || !(count >= 0) || rule.length > 500) return undefined;
  const times = [start];
  const from = start < 0 && count === Infinity ? nearer1970(rule, start) : start;
  // ical.js moves 29 February to 1 March in other years, where the standard has no occurrence.
  const keepsItsDay = /FREQ=(MONTHLY|YEARLY)/i.test(rule) && !/BY(DAY|MONTHDAY|YEARDAY|WEEKNO)/i.test(rule);
  try {
    const iterator = boundedIterator(
      libraries.ICAL.Recur.fromString(
        parts.filter((part) => part && !/^(UNTIL|COUNT)=/.test(part)).join(';'),
      ),
      libraries.ICAL.Time.fromDateTimeString(new Date(from).toISOString().slice(0, 19)),
      new Date(end).getUTCFullYear() + 1,
      effort,
    );
    for (let next = iterator.next(); next && times.length < count; next = iterator.next()) {
      const time = Date.UTC(next.year, next.month - 1, next.day, next.hour, next.minute, next.second);
      if (time > end) break;
      if (time > times.at(-1)! && (!keepsItsDay || next.day === new Date(start).getUTCDate()))
        times.push(time);
    }
  } catch (error) {
    if (error instanceof Refusal) throw error;
    if (!(error instanceof PastTheEnd)) return undefined;
  }
  return times;
}
