import type { ReactNode } from 'react';
import { StyleSheet } from 'react-native';
import { Box } from '@/ui/elements';
import { GroupItem, GroupTitle } from '@/ui/Group';
import { space } from '@/ui/tokens';
import { useFirstFew } from '@/ui/useFirstFew';

const AT_FIRST = 50;

interface Props<T> {
  title: string;
  items: readonly T[];
  children: (item: T) => ReactNode;
}

/** A group that is a list to a screen reader, named by its title. With no items it is not there. */
export function ListGroup<T extends { id: string }>({ title, items, children }: Props<T>): ReactNode {
  const [shown, more] = useFirstFew(items, AT_FIRST);
  if (items.length === 0) return null;
  return (
    <Box style={styles.section}>
      <GroupTitle>{title}</GroupTitle>
      <Box role="list" aria-label={title}>
        {shown.map((item, at) => (
          <Box key={item.id} role="listitem">
            <GroupItem first={at === 0} last={at === shown.length - 1}>
              {children(item)}
            </GroupItem>
          </Box>
        ))}
      </Box>
      {more}
    </Box>
  );
}

const styles = StyleSheet.create({ section: { gap: space.sm } });
