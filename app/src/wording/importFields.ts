import { t } from '@lingui/core/macro';
import { CSV_COLUMNS } from '@/transfer/csvColumns';
import type { CsvField } from '@/transfer/csvColumns';
import type { Field } from '@/transfer/import/spreadsheet/fields';
import { justMe, someoneElse } from './activities';
import { NOTE_LABELS } from './importNames';

const FIELD_NAMES: Partial<Record<Field, () => string>> = {
  date: NOTE_LABELS.Date,
  time: () => t({ message: 'Time', comment: 'Of day' }),
  kind: () => t({ message: 'Type', comment: 'Date, sex or both' }),
  people: () => t`People`,
  place: NOTE_LABELS.Place,
  duration: () => t`Duration`,
  tags: () => t`Tags`,
  notes: () => t`Notes`,
  protection: NOTE_LABELS.Protection,
  overall: NOTE_LABELS.Overall,
  chemistry: NOTE_LABELS.Chemistry,
  satisfaction: NOTE_LABELS.Satisfaction,
  seeAgain: NOTE_LABELS['See again'],
  offset: () => t`Offset from UTC`,
  cancelled: () => t`Cancelled`,
  ratingNote: () => t`Rating note`,
  methods: NOTE_LABELS.Methods,
  solo: justMe,
  someoneElse,
  deletedPeople: () => t`Deleted people`,
  ratingSkipped: () => t`Rating skipped`,
  cost: () => t`Cost`,
  end: () => t`End time`,
  laterDate: () => t({ message: 'Another date', comment: 'A further column of calendar days' }),
  sex: () => t`Sex (yes or no)`,
  count: () => t`How many times`,
  middleName: () => t`Middle name`,
  surname: () => t`Last name`,
  nickname: NOTE_LABELS.Nickname,
  phone: NOTE_LABELS.Phone,
  email: NOTE_LABELS['E-mail'],
  birthday: NOTE_LABELS.Birthday,
  howMet: NOTE_LABELS['How you met'],
  status: () => t({ message: 'Status', comment: 'Of a contact: active, paused or ended' }),
  other: () => t`Notes, under its heading`,
  omitted: () => t`Leave out`,
};

/** A field that has no name here goes by its column's. */
export const fieldName = (field: Field): string =>
  FIELD_NAMES[field]?.() ?? CSV_COLUMNS[field as CsvField].heading;
