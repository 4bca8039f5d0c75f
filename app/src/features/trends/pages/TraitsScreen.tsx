import { plural, t } from '@lingui/core/macro';
import Star from 'lucide/dist/esm/icons/star.mjs';
import type { ReactNode } from 'react';
import { CHARTS } from '@/domain/trends/totals';
import type { Chart } from '@/domain/trends/totals';
import { standouts } from '@/domain/trends/traits';
import type { RatedTrait, Trait, Traits } from '@/domain/trends/traits';
import { ratedIn } from '@/journal/trends/scope';
import type { Scope } from '@/journal/trends/scope';
import { entriesWith, readTraits } from '@/journal/trends/traits';
import type { ScopedTraits } from '@/journal/trends/traits';
import { joined } from '@/parts/activity/wording';
import { Group } from '@/ui/Group';
import { Later } from '@/ui/Later';
import { EmptyState } from '@/ui/states';
import { durationOf } from '@/wording/activities';
import { formatNumber } from '@/wording/numbers';
import { CHART_COLORS, chartName, formatMean } from '../figureWords';
import { weekdayName } from '../periodNames';
import { Bars } from './Bars';
import type { Bar } from './Bars';
import { DatesOrSex } from './DatesOrSex';
import { Figures } from './Figures';
import { ScopedPage } from './ScopedPage';

const MOST_STANDOUTS = 3;

function nameOf(trait: Trait): string {
  if (trait.type === 'weekday') return weekdayName(trait.weekday);
  if (trait.type !== 'length') return trait.name;
  const [least, most] = [durationOf(trait.least), durationOf(trait.before ?? 0)];
  if (trait.least === 0) return t`Under ${most}`;
  return trait.before
    ? t({ message: `${least} to ${most}`, comment: 'Two lengths of time' })
    : t`${least} or more`;
}

function barOf({ trait, count, mean, thin }: RatedTrait, chart: Chart, scope: Scope): Bar {
  return {
    name: nameOf(trait),
    detail: thin
      ? plural(count, { one: 'Only # rating', other: 'Only # ratings' })
      : plural(count, { one: '# rating', other: '# ratings' }),
    value: formatMean(mean),
    share: mean / 5,
    color: thin ? 'outline' : CHART_COLORS[chart],
    entries: entriesWith(trait, chart, scope),
  };
}

function Standouts({ found, way }: { found: ScopedTraits; way: 'better' | 'worse' }): ReactNode {
  const items = CHARTS.flatMap((chart) => {
    const traits = found[chart];
    return traits
      ? standouts(traits, way)
          .slice(0, MOST_STANDOUTS)
          .map((rated) => ({ rated, chart }))
      : [];
  });
  return (
    <Bars
      title={way === 'better' ? t`Better than usual` : t`Worse than usual`}
      items={items}
      barOf={({ rated, chart }) => {
        const bar = barOf(rated, chart, found.scope);
        return { ...bar, detail: joined(chartName(chart), bar.detail) };
      }}
    />
  );
}

function Breakdown({ traits, chart, scope }: { traits: Traits; chart: Chart; scope: Scope }): ReactNode {
  const entries = ratedIn(scope, chart);
  const bars = (type: Trait['type'], title: string): ReactNode => (
    <Bars
      title={title}
      items={traits.traits.filter(({ trait }) => trait.type === type)}
      barOf={(rated) => barOf(rated, chart, scope)}
    />
  );
  return (
    <>
      <Group
        footer={t`Grey bars have too few ratings to go by. What goes with a good time need not be its cause.`}
      >
        <Figures
          of={chartName(chart)}
          figures={[
            {
              name: chart === 'dates' ? t`Average rating` : t`Average satisfaction`,
              value: formatMean(traits.mean),
              color: CHART_COLORS[chart],
              entries,
            },
            { name: t`Ratings`, value: formatNumber(traits.count), entries },
          ]}
        />
      </Group>
      {bars('tag', t`Tags`)}
      <Later>
        {bars('place', t`Places`)}
        {bars('weekday', t`Day of the week`)}
        {bars('length', t({ message: 'Length', comment: 'How long it lasted' }))}
      </Later>
    </>
  );
}

export function TraitsScreen(): ReactNode {
  return (
    <ScopedPage title={t`What goes with it`} read={readTraits}>
      {(found) =>
        found.dates || found.sex ? (
          <>
            <Standouts found={found} way="better" />
            <Standouts found={found} way="worse" />
            <DatesOrSex of={found}>
              {(traits, chart) => <Breakdown traits={traits} chart={chart} scope={found.scope} />}
            </DatesOrSex>
          </>
        ) : (
          <EmptyState
            icon={Star}
            title={t`No ratings in this timeframe`}
            message={t`Rate your entries, and give them tags and places, to see what goes with the best.`}
          />
        )
      }
    </ScopedPage>
  );
}
