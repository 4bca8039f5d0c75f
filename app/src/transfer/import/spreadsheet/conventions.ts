import { addYears } from 'date-fns/addYears';
import { format } from 'date-fns/format';
import { dateOf, dayOf } from '@/domain/time';
import { FIRST_HEADINGS } from '@/transfer/csvColumns';
import { ask, quoted, type Job } from '../reading';
import { DATE_ORDERS, readDate, type DateOrder, type WrittenDate } from './dates';
import type { Column, Field } from './fields';
import type { Table } from './table';
import { lacksHalfOfDay, readFractionOfDay, readNumber, readTime } from './times';
import { readKind, readScore } from './words';

// What a single cell cannot say is settled by its whole column, or else asked.

export const STAR_FIELDS = ['overall', 'chemistry', 'satisfaction'] as const;
export type StarField = (typeof STAR_FIELDS)[number];

export interface Conventions {
  dateOrder: DateOrder;
  /** False when every date ends in midnight, which is how programs write a day with no time. */
  hasTimesInDates: boolean;
  /** The times are a spreadsheet's fractions of a day. */
  hasFractionTimes: boolean;
  /** A time such as `7:30` is after noon. */
  hasEveningTimes: boolean;
  /** The top of each rating's scale. */
  scales: Partial<Record<Field, number>>;
  /** The minutes in one unit of a bare duration. */
  durationUnit: number;
  /** The type column describes dates freely (coffee, dinner), so an unknown word there is no mistake. */
  hasFreeTypes: boolean;
}

const cellsIn = ({ rows }: Table, column: Column | undefined): { line: number; cell: string }[] =>
  column
    ? rows
        .map(({ line, cells }) => ({ line, cell: cells[column.index]?.trim() ?? '' }))
        .filter(({ cell }) => cell)
    : [];

const hasOwnColumns = ({ headings }: Table): boolean =>
  FIRST_HEADINGS.slice(0, 13).every((name) =>
    headings.some((heading) => heading.toLowerCase() === name.toLowerCase()),
  );

const WEEKDAYS = ['sun', 'mon', 'tue', 'wed', 'thu', 'fri', 'sat'];

function orderInHeading(heading: string): DateOrder | undefined {
  const first = /\b(d|m|y)\1*[/. -](?:d+|m+)[/. -][dy]+\b/i.exec(heading)?.[1]?.toLowerCase();
  return DATE_ORDERS.find((order) => order[0] === first);
}

/** The only order in which every `Sat 3/2/2024` falls on its weekday. */
function orderByWeekdays(
  dates: { cell: string; days: WrittenDate['days'] }[],
  orders: DateOrder[],
): DateOrder | undefined {
  const agreeing = orders.filter((order) =>
    dates.every(({ cell, days }) => {
      const weekday = WEEKDAYS.findIndex((name) => cell.toLowerCase().startsWith(name));
      return days[order] && (weekday < 0 || dateOf(days[order]).getDay() === weekday);
    }),
  );
  return agreeing.length === 1 ? agreeing[0] : undefined;
}

function settleDateOrder(job: Job, table: Table, column: Column): DateOrder {
  const dates = cellsIn(table, column).flatMap(({ line, cell }) => {
    const days = /^\d{4}-/.test(cell) ? undefined : readDate(cell)?.days;
    return days ? [{ line, cell, days }] : [];
  });
  const lastDay = dayOf(addYears(job.now, 2));
  const isInRange = (order: DateOrder): boolean => dates.every(({ days }) => (days[order] ?? '9') <= lastDay);
  const yearsIn = (order: DateOrder): number =>
    new Set(dates.map(({ days }) => days[order]?.slice(0, 4))).size;
  // `24-01-31` may start with its year. With slashes or dots that is thought of only when any other order
  // is out of range, or scatters the rows over more years.
  const mayStartWithYear =
    isInRange('year-first') &&
    (dates.some(({ cell }) => cell.includes('-')) ||
      DATE_ORDERS.slice(0, 2).every((order) => !isInRange(order) || yearsIn(order) > yearsIn('year-first')));
  const fitting = DATE_ORDERS.slice(0, mayStartWithYear ? 3 : 2).filter((order) =>
    dates.every(({ days }) => days[order]),
  );
  const orders = fitting.length > 0 ? fitting : DATE_ORDERS.slice(0, 2);
  const unclear = dates.find(
    ({ days }) => new Set(orders.map((order) => days[order]).filter(Boolean)).size > 1,
  );
  if (!unclear) return orders[0]!;
  const stated = orderInHeading(column.heading) ?? orderByWeekdays(dates, orders);
  const possible = orders.filter((order) => unclear.days[order]);
  const answer = ask(job, {
    id: 'date-order',
    text: `Which day is ${quoted(unclear.cell)} on line ${unclear.line}?`,
    options: possible.map((order) => ({
      value: order,
      label: format(dateOf(unclear.days[order]!), 'd MMMM yyyy'),
    })),
    answer: possible.find((order) => order === stated),
  });
  return (answer as DateOrder | undefined) ?? orders[0]!;
}

