import { t } from '@lingui/core/macro';
import { useCallback, useMemo } from 'react';
import type { ReactElement, ReactNode } from 'react';
import { StyleSheet } from 'react-native';
import { PAGE_SIZE } from '@/journal/activities/read';
import { readStory } from '@/journal/contacts/story';
import type { Story } from '@/journal/contacts/story';
import type { Reader } from '@/journal/store/access';
import { Listed, PagesContext } from '@/parts/activity/paging/Listed';
import { useLongList } from '@/parts/activity/paging/useLongList';
import type { Listing } from '@/parts/activity/paging/useLongList';
import { Loaded } from '@/toolkit/Loaded';
import { formatDay } from '@/ui/dates';
import { Box } from '@/ui/elements';
import { GroupItem, GroupTitle } from '@/ui/Group';
import { List } from '@/ui/List';
import { Text } from '@/ui/Text';
import { space } from '@/ui/tokens';
import { storyItems } from './storyItems';
import type { StoryItem } from './storyItems';
import { NoteRow, TogetherRow } from './storyRows';

// Past the first page the whole order is read, a number and a day a row, so that the scrollbar reaches the start.
const ALL = 1e9;

const readOutline = (reader: Reader, contactId: string, { count }: Listing): Promise<Story> =>
  readStory(reader, contactId, count > PAGE_SIZE ? ALL : count, Date.now());

type FollowedStory = ReturnType<typeof useLongList<[string], Story>>;

// Its rows show no photos.
export const useStory = (contactId: string): FollowedStory => useLongList(readOutline, [contactId], 0);

const idOf = ({ id }: StoryItem): string => id;
const typeOf = ({ type }: StoryItem): string => type;

interface Props {
  contactId: string;
  story: FollowedStory;
  header: ReactElement;
  discreet: boolean;
}

/** One timeline of a person's activities and notes, read a page at a time as the owner scrolls. */
export function StoryList({ contactId, story: { query, pages }, header, discreet }: Props): ReactNode {
  const outline = query.error ? undefined : query.data?.outline;
  const items = useMemo(() => (outline ? storyItems(outline) : []), [outline]);

  const renderItem = useCallback(
    ({ item }: { item: StoryItem }): ReactElement =>
      item.type === 'heading' ? (
        <Box style={styles.heading}>
          <GroupTitle>{item.month ? formatDay(`${item.month}-01`, 'monthAndYear') : t`Upcoming`}</GroupTitle>
        </Box>
      ) : (
        <GroupItem first={item.first} last={item.last}>
          {item.type === 'note' ? (
            <NoteRow note={item.note} discreet={discreet} />
          ) : (
            <Listed place={item}>
              {(activity) => <TogetherRow activity={activity} contactId={contactId} discreet={discreet} />}
            </Listed>
          )}
        </GroupItem>
      ),
    [contactId, discreet],
  );

  return (
    <PagesContext value={pages}>
      <List
        data={items}
        renderItem={renderItem}
        keyExtractor={idOf}
        getItemType={typeOf}
        contentContainerStyle={styles.content}
        ListHeaderComponent={header}
        ListEmptyComponent={
          <Loaded query={query}>
            {() => (
              <Text variant="detail" color="muted" centered style={styles.empty}>
                {t`Nothing together yet. What you plan, record or note will be listed here.`}
              </Text>
            )}
          </Loaded>
        }
      />
    </PagesContext>
  );
}

const styles = StyleSheet.create({
  content: { paddingHorizontal: space.lg, paddingBottom: space.lg },
  heading: { paddingTop: space.lg + space.xs, paddingBottom: space.sm },
  empty: { padding: space.xl },
});
