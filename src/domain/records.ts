/** A calendar day, `YYYY-MM-DD`. */
export type Day = string;
/** A time of day, `HH:MM`. */
export type TimeOfDay = string;
/** `YYYY-MM-DD`, or `--MM-DD` when the year is unknown. */
export type Birthday = string;

export const KINDS = ['date', 'sex', 'both'] as const;
export const PROTECTIONS = ['yes', 'no', 'unknown'] as const;
export const SEE_AGAIN = ['yes', 'no', 'unsure'] as const;
export const STATUSES = ['active', 'paused', 'ended'] as const;

export type Kind = (typeof KINDS)[number];
export type Protection = (typeof PROTECTIONS)[number];
export type SeeAgain = (typeof SEE_AGAIN)[number];
export type Status = (typeof STATUSES)[number];

/** The instant decides planned or past. The day and time are those on the clock where it was entered. */
export interface Start {
  startAt: number;
  day: Day;
  time: TimeOfDay | null;
}

// Text that was left out is '', and any other value that was left out is null.

export interface ActivityValues extends Start {
  kind: Kind;
  durationMin: number | null;
  place: string;
  notes: string;
  protection: Protection | null;
  cancelled: boolean;
}

export interface RatingValues {
  overall: number;
  chemistry: number | null;
  satisfaction: number | null;
  seeAgain: SeeAgain;
  note: string;
}

export interface ContactValues {
  name: string;
  nickname: string;
  phone: string;
  email: string;
  birthday: Birthday | null;
  howMet: string;
  status: Status;
  notes: string;
}

export interface Contact extends ContactValues {
  id: string;
}

export interface Tag {
  id: string;
  name: string;
  color: string;
}

export interface Person {
  id: string;
  name: string;
}

export interface Activity extends ActivityValues {
  id: string;
  people: Person[];
  tags: Tag[];
  rating: RatingValues | null;
}

/** An activity as it is saved. */
export interface ActivityEntry extends ActivityValues {
  /** Chosen before the first save, so that saving twice stores one activity. */
  id: string;
  /** One who is not in the journal yet becomes a contact. */
  people: Person[];
  tagNames: string[];
  rating: RatingValues | null;
}

export const BLANK_CONTACT: ContactValues = {
  name: '',
  nickname: '',
  phone: '',
  email: '',
  birthday: null,
  howMet: '',
  status: 'active',
  notes: '',
};
