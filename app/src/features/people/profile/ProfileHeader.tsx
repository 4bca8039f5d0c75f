import { t } from '@lingui/core/macro';
import Eye from 'lucide/dist/esm/icons/eye.mjs';
import { memo } from 'react';
import type { ReactNode } from 'react';
import { StyleSheet } from 'react-native';
import type { Overview } from '@/journal/contacts/story';
import { Avatar } from '@/parts/person/Avatar';
import { ContactButtons } from '@/parts/person/ContactButtons';
import { Button } from '@/ui/Button';
import { formatBirthday } from '@/ui/dates';
import { Box } from '@/ui/elements';
import { Group } from '@/ui/Group';
import { Later } from '@/ui/Later';
import { ReadOn } from '@/ui/ReadOn';
import { Row } from '@/ui/Row';
import { Text } from '@/ui/Text';
import { space } from '@/ui/tokens';
import { PhotoCarousel } from '../PhotoCarousel';
import { AtAGlance } from './AtAGlance';
import { RatingsOverTime } from './RatingsOverTime';
import { StatusControl } from './StatusControl';

function Details({ profile: { phone, email, birthday, notes } }: { profile: Overview }): ReactNode {
  if (!(phone || email || birthday || notes.trim())) return null;
  return (
    <Group>
      {phone ? <Row title={t({ message: 'Phone', context: 'noun: a phone number' })} value={phone} /> : null}
      {email ? <Row title={t({ message: 'E-mail', context: 'noun: an address' })} value={email} /> : null}
      {birthday ? <Row title={t`Birthday`} value={formatBirthday(birthday)} /> : null}
      {notes.trim() ? (
        <Box style={styles.notes}>
          <Text variant="detail" color="muted">{t`Notes`}</Text>
          <ReadOn text={notes} length={240} />
        </Box>
      ) : null}
    </Group>
  );
}

/** Without what should not be read from across a table. */
const veiled = ({ nextPlan, ...profile }: Overview): Overview => ({
  ...profile,
  photoIds: [],
  flags: [],
  ratings: [],
  notes: '',
  howMet: '',
  lastAnswer: null,
  nextPlan: nextPlan && { ...nextPlan, place: '' },
});

interface Props {
  profile: Overview;
  discreet: boolean;
  /** Lifts Discreet for this visit. */
  onReveal: () => void;
}

/** All of a profile that stands above its timeline. */
export const ProfileHeader = memo(function ProfileHeader({ discreet, onReveal, ...props }: Props): ReactNode {
  const profile = discreet ? veiled(props.profile) : props.profile;
  const { name, nickname, photoIds, ratings } = profile;
  const chart = <RatingsOverTime ratings={ratings} />;
  return (
    <Box style={styles.header}>
      {photoIds.length > 0 && (
        <Box style={styles.photos}>
          <PhotoCarousel ids={photoIds} />
        </Box>
      )}
      <Box style={styles.who}>
        {photoIds.length === 0 && <Avatar person={profile} size={64} photo={false} />}
        <Box style={styles.names}>
          <Text variant="title" heading={1}>
            {name}
          </Text>
          {nickname ? (
            <Text color="muted">{t({ message: `“${nickname}”`, comment: 'A nickname' })}</Text>
          ) : null}
        </Box>
      </Box>
      <AtAGlance profile={profile} />
      <StatusControl profile={profile} />
      <ContactButtons contact={profile} />
      {discreet && <Button look="plain" icon={Eye} label={t`Show what Discreet hides`} onPress={onReveal} />}
      <Details profile={profile} />
      {photoIds.length > 0 ? <Later>{chart}</Later> : chart}
    </Box>
  );
});

const styles = StyleSheet.create({
  header: { gap: space.md },
  photos: { alignItems: 'center' },
  who: { flexDirection: 'row', alignItems: 'center', gap: space.md, padding: space.xs },
  names: { flex: 1 },
  notes: { gap: 2, paddingHorizontal: space.lg, paddingVertical: space.md },
});
