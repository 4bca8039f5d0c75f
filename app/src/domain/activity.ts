import type { Activity, Kind, Person, Start } from './records';

export type ActivityState = 'planned' | 'unrated' | 'rated' | 'cancelled';

export const KIND_NAMES: Record<Kind, string> = { date: 'Date', sex: 'Sex', both: 'Date with sex' };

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

export const namesOf = (people: readonly Pick<Person, 'name'>[]): string =>
  people.map(({ name }) => name).join(', ') || 'unknown person';

export const canTakeRating = (activity: Pick<Activity, 'startAt' | 'cancelled'>, now: number): boolean =>
  !activity.cancelled && !isPlanned(activity, now);
