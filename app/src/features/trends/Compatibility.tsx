import { plural, t } from '@lingui/core/macro';
import { router } from 'expo-router';
import { memo, useState } from 'react';
import type { ReactNode } from 'react';
import { FEWEST_RANKED } from '@/domain/trends/bestMatch';
import { weightsOf, withoutEnded } from '@/domain/trends/compatibility';
import type { RankedContact } from '@/domain/trends/compatibility';
import { setPreference } from '@/journal/preferences';
import { Button } from '@/ui/Button';
import { Box } from '@/ui/elements';
import { Group, GroupItem } from '@/ui/Group';
import { ChoiceRow } from '@/ui/Row';
import { Text } from '@/ui/Text';
import { makeStyles } from '@/ui/theme';
import { radius, space } from '@/ui/tokens';
import { Touchable } from '@/ui/Touchable';
import { useFirstFew } from '@/ui/useFirstFew';
import { joined } from '@/parts/activity/wording';
import { routes } from '@/toolkit/routes';
import { useAttempt } from '@/toolkit/useAttempt';
import { useJournal, usePreferences } from '@/toolkit/useJournal';
import { scoreName } from '@/wording/activities';
import { numberFormat } from '@/wording/numbers';
import { apartFromNamesakes, formatMean } from './figureWords';

function shareOfScore(weight: number): string {
  const percent = numberFormat({ style: 'percent', maximumFractionDigits: 1 }).format(weight);
  return t`${percent} of the score`;
}

function ScoreParts({ contact }: { contact: RankedContact }): ReactNode {
  const styles = useStyles();
  return (
    <Box style={styles.parts}>
      {weightsOf(contact).map(({ part, mean, weight }) => (
        <Box key={part} accessible style={styles.part}>
          <Box style={styles.partLine}>
            <Text variant="detail" style={styles.name}>
              {scoreName(part)}
              <Text variant="caption" color="muted">
                {` · ${mean === null ? t`Not rated` : shareOfScore(weight)}`}
              </Text>
            </Text>
            <Text variant="detail" strong>
              {formatMean(mean)}
            </Text>
          </Box>
          <Box style={styles.track}>
            <Box style={[styles.bar, { width: `${(mean ?? 0) * 20}%` }]} />
          </Box>
        </Box>
      ))}
      <Button
        look="plain"
        label={t`Open profile`}
        onPress={() => router.navigate(routes.contact(contact.id))}
      />
    </Box>
  );
}

function Ranked({ contact, distinction }: { contact: RankedContact; distinction: string }): ReactNode {
  const styles = useStyles();
  const [open, setOpen] = useState(false);
  const { name, status, rated, score } = contact;
  const ended = status === 'ended';
  return (
    <>
      <Touchable aria-expanded={open} onPress={() => setOpen(!open)} style={styles.row}>
        <Box style={styles.name}>
          <Text color={ended ? 'muted' : 'text'}>{name}</Text>
          <Text variant="caption" color="muted">
            {joined(plural(rated, { one: '# rating', other: '# ratings' }), distinction, ended && t`Ended`)}
          </Text>
        </Box>
        <Box style={[styles.track, styles.scoreTrack]}>
          <Box style={[styles.bar, ended && styles.endedBar, { width: `${score * 20}%` }]} />
        </Box>
        <Text variant="headline" color={ended ? 'muted' : 'text'} style={styles.score}>
          {formatMean(score)}
        </Text>
      </Touchable>
      {open && <ScoreParts contact={contact} />}
    </>
  );
}

/** A ranking of one is none. */
export const Compatibility = memo(function Compatibility({ ranking }: { ranking: RankedContact[] }) {
  const journal = useJournal();
  const attempt = useAttempt();
  const preferences = usePreferences();
  const { hideEnded, hideRanking } = preferences;
  const current = withoutEnded(ranking);
  const [shown, more] = useFirstFew(hideEnded ? current : ranking);
  if (ranking.length < FEWEST_RANKED) return null;

  const switchFor = (name: 'hideEnded' | 'hideRanking', title: string): ReactNode => (
    <ChoiceRow
      key={name}
      role="switch"
      title={title}
      checked={preferences[name]}
      onPress={() => void attempt(() => setPreference(journal, name, !preferences[name], Date.now()))}
    />
  );

  return (
    <Group
      title={t`Compatibility`}
      footer={
        hideRanking ? undefined : t`Scores take all of a person’s ratings, whatever the timeframe or filter.`
      }
    >
      {!hideRanking && shown.length > 0 && (
        <Box role="list" aria-label={t`Compatibility`}>
          {shown.map((contact, index) => (
            <Box key={contact.id} role="listitem">
              <GroupItem first={index === 0} last={index === shown.length - 1}>
                <Ranked contact={contact} distinction={apartFromNamesakes(contact, ranking)} />
              </GroupItem>
            </Box>
          ))}
        </Box>
      )}
      {!hideRanking && more}
      {!hideRanking && current.length < ranking.length && switchFor('hideEnded', t`Hide ended`)}
      {switchFor('hideRanking', t`Hide ranking`)}
    </Group>
  );
});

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
