import type { Activity, ActivityValues, Day, Kind, Start, TimeOfDay } from './records';
import { dayAtWall, timeAtWall, wallOf } from './time';

export type ActivityState = 'planned' | 'unrated' | 'rated' | 'cancelled';

/** The fields with a place of their own on screen. */
type Placed =
  | keyof Start
  | 'kind'
  | 'cancelled'
  | 'solo'
  | 'someoneElse'
  | 'deletedPeople'
  | 'ratingSkipped'
  | 'protection'
  | 'methods'
  | 'place'
  | 'notes';

/** Any other is a plain detail, and needs an input in the editor and a row on the activity's page. */
export type DetailName = Exclude<keyof ActivityValues, Placed>;

export const includesSex = (kind: Kind): boolean => kind !== 'date';

export const isPlanned = ({ startAt }: Pick<Start, 'startAt'>, now: number): boolean => startAt > now;

export function stateOf(
  activity: Pick<Activity, 'startAt' | 'cancelled' | 'rating'>,
  now: number,
): ActivityState {
  if (activity.cancelled) return 'cancelled';
  if (isPlanned(activity, now)) return 'planned';
  return activity.rating ? 'rated' : 'unrated';
}

export const canTakeRating = (activity: Pick<Activity, 'startAt' | 'cancelled'>, now: number): boolean =>
  !activity.cancelled && !isPlanned(activity, now);

const USUAL_MINUTES = 180;

/** When a friend should expect word: at its end, or after three hours. One with no time is taken as an evening. */
export function checkInAfter({ day, time, durationMin }: Pick<Activity, 'day' | 'time' | 'durationMin'>): {
  day: Day;
  time: TimeOfDay;
} {
  const end = wallOf(day, time ?? '19:00') + (durationMin ?? USUAL_MINUTES) * 60_000;
  return { day: dayAtWall(end), time: timeAtWall(end) };
}

const LONGEST_LINE = 200;

/** The first words that the owner wrote about it: in its notes, or else with its rating. */
export const firstLineOf = ({ notes, rating }: Pick<Activity, 'notes' | 'rating'>): string =>
  (/\S.*/.exec(notes) ?? /\S.*/.exec(rating?.note ?? ''))?.[0].slice(0, LONGEST_LINE) ?? '';
