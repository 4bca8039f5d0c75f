import { t } from '@lingui/core/macro';
import type { UseQueryResult } from '@tanstack/react-query';
import { memo } from 'react';
import type { Dispatch, ReactNode, SetStateAction } from 'react';
import { StyleSheet } from 'react-native';
import { daysOfMonth } from '@/domain/calendar';
import type { Month } from '@/domain/calendar';
import type { Day } from '@/domain/records';
import { readMonth } from '@/journal/activities/month';
import type { MonthMarks } from '@/journal/activities/month';
import type { ActivityFilter } from '@/journal/activities/filter';
import { formatDay } from '@/ui/dates';
import { Box } from '@/ui/elements';
import { GroupTitle } from '@/ui/Group';
import { Text } from '@/ui/Text';
import { space } from '@/ui/tokens';
import { Loaded } from '@/toolkit/Loaded';
import { useJournalQuery } from '@/toolkit/useJournalQuery';
import { Timeline } from '@/parts/activity/Timeline';
import { MonthCard } from './MonthCard';
import { Occasions } from './Occasions';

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
    if (query.error) return <Loaded query={query}>{() => null}</Loaded>;
    if (!query.data) return null;
    return (
      <Box style={styles.header}>
        <MonthCard month={month} days={query.data} chosen={day} onMove={onMove} />
        <Box style={styles.title}>
          <GroupTitle>{day ? formatDay(day, 'full') : t`The whole month`}</GroupTitle>
        </Box>
        <Occasions key={day ?? month} days={query.data} chosen={day} />
      </Box>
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
      inSight={3}
      header={<Header query={query} place={place} onMove={onMove} />}
      empty={
        <Text variant="detail" color="muted" style={styles.empty}>
          {day ? t`Nothing on this day. Tap + to add something.` : t`Nothing in this month.`}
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
