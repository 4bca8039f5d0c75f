import { plural, t } from '@lingui/core/macro';
import AudioLines from 'lucide/dist/esm/icons/audio-lines.mjs';
import type { ReactNode } from 'react';
import { hoursOf } from '@/domain/trends/rhythm';
import type { PartOfDay, Rhythm } from '@/domain/trends/rhythm';
import { CHARTS } from '@/domain/trends/totals';
import type { Chart } from '@/domain/trends/totals';
import type { ActivityFilter } from '@/journal/activities/filter';
import { readRhythms } from '@/journal/trends/rhythm';
import { KINDS_IN } from '@/journal/trends/scope';
import type { Scope } from '@/journal/trends/scope';
import { useWeekStart } from '@/toolkit/useJournal';
import { formatDay, formatTime } from '@/ui/dates';
import { Group } from '@/ui/Group';
import { EmptyState } from '@/ui/states';
import { formatNumber } from '@/wording/numbers';
import { CHART_COLORS, chartName, formatMean } from '../figureWords';
import { weekdayName } from '../periodNames';
import { Bars } from './Bars';
import type { Bar } from './Bars';
import { DatesOrSex } from './DatesOrSex';
import { Figures } from './Figures';
import type { Figure } from './Figures';
import { ScopedPage } from './ScopedPage';

const inDays = (days: number): string => plural(days, { one: '# day', other: '# days' });

function figuresOf(
  { lastDay, daysSince, count, aWeek, longestGap }: Rhythm,
  chart: Chart,
  scope: Scope,
): Figure[] {
  const entries = { ...scope, kinds: KINDS_IN[chart] };
  const since: Figure = {
    name: t({ message: 'Since the last', comment: 'Days since the last date, or the last sex' }),
    value: daysSince ? inDays(daysSince) : t`Today`,
    detail: formatDay(lastDay, daysSince < 300 ? 'short' : 'medium'),
    color: CHART_COLORS[chart],
    entries: { ...entries, from: lastDay, to: lastDay },
  };
  const rate: Figure = {
    name: t({ message: 'A week', comment: 'How many each week' }),
    value: formatMean(aWeek),
    detail: plural(count, { one: '# in all', other: '# in all' }),
    entries: count ? entries : null,
  };
  if (!longestGap) return [since, rate];
  const { from, to, days, ongoing } = longestGap;
  const day = formatDay(to, to.slice(0, 4) === scope.to.slice(0, 4) ? 'short' : 'shortMonthAndYear');
  const detail = ongoing ? t`Until now` : t`Until ${day}`;
  return [
    since,
    rate,
    { name: t`Longest gap`, value: inDays(days), detail, entries: { ...entries, from, to } },
  ];
}

const partName = ({ part }: PartOfDay): string =>
  ({ morning: t`Morning`, afternoon: t`Afternoon`, evening: t`Evening`, night: t`Night` })[part];

function hoursName({ from, before }: PartOfDay): string {
  const [first, last] = [from, before].map((hour) => formatTime(`${String(hour).padStart(2, '0')}:00`));
  return `${first} – ${last}`;
}

function Habits({ rhythm, chart, scope }: { rhythm: Rhythm; chart: Chart; scope: Scope }): ReactNode {
  const weekStart = useWeekStart();
  const { weekdays, partsOfDay } = rhythm;
  const bar = (count: number, among: { count: number }[], filter: ActivityFilter): Omit<Bar, 'name'> => ({
    value: formatNumber(count),
    share: count / Math.max(...among.map((other) => other.count)),
    color: CHART_COLORS[chart],
    entries: count ? { ...scope, kinds: KINDS_IN[chart], ...filter } : null,
  });
  return (
    <>
      <Bars
        title={chart === 'dates' ? t`Usual days for dates` : t`Usual days for sex`}
        items={[...weekdays.slice(weekStart), ...weekdays.slice(0, weekStart)]}
        barOf={({ weekday, count }) => ({ name: weekdayName(weekday), ...bar(count, weekdays, { weekday }) })}
      />
      <Bars
        title={chart === 'dates' ? t`Usual hours for dates` : t`Usual hours for sex`}
        items={partsOfDay.some(({ count }) => count) ? partsOfDay : []}
        barOf={(part) => ({
          name: partName(part),
          detail: hoursName(part),
          ...bar(part.count, partsOfDay, { hours: hoursOf(part) }),
        })}
      />
    </>
  );
}

export function RhythmScreen(): ReactNode {
  return (
    <ScopedPage title={t`Rhythm`} read={readRhythms}>
      {({ scope, ...rhythms }) => (
        <>
          {!rhythms.dates && !rhythms.sex && (
            <EmptyState icon={AudioLines} title={t`Nothing here yet`} message={t`Try other filters.`} />
          )}
          {CHARTS.filter((chart) => rhythms[chart]).map((chart) => (
            <Group key={chart} title={chartName(chart)}>
              <Figures of={chartName(chart)} figures={figuresOf(rhythms[chart]!, chart, scope)} />
            </Group>
          ))}
          <DatesOrSex of={rhythms}>{(rhythm, chart) => <Habits {...{ rhythm, chart, scope }} />}</DatesOrSex>
        </>
      )}
    </ScopedPage>
  );
}
