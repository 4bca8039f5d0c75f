import Coffee from 'lucide-react-native/icons/coffee';
import Moon from 'lucide-react-native/icons/moon';
import Sparkles from 'lucide-react-native/icons/sparkles';
import { memo } from 'react';
import type { ReactNode } from 'react';
import { View } from 'react-native';
import type { ViewStyle } from 'react-native';
import { KIND_NAMES } from '@/domain/activity';
import type { ActivityState } from '@/domain/activity';
import type { Kind } from '@/domain/records';
import { Icon } from '@/ui/Icon';
import type { IconShape } from '@/ui/Icon';
import { makeStyles, useColors } from '@/ui/theme';
import { radius } from '@/ui/tokens';

export const KIND_ICONS: Record<Kind, IconShape> = { date: Coffee, sex: Moon, both: Sparkles };

interface KindBadgeProps {
  kind: Kind;
  state: ActivityState;
  size?: number;
}

/** Filled once it has happened, and outlined while it is a plan. */
export function KindBadge({ kind, state, size = 40 }: KindBadgeProps): ReactNode {
  const colors = useColors();
  const styles = useStyles();
  const cancelled = state === 'cancelled';
  const look =
    state === 'planned'
      ? { borderWidth: 1.5, borderColor: colors[kind] }
      : { backgroundColor: colors[cancelled ? 'fill' : (`${kind}Tint` as const)] };
  return (
    <View
      accessible
      role="img"
      aria-label={KIND_NAMES[kind]}
      style={[styles.badge, { width: size, height: size }, look]}
    >
      <Icon shape={KIND_ICONS[kind]} size={size / 2} color={cancelled ? 'muted' : kind} />
    </View>
  );
}

/** A calendar's dot. Each kind has its own shape, for those who cannot tell the colours apart. */
export const KindDot = memo(function KindDot({
  kind,
  planned,
  large,
}: {
  kind: Kind;
  planned?: boolean;
  large?: boolean;
}): ReactNode {
  const styles = useStyles();
  return (
    <View
      testID={`dot-${kind}`}
      style={[
        styles.dot,
        styles[kind],
        large && (kind === 'both' ? styles.largeBoth : styles.large),
        planned && styles.planned,
      ]}
    />
  );
});

const useStyles = makeStyles((colors) => {
  const filled = (kind: Kind): ViewStyle => ({ borderColor: colors[kind], backgroundColor: colors[kind] });
  return {
    badge: { alignItems: 'center', justifyContent: 'center', borderRadius: radius.full },
    dot: { width: 8, height: 8, borderWidth: 1.5, borderRadius: radius.full },
    date: filled('date'),
    sex: { ...filled('sex'), borderRadius: 2, transform: [{ rotate: '45deg' }, { scale: 0.9 }] },
    both: { ...filled('both'), width: 13 },
    large: { width: 12, height: 12, borderWidth: 2 },
    largeBoth: { width: 19, height: 12, borderWidth: 2 },
    planned: { backgroundColor: 'transparent' },
  };
});
