import Cake from 'lucide-react-native/icons/cake';
import type { ReactNode } from 'react';
import { View } from 'react-native';
import { KIND_NAMES } from '@/domain/activity';
import type { Day, Person } from '@/domain/records';
import type { DayMark } from '@/journal/activities/month';
import { formatDay } from '@/ui/dates';
import { Icon } from '@/ui/Icon';
import { Text } from '@/ui/Text';
import { makeStyles } from '@/ui/theme';
import { radius } from '@/ui/tokens';
import { Touchable } from '@/ui/Touchable';
import { KindDot } from '@/parts/activity/kinds';

interface Props {
  day: Day;
  isToday: boolean;
  chosen: boolean;
  marks: DayMark[];
  birthdays: Person[];
  onPress: () => void;
}

const describe = ({ kind, planned, count }: DayMark): string =>
  `${planned ? 'planned ' : ''}${KIND_NAMES[kind].toLowerCase()}${count > 1 ? ` ${count} times` : ''}`;

export function DayCell({ day, isToday, chosen, marks, birthdays, onPress }: Props): ReactNode {
  const styles = useStyles();
  const label = [
    formatDay(day, 'full'),
    ...marks.map(describe),
    ...birthdays.map(({ name }) => `${name}’s birthday`),
  ];
  return (
    <Touchable aria-label={label.join(', ')} pressed={chosen} onPress={onPress} style={styles.cell}>
      <View style={[styles.disc, isToday && styles.today, chosen && styles.chosen]}>
        <Text
          variant="detail"
          color={chosen ? 'onAccent' : isToday ? 'accent' : 'text'}
          strong={chosen || isToday}
          maxFontSizeMultiplier={1.5}
        >
          {Number(day.slice(8))}
        </Text>
      </View>
      <View style={styles.dots}>
        {marks.map(({ kind, planned }) => (
          <KindDot key={`${kind} ${planned}`} kind={kind} planned={planned === 1} />
        ))}
      </View>
      {birthdays.length > 0 && (
        <View style={styles.cake}>
          <Icon shape={Cake} size={12} color="muted" />
        </View>
      )}
    </Touchable>
  );
}

const useStyles = makeStyles((colors) => ({
  cell: { flex: 1, alignItems: 'center', gap: 1, paddingVertical: 2, borderRadius: radius.sm },
  disc: {
    minWidth: 31,
    minHeight: 31,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: radius.full,
  },
  today: { backgroundColor: colors.accentTint },
  chosen: { backgroundColor: colors.accent },
  cake: { position: 'absolute', top: 0, right: 3 },
  dots: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    alignContent: 'center',
    justifyContent: 'center',
    gap: 3,
    minHeight: 12,
  },
}));
