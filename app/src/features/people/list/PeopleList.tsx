import { t } from '@lingui/core/macro';
import { router } from 'expo-router';
import ChevronDown from 'lucide/dist/esm/icons/chevron-down.mjs';
import ChevronUp from 'lucide/dist/esm/icons/chevron-up.mjs';
import { useCallback, useMemo } from 'react';
import type { ReactElement, ReactNode } from 'react';
import { StyleSheet } from 'react-native';
import type { ListedPerson, Section } from '@/domain/people';
import { dayOf } from '@/domain/time';
import { routes } from '@/toolkit/routes';
import { useDiscreet } from '@/toolkit/useJournal';
import { useNow } from '@/toolkit/useNow';
import { FLOATING_CLEARANCE } from '@/ui/Button';
import { Box } from '@/ui/elements';
import { GroupItem, GroupTitle } from '@/ui/Group';
import { Icon } from '@/ui/Icon';
import { List } from '@/ui/List';
import { Row } from '@/ui/Row';
import { space } from '@/ui/tokens';
import { formatNumber } from '@/wording/numbers';
import { PersonRow } from '../PersonRow';
import { statusName } from '@/parts/person/statusOptions';
import type { Arranged } from './usePeople';

type Item =
  | { type: 'heading'; id: Exclude<Section, 'ended'> }
  | { type: 'fold'; id: 'ended'; count: number; open: boolean }
  | { type: 'person'; id: string; person: ListedPerson; first: boolean; last: boolean };

const HEADINGS: Record<Exclude<Section, 'ended'>, () => string> = {
  planned: () => t({ message: 'Planned', context: 'heading over people with a plan' }),
  again: () => t({ message: 'Would see again', context: 'heading over people' }),
  rest: () => t`Everyone else`,
};

function itemsOf({ people, order, status, unfolded, complete, counts }: Arranged): Item[] {
  const folds = order === 'next' && status === null && counts.ended > 0;
  const fold: Item = { type: 'fold', id: 'ended', count: counts.ended, open: unfolded };
  const items = people.flatMap(({ section }, index): Item[] => {
    const isApart = (at: number): boolean => !people[at] || people[at].section !== section;
    const first = isApart(index - 1);
    const person = people[index]!;
    const row = { type: 'person', id: person.id, person, first, last: isApart(index + 1) } as const;
    if (first && section === 'ended') return folds ? [fold, { ...row, first: false }] : [row];
    // With nobody above them, they are not "everyone else".
    const headed = first && section && section !== 'ended' && (section !== 'rest' || index > 0);
    return headed ? [{ type: 'heading', id: section }, row] : [row];
  });
  return folds && complete && !unfolded ? [...items, fold] : items;
}

const idOf = ({ id }: Item): string => id;
const typeOf = ({ type }: Item): string => type;
const openProfile = ({ id }: ListedPerson): void => router.navigate(routes.contact(id));

interface Props {
  arranged: Arranged;
  onUnfolded: (unfolded: boolean) => void;
  onEnd: () => void;
}

export function PeopleList({ arranged, onUnfolded, onEnd }: Props): ReactNode {
  const items = useMemo(() => itemsOf(arranged), [arranged]);
  const discreet = useDiscreet();
  const today = dayOf(useNow());

  const renderItem = useCallback(
    ({ item, index }: { item: Item; index: number }): ReactElement => {
      if (item.type === 'person') {
        return (
          <GroupItem first={item.first} last={item.last}>
            <PersonRow person={item.person} today={today} discreet={discreet} onPress={openProfile} />
          </GroupItem>
        );
      }
      return (
        <Box style={[index > 0 && styles.apart, item.type === 'heading' && styles.heading]}>
          {item.type === 'heading' ? (
            <GroupTitle>{HEADINGS[item.id]()}</GroupTitle>
          ) : (
            <GroupItem first last={!item.open}>
              <Row
                title={statusName('ended')}
                value={formatNumber(item.count)}
                aria-expanded={item.open}
                trailing={<Icon shape={item.open ? ChevronUp : ChevronDown} size={18} color="outline" />}
                onPress={() => onUnfolded(!item.open)}
              />
            </GroupItem>
          )}
        </Box>
      );
    },
    [today, discreet, onUnfolded],
  );

  return (
    <List
      // A new arrangement starts from its top.
      key={`${arranged.order} ${arranged.status}`}
      data={items}
      keyExtractor={idOf}
      getItemType={typeOf}
      contentContainerStyle={styles.list}
      onEndReached={onEnd}
      renderItem={renderItem}
    />
  );
}

const styles = StyleSheet.create({
  list: { paddingHorizontal: space.lg, paddingBottom: FLOATING_CLEARANCE },
  apart: { paddingTop: space.lg + space.xs },
  heading: { paddingBottom: space.sm },
});
