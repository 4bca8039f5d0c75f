import { router } from 'expo-router';
import CalendarRange from 'lucide-react-native/icons/calendar-range';
import Star from 'lucide-react-native/icons/star';
import Stethoscope from 'lucide-react-native/icons/stethoscope';
import { useState } from 'react';
import type { ReactNode } from 'react';
import { View } from 'react-native';
import { TIMEFRAMES } from '@/domain/trends/timeframes';
import type { Timeframe } from '@/domain/trends/timeframes';
import { readTrends } from '@/journal/trends/days';
import { readRanking } from '@/journal/trends/ratings';
import { Chips } from '@/ui/Chip';
import { Group } from '@/ui/Group';
import { Row } from '@/ui/Row';
import { Segmented } from '@/ui/Segmented';
import { space } from '@/ui/tokens';
import { PersonFilter, TagFilter } from '@/parts/activity/filters';
import { Loaded } from '@/toolkit/Loaded';
import { routes } from '@/toolkit/routes';
import { TabPage } from '@/toolkit/TabPage';
import { useWeekStart } from '@/toolkit/useJournal';
import { useJournalQuery } from '@/toolkit/useJournalQuery';
import { Answers } from './Answers';
import { Charts } from './Charts';
import { Compatibility } from './Compatibility';
import type { Reader } from '@/journal/store/access';
import type { Trends } from '@/domain/trends/trends';
import type { TrendsQuery } from '@/journal/trends/days';

const OPTIONS = TIMEFRAMES.map((value) => ({ value, label: value }));

const readFiltered = async (
  reader: Reader,
  query: TrendsQuery,
  now: number,
): Promise<{ trends: Trends; filter: TrendsQuery['filter'] }> => ({
  trends: await readTrends(reader, query, now),
  filter: query.filter,
});

export function TrendsScreen(): ReactNode {
  const [timeframe, setTimeframe] = useState<Timeframe>('6M');
  const [contactId, setContactId] = useState<string>();
  const [tagId, setTagId] = useState<string>();
  const query = { timeframe, weekStartsOn: useWeekStart(), filter: { contactId, tagId } };
  // The filter comes back with its result, since the last result stays up while the next is read.
  const trends = useJournalQuery(readFiltered, [query], { keepPrevious: true });
  const ranking = useJournalQuery(readRanking, []);

  return (
    <TabPage title="Trends">
      <View style={{ gap: space.xs, marginBottom: -space.sm }}>
        <Segmented
          role="button"
          label="Timeframe"
          options={OPTIONS}
          value={timeframe}
          onChange={setTimeframe}
        />
        <Chips>
          <PersonFilter value={contactId} onChange={setContactId} />
          <TagFilter value={tagId} onChange={setTagId} />
        </Chips>
      </View>
      <Loaded query={trends}>
        {(shown) => (
          <>
            <Answers trends={shown.trends} ranking={ranking.data} />
            <Charts {...shown} />
            <Loaded query={ranking}>{(contacts) => <Compatibility ranking={contacts} />}</Loaded>
            <Group>
              <Row
                icon={Star}
                title="What goes with your best dates"
                onPress={() => router.navigate(routes.standouts)}
              />
              <Row
                icon={CalendarRange}
                title="A year at a glance"
                onPress={() => router.navigate(routes.year)}
              />
              <Row
                icon={Stethoscope}
                title="For a clinic visit"
                onPress={() => router.navigate(routes.health)}
              />
            </Group>
          </>
        )}
      </Loaded>
    </TabPage>
  );
}
