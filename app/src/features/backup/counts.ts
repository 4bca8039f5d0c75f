import { plural } from '@lingui/core/macro';
import type { Counted } from '@/journal/merge/summary';
import { formatList } from '@/wording/lists';

/** In the order in which they are listed. */
export const COUNT_WORDS: Record<Counted, (count: number) => string> = {
  activities: (count) => plural(count, { one: '# activity', other: '# activities' }),
  contacts: (count) => plural(count, { one: '# person', other: '# people' }),
  notes: (count) => plural(count, { one: '# note', other: '# notes' }),
  tests: (count) => plural(count, { one: '# test', other: '# tests' }),
  photos: (count) => plural(count, { one: '# photo', other: '# photos' }),
  tags: (count) => plural(count, { one: '# tag', other: '# tags' }),
  preferences: (count) => plural(count, { one: '# setting', other: '# settings' }),
};

export const COUNTED = Object.keys(COUNT_WORDS) as Counted[];

/** What a backup holds, as "12 activities, 5 people and 3 photos". */
export function holdingsOf(countOf: (table: Counted) => number): string {
  const named = COUNTED.filter((table) => table !== 'tags' && table !== 'preferences');
  const held = named.filter((table) => table === 'activities' || table === 'contacts' || countOf(table) > 0);
  return formatList(held.map((table) => COUNT_WORDS[table](countOf(table))));
}
