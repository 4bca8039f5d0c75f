import ChartLine from 'lucide-react-native/icons/chart-line';
import Share from 'lucide-react-native/icons/share';
import Table from 'lucide-react-native/icons/table';
import { useState } from 'react';
import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { CHARTS } from '@/domain/trends/trends';
import type { Chart, Trends } from '@/domain/trends/trends';
import { setPreference } from '@/journal/preferences';
import type { TrendsQuery } from '@/journal/trends/days';
import { Button } from '@/ui/Button';
import { Text } from '@/ui/Text';
import { space } from '@/ui/tokens';
import { useAttempt } from '@/toolkit/useAttempt';
import { useJournal, usePreferences } from '@/toolkit/useJournal';
import { ChartCard } from './ChartCard';
import { PLOTS } from './plot';
import { useShare } from './useShare';

function sharingHint(hasMail: boolean, visible: readonly Chart[]): string | null {
  if (!hasMail) return 'To send a chart, set up a mail account on this device.';
  if (visible.length === 0) return null;
  return visible.length === 1
    ? `The picture to send has the ${PLOTS[visible[0]!].title} chart, and no names.`
    : 'The picture to send has both charts, and no names. Fold one away to leave it out.';
}

export function Charts({ trends, filter }: { trends: Trends; filter: TrendsQuery['filter'] }): ReactNode {
  const journal = useJournal();
  const attempt = useAttempt();
  const { foldedCharts } = usePreferences();
  const { hasMail, busy, share } = useShare();
  const [asTable, setAsTable] = useState(false);
  const visible = CHARTS.filter((chart) => trends[chart].enough && !foldedCharts.includes(chart));
  const filtered = Boolean(filter?.contactId ?? filter?.tagId);
  const hint = sharingHint(hasMail, visible);

  function fold(chart: Chart, folded: boolean): void {
    const charts = CHARTS.filter((each) => (each === chart ? folded : foldedCharts.includes(each)));
    void attempt(() => setPreference(journal, 'foldedCharts', charts, Date.now()));
  }

  return (
    <View style={styles.charts}>
      {CHARTS.map((chart) => (
        <ChartCard
          key={chart}
          {...{ trends, chart, filter, asTable }}
          folded={foldedCharts.includes(chart)}
          onFold={(folded) => fold(chart, folded)}
        />
      ))}
      <View style={styles.buttons}>
        <Button
          look="secondary"
          label={asTable ? 'Show as chart' : 'Show as table'}
          icon={asTable ? ChartLine : Table}
          onPress={() => setAsTable(!asTable)}
          style={styles.button}
        />
        <Button
          look="secondary"
          label="Share"
          icon={Share}
          busy={busy}
          disabled={!hasMail || visible.length === 0}
          onPress={() => void share({ trends, charts: visible, filtered })}
          style={styles.button}
        />
      </View>
      {hint && (
        <Text variant="caption" color="muted" style={styles.hint}>
          {hint}
        </Text>
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  charts: { gap: space.md },
  buttons: { flexDirection: 'row', flexWrap: 'wrap', gap: space.md },
  button: { flexGrow: 1, maxWidth: '100%' },
  hint: { marginTop: -space.xs, paddingHorizontal: space.lg },
});
