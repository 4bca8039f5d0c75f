import { router } from 'expo-router';
import { memo } from 'react';
import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import type { Activity } from '@/domain/records';
import { explainMatch, highlight } from '@/domain/search';
import { fold } from '@/domain/text';
import type { FoundPerson } from '@/journal/search';
import { Text } from '@/ui/Text';
import { ROW } from '@/ui/tokens';
import { Touchable } from '@/ui/Touchable';
import { ActivityRow } from '@/parts/activity/ActivityRow';
import { Avatar } from '@/parts/person/Avatar';
import { routes } from '@/toolkit/routes';
import { Highlighted } from './Highlighted';

interface Searched {
  terms: readonly string[];
}

export const PersonResult = memo(function PersonResult({
  person,
  terms,
}: Searched & { person: FoundPerson }): ReactNode {
  const { id, name, nickname, howMet, phone, email, notes } = person;
  const beyondName = terms.filter((term) => !fold(name).includes(term));
  const reason = explainMatch([nickname, howMet, notes, phone, email], beyondName);
  const about = nickname || howMet;
  return (
    <Touchable onPress={() => router.navigate(routes.contact(id))} style={styles.person}>
      <Avatar person={person} size={40} />
      <View style={styles.texts}>
        <Text variant="headline">
          <Highlighted pieces={highlight(name, terms)} />
        </Text>
        {reason.length > 0 || about ? (
          <Text variant="detail" color="muted">
            {reason.length > 0 ? <Highlighted pieces={reason} /> : about}
          </Text>
        ) : null}
      </View>
    </Touchable>
  );
});

export const ActivityResult = memo(function ActivityResult({
  activity,
  terms,
}: Searched & { activity: Activity }): ReactNode {
  const inNotes = explainMatch([activity.notes, activity.rating?.note ?? ''], terms);
  return (
    <ActivityRow
      activity={activity}
      mark={(text) => <Highlighted pieces={highlight(text, terms)} />}
      excerpt={
        inNotes.length > 0 && (
          <Text variant="detail">
            <Highlighted pieces={inNotes} />
          </Text>
        )
      }
    />
  );
});

const styles = StyleSheet.create({
  person: ROW,
  texts: { flex: 1, gap: 2 },
});
