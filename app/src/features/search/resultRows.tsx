import { t } from '@lingui/core/macro';
import { router } from 'expo-router';
import TestTube from 'lucide/dist/esm/icons/test-tube.mjs';
import { memo } from 'react';
import type { ReactNode } from 'react';
import { StyleSheet } from 'react-native';
import type { Activity, Test } from '@/domain/records';
import { explainMatch, highlight, highlightDigits, joinPieces } from '@/domain/search';
import type { Piece } from '@/domain/search';
import { fold } from '@/domain/text';
import type { FoundPerson } from '@/journal/search';
import { ActivityRow } from '@/parts/activity/ActivityRow';
import { Avatar } from '@/parts/person/Avatar';
import { asideOf } from '@/parts/person/distinction';
import { routes } from '@/toolkit/routes';
import { useDiscreet } from '@/toolkit/useJournal';
import { formatDay } from '@/ui/dates';
import { Box } from '@/ui/elements';
import { Icon } from '@/ui/Icon';
import { Text } from '@/ui/Text';
import { ROW } from '@/ui/tokens';
import { Touchable } from '@/ui/Touchable';
import { infectionName, methodName } from '@/wording/health';
import { Highlighted } from './Highlighted';
import type { Results, Sought } from './useSearch';

type Searched = Pick<Sought, 'terms'>;

const PICTURE = 40;

/** The words that a text on show does not account for. */
const beyond = (shown: string, terms: readonly string[]): string[] =>
  terms.filter((term) => !fold(shown).includes(term));

interface FoundRowProps {
  route: string;
  picture: ReactNode;
  title: ReactNode;
  reason: Piece[];
}

function FoundRow({ route, picture, title, reason }: FoundRowProps): ReactNode {
  const discreet = useDiscreet();
  return (
    <Touchable onPress={() => router.navigate(route)} style={styles.row}>
      {picture}
      <Box style={styles.texts}>
        <Text variant="headline">{title}</Text>
        {reason.length > 0 && !discreet && (
          <Text variant="detail" color="muted" numberOfLines={4}>
            <Highlighted pieces={reason} />
          </Text>
        )}
      </Box>
    </Touchable>
  );
}

export const PersonResult = memo(function PersonResult({
  person,
  terms,
  number = '',
}: Pick<Sought, 'terms' | 'number'> & { person: FoundPerson }): ReactNode {
  const { id, name, nickname, howMet, phone, email, notes, quickNotes } = person;
  const aside = asideOf(person);
  const unshown = beyond(`${name} ${aside}`, terms);
  const inPhone = highlightDigits(phone, [number, ...unshown]);
  const texts = [nickname, howMet, notes, ...quickNotes, inPhone ? '' : phone, email];
  const reason = joinPieces([explainMatch(texts, unshown), inPhone]);
  return (
    <FoundRow
      route={routes.contact(id)}
      picture={<Avatar person={person} size={PICTURE} photo={!useDiscreet()} />}
      title={
        <>
          <Highlighted pieces={highlight(name, terms)} />
          {aside ? (
            <Text variant="detail" color="muted">
              {' · '}
              <Highlighted pieces={highlight(aside, terms)} />
            </Text>
          ) : null}
        </>
      }
      reason={reason.length > 0 || aside === howMet ? reason : highlight(howMet, [])}
    />
  );
});

export const TestRow = memo(function TestResult({ test, terms }: Searched & { test: Test }): ReactNode {
  const day = formatDay(test.day);
  const infections = test.results.map(({ infection }) => infectionName(infection));
  return (
    <FoundRow
      route={routes.test(test.id)}
      picture={
        <Box style={styles.picture}>
          <Icon shape={TestTube} color="muted" />
        </Box>
      }
      title={t({ message: `Test on ${day}`, context: 'medical' })}
      reason={explainMatch([...infections, test.note], terms)}
    />
  );
});

export const ActivityResult = memo(function ActivityResult({
  activity,
  terms,
  nicknames,
}: Pick<Results, 'terms' | 'nicknames'> & { activity: Activity }): ReactNode {
  const { notes, rating, methods, people, place, tags } = activity;
  const written = [notes, rating?.note ?? ''];
  const shown = [...written, place, ...[...people, ...tags].map(({ name }) => name)].join('\n');
  const unshown = [...people.map(({ id }) => nicknames[id] ?? ''), ...methods.map(methodName)];
  const reason = joinPieces([explainMatch(unshown, beyond(shown, terms)), explainMatch(written, terms)]);
  return (
    <ActivityRow
      activity={activity}
      mark={(text) => <Highlighted pieces={highlight(text, terms)} />}
      excerpt={
        reason.length > 0 ? (
          <Text variant="detail">
            <Highlighted pieces={reason} />
          </Text>
        ) : undefined
      }
    />
  );
});

const styles = StyleSheet.create({
  row: ROW,
  texts: { flex: 1, gap: 2 },
  picture: { width: PICTURE, alignItems: 'center' },
});
