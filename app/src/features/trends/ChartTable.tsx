import type { ReactNode } from 'react';
import { View } from 'react-native';
import { figure } from '@/domain/trends/figures';
import type { Chart, Trends } from '@/domain/trends/trends';
import { Text } from '@/ui/Text';
import { makeStyles } from '@/ui/theme';
import { space } from '@/ui/tokens';
import { datedName } from './periodNames';
import { PLOTS } from './plot';

const PERIOD_HEADINGS = { day: 'Day', week: 'Week of', month: 'Month', quarter: 'Quarter' };

function TableRow({ cells, head }: { cells: string[]; head?: boolean }): ReactNode {
  const styles = useStyles();
  return (
    <View accessible role="row" style={[styles.row, !head && styles.ruled]}>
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
    </View>
  );
}

export function ChartTable({
  trends: { buckets, unit },
  chart,
}: {
  trends: Trends;
  chart: Chart;
}): ReactNode {
  const { title, line, bars } = PLOTS[chart];
  return (
    <View role="table" aria-label={`${title} chart`}>
      <TableRow head cells={[PERIOD_HEADINGS[unit], ...(bars ? [bars.name] : []), line.name]} />
      {buckets.map((bucket) => (
        <TableRow
          key={bucket.from}
          cells={[
            datedName(bucket.from, unit),
            ...(bars ? [figure(bars.of(bucket), 0)] : []),
            figure(line.of(bucket), 2),
          ]}
        />
      ))}
    </View>
  );
}

const useStyles = makeStyles((colors) => ({
  row: { flexDirection: 'row', gap: space.sm, paddingVertical: 6 },
  ruled: { borderTopWidth: 1, borderColor: colors.line },
  period: { flex: 5, minWidth: 0 },
  figure: { flex: 4, minWidth: 0, textAlign: 'right', fontVariant: ['tabular-nums'] },
  narrow: { flex: 3 },
}));
