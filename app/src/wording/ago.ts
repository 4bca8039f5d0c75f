import { plural, t } from '@lingui/core/macro';
import type { Day } from '@/domain/records';
import { DAYS_A_MONTH, daysBetween } from '@/domain/time';

/** "today", "9 days ago", "in 3 weeks": as it stands inside a sentence. Hermes has no Intl.RelativeTimeFormat. */
export function daysAgo(day: Day, today: Day): string {
  const since = daysBetween(day, today);
  const isPast = since > 0;
  const days = Math.abs(since);
  if (days === 0) return t`today`;
  if (days === 1) return isPast ? t`yesterday` : t`tomorrow`;
  if (days < 14) {
    return isPast
      ? plural(days, { one: '# day ago', other: '# days ago' })
      : plural(days, { one: 'in # day', other: 'in # days' });
  }
  if (days < 61) {
    const weeks = Math.floor(days / 7);
    return isPast
      ? plural(weeks, { one: '# week ago', other: '# weeks ago' })
      : plural(weeks, { one: 'in # week', other: 'in # weeks' });
  }
  if (days < 730) {
    const months = Math.floor(days / DAYS_A_MONTH);
    return isPast
      ? plural(months, { one: '# month ago', other: '# months ago' })
      : plural(months, { one: 'in # month', other: 'in # months' });
  }
  const years = Math.floor(days / 365);
  return isPast
    ? plural(years, { one: '# year ago', other: '# years ago' })
    : plural(years, { one: 'in # year', other: 'in # years' });
}
