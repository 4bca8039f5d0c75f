import { t } from '@lingui/core/macro';
import { useDeferredValue, useMemo, useState } from 'react';
import type { ReactNode } from 'react';
import { FlatList, StyleSheet } from 'react-native';
import { chosenFrom, isTicked, withEdit } from '@/transfer/import/chosen';
import type { Item, Mention } from '@/transfer/import/chosen';
import type { Preview } from '@/transfer/import/preview';
import { tallyInWords } from '@/wording/importNames';
import { formatNumber } from '@/wording/numbers';
import { Box } from '@/ui/elements';
import { FormScrollView } from '@/ui/keyboard';
import { Row } from '@/ui/Row';
import { Sheet } from '@/ui/Sheet';
import { Text } from '@/ui/Text';
import { space } from '@/ui/tokens';
import { Page } from '@/toolkit/Page';
import { useCurrency } from '@/toolkit/useCurrency';
import { usePreferences } from '@/toolkit/useJournal';
import { OtherCurrency } from '@/parts/money/OtherCurrency';
import { AddFooter } from './AddFooter';
import { ItemRow } from './ItemRow';
import { isActivity, itemsMatching, itemsOf } from './items';
import { ItemSheet } from './ItemSheet';
import { rowWords } from './itemWords';
import { ListHeading } from './ListHeading';
import { PeopleInFile } from './PeopleInFile';
import { ReadingOptions } from './ReadingOptions';
import { SkippedRows, Summary } from './Summary';
import { useDecisions } from './useDecisions';
import { WhoChoices, WhoSheet } from './WhoIs';

interface Props {
  name: string;
  preview: Preview;
  /** How far the file has been read again after an answer, or null. */
  rereading: number | null;
  onAnswer: (id: string, value: string) => void;
  onAdded: () => void;
}

/** How many unsettled names are asked about at once. */
const NAMES_AT_ONCE = 3;

export function PreviewPage({ name, preview, rereading, onAnswer, onAdded }: Props): ReactNode {
  const { decisions, tick, edit, setWho } = useDecisions(preview);
  const { costsIn } = preview;
  const usual = useCurrency();
  const currency = usePreferences().currency ?? costsIn ?? usual;
  const settled = { preview, decisions, currency };
  const [query, setQuery] = useState('');
  const [opened, setOpened] = useState<Item | 'names'>();
  const [asked, setAsked] = useState<Mention>();

  const items = useMemo(() => itemsOf(preview), [preview]);
  const typed = useDeferredValue(query);
  const shown = useMemo(() => itemsMatching(items, typed), [items, typed]);
  const chosen = useMemo(
    () => ({ ...chosenFrom(preview, decisions), currency }),
    [preview, decisions, currency],
  );
  const tally = tallyInWords(chosen.tally);
  const unsettled = chosen.people.filter(({ who }) => !who);
  const names = chosen.people.filter(({ count, card }) => count > 0 && !card);
  // Ticking an event changes its names, so those are behind a row of one height and never move the list under a thumb.
  const isCalendar = preview.format === 'calendar';

  const header = (
    <Box style={styles.sections}>
      <Summary name={name} preview={preview} tally={tally} hasItems={items.length > 0} />
      {items.length > 0 && <OtherCurrency theirs={costsIn} />}
      {!isCalendar &&
        unsettled
          .slice(0, NAMES_AT_ONCE)
          .map((mention) => (
            <WhoChoices
              key={mention.key}
              mention={mention}
              directory={preview.directory}
              onChoose={(who) => setWho(mention.key, who)}
            />
          ))}
      <ReadingOptions preview={preview} onAnswer={onAnswer}>
        {isCalendar && items.length > 0 && (
          <Row
            title={t`People in the titles`}
            value={formatNumber(names.length)}
            onPress={() => setOpened('names')}
          />
        )}
      </ReadingOptions>
      <SkippedRows skipped={preview.skipped} />
      {!isCalendar && (
        <PeopleInFile
          title={t`People`}
          first={4}
          preview={preview}
          mentions={names.filter(({ who }) => who)}
          onOpen={setAsked}
        />
      )}
      {items.length > 0 && (
        <ListHeading
          items={items}
          shown={shown}
          areAllTicked={shown.every((item) => isTicked(item, decisions))}
          query={query}
          onQuery={setQuery}
          onTick={tick}
        />
      )}
    </Box>
  );

  return (
    <Page
      title={t`Import`}
      scroll={false}
      footer={
        <AddFooter
          chosen={chosen}
          tally={tally}
          unsettled={unsettled[0]}
          rereading={rereading}
          onAskWho={setAsked}
          onAdded={onAdded}
        />
      }
    >
      <FlatList
        data={shown}
        extraData={decisions}
        keyExtractor={({ key }) => key}
        keyboardShouldPersistTaps="handled"
        keyboardDismissMode="none"
        renderScrollComponent={(props) => <FormScrollView {...props} />}
        windowSize={7}
        contentContainerStyle={styles.list}
        ListHeaderComponent={header}
        renderItem={({ item, index }) => (
          <ItemRow
            item={item}
            {...rowWords(settled, isActivity(item) ? withEdit(item, decisions.edits.get(item.key)) : item)}
            checked={isTicked(item, decisions)}
            first={index === 0}
            last={index === shown.length - 1}
            onTick={tick}
            onOpen={setOpened}
          />
        )}
      />
      {asked && (
        <WhoSheet
          mention={asked}
          directory={preview.directory}
          onChoose={(who) => {
            setWho(asked.key, who);
            setAsked(undefined);
          }}
          onClose={() => setAsked(undefined)}
        />
      )}
      {!asked && opened === 'names' && (
        <Sheet title={t`People in the titles`} onClose={() => setOpened(undefined)}>
          <Text color="muted">{t`A ticked event such as “Dinner with Sam” is added with Sam on it. To change the people of one event, open its details.`}</Text>
          <PeopleInFile first={50} preview={preview} mentions={names} onOpen={setAsked} />
        </Sheet>
      )}
      {!asked && typeof opened === 'object' && (
        <ItemSheet
          item={opened}
          settled={settled}
          onEdit={(changes) => edit(opened, changes)}
          onAskWho={setAsked}
          onClose={() => setOpened(undefined)}
        />
      )}
    </Page>
  );
}

const styles = StyleSheet.create({
  list: { paddingHorizontal: space.lg, paddingTop: space.sm, paddingBottom: space.xl },
  sections: { gap: space.xl - space.xs },
});
