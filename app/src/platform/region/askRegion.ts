import { getCalendars, getLocales } from 'expo-localization';
import type { Weekday } from '@/domain/time';
import type { Region } from './region';

export function askRegion(): Region {
  const [{ firstWeekday, uses24hourClock, timeZone }] = getCalendars();
  return {
    locale: getLocales()[0].languageTag,
    languages: getLocales().map(({ languageTag }) => languageTag),
    // expo-localization counts from 1 for Sunday.
    weekStartsOn: ((firstWeekday ?? 2) - 1) as Weekday,
    uses24Hours: uses24hourClock ?? true,
    timeZone,
  };
}
