import type { Start } from '@/domain/records';

/** What a calendar is told: when, and nothing of who, where or what. One with no time takes its whole day. */
export interface CalendarEvent extends Start {
  /** Lets a calendar know a file that it has opened before. */
  id: string;
  /** Neutral, since a calendar has no lock. */
  title: string;
  durationMin?: number | null;
}

/** Android does not say whether its form was saved. */
export type CalendarOutcome = 'added' | 'notAdded' | 'unknown' | 'downloaded';

const DEFAULT_MINUTES = 120;

export const endOf = ({ startAt, durationMin }: CalendarEvent): number =>
  startAt + (durationMin ?? DEFAULT_MINUTES) * 60_000;

/** From the start: an hour before it, or at nine on a whole day. */
export const alarmHoursOf = ({ time }: CalendarEvent): number => (time ? -1 : 9);
