import type { ReactNode } from 'react';
import { StyleSheet } from 'react-native';
import { stateOf } from '@/domain/activity';
import type { Activity } from '@/domain/records';
import { formatDay, formatTime } from '@/ui/dates';
import { Box } from '@/ui/elements';
import { Text } from '@/ui/Text';
import { space } from '@/ui/tokens';
import { useNow } from '@/toolkit/useNow';
import { KindBadge } from '@/parts/activity/kinds';
import { TagList } from '@/parts/activity/TagList';
import { joined } from '@/parts/activity/wording';
import { whoOf } from '@/wording/activities';

/** Who, when and where, at the top of an activity's screens. */
export function ActivityHeading({ activity }: { activity: Activity }): ReactNode {
  const { kind, day, time, place, tags } = activity;
  return (
    <Box style={styles.heading}>
      <Box style={styles.badge}>
        <KindBadge kind={kind} state={stateOf(activity, useNow())} size={48} />
      </Box>
      <Text variant="title" centered heading={2}>
        {whoOf(activity)}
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
    </Box>
  );
}

const styles = StyleSheet.create({
  heading: { gap: space.xs },
  badge: { alignItems: 'center', marginBottom: space.xs },
});
