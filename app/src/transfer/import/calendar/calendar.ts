import { Refusal } from '@/domain/failure';
import type { Problem } from '@/domain/failure';
import { digestOf } from '@/domain/imported';
import type { Named } from '@/domain/imported';
import { KINDS } from '@/domain/records';
import type { Kind, Start } from '@/domain/records';
import { nameKey } from '@/domain/text';
import { dayAtWall, dayOf, shiftMonths, startOn, timeAtWall, wallOf } from '@/domain/time';
import { DAY_MS, deviceZone } from '@/domain/zones';
import { admitActivity, newActivity } from '../admit';
import {
  propertiesNamed,
  anchorOf,
  blocksOf,
  componentIn,
  firstOf,
  textIn,
  unescapeText,
  type Component,
} from '../contentLines';
import { ask, optionsOf } from '../questions';
import { excerpt, forEachWithProgress, joinLines, skip, type FilePass } from '../reading';
import type { FileText } from '../text';
import { companionReader } from './companions';
import {
  minutesOf,
  momentAt,
  momentOf,
  occurrenceKey,
  startsOf,
  type Calendar,
  type EventTime,
} from './events';
import { withoutMarkup } from './markup';
import { fullEffort } from './repeats';
import { isReplaced, replacedBy, seriesByUid, type SeriesChanges } from './series';
import { isOnlyAnOffset } from './windowsZones';
import { UTC, zoneFinder } from './zones';

interface CalendarPass {
  pass: FilePass;
  calendar: Calendar;
  kind: Kind;
  peopleIn(title: string): Named[];
}

/** The day and time on the event's own clock. UTC is nobody's clock, so the calendar's zone stands in. */
function startOf(calendar: Calendar, { wall, zone, instant, isAllDay }: EventTime): Start {
  if (isAllDay) return startOn(dayAtWall(wall), null);
  const local = instant + (zone === UTC ? calendar.home : zone)(instant);
  return { startAt: instant, day: dayAtWall(local), time: timeAtWall(local) };
}

const guestsOf = (event: Component): string =>
  propertiesNamed(event, 'ATTENDEE')
    .map(({ parameters }) => unescapeText(parameters.CN ?? ''))
    .filter((name) => name && !name.includes('@'))
    .join(', ');

function tagsOf(event: Component): string[] {
  const names = propertiesNamed(event, 'CATEGORIES').flatMap(({ value }) =>
    value.replaceAll('\\,', ' ').split(',').map(unescapeText),
  );
  return [...new Map(names.filter(Boolean).map((name) => [nameKey(name), name])).values()];
}

function zoneRemarks(calendar: Calendar, event: Component): Problem[] {
  const label = firstOf(event, 'DTSTART')?.parameters.TZID;
  const zone = label ? calendar.findZone(label) : undefined;
  if (!label || (zone && !isOnlyAnOffset(zone))) return [];
  return [{ code: zone ? 'zoneByOffset' : 'unknownZone', cell: excerpt(label) }];
}

/** Reads an event's words once, and gives the function that adds each of its occurrences. */
function adderFor(
  { pass, calendar, kind, peopleIn }: CalendarPass,
  event: Component,
  first: EventTime,
): (start: EventTime, key: string, ordinal?: number) => void {
  const [title, uid, guests] = [textIn(event, 'SUMMARY'), textIn(event, 'UID'), guestsOf(event)];
  const minutes = minutesOf(calendar, event, first);
  const remarks = zoneRemarks(calendar, event);
  if (first.isAllDay && (minutes ?? 0) > 1500) remarks.push({ code: 'lastsSeveralDays' });
  const text = joinLines([title, withoutMarkup(textIn(event, 'DESCRIPTION'))]);
  const values = {
    line: event.line,
    kind,
    durationMin: first.isAllDay ? null : minutes,
    place: textIn(event, 'LOCATION').replace(/\n+/g, ', ').replaceAll('\u00a0', ' '),
    notes: guests ? joinLines([text, pass.words.line('Invited', guests)]) : text,
    cancelled: /^CANCEL/i.test(textIn(event, 'STATUS')),
    people: peopleIn(title),
    tags: tagsOf(event),
    event: {
      title,
      series: `event ${uid || title}`,
      repeats: Boolean(firstOf(event, 'RRULE') ?? firstOf(event, 'RDATE')),
    },
  };
  const content = digestOf(
    [values.durationMin, values.place, values.cancelled, values.tags, guests, text].join('\0'),
  );
  const anchor = anchorOf(uid, title);
  return (start, key, ordinal) =>
    admitActivity(
      pass,
      newActivity(values, startOf(calendar, start), {
        source: `${values.event.series} ${key}`,
        meaning: `${content} ${sourceKey(start)}`,
        anchor: anchor && ordinal !== undefined ? `${anchor} ${ordinal}` : undefined,
        remarks: [...remarks],
      }),
    );
}

