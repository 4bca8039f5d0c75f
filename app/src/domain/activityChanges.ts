import { includesSex } from './activity';
import type { ActivityDraft, When } from './activityDraft';
import { isBarrier } from './clinic/cover';
import type { Activity, Day } from './records';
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

/** What "Again with" chooses from. Both are latest first. */
export interface Repeatable {
  /** The last of each kind. With none, it is not offered. */
  latest: Activity[];
  /** The last of each kind with each person lately. */
  byPerson: Activity[];
}

/** With those who are chosen, if there is any such. An editor starts as a date, so only another kind is the owner's choice. */
export function toRepeat(
  { latest, byPerson }: Repeatable,
  { kind, people }: Pick<ActivityDraft, 'kind' | 'people'>,
): Activity {
  const theirs = byPerson.filter((last) => last.people.some(({ id }) => people.some((one) => one.id === id)));
  const activities = theirs.length > 0 ? theirs : latest;
  return activities.find((activity) => kind !== 'date' && activity.kind === kind) ?? activities[0]!;
}

/** A barrier answers "Protection used" too, unless the owner has answered it. */
export function withMethodToggled({ methods, protection }: ActivityDraft, method: string): Changes {
  if (methods.includes(method)) return { methods: methods.filter((other) => other !== method) };
  const answers = isBarrier(method) && protection !== 'no';
  return { methods: [...methods, method], ...(answers && { protection: 'yes' }) };
}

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
