import { keepPreviousData, useInfiniteQuery } from '@tanstack/react-query';
import { useIsFocused } from 'expo-router';
import { useDeferredValue, useMemo } from 'react';
import type { ReactElement, ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { isPlanned } from '@/domain/activity';
import { monthOf } from '@/domain/calendar';
import type { Activity } from '@/domain/records';
import type { ActivityFilter } from '@/journal/activities/read';
import { readTimeline } from '@/journal/activities/timeline';
import type { TimelineCursor } from '@/journal/activities/timeline';
import { FLOATING_CLEARANCE } from '@/ui/Button';
import { formatDay } from '@/ui/dates';
import { GroupItem, GroupTitle } from '@/ui/Group';
import { List } from '@/ui/List';
import { space } from '@/ui/tokens';
import { Loaded } from '../shell/Loaded';
import { useJournal } from '../shell/useJournal';
import { useNow } from '../shell/useNow';
import { ActivityRow } from './ActivityRow';

type Item = { month: string } | { activity: Activity; first: boolean; last: boolean };

const UPCOMING = 'Upcoming';

function itemsOf(activities: Activity[], headings: boolean, now: number): Item[] {
  const sections = activities.map((each) =>
    !headings ? '' : isPlanned(each, now) ? UPCOMING : monthOf(each.day),
  );
  return activities.flatMap((activity, index): Item[] => {
    const month = sections[index]!;
    const row = { activity, first: month !== sections[index - 1], last: month !== sections[index + 1] };
    return row.first && headings ? [{ month }, row] : [row];
  });
}

function renderItem({ item }: { item: Item }): ReactElement {
  return 'month' in item ? (
    <View style={styles.heading}>
      <GroupTitle>
        {item.month === UPCOMING ? UPCOMING : formatDay(`${item.month}-01`, 'monthAndYear')}
      </GroupTitle>
    </View>
  ) : (
    <GroupItem first={item.first} last={item.last}>
      <ActivityRow activity={item.activity} />
    </GroupItem>
  );
}

const keyOf = (item: Item): string => ('month' in item ? item.month : item.activity.id);
const typeOf = (item: Item): string => ('month' in item ? 'heading' : 'row');

interface Props {
  filter: ActivityFilter;
  /** Scrolls with the list. It is inset like the rows. */
  header?: ReactNode;
  empty: ReactNode;
  /** False leaves out "Upcoming" and the months. */
  headings?: boolean;
  /** How many rows fit under a tall header. They are painted before the others are drawn. */
  inSight?: number;
}

/** Activities in the journal's order, read a page at a time as the owner scrolls. */
export function Timeline({ filter, header, empty, headings = true, inSight }: Props): ReactNode {
  const journal = useJournal();
  const now = useNow();
  const query = useInfiniteQuery({
    queryKey: ['timeline', filter],
    queryFn: ({ pageParam }) => readTimeline(journal, filter, pageParam ?? { now: Date.now() }),
    initialPageParam: null as TimelineCursor | null,
    getNextPageParam: (page) => page.next,
    placeholderData: keepPreviousData,
    subscribed: useIsFocused(),
  });
  const { data, error } = query;
  const items = useMemo(
    () => itemsOf((!error && data?.pages.flatMap((page) => page.activities)) || [], headings, now),
    [data, error, headings, now],
  );

  const listed = data && !query.isPlaceholderData ? JSON.stringify(filter) : null;
  const painted = useDeferredValue(listed, null);
  const whole = !inSight || (listed !== null && listed === painted);

  return (
    <List
      data={whole ? items : items.slice(0, inSight)}
      renderItem={renderItem}
      keyExtractor={keyOf}
      getItemType={typeOf}
      onEndReached={() => whole && query.hasNextPage && query.fetchNextPage({ cancelRefetch: false })}
      contentContainerStyle={styles.content}
      ListHeaderComponent={<>{header}</>}
      ListEmptyComponent={<Loaded query={query}>{() => empty}</Loaded>}
    />
  );
}

const styles = StyleSheet.create({
  content: { paddingHorizontal: space.lg, paddingBottom: FLOATING_CLEARANCE },
  heading: { paddingTop: space.lg + space.xs, paddingBottom: space.sm },
});