function settleScales(job: Job, table: Table, columns: Column[]): Conventions['scales'] {
  const rated = columns
    .filter(({ field }) => STAR_FIELDS.some((star) => star === field))
    .map((column) => {
      const scores = cellsIn(table, column).flatMap((found) => {
        const score = readScore(found.cell);
        return score ? [{ ...found, ...score }] : [];
      });
      const bare = scores.filter(({ outOf }) => !outOf);
      const high = bare.filter(({ value }) => value > 5);
      // In the journal's own columns, a few high numbers are slips and not another scale.
      const areSlips = hasOwnColumns(table) && high.length <= Math.max(1, bare.length / 10);
      const isHigh = (high.length > 0 && !areSlips) || scores.some(({ outOf = 5 }) => outOf !== 5);
      const stated = Number(/(?:\/|out of|\b[01] ?(?:[-–]|to)) ?([1-9]\d*)/i.exec(column.heading)?.[1]);
      return {
        column,
        stated,
        isHigh,
        example:
          high[0] ??
          bare.find(({ isDrawn }) => !isDrawn || scores.some((other) => other.isDrawn && other.outOf)),
        top: high.reduce((top, { value }) => Math.max(top, value), 5),
      };
    });
  const scales: Conventions['scales'] = {};
  let hasOtherScale = false;
  // Beside a column that is out of 10, one with only low numbers may be too.
  for (const { column, stated, isHigh, example, top } of rated.sort(
    (a, b) => Number(b.isHigh) - Number(a.isHigh),
  )) {
    const answer: string | undefined =
      !stated && example && (isHigh || hasOtherScale)
        ? ask(job, {
            id: `${column.field}-scale`,
            text: `${column.heading} is ${quoted(example.cell)} on line ${example.line}. What is it out of?`,
            options: ['5', '10', ...(top > 10 ? ['20', '100'] : [])].map((value) => ({
              value,
              label: `Out of ${value}`,
            })),
          })
        : undefined;
    scales[column.field] = stated || Number(answer ?? 5);
    hasOtherScale ||= !stated && Number(answer ?? 5) !== 5;
  }
  return scales;
}

function settleDurationUnit(job: Job, table: Table, column: Column | undefined): number {
  if (!column || /min/i.test(column.heading)) return 1;
  if (/hour|\bhrs?\b|\(h\)/i.test(column.heading)) return 60;
  const bare = cellsIn(table, column).filter(({ cell }) => (readNumber(cell) ?? 0) > 0);
  const small = bare.filter(({ cell }) => readNumber(cell)! <= 12);
  if (hasOwnColumns(table) || small.length <= bare.length / 2) return 1;
  const answer = ask(job, {
    id: 'duration-unit',
    text: `${column.heading} is ${quoted(small[0]!.cell)} on line ${small[0]!.line}. Is that hours or minutes?`,
    options: [
      { value: 'hours', label: 'Hours' },
      { value: 'minutes', label: 'Minutes' },
    ],
  });
  return answer === 'hours' ? 60 : 1;
}

/** People write `7:30` for an evening. One `19:30` or `07:30` shows that the column has 24 hours. */
function settleHalfOfDay(job: Job, times: { line: number; cell: string }[]): boolean {
  const unclear = times.find(({ cell }) => lacksHalfOfDay(cell) && /^\d\D/.test(cell));
  const has24Hours = times.some(({ cell }) => /^(0|1[3-9]|2[0-3])/.test(cell) && readTime(cell));
  if (!unclear || has24Hours) return false;
  const answer = ask(job, {
    id: 'half-of-day',
    text: `When is ${quoted(unclear.cell)} on line ${unclear.line}, and the times like it?`,
    options: [
      { value: 'pm', label: 'Afternoon or evening' },
      { value: 'am', label: 'Morning' },
    ],
  });
  return answer === 'pm';
}

export function settleConventions(job: Job, table: Table, columns: Column[]): Conventions {
  const columnOf = (wanted: Field): Column | undefined => columns.find(({ field }) => field === wanted);
  const times = cellsIn(table, columnOf('time'));
  const types = cellsIn(table, columnOf('kind'));
  return {
    dateOrder: settleDateOrder(job, table, columnOf('date')!),
    hasTimesInDates: cellsIn(table, columnOf('date')).some(({ cell }) => {
      const clock = !/^[\d-]+$/.test(cell) && readDate(cell)?.clock;
      return clock && readTime(clock)?.time !== '00:00';
    }),
    hasFractionTimes: times.filter(({ cell }) => readFractionOfDay(cell)).length > times.length / 2,
    hasEveningTimes: settleHalfOfDay(job, times),
    scales: settleScales(job, table, columns),
    durationUnit: settleDurationUnit(job, table, columnOf('duration')),
    hasFreeTypes:
      !hasOwnColumns(table) &&
      types.filter(({ cell }) => !readKind(cell)).length >
        Math.min(types.length / 2, Math.max(1, types.length / 10)),
  };
}
