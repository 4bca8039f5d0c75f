import { t } from '@lingui/core/macro';
import Info from 'lucide/dist/esm/icons/info.mjs';
import { memo } from 'react';
import type { ReactNode } from 'react';
import { StyleSheet } from 'react-native';
import type { Item } from '@/transfer/import/chosen';
import { IconButton } from '@/ui/Button';
import { Box } from '@/ui/elements';
import { GroupItem } from '@/ui/Group';
import { ChoiceRow } from '@/ui/Row';
import { space } from '@/ui/tokens';

interface Props {
  item: Item;
  title: string;
  detail: string;
  checked: boolean;
  first: boolean;
  last: boolean;
  onTick: (items: Item[], on: boolean) => void;
  onOpen: (item: Item) => void;
}

export const ItemRow = memo(function ItemRow({
  item,
  title,
  detail,
  checked,
  first,
  last,
  onTick,
  onOpen,
}: Props): ReactNode {
  return (
    <GroupItem first={first} last={last}>
      <Box style={styles.row}>
        <Box style={styles.tick}>
          <ChoiceRow
            role="checkbox"
            title={title}
            detail={detail}
            checked={checked}
            onPress={() => onTick([item], !checked)}
          />
        </Box>
        <IconButton label={t`Details of ${title}`} icon={Info} onPress={() => onOpen(item)} />
      </Box>
    </GroupItem>
  );
});

const styles = StyleSheet.create({
  row: { flexDirection: 'row', alignItems: 'center', paddingRight: space.xs },
  tick: { flex: 1, marginRight: -space.sm },
});
