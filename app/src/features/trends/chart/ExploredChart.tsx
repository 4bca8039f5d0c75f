import { plural, t } from '@lingui/core/macro';
import ChevronRight from 'lucide/dist/esm/icons/chevron-right.mjs';
import { memo, useState } from 'react';
import type { ReactNode } from 'react';
import { meanOverall, meanSatisfaction } from '@/domain/trends/totals';
import type { Chart, Period, Totals } from '@/domain/trends/totals';
import type { ScopedTrends } from '@/journal/trends/charts';
import { KINDS_IN, ratedIn } from '@/journal/trends/scope';
import { useShowEntries } from '@/parts/activity/selection';
import { joined } from '@/parts/activity/wording';
import { Box } from '@/ui/elements';
import { Icon } from '@/ui/Icon';
import { Text } from '@/ui/Text';
import { makeStyles, useColors } from '@/ui/theme';
import { radius, space, TARGET } from '@/ui/tokens';
import { Touchable } from '@/ui/Touchable';
import { formatMean } from '../figureWords';
import { fullName, spanName } from '../periodNames';
import { legendOf, plotted } from './plot';
import { TouchChart } from './TouchChart';

/** The main figure, the words beside it, and how many entries are behind it. */
function figuresOf(chart: Chart, totals: Totals): { main: string; beside: string; count: number } {
  if (chart === 'dates') {
    const count = totals.ratedDates;
    const beside = count
      ? plural(count, { one: 'From # rated date', other: 'Average of # rated dates' })
      : t`No rated dates`;
    return { main: count ? formatMean(meanOverall(totals)) : '', beside, count };
  }
  const [count, mean] = [totals.sex, formatMean(meanSatisfaction(totals))];
  const main = plural(count, { one: '# time', other: '# times' });
  return { main, beside: totals.ratedSex ? t`Satisfaction ${mean}` : '', count };
}

const Legend = memo(function Legend({ chart }: { chart: Chart }) {
  const styles = useStyles();
  const colors = useColors();
  return (
    <Box style={styles.legend}>
      {legendOf(chart).map(({ label, color, shape }) => (
        <Box key={label} style={styles.key}>
          <Box style={[styles[shape], shape !== 'dashes' && { backgroundColor: colors[color] }]} />
          <Text variant="caption" color="muted" style={styles.wrapping}>
            {label}
          </Text>
        </Box>
      ))}
    </Box>
  );
});

/** The chart, under the figures of the period that was touched or else of the whole timeframe. */
export function ExploredChart({ trends, chart }: { trends: ScopedTrends; chart: Chart }): ReactNode {
  const styles = useStyles();
  const showEntries = useShowEntries();
  const [touched, setTouched] = useState<Period>();
  const buckets = plotted(trends);
  const selected = buckets.findIndex(({ from, to }) => from === touched?.from && to === touched.to);
  const bucket = buckets[selected];
  const period = bucket ? fullName(bucket.from, trends.unit) : spanName(trends.recorded);
  const { main, beside, count } = figuresOf(chart, bucket ?? trends.total);

  function showDetails(): void {
    const scope = { ...trends.scope, ...(bucket && { from: bucket.from, to: bucket.to }) };
    showEntries(period, chart === 'dates' ? ratedIn(scope, chart) : { ...scope, kinds: KINDS_IN.sex });
  }

  return (
    <>
      <Box style={styles.figures}>
        {main ? <Text variant="title">{main}</Text> : null}
        <Box style={styles.words}>
          {beside ? <Text variant="caption">{beside}</Text> : null}
          <Text variant="caption" color={bucket ? 'text' : 'muted'} strong={Boolean(bucket)}>
            {period}
          </Text>
        </Box>
        {count > 0 && (
          <Touchable
            aria-label={chart === 'dates' ? t`Dates details` : t`Sex details`}
            onPress={showDetails}
            style={styles.details}
          >
            <Text variant="detail" color="accent">
              {t`Details`}
            </Text>
            <Icon shape={ChevronRight} size={16} color="accent" />
          </Touchable>
        )}
      </Box>
      <TouchChart
        trends={trends}
        chart={chart}
        selected={bucket ? selected : null}
        onSelect={(index) => setTouched(index === null ? undefined : buckets[index])}
        reading={joined(period, main, beside)}
      />
      <Legend chart={chart} />
    </>
  );
}

const useStyles = makeStyles((colors) => ({
  figures: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    columnGap: space.sm,
    minHeight: TARGET,
    marginTop: -space.sm,
    marginBottom: -space.xs,
  },
  words: { flexGrow: 1, flexBasis: 110 },
  details: { flexDirection: 'row', alignItems: 'center', minHeight: TARGET, borderRadius: radius.sm },
  legend: { flexDirection: 'row', flexWrap: 'wrap', columnGap: space.lg },
  key: { flexDirection: 'row', alignItems: 'center', gap: 6, maxWidth: '100%' },
  wrapping: { flexShrink: 1, minWidth: 0 },
  bar: { width: 9, height: 9, borderRadius: 2 },
  point: { width: 8, height: 8, borderRadius: radius.full },
  dashes: { width: 12, height: 1.5, borderLeftWidth: 4.5, borderRightWidth: 4.5, borderColor: colors.text },
}));
