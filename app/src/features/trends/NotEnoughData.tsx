import { t } from '@lingui/core/macro';
import type { ReactNode } from 'react';
import { Box } from '@/ui/elements';
import { Path, Svg } from '@/ui/svg';
import { Text } from '@/ui/Text';
import { makeStyles, useColors } from '@/ui/theme';
import { radius, space } from '@/ui/tokens';
import { disc, rounded } from './drawing/paths';

// A chart's outline, with no axis or figure that could be taken for the owner's.
const POINTS = [62, 44, 52, 30, 36, 18, 10].map((y, index) => [16 + 32 * index, y] as const);
const BARS = POINTS.map(([x, y]) => rounded({ left: x - 9, top: y + 18, width: 18, height: 82 - y }, 4)).join(
  '',
);
const LINE = `M${POINTS.join('L')}`;
const DOTS = POINTS.map(([x, y]) => disc(x, y, 4)).join('');

export function NotEnoughData({ message, children }: { message: string; children?: ReactNode }): ReactNode {
  const styles = useStyles();
  const colors = useColors();
  return (
    <Box style={styles.card}>
      <Svg width={224} height={108} viewBox="0 0 224 108" aria-hidden>
        <Path d={BARS} fill={colors.accentTint} />
        <Path d={LINE} fill="none" stroke={colors.accent} strokeWidth={2} opacity={0.35} />
        <Path d={DOTS} fill={colors.accent} />
      </Svg>
      <Text variant="headline" centered style={styles.measure}>
        {t`Not enough data`}
      </Text>
      <Text variant="detail" color="muted" centered style={styles.measure}>
        {message}
      </Text>
      {children}
    </Box>
  );
}

const useStyles = makeStyles((colors) => ({
  card: {
    alignItems: 'center',
    gap: space.sm,
    paddingVertical: space.xl,
    paddingHorizontal: space.lg,
    borderRadius: radius.md,
    backgroundColor: colors.surface,
  },
  measure: { width: '100%', maxWidth: 320 },
}));
