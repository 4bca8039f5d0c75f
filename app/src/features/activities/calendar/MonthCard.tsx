import { t } from '@lingui/core/macro';
import ChevronDown from 'lucide/dist/esm/icons/chevron-down.mjs';
import ChevronLeft from 'lucide/dist/esm/icons/chevron-left.mjs';
import ChevronRight from 'lucide/dist/esm/icons/chevron-right.mjs';
import { memo, useCallback, useMemo, useState } from 'react';
import type { ReactNode } from 'react';
import { monthOf, shiftMonth, weeksOf } from '@/domain/calendar';
import type { Month } from '@/domain/calendar';
import type { Day } from '@/domain/records';
import { dayOf } from '@/domain/time';
import type { MonthMarks } from '@/journal/activities/month';
import { IconButton } from '@/ui/Button';
import { formatDay } from '@/ui/dates';
import { Box } from '@/ui/elements';
import { Icon } from '@/ui/Icon';
import { Swipeable } from '@/ui/Swipeable';
import { Text } from '@/ui/Text';
import { makeStyles } from '@/ui/theme';
import { radius, space, TARGET } from '@/ui/tokens';
import { Touchable } from '@/ui/Touchable';
import { useDiscreet, useWeekStart } from '@/toolkit/useJournal';
import { useNow } from '@/toolkit/useNow';
import type { Move } from './Calendar';
import { DayCell } from './DayCell';
import { Legend } from './Legend';
import { MonthPicker } from './MonthPicker';

interface Props {
  month: Month;
  days: MonthMarks;
  chosen: Day | null;
  onMove: Move;
}

export const MonthCard = memo(function MonthCard({ month, days, chosen, onMove }: Props): ReactNode {
  const styles = useStyles();
  const today = dayOf(useNow());
  const weekStart = useWeekStart();
  const weeks = useMemo(() => weeksOf(month, weekStart), [month, weekStart]);
  const discreet = useDiscreet();
  const choose = useCallback((day: Day) => onMove({ month: monthOf(day), day }), [onMove]);
  const [picking, setPicking] = useState(false);
  const title = formatDay(`${month}-01`, 'monthAndYear');
  // From the month that was last asked for, which a quick second tap may come before.
  const turn = (months: number): void =>
    onMove((place) => ({ month: shiftMonth(place?.month ?? monthOf(today), months), day: null }));

  return (
    <Box style={styles.card}>
      <Box style={styles.header}>
        <Touchable
          aria-label={t`${title}, choose a month`}
          onPress={() => setPicking(true)}
          style={styles.title}
        >
          <Text variant="headline" style={styles.shrink}>
            {title}
          </Text>
          <Icon shape={ChevronDown} size={18} color="accent" />
        </Touchable>
        <Box style={styles.turns}>
          <Touchable onPress={() => onMove(null)} style={styles.title}>
            <Text variant="detail" color="accent" strong>
              {t`Today`}
            </Text>
          </Touchable>
          <IconButton label={t`Previous month`} icon={ChevronLeft} onPress={() => turn(-1)} />
          <IconButton label={t`Next month`} icon={ChevronRight} onPress={() => turn(1)} />
        </Box>
      </Box>
      <Swipeable onSwipe={turn}>
        <Box aria-hidden style={styles.week}>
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
        </Box>
        {weeks.map((week, row) => (
          <Box key={row} style={[styles.week, styles.ruled]}>
            {week.map((day, column) =>
              monthOf(day) === month ? (
                <DayCell
                  key={column}
                  day={day}
                  isToday={day === today}
                  chosen={day === chosen}
                  discreet={discreet}
                  marks={days[day]}
                  onChoose={choose}
                />
              ) : (
                <Box key={column} style={styles.cell} />
              ),
            )}
          </Box>
        ))}
      </Swipeable>
      {!discreet && <Legend />}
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
    </Box>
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
  // Without it, a name lies as near to the day below as to its own.
  ruled: { borderTopWidth: 1, borderColor: colors.line, paddingTop: 2 },
  cell: { flex: 1 },
}));
