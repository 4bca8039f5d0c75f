import ChevronDown from 'lucide/dist/esm/icons/chevron-down.mjs';
import { useState } from 'react';
import type { ReactNode } from 'react';
import { formatNumber } from '@/wording/numbers';
import { Group } from '@/ui/Group';
import { Icon } from '@/ui/Icon';
import { Row } from '@/ui/Row';

const MORE_AT_ONCE = 200;

interface Props<T> {
  title?: string;
  footer?: string;
  items: readonly T[];
  /** How many rows show at first. */
  first: number;
  /** The label of the row that shows more. */
  more: string;
  children: (item: T, index: number) => ReactNode;
}

/** A group that starts short, so that it does not push the rest of the preview out of sight. */
export function ShortGroup<T>({ title, footer, items, first, more, children }: Props<T>): ReactNode {
  const [shown, setShown] = useState(first);
  if (items.length === 0) return null;
  return (
    <Group title={title} footer={footer}>
      {items.slice(0, shown).map(children)}
      {items.length > shown && (
        <Row
          title={more}
          value={formatNumber(items.length - shown)}
          color="accent"
          trailing={<Icon shape={ChevronDown} size={18} color="outline" />}
          onPress={() => setShown(shown + MORE_AT_ONCE)}
        />
      )}
    </Group>
  );
}
