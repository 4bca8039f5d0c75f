import CalendarPlus from 'lucide-react-native/icons/calendar-plus';
import ListFilter from 'lucide-react-native/icons/list-filter';
import Plus from 'lucide-react-native/icons/plus';
import { useState } from 'react';
import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { monthOf } from '@/domain/calendar';
import { dayOf } from '@/domain/time';
import type { ActivityFilter } from '@/journal/activities/filter';
import { Button, FloatingButton, IconButton } from '@/ui/Button';
import { Chips } from '@/ui/Chip';
import { Segmented } from '@/ui/Segmented';
import { EmptyState } from '@/ui/states';
import { space } from '@/ui/tokens';
import { BackupReminder } from '../backup/BackupReminder';
import { TabPage } from '@/toolkit/TabPage';
import { useJournal } from '@/toolkit/useJournal';
import { useNow } from '@/toolkit/useNow';
import { Calendar } from './calendar/Calendar';
import type { CalendarPlace } from './calendar/Calendar';
import { addActivity } from '@/parts/activity/openEditor';
import { KindFilter, PersonFilter, TagFilter } from '@/parts/activity/filters';
import { AwaitingRating } from './list/AwaitingRating';
import { Timeline } from '@/parts/activity/Timeline';

const VIEWS = [
  { value: 'list', label: 'List' },
  { value: 'calendar', label: 'Calendar' },
];

export function ActivitiesScreen(): ReactNode {
  const journal = useJournal();
  const today = dayOf(useNow());
  const [view, setView] = useState('list');
  // Null while the filters are put away, so that none can be on unseen.
  const [filter, setFilter] = useState<ActivityFilter | null>(null);
  // Null follows today, past midnight too.
  const [moved, setPlace] = useState<CalendarPlace | null>(null);
  const place = moved ?? { month: monthOf(today), day: today };
  const filtered = Object.values(filter ?? {}).some(Boolean);

  return (
    <TabPage title="Activities" scroll={false}>
      <View style={styles.controls}>
        <View style={styles.views}>
          <View style={styles.grow}>
            <Segmented label="View" role="button" options={VIEWS} value={view} onChange={setView} />
          </View>
          <IconButton
            label="Filter"
            icon={ListFilter}
            pressed={filter !== null}
            onPress={() => setFilter(filter ? null : {})}
          />
        </View>
        {filter && (
          <Chips>
            <PersonFilter
              value={filter.contactId}
              onChange={(contactId) => setFilter({ ...filter, contactId })}
            />
            <TagFilter value={filter.tagId} onChange={(tagId) => setFilter({ ...filter, tagId })} />
            <KindFilter
              value={filter.kinds?.[0]}
              onChange={(kind) => setFilter({ ...filter, kinds: kind && [kind] })}
            />
          </Chips>
        )}
      </View>
      {view === 'calendar' ? (
        <Calendar filter={filter ?? {}} place={place} onMove={setPlace} />
      ) : (
        <Timeline
          // Another filter is another list, which starts at its top.
          key={JSON.stringify(filter ?? {})}
          filter={filter ?? {}}
          header={
            !filtered && (
              <View style={styles.lines}>
                <AwaitingRating />
                <BackupReminder />
              </View>
            )
          }
          empty={
            <View style={styles.empty}>
              {filtered ? (
                <EmptyState icon={ListFilter} title="No activities match">
                  <Button label="Clear filters" look="plain" onPress={() => setFilter(null)} />
                </EmptyState>
              ) : (
                <EmptyState
                  icon={CalendarPlus}
                  title="No activities yet – add your first"
                  message="Tap + to plan a date or record one. If you have kept track elsewhere, import it in Settings."
                />
              )}
            </View>
          }
        />
      )}
      <FloatingButton
        label="Add activity"
        icon={Plus}
        onPress={() => addActivity(journal, view === 'calendar' ? place.day : null)}
      />
    </TabPage>
  );
}

const styles = StyleSheet.create({
  controls: { gap: space.xs, paddingLeft: space.lg, paddingRight: space.xs, paddingVertical: space.sm },
  views: { flexDirection: 'row', alignItems: 'center', gap: space.xs },
  grow: { flex: 1 },
  lines: { gap: space.sm, paddingTop: space.xs },
  empty: { paddingTop: space.xxl * 5 },
});
