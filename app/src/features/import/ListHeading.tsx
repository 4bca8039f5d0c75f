import { t } from '@lingui/core/macro';
import type { ReactNode } from 'react';
import { StyleSheet } from 'react-native';
import type { Item } from '@/transfer/import/chosen';
import { Button } from '@/ui/Button';
import { Box } from '@/ui/elements';
import { GroupTitle } from '@/ui/Group';
import { Text } from '@/ui/Text';
import { Input } from '@/ui/TextField';
import { space } from '@/ui/tokens';
import { isActivity, isCard } from './items';

const FEW = 8;

interface Props {
  items: Item[];
  /** Those that the query finds. */
  shown: Item[];
  areAllTicked: boolean;
  query: string;
  onQuery: (query: string) => void;
  onTick: (items: Item[], on: boolean) => void;
}

function titleOf(items: Item[]): string {
  if (items.every(isCard)) return t`Contacts`;
  if (!items.every(isActivity)) return t`In this file`;
  return items[0]?.event ? t`Events` : t`Activities`;
}

export function ListHeading({ items, shown, areAllTicked, query, onQuery, onTick }: Props): ReactNode {
  const [tick, untick] = query.trim() ? [t`Tick these`, t`Untick these`] : [t`Tick all`, t`Untick all`];
  return (
    <Box>
      <Box style={styles.heading}>
        <GroupTitle>{titleOf(items)}</GroupTitle>
        {shown.length > 0 && (
          <Button
            look="plain"
            label={areAllTicked ? untick : tick}
            onPress={() => onTick(shown, !areAllTicked)}
          />
        )}
      </Box>
      {(query !== '' || items.length > FEW || items.some((item) => isActivity(item) && item.event)) && (
        <Input
          label={t`Find in this file`}
          placeholder={t`Find a name, a place or a word`}
          returnKeyType="search"
          value={query}
          onChangeText={onQuery}
          style={styles.find}
        />
      )}
      {shown.length === 0 && (
        <Text color="muted" centered>
          {t`Nothing found`}
        </Text>
      )}
    </Box>
  );
}

const styles = StyleSheet.create({
  heading: { flexDirection: 'row', flexWrap: 'wrap', alignItems: 'center', justifyContent: 'space-between' },
  find: { marginBottom: space.md },
});
