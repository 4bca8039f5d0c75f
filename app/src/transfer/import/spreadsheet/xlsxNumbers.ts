const MINUTES_A_DAY = 1440;
/** 1 January 1970, in the days that a spreadsheet counts. */
const UNIX_EPOCH = 25_569;
const DAYS_FROM_1900_TO_1904 = 1462;

const DATE_FORMAT_IDS = [14, 15, 16, 17, 27, 28, 29, 30, 31, 36, 50, 51, 54, 57, 58];
const TIME_FORMAT_IDS = [18, 19, 20, 21, 32, 33, 45, 46, 47];

/** The formats that a workbook uses by number alone. Only what kind of value they show matters here. */
export const BUILT_IN_FORMATS: [number, string][] = [
  ...DATE_FORMAT_IDS.map((id): [number, string] => [id, 'yyyy-mm-dd']),
  ...TIME_FORMAT_IDS.map((id): [number, string] => [id, 'h:mm']),
  [22, 'yyyy-mm-dd h:mm'],
  [9, '0%'],
  [10, '0%'],
];

const clockOf = (minutes: number): string =>
  `${String(Math.floor(minutes / 60)).padStart(2, '0')}:${String(minutes % 60).padStart(2, '0')}`;

// Whole seconds first, since 20:30 is stored as a fraction just under it.
const minutesIn = (days: number): number => Math.floor(Math.round(days * MINUTES_A_DAY * 60) / 60);

/** A fraction of a day as `HH:MM`. */
export const clockOfSerial = (days: number): string => clockOf(minutesIn(days));

/** A spreadsheet's count of days as `YYYY-MM-DD`, with its time unless that is midnight. */
export function dateOfSerial(days: number): string {
  const stamp = new Date(minutesIn(days - UNIX_EPOCH) * 60_000).toISOString();
  return `${stamp.slice(0, 10)} ${stamp.slice(11, 16)}`.replace(' 00:00', '');
}

/** Excel allows no longer a format. */
const LONGEST_FORMAT = 255;

/** A number format without its words, colours and region. */
export const withoutLiterals = (format: string): string =>
  format.slice(0, LONGEST_FORMAT).replace(/"[^"]*"|\\.|\[(?![hms]+\])[^[\]]*\]|General/gi, '');

/** A workbook stores dates and times as plain numbers. Only the cell's format tells them apart. */
export function shownAs(value: number, code: string, countsFrom1904: boolean): string {
  if (value >= 0 && value < 1_000_000) {
    const isTime = /[hs]/i.test(code);
    const isDate = /[yd]/i.test(code) || (isTime && value > 366);
    if (isDate && value >= 1) return dateOfSerial(value + (countsFrom1904 ? DAYS_FROM_1900_TO_1904 : 0));
    if (isDate || isTime) return clockOfSerial(value);
  }
  return code.includes('%')
    ? `${Number((value * 100).toPrecision(12))}%`
    : String(Number(value.toPrecision(15)));
}
