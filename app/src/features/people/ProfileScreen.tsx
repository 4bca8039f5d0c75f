import { router, useLocalSearchParams } from 'expo-router';
import CalendarPlus from 'lucide-react-native/icons/calendar-plus';
import Trash from 'lucide-react-native/icons/trash';
import type { ReactNode } from 'react';
import { findProfile } from '@/journal/contacts/read';
import type { Profile } from '@/journal/contacts/read';
import { Button, HeaderButton, IconButton } from '@/ui/Button';
import { Text } from '@/ui/Text';
import { space } from '@/ui/tokens';
import { Timeline } from '@/parts/activity/Timeline';
import { Gone } from '@/toolkit/Loaded';
import { LoadedPage, Page } from '@/toolkit/Page';
import { routes } from '@/toolkit/routes';
import { useJournalQuery } from '@/toolkit/useJournalQuery';
import { ProfileHeader } from './ProfileHeader';
import { useDeleteContact } from './useDeleteContact';

function ProfilePage({ profile }: { profile: Profile }): ReactNode {
  const deleteContact = useDeleteContact();
  const { id } = profile;
  return (
    <Page
      title=""
      scroll={false}
      actions={
        <>
          <IconButton label="Delete" icon={Trash} onPress={() => deleteContact(profile)} />
          <HeaderButton label="Edit" onPress={() => router.navigate(routes.contactEditor(id))} />
        </>
      }
      footer={
        <Button
          label="Plan a date"
          icon={CalendarPlus}
          onPress={() => router.navigate(routes.activityEditor({ card: id }))}
        />
      }
    >
      <Timeline
        filter={{ contactId: id }}
        header={<ProfileHeader profile={profile} />}
        empty={
          <Text variant="detail" color="muted" centered style={{ padding: space.xl }}>
            Nothing together yet. What you plan or record will be listed here.
          </Text>
        }
      />
    </Page>
  );
}

export function ProfileScreen(): ReactNode {
  const { id } = useLocalSearchParams<{ id: string }>();
  const query = useJournalQuery(findProfile, [id]);
  return (
    <LoadedPage query={query}>
      {(profile) => (profile ? <ProfilePage profile={profile} /> : <Gone />)}
    </LoadedPage>
  );
}
