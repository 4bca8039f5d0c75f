import { t } from '@lingui/core/macro';
import type { QueryClient } from '@tanstack/react-query';
import { router, useLocalSearchParams } from 'expo-router';
import Merge from 'lucide/dist/esm/icons/merge.mjs';
import Trash from 'lucide/dist/esm/icons/trash.mjs';
import { memo, useCallback, useState } from 'react';
import type { ReactNode } from 'react';
import { StyleSheet } from 'react-native';
import { readOverview } from '@/journal/contacts/story';
import type { Overview } from '@/journal/contacts/story';
import type { Reader } from '@/journal/store/access';
import { loadContactWays } from '@/parts/person/ContactButtons';
import { loadPhoto } from '@/parts/person/usePhoto';
import { Gone } from '@/toolkit/Loaded';
import { LoadedPage, Page } from '@/toolkit/Page';
import { routes } from '@/toolkit/routes';
import { useDiscreet } from '@/toolkit/useJournal';
import { useJournalQuery } from '@/toolkit/useJournalQuery';
import { Button, HeaderButton, IconButton } from '@/ui/Button';
import { Box } from '@/ui/elements';
import { space } from '@/ui/tokens';
import { MergeSheet } from './MergeSheet';
import { ProfileHeader } from './ProfileHeader';
import { StoryList, useStory } from './StoryList';
import { useDeleteContact } from './useDeleteContact';

async function readProfile(
  reader: Reader,
  id: string,
  now: number,
  cache: QueryClient,
): Promise<Overview | null> {
  const [profile] = await Promise.all([readOverview(reader, id, now), loadContactWays(cache)]);
  const [photoId] = profile?.photoIds ?? [];
  if (photoId) await loadPhoto(reader, cache, photoId, 'image');
  return profile;
}

const Actions = memo(function Actions({ profile }: { profile: Overview }): ReactNode {
  const deleteContact = useDeleteContact();
  const [merging, setMerging] = useState(false);
  return (
    <>
      <IconButton label={t`Merge a duplicate`} icon={Merge} onPress={() => setMerging(true)} />
      <IconButton label={t`Delete`} icon={Trash} onPress={() => deleteContact(profile)} />
      <HeaderButton label={t`Edit`} onPress={() => router.navigate(routes.contactEditor(profile.id))} />
      {merging && <MergeSheet kept={profile} onClose={() => setMerging(false)} />}
    </>
  );
});

const Footer = memo(function Footer({ card }: { card: string }): ReactNode {
  return (
    <Box style={styles.footer}>
      <Button
        label={t`Add a note`}
        look="secondary"
        onPress={() => router.navigate(routes.noteEditor({ card }))}
        style={styles.half}
      />
      <Button
        label={t`Plan a date`}
        onPress={() => router.navigate(routes.activityEditor({ card }))}
        style={styles.half}
      />
    </Box>
  );
});

const PENDING = { data: undefined, error: null, isFetching: true, refetch: () => undefined };

export function ProfileScreen(): ReactNode {
  const { id } = useLocalSearchParams<{ id: string }>();
  const overview = useJournalQuery(readProfile, [id]);
  const story = useStory(id);
  const [revealed, setRevealed] = useState(false);
  const discreet = useDiscreet() && !revealed;
  const reveal = useCallback(() => setRevealed(true), []);
  // Both are waited for, so that the page is drawn once.
  const query = story.query.isPending ? PENDING : overview;
  return (
    <LoadedPage query={query}>
      {(profile) =>
        profile ? (
          <Page title="" scroll={false} actions={<Actions profile={profile} />} footer={<Footer card={id} />}>
            <StoryList
              contactId={id}
              story={story}
              discreet={discreet}
              header={<ProfileHeader profile={profile} discreet={discreet} onReveal={reveal} />}
            />
          </Page>
        ) : (
          <Gone />
        )
      }
    </LoadedPage>
  );
}

const styles = StyleSheet.create({
  footer: { flexDirection: 'row', flexWrap: 'wrap', gap: space.sm },
  half: { flexGrow: 1 },
});
