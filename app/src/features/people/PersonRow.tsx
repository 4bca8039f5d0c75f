import { plural, t } from '@lingui/core/macro';
import Star from 'lucide/dist/esm/icons/star.mjs';
import { memo } from 'react';
import type { ReactNode } from 'react';
import { StyleSheet } from 'react-native';
import type { ListedPerson, Together } from '@/domain/people';
import type { Day } from '@/domain/records';
import { Avatar } from '@/parts/person/Avatar';
import { asideOf } from '@/parts/person/distinction';
import { FlagMark } from '@/parts/person/flags';
import { Box } from '@/ui/elements';
import { Icon } from '@/ui/Icon';
import { Text } from '@/ui/Text';
import { ROW, space, TITLE_LINE } from '@/ui/tokens';
import { Touchable } from '@/ui/Touchable';
import { daysAgo } from '@/wording/ago';
import { formatNumber } from '@/wording/numbers';
import { statusName } from '@/parts/person/statusOptions';

export function historyOf({ activityCount, lastSeen }: Together, today: Day): string {
  if (!lastSeen) return t`Not seen yet`;
  const ago = daysAgo(lastSeen, today);
  return plural(activityCount, {
    one: `# activity · last seen ${ago}`,
    other: `# activities · last seen ${ago}`,
  });
}

function AverageRating({ value }: { value: number }): ReactNode {
  const rating = formatNumber(value, 1);
  return (
    <Box role="img" aria-label={t`Average rating ${rating}`} style={styles.rating}>
      <Icon shape={Star} size={14} color="accent" filled />
      <Text variant="detail" strong>
        {rating}
      </Text>
    </Box>
  );
}

/** What brings them to mind: the latest note, or else how you met. */
function Cue({ person: { latestNote, howMet, distinction } }: { person: ListedPerson }): ReactNode {
  const cue = latestNote?.text.replace(/\s+/g, ' ') ?? (distinction?.by === 'howMet' ? '' : howMet);
  if (!cue) return null;
  const text = (
    <Text variant="detail" color="muted" numberOfLines={1} style={styles.cue}>
      {cue}
    </Text>
  );
  return latestNote?.flag ? (
    <Box style={styles.flagged}>
      <FlagMark flag={latestNote.flag} size={14} />
      {text}
    </Box>
  ) : (
    text
  );
}

function planOf(day: Day, today: Day): string {
  const when = daysAgo(day, today);
  return t({ message: `Next: ${when}`, comment: 'The next plan with a person, such as “in 3 days”' });
}

interface Props {
  person: ListedPerson;
  today: Day;
  /** Leaves out the photo and the cue. */
  discreet: boolean;
  onPress: (person: ListedPerson) => void;
}

export const PersonRow = memo(function PersonRow({ person, today, discreet, onPress }: Props): ReactNode {
  const { name, status, averageRating, nextDay } = person;
  const aside = asideOf(person);
  const history = historyOf(person, today);
  return (
    <Touchable onPress={() => onPress(person)} style={styles.row}>
      <Avatar person={person} size={48} photo={!discreet} />
      <Box style={styles.texts}>
        <Box style={styles.top}>
          <Text variant="headline" style={styles.name}>
            {aside ? <Text variant="headline">{name}</Text> : name}
            {aside ? <Text variant="detail" color="muted">{` · ${aside}`}</Text> : null}
          </Text>
          {averageRating ? <AverageRating value={averageRating} /> : null}
        </Box>
        {nextDay ? (
          <Text variant="detail" color="accent" strong>
            {planOf(nextDay, today)}
          </Text>
        ) : null}
        {discreet ? null : <Cue person={person} />}
        <Text variant="caption" color="muted">
          {status === 'active' ? history : `${statusName(status)} · ${history}`}
        </Text>
      </Box>
    </Touchable>
  );
});

const styles = StyleSheet.create({
  row: ROW,
  texts: { flex: 1, gap: 2 },
  top: TITLE_LINE,
  name: { maxWidth: '100%' },
  flagged: { flexDirection: 'row', alignItems: 'center', gap: space.xs },
  cue: { flexShrink: 1 },
  rating: { flexDirection: 'row', alignItems: 'center', gap: space.xs },
});
