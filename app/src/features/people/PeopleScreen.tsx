import { router } from 'expo-router';
import ArrowUpDown from 'lucide-react-native/icons/arrow-up-down';
import ListFilter from 'lucide-react-native/icons/list-filter';
import Plus from 'lucide-react-native/icons/plus';
import Users from 'lucide-react-native/icons/users';
import { useState } from 'react';
import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { STATUS_NAMES } from '@/domain/people';
import type { ListedPerson, PeopleOrder } from '@/domain/people';
import { STATUSES } from '@/domain/records';
import type { Status } from '@/domain/records';
import { setPreference } from '@/journal/preferences';
import { Button, FLOATING_CLEARANCE, FloatingButton } from '@/ui/Button';
import { Chips } from '@/ui/Chip';
import { GroupItem } from '@/ui/Group';
import { List } from '@/ui/List';
import { MenuChip } from '@/ui/MenuChip';
import type { Option } from '@/ui/Segmented';
import { EmptyState } from '@/ui/states';
import { space } from '@/ui/tokens';
import { Loaded } from '@/toolkit/Loaded';
import { routes } from '@/toolkit/routes';
import { TabPage } from '@/toolkit/TabPage';
import { useAttempt } from '@/toolkit/useAttempt';
import { useJournal, usePreferences } from '@/toolkit/useJournal';
import { PersonRow } from './PersonRow';
import { usePeople } from './usePeople';
import type { Arranged } from './usePeople';

const ORDERS: Option<PeopleOrder>[] = [
  { value: 'lastSeen', label: 'Last seen' },
  { value: 'rating', label: 'Rating' },
  { value: 'name', label: 'Name' },
];

const FILTERS: Option<Status | null>[] = [
  { value: null, label: 'Everyone' },
  ...STATUSES.map((value) => ({ value, label: STATUS_NAMES[value] })),
];

const idOf = ({ id }: ListedPerson): string => id;
const openProfile = ({ id }: ListedPerson): void => router.navigate(routes.contact(id));

interface ListProps {
  arranged: Arranged;
  onStatus: (status: Status | null) => void;
  onEnd: () => void;
}

function PeopleList({ arranged: { people, order, status }, onStatus, onEnd }: ListProps): ReactNode {
  const journal = useJournal();
  const attempt = useAttempt();
  return (
    <>
      <View style={styles.controls}>
        <Chips>
          <MenuChip
            label="Sort by"
            icon={ArrowUpDown}
            options={ORDERS}
            value={order}
            onChange={(value) => attempt(() => setPreference(journal, 'peopleOrder', value, Date.now()))}
          />
          <MenuChip label="Show" icon={ListFilter} options={FILTERS} value={status} onChange={onStatus} />
        </Chips>
      </View>
      {people.length === 0 ? (
        <EmptyState icon={Users} title={`Nobody is marked ${status}`}>
          <Button label="Show everyone" look="plain" onPress={() => onStatus(null)} />
        </EmptyState>
      ) : (
        <List
          // A new arrangement starts from its top.
          key={`${order} ${status}`}
          data={people}
          keyExtractor={idOf}
          contentContainerStyle={styles.list}
          onEndReached={onEnd}
          renderItem={({ item, index }) => (
            <GroupItem first={index === 0} last={index === people.length - 1}>
              <PersonRow person={item} onPress={openProfile} />
            </GroupItem>
          )}
        />
      )}
    </>
  );
}

export function PeopleScreen(): ReactNode {
  const [status, setStatus] = useState<Status | null>(null);
  const { query, readMore } = usePeople({ order: usePreferences().peopleOrder, status });
  return (
    <TabPage title="People" scroll={false}>
      <Loaded query={query}>
        {(arranged) =>
          arranged.people.length > 0 || arranged.status ? (
            <PeopleList arranged={arranged} onStatus={setStatus} onEnd={readMore} />
          ) : (
            <EmptyState
              icon={Users}
              title="No one here yet"
              message="Add someone with the + button, or name them when you add an activity."
            />
          )
        }
      </Loaded>
      <FloatingButton
        label="Add contact"
        icon={Plus}
        onPress={() => router.navigate(routes.contactEditor())}
      />
    </TabPage>
  );
}

const styles = StyleSheet.create({
  controls: { paddingHorizontal: space.lg, paddingBottom: space.sm },
  list: { paddingHorizontal: space.lg, paddingBottom: FLOATING_CLEARANCE },
});
