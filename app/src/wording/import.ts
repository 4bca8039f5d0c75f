import { plural, t } from '@lingui/core/macro';
import type { AddingProblems } from '@/journal/imports/problems';
import type { Counted, SizeLimit } from '@/transfer/import/limits';
import type {
  Expected,
  FileProblems,
  ImportProblems,
  Remarks,
  SkipReasons,
} from '@/transfer/import/problems';
import { noteLabel } from './importNames';
import { formatNumber } from './numbers';
import type { Words } from './words';

const TOO_LARGE: Record<SizeLimit, (most: string, size: string) => string> = {
  spreadsheet: (most, size) =>
    t`A spreadsheet can be up to ${most} MB, and this is ${size} MB. Export a smaller part.`,
  sheet: (most, size) =>
    t`A workbook’s sheets can be up to ${most} MB unpacked, and these are ${size} MB. Export a smaller part.`,
  contacts: (most, size) =>
    t`A contacts file can be up to ${most} MB, and this is ${size} MB. Export a smaller part.`,
  calendar: (most, size) =>
    t`A calendar can be up to ${most} MB, and this is ${size} MB. Export a smaller part.`,
  health: (most, size) =>
    t`A Health export can be up to ${most} MB, and this is ${size} MB. Export a smaller part.`,
};

const TOO_MANY: Record<Counted, (most: string) => string> = {
  rows: (most) => t`This file has more than ${most} rows. Export a smaller part.`,
  activities: (most) => t`This file has more than ${most} activities. Export a smaller part.`,
  cards: (most) => t`This file has more than ${most} contacts. Export a smaller part.`,
  faults: (most) => t`This file has more than ${most} entries that cannot be read. Export it again.`,
};

const FILE_WORDS: Words<keyof FileProblems | keyof AddingProblems> = {
  emptyFile: () => t`This file is empty. Export it again.`,
  unknownFile: () =>
    t`This is not a file that Import reads. Choose a spreadsheet (.csv, .tsv or .xlsx), contacts (.vcf), a calendar (.ics) or an Apple Health export. A backup opens with Restore.`,
  uselessZip: () =>
    t`This file holds nothing that Import reads. Choose a spreadsheet (.csv, .tsv or .xlsx), contacts (.vcf), a calendar (.ics) or an Apple Health export.`,
  wrongHealthPart: () => t`This part of a Health export has no activities. Choose export.zip or export.xml.`,
  oldExcelFile: () =>
    t`This is an older or locked Excel file. Save it as .xlsx or CSV without a password, then choose that.`,
  otherSpreadsheet: () =>
    t`This kind of spreadsheet is not read. Save it as .xlsx or CSV without a password, then choose that.`,
  damagedZip: () => t`This file is damaged or cut short. Export or download it again.`,
  lockedZip: () => t`This zip is locked with a password. Unpack it first, then choose the file inside.`,
  unusualZip: () =>
    t`This zip is packed in a way that Import does not read. Unpack it first, then choose the file inside.`,
  damagedWorkbook: () => t`This workbook is damaged. Open it and save it again.`,
  noDates: () => t`No dates were found in this file. It needs a column of dates, such as 2024-01-31.`,
  noRows: () => t`This spreadsheet has column names, but no rows under them.`,
  tooManyCells: () => t`This spreadsheet has too many cells. Delete the columns that you do not need.`,
  noEvents: () => t`This calendar has no events in it.`,
  tooManyRepeats: () => t`This calendar has too many repeats. Export a smaller part.`,
  noSexInHealth: () => t`This Health export has no sexual activity in it, so there is nothing to add.`,
  healthCutShort: () => t`This Health export is cut short, so records may be missing. Export it again.`,
  fileTooLarge: ({ kind, mostMegabytes, megabytes }) =>
    TOO_LARGE[kind](formatNumber(mostMegabytes), formatNumber(megabytes)),
  tooManyRecords: ({ counted, most }) => TOO_MANY[counted](formatNumber(most)),
  tooManyColumns: ({ most }) => t`A spreadsheet can have up to ${most} columns. Delete some.`,
  whoIsThis: ({ name }) => t`Choose which contact ${name} is.`,
  importIsGone: () => t`That file has already been taken out.`,
};

