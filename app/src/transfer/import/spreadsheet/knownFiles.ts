import { fold } from '@/domain/text';
import type { Field } from './fields';

/** What another app's export means, where its headings alone would mislead. */
interface KnownFile {
  /** It is known by having all of these. */
  headings: string[];
  /** By heading: the field, and for a column of ticks what a tick says. */
  columns?: Record<string, [field: Field, tickedAs?: string]>;
  /** Columns that say nothing about a date or a person. */
  omitted?: RegExp;
  /** What its rows are. */
  rows?: 'typed' | 'people' | 'only';
  /** The heading of the column that says which rows count. */
  only?: string;
  /** A row with both Solo and Sex ticked is two activities. */
  soloIsApart?: boolean;
}

const DAYLIO: KnownFile = {
  headings: ['full date', 'mood', 'activities'],
  columns: { 'full date': ['date'], activities: ['tags'], 'note title': ['notes'] },
  omitted: /^(date|weekday)$/,
  rows: 'only',
  only: 'activities',
};

const DRIP: KnownFile = {
  headings: ['date', 'sex solo', 'sex partner'],
  columns: {
    date: ['date'],
    'sex partner': ['sex'],
    'sex solo': ['solo'],
    'sex note': ['notes'],
    'sex none': ['protection', 'no'],
    'sex condom': ['protection', 'condom'],
    'sex pill': ['methods', 'pill'],
    'sex iud': ['methods', 'IUD'],
    'sex patch': ['methods', 'ring or patch'],
    'sex ring': ['methods', 'ring or patch'],
    'sex implant': ['methods', 'implant or injection'],
    'sex diaphragm': ['methods', 'diaphragm'],
    'sex other': ['methods', 'other'],
  },
  omitted: /./,
  rows: 'typed',
  soloIsApart: true,
};

const GOOGLE_CONTACTS = {
  headings: ['birthday', 'phone 1 value'],
  omitted: /\d (label|type)$|^(labels|group membership|photo|file as)$|yomi|phonetic/,
  rows: 'people',
} satisfies KnownFile;

/** Before 2024 it had the whole name beside its parts. */
const OLDER_GOOGLE_CONTACTS: KnownFile = {
  ...GOOGLE_CONTACTS,
  headings: ['name', 'given name', 'family name'],
  omitted: new RegExp(`${GOOGLE_CONTACTS.omitted.source}|^(given|additional|family) name$`),
};

const OUTLOOK: KnownFile = {
  headings: ['mobile phone', 'e mail address'],
  omitted: /^(gender|priority|private|sensitivity|initials|title)$|^e mail.* (type|display name)$/,
  rows: 'people',
};

/** Alone, `Nom` is the whole name. */
const FRENCH_NAMES: KnownFile = { headings: ['prenom', 'nom'], columns: { nom: ['surname'] } };

const KNOWN_FILES: KnownFile[] = [
  DAYLIO,
  DRIP,
  OLDER_GOOGLE_CONTACTS,
  GOOGLE_CONTACTS,
  OUTLOOK,
  FRENCH_NAMES,
];

/** A heading as these tables spell it: in lower case, with no accents and a space for any punctuation. */
export const plainHeading = (heading: string): string =>
  fold(heading)
    .replace(/[^a-z\d]+/g, ' ')
    .trim();

export function knownFileOf(headings: string[]): KnownFile | undefined {
  const plain = headings.map(plainHeading);
  return KNOWN_FILES.find((known) => known.headings.every((heading) => plain.includes(heading)));
}
