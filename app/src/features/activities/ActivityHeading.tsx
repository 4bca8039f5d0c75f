import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { namesOf, stateOf } from '@/domain/activity';
import type { Activity } from '@/domain/records';
import { formatDay, formatTime } from '@/ui/dates';
import { Text } from '@/ui/Text';
import { space } from '@/ui/tokens';
import { useNow } from '@/toolkit/useNow';
import { KindBadge } from '@/parts/activity/kinds';
import { TagList } from '@/parts/activity/TagList';
import { joined } from '@/parts/activity/wording';

/** Who, when and where, at the top of an activity's screens. */
export function ActivityHeading({ activity }: { activity: Activity }): ReactNode {
  const { kind, people, day, time, place, tags } = activity;
  return (
    <View style={styles.heading}>
      <View style={styles.badge}>
        <KindBadge kind={kind} state={stateOf(activity, useNow())} size={56} />
      </View>
      <Text variant="title" centered heading={2}>
        {namesOf(people)}
      </Text>
      <Text variant="detail" color="muted" centered>
        {joined(formatDay(day, 'full'), time && formatTime(time))}
      </Text>
      {place ? (
        <Text variant="detail" color="muted" centered>
          {place}
        </Text>
      ) : null}
      <TagList tags={tags} centered />
    </View>
  );
}

const styles = StyleSheet.create({
  heading: { gap: space.xs },
  badge: { alignItems: 'center', marginBottom: space.xs },
});
