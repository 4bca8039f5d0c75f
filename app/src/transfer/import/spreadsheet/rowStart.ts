import { Refusal } from '@/domain/failure';
import type { Problem } from '@/domain/failure';
import type { Start } from '@/domain/records';
import { dayOf, startOn, timeOf, wallOf } from '@/domain/time';
import { keepInNotes } from '../admit';
import { excerpt } from '../reading';
import { dayIn } from './dateOrder';
import { readDate } from './dates';
import type { Column } from './fields';
import { valueOf, type Cursor, type Layout } from './layout';
import { minutesBetween, readEnd, readFractionOfDay, readOffset, readTime, type WrittenTime } from './times';

function timeIn(
  cell: string,
  { hasFractionTimes, hasEveningTimes, dateIn }: Layout,
): WrittenTime | undefined {
  const fraction = hasFractionTimes && readFractionOfDay(cell);
  if (fraction) return { time: fraction };
  const time = readTime(cell, hasEveningTimes) ?? readTime(dateIn(cell)?.clock ?? '', hasEveningTimes);
  if (!time && /^\d+:\d+(:\d+)?( ?[ap]m)?$/i.test(cell))
    throw new Refusal({ code: 'cellIsNoTime', cell: excerpt(cell) });
  return time;
}

function endAfter(time: string | null, cursor: Cursor): string | undefined {
  const endIn = (text: string, layout: Layout): string | undefined =>
    time
      ? ((layout.hasFractionTimes ? undefined : readEnd(text, time)) ?? timeIn(text, layout)?.time)
      : undefined;
  return valueOf(cursor, 'end', endIn, 'end');
}

export function whyNoDay(written: string): Problem {
  const cell = excerpt(written);
  if (!cell) return { code: 'rowHasNoDate' };
  if (!/\d/.test(cell)) return { code: 'cellIsNoDate', cell };
  // A spreadsheet saves a typed day as it shows it, which is `13-Jan` until it is told otherwise.
  return { code: readDate(`${written}/2024`) ? 'dateHasNoYear' : 'dateIsNoDay', cell };
}

/** When the date in a column began, and how many minutes passed to its end. Only the first date has the row's times. */
export function readStart(cursor: Cursor, column: Column): Start & { minutes: number | null } {
  const { layout, row, aside } = cursor;
  const cell = row.cells[column.index]?.trim() ?? '';
  const date = layout.dateIn(cell);
  const day = dayIn(date, layout.dateOrder);
  if (!date || !day) throw new Refusal(whyNoDay(cell));
  const isFirst = column.field === 'date';
  const inDate = layout.hasTimesInDates ? date.clock : '';
  const clock =
    (isFirst ? valueOf(cursor, 'time', timeIn, 'time') : undefined) ??
    (inDate ? readTime(inDate, layout.hasEveningTimes) : undefined);
  if (inDate && !clock) throw new Refusal({ code: 'timeInDateUnread', cell: excerpt(cell) });
  const time = clock?.time ?? null;

  const end = (isFirst && layout.columns.end ? endAfter(time, cursor) : undefined) ?? clock?.end;
  let minutes = time && end ? minutesBetween(time, end) || null : null;
  const lastClock = date.until && readTime(date.until.clock);
  if (date.until) {
    const lastDay = dayIn(date.until, layout.dateOrder);
    const span =
      time && lastDay && lastClock
        ? (wallOf(lastDay, lastClock.time) - wallOf(day, time)) / 60_000
        : Infinity;
    if (span <= 1440) minutes = span || null;
    else keepInNotes(aside, `${column.heading}: ${cell}`, { code: 'lastsSeveralDays' });
  }

  const offset =
    (isFirst ? valueOf(cursor, 'offset', readOffset, 'offset') : undefined) ??
    clock?.offset ??
    lastClock?.offset;
  if (offset === undefined) {
    const start = startOn(day, time);
    return { startAt: start.startAt, day: start.day, time: start.time, minutes };
  }
  const startAt = wallOf(day, time ?? '12:00') - offset * 60_000;
  // A stamp in UTC is nobody's clock, so the device's stands in.
  return clock?.isUtc
    ? { startAt, day: dayOf(startAt), time: timeOf(startAt), minutes }
    : { startAt, day, time, minutes };
}
