import { t } from '@lingui/core/macro';
import { memo } from 'react';
import type { ReactNode } from 'react';
import { StyleSheet } from 'react-native';
import { KINDS } from '@/domain/records';
import { KindDot } from '@/parts/activity/kinds';
import { Box } from '@/ui/elements';
import { Text } from '@/ui/Text';
import { space } from '@/ui/tokens';
import { kindName } from '@/wording/activities';

export const Legend = memo(function Legend(): ReactNode {
  return (
    <Box aria-hidden style={styles.legend}>
      {[...KINDS, 'planned' as const].map((key) => (
        <Box key={key} style={styles.key}>
          <KindDot kind={key === 'planned' ? 'date' : key} planned={key === 'planned'} />
          <Text variant="caption" color="muted">
            {key === 'planned' ? t`Planned` : kindName(key)}
          </Text>
        </Box>
      ))}
    </Box>
  );
});

const styles = StyleSheet.create({
  legend: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    justifyContent: 'center',
    columnGap: space.lg,
    padding: space.sm,
  },
  key: { flexDirection: 'row', alignItems: 'center', gap: 6 },
});
