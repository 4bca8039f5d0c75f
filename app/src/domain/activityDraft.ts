import * as v from 'valibot';
import { includesSex, isPlanned } from './activity';
import { checkDayAndTime, checkStart, checkTypedName, checkTypedTagName } from './checks';
import type { DraftSchema } from './draft';
import type { MaybeProblem } from './failure';
import { draftShapesOf, mapFields, pickFields } from './fields';
import { withMethod } from './methods';
import { BLANK_RATING, checkStarsGiven, scoresFor } from './ratingDraft';
import type { StarsDraft } from './ratingDraft';
import { ACTIVITY, BLANK_ACTIVITY } from './records';
import type { Activity, ActivityEntry, ActivityValues, Start } from './records';
import { plainDigits } from './text';
import { startOn } from './time';
import { amountIn } from './money';

declare module './failure' {
  interface ProblemValues {
    nobodyChosen: object;
    nameNotChosen: { name: string };
    noTime: object;
  }
}

type NumberName = Exclude<
  {
    [Name in keyof ActivityValues]: number extends ActivityValues[Name] ? Name : never;
  }[keyof ActivityValues],
  'startAt'
>;

const wholeNumber = (typed: string): number => (/^\d+$/.test(typed) ? Number(typed) : NaN);

/** A draft holds each number as it was typed, and this reads it. Any other field is held as it is stored. */
const NUMBERS: Record<NumberName, (typed: string) => number> = { durationMin: wholeNumber, cost: amountIn };

const forNumbers = <T>(make: (name: NumberName) => T): Record<NumberName, T> =>
  Object.fromEntries(Object.keys(NUMBERS).map((name) => [name, make(name as NumberName)])) as never;

/** What the Activity Editor holds, as typed. */
export interface ActivityDraft
  extends Omit<ActivityValues, NumberName | 'startAt' | 'time'>, Record<NumberName, string>, StarsDraft {
  id: string;
  time: string;
  people: ActivityEntry['people'];
  tagNames: string[];
  /** A name that is being typed, and is not among `people` yet. */
  typedName: string;
  /** A tag or a method that is being typed. Save takes it as it stands. */
  typedTag: string;
  typedMethod: string;
}

export type When = Pick<ActivityDraft, 'day' | 'time'>;

const { startAt: _startAt, ...HELD } = ACTIVITY;
const STARS = v.nullable(v.number());

export const ACTIVITY_DRAFT: DraftSchema<ActivityDraft> = {
  ...v.object({
    ...draftShapesOf(HELD),
    ...forNumbers(() => v.string()),
    id: v.string(),
    time: v.string(),
    people: v.array(v.object({ id: v.string(), name: v.string(), howMet: v.optional(v.string()) })),
    tagNames: v.array(v.string()),
    typedName: v.string(),
    typedTag: v.string(),
    typedMethod: v.string(),
    overall: STARS,
    chemistry: STARS,
    satisfaction: STARS,
  }),
  formerNames: { durationMin: 'duration' },
};

export const draftOf = (activity: Activity): ActivityDraft => ({
  ...pickFields(HELD, activity),
  ...forNumbers((name) => String(activity[name] ?? '')),
  cost: activity.cost?.toFixed(Number.isInteger(activity.cost) ? 0 : 2) ?? '',
  id: activity.id,
  time: activity.time ?? '',
  people: activity.people,
  tagNames: activity.tags.map(({ name }) => name),
  typedName: '',
  typedTag: '',
  typedMethod: '',
  overall: activity.rating?.overall ?? null,
  chemistry: activity.rating?.chemistry ?? null,
  satisfaction: activity.rating?.satisfaction ?? null,
});

export const blankDraft = (id: string, when: When): ActivityDraft =>
  draftOf({ ...BLANK_ACTIVITY, ...when, id, protection: 'unknown', people: [], tags: [], rating: null });

function numbersOf(draft: ActivityDraft): Record<NumberName, number | null> {
  return forNumbers((name) => {
    const typed = plainDigits(draft[name]).trim();
    return typed ? NUMBERS[name](typed) : null;
  });
}

/** Null while the day or the time is not a real one. An untouched start keeps its instant, in whatever zone. */
function startOf({ day, time: typedTime }: When, stored: Activity | null): Start | null {
  const time = typedTime || null;
  if (stored?.day === day && stored.time === time) return { startAt: stored.startAt, day, time };
  return checkDayAndTime({ day, time }) ? null : startOn(day, time);
}

export function canBeRated(draft: ActivityDraft, stored: Activity | null, now: number): boolean {
  const start = startOf(draft, stored);
  return !(start && isPlanned(start, now)) && !(draft.cancelled && !stored?.rating);
}

export const hasStars = (draft: ActivityDraft): boolean => scoresFor(draft).some((score) => draft[score]);

export const asksProtection = ({ kind, solo }: Pick<Activity, 'kind' | 'solo'>): boolean =>
  includesSex(kind) && !solo;

const namesAnyone = ({ people, solo, someoneElse }: ActivityDraft | Activity): boolean =>
  people.length > 0 || solo || someoneElse;

function checkPeople(draft: ActivityDraft, stored: Activity | null): MaybeProblem {
  const name = draft.typedName.trim();
  if (name) return checkTypedName(name) ?? { code: 'nameNotChosen', name };
  // One that was imported with nobody, or whose people were deleted, may stay so.
  const fine = namesAnyone(draft) || draft.deletedPeople.length > 0 || (stored && !namesAnyone(stored));
  return fine ? undefined : { code: 'nobodyChosen' };
}

export function checkActivityDraft(
  draft: ActivityDraft,
  stored: Activity | null,
  now: number,
): Partial<Record<keyof ActivityDraft, MaybeProblem>> {
  const start = startOf(draft, stored);
  const values = { ...draft, ...numbersOf(draft) };
  const { typedTag, typedMethod } = draft;
  return {
    ...mapFields(HELD, ({ check }, name) => check?.(values[name])),
    people: checkPeople(draft, stored),
    day: start ? checkStart(start, now) : checkDayAndTime({ day: draft.day, time: draft.time || null }),
    time: draft.time || stored?.time === null ? undefined : { code: 'noTime' },
    typedTag: typedTag.trim() ? checkTypedTagName(typedTag) : undefined,
    typedMethod: asksProtection(draft) && typedMethod.trim() ? checkTypedName(typedMethod) : undefined,
    ...(hasStars(draft) && canBeRated(draft, stored, now) && checkStarsGiven(draft, draft, stored)),
  };
}

/** For a draft that has passed `checkActivityDraft`. */
export function entryOf(draft: ActivityDraft, stored: Activity | null, now: number): ActivityEntry {
  const { id, people, overall, chemistry, satisfaction } = draft;
  // One that was solo already keeps whatever it was imported with.
  const turnsSolo = draft.solo && !stored?.solo;
  const scores = turnsSolo
    ? { chemistry: null, satisfaction: null, seeAgain: null }
    : { chemistry, satisfaction };
  return {
    ...pickFields(ACTIVITY, { ...draft, ...numbersOf(draft), ...startOf(draft, stored)! }),
    methods: withMethod(draft.methods, draft.typedMethod),
    ...(turnsSolo && { protection: null, methods: [] }),
    id,
    people,
    tagNames: [...draft.tagNames, draft.typedTag.trim()].filter(Boolean),
    rating:
      overall && canBeRated(draft, stored, now)
        ? { ...(stored?.rating ?? BLANK_RATING), overall, ...scores }
        : null,
  };
}
