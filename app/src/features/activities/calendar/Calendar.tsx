import type { UseQueryResult } from '@tanstack/react-query';
import { memo } from 'react';
import type { Dispatch, ReactNode, SetStateAction } from 'react';
import { StyleSheet, View } from 'react-native';
import { daysOfMonth } from '@/domain/calendar';
import type { Month } from '@/domain/calendar';
import type { Day } from '@/domain/records';
import { readMonth } from '@/journal/activities/month';
import type { MonthMarks } from '@/journal/activities/month';
import type { ActivityFilter } from '@/journal/activities/filter';
import { formatDay } from '@/ui/dates';
import { GroupTitle } from '@/ui/Group';
import { Text } from '@/ui/Text';
import { space } from '@/ui/tokens';
import { Loaded } from '@/toolkit/Loaded';
import { useJournalQuery } from '@/toolkit/useJournalQuery';
import { Timeline } from '@/parts/activity/Timeline';
import { Birthdays } from './Birthdays';
import { MonthCard } from './MonthCard';

/** The month that is shown, and the day chosen in it. With no day, the whole month is listed. */
export interface CalendarPlace {
  month: Month;
  day: Day | null;
}

/** Null is today. */
export type Move = Dispatch<SetStateAction<CalendarPlace | null>>;

interface Props {
  filter: ActivityFilter;
  place: CalendarPlace;
  onMove: Move;
}

interface HeaderProps extends Omit<Props, 'filter'> {
  query: UseQueryResult<MonthMarks>;
}

const Header = memo(
  function Header({ query, place: { month, day }, onMove }: HeaderProps): ReactNode {
    const birthdays = query.data?.birthdays.filter((birthday) => !day || birthday.day === day) ?? [];
    return (
      <View style={styles.header}>
        {query.error ? (
          <Loaded query={query}>{() => null}</Loaded>
        ) : (
          <MonthCard month={month} marks={query.data} chosen={day} onMove={onMove} />
        )}
        <View style={styles.title}>
          <GroupTitle>{day ? formatDay(day, 'full') : 'The whole month'}</GroupTitle>
        </View>
        <Birthdays key={day ?? month} birthdays={birthdays} dated={!day} />
      </View>
    );
  },
  // It turns once the new month's dots are read, and so is drawn once.
  (_, { query }) => query.isPlaceholderData,
);

export function Calendar({ filter, place, onMove }: Props): ReactNode {
  const { month, day } = place;
  const query = useJournalQuery(readMonth, [month, filter], { keepPrevious: true });
  return (
    <Timeline
      filter={{ ...filter, ...(day ? { from: day, to: day } : daysOfMonth(month)) }}
      headings={false}
      header={<Header query={query} place={place} onMove={onMove} />}
      empty={
        <Text variant="detail" color="muted" style={styles.empty}>
          {day ? 'Nothing on this day. Tap + to add something.' : 'Nothing in this month.'}
        </Text>
      }
    />
  );
}

const styles = StyleSheet.create({
  header: { gap: space.sm, paddingTop: space.xs, paddingBottom: space.sm },
  title: { paddingTop: space.md },
  empty: { paddingHorizontal: space.lg },
});
