import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import type { Tag } from '@/domain/records';
import { Dot } from '@/ui/Chip';
import { Text } from '@/ui/Text';
import { space } from '@/ui/tokens';

export function TagList({ tags, centered }: { tags: Tag[]; centered?: boolean }): ReactNode {
  if (tags.length === 0) return null;
  return (
    <View style={[styles.tags, centered && styles.centered]}>
      {tags.map(({ name, color }, index) => (
        // By position, so that a recycled row keeps its views.
        <View key={index} style={styles.tag}>
          <Dot color={color} size={7} />
          <Text variant="caption" color="muted" style={styles.name}>
            {name}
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
