import type { Weekday } from '@/domain/time';
import type { Region } from './region';

interface WeekInfo {
  /** From 1 for Monday to 7 for Sunday. */
  firstDay: number;
}

let known: Region | undefined;

// expo-localization's web half never knows the first day of the week.
function ask(): Region {
  // A Linux browser may report a tag such as en-US@posix, which Intl refuses.
  const locale = navigator.language.replace(/@.*/, '');
  const details: Intl.Locale & { getWeekInfo?: () => WeekInfo } = new Intl.Locale(locale);
  return {
    locale,
    weekStartsOn: ((details.getWeekInfo?.().firstDay ?? 1) % 7) as Weekday,
    uses24Hours: !new Intl.DateTimeFormat(locale, { hour: 'numeric' }).resolvedOptions().hour12,
  };
}

export const region = (): Region => (known ??= ask());
