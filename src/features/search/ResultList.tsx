import SearchX from 'lucide-react-native/icons/search-x';
import { useState } from 'react';
import type { ReactElement, ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import type { Activity } from '@/domain/records';
import { countOf } from '@/domain/text';
import type { FoundPerson } from '@/journal/search';
import { GroupItem, GroupTitle } from '@/ui/Group';
import { List } from '@/ui/List';
import { Row } from '@/ui/Row';
import { EmptyState } from '@/ui/states';
import { space } from '@/ui/tokens';
import { ActivityResult, PersonResult } from './resultRows';
import type { Results } from './useSearch';

type Item =
  | { type: 'heading'; id: string }
  | { type: 'person'; id: string; person: FoundPerson }
  | { type: 'more'; id: string; count: number }
  | { type: 'activity'; id: string; activity: Activity };

// More would push the activities out of sight.
const FIRST_PEOPLE = 4;

function itemsOf({ people, activities }: Results, allPeople: boolean): Item[] {
  const shown = allPeople || people.length <= FIRST_PEOPLE + 1 ? people : people.slice(0, FIRST_PEOPLE);
  const personItems = shown.map((person): Item => ({ type: 'person', id: `person ${person.id}`, person }));
  if (shown !== people) personItems.push({ type: 'more', id: 'more', count: people.length - shown.length });
  const under = (id: string, items: Item[]): Item[] =>
    items.length ? [{ type: 'heading', id }, ...items] : [];
  return [
    ...under('People', personItems),
    ...under(
      'Activities',
      activities.map((activity) => ({ type: 'activity', id: activity.id, activity })),
    ),
  ];
}

export function ResultList({ results, onEnd }: { results: Results; onEnd: () => void }): ReactNode {
  const [allPeople, setAllPeople] = useState(false);
  const { terms } = results;
  const items = itemsOf(results, allPeople);
  const endsGroup = (index: number): boolean => (items[index]?.type ?? 'heading') === 'heading';

  function renderItem({ item, index }: { item: Item; index: number }): ReactElement {
    if (item.type === 'heading') {
      return (
        <View style={styles.heading}>
          <GroupTitle>{item.id}</GroupTitle>
        </View>
      );
    }
    return (
      <GroupItem first={endsGroup(index - 1)} last={endsGroup(index + 1)}>
        {item.type === 'person' && <PersonResult person={item.person} terms={terms} />}
        {item.type === 'activity' && <ActivityResult activity={item.activity} terms={terms} />}
        {item.type === 'more' && (
          <Row
            title={`Show ${countOf(item.count, 'other')}`}
            color="accent"
            trailing={null}
            onPress={() => setAllPeople(true)}
          />
        )}
      </GroupItem>
    );
  }

  if (items.length === 0) {
    return <EmptyState icon={SearchX} title="Nothing found" message="Try fewer words, or a part of one." />;
  }
  return (
    <List
      data={items}
      renderItem={renderItem}
      keyExtractor={({ id }) => id}
      getItemType={({ type }) => type}
      onEndReached={onEnd}
      keyboardDismissMode="on-drag"
      contentContainerStyle={styles.list}
    />
  );
}

const styles = StyleSheet.create({
  list: { paddingHorizontal: space.lg, paddingBottom: space.xl },
  heading: { paddingTop: space.lg, paddingBottom: space.sm },
});
