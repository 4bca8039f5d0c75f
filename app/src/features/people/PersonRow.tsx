import Star from 'lucide-react-native/icons/star';
import { memo } from 'react';
import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { STATUS_NAMES } from '@/domain/people';
import type { ListedPerson } from '@/domain/people';
import { countOf } from '@/domain/text';
import { figure } from '@/domain/trends/figures';
import { formatDay } from '@/ui/dates';
import { Icon } from '@/ui/Icon';
import { Text } from '@/ui/Text';
import { ROW, space } from '@/ui/tokens';
import { Touchable } from '@/ui/Touchable';
import { Avatar } from '@/parts/person/Avatar';

interface Props {
  person: ListedPerson;
  onPress: (person: ListedPerson) => void;
}

export const PersonRow = memo(function PersonRow({ person, onPress }: Props): ReactNode {
  const { name, nickname, howMet, status, activityCount, averageRating, lastSeen } = person;
  const about = [status !== 'active' && STATUS_NAMES[status], nickname || howMet].filter(Boolean).join(' · ');
  const rating = averageRating && figure(averageRating, 1);
  const count = lastSeen ? countOf(activityCount, 'activity', 'activities') : 'Not seen yet';
  const seen = lastSeen && `last seen ${formatDay(lastSeen)}`;
  return (
    <Touchable onPress={() => onPress(person)} style={styles.row}>
      <Avatar person={person} size={48} />
      <View style={styles.texts}>
        <View style={styles.top}>
          <Text variant="headline" style={styles.name}>
            {name}
          </Text>
          {rating ? (
            <View role="img" aria-label={`Average rating ${rating}`} style={styles.rating}>
              <Icon shape={Star} size={14} color="accent" filled />
              <Text variant="detail" strong>
                {rating}
              </Text>
            </View>
          ) : null}
        </View>
        {about ? (
          <Text variant="detail" color="muted" numberOfLines={1}>
            {about}
          </Text>
        ) : null}
        <Text variant="caption" color="muted">
          {seen ? `${count} · ${seen}` : count}
        </Text>
      </View>
    </Touchable>
  );
});

const styles = StyleSheet.create({
  row: ROW,
  texts: { flex: 1, gap: 2 },
  top: { flexDirection: 'row', flexWrap: 'wrap', justifyContent: 'space-between', columnGap: space.sm },
  name: { maxWidth: '100%' },
  rating: { flexDirection: 'row', alignItems: 'center', gap: space.xs },
});
