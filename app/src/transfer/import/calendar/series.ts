import { firstOf, textIn, type Component } from '../contentLines';
import { keysOf, momentOf, occurrenceKey, type Calendar, type EventTime } from './events';

/** An event that stands in for one occurrence of a repeating one, and all after it. */
interface Change {
  event: Component;
  replaces: EventTime;
}

/** The changes to one repeating event. */
export interface SeriesChanges {
  /** The keys of the occurrences that were replaced. */
  replaced: Set<string>;
  onward: Change[];
}

export const replacedBy = (calendar: Calendar, event: Component): EventTime | undefined => {
  const property = firstOf(event, 'RECURRENCE-ID');
  return property && momentOf(calendar, property, momentOf(calendar, firstOf(event, 'DTSTART'))?.zone);
};

export function seriesByUid(calendar: Calendar, events: Component[]): Map<string, SeriesChanges> {
  const found = new Map<string, SeriesChanges>();
  for (const event of events) {
    const replaces = replacedBy(calendar, event);
    if (!replaces) continue;
    const series = found.get(textIn(event, 'UID')) ?? { replaced: new Set(), onward: [] };
    found.set(textIn(event, 'UID'), series);
    // Outlook names a day of an all-day event by its midnight.
    for (const key of keysOf(replaces))
      series.replaced.add(key === occurrenceKey(replaces) ? key : `on ${key}`);
    if (/THISANDFUTURE/i.test(firstOf(event, 'RECURRENCE-ID')?.parameters.RANGE ?? ''))
      series.onward.push({ event, replaces });
  }
  for (const { onward } of found.values()) onward.sort((a, b) => b.replaces.instant - a.replaces.instant);
  return found;
}

export const isReplaced = (start: EventTime, { replaced }: SeriesChanges): boolean =>
  keysOf(start).some((key) => replaced.has(key) || (start.isAllDay && replaced.has(`on ${key}`)));
