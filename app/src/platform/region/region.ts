import { getCalendars, getLocales } from 'expo-localization';
import type { Weekday } from '@/domain/time';

export interface Region {
  locale: string;
  weekStartsOn: Weekday;
  uses24Hours: boolean;
}

let known: Region | undefined;

function ask(): Region {
  const [{ firstWeekday, uses24hourClock }] = getCalendars();
  return {
    locale: getLocales()[0].languageTag,
    // expo-localization counts from 1 for Sunday.
    weekStartsOn: ((firstWeekday ?? 2) - 1) as Weekday,
    uses24Hours: uses24hourClock ?? true,
  };
}

export const region = (): Region => (known ??= ask());
