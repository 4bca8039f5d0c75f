import type { Weekday } from '@/domain/time';
import type { Region } from './region';

interface WeekInfo {
  /** From 1 for Monday to 7 for Sunday. */
  firstDay: number;
}

// expo-localization's web half never knows the first day of the week.
export function askRegion(): Region {
  // A Linux browser may report a tag such as en-US@posix, which Intl refuses.
  const locale = navigator.language.replace(/@.*/, '');
  const details: Intl.Locale & { getWeekInfo?: () => WeekInfo } = new Intl.Locale(locale);
  return {
    locale,
    languages: [locale, ...navigator.languages],
    weekStartsOn: ((details.getWeekInfo?.().firstDay ?? 1) % 7) as Weekday,
    uses24Hours: !new Intl.DateTimeFormat(locale, { hour: 'numeric' }).resolvedOptions().hour12,
    timeZone: null,
  };
}
