import Cake from 'lucide/dist/esm/icons/cake.mjs';
import TestTube from 'lucide/dist/esm/icons/test-tube.mjs';
import { memo } from 'react';
import type { ReactNode } from 'react';
import type { Day } from '@/domain/records';
import type { DayMarks } from '@/journal/activities/month';
import { KindDot } from '@/parts/activity/kinds';
import { formatDay } from '@/ui/dates';
import { Box, useTouchable } from '@/ui/elements';
import { decorative } from '@/ui/decorative';
import { Icon } from '@/ui/Icon';
import { Text } from '@/ui/Text';
import { makeStyles } from '@/ui/theme';
import { CLIPPED, radius } from '@/ui/tokens';
import { dayInWords, whoInBrief } from './dayInWords';

interface Props {
  day: Day;
  isToday: boolean;
  chosen: boolean;
  discreet: boolean;
  marks: DayMarks | undefined;
  onChoose: (day: Day) => void;
}

function Marks({ day, discreet }: { day: DayMarks; discreet: boolean }): ReactNode {
  const styles = useStyles();
  const { marks, people, birthdays, testIds } = day;
  return (
    <>
      <Box style={styles.dots}>
        {discreet
          ? marks.length > 0 && <KindDot kind="date" muted planned={marks.every(({ planned }) => planned)} />
          : marks.map(({ kind, planned }) => (
              <KindDot key={`${kind} ${planned}`} kind={kind} planned={planned} />
            ))}
        {birthdays.length > 0 && <Icon shape={Cake} size={11} color="muted" />}
        {!discreet && testIds.length > 0 && <Icon shape={TestTube} size={11} color="muted" />}
      </Box>
      {people.length > 0 && (
        <Text
          color="muted"
          numberOfLines={1}
          maxFontSizeMultiplier={1.3}
          style={styles.who}
          {...decorative(whoInBrief(day))}
        />
      )}
    </>
  );
}

export const DayCell = memo(function DayCell({
  day,
  isToday,
  chosen,
  discreet,
  marks,
  onChoose,
}: Props): ReactNode {
  const styles = useStyles();
  return useTouchable({
    'aria-label': marks ? dayInWords(day, marks, discreet) : formatDay(day, 'full'),
    pressed: chosen,
    onPress: () => onChoose(day),
    style: styles.cell,
    children: (
      <>
        <Text
          variant="detail"
          color={chosen ? 'onAccent' : isToday ? 'accent' : 'text'}
          strong={chosen || isToday}
          maxFontSizeMultiplier={1.5}
          style={[styles.number, isToday && styles.today, chosen && styles.chosen]}
        >
          {Number(day.slice(8))}
        </Text>
        {marks && <Marks day={marks} discreet={discreet} />}
      </>
    ),
  });
});

const useStyles = makeStyles((colors) => ({
  cell: { flex: 1, minWidth: 0, minHeight: 57, alignItems: 'center', borderRadius: radius.sm },
  number: { ...CLIPPED, minWidth: 28, paddingVertical: 4, textAlign: 'center', borderRadius: 14 },
  today: { backgroundColor: colors.accentTint },
  chosen: { backgroundColor: colors.accent },
  dots: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    alignContent: 'center',
    justifyContent: 'center',
    gap: 3,
    minHeight: 12,
  },
  who: { maxWidth: '100%', fontSize: 11, lineHeight: 14 },
}));
