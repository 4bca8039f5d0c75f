import { ask, optionsOf } from '../questions';
import type { Example } from '../questions';
import { excerpt, type FilePass } from '../reading';
import { settleDateOrder, type DatedCell } from './dateOrder';
import type { DateOrder, WrittenDate } from './dates';
import type { Column, Field } from './fields';
import { settleScales, type Scales } from './scales';
import { rowsWith, distinctIn, type Distinct, type Table } from './table';
import { lacksHalfOfDay, readFractionOfDay, readNumber, readTime } from './times';

// What a single cell cannot say is settled by its whole column, or else asked.

export interface Conventions {
  dateOrder: DateOrder;
  /** False when every date ends in midnight, which is how programs write a day with no time. */
  hasTimesInDates: boolean;
  /** The times are a spreadsheet's fractions of a day. */
  hasFractionTimes: boolean;
  /** A time such as `7:30` is after noon. */
  hasEveningTimes: boolean;
  scales: Scales;
  /** A bare duration up to this is in hours. */
  mostHours: number;
}

const exampleOf = (heading: string, { cell, line }: Distinct): Example => ({
  heading,
  cell: excerpt(cell),
  line,
});

/** People write `2` for hours and `90` for minutes in one column. */
function settleHours(pass: FilePass, table: Table, column: Column | undefined): number {
  if (!column || table.hasOwnColumns || /min/i.test(column.heading)) return 0;
  if (/hour|\bhrs?\b|\(h\)/i.test(column.heading)) return Infinity;
  const bare = distinctIn(table.rows, column).filter(({ cell }) => (readNumber(cell) ?? 0) > 0);
  const small = bare.filter(({ cell }) => readNumber(cell)! <= 12);
  if (small.length === 0) return 0;
  const areRare =
    rowsWith(small) * 2 < rowsWith(bare) &&
    small.every(({ cell }) => Number.isInteger(readNumber(cell)) && readNumber(cell)! >= 5);
  const answer = ask(pass, {
    id: 'duration-unit',
    topic: 'durationUnit',
    example: exampleOf(column.heading, small[0]!),
    options: optionsOf('hours', 'minutes'),
    answer: areRare ? 'minutes' : undefined,
  });
  if (answer !== 'hours') return 0;
  return bare.some(({ cell }) => readNumber(cell)! > 24) ? 12 : 24;
}

/** So many times past noon show a program's 24-hour clock, where one `19:00` may be typed beside `7:30`. */
const ENOUGH_LATE_TIMES = 20;

function settleHalfOfDay(pass: FilePass, table: Table, times: Distinct[]): boolean {
  const unclear = times.filter(({ cell }) => lacksHalfOfDay(cell));
  const unpadded = unclear.find(({ cell }) => /^\d\D/.test(cell));
  const late = rowsWith(times.filter(({ cell }) => /^(1[3-9]|2[0-3])\D/.test(cell)));
  const isPadded = times.some(({ cell }) => /^0\d[:.]/.test(cell));
  if (unclear.length === 0 || (!unpadded && (isPadded || table.hasOwnColumns))) return false;
  const answer = ask(pass, {
    id: 'half-of-day',
    topic: 'halfOfDay',
    example: exampleOf('', unpadded ?? unclear[0]!),
    options: optionsOf('pm', 'am'),
    answer: late >= Math.max(unpadded ? ENOUGH_LATE_TIMES : 1, rowsWith(unclear)) ? 'am' : undefined,
  });
  return answer === 'pm';
}

/** The different dates in some columns. */
export const datesIn = (
  table: Table,
  columns: Pick<Column, 'index'>[],
  dateIn: (cell: string) => WrittenDate | undefined,
): (DatedCell & Distinct)[] =>
  columns
    .flatMap((column) => distinctIn(table.rows, column))
    .flatMap(({ cell, line, count }) => {
      const date = dateIn(cell);
      return date ? { cell, line, count, days: date.days, clock: date.clock } : [];
    });

export function settleConventions(
  pass: FilePass,
  table: Table,
  columns: Column[],
  dateIn: (cell: string) => WrittenDate | undefined,
): Conventions {
  const columnsOf = (...fields: Field[]): Column[] => columns.filter(({ field }) => fields.includes(field));
  const dated = columnsOf('date', 'laterDate', 'birthday');
  const dates = datesIn(table, dated, dateIn);
  const times = distinctIn(table.rows, columnsOf('time')[0]);
  const clocks = dates.filter(({ clock }) => clock).map((date) => ({ ...date, cell: date.clock }));
  return {
    dateOrder: settleDateOrder(pass, dated[0]?.heading ?? '', dates, columnsOf('date').length > 0),
    hasTimesInDates: clocks.some(({ cell }) => readTime(cell)?.time !== '00:00'),
    hasFractionTimes: rowsWith(times.filter(({ cell }) => readFractionOfDay(cell))) > rowsWith(times) / 2,
    hasEveningTimes: settleHalfOfDay(pass, table, times.length > 0 ? times : clocks),
    scales: settleScales(pass, table, columns),
    mostHours: settleHours(pass, table, columnsOf('duration')[0]),
  };
}
