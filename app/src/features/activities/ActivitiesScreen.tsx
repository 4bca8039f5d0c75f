import { t } from '@lingui/core/macro';
import CalendarPlus from 'lucide/dist/esm/icons/calendar-plus.mjs';
import ListFilter from 'lucide/dist/esm/icons/list-filter.mjs';
import Plus from 'lucide/dist/esm/icons/plus.mjs';
import { useState } from 'react';
import type { ReactNode } from 'react';
import { StyleSheet } from 'react-native';
import { firstDayToOffer, monthOf } from '@/domain/calendar';
import { dayOf } from '@/domain/time';
import { isFiltered, JUST_ME, personFilter } from '@/journal/activities/filter';
import type { ActivityFilter } from '@/journal/activities/filter';
import { Button, FloatingButton, IconButton } from '@/ui/Button';
import { Chips } from '@/ui/Chip';
import { Box } from '@/ui/elements';
import { Segmented } from '@/ui/Segmented';
import { EmptyState } from '@/ui/states';
import { space } from '@/ui/tokens';
import { SafetyCards } from '../unlock/SafetyCards';
import { TabPage } from '@/toolkit/TabPage';
import { useJournal } from '@/toolkit/useJournal';
import { useNow } from '@/toolkit/useNow';
import { Calendar } from './calendar/Calendar';
import type { CalendarPlace } from './calendar/Calendar';
import { addActivity } from '@/parts/activity/openEditor';
import { KindFilter, PersonFilter, TagFilter } from '@/parts/activity/filters';
import { AwaitingRating } from './list/AwaitingRating';
import { DiscreetButton } from './list/DiscreetButton';
import { Timeline } from '@/parts/activity/Timeline';

const NO_FILTER: ActivityFilter = {};

function Activities(): ReactNode {
  const journal = useJournal();
  const today = dayOf(useNow());
  const [view, setView] = useState('list');
  // Null while the filters are put away, so that none can be on unseen.
  const [filter, setFilter] = useState<ActivityFilter | null>(null);
  // Null follows today, past midnight too.
  const [moved, setPlace] = useState<CalendarPlace | null>(null);
  const place = moved ?? { month: monthOf(today), day: today };
  const filtered = isFiltered(filter ?? NO_FILTER);

  const views = [
    { value: 'list', label: t({ message: 'List', comment: 'A way to show activities' }) },
    { value: 'calendar', label: t`Calendar` },
  ];

  return (
    <>
      <Box style={styles.controls}>
        <Box style={styles.views}>
          <Box style={styles.grow}>
            <Segmented
              label={t({ message: 'View', context: 'list or calendar' })}
              role="button"
              options={views}
              value={view}
              onChange={setView}
            />
          </Box>
          <DiscreetButton />
          <IconButton
            label={t({ message: 'Filter', comment: 'A button that shows the filters' })}
            icon={ListFilter}
            pressed={filter !== null}
            onPress={() => setFilter(filter ? null : {})}
          />
        </Box>
        {filter && (
          <Chips>
            <PersonFilter
              value={filter.solo ? JUST_ME : filter.contactId}
              onChange={(who) =>
                setFilter({ tagId: filter.tagId, kinds: filter.kinds, ...personFilter(who) })
              }
            />
            <TagFilter value={filter.tagId} onChange={(tagId) => setFilter({ ...filter, tagId })} />
            <KindFilter value={filter.kinds} onChange={(kinds) => setFilter({ ...filter, kinds })} />
          </Chips>
        )}
      </Box>
      {view === 'calendar' ? (
        <Calendar filter={filter ?? NO_FILTER} place={place} onMove={setPlace} />
      ) : (
        <Timeline
          // Another filter is another list, which starts at its top.
          key={JSON.stringify(filter ?? {})}
          filter={filter ?? NO_FILTER}
          header={
            !filtered && (
              <Box style={styles.lines}>
                <AwaitingRating />
                <SafetyCards />
              </Box>
            )
          }
          empty={
            <Box style={styles.empty}>
              {filtered ? (
                <EmptyState icon={ListFilter} title={t`No activities match`}>
                  <Button label={t`Clear filters`} look="plain" onPress={() => setFilter(null)} />
                </EmptyState>
              ) : (
                <EmptyState
                  icon={CalendarPlus}
                  title={t`No activities yet – add your first`}
                  message={t`Tap + to plan a date or record one. If you have kept track elsewhere, import it in Settings.`}
                />
              )}
            </Box>
          }
        />
      )}
      <FloatingButton
        label={t`Add activity`}
        icon={Plus}
        onPress={() =>
          addActivity(
            journal,
            view === 'calendar' ? (place.day ?? firstDayToOffer(place.month, today)) : null,
          )
        }
      />
    </>
  );
}

export function ActivitiesScreen(): ReactNode {
  return (
    <TabPage title={t`Activities`} scroll={false}>
      <Activities />
    </TabPage>
  );
}

const styles = StyleSheet.create({
  controls: { gap: space.xs, paddingLeft: space.lg, paddingRight: space.xs, paddingVertical: space.sm },
  views: { flexDirection: 'row', alignItems: 'center' },
  grow: { flex: 1, marginRight: space.xs },
  lines: { gap: space.sm, paddingTop: space.xs },
  empty: { paddingTop: space.xxl * 5 },
});
