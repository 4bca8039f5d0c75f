import { plural, t } from '@lingui/core/macro';
import SearchX from 'lucide/dist/esm/icons/search-x.mjs';
import { memo, useMemo, useState } from 'react';
import type { ReactElement, ReactNode } from 'react';
import { StyleSheet } from 'react-native';
import type { Test } from '@/domain/records';
import type { FoundPerson } from '@/journal/search';
import { Box } from '@/ui/elements';
import { GroupItem, GroupTitle } from '@/ui/Group';
import { List } from '@/ui/List';
import { Row } from '@/ui/Row';
import { EmptyState } from '@/ui/states';
import { space } from '@/ui/tokens';
import { Listed } from '@/parts/activity/paging/Listed';
import type { ListPlace } from '@/parts/activity/paging/Listed';
import { ActivityResult, PersonResult, TestRow } from './resultRows';
import type { Results } from './useSearch';

type Kind = 'people' | 'tests' | 'activities';

type Item =
  | { type: 'heading'; id: Kind }
  | { type: 'person'; id: string; person: FoundPerson }
  | { type: 'test'; id: string; test: Test }
  | { type: 'more'; id: string; of: Kind; count: number }
  | ({ type: 'activity'; id: string } & ListPlace);

const HEADINGS: Record<Kind, () => string> = {
  people: () => t`People`,
  tests: () => t({ message: 'Tests', context: 'medical' }),
  activities: () => t`Activities`,
};

const FIRST_TESTS = 3;

/** A heading and its rows, out of `count` in all. The row that offers the others takes the last one's place. */
function groupOf(kind: Kind, rows: Item[], count = rows.length): Item[] {
  if (rows.length === 0) return [];
  const more: Item = { type: 'more', id: `more ${kind}`, of: kind, count: count - rows.length + 1 };
  return [{ type: 'heading', id: kind }, ...(count > rows.length ? [...rows.slice(0, -1), more] : rows)];
}

const itemsOf = ({ people, count, tests, entries }: Results, allTests: boolean): Item[] => [
  ...groupOf(
    'people',
    people.map((person) => ({ type: 'person', id: `person ${person.id}`, person })),
    count,
  ),
  ...groupOf(
    'tests',
    tests.slice(0, allTests ? undefined : FIRST_TESTS).map((test) => ({ type: 'test', id: test.id, test })),
    tests.length,
  ),
  ...groupOf(
    'activities',
    entries.map(({ position }, index) => ({ type: 'activity', id: String(position), position, index })),
  ),
];

const othersOf = (count: number): string => plural(count, { one: 'Show # other', other: 'Show # others' });

const idOf = ({ id }: Item): string => id;

interface Props {
  results: Results;
  onAllPeople: () => void;
}

export const ResultList = memo(function ResultList({ results, onAllPeople }: Props): ReactNode {
  const { terms, number, nicknames } = results;
  const [allTests, setAllTests] = useState(false);
  const items = useMemo(() => itemsOf(results, allTests), [results, allTests]);
  const endsGroup = (index: number): boolean => (items[index]?.type ?? 'heading') === 'heading';

  function renderItem({ item, index }: { item: Item; index: number }): ReactElement {
    if (item.type === 'heading') {
      return (
        <Box style={styles.heading}>
          <GroupTitle>{HEADINGS[item.id]()}</GroupTitle>
        </Box>
      );
    }
    return (
      <GroupItem first={endsGroup(index - 1)} last={endsGroup(index + 1)}>
        {item.type === 'person' && <PersonResult person={item.person} terms={terms} number={number} />}
        {item.type === 'test' && <TestRow test={item.test} terms={terms} />}
        {item.type === 'activity' && (
          <Listed place={item}>
            {(activity) => <ActivityResult activity={activity} terms={terms} nicknames={nicknames} />}
          </Listed>
        )}
        {item.type === 'more' && (
          <Row
            title={othersOf(item.count)}
            color="accent"
            trailing={null}
            onPress={item.of === 'people' ? onAllPeople : () => setAllTests(true)}
          />
        )}
      </GroupItem>
    );
  }

  if (items.length === 0) {
    return (
      <EmptyState icon={SearchX} title={t`Nothing found`} message={t`Try fewer words, or a part of one.`} />
    );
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
});

const styles = StyleSheet.create({
  list: { paddingHorizontal: space.lg, paddingBottom: space.xl },
  heading: { paddingTop: space.lg, paddingBottom: space.sm },
});
