import { addYears } from 'date-fns/addYears';
import { Refusal } from '@/domain/failure';
import type { Start } from '@/domain/records';
import { nameKey } from '@/domain/text';
import { DAY_MS, startOn } from '@/domain/time';
import { admitActivity, BLANK_ACTIVITY } from '../admit';
import { allOf, componentsOf, firstOf, textIn, unescapeText, type Component } from '../contentLines';
import { forEachWithProgress, joinLines, quoted, type Job } from '../reading';
import {
  keysOf,
  minutesOf,
  momentAt,
  momentOf,
  occurrenceKey,
  startsOf,
  type Calendar,
  type Moment,
} from './events';
import { withoutMarkup } from './markup';
import { fullEffort } from './repeats';
import { DEVICE_ZONE, UTC, zoneFinder } from './zones';

/** An event that stands in for one occurrence of a repeating one, and all after it. */
interface Change {
  event: Component;
  replaces: Moment;
}

/** The changes to one repeating event. */
interface Series {
  /** The keys of the occurrences that were replaced. */
  replaced: Set<string>;
  onward: Change[];
}

/** The day and time on the event's own clock. UTC is nobody's clock, so the calendar's zone stands in. */
function startOf(calendar: Calendar, { wall, zone, instant, isAllDay }: Moment): Start {
  if (isAllDay) return startOn(new Date(wall).toISOString().slice(0, 10), null);
  const local = new Date(instant + (zone === UTC ? calendar.home : zone)(instant)).toISOString();
  return { startAt: instant, day: local.slice(0, 10), time: local.slice(11, 16) };
}

function notesOf(event: Component): string {
  const guests = allOf(event, 'ATTENDEE').map(({ parameters }) => parameters.CN ?? '');
  const named = guests.filter((name) => name && !name.includes('@'));
  const invited = named.length > 0 ? `Invited: ${named.join(', ')}` : '';
  return joinLines([textIn(event, 'SUMMARY'), withoutMarkup(textIn(event, 'DESCRIPTION')), invited]);
}

function tagsOf(event: Component): string[] {
  const names = allOf(event, 'CATEGORIES').flatMap(({ value }) =>
    value.replaceAll('\\,', ' ').split(',').map(unescapeText),
  );
  return [...new Map(names.filter(Boolean).map((name) => [nameKey(name), name])).values()];
}

/** Reads an event's words once, and gives the function that adds each of its occurrences. */
function adderFor(
  job: Job,
  calendar: Calendar,
  event: Component,
  first: Moment,
): (start: Moment, key: string) => void {
  const label = firstOf(event, 'DTSTART')?.parameters.TZID;
  const minutes = minutesOf(calendar, event, first);
  const remarks = [
    label && !calendar.findZone(label)
      ? `The zone ${quoted(label)} is unknown, so the time is taken as written.`
      : '',
    first.isAllDay && (minutes ?? 0) > 1500 ? 'It lasts several days, and is put on the first.' : '',
  ].filter(Boolean);
  const tags = tagsOf(event);
  const identity = textIn(event, 'UID') || textIn(event, 'SUMMARY');
  const values = {
    ...BLANK_ACTIVITY,
    line: event.line,
    durationMin: first.isAllDay ? null : minutes,
    place: textIn(event, 'LOCATION').replace(/\n+/g, ', ').replaceAll('\u00a0', ' '),
    notes: notesOf(event),
    cancelled: /^CANCEL/i.test(textIn(event, 'STATUS')),
  };
  return (start, key) =>
    admitActivity(job, {
      ...values,
      ...startOf(calendar, start),
      source: `event ${identity} ${key}`,
      remarks: [...remarks],
      people: [],
      tags,
    });
}

/** A time with no zone is another instant on another device, so it is known by its clock. */
const sourceKey = (moment: Moment): string =>
  moment.zone === DEVICE_ZONE && !moment.isAllDay ? `at ${moment.wall}` : occurrenceKey(moment);

const replacedBy = (calendar: Calendar, event: Component): Moment | undefined => {
  const property = firstOf(event, 'RECURRENCE-ID');
  return property && momentOf(calendar, property, momentOf(calendar, firstOf(event, 'DTSTART'))?.zone);
};

function seriesByUid(calendar: Calendar, events: Component[]): Map<string, Series> {
  const found = new Map<string, Series>();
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

const isReplaced = (start: Moment, { replaced }: Series): boolean =>
  keysOf(start).some((key) => replaced.has(key) || (start.isAllDay && replaced.has(`on ${key}`)));

function readEvent(job: Job, calendar: Calendar, event: Component, series: Series | undefined): void {
  function report(cause: string): void {
    job.reading.skipped.push({
      line: event.line,
      reason: `${quoted(textIn(event, 'SUMMARY') || 'Untitled')}: ${cause}`,
    });
  }
  const replaces = replacedBy(calendar, event);
  const written = firstOf(event, 'DTSTART');
  const first = written ? momentOf(calendar, written) : replaces;
  if (!event.isWhole) return report('This event is cut short.');
  if (!first)
    return report(written ? `The start ${quoted(written.value)} is not a date.` : 'This event has no start.');
  const add = adderFor(job, calendar, event, first);
  if (replaces) return add(first, sourceKey(replaces));

  for (const start of startsOf(calendar, event, first, report)) {
    if (series && isReplaced(start, series)) continue;
    const change = series?.onward.find((candidate) => candidate.replaces.instant < start.instant);
    const moved = change && momentOf(calendar, firstOf(change.event, 'DTSTART'));
    if (!change || !moved) add(start, sourceKey(start));
    else {
      const shifted = momentAt(start.wall + moved.instant - change.replaces.instant, start);
      adderFor(job, calendar, change.event, moved)(shifted, sourceKey(start));
    }
  }
}

export async function readCalendar(job: Job, text: string): Promise<void> {
  const components = componentsOf(text);
  const events = components.filter(({ name }) => name === 'VEVENT');
  if (events.length === 0) throw new Refusal('This calendar has no events in it.');
  const horizon = addYears(job.now, 2).getTime() - DAY_MS;
  const effort = fullEffort();
  const findZone = zoneFinder(components, horizon, effort);
  const homeLabel = textIn(components[0]!, 'X-WR-TIMEZONE');
  // A Google calendar that was never given a zone says UTC.
  const home = (/^(|(Etc\/)?UTC)$/.test(homeLabel) ? undefined : findZone(homeLabel)) ?? DEVICE_ZONE;
  const calendar = { home, findZone, horizon, effort };

  const series = seriesByUid(calendar, events);
  await forEachWithProgress(job, events, (event) =>
    readEvent(job, calendar, event, series.get(textIn(event, 'UID'))),
  );
  job.reading.activities.sort((a, b) => a.startAt - b.startAt);
}
