import type { Day, Flag, Person, SeeAgain, Status } from './records';

/** What a person's activities add up to, counting only those that happened. */
export interface Together {
  activityCount: number;
  averageRating: number | null;
  lastSeen: Day | null;
}

/** The first thing about a person that none of their namesakes shares. The last resort is to number them. */
export type Distinction =
  | { by: 'nickname' | 'howMet' | 'phone' | 'email'; value: string }
  | { by: 'createdAt' | 'number'; value: number };

export interface Identified extends Person {
  nickname: string;
  howMet: string;
  /** Null when nobody else has their name. */
  distinction: Distinction | null;
}

export interface ListedPerson extends Identified, Together {
  status: Status;
  hasPhoto: boolean;
  /** The day of their next plan. */
  nextDay: Day | null;
  /** The latest answer to "Would see again". */
  lastAnswer: SeeAgain | null;
  /** The start of the latest note on them. */
  latestNote: { text: string; flag: Flag | null } | null;
}

export const PEOPLE_ORDERS = ['next', 'lastSeen', 'rating', 'name'] as const;
export type PeopleOrder = (typeof PEOPLE_ORDERS)[number];

/** The parts of the order `next`. */
export type Section = 'planned' | 'again' | 'rest' | 'ended';

/** After this long unseen, with nothing planned, an active person is offered for tidying. */
export const QUIET_MONTHS = 3;

/** The first letters of the first two words, or else the first character, as of a name that is an emoji. */
export function initialsOf(name: string): string {
  const words = name.normalize('NFC').trim().split(/\s+/);
  const letters = words.flatMap((word) => /\p{L}/u.exec(word) ?? []).slice(0, 2);
  return (letters.join('') || ([...words[0]!][0] ?? '')).toUpperCase();
}

/** The words by which notes may call a person: their first name, and the longer words of the rest and of the nickname. */
export function namesCalled({ name, nickname }: Pick<Identified, 'name' | 'nickname'>): string[] {
  const words = [name, nickname].flatMap((text) =>
    (text.match(/[\p{L}\p{M}\p{N}]+(?:['’][\p{L}\p{M}]+)*/gu) ?? text.match(/\S+/g) ?? []).filter(
      // "de" or an initial would be found everywhere. Two Chinese or Korean characters are a whole name.
      (word, index) => index === 0 || word.length > 2 || /[\u3040-\ud7af]/.test(word),
    ),
  );
  return [...new Set(words)];
}
