import { t } from '@lingui/core/macro';
import type { ReactNode } from 'react';
import { StyleSheet } from 'react-native';
import { mentionOf, withEdit } from '@/transfer/import/chosen';
import type { ActivityEdit, Item, Mention } from '@/transfer/import/chosen';
import { fieldName } from '@/wording/importFields';
import { Choices } from '@/ui/Choices';
import { Box } from '@/ui/elements';
import { Group } from '@/ui/Group';
import { Row } from '@/ui/Row';
import { Sheet } from '@/ui/Sheet';
import { Notice } from '@/ui/states';
import { Text } from '@/ui/Text';
import { factsOf } from './facts';
import type { Fact, Settled } from './facts';
import { isActivity, isCard } from './items';
import { remarksOn, rowWords, verdictOn } from './itemWords';
import { PeopleField } from './PeopleField';

interface Props {
  item: Item;
  settled: Settled;
  onEdit: (edit: ActivityEdit) => void;
  onAskWho: (mention: Mention) => void;
  onClose: () => void;
}

function FactLines({ fact: { label, value, was } }: { fact: Fact }): ReactNode {
  return (
    <Box style={styles.fact}>
      <Text variant="detail" color="muted" strong>
        {label}
      </Text>
      <Text color={was === undefined ? undefined : 'accent'}>{value || t`Removed`}</Text>
      {was !== undefined && (
        <Text variant="detail" color="muted">
          {was ? t`Was: ${was}` : t`Was empty`}
        </Text>
      )}
    </Box>
  );
}

/** All that one row, card or event would store. */
export function ItemSheet({ item: original, settled, onEdit, onAskWho, onClose }: Props): ReactNode {
  const { preview, decisions } = settled;
  const edit = decisions.edits.get(original.key);
  const item = isActivity(original) ? withEdit(original, edit) : original;
  const mention = isCard(item) && mentionOf(preview, decisions, item);
  const remarks = remarksOn(item).slice(0, 20).join('\n');
  const { title } = rowWords(settled, item);
  // The title and the field of people say these already, unless a change replaces them.
  const facts = factsOf(settled, item).filter(
    ({ label, value, was }) =>
      was !== undefined ||
      (value !== title &&
        (!isActivity(item) || item.solo || item.someoneElse || label !== fieldName('people'))),
  );
  return (
    <Sheet title={title} onClose={onClose}>
      {remarks ? <Notice>{remarks}</Notice> : null}
      {isActivity(original) && original.change && !original.identity && (
        <Choices
          question={t`Your journal has one like it`}
          options={[
            { value: 'change', label: t`Change that one` },
            { value: 'apart', label: t`Add this as another` },
          ]}
          value={edit?.isApart ? 'apart' : 'change'}
          onChange={(value) => onEdit({ ...edit, isApart: value === 'apart' })}
        />
      )}
      {mention && (
        <Group>
          <Row
            title={t`Who is this?`}
            detail={verdictOn(preview, mention)}
            onPress={() => onAskWho(mention)}
          />
        </Group>
      )}
      {isActivity(item) && (
        <PeopleField
          people={(item.change?.after ?? item).people}
          directory={preview.directory}
          onChange={(people) => onEdit({ ...edit, people })}
        />
      )}
      {facts.map((fact, index) => (
        <FactLines key={index} fact={fact} />
      ))}
    </Sheet>
  );
}

const styles = StyleSheet.create({ fact: { gap: 2 } });
