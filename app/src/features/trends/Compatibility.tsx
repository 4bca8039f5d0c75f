import { router } from 'expo-router';
import { useState } from 'react';
import type { ReactNode } from 'react';
import { View } from 'react-native';
import { countOf } from '@/domain/text';
import { FEWEST_TO_RANK, weightsOf, withoutEnded } from '@/domain/trends/compatibility';
import type { RankedContact } from '@/domain/trends/compatibility';
import { figure } from '@/domain/trends/figures';
import { setPreference } from '@/journal/preferences';
import { Button } from '@/ui/Button';
import { Group, GroupItem } from '@/ui/Group';
import { ChoiceRow, Row } from '@/ui/Row';
import { Text } from '@/ui/Text';
import { makeStyles } from '@/ui/theme';
import { radius, space } from '@/ui/tokens';
import { Touchable } from '@/ui/Touchable';
import { useFirstFew } from '@/ui/useFirstFew';
import { joined } from '@/parts/activity/wording';
import { routes } from '@/toolkit/routes';
import { useAttempt } from '@/toolkit/useAttempt';
import { useJournal, usePreferences } from '@/toolkit/useJournal';

const PART_NAMES = { overall: 'Overall', chemistry: 'Chemistry', satisfaction: 'Satisfaction' };

function ScoreParts({ contact }: { contact: RankedContact }): ReactNode {
  const styles = useStyles();
  return (
    <View style={styles.parts}>
      {weightsOf(contact).map(({ part, mean, weight }) => (
        <View key={part} accessible style={styles.part}>
          <View style={styles.partLine}>
            <Text variant="detail" style={styles.name}>
              {PART_NAMES[part]}
              <Text variant="caption" color="muted">
                {mean === null ? ' · not rated' : ` · ${Number(figure(weight * 100, 1))}% of the score`}
              </Text>
            </Text>
            <Text variant="detail" strong>
              {figure(mean, 2)}
            </Text>
          </View>
          <View style={styles.track}>
            <View style={[styles.bar, { width: `${(mean ?? 0) * 20}%` }]} />
          </View>
        </View>
      ))}
      <Button look="plain" label="Open profile" onPress={() => router.navigate(routes.contact(contact.id))} />
    </View>
  );
}

function Ranked({ contact, namesake }: { contact: RankedContact; namesake: boolean }): ReactNode {
  const styles = useStyles();
  const [open, setOpen] = useState(false);
  const { name, nickname, howMet, status, rated, score } = contact;
  const ended = status === 'ended';
  return (
    <>
      <Touchable aria-expanded={open} onPress={() => setOpen(!open)} style={styles.row}>
        <View style={styles.name}>
          <Text color={ended ? 'muted' : 'text'}>{name}</Text>
          <Text variant="caption" color="muted">
            {joined(countOf(rated, 'rating'), namesake && (nickname || howMet), ended && 'Ended')}
          </Text>
        </View>
        <View style={[styles.track, styles.scoreTrack]}>
          <View style={[styles.bar, ended && styles.endedBar, { width: `${score * 20}%` }]} />
        </View>
        <Text variant="headline" color={ended ? 'muted' : 'text'} style={styles.score}>
          {figure(score, 1)}
        </Text>
      </Touchable>
      {open && <ScoreParts contact={contact} />}
    </>
  );
}

export function Compatibility({ ranking }: { ranking: RankedContact[] }): ReactNode {
  const journal = useJournal();
  const attempt = useAttempt();
  const { hideEnded } = usePreferences();
  const current = withoutEnded(ranking);
  const [shown, more] = useFirstFew(hideEnded ? current : ranking);
  return (
    <Group
      title="Compatibility"
      footer="Scores take all of a person’s ratings, whatever the timeframe or filter."
    >
      {shown.length === 0 ? (
        <Row title="Nobody to rank yet" detail={`A person needs ${FEWEST_TO_RANK} rated activities.`} />
      ) : (
        <View role="list" aria-label="Compatibility">
          {shown.map((contact, index) => (
            <View key={contact.id} role="listitem">
              <GroupItem first={index === 0} last={index === shown.length - 1}>
                <Ranked
                  contact={contact}
                  namesake={ranking.some(({ id, name }) => name === contact.name && id !== contact.id)}
                />
              </GroupItem>
            </View>
          ))}
        </View>
      )}
      {more}
      {current.length < ranking.length && (
        <ChoiceRow
          role="switch"
          title="Hide ended"
          checked={hideEnded}
          onPress={() => void attempt(() => setPreference(journal, 'hideEnded', !hideEnded, Date.now()))}
        />
      )}
    </Group>
  );
}

const useStyles = makeStyles((colors) => ({
  row: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: space.md,
    paddingHorizontal: space.lg,
    paddingVertical: space.sm,
    borderRadius: radius.md,
  },
  name: { flex: 1, minWidth: 0 },
  score: { fontVariant: ['tabular-nums'] },
  track: { height: 6, borderRadius: radius.full, backgroundColor: colors.fill },
  // One length in every row, so that the bars can be compared. A long name wraps.
  scoreTrack: { width: '22%' },
  bar: { height: 6, borderRadius: radius.full, backgroundColor: colors.accent },
  endedBar: { backgroundColor: colors.outline },
  parts: { paddingHorizontal: space.lg, paddingTop: space.xs },
  part: { gap: space.xs, paddingBottom: space.sm },
  partLine: { flexDirection: 'row', gap: space.md },
}));
