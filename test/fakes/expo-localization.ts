import { device } from '../support/device';

export const getLocales = () => [
  {
    languageTag: device.locale,
    languageCode: device.locale.split('-')[0],
    regionCode: device.locale.split('-')[1],
  },
];

export const getCalendars = () => [
  {
    uses24hourClock: device.uses24Hours,
    firstWeekday: 1,
    timeZone: device.timeZone ?? new Intl.DateTimeFormat().resolvedOptions().timeZone,
  },
];
