import { t } from '@lingui/core/macro';
import { router } from 'expo-router';
import { memo } from 'react';
import type { ReactNode } from 'react';
import { firstLineOf, stateOf } from '@/domain/activity';
import type { ActivityState } from '@/domain/activity';
import type { Activity } from '@/domain/records';
import { routes } from '@/toolkit/routes';
import { useDiscreet } from '@/toolkit/useJournal';
import { useNow } from '@/toolkit/useNow';
import { Box } from '@/ui/elements';
import { Stars } from '@/ui/Stars';
import { Text } from '@/ui/Text';
import { makeStyles } from '@/ui/theme';
import { CLIPPED, radius, ROW, space, TITLE_LINE } from '@/ui/tokens';
import { Touchable } from '@/ui/Touchable';
import { whoOf } from '@/wording/activities';
import { Portrait } from './Portrait';
import { TagList } from './TagList';
import { whenOf } from './wording';

const MOST_TAGS = 6;

export const openActivity = ({ id }: Pick<Activity, 'id'>, state: ActivityState): void =>
  router.navigate(state === 'unrated' ? routes.rate(id) : routes.activity(id));

/** Its stars, or why it has none. */
export function StateMark({
  activity: { rating },
  state,
}: {
  activity: Activity;
  state: ActivityState;
}): ReactNode {
  const styles = useStyles();
  if (state === 'rated' && rating) return <Stars value={rating.overall} />;
  return state === 'unrated' ? (
    <Text variant="caption" color="accent" strong style={styles.badge}>
      {t({ message: 'Rate', context: 'give stars' })}
    </Text>
  ) : (
    <Text variant="caption" color="muted" strong>
      {state === 'planned' ? t`Planned` : t`Cancelled`}
    </Text>
  );
}

interface Props {
  activity: Activity;
  /** In place of the note's first line, such as the text that a search matched. */
  excerpt?: ReactNode;
  /** Draws the names, the place and each tag, for a search to highlight them. None is then cut short. */
  mark?: (text: string) => ReactNode;
}

export const ActivityRow = memo(function ActivityRow({ activity, excerpt, mark }: Props): ReactNode {
  const styles = useStyles();
  const now = useNow();
  const discreet = useDiscreet();
  const state = stateOf(activity, now);
  const { people, place, tags, solo, someoneElse } = activity;
  // "Just me" would give the kind away.
  const who =
    discreet && solo ? t({ message: 'Personal', comment: 'A neutral title for an entry' }) : whoOf(activity);
  const isUnknown = people.length === 0 && !solo && !someoneElse;
  const line = discreet ? '' : firstLineOf(activity);
  return (
    <Touchable onPress={() => openActivity(activity, state)} style={styles.row}>
      <Portrait activity={activity} state={state} discreet={discreet} />
      <Box style={styles.texts}>
        <Box style={styles.top}>
          <Text
            variant="headline"
            color={state === 'cancelled' || isUnknown ? 'muted' : 'text'}
            style={styles.names}
          >
            {mark && people.length > 0 ? mark(who) : who}
          </Text>
          <StateMark activity={activity} state={state} />
        </Box>
        <Box style={styles.line}>
          <Text variant="detail" color="muted" style={styles.names}>
            {whenOf(activity, now)}
          </Text>
          {place && !discreet ? (
            <Text
              variant="detail"
              color="muted"
              numberOfLines={mark ? undefined : 1}
              style={mark ? styles.names : styles.place}
            >
              {'\u00a0· '}
              {mark ? mark(place) : place}
            </Text>
          ) : null}
        </Box>
        {(!discreet && excerpt) ||
          (line ? (
            <Text variant="detail" numberOfLines={1}>
              {line}
            </Text>
          ) : null)}
        {!discreet && tags.length > 0 && (
          <TagList tags={tags} mark={mark} most={mark ? undefined : MOST_TAGS} />
        )}
      </Box>
    </Touchable>
  );
});

const useStyles = makeStyles((colors) => ({
  row: { ...ROW, alignItems: 'flex-start' },
  texts: { flex: 1, gap: 2 },
  top: TITLE_LINE,
  line: { flexDirection: 'row', flexWrap: 'wrap' },
  names: { maxWidth: '100%' },
  // It takes what the day leaves, or a line of its own when that is too little.
  place: { flexGrow: 1, flexShrink: 1, flexBasis: 72, minWidth: 0 },
  badge: {
    ...CLIPPED,
    paddingHorizontal: space.md,
    paddingVertical: 2,
    borderRadius: radius.md,
    backgroundColor: colors.accentTint,
  },
}));
