import type { ContactValues, Flag, SeeAgain, TestValues } from '@/domain/records';

// A made-up life, told in days before today.

export const OUTINGS = ['coffee', 'drinks', 'dinner', 'cinema', 'walk', 'gig', 'cooking'] as const;
export const MOODS = ['massage', 'morning', 'tired'] as const;

export type Outing = (typeof OUTINGS)[number];
export type Mood = (typeof MOODS)[number];

/** What its owner would have typed, in their language. */
export interface LifeWords {
  outings: Record<Outing, { tag: string; place: string }>;
  moods: Record<Mood, string>;
  home: string;
  theirPlace: string;
  /** Notes on a first date, and on later ones, from one that went badly to one that went well. */
  firstDates: Record<'poor' | 'fair' | 'good', string[]>;
  laterDates: Record<'poor' | 'fair' | 'good', string[]>;
}

/** A stretch of time with one person, over which all moves evenly from the first figure to the second. */
export interface Spell {
  from: number;
  to: number;
  datesAWeek: [number, number];
  sexAWeek?: [number, number];
  stars: [number, number];
  methods?: string[];
}

export interface Acquaintance {
  contact: Partial<ContactValues> & Pick<ContactValues, 'name'>;
  /** Single dates, with their stars. */
  dates?: [daysAgo: number, stars: number][];
  spells?: Spell[];
  /** What was answered after the last time. */
  seeAgain?: SeeAgain;
  /** How many days ahead the next date is. */
  plan?: number;
  notes?: [daysAgo: number, text: string, flag?: Flag][];
}

export interface Life {
  people: Acquaintance[];
  soloAWeek?: number;
  tests?: ({ daysAgo: number } & Pick<TestValues, 'results' | 'note'>)[];
}
