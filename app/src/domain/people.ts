import type { Day, Person, Status } from './records';

/** What a person's activities add up to, counting only those that happened. */
export interface Together {
  activityCount: number;
  averageRating: number | null;
  lastSeen: Day | null;
}

export interface ListedPerson extends Person, Together {
  nickname: string;
  howMet: string;
  status: Status;
}

export const PEOPLE_ORDERS = ['lastSeen', 'rating', 'name'] as const;
export type PeopleOrder = (typeof PEOPLE_ORDERS)[number];

export const STATUS_NAMES: Record<Status, string> = { active: 'Active', paused: 'Paused', ended: 'Ended' };

/** The first letters of the first two words, or else the first character, as of a name that is an emoji. */
export function initialsOf(name: string): string {
  const words = name.normalize('NFC').trim().split(/\s+/);
  const letters = words.flatMap((word) => /\p{L}/u.exec(word) ?? []).slice(0, 2);
  return (letters.join('') || ([...words[0]!][0] ?? '')).toUpperCase();
}
