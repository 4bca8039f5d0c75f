import sql from 'sql-template-tag';
import type { Chart } from '@/domain/trends/totals';
import { traitsOf } from '@/domain/trends/traits';
import type { Trait, TraitCounts, Traits } from '@/domain/trends/traits';
import type { ActivityFilter } from '../activities/filter';
import type { Reader } from '../store/access';
import { ratedIn, readFrame } from './scope';
import type { Scope, TrendsQuery } from './scope';
import { countsBy, readByWeekday } from './totals';

export type ScopedTraits = Record<Chart, Traits | null> & { scope: Scope };

export async function readTraits(reader: Reader, query: TrendsQuery, now: number): Promise<ScopedTraits> {
  const { scope } = await readFrame(reader, query, now);
  const [tags, places, lengths, weekdays] = await Promise.all([
    reader.query<TraitCounts['tags'][number]>(
      sql`select sums.*, t.name from (${countsBy('tag', scope)}) sums cross join tags t on t.id = sums.value
        where t.id is not ${scope.tagId ?? null} order by t.nameKey`,
    ),
    reader.query<TraitCounts['places'][number]>(countsBy('place', scope)),
    reader.query<TraitCounts['lengths'][number]>(countsBy('length', scope)),
    readByWeekday(reader, scope),
  ]);
  const inWeek = (weekday: number): number => (weekday - query.weekStartsOn + 7) % 7;
  const counts = {
    tags,
    places,
    lengths,
    weekdays: weekdays.sort((a, b) => inWeek(a.value) - inWeek(b.value)),
  };
  return { scope, dates: traitsOf('dates', counts), sex: traitsOf('sex', counts) };
}

function filterOf(trait: Trait, { tagId }: Scope): ActivityFilter {
  if (trait.type === 'tag') return tagId ? { alsoTagId: trait.id } : { tagId: trait.id };
  if (trait.type === 'place') return { places: trait.spellings };
  if (trait.type === 'weekday') return { weekday: trait.weekday };
  return { minutes: [trait.least, trait.before ? trait.before - 1 : Number.MAX_SAFE_INTEGER] };
}

/** The rated entries behind a trait's mean. */
export const entriesWith = (trait: Trait, chart: Chart, scope: Scope): ActivityFilter => ({
  ...ratedIn(scope, chart),
  ...filterOf(trait, scope),
});
