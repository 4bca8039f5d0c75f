import type { ReactNode } from 'react';
import { StyleSheet } from 'react-native';
import type { Tag } from '@/domain/records';
import { Dot } from '@/ui/Chip';
import { Box } from '@/ui/elements';
import { Text } from '@/ui/Text';
import { space } from '@/ui/tokens';
import { formatNumber } from '@/wording/numbers';

interface Props {
  tags: Tag[];
  centered?: boolean;
  /** Any beyond so many are only counted. */
  most?: number;
  mark?: (text: string) => ReactNode;
}

export function TagList({ tags, centered, most = Infinity, mark = String }: Props): ReactNode {
  if (tags.length === 0) return null;
  return (
    <Box style={[styles.tags, centered && styles.centered]}>
      {tags.slice(0, most).map(({ name, color }, index) => (
        // By position, so that a recycled row keeps its views.
        <Box key={index} style={styles.tag}>
          <Dot color={color} size={7} />
          <Text variant="caption" color="muted" style={styles.name}>
            {mark(name)}
          </Text>
        </Box>
      ))}
      {tags.length > most && (
        <Text variant="caption" color="muted">{`+${formatNumber(tags.length - most)}`}</Text>
      )}
    </Box>
  );
}

const styles = StyleSheet.create({
  tags: { flexDirection: 'row', flexWrap: 'wrap', columnGap: space.md, rowGap: 2 },
  centered: { justifyContent: 'center' },
  tag: { flexDirection: 'row', alignItems: 'center', gap: 5, maxWidth: '100%' },
  name: { flexShrink: 1, minWidth: 0 },
});
