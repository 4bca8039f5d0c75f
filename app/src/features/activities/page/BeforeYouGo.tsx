import { t } from '@lingui/core/macro';
import { router } from 'expo-router';
import Cake from 'lucide/dist/esm/icons/cake.mjs';
import type { ReactNode } from 'react';
import { StyleSheet } from 'react-native';
import { birthdayNear } from '@/domain/birthday';
import type { Day } from '@/domain/records';
import type { Reminder } from '@/journal/activities/reminder';
import { joined, whenOf } from '@/parts/activity/wording';
import { Avatar } from '@/parts/person/Avatar';
import { ContactButtons } from '@/parts/person/ContactButtons';
import { Facts } from '@/parts/person/Fact';
import { Flags } from '@/parts/person/flags';
import { routes } from '@/toolkit/routes';
import { useNow } from '@/toolkit/useNow';
import { formatDay } from '@/ui/dates';
import { Box } from '@/ui/elements';
import { Group } from '@/ui/Group';
import { ReadOn } from '@/ui/ReadOn';
import { Row } from '@/ui/Row';
import { Stars } from '@/ui/Stars';
import { Text } from '@/ui/Text';
import { space } from '@/ui/tokens';

function Quote({ source, text }: { source: string; text: string }): ReactNode {
  return (
    <Box>
      <Text variant="caption" color="muted" numberOfLines={1}>
        {source}
      </Text>
      <ReadOn text={text} />
    </Box>
  );
}

/** What is worth remembering about a person on the way to meet them. */
export function BeforeYouGo({ contact, flags, last, written, day }: Reminder & { day: Day }): ReactNode {
  const now = useNow();
  if (!contact) return null;
  const near = contact.birthday && birthdayNear(day, contact.birthday);
  const birthday = near && formatDay(near, 'dayAndMonth');
  const notes = contact.notes.trim();
  return (
    <Box style={styles.reminder}>
      <Group title={t`Before you go`}>
        <Row
          title={contact.name}
          detail={joined(contact.nickname, contact.howMet)}
          leading={<Avatar person={contact} size={40} />}
          onPress={() => router.navigate(routes.contact(contact.id))}
        />
        {birthday ? <Row icon={Cake} title={t`Birthday on ${birthday}`} /> : null}
        {flags.length > 0 && (
          <Facts>
            <Flags notes={flags} />
          </Facts>
        )}
        {last && (
          <Row
            title={t({ message: 'Last time', comment: 'The last time together' })}
            detail={joined(whenOf(last, now), last.place)}
            trailing={last.rating ? <Stars value={last.rating.overall} /> : undefined}
            onPress={() => router.navigate(routes.activity(last.id))}
          />
        )}
        {written.length > 0 || notes ? (
          <Facts>
            {written.map(({ id, day, place, text }, index) =>
              // Straight under "Last time", its words need no heading.
              index === 0 && id === last?.id ? (
                <ReadOn key={id} text={text} />
              ) : (
                <Quote key={id} source={joined(whenOf({ day, time: null }, now), place)} text={text} />
              ),
            )}
            {notes ? <Quote source={t`From their profile`} text={notes} /> : null}
          </Facts>
        ) : null}
      </Group>
      <ContactButtons contact={contact} />
    </Box>
  );
}

const styles = StyleSheet.create({ reminder: { gap: space.sm } });
