import SearchX from 'lucide-react-native/icons/search-x';
import { useMemo } from 'react';
import type { ReactElement, ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { countOf } from '@/domain/text';
import type { FoundPerson } from '@/journal/search';
import { GroupItem, GroupTitle } from '@/ui/Group';
import { List } from '@/ui/List';
import { Row } from '@/ui/Row';
import { EmptyState } from '@/ui/states';
import { space } from '@/ui/tokens';
import { Listed } from '@/parts/activity/paging/Listed';
import type { ListPlace } from '@/parts/activity/paging/Listed';
import { ActivityResult, PersonResult } from './resultRows';
import type { Results } from './useSearch';

type Item =
  | { type: 'heading'; id: string }
  | { type: 'person'; id: string; person: FoundPerson }
  | { type: 'more'; id: string; count: number }
  | ({ type: 'activity'; id: string } & ListPlace);

function itemsOf({ people, count, entries }: Results): Item[] {
  // The row that offers the others takes the last one's place.
  const shown = count > people.length ? people.slice(0, -1) : people;
  const personItems = shown.map((person): Item => ({ type: 'person', id: `person ${person.id}`, person }));
  if (shown !== people) personItems.push({ type: 'more', id: 'more', count: count - shown.length });
  const under = (id: string, items: Item[]): Item[] =>
    items.length ? [{ type: 'heading', id }, ...items] : [];
  return [
    ...under('People', personItems),
    ...under(
      'Activities',
      entries.map(({ position }, index) => ({ type: 'activity', id: `${position}`, position, index })),
    ),
  ];
}

const idOf = ({ id }: Item): string => id;

interface Props {
  results: Results;
  onAllPeople: () => void;
}

export function ResultList({ results, onAllPeople }: Props): ReactNode {
  const { terms } = results;
  const items = useMemo(() => itemsOf(results), [results]);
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
        {item.type === 'activity' && (
          <Listed place={item}>{(activity) => <ActivityResult activity={activity} terms={terms} />}</Listed>
        )}
        {item.type === 'more' && (
          <Row
            title={`Show ${countOf(item.count, 'other')}`}
            color="accent"
            trailing={null}
            onPress={onAllPeople}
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
      keyExtractor={idOf}
      getItemType={({ type }) => type}
      keyboardDismissMode="on-drag"
      contentContainerStyle={styles.list}
    />
  );
}

const styles = StyleSheet.create({
  list: { paddingHorizontal: space.lg, paddingBottom: space.xl },
  heading: { paddingTop: space.lg, paddingBottom: space.sm },
});
