import { useDeferredValue, useMemo, useState } from 'react';
import type { ReactNode } from 'react';
import { FlatList, StyleSheet, View } from 'react-native';
import { nameKey } from '@/domain/text';
import type { PeopleChoices } from '@/journal/imports/add';
import type { Preview } from '@/transfer/import/preview';
import { Button } from '@/ui/Button';
import { GroupItem, GroupTitle } from '@/ui/Group';
import { Text } from '@/ui/Text';
import { FormScrollView } from '@/ui/keyboard';
import { Input } from '@/ui/TextField';
import { space } from '@/ui/tokens';
import { Page } from '@/toolkit/Page';
import { AddFooter } from './AddFooter';
import { ItemRow } from './ItemRow';
import { NamesInEvents, NamesInFile } from './NamesInFile';
import { ReadingOptions } from './ReadingOptions';
import { isCard, isNewContact, isUndecided, itemsMatching, mentionsIn, type Item } from './selection';
import { SkippedRows, Summary } from './Summary';
import { recordsInWords } from './useUndoImport';

const LIST_TITLES = {
  spreadsheet: 'Activities',
  health: 'Activities',
  calendar: 'Events',
  contacts: 'Contacts',
};
const FEW = 8;

interface Props {
  name: string;
  preview: Preview;
  /** How far the file has been read again after an answer, or null. */
  rereading: number | null;
  onAnswer: (id: string, value: string) => void;
}

export function PreviewPage({ name, preview, rereading, onAnswer }: Props): ReactNode {
  const isCalendar = preview.format === 'calendar';
  // A spreadsheet's rows are known by their line, so that a tick outlasts a change of columns.
  const keyOf = (item: Item): string =>
    preview.format === 'spreadsheet' ? String(item.line) : item.fingerprint;
  const [ticks, setTicks] = useState<ReadonlyMap<string, boolean>>(new Map());
  const [people, setPeople] = useState<PeopleChoices>(new Map());
  const [query, setQuery] = useState('');

  const isTicked = (item: Item): boolean => ticks.get(keyOf(item)) ?? !isCalendar;
  const tick = (items: Item[], on: boolean): void =>
    setTicks(new Map([...ticks, ...items.map((item) => [keyOf(item), on] as const)]));

  const items = useMemo((): Item[] => {
    // A calendar is searched from today back, ahead of its years of repeats to come.
    const { activities, cards, readAt } = preview;
    if (preview.format !== 'calendar') return [...cards, ...activities];
    return [
      ...activities.filter(({ startAt }) => startAt <= readAt).reverse(),
      ...activities.filter(({ startAt }) => startAt > readAt),
    ];
  }, [preview]);
  const typed = useDeferredValue(query);
  const shown = useMemo(() => itemsMatching(items, typed), [items, typed]);
  const activities = preview.activities.filter(isTicked);
  const cards = preview.cards.filter(isTicked);
  const mentions = mentionsIn(activities, preview.namesakes);
  const undecided = mentions.find((mention) => isUndecided(mention, people));
  const inWords = recordsInWords(
    activities.length,
    cards.length + mentions.filter((mention) => isNewContact(mention, people)).length,
  );
  const areAllTicked = shown.every(isTicked);

  function choose(key: string, choice: string | undefined): void {
    const others = [...people].filter(([other]) => other !== key);
    setPeople(new Map(choice ? [...others, [key, choice]] : others));
  }

  const Names = isCalendar && items.length > 0 ? NamesInEvents : NamesInFile;
  const header = (
    <View style={styles.sections}>
      <Summary name={name} preview={preview} inWords={inWords} />
      <ReadingOptions preview={preview} onAnswer={onAnswer} />
      <Names mentions={mentions} choices={people} onChoose={choose}>
        <SkippedRows skipped={preview.skipped} />
      </Names>
      {items.length > 0 && (
        <View>
          <View style={styles.listHeading}>
            <GroupTitle>{LIST_TITLES[preview.format]}</GroupTitle>
            {shown.length > 0 && (
              <Button
                look="plain"
                label={`${areAllTicked ? 'Untick' : 'Tick'} ${typed.trim() ? 'these' : 'all'}`}
                onPress={() => tick(shown, !areAllTicked)}
              />
            )}
          </View>
          {(isCalendar || items.length > FEW) && (
            <Input
              label="Find in this file"
              placeholder="Find a name, a place or a word"
              returnKeyType="search"
              value={query}
              onChangeText={setQuery}
              style={styles.find}
            />
          )}
          {shown.length === 0 && (
            <Text color="muted" centered>
              Nothing found
            </Text>
          )}
        </View>
      )}
    </View>
  );

  const where = isCalendar ? ', under People in the titles' : '';
  const footer = (
    <AddFooter
      chosen={{ activities, cards, people, inWords }}
      undecided={undecided && `First choose which ${undecided.name} this is${where}.`}
      rereading={rereading}
    />
  );

  return (
    <Page title="Import" scroll={false} footer={footer}>
      <FlatList
        data={shown}
        extraData={ticks}
        keyExtractor={(item) => item.fingerprint}
        keyboardShouldPersistTaps="handled"
        keyboardDismissMode="none"
        renderScrollComponent={(props) => <FormScrollView {...props} />}
        windowSize={7}
        contentContainerStyle={styles.list}
        ListHeaderComponent={header}
        renderItem={({ item, index }) => (
          <GroupItem first={index === 0} last={index === shown.length - 1}>
            <ItemRow
              item={item}
              isEvent={isCalendar}
              hasNamesake={isCard(item) && preview.namesakes.has(nameKey(item.name))}
              checked={isTicked(item)}
              onPress={() => tick([item], !isTicked(item))}
            />
          </GroupItem>
        )}
      />
    </Page>
  );
}

const styles = StyleSheet.create({
  list: { paddingHorizontal: space.lg, paddingTop: space.sm, paddingBottom: space.xl },
  sections: { gap: space.xl - space.xs },
  listHeading: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    justifyContent: 'space-between',
  },
  find: { marginBottom: space.md },
});
