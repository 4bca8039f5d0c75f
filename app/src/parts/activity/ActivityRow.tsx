import { router } from 'expo-router';
import { memo } from 'react';
import type { ReactNode } from 'react';
import { View } from 'react-native';
import { namesOf, stateOf } from '@/domain/activity';
import type { Activity } from '@/domain/records';
import { Stars } from '@/ui/Stars';
import { Text } from '@/ui/Text';
import { makeStyles } from '@/ui/theme';
import { radius, ROW, space } from '@/ui/tokens';
import { Touchable } from '@/ui/Touchable';
import { routes } from '@/toolkit/routes';
import { useNow } from '@/toolkit/useNow';
import { KindBadge } from './kinds';
import { TagList } from './TagList';
import { whenOf } from './wording';

interface Props {
  activity: Activity;
  /** Shown last, such as the text that a search matched. */
  excerpt?: ReactNode;
  /** Draws the names, the place and each tag, for a search to highlight them. */
  mark?: (text: string) => ReactNode;
}

export const ActivityRow = memo(function ActivityRow({ activity, excerpt, mark = String }: Props): ReactNode {
  const styles = useStyles();
  const now = useNow();
  const state = stateOf(activity, now);
  const { id, kind, people, place, tags, rating } = activity;
  return (
    <Touchable
      onPress={() => router.navigate(state === 'unrated' ? routes.rate(id) : routes.activity(id))}
      style={styles.row}
    >
      <KindBadge kind={kind} state={state} />
      <View style={styles.texts}>
        <View style={styles.top}>
          <Text
            variant="headline"
            color={state === 'cancelled' || people.length === 0 ? 'muted' : 'text'}
            style={styles.names}
          >
            {people.length > 0 ? mark(namesOf(people)) : namesOf(people)}
          </Text>
          {state === 'rated' && rating ? (
            <Stars value={rating.overall} />
          ) : state === 'unrated' ? (
            <Text variant="caption" color="accent" strong style={styles.badge}>
              Rate
            </Text>
          ) : (
            <Text variant="caption" color="muted" strong>
              {state === 'planned' ? 'Planned' : 'Cancelled'}
            </Text>
          )}
        </View>
        <Text variant="detail" color="muted">
          {whenOf(activity, now)}
          {place ? <> · {mark(place)}</> : null}
        </Text>
        <TagList tags={tags} mark={mark} />
        {excerpt}
      </View>
    </Touchable>
  );
});

const useStyles = makeStyles((colors) => ({
  row: { ...ROW, alignItems: 'flex-start' },
  texts: { flex: 1, gap: 2 },
  top: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    justifyContent: 'space-between',
    columnGap: space.sm,
  },
  names: { maxWidth: '100%' },
  badge: {
    paddingHorizontal: space.md,
    paddingVertical: 2,
    borderRadius: radius.md,
    overflow: 'hidden',
    backgroundColor: colors.accentTint,
  },
}));
