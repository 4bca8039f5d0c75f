import { memo } from 'react';
import type { ReactNode } from 'react';
import type { StyleProp, ViewStyle } from 'react-native';
import type { ActivityState } from '@/domain/activity';
import type { Kind } from '@/domain/records';
import { Box } from '@/ui/elements';
import { makeStyles, square, styleBy, useColors } from '@/ui/theme';
import { radius } from '@/ui/tokens';
import { kindName } from '@/wording/activities';

interface KindDotProps {
  kind: Kind;
  /** Outlined, where one that has happened is filled. */
  planned?: boolean;
  muted?: boolean;
  size?: number;
}

/** A circle for a date, a diamond for sex and a bar for both, since some cannot tell the colours apart. */
export const KindDot = memo(function KindDot({ kind, planned, muted, size = 8 }: KindDotProps): ReactNode {
  const color = useColors()[muted ? 'outline' : kind];
  return (
    <Box testID={`dot-${kind}`} style={[SHAPES[kind](size), outlined(color), !planned && filled(color)]} />
  );
});

const circle = (size: number): ViewStyle => ({
  width: size,
  height: size,
  borderWidth: size < 12 ? 1.5 : 2,
  borderRadius: size,
});

const SHAPES: Record<Kind, (size: number) => ViewStyle> = {
  date: styleBy(circle),
  sex: styleBy((size) => ({
    ...circle(size),
    borderRadius: size / 5,
    transform: [{ rotate: '45deg' }, { scale: 0.9 }],
  })),
  both: styleBy((size) => ({ ...circle(size), width: Math.round(size * 1.6) })),
};

const outlined = styleBy((borderColor: string) => ({ borderColor, backgroundColor: 'transparent' }));
const filled = styleBy((backgroundColor: string) => ({ backgroundColor }));

interface KindBadgeProps {
  kind: Kind;
  state: ActivityState;
  size?: number;
  style?: StyleProp<ViewStyle>;
}

/** The kind's shape on a disc, with its name for a screen reader. */
export function KindBadge({ kind, state, size = 40, style }: KindBadgeProps): ReactNode {
  const styles = useStyles();
  const cancelled = state === 'cancelled';
  return (
    <Box
      accessible
      role="img"
      aria-label={kindName(kind)}
      style={[styles.badge, styles[cancelled ? 'cancelled' : kind], square(size), style]}
    >
      <KindDot
        kind={kind}
        planned={state === 'planned'}
        muted={cancelled}
        size={Math.max(11, Math.round(size / 3))}
      />
    </Box>
  );
}

const useStyles = makeStyles((colors) => ({
  badge: { alignItems: 'center', justifyContent: 'center', borderRadius: radius.full },
  date: { backgroundColor: colors.dateTint },
  sex: { backgroundColor: colors.sexTint },
  both: { backgroundColor: colors.bothTint },
  cancelled: { backgroundColor: colors.fill },
}));
