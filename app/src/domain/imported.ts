import type { Field, Fields } from './fields';
import { ACTIVITY, RATING } from './records';
import type { ActivityValues, ContactValues, RatingValues } from './records';
import { nameKey } from './text';

/** What every reader of a file says about a record, besides its values. */
export interface FromFile {
  line: number;
  /** The same text whenever the same row, card or event is read. Its hash is the record's fingerprint. */
  source: string;
  /** For a row: what it was read to mean, which stays the same when another program saves the file again. */
  meaning?: string;
  /** What could not be stored as the file had it, and what became of that. */
  remarks: string[];
}

export interface ImportedActivity extends ActivityValues, FromFile {
  people: string[];
  tags: string[];
  rating: RatingValues | null;
}

export interface ImportedContact extends ContactValues, FromFile {
  /** Pictures as the file holds them, not yet fit to store. */
  photos: Uint8Array[];
}

export interface ImportedRecords {
  activities: ImportedActivity[];
  contacts: ImportedContact[];
}

/** Told how far a long job is, from 0 to 1. It may let the screen draw, or throw to stop the job. */
export type OnProgress = (fraction: number) => Promise<void> | void;

const laterFieldsOf = (fields: Fields): [string, Field<unknown>][] =>
  Object.entries(fields).filter(([, { since }]) => since > 2);
const LATER_FIELDS = [...laterFieldsOf(ACTIVITY), ...laterFieldsOf(RATING)];

/**
 * The same text for two activities that are equal in everything, however their names are cased or ordered. Journals
 * hold hashes of it, so it never changes: a later field is added to it only where it is not blank.
 */
export function meaningOf(
  activity: ActivityValues & { rating: RatingValues | null },
  people: string[],
  tags: string[],
): string {
  const { day, time, kind, durationMin, place, notes, protection, cancelled, rating } = activity;
  const scores = rating && [
    rating.overall,
    rating.chemistry,
    rating.satisfaction,
    // No answer was once stored as unsure.
    rating.seeAgain ?? 'unsure',
    rating.note.trim(),
  ];
  const names = [people, tags].map((list) => [...new Set(list.map(nameKey))].sort());
  const later = LATER_FIELDS.flatMap(([name, { blank }]) => {
    const value = activity[name as keyof ActivityValues] ?? rating?.[name as keyof RatingValues] ?? blank;
    return value === blank || (Array.isArray(value) && value.length === 0) ? [] : [[name, value]];
  });
  return JSON.stringify([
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
    ...later,
  ]);
}
