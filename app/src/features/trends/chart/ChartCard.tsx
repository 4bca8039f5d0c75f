import { select, t } from '@lingui/core/macro';
import ChevronDown from 'lucide/dist/esm/icons/chevron-down.mjs';
import ChevronUp from 'lucide/dist/esm/icons/chevron-up.mjs';
import { memo } from 'react';
import type { ReactNode } from 'react';
import { CHARTS } from '@/domain/trends/totals';
import type { Chart } from '@/domain/trends/totals';
import type { Trends } from '@/domain/trends/trends';
import { setPreference } from '@/journal/preferences';
import type { ScopedTrends } from '@/journal/trends/charts';
import { useAttempt } from '@/toolkit/useAttempt';
import { useJournal, usePreferences } from '@/toolkit/useJournal';
import { IconButton } from '@/ui/Button';
import { Box } from '@/ui/elements';
import { Text } from '@/ui/Text';
import { makeStyles } from '@/ui/theme';
import { radius, space } from '@/ui/tokens';
import { CHART_COLORS, chartName } from '../figureWords';
import { ChartTable } from './ChartTable';
import { ExploredChart } from './ExploredChart';
import { noteSentence } from './noteWords';

/** What to do for a chart that has fewer than two points. */
export function howToFill({ unit, firstDay, span, total }: Trends, chart: Chart): string {
  const hasUnrated = chart === 'dates' && total.dates > total.ratedDates;
  if (firstDay < span.from && !hasUnrated) return t`Try a longer timeframe.`;
  return chart === 'dates'
    ? select(unit, {
        day: 'Rate dates on two different days, and a chart starts here.',
        week: 'Rate dates in two different weeks, and a chart starts here.',
        month: 'Rate dates in two different months, or try a shorter timeframe.',
        other: 'Rate dates in two different quarters, or try a shorter timeframe.',
      })
    : select(unit, {
        day: 'A chart starts here once two different days have an entry.',
        week: 'A chart starts here once two different weeks have an entry.',
        month: 'A chart needs entries in two different months. Try a shorter timeframe.',
        other: 'A chart needs entries in two different quarters. Try a shorter timeframe.',
      });
}

const Header = memo(function Header({ chart, folded }: { chart: Chart; folded: boolean }) {
  const styles = useStyles();
  const journal = useJournal();
  const attempt = useAttempt();
  const title = chartName(chart);

  function toggle(): void {
    const { foldedCharts } = journal.preferences();
    const charts = CHARTS.filter((each) => (each === chart ? !folded : foldedCharts.includes(each)));
    void attempt(() => setPreference(journal, 'foldedCharts', charts, Date.now()));
  }

  return (
    <Box style={styles.header}>
      <Text variant="headline" color={CHART_COLORS[chart]} heading={2} style={styles.title}>
        {title}
      </Text>
      <IconButton
        label={folded ? t`Unfold ${title}` : t`Fold away ${title}`}
        icon={folded ? ChevronDown : ChevronUp}
        color="outline"
        onPress={toggle}
      />
    </Box>
  );
});

interface Props {
  trends: ScopedTrends;
  chart: Chart;
  asTable: boolean;
}

export function ChartCard({ trends, chart, asTable }: Props): ReactNode {
  const styles = useStyles();
  const folded = usePreferences().foldedCharts.includes(chart);
  const { enough } = trends[chart];
  return (
    <Box style={styles.card}>
      <Header chart={chart} folded={folded} />
      {!folded && (
        <Box style={styles.body}>
          {asTable ? (
            <ChartTable trends={trends} chart={chart} />
          ) : enough ? (
            <ExploredChart trends={trends} chart={chart} />
          ) : (
            <Box>
              <Text strong color="muted">
                {t`Not enough data`}
              </Text>
              <Text variant="detail" color="muted">
                {howToFill(trends, chart)}
              </Text>
            </Box>
          )}
          {enough && (
            <Text variant="caption" color="muted" style={styles.note}>
              {noteSentence(trends, chart)}
            </Text>
          )}
        </Box>
      )}
    </Box>
  );
}

const useStyles = makeStyles((colors) => ({
  card: { borderRadius: radius.md, backgroundColor: colors.surface },
  header: { flexDirection: 'row', alignItems: 'center', paddingLeft: space.lg, paddingRight: space.xs },
  title: { flex: 1 },
  body: { gap: space.sm, paddingHorizontal: space.lg, paddingBottom: space.md },
  note: { paddingTop: space.sm, borderTopWidth: 1, borderColor: colors.line },
}));
