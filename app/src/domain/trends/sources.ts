import type { Contact } from '../records';
import { addUp } from './totals';
import type { Totals } from './totals';
import { bySpelling } from './traits';

export type PersonTotals = Pick<Contact, 'id' | 'name' | 'nickname' | 'howMet'> & Totals;

/** Someone's first date in the whole journal. */
export interface FirstDate {
  contactId: string;
  activityId: string;
  followedUp: boolean;
}

/** An activity with several `people` of one group, which each of their totals holds. */
export type SharedTotals = Totals & { group: number; people: number };

export const byHowMet = (people: readonly PersonTotals[]): PersonTotals[][] =>
  bySpelling(people, ({ howMet }) => howMet);

/** Everyone who was met in one way. */
export interface Source extends Totals {
  /** Empty for those for whom it is not recorded. */
  name: string;
  contactIds: string[];
  /** The ids of their first dates, and of those after which there was another. */
  firstDates: string[];
  followedUp: string[];
}

function without(whole: Totals, part: Totals): Totals {
  const left = { ...whole };
  for (const name of Object.keys(left) as (keyof Totals)[]) left[name] -= part[name];
  return left;
}

/** The busiest first, and the unrecorded last. An activity counts once for a source, however many of its people came. */
export function sourcesOf(
  groups: readonly PersonTotals[][],
  firstDates: readonly FirstDate[],
  shared: readonly SharedTotals[],
): Source[] {
  const sources = groups.map((group, index): Source => {
    const ids = new Set(group.map(({ id }) => id));
    const repeats = shared.flatMap((activity) =>
      activity.group === index ? new Array<Totals>(activity.people - 1).fill(activity) : [],
    );
    const firsts = firstDates.filter(({ contactId }) => ids.has(contactId));
    const activitiesOf = (dates: FirstDate[]): string[] => [...new Set(dates.map((date) => date.activityId))];
    return {
      ...without(addUp(group), addUp(repeats)),
      name: group[0]!.howMet,
      contactIds: [...ids],
      firstDates: activitiesOf(firsts),
      followedUp: activitiesOf(firsts.filter(({ followedUp }) => followedUp)),
    };
  });
  return sources.sort(
    (a, b) =>
      Number(!a.name) - Number(!b.name) ||
      b.contactIds.length - a.contactIds.length ||
      b.dates + b.sex - a.dates - a.sex,
  );
}
