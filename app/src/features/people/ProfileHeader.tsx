import Merge from 'lucide-react-native/icons/merge';
import { useState } from 'react';
import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { STATUS_NAMES } from '@/domain/people';
import type { Together } from '@/domain/people';
import { figure } from '@/domain/trends/figures';
import type { Profile } from '@/journal/contacts/read';
import { formatBirthday, formatDay } from '@/ui/dates';
import { Group } from '@/ui/Group';
import { Row } from '@/ui/Row';
import { Text } from '@/ui/Text';
import { space } from '@/ui/tokens';
import { RatingsOverTime } from '../trends/RatingsOverTime';
import { Avatar } from '@/parts/person/Avatar';
import { MergeSheet } from './MergeSheet';
import { PhotoCarousel } from './PhotoCarousel';
import { ContactButtons } from '@/parts/person/ContactButtons';

function Figures({ activityCount, averageRating, lastSeen }: Together): ReactNode {
  if (!lastSeen) return null;
  const figures = [
    [activityCount === 1 ? 'Activity' : 'Activities', activityCount.toLocaleString('en')],
    ['Average rating', figure(averageRating, 1)],
    ['Last seen', formatDay(lastSeen)],
  ];
  return (
    <Group padded>
      <View style={styles.figures}>
        {figures.map(([label, figure]) => (
          <View key={label} accessible style={styles.figure}>
            <Text variant="headline">{figure}</Text>
            <Text variant="caption" color="muted">
              {label}
            </Text>
          </View>
        ))}
      </View>
    </Group>
  );
}

/** All of a profile that stands above its history. */
export function ProfileHeader({ profile }: { profile: Profile }): ReactNode {
  const [merging, setMerging] = useState(false);
  const { id, name, nickname, phone, email, birthday, howMet, status, notes, photoIds } = profile;
  const details = {
    Phone: phone,
    'E-mail': email,
    Birthday: birthday && formatBirthday(birthday),
    'How you met': howMet,
    Status: STATUS_NAMES[status],
  };
  return (
    <View style={styles.header}>
      <View style={styles.who}>
        {photoIds.length > 0 ? <PhotoCarousel ids={photoIds} /> : <Avatar person={profile} size={88} />}
        <View style={styles.names}>
          <Text variant="title" heading={1} centered>
            {name}
          </Text>
          {nickname ? <Text color="muted" centered>{`“${nickname}”`}</Text> : null}
        </View>
      </View>
      <ContactButtons contact={profile} />
      <Figures {...profile} />
      <Group>
        {Object.entries(details).map(([title, value]) =>
          value ? <Row key={title} title={title} value={value} /> : null,
        )}
      </Group>
      {notes ? (
        <Group title="Notes" padded>
          <Text selectable>{notes}</Text>
        </Group>
      ) : null}
      <RatingsOverTime contactId={id} />
      <Group>
        <Row title="Merge a duplicate" icon={Merge} onPress={() => setMerging(true)} />
      </Group>
      {merging && <MergeSheet kept={profile} onClose={() => setMerging(false)} />}
    </View>
  );
}

const styles = StyleSheet.create({
  header: { gap: space.lg },
  who: { alignItems: 'center', gap: space.md },
  names: { alignSelf: 'stretch' },
  figures: { flexDirection: 'row', flexWrap: 'wrap', gap: space.md },
  figure: { flexGrow: 1, maxWidth: '100%', alignItems: 'center' },
});
