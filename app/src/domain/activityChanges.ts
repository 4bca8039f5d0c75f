import { includesSex } from './activity';
import type { ActivityDraft, When } from './activityDraft';
import type { Activity, Day, Kind } from './records';
import { dayOf, shiftDay, timeOf } from './time';

// What one tap changes in an activity's draft.

type Changes = Partial<ActivityDraft>;

const EVENING = '19:00';
const NIGHT = '21:00';

/** Now on today, and the evening on any other day. */
export const startingOn = (day: Day, now: number): When => ({
  day,
  time: day === dayOf(now) ? timeOf(now) : EVENING,
});

export const lastNight = (now: number): When => ({ day: shiftDay(dayOf(now), -1), time: NIGHT });

export const tomorrow = (now: number): When => startingOn(shiftDay(dayOf(now), 1), now);

/** What was called off and is then given another start is on again, or did happen then. */
export const movedTo = (when: Partial<When>): Changes => ({ ...when, cancelled: false });

export function withPeople({ people }: ActivityDraft, added: ActivityDraft['people']): Changes {
  const others = added.filter(({ id }) => !people.some((person) => person.id === id));
  return { people: [...people, ...others], solo: false };
}

/** "Just me". */
export const ALONE: Changes = {
  solo: true,
  people: [],
  typedName: '',
  someoneElse: false,
  deletedPeople: [],
};

/** Of some, latest first. An editor starts as a date, so only another kind is one that the owner chose. */
export const toRepeat = (activities: Activity[], kind: Kind): Activity =>
  activities.find((activity) => kind !== 'date' && activity.kind === kind) ?? activities[0]!;

/** What "Again with" fills in beside the people. Tags, notes and methods were about that one time. */
export function repeatedOf(
  { kind, place, protection }: Activity,
  typedPlace: string,
): Pick<ActivityDraft, 'kind'> & Pick<Changes, 'place' | 'protection'> {
  return {
    kind,
    ...(place && (!typedPlace.trim() || typedPlace === place) && { place }),
    ...(includesSex(kind) && protection && protection !== 'unknown' && { protection }),
  };
}

export const againLike = (last: Activity, draft: ActivityDraft): Changes => ({
  ...repeatedOf(last, draft.place),
  ...withPeople(draft, last.people),
});
