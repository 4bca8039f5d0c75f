import ChevronDown from 'lucide-react-native/icons/chevron-down';
import ChevronRight from 'lucide-react-native/icons/chevron-right';
import ChevronUp from 'lucide-react-native/icons/chevron-up';
import { useState } from 'react';
import type { ReactNode } from 'react';
import { View } from 'react-native';
import { figure } from '@/domain/trends/figures';
import { addUp } from '@/domain/trends/totals';
import type { Period, Totals } from '@/domain/trends/totals';
import type { Chart, Trends } from '@/domain/trends/trends';
import type { TrendsQuery } from '@/journal/trends/days';
import { IconButton } from '@/ui/Button';
import { Icon } from '@/ui/Icon';
import { Text } from '@/ui/Text';
import { makeStyles, useColors } from '@/ui/theme';
import { radius, space, TARGET } from '@/ui/tokens';
import { Touchable } from '@/ui/Touchable';
import { showActivities } from '@/parts/activity/selection';
import { useJournal } from '@/toolkit/useJournal';
import { ChartTable } from './ChartTable';
import { fullName, spanName } from './periodNames';
import { legendOf, PLOTS } from './plot';
import { noteSentence } from './sentences';
import { TouchChart } from './TouchChart';

interface ChartProps {
  trends: Trends;
  chart: Chart;
  filter: TrendsQuery['filter'];
}

function figuresOf(chart: Chart, totals: Totals): [value: string, name: string][] {
  const stars = figure(PLOTS[chart].line.of(totals), 2);
  if (chart === 'dates') {
    return [
      [stars, 'average'],
      [`${totals.ratedDates}`, 'rated'],
    ];
  }
  return [
    [`${totals.sex}`, totals.sex === 1 ? 'time' : 'times'],
    [stars, 'satisfaction'],
  ];
}

/** The chart, under the figures of the period that was touched or else of the whole timeframe. */
function ExploredChart({ trends, chart, filter }: ChartProps): ReactNode {
  const styles = useStyles();
  const colors = useColors();
  const journal = useJournal();
  const [touched, setTouched] = useState<Period>();
  const { title, kinds } = PLOTS[chart];
  const selected = trends.buckets.findIndex(({ from, to }) => from === touched?.from && to === touched.to);
  const bucket = trends.buckets[selected];
  const { from, to } = bucket ?? trends.span;
  const period = bucket ? fullName(from, trends.unit) : spanName(trends.span);
  const figures = figuresOf(chart, bucket ?? addUp(trends.buckets));

  return (
    <>
      <View>
        <View style={styles.figures}>
          {figures.map(([value, name]) => (
            <Text key={name} variant="title" style={styles.wrapping}>
              {value}
              <Text variant="detail" color="muted">{` ${name}`}</Text>
            </Text>
          ))}
        </View>
        <View style={styles.periodLine}>
          <Text
            variant="detail"
            color={bucket ? 'text' : 'muted'}
            strong={Boolean(bucket)}
            style={styles.wrapping}
          >
            {period}
          </Text>
          <Touchable
            aria-label={`${title} details`}
            onPress={() => showActivities(journal, { title: period, filter: { ...filter, kinds, from, to } })}
            style={styles.details}
          >
            <Text variant="detail" color="accent">
              Details
            </Text>
            <Icon shape={ChevronRight} size={16} color="accent" />
          </Touchable>
        </View>
      </View>
      <TouchChart
        trends={trends}
        chart={chart}
        selected={bucket ? selected : null}
        onSelect={(index) => setTouched(index === null ? undefined : trends.buckets[index])}
        reading={`${period}: ${figures.map((pair) => pair.join(' ').replace('–', 'no')).join(', ')}`}
      />
      <View style={styles.figures}>
        {legendOf(chart).map(({ label, color, shape }) => (
          <View key={label} style={styles.key}>
            <View style={[styles[shape], { backgroundColor: colors[color] }]} />
            <Text variant="caption" color="muted" style={styles.wrapping}>
              {label}
            </Text>
          </View>
        ))}
      </View>
    </>
  );
}

interface Props extends ChartProps {
  asTable: boolean;
  folded: boolean;
  onFold: (folded: boolean) => void;
}

export function ChartCard({ asTable, folded, onFold, ...props }: Props): ReactNode {
  const styles = useStyles();
  const { trends, chart } = props;
  const { title } = PLOTS[chart];
  return (
    <View style={styles.card}>
      <View style={styles.header}>
        <Text variant="headline" color={chart === 'dates' ? 'date' : 'sex'} heading={2} style={styles.title}>
          {title}
        </Text>
        <IconButton
          label={`${folded ? 'Unfold' : 'Fold away'} ${title}`}
          icon={folded ? ChevronDown : ChevronUp}
          color="outline"
          onPress={() => onFold(!folded)}
        />
      </View>
      {!folded && (
        <View style={styles.body}>
          {asTable ? (
            <ChartTable trends={trends} chart={chart} />
          ) : trends[chart].enough ? (
            <ExploredChart {...props} />
          ) : (
            <View style={styles.empty}>
              <Text variant="headline" color="muted" centered>
                Not enough data
              </Text>
              <Text variant="detail" color="muted" centered>
                {`It takes ${chart === 'dates' ? 'a rated date' : 'an entry'} ${trends.unit === 'day' ? 'on' : 'in'} two different ${trends.unit}s.`}
              </Text>
            </View>
          )}
          <Text variant="caption" color="muted" style={styles.note}>
            {noteSentence(trends, chart)}
          </Text>
        </View>
      )}
    </View>
  );
}

const useStyles = makeStyles((colors) => ({
  card: { borderRadius: radius.md, backgroundColor: colors.surface },
  header: { flexDirection: 'row', alignItems: 'center', paddingLeft: space.lg, paddingRight: space.xs },
  title: { flex: 1 },
  body: { gap: space.sm, paddingHorizontal: space.lg, paddingBottom: space.md },
  figures: { flexDirection: 'row', flexWrap: 'wrap', columnGap: space.lg },
  wrapping: { flexShrink: 1, minWidth: 0 },
  periodLine: {
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'space-between',
    gap: space.sm,
    marginTop: -space.sm,
    marginBottom: -space.sm,
  },
  details: { flexDirection: 'row', alignItems: 'center', minHeight: TARGET, borderRadius: radius.sm },
  key: { flexDirection: 'row', alignItems: 'center', gap: 6, maxWidth: '100%' },
  bar: { width: 9, height: 9, borderRadius: 2 },
  point: { width: 8, height: 8, borderRadius: radius.full },
  empty: { gap: space.xs, paddingVertical: space.xl },
  note: { paddingTop: space.sm, borderTopWidth: 1, borderColor: colors.line },
}));
