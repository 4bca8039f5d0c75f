import ChevronLeft from 'lucide-react-native/icons/chevron-left';
import ChevronRight from 'lucide-react-native/icons/chevron-right';
import { useState } from 'react';
import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { KIND_NAMES } from '@/domain/activity';
import { KINDS } from '@/domain/records';
import type { Kind } from '@/domain/records';
import { countOf } from '@/domain/text';
import { dayOf } from '@/domain/time';
import { addUp } from '@/domain/trends/totals';
import type { Totals } from '@/domain/trends/totals';
import { monthsOf, wholeYear } from '@/domain/trends/year';
import type { DayCell, Month } from '@/domain/trends/year';
import { readDayTotals, readFirstDay } from '@/journal/trends/days';
import { IconButton } from '@/ui/Button';
import { formatDay } from '@/ui/dates';
import { Group } from '@/ui/Group';
import { Path, Svg } from '@/ui/svg';
import { Text } from '@/ui/Text';
import { useColors } from '@/ui/theme';
import { radius, space } from '@/ui/tokens';
import { Touchable } from '@/ui/Touchable';
import { showActivities } from '@/parts/activity/selection';
import { Loaded } from '@/toolkit/Loaded';
import { Page } from '@/toolkit/Page';
import { useJournal, useWeekStart } from '@/toolkit/useJournal';
import { useJournalQuery } from '@/toolkit/useJournalQuery';
import { useNow } from '@/toolkit/useNow';
import type { Reader } from '@/journal/store/access';

const CELL = 10;
const disc = (r: number): string => `m${-r} 0a${r} ${r} 0 1 0 ${2 * r} 0a${r} ${r} 0 1 0 ${-2 * r} 0`;

// Each is drawn from its cell's centre. The kinds have the shapes of the calendar's dots.
const SHAPES: Record<Kind | 'none', string> = {
  date: disc(3.6),
  sex: 'm0 -4.4l4.4 4.4l-4.4 4.4l-4.4 -4.4z',
  both: 'm-2 -2.7h4a2.7 2.7 0 0 1 0 5.4h-4a2.7 2.7 0 0 1 0 -5.4z',
  none: disc(1.8),
};

function Marks({ cells, kind }: { cells: Omit<DayCell, 'day'>[]; kind: Kind | null }): ReactNode {
  const marks = cells
    .filter((cell) => cell.kind === kind)
    .map(({ row, column }) => `M${(column + 0.5) * CELL} ${(row + 0.5) * CELL}${SHAPES[kind ?? 'none']}`);
  return <Path d={marks.join('')} fill={useColors()[kind ?? 'line']} />;
}

const summary = ({ dates, sex }: Totals): string => `${countOf(dates, 'date')}, sex ${countOf(sex, 'time')}`;

function MonthGrid({ month }: { month: Month }): ReactNode {
  const journal = useJournal();
  const { from, to, cells } = month;
  const title = formatDay(from, 'monthAndYear');
  return (
    <Touchable
      aria-label={`${formatDay(from, 'shortMonthAndYear')}: ${summary(month)}`}
      onPress={() => showActivities(journal, { title, filter: { from, to } })}
      style={styles.month}
    >
      <Text variant="caption" color="muted" strong>
        {formatDay(from, 'month')}
      </Text>
      <View style={styles.days}>
        <Svg width="100%" height="100%" viewBox={`0 0 ${7 * CELL} ${6 * CELL}`}>
          {[null, ...KINDS].map((kind) => (
            <Marks key={kind} cells={cells} kind={kind} />
          ))}
        </Svg>
      </View>
    </Touchable>
  );
}

function Legend(): ReactNode {
  return (
    <View style={styles.legend}>
      {KINDS.map((kind) => (
        <View key={kind} style={styles.key}>
          <Svg width={12} height={12} viewBox={`0 0 ${CELL} ${CELL}`}>
            <Marks cells={[{ row: 0, column: 0, kind }]} kind={kind} />
          </Svg>
          <Text variant="caption" color="muted">
            {KIND_NAMES[kind]}
          </Text>
        </View>
      ))}
    </View>
  );
}

const readYear = async (
  reader: Reader,
  year: number,
  calendar: Parameters<typeof monthsOf>[2],
  now: number,
): Promise<{ year: number; firstYear: number; months: ReturnType<typeof monthsOf> }> => ({
  year,
  firstYear: parseInt(await readFirstDay(reader, {}, now), 10),
  months: monthsOf(year, await readDayTotals(reader, wholeYear(year), now), calendar),
});

export function YearScreen(): ReactNode {
  const calendar = { today: dayOf(useNow()), weekStartsOn: useWeekStart() };
  const thisYear = parseInt(calendar.today, 10);
  const [wanted, setWanted] = useState(thisYear);
  const query = useJournalQuery(readYear, [wanted, calendar], { keepPrevious: true });

  return (
    <Page title="A year at a glance">
      <Loaded query={query}>
        {({ year, firstYear, months }) => (
          <>
            <View style={styles.stepper}>
              <IconButton
                label="Previous year"
                icon={ChevronLeft}
                disabled={wanted <= firstYear}
                onPress={() => setWanted(wanted - 1)}
              />
              <View style={styles.heading} aria-live="polite">
                <Text variant="title" heading={2} centered>
                  {year}
                </Text>
                <Text variant="detail" color="muted" centered>
                  {summary(addUp(months))}
                </Text>
              </View>
              <IconButton
                label="Next year"
                icon={ChevronRight}
                disabled={wanted >= thisYear}
                onPress={() => setWanted(wanted + 1)}
              />
            </View>
            <Group footer="Each cell is a day. Choose a month to see its activities.">
              <View style={styles.months}>
                {months.map((month) => (
                  <MonthGrid key={month.from} month={month} />
                ))}
              </View>
              <Legend />
            </Group>
          </>
        )}
      </Loaded>
    </Page>
  );
}

const styles = StyleSheet.create({
  stepper: { flexDirection: 'row', alignItems: 'center' },
  heading: { flex: 1 },
  months: { flexDirection: 'row', flexWrap: 'wrap', padding: space.sm },
  month: { width: '33.33%', gap: space.xs, padding: space.sm, borderRadius: radius.sm },
  days: { aspectRatio: 7 / 6 },
  legend: { flexDirection: 'row', flexWrap: 'wrap', columnGap: space.lg, padding: space.lg },
  key: { flexDirection: 'row', alignItems: 'center', gap: 6 },
});
