import type { ReactNode } from 'react';
import { StyleSheet } from 'react-native';
import type { ActivityFilter } from '@/journal/activities/filter';
import { useShowEntries } from '@/parts/activity/selection';
import { Box } from '@/ui/elements';
import { joined } from '@/parts/activity/wording';
import type { ColorName } from '@/ui/palettes';
import { Text } from '@/ui/Text';
import { radius, space } from '@/ui/tokens';
import { Touchable } from '@/ui/Touchable';

export interface Figure {
  name: string;
  value: string;
  detail?: string;
  color?: ColorName;
  /** Those behind it. Null when there are none. */
  entries: ActivityFilter | null;
}

/** Large figures side by side, each of which opens its entries. `of` goes before its name in their title. */
export function Figures({ figures, of }: { figures: Figure[]; of: string }): ReactNode {
  const showEntries = useShowEntries();
  return (
    <Box style={styles.figures}>
      {figures.map(({ name, value, detail, color, entries }) => {
        const texts = (
          <>
            <Text variant="caption" color="muted">
              {name}
            </Text>
            <Text variant="title" color={color}>
              {value}
            </Text>
            {detail ? (
              <Text variant="caption" color="muted">
                {detail}
              </Text>
            ) : null}
          </>
        );
        return entries ? (
          <Touchable key={name} onPress={() => showEntries(joined(of, name), entries)} style={styles.figure}>
            {texts}
          </Touchable>
        ) : (
          <Box key={name} accessible style={styles.figure}>
            {texts}
          </Box>
        );
      })}
    </Box>
  );
}

const styles = StyleSheet.create({
  figures: { flexDirection: 'row', flexWrap: 'wrap', padding: space.sm },
  // Three to a row, and fewer where the words or the text size need the room.
  figure: { minWidth: '33.3%', maxWidth: '100%', padding: space.sm, borderRadius: radius.sm },
});
