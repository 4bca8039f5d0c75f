import { t } from '@lingui/core/macro';
import { useMemo } from 'react';
import type { ReactElement, ReactNode } from 'react';
import { StyleSheet } from 'react-native';
import type { Month } from '@/domain/calendar';
import type { ActivityFilter } from '@/journal/activities/filter';
import { readTimeline } from '@/journal/activities/timeline';
import type { TimelineEntry } from '@/journal/activities/timeline';
import { FLOATING_CLEARANCE } from '@/ui/Button';
import { formatDay } from '@/ui/dates';
import { Box } from '@/ui/elements';
import { GroupItem, GroupTitle } from '@/ui/Group';
import { List } from '@/ui/List';
import { space } from '@/ui/tokens';
import { Loaded } from '@/toolkit/Loaded';
import { ActivityRow } from './ActivityRow';
import { Listed, PagesContext } from './paging/Listed';
import type { ListPlace } from './paging/Listed';
import { useLongList } from './paging/useLongList';
import type { Reader } from '@/journal/store/access';
import type { Listing } from './paging/useLongList';

type Item = { month: Month | null } | (ListPlace & { first: boolean; last: boolean });

function itemsOf(entries: TimelineEntry[], headings: boolean): Item[] {
  return entries.flatMap(({ position, month }, index): Item[] => {
    const isApart = (other?: TimelineEntry): boolean => !other || (headings && other.month !== month);
    const row = { index, position, first: isApart(entries[index - 1]), last: isApart(entries[index + 1]) };
    return row.first && headings ? [{ month }, row] : [row];
  });
}

function renderItem({ item }: { item: Item }): ReactElement {
  return 'month' in item ? (
    <Box style={styles.heading}>
      <GroupTitle>{item.month ? formatDay(`${item.month}-01`, 'monthAndYear') : t`Upcoming`}</GroupTitle>
    </Box>
  ) : (
    <GroupItem first={item.first} last={item.last}>
      <Listed place={item}>{(activity) => <ActivityRow activity={activity} />}</Listed>
    </GroupItem>
  );
}

const keyOf = (item: Item): string => ('month' in item ? (item.month ?? 'upcoming') : `${item.position}`);
const typeOf = (item: Item): string => ('month' in item ? 'heading' : 'row');

interface Props {
  filter: ActivityFilter;
  /** Scrolls with the list. It is inset like the rows. */
  header?: ReactNode;
  empty: ReactNode;
  /** False leaves out "Upcoming" and the months. */
  headings?: boolean;
  /** How many rows can be seen under a tall header. */
  inSight?: number;
}

const readOutline = async (
  reader: Reader,
  filter: ActivityFilter,
  { count }: Listing,
): Promise<{ entries: TimelineEntry[] }> => ({
  entries: await readTimeline(reader, filter, count, Date.now()),
});

/** Activities in the journal's order, read a page at a time as the owner scrolls. */
export function Timeline({ filter, header, empty, headings = true, inSight }: Props): ReactNode {
  const { query, pages } = useLongList(readOutline, [filter], inSight);
  const entries = query.error ? undefined : query.data?.outline.entries;
  const items = useMemo(() => itemsOf(entries ?? [], headings), [entries, headings]);

  return (
    <PagesContext value={pages}>
      <List
        data={items}
        renderItem={renderItem}
        keyExtractor={keyOf}
        getItemType={typeOf}
        contentContainerStyle={styles.content}
        ListHeaderComponent={<>{header}</>}
        ListEmptyComponent={<Loaded query={query}>{() => empty}</Loaded>}
      />
    </PagesContext>
  );
}

const styles = StyleSheet.create({
  content: { paddingHorizontal: space.lg, paddingBottom: FLOATING_CLEARANCE },
  heading: { paddingTop: space.lg + space.xs, paddingBottom: space.sm },
});
