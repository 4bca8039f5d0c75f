import { t } from '@lingui/core/macro';
import ChartLine from 'lucide/dist/esm/icons/chart-line.mjs';
import Table from 'lucide/dist/esm/icons/table.mjs';
import { useState } from 'react';
import type { ReactNode } from 'react';
import { StyleSheet } from 'react-native';
import { CHARTS } from '@/domain/trends/totals';
import type { Chart } from '@/domain/trends/totals';
import type { ScopedTrends } from '@/journal/trends/charts';
import { isNarrowed } from '@/journal/trends/scope';
import { usePreferences } from '@/toolkit/useJournal';
import { Button } from '@/ui/Button';
import { Box } from '@/ui/elements';
import { space } from '@/ui/tokens';
import { NotEnoughData } from '../NotEnoughData';
import { ShareButton } from '../ShareButton';
import { ChartCard, howToFill } from './ChartCard';
import { chartsPicture } from './chartsPicture';

function whatIsShared(charts: readonly Chart[]): string | undefined {
  if (charts.length > 1) return t`The picture has both charts, and no names. Fold one away to leave it out.`;
  if (charts[0] === 'dates') return t`The picture has the Dates chart, and no names.`;
  return charts[0] && t`The picture has the Sex chart, and no names.`;
}

/** For a journal in which something has happened. A chart of what never has is left out. */
export function Charts({ trends }: { trends: ScopedTrends }): ReactNode {
  const { foldedCharts } = usePreferences();
  const [asTable, setAsTable] = useState(false);
  const charts = CHARTS.filter((chart) => trends.lastDays[chart]);
  const drawn = charts.filter((chart) => trends[chart].enough);
  const shared = drawn.filter((chart) => !foldedCharts.includes(chart));

  return (
    <Box style={styles.charts}>
      {drawn.length > 0 || asTable ? (
        charts.map((chart) => <ChartCard key={chart} trends={trends} chart={chart} asTable={asTable} />)
      ) : (
        <NotEnoughData message={howToFill(trends, charts[0]!)} />
      )}
      <ShareButton
        subject={t`My chart`}
        hint={whatIsShared(shared)}
        picture={shared.length ? () => chartsPicture(trends, shared, isNarrowed(trends.scope)) : undefined}
      >
        <Button
          look="secondary"
          label={asTable ? t`Show as chart` : t`Show as table`}
          icon={asTable ? ChartLine : Table}
          onPress={() => setAsTable(!asTable)}
          style={styles.button}
        />
      </ShareButton>
    </Box>
  );
}

const styles = StyleSheet.create({ charts: { gap: space.md }, button: { flexGrow: 1, maxWidth: '100%' } });
