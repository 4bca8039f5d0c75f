import { router } from 'expo-router';
import Cake from 'lucide-react-native/icons/cake';
import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { birthdayNear } from '@/domain/birthday';
import type { Day } from '@/domain/records';
import { readReminder } from '@/journal/activities/reminder';
import { formatDay } from '@/ui/dates';
import { Group } from '@/ui/Group';
import { Row } from '@/ui/Row';
import { Stars } from '@/ui/Stars';
import { space } from '@/ui/tokens';
import { Avatar } from '@/parts/person/Avatar';
import { ContactButtons } from '@/parts/person/ContactButtons';
import { Loaded } from '@/toolkit/Loaded';
import { routes } from '@/toolkit/routes';
import { useJournalQuery } from '@/toolkit/useJournalQuery';
import { useNow } from '@/toolkit/useNow';
import { joined, whenOf } from '@/parts/activity/wording';

/** What is worth remembering about a person on the way to meet them. */
export function BeforeYouGo({ contactId, day }: { contactId: string; day: Day }): ReactNode {
  const now = useNow();
  const query = useJournalQuery(readReminder, [contactId]);
  return (
    <Loaded query={query}>
      {({ contact, last }) => {
        if (!contact) return null;
        const birthday = contact.birthday && birthdayNear(day, contact.birthday);
        return (
          <View style={styles.reminder}>
            <Group>
              <Row
                title={contact.name}
                detail={joined(contact.nickname, contact.howMet)}
                leading={<Avatar person={contact} size={40} />}
                onPress={() => router.navigate(routes.contact(contactId))}
              />
              {birthday ? (
                <Row icon={Cake} title={`Birthday on ${formatDay(birthday, 'dayAndMonth')}`} />
              ) : null}
              {contact.notes ? <Row title="Your notes" detail={contact.notes} /> : null}
              {last && (
                <Row
                  title="Last time"
                  detail={[joined(whenOf(last, now), last.place), last.notes, last.rating?.note]
                    .filter(Boolean)
                    .join('\n')}
                  trailing={last.rating ? <Stars value={last.rating.overall} /> : undefined}
                  onPress={() => router.navigate(routes.activity(last.id))}
                />
              )}
            </Group>
            <ContactButtons contact={contact} />
          </View>
        );
      }}
    </Loaded>
  );
}

const styles = StyleSheet.create({ reminder: { gap: space.sm } });
