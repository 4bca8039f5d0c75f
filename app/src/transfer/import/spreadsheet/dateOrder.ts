import { dayOf, shiftMonths, wallOf } from '@/domain/time';
import { ask } from '../questions';
import { excerpt, type FilePass } from '../reading';
import { DATE_ORDERS, type DateOrder, type WrittenDate } from './dates';
import type { Distinct } from './table';

export type DatedCell = Pick<Distinct, 'cell' | 'line'> & Pick<WrittenDate, 'days' | 'clock'>;

const WEEKDAYS = ['sun', 'mon', 'tue', 'wed', 'thu', 'fri', 'sat'];

function orderInHeading(heading: string): DateOrder | undefined {
  const first = /\b(d|m|y)\1*[/. -](?:d+|m+)[/. -][dy]+\b/i.exec(heading)?.[1]?.toLowerCase();
  return DATE_ORDERS.find((order) => order[0] === first);
}

/** The only order in which every `Sat 3/2/2024` falls on its weekday. */
function orderByWeekdays(dates: DatedCell[], orders: DateOrder[]): DateOrder | undefined {
  const agreeing = orders.filter((order) =>
    dates.every(({ cell, days }) => {
      const weekday = WEEKDAYS.findIndex((name) => cell.toLowerCase().startsWith(name));
      return days[order] && (weekday < 0 || new Date(wallOf(days[order])).getUTCDay() === weekday);
    }),
  );
  return agreeing.length === 1 ? agreeing[0] : undefined;
}

/** Whether `3/4/2022` is in March or April: settled by the other cells, or else asked. */
export function settleDateOrder(
  pass: FilePass,
  heading: string,
  cells: DatedCell[],
  mayStartWithYear = true,
): DateOrder {
  const dates = cells.filter(({ cell }) => !/^\d{4}-/.test(cell));
  const lastDay = shiftMonths(dayOf(pass.now), 24);
  const isInRange = (order: DateOrder): boolean => dates.every(({ days }) => (days[order] ?? '9') <= lastDay);
  const yearsIn = (order: DateOrder): number =>
    new Set(dates.map(({ days }) => days[order]?.slice(0, 4))).size;
  // `24-01-31` may start with its year. With slashes or dots that is thought of only when any other order
  // is out of range, or scatters the rows over more years.
  const triesYear =
    mayStartWithYear &&
    isInRange('year-first') &&
    (dates.some(({ cell }) => cell.includes('-')) ||
      DATE_ORDERS.slice(0, 2).every((order) => !isInRange(order) || yearsIn(order) > yearsIn('year-first')));
  const fitting = DATE_ORDERS.slice(0, triesYear ? 3 : 2).filter((order) =>
    dates.every(({ days }) => days[order]),
  );
  const orders = fitting.length > 0 ? fitting : DATE_ORDERS.slice(0, 2);
  const unclear = dates.find(
    ({ days }) => new Set(orders.map((order) => days[order]).filter(Boolean)).size > 1,
  );
  if (!unclear) return orders[0]!;
  const stated = orderInHeading(heading) ?? orderByWeekdays(dates, orders);
  const possible = orders.filter((order) => unclear.days[order]);
  const answer = ask(pass, {
    id: 'date-order',
    topic: 'dateOrder',
    example: { heading, cell: excerpt(unclear.cell), line: unclear.line },
    options: possible.map((order) => ({ value: order, day: unclear.days[order] })),
    answer: possible.find((order) => order === stated),
  });
  return (answer as DateOrder | undefined) ?? orders[0]!;
}

export const dayIn = (date: Pick<WrittenDate, 'days'> | undefined, order: DateOrder): string | undefined =>
  date && (date.days[order] ?? date.days['day-first'] ?? date.days['month-first']);
