import * as v from 'valibot';
import { includesSex, isPlanned } from './activity';
import { checkDayAndTime, checkDuration, checkText, checkNotes, checkStart, checkTagName } from './checks';
import type { MaybeProblem } from './failure';
import { pickFields } from './fields';
import { ACTIVITY, BLANK_ACTIVITY, KINDS, PROTECTIONS } from './records';
import { BLANK_RATING, checkStarsGiven } from './ratingDraft';
import type { StarsDraft } from './ratingDraft';
import type { Activity, ActivityEntry, Day, Kind, Person, Protection, Start } from './records';
import { dayOf, shiftDay, startOn, timeOf } from './time';

/** What the Activity Editor holds, as typed. */
export interface ActivityDraft extends StarsDraft {
  id: string;
  kind: Kind;
  day: string;
  time: string;
  duration: string;
  people: Person[];
  /** A name that is being typed, and is not among `people` yet. */
  typedName: string;
  place: string;
  notes: string;
  protection: Protection;
  tagNames: string[];
  /** A tag that is being typed. Save takes it as it stands. */
  typedTag: string;
}

const STARS = v.nullable(v.number());

export const ACTIVITY_DRAFT = v.object({
  id: v.string(),
  kind: v.picklist(KINDS),
  day: v.string(),
  time: v.string(),
  duration: v.string(),
  people: v.array(v.object({ id: v.string(), name: v.string() })),
  typedName: v.string(),
  place: v.string(),
  notes: v.string(),
  protection: v.picklist(PROTECTIONS),
  tagNames: v.array(v.string()),
  typedTag: v.string(),
  overall: STARS,
  chemistry: STARS,
  satisfaction: STARS,
});

type When = Pick<ActivityDraft, 'day' | 'time'>;

const EVENING = '19:00';
const NIGHT = '21:00';

/** Now on today, and the evening on any other day. */
export const startingOn = (day: Day, now: number): When => ({
  day,
  time: day === dayOf(now) ? timeOf(now) : EVENING,
});

export const lastNight = (now: number): When => ({ day: shiftDay(dayOf(now), -1), time: NIGHT });

export const tomorrow = (now: number): When => startingOn(shiftDay(dayOf(now), 1), now);

/** The same people, type and place. Tags and notes were about that one time. */
export const againLike = ({ people, kind, place }: Activity): Partial<ActivityDraft> => ({
  people,
  kind,
  ...(place && { place }),
});

export const blankDraft = (id: string, when: When): ActivityDraft => ({
  id,
  kind: 'date',
  ...when,
  duration: '',
  people: [],
  typedName: '',
  place: '',
  notes: '',
  protection: 'unknown',
  tagNames: [],
  typedTag: '',
  overall: null,
  chemistry: null,
  satisfaction: null,
});

export const draftOf = (activity: Activity): ActivityDraft => ({
  ...blankDraft(activity.id, { day: activity.day, time: activity.time ?? '' }),
  kind: activity.kind,
  duration: String(activity.durationMin ?? ''),
  people: activity.people,
  place: activity.place,
  notes: activity.notes,
  protection: activity.protection ?? 'unknown',
  tagNames: activity.tags.map(({ name }) => name),
  overall: activity.rating?.overall ?? null,
  chemistry: activity.rating?.chemistry ?? null,
  satisfaction: activity.rating?.satisfaction ?? null,
});

/** Null while the day or the time is not a real one. An untouched start keeps its instant, in whatever zone. */
function startOf({ day, time: typedTime }: When, stored: Activity | null): Start | null {
  const time = typedTime || null;
  if (stored?.day === day && stored.time === time) return { startAt: stored.startAt, day, time };
  return checkDayAndTime({ day, time }) ? null : startOn(day, time);
}

function minutesOf(duration: string): number | null {
  if (!duration.trim()) return null;
  return /^\d+$/.test(duration.trim()) ? Number(duration) : NaN;
}

export function canBeRated(draft: ActivityDraft, stored: Activity | null, now: number): boolean {
  const start = startOf(draft, stored);
  return !(start && isPlanned(start, now)) && !(stored?.cancelled && !stored.rating);
}

export const hasStars = ({ overall, chemistry, satisfaction, kind }: ActivityDraft): boolean =>
  Boolean(overall ?? chemistry ?? (includesSex(kind) && satisfaction));

function checkPeople({ people, typedName }: ActivityDraft, stored: Activity | null): MaybeProblem {
  if (typedName.trim()) return `Choose who “${typedName.trim()}” is, or clear the name.`;
  // One that was imported with nobody, or whose people were deleted, may stay so.
  return people.length > 0 || stored?.people.length === 0 ? undefined : 'Choose at least one person.';
}

export function checkActivityDraft(
  draft: ActivityDraft,
  stored: Activity | null,
  now: number,
): Partial<Record<keyof ActivityDraft, MaybeProblem>> {
  const start = startOf(draft, stored);
  return {
    people: checkPeople(draft, stored),
    day: start ? checkStart(start, now) : checkDayAndTime({ day: draft.day, time: draft.time || null }),
    time: draft.time || stored?.time === null ? undefined : 'Choose a time.',
    duration: checkDuration(minutesOf(draft.duration)),
    place: checkText(draft.place, 'place'),
    notes: checkNotes(draft.notes),
    typedTag: draft.typedTag.trim() ? checkTagName(draft.typedTag) : undefined,
    ...(hasStars(draft) && canBeRated(draft, stored, now) && checkStarsGiven(draft, draft.kind, stored)),
  };
}

/** What saving would throw away, in words, or undefined when nothing. */
export function lossFromSaving(
  draft: ActivityDraft,
  stored: Activity | null,
  now: number,
): string | undefined {
  const rating = stored?.rating?.note ? 'The rating and its note' : 'The rating';
  const losses: string[] = [];
  const keepsRating = hasStars(draft) && canBeRated(draft, stored, now);
  if (hasStars(draft) && !keepsRating)
    losses.push(`${rating} will be removed, as this is now in the future.`);
  if (!hasStars(draft) && stored?.rating) losses.push(`${rating} will be removed.`);
  if (!includesSex(draft.kind)) {
    const gone = [
      keepsRating && draft.satisfaction && 'satisfaction',
      draft.protection !== 'unknown' && 'protection',
    ];
    const names = gone.filter(Boolean).join(' and ');
    if (names)
      losses.push(`The ${names} that you recorded will be removed, as this is now a date without sex.`);
  }
  return losses.join(' ') || undefined;
}

/** For a draft that has passed `checkActivityDraft`. */
export function entryOf(draft: ActivityDraft, stored: Activity | null, now: number): ActivityEntry {
  const { id, kind, people, place, notes, protection, overall, chemistry, satisfaction } = draft;
  const start = startOf(draft, stored)!;
  const rescheduled = start.startAt !== stored?.startAt && isPlanned(start, now);
  return {
    ...pickFields(ACTIVITY, stored ?? BLANK_ACTIVITY),
    id,
    kind,
    ...start,
    durationMin: minutesOf(draft.duration),
    place,
    notes,
    protection,
    cancelled: Boolean(stored?.cancelled) && !rescheduled,
    people,
    tagNames: [...draft.tagNames, draft.typedTag.trim()].filter(Boolean),
    rating:
      overall && canBeRated(draft, stored, now)
        ? { ...(stored?.rating ?? BLANK_RATING), overall, chemistry, satisfaction }
        : null,
  };
}
