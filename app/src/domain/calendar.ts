import { eachWeekOfInterval } from 'date-fns/eachWeekOfInterval';
import { endOfMonth } from 'date-fns/endOfMonth';
import type { Day } from './records';
import { dateOf, dayOf, shiftDay, shiftMonths } from './time';
import type { Weekday } from './time';

/** `YYYY-MM`. */
export type Month = string;

export const monthOf = (day: Day): Month => day.slice(0, 7);

export const shiftMonth = (month: Month, months: number): Month =>
  monthOf(shiftMonths(`${month}-01`, months));

export const daysOfMonth = (month: Month): { from: Day; to: Day } => ({
  from: `${month}-01`,
  to: dayOf(endOfMonth(dateOf(`${month}-01`))),
});

/** The whole weeks that a month touches, seven days each. */
export function weeksOf(month: Month, weekStartsOn: Weekday): Day[][] {
  const { from, to } = daysOfMonth(month);
  return eachWeekOfInterval({ start: dateOf(from), end: dateOf(to) }, { weekStartsOn }).map((first) =>
    Array.from({ length: 7 }, (_, index) => shiftDay(dayOf(first), index)),
  );
}

/** The day on which a new activity starts while a month is shown with no day chosen. */
export const firstDayToOffer = (month: Month, today: Day): Day =>
  monthOf(today) === month ? today : `${month}-01`;
