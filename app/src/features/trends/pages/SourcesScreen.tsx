import { t } from '@lingui/core/macro';
import Signpost from 'lucide/dist/esm/icons/signpost.mjs';
import type { ReactNode } from 'react';
import type { Source } from '@/domain/trends/sources';
import { costOf, meanOverall, meanSatisfaction } from '@/domain/trends/totals';
import { ratedIn } from '@/journal/trends/scope';
import type { Scope } from '@/journal/trends/scope';
import { readSources } from '@/journal/trends/sources';
import type { Sources } from '@/journal/trends/sources';
import { useCurrency } from '@/toolkit/useCurrency';
import { Group } from '@/ui/Group';
import { Later } from '@/ui/Later';
import { EmptyState } from '@/ui/states';
import { useFirstFew } from '@/ui/useFirstFew';
import { scoreName } from '@/wording/activities';
import { formatMoney } from '@/wording/money';
import { formatNumber } from '@/wording/numbers';
import { formatMean } from '../figureWords';
import { Figures } from './Figures';
import type { Figure } from './Figures';
import { ScopedPage } from './ScopedPage';

/** Those for which there is something to count. */
function figuresOf(source: Source, scope: Scope, currency: string): Figure[] {
  const { contactIds, firstDates, followedUp } = source;
  const dates = (name: string, ids: string[]): Figure => ({
    name,
    value: formatNumber(ids.length),
    entries: ids.length ? { ids } : null,
  });
  return [
    { name: t`People`, value: formatNumber(contactIds.length), entries: { ...scope, contactIds } },
    firstDates.length > 0 && dates(t`First dates`, firstDates),
    firstDates.length > 0 && dates(t({ message: 'Led to a second', comment: 'Of first dates' }), followedUp),
    source.ratedDates > 0 && {
      name: t`Date rating`,
      value: formatMean(meanOverall(source)),
      color: 'date' as const,
      entries: { ...ratedIn(scope, 'dates'), contactIds },
    },
    source.ratedSex > 0 && {
      name: scoreName('satisfaction'),
      value: formatMean(meanSatisfaction(source)),
      color: 'sex' as const,
      entries: { ...ratedIn(scope, 'sex'), contactIds },
    },
    source.costed > 0 && {
      name: t({ message: 'Spent', comment: 'Money' }),
      value: formatMoney(costOf(source), currency),
      entries: { ...scope, contactIds, given: 'cost' as const },
    },
  ].filter((figure) => figure !== false);
}

const IN_SIGHT = 4;

function SourceGroups({ sources, scope }: Sources): ReactNode {
  const currency = useCurrency();
  const [shown, more] = useFirstFew(sources, 8);
  if (sources.length === 0)
    return (
      <EmptyState icon={Signpost} title={t`Nobody in this timeframe`} message={t`Try a longer timeframe.`} />
    );
  const groupOf = (source: Source): ReactNode => (
    <Group
      key={source.name}
      title={source.name || t({ message: 'Not recorded', context: 'how you met' })}
      footer={source.name ? undefined : t`Add how you met to a person’s profile, and they are counted there.`}
    >
      <Figures of={source.name} figures={figuresOf(source, scope, currency)} />
    </Group>
  );
  return (
    <>
      {shown.slice(0, IN_SIGHT).map(groupOf)}
      <Later>
        {shown.slice(IN_SIGHT).map(groupOf)}
        {more}
      </Later>
    </>
  );
}

export function SourcesScreen(): ReactNode {
  return (
    <ScopedPage title={t`Where you met`} read={readSources}>
      {(found) => <SourceGroups {...found} />}
    </ScopedPage>
  );
}
