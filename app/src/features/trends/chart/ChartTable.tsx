import { t } from '@lingui/core/macro';
import type { ReactNode } from 'react';
import type { Unit } from '@/domain/trends/timeframes';
import { meanOverall, meanSatisfaction } from '@/domain/trends/totals';
import type { Chart, Totals } from '@/domain/trends/totals';
import type { Trends } from '@/domain/trends/trends';
import { Box } from '@/ui/elements';
import { Text } from '@/ui/Text';
import { makeStyles } from '@/ui/theme';
import { space } from '@/ui/tokens';
import { scoreName } from '@/wording/activities';
import { formatNumber } from '@/wording/numbers';
import { formatMean } from '../figureWords';
import { datedName } from '../periodNames';
import { timesName } from './plot';
import { chartLabel } from './TouchChart';

const periodHeading = (unit: Unit): string =>
  ({
    day: t`Day`,
    week: t({ message: 'Week of', comment: 'Above a column of the days on which weeks start' }),
    month: t`Month`,
    quarter: t({ message: 'Quarter', comment: 'Of a year' }),
  })[unit];

const COLUMNS: Record<Chart, { headings: () => string[]; cells: (totals: Totals) => string[] }> = {
  dates: { headings: () => [t`Average rating`], cells: (totals) => [formatMean(meanOverall(totals), 2)] },
  sex: {
    headings: () => [timesName(), scoreName('satisfaction')],
    cells: (totals) => [formatNumber(totals.sex), formatMean(meanSatisfaction(totals), 2)],
  },
};

function TableRow({ cells, head }: { cells: string[]; head?: boolean }): ReactNode {
  const styles = useStyles();
  return (
    <Box accessible role="row" style={[styles.row, !head && styles.ruled]}>
      {cells.map((cell, index) => (
        <Text
          key={index}
          role={head ? 'columnheader' : 'cell'}
          variant={head ? 'caption' : 'detail'}
          color={head ? 'muted' : 'text'}
          style={index === 0 ? styles.period : [styles.figure, index < cells.length - 1 && styles.narrow]}
        >
          {cell}
        </Text>
      ))}
    </Box>
  );
}

export function ChartTable({
  trends: { buckets, unit },
  chart,
}: {
  trends: Trends;
  chart: Chart;
}): ReactNode {
  const { headings, cells } = COLUMNS[chart];
  return (
    <Box role="table" aria-label={chartLabel(chart)}>
      <TableRow head cells={[periodHeading(unit), ...headings()]} />
      {buckets.map((bucket) => (
        <TableRow key={bucket.from} cells={[datedName(bucket.from, unit), ...cells(bucket)]} />
      ))}
    </Box>
  );
}

const useStyles = makeStyles((colors) => ({
  row: { flexDirection: 'row', gap: space.sm, paddingVertical: 6 },
  ruled: { borderTopWidth: 1, borderColor: colors.line },
  period: { flex: 5, minWidth: 0 },
  figure: { flex: 4, minWidth: 0, textAlign: 'right', fontVariant: ['tabular-nums'] },
  narrow: { flex: 3 },
}));
