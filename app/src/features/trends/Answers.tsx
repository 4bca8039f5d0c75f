import Ellipsis from 'lucide-react-native/icons/ellipsis';
import EqualApproximately from 'lucide-react-native/icons/equal-approximately';
import TrendingDown from 'lucide-react-native/icons/trending-down';
import TrendingUp from 'lucide-react-native/icons/trending-up';
import UserRound from 'lucide-react-native/icons/user-round';
import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { withoutEnded } from '@/domain/trends/compatibility';
import type { RankedContact } from '@/domain/trends/compatibility';
import type { Trends } from '@/domain/trends/trends';
import { Group } from '@/ui/Group';
import { Icon } from '@/ui/Icon';
import type { IconShape } from '@/ui/Icon';
import { Text } from '@/ui/Text';
import { useColors } from '@/ui/theme';
import { radius, space } from '@/ui/tokens';
import { bestAnswer, frequencyAnswer, ratingAnswer } from './sentences';
import type { Answer } from './sentences';

const ICONS = { up: TrendingUp, down: TrendingDown, unclear: EqualApproximately, tooFew: Ellipsis };

interface RowProps extends Answer {
  icon: IconShape;
  color: 'date' | 'sex' | 'accent';
}

function AnswerRow({ headline, figures, icon, color }: RowProps): ReactNode {
  const colors = useColors();
  return (
    <View accessible style={styles.row}>
      <View style={[styles.disc, { backgroundColor: colors[`${color}Tint`] }]}>
        <Icon shape={icon} size={18} color={color} />
      </View>
      <View style={styles.texts}>
        <Text variant="headline">{headline}</Text>
        <Text variant="detail" color="muted">
          {figures}
        </Text>
      </View>
    </View>
  );
}

interface Props {
  trends: Trends;
  /** Undefined until it has been read. */
  ranking: RankedContact[] | undefined;
}

export function Answers({ trends: { dates, sex, span }, ranking }: Props): ReactNode {
  return (
    <Group>
      <AnswerRow {...ratingAnswer(dates.change, span.to)} icon={ICONS[dates.change.verdict]} color="date" />
      <AnswerRow {...frequencyAnswer(sex.change, span.to)} icon={ICONS[sex.change.verdict]} color="sex" />
      {ranking && <AnswerRow {...bestAnswer(withoutEnded(ranking)[0])} icon={UserRound} color="accent" />}
    </Group>
  );
}

const styles = StyleSheet.create({
  row: {
    flexDirection: 'row',
    alignItems: 'flex-start',
    gap: space.md,
    padding: space.md,
    paddingLeft: space.lg,
  },
  disc: { marginTop: 2, padding: 7, borderRadius: radius.full },
  texts: { flex: 1, gap: 2 },
});