const SKIP_WORDS: Words<keyof SkipReasons> = {
  badRecord({ record, cause }, say) {
    const why = say(cause);
    return t({
      message: `“${record}”: ${why}`,
      comment: 'The name of a record in a file, and why it is skipped',
    });
  },
  rowHasNoDate: () => t`This row has no date.`,
  rowHasNoName: () => t`This row has no name, e-mail or phone.`,
  rowAboveHeader: () => t`This row is above the column names.`,
  rowTooWide: () =>
    t`This row has more cells than there are columns. Put quotes around a text that holds the separator.`,
  damagedRecord: () => t`This record is damaged.`,
  cardHasNoName: () => t`This card has no name, e-mail or phone.`,
  cardCutShort: () => t`This card is cut short.`,
  eventCutShort: () => t`This event is cut short.`,
  eventHasNoStart: () => t`This event has no start.`,
  cellIsNoDate: ({ cell }) => t`“${cell}” is not a date.`,
  dateHasNoYear: ({ cell }) =>
    t`The date “${cell}” has no year. Show the years in your spreadsheet, and save it again.`,
  dateIsNoDay: ({ cell }) => t`The date “${cell}” is not a real day with its month and year.`,
  cellIsNoTime: ({ cell }) => t`“${cell}” is not a real time.`,
  timeInDateUnread: ({ cell }) => t`The time in “${cell}” cannot be read.`,
  unknownKind: ({ cell }) =>
    t({
      message: `The type “${cell}” is not date, sex or both.`,
      comment: 'Keep “date”, “sex” and “both” in English: they are what the file must say',
    }),
  notAStart: ({ cell }) => t`The start “${cell}” is not a date.`,
  notARepeatDate: ({ cell }) => t`“${cell}” among its repeats is not a date.`,
  unusualRepeat: ({ cell }) =>
    t`Only the first is read, because the repeat “${cell}” is not a daily, weekly, monthly or yearly one.`,
  offItsScale: ({ heading, cell, outOf }) => t`${heading} is “${cell}”, and must be from 1 to ${outOf}.`,
  notACount: ({ heading, cell, most }) =>
    t`${heading} is “${cell}”, and must be a whole number up to ${most}.`,
  notAsExported: ({ heading, cell }) => t`${heading} is “${cell}”, which is not how Export writes it.`,
};

const UNREAD: Record<Expected, (heading: string, cell: string) => string> = {
  time: (heading, cell) => t`${heading} “${cell}” is not a clear time of day, so it is kept in the notes.`,
  end: (heading, cell) =>
    t`${heading} “${cell}” is not the end of a clear start, so it is kept in the notes.`,
  offset: (heading, cell) => t`${heading} “${cell}” is not an offset from UTC, so it is kept in the notes.`,
  kind: (heading, cell) => t`${heading} “${cell}” is not a date, sex or both, so it is kept in the notes.`,
  answer: (heading, cell) => t`${heading} “${cell}” is not yes or no, so it is kept in the notes.`,
  rating: (heading, cell) => t`${heading} “${cell}” is not a rating, so it is kept in the notes.`,
  duration: (heading, cell) => t`${heading} “${cell}” is not a duration, so it is kept in the notes.`,
  value: (heading, cell) => t`${heading} “${cell}” cannot be read, so it is kept in the notes.`,
};

const REMARK_WORDS: Words<keyof Remarks> = {
  cellUnread: ({ expected, heading, cell }) => UNREAD[expected](heading, cell),
  detailUnfit({ label, cell }) {
    const detail = noteLabel(label);
    return t`${detail} “${cell}” is too long or not valid, so it is kept in the notes.`;
  },
  durationOutOfRange: ({ minutes }) =>
    t`The duration of ${plural(minutes, { one: '# minute', other: '# minutes' })} is outside 1 to 1,440, so it is left empty.`,
  ratingRounded: ({ heading, value, outOf, stars }) =>
    t`${heading} ${value}/${outOf} becomes ${stars} of 5 stars.`,
  ratingOfPlan: () => t`A planned activity takes no rating, so it is kept in the notes.`,
  ratingLacksOverall: () => t`This rating has no overall score, so it is kept in the notes.`,
  satisfactionOfDate: () => t`A plain date takes no satisfaction, so it is kept in the notes.`,
  protectionOfDate: () => t`A plain date takes no protection, so it is kept in the notes.`,
  soloWithPeople: () => t`It is marked as solo but names someone, so it is added with them.`,
  otherCurrency: ({ cell }) =>
    t`“${cell}” is not in your journal’s currency. The amount is added as it is, and the notes keep its sign.`,
  lastsSeveralDays: () => t`It lasts several days, and is put on the first.`,
  photoIsALink: () => t`The photo is only a link, so it is kept in the notes.`,
  photoIsDamaged: () => t`A photo is damaged, so it is left out.`,
  unknownZone: ({ cell }) => t`The zone “${cell}” is unknown, so the time is taken as written.`,
  zoneByOffset: ({ cell }) =>
    t`The zone “${cell}” is known only by its offset, so summer time is not counted.`,
};

export const IMPORT_WORDS: Words<keyof ImportProblems> = { ...FILE_WORDS, ...SKIP_WORDS, ...REMARK_WORDS };
