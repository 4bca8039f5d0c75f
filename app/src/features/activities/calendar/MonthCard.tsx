import ChevronDown from 'lucide-react-native/icons/chevron-down';
import ChevronLeft from 'lucide-react-native/icons/chevron-left';
import ChevronRight from 'lucide-react-native/icons/chevron-right';
import { memo, useMemo, useState } from 'react';
import type { ReactNode } from 'react';
import { View } from 'react-native';
import { KIND_NAMES } from '@/domain/activity';
import { monthOf, shiftMonth, weeksOf } from '@/domain/calendar';
import type { Month } from '@/domain/calendar';
import { KINDS } from '@/domain/records';
import type { Day } from '@/domain/records';
import { dayOf } from '@/domain/time';
import type { MonthMarks } from '@/journal/activities/month';
import { IconButton } from '@/ui/Button';
import { formatDay } from '@/ui/dates';
import { Icon } from '@/ui/Icon';
import { Swipeable } from '@/ui/Swipeable';
import { Text } from '@/ui/Text';
import { makeStyles } from '@/ui/theme';
import { radius, space, TARGET } from '@/ui/tokens';
import { Touchable } from '@/ui/Touchable';
import { useWeekStart } from '@/toolkit/useJournal';
import { useNow } from '@/toolkit/useNow';
import { KindDot } from '@/parts/activity/kinds';
import type { Move } from './Calendar';
import { DayCell } from './DayCell';
import { MonthPicker } from './MonthPicker';

interface Props {
  month: Month;
  marks: MonthMarks | undefined;
  chosen: Day | null;
  onMove: Move;
}

export const MonthCard = memo(function MonthCard({ month, marks, chosen, onMove }: Props): ReactNode {
  const styles = useStyles();
  const today = dayOf(useNow());
  const weekStart = useWeekStart();
  const weeks = useMemo(() => weeksOf(month, weekStart), [month, weekStart]);
  const [picking, setPicking] = useState(false);
  const title = formatDay(`${month}-01`, 'monthAndYear');
  // From the month that was last asked for, which a quick second tap may come before.
  const turn = (months: number): void =>
    onMove((place) => ({ month: shiftMonth(place?.month ?? monthOf(today), months), day: null }));

  return (
    <View style={styles.card}>
      <View style={styles.header}>
        <Touchable
          aria-label={`${title}, choose a month`}
          onPress={() => setPicking(true)}
          style={styles.title}
        >
          <Text variant="headline" style={styles.shrink}>
            {title}
          </Text>
          <Icon shape={ChevronDown} size={18} color="accent" />
        </Touchable>
        <View style={styles.turns}>
          <Touchable onPress={() => onMove(null)} style={styles.title}>
            <Text variant="detail" color="accent" strong>
              Today
            </Text>
          </Touchable>
          <IconButton label="Previous month" icon={ChevronLeft} onPress={() => turn(-1)} />
          <IconButton label="Next month" icon={ChevronRight} onPress={() => turn(1)} />
        </View>
      </View>
      <Swipeable onSwipe={turn}>
        <View aria-hidden style={styles.week}>
          {weeks[0]?.map((day, column) => (
            <Text
              key={column}
              variant="caption"
              color="muted"
              centered
              maxFontSizeMultiplier={1.3}
              style={styles.cell}
            >
              {formatDay(day, 'weekdayLetter')}
            </Text>
          ))}
        </View>
        {weeks.map((week, row) => (
          <View key={row} style={styles.week}>
            {week.map((day, column) =>
              monthOf(day) === month ? (
                <DayCell
                  key={column}
                  day={day}
                  isToday={day === today}
                  chosen={day === chosen}
                  marks={marks?.marks.filter((mark) => mark.day === day) ?? []}
                  birthdays={marks?.birthdays.filter((birthday) => birthday.day === day) ?? []}
                  onPress={() => onMove({ month, day })}
                />
              ) : (
                <View key={column} style={styles.cell} />
              ),
            )}
          </View>
        ))}
      </Swipeable>
      <View aria-hidden style={styles.legend}>
        {[...KINDS, 'planned' as const].map((key) => (
          <View key={key} style={styles.key}>
            <KindDot kind={key === 'planned' ? 'date' : key} planned={key === 'planned'} />
            <Text variant="caption" color="muted">
              {key === 'planned' ? 'Planned' : KIND_NAMES[key]}
            </Text>
          </View>
        ))}
      </View>
      {picking && (
        <MonthPicker
          month={month}
          onClose={() => setPicking(false)}
          onPick={(picked) => {
            setPicking(false);
            onMove({ month: picked, day: null });
          }}
        />
      )}
    </View>
  );
});

const useStyles = makeStyles((colors) => ({
  card: { gap: space.xs, padding: space.xs, borderRadius: radius.md, backgroundColor: colors.surface },
  header: { flexDirection: 'row', flexWrap: 'wrap', alignItems: 'center', justifyContent: 'space-between' },
  title: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: space.xs,
    minHeight: TARGET,
    maxWidth: '100%',
    paddingHorizontal: space.md,
    borderRadius: radius.sm,
  },
  shrink: { flexShrink: 1 },
  turns: { flexDirection: 'row', marginLeft: 'auto' },
  week: { flexDirection: 'row' },
  cell: { flex: 1 },
  legend: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    justifyContent: 'center',
    columnGap: space.lg,
    padding: space.sm,
  },
  key: { flexDirection: 'row', alignItems: 'center', gap: 6 },
}));
