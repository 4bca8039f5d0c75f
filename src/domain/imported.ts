import type { ActivityValues, ContactValues, RatingValues } from './records';

/** What every reader of a file says about a record, besides its values. */
export interface Origin {
  line: number;
  /** The same text whenever the same row, card or event is read. Its hash is the record's fingerprint. */
  source: string;
  /** What could not be stored as the file had it, and what became of that. */
  remarks: string[];
}

export interface ImportedActivity extends ActivityValues, Origin {
  people: string[];
  tags: string[];
  rating: RatingValues | null;
}

export interface ImportedContact extends ContactValues, Origin {
  /** Pictures as the file holds them, not yet fit to store. */
  photos: Uint8Array[];
}

export interface ImportedRecords {
  activities: ImportedActivity[];
  contacts: ImportedContact[];
}

/** Told how far a long job is, from 0 to 1. It may let the screen draw, or throw to stop the job. */
export type OnProgress = (fraction: number) => Promise<void> | void;
