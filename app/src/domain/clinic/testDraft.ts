import * as v from 'valibot';
import { checkTypedName, checkNotes } from '../checks';
import type { MaybeProblem } from '../failure';
import { TEST } from '../records';
import type { Day, Test } from '../records';
import { nameKey } from '../text';
import { checkPastDay } from './tests';

type Results = Test['results'];

export const TEST_DRAFT = v.object({
  id: v.string(),
  day: TEST.day.shape,
  results: TEST.results.shape,
  /** An infection in the owner's own words, not yet added. */
  typed: v.string(),
  note: TEST.note.shape,
});

export type TestDraft = v.InferOutput<typeof TEST_DRAFT>;

export const draftOf = ({ id, day, results, note }: Omit<Test, 'told'>): TestDraft => ({
  id,
  day,
  results,
  typed: '',
  note,
});

export const checkTestDraft = (
  { day, typed, note }: TestDraft,
  today: Day,
): Partial<Record<keyof TestDraft, MaybeProblem>> => ({
  day: checkPastDay(day, today),
  typed: typed.trim() ? checkTypedName(typed) : undefined,
  note: checkNotes(note),
});

/** One that is there already keeps its result. A new one is waiting for its own. */
export const withInfection = (results: Results, infection: string): Results =>
  results.some((given) => nameKey(given.infection) === nameKey(infection))
    ? results
    : [...results, { infection, result: 'waiting' }];

/** What was typed counts as added. `known` maps the names on screen to infections, so "hiv" is not a new one. */
export function withTyped({ results, typed }: TestDraft, known: ReadonlyMap<string, string>): Results {
  const same = [...known].find((names) => names.some((name) => nameKey(name) === nameKey(typed)));
  return typed.trim() ? withInfection(results, same?.[1] ?? typed.trim()) : results;
}
