import { fold } from '@/domain/text';
import { CSV_COLUMNS } from '@/transfer/csvColumns';

export interface Row {
  line: number;
  cells: string[];
}

export interface Sheet {
  name: string;
  rows: Row[];
}

export const MOST_COLUMNS = 256;

/** What people's own spreadsheets have, beside the journal's columns. */
const OTHER_COLUMNS = {
  end: { heading: 'End time', alsoHeaded: 'end, ends, ended, until, finish' },
  sex: { heading: 'Sex', alsoHeaded: 'had sex, slept together, hookup, hooked up, intimate, intimacy' },
  surname: {
    heading: 'Last name',
    alsoHeaded: 'surname, family name, nachname, nom de famille, apellido, apellidos, cognome, achternaam',
  },
};

const HEADED = { ...CSV_COLUMNS, ...OTHER_COLUMNS };

export type Field = keyof typeof HEADED | 'other' | 'omitted';

export const FIELD_CHOICES: { value: Field; label: string }[] = [
  ...Object.entries(HEADED).map(([value, { heading }]) => ({ value: value as Field, label: heading })),
  { value: 'other', label: 'Notes, under its heading' },
  { value: 'omitted', label: 'Leave out' },
];

export interface Column {
  /** Its key in the answers. */
  id: string;
  index: number;
  heading: string;
  example: string;
  field: Field;
}

export interface Match {
  field: Field;
  /** Lower is likelier. */
  rank: number;
}

const MATCHES = new Map<string, Match[]>();
for (const [field, { heading, alsoHeaded }] of Object.entries(HEADED)) {
  [heading, ...alsoHeaded.split(', ')].map(fold).forEach((words, rank) => {
    if (words) MATCHES.set(words, [...(MATCHES.get(words) ?? []), { field: field as Field, rank }]);
  });
}

/** `Rating (out of 10)`, `Partner 2` and `startDate` as `rating`, `partner` and `start date`. */
const wordsOf = (heading: string): string =>
  fold(heading.replace(/([a-z])([A-Z])/g, '$1 $2'))
    .replace(/[([].*|out of|'s\b|\b[dmy]{1,4}([/.-][dmy]{1,4}){2}|hh:mm/g, ' ')
    .replace(/[\s!-@[-`{-~–—★☆⭐]+/g, ' ')
    .replace(/ (and|to)(?= |$)/g, '')
    .trim();

/** The fields that a heading may mean. */
export function matchesOf(heading: string): Match[] {
  if (heading.length > 80) return [];
  const words = wordsOf(heading);
  const core = words
    .replace(/^((my|their|the|date|activity|event|of) )+/, '')
    .replace(
      / (name|names|rating|score|level|used|of (date|activity|event|meeting)|(in )?(minutes|mins?|hours|hrs))$/,
      '',
    );
  // `Place rating` rates the place, and is not one.
  const isRating = / (rating|score)$/.test(words);
  const loose = (MATCHES.get(core) ?? []).filter(
    ({ field }) => !isRating || /overall|chemistry|satisfaction/.test(field),
  );
  return MATCHES.get(words) ?? loose.map(({ field, rank }) => ({ field, rank: rank + 0.5 }));
}

export const fieldsNamedIn = (cells: string[]): number =>
  new Set(cells.slice(0, MOST_COLUMNS).flatMap((cell) => matchesOf(cell)[0]?.field ?? [])).size;
