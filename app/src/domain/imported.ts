import type { Problem } from './failure';
import type { Field, Fields } from './fields';
import { ACTIVITY, RATING } from './records';
import type { ActivityValues, ContactValues, NoteValues, RatingValues, TestValues } from './records';
import { nameKey } from './text';

/** What Export writes of a record beside its values. */
export interface Identity {
  id: string;
  changedAt: number;
}

/** What every reader of a file says about a record, besides its values. */
export interface FromFile {
  line: number;
  /** The same text whenever the same row, card or event is read. Its hash starts the record's fingerprint. */
  source: string;
  /** What it was read to hold, which stays the same when another program saves the file again. */
  meaning?: string;
  /** What stays the same when the record is changed in its file, such as an event's UID. */
  anchor?: string;
  identity?: Identity;
  /** What could not be stored as the file had it, and what became of that. */
  remarks: Problem[];
}

/** A person as a file names them. */
export interface Named {
  name: string;
  id?: string;
}

/** All that an activity holds, with its people and tags by name. */
export interface ActivityContent extends ActivityValues {
  people: Named[];
  tags: string[];
  rating: RatingValues | null;
}

export interface ImportedActivity extends ActivityContent, FromFile {
  /** For an event: its title, its source but for the start, and whether it repeats. */
  event?: { title: string; series: string; repeats: boolean };
  /** The line of the contact, in the same file, whom it is with. */
  contactLine?: number;
}

export interface ImportedContact extends ContactValues, FromFile {
  /** Pictures as the file holds them, not yet fit to store. */
  photos: Uint8Array[];
}

/** Only Export writes notes and tests, so each has its identity. */
type FromExport = Required<Pick<FromFile, 'line' | 'identity'>>;

export interface ImportedNote extends NoteValues, FromExport {
  contactName: string;
}

export interface ImportedTest extends TestValues, FromExport {}

export interface ImportedRecords {
  activities: ImportedActivity[];
  contacts: ImportedContact[];
  notes: ImportedNote[];
  tests: ImportedTest[];
}

/** The English name of a detail that has no field, which is written before it in the notes. */
export type NoteLabel =
  | 'Place'
  | 'Tag'
  | 'Invited'
  | 'Protection'
  | 'Methods'
  | 'Overall'
  | 'Chemistry'
  | 'Satisfaction'
  | 'See again'
  | 'Nickname'
  | 'Phone'
  | 'E-mail'
  | 'Birthday'
  | 'How you met'
  | 'Photo'
  | 'Works at'
  | 'Job'
  | 'Role'
  | 'Address'
  | 'Website'
  | 'Messaging'
  | 'Profile'
  | 'Anniversary'
  | 'Date'
  | 'Related';

/** The words that Import writes into the owner's notes. */
export interface NoteWords {
  line(label: NoteLabel, value: string | number): string;
  /** The heading of a column that has none. */
  column(letters: string): string;
}

/** For a caller with no language of its own. */
export const PLAIN_NOTE_WORDS: NoteWords = {
  line: (label, value) => `${label}: ${value}`,
  column: (letters) => `Column ${letters}`,
};

/** Told how far a long job is, from 0 to 1. It may let the screen draw, or throw to stop the job. */
export type OnProgress = (fraction: number) => Promise<void> | void;

export const namesIn = (people: readonly Named[]): string[] => people.map(({ name }) => name);

// Rows that name the same people or tags share one list.
const keysByList = new WeakMap<object, string[]>();

/** Names without their case, order or repeats. */
export function keysOf(names: readonly (string | Named)[]): string[] {
  let keys = keysByList.get(names);
  if (!keys) {
    keys = [...new Set(names.map((each) => nameKey(typeof each === 'string' ? each : each.name)))].sort();
    keysByList.set(names, keys);
  }
  return keys;
}

export const isBlank = (value: unknown, { blank }: Field<unknown>): boolean =>
  value === undefined || value === null || value === blank || (Array.isArray(value) && value.length === 0);

/** Text with the lines of another that it lacks. */
export function withLinesOf(text: string, other: string): string {
  if (!text || text.includes(other)) return text || other;
  return [text, ...other.split('\n').filter((line) => !text.includes(line))].join('\n');
}

const ALL_FIELDS: Fields = { ...ACTIVITY, ...RATING };
const LATER_FIELDS = Object.entries(ALL_FIELDS).flatMap(([name, field]) =>
  field.since > 2 ? { name, field, isOfRating: name in RATING } : [],
);

/**
 * The same text for two activities that are equal in everything, however their names are cased or ordered. Journals
 * hold hashes of it, so it never changes: a later field is added to it only where it is not blank.
 */
export function meaningOf(activity: ActivityContent, notes = activity.notes): string {
  const { day, time, kind, durationMin, place, protection, cancelled, rating } = activity;
  const scores = rating && [
    rating.overall,
    rating.chemistry,
    rating.satisfaction,
    // No answer was once stored as unsure.
    rating.seeAgain ?? 'unsure',
    rating.note.trim(),
  ];
  const names = [keysOf(activity.people), keysOf(activity.tags)];
  const meaning: unknown[] = [
    day,
    time,
    kind,
    durationMin,
    place.trim(),
    notes.trim(),
    protection,
    cancelled,
    scores,
    names,
  ];
  for (let at = 0; at < LATER_FIELDS.length; at++) {
    const { name, field, isOfRating } = LATER_FIELDS[at]!;
    const value = isOfRating ? rating?.[name as keyof RatingValues] : activity[name as keyof ActivityValues];
    if (value !== field.blank && !isBlank(value, field)) meaning.push([name, value]);
  }
  return JSON.stringify(meaning);
}

/** A short stand-in for a text, where a rare likeness does no harm. Journals and exports hold it, so it never changes. */
export function digestOf(text: string): string {
  let low = 0x811c9dc5;
  let high = text.length;
  const { imul } = Math;
  for (let at = 0, end = text.length; at < end; at++) {
    low = imul(low ^ text.charCodeAt(at), 0x01000193);
    high = ((high << 5) - high + low) | 0;
  }
  return (low >>> 0).toString(36) + (high >>> 0).toString(36);
}
