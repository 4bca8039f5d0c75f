import { i18n } from '@lingui/core';
import { plural, t } from '@lingui/core/macro';
import type { Day } from '@/domain/records';
import type { DayMark, DayMarks } from '@/journal/activities/month';
import { formatDay } from '@/ui/dates';
import { formatNumber } from '@/wording/numbers';
import { withCommas } from '@/wording/lists';

export const birthdayOf = (name: string): string => t`${name}’s birthday`;

export const healthTest = (): string =>
  t({ message: 'Health test', comment: 'For sexually transmitted infections' });

function markInWords({ kind, planned, count }: DayMark): string {
  if (kind === 'date') {
    return planned
      ? plural(count, { 1: 'planned date', other: '# planned dates' })
      : plural(count, { 1: 'date', other: '# dates' });
  }
  if (kind === 'sex') {
    return planned
      ? plural(count, { 1: 'planned sex', other: 'planned sex # times' })
      : plural(count, { 1: 'sex', other: 'sex # times' });
  }
  return planned
    ? plural(count, { 1: 'planned date with sex', other: '# planned dates with sex' })
    : plural(count, { 1: 'date with sex', other: '# dates with sex' });
}

const said = new Map<string, string>();

/** A busy month repeats a handful of these a hundred times. */
function rememberedWords(mark: DayMark): string {
  const key = `${i18n.locale} ${mark.kind} ${mark.planned} ${mark.count}`;
  if (!said.has(key)) said.set(key, markInWords(mark));
  return said.get(key)!;
}

/** All that a day's cell shows, for a screen reader. */
export function dayInWords(
  day: Day,
  { marks, people, birthdays, testIds }: DayMarks,
  discreet: boolean,
): string {
  const count = marks.reduce((sum, mark) => sum + mark.count, 0);
  const parts = [
    formatDay(day, 'full'),
    ...people.map(({ name }) => name),
    ...(discreet
      ? [count > 0 && plural(count, { one: '# activity', other: '# activities' })]
      : marks.map(rememberedWords)),
    ...birthdays.map(({ name }) => birthdayOf(name)),
    !discreet && testIds.length > 0 && healthTest(),
  ];
  return withCommas(parts.filter((part) => part !== false));
}

/** The first person's first name, and how many others. */
export function whoInBrief({ people }: DayMarks): string {
  const name = people[0]?.name.split(' ')[0] ?? '';
  return people.length > 1 ? `${name} +${formatNumber(people.length - 1)}` : name;
}
