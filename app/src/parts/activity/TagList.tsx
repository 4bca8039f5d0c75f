import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import type { Tag } from '@/domain/records';
import { Dot } from '@/ui/Chip';
import { Text } from '@/ui/Text';
import { space } from '@/ui/tokens';

interface Props {
  tags: Tag[];
  centered?: boolean;
  mark?: (text: string) => ReactNode;
}

export function TagList({ tags, centered, mark = String }: Props): ReactNode {
  if (tags.length === 0) return null;
  return (
    <View style={[styles.tags, centered && styles.centered]}>
      {tags.map(({ name, color }, index) => (
        // By position, so that a recycled row keeps its views.
        <View key={index} style={styles.tag}>
          <Dot color={color} size={7} />
          <Text variant="caption" color="muted" style={styles.name}>
            {mark(name)}
          </Text>
        </View>
      ))}
    </View>
  );
}

const styles = StyleSheet.create({
  tags: { flexDirection: 'row', flexWrap: 'wrap', columnGap: space.md, rowGap: 2 },
  centered: { justifyContent: 'center' },
  tag: { flexDirection: 'row', alignItems: 'center', gap: 5, maxWidth: '100%' },
  name: { flexShrink: 1, minWidth: 0 },
});