/** A time with no zone is another instant on another device, so it is known by its clock. */
const sourceKey = (moment: EventTime): string =>
  moment.zone === deviceZone && !moment.isAllDay ? `at ${moment.wall}` : occurrenceKey(moment);

function readEvent(reader: CalendarPass, event: Component, series: SeriesChanges | undefined): void {
  const { pass, calendar } = reader;
  const record = excerpt(textIn(event, 'SUMMARY'));
  const report = (cause: Problem): void =>
    skip(pass, event.line, record ? { code: 'badRecord', record, cause } : cause);
  const replaces = replacedBy(calendar, event);
  const written = firstOf(event, 'DTSTART');
  const first = written ? momentOf(calendar, written) : replaces;
  if (!event.isWhole) return report({ code: 'eventCutShort' });
  if (!first)
    return report(
      written ? { code: 'notAStart', cell: excerpt(written.value) } : { code: 'eventHasNoStart' },
    );
  const add = adderFor(reader, event, first);
  if (replaces) return add(first, sourceKey(replaces));

  startsOf(calendar, event, first, report).forEach((start, ordinal) => {
    if (!start || (series && isReplaced(start, series))) return;
    const change = series?.onward.find((candidate) => candidate.replaces.instant < start.instant);
    const moved = change && momentOf(calendar, firstOf(change.event, 'DTSTART'));
    if (!change || !moved) return add(start, sourceKey(start), ordinal);
    const shifted = momentAt(start.wall + moved.instant - change.replaces.instant, start);
    adderFor(reader, change.event, moved)(shifted, sourceKey(start), ordinal);
  });
}

/** The share of the reading that goes on finding the zones, and the events that change others. */
const SURVEY_SHARE = 0.1;

export async function readCalendar(pass: FilePass, text: FileText): Promise<void> {
  const surveyed: Component[] = [];
  let hasEvents = false;
  await forEachWithProgress(
    pass,
    blocksOf(text),
    ({ share }) => share * SURVEY_SHARE,
    (block) => {
      hasEvents ||= block.name === 'VEVENT';
      if (/^(VCALENDAR|VTIMEZONE)$/.test(block.name) || /RECURRENCE-ID/i.test(block.text))
        surveyed.push(componentIn(block));
    },
  );
  if (!hasEvents) throw new Refusal({ code: 'noEvents' });
  const horizon = wallOf(shiftMonths(dayOf(pass.now), 24)) - DAY_MS;
  const effort = fullEffort();
  const findZone = zoneFinder(surveyed, horizon, effort);
  const homeLabel = surveyed[0] ? textIn(surveyed[0], 'X-WR-TIMEZONE') : '';
  // A Google calendar that was never given a zone says UTC.
  const home = (/^(|(Etc\/)?UTC)$/.test(homeLabel) ? undefined : findZone(homeLabel)) ?? deviceZone;
  const calendar = { home, findZone, horizon, effort };
  const kind = ask(pass, {
    id: 'rows',
    topic: 'events',
    options: optionsOf(...KINDS),
    answer: 'date',
  }) as Kind;
  const reader = { pass, calendar, kind, peopleIn: companionReader(pass.directory) };

  const series = seriesByUid(
    calendar,
    surveyed.filter(({ name }) => name === 'VEVENT'),
  );
  await forEachWithProgress(
    pass,
    blocksOf(text),
    ({ share }) => SURVEY_SHARE + share * (1 - SURVEY_SHARE),
    (block) => {
      const event = block.name === 'VEVENT' && componentIn(block);
      if (event) readEvent(reader, event, series.get(textIn(event, 'UID')));
    },
  );
  pass.reading.activities.sort((a, b) => a.startAt - b.startAt);
}
