import type { ContactValues } from '@/domain/records';
import { fold } from '@/domain/text';
import { CSV_COLUMNS } from '@/transfer/csvColumns';
import { MOST_COLUMNS } from '../limits';

/** What people's own spreadsheets have, beside the journal's columns. */
const OTHER_COLUMNS = {
  end: { heading: 'End time', alsoHeaded: 'end, ends, ended, until, finish' },
  laterDate: { heading: '', alsoHeaded: '' },
  sex: {
    heading: 'Sex',
    alsoHeaded:
      'had sex, did you have sex, did we have sex, slept together, hookup, hooked up, intimate, intimacy',
  },
  count: {
    heading: 'Times',
    alsoHeaded: 'count, how many, how many times, number of times, anzahl, veces, fois',
  },
  middleName: { heading: 'Middle name', alsoHeaded: 'additional name, weitere vornamen' },
  surname: {
    heading: 'Last name',
    alsoHeaded:
      'surname, family name, nachname, nom de famille, apellido, apellidos, cognome, sobrenome, achternaam',
  },
};

/** What a row can say about its person. */
const CONTACT_COLUMNS: Record<Exclude<keyof ContactValues, 'name' | 'notes'>, typeof OTHER_COLUMNS.end> = {
  nickname: { heading: 'Nickname', alsoHeaded: 'spitzname, surnom, apodo, apelido' },
  phone: {
    heading: 'Mobile',
    alsoHeaded:
      'mobile phone, cell, cell phone, phone, phone value, phone number, telephone, tel, primary phone, home phone, business phone, other phone, mobiltelefon, handy, telefon, telefon privat, tel mobile, portable, telefono movil, movil, telefono, celular, telefone, 携帯電話, 電話',
  },
  email: {
    heading: 'E mail',
    alsoHeaded:
      'email, e mail value, e mail address, email address, mail, e mail adresse, adresse de messagerie, correo electronico, direccion de correo electronico, メール',
  },
  birthday: {
    heading: 'Birthday',
    alsoHeaded:
      'date of birth, birth date, birthdate, dob, born, geburtstag, geburtsdatum, anniversaire, date de naissance, cumpleanos, fecha de nacimiento, aniversario, 誕生日',
  },
  howMet: {
    heading: 'How we met',
    alsoHeaded:
      'how you met, how met, how did you meet, where we met, met on, met via, met through, app, dating app, platform',
  },
  status: { heading: 'Status', alsoHeaded: '' },
};

export const CONTACT_FIELDS = Object.keys(CONTACT_COLUMNS) as Field[];

const HEADED = { ...CSV_COLUMNS, ...OTHER_COLUMNS, ...CONTACT_COLUMNS };

/** `other` goes into the notes under its heading. */
export type Field = keyof typeof HEADED | 'other' | 'omitted';

export const FIELDS = [...Object.keys(HEADED), 'other', 'omitted'] as Field[];

export interface Column {
  /** Its key in the answers. */
  id: string;
  index: number;
  heading: string;
  example: string;
  field: Field;
  /** For a column of ticks: what a ticked cell says. */
  tickedAs?: string;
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

/** `1st date`, `Second date` or `Date 3`. */
export const isNumberedDate = (heading: string): boolean =>
  /^(\d\d?(st|nd|rd|th|\.)?|first|second|third|fourth|fifth) date$|^date ?#?\d\d?$/i.test(heading);
