import { t } from '@lingui/core/macro';
import X from 'lucide/dist/esm/icons/x.mjs';
import type { ReactNode } from 'react';
import { StyleSheet } from 'react-native';
import { IconButton } from './Button';
import { Box } from './elements';
import { Text } from './Text';
import { space } from './tokens';

export interface SheetProps {
  title: string;
  /** The sheet stays, or comes back up, if this leaves it rendered. */
  onClose: () => void;
  /** Keeps one height, for content that changes as the owner types. */
  tall?: boolean;
  /** Stays in view under the content: the main action. */
  footer?: ReactNode;
  /** Keep a text field's state inside this content: on a phone, new props reach it a render late. */
  children: ReactNode;
}

export function SheetHeader({ title, onClose }: Pick<SheetProps, 'title' | 'onClose'>): ReactNode {
  return (
    <Box style={styles.header}>
      <Text variant="title" heading={2} style={styles.title}>
        {title}
      </Text>
      <IconButton label={t`Close`} icon={X} color="muted" onPress={onClose} />
    </Box>
  );
}

const styles = StyleSheet.create({
  header: {
    flexDirection: 'row',
    alignItems: 'center',
    padding: space.sm,
    paddingLeft: space.lg,
    paddingTop: space.md,
  },
  // Without a least width, a browser makes room for the longest word, however long.
  title: { flex: 1, minWidth: 0 },
});
