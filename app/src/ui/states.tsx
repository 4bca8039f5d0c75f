import CircleAlert from 'lucide-react-native/icons/circle-alert';
import Info from 'lucide-react-native/icons/info';
import type { ReactNode } from 'react';
import { ActivityIndicator, View } from 'react-native';
import { Icon } from './Icon';
import type { IconShape } from './Icon';
import { Text } from './Text';
import { makeStyles, useColors } from './theme';
import { radius, space } from './tokens';
import { useAnnounced } from './useAnnounced';

interface EmptyStateProps {
  icon: IconShape;
  title: string;
  message?: string;
  /** What to do next. */
  children?: ReactNode;
}

export function EmptyState({ icon, title, message, children }: EmptyStateProps): ReactNode {
  const styles = useStyles();
  return (
    <View style={styles.centre}>
      <View style={styles.disc}>
        <Icon shape={icon} size={32} color="accent" />
      </View>
      <Text variant="headline" centered style={styles.measure}>
        {title}
      </Text>
      {message ? (
        <Text variant="detail" color="muted" centered style={styles.measure}>
          {message}
        </Text>
      ) : null}
      {children}
    </View>
  );
}

export function Loading(): ReactNode {
  return (
    <View style={useStyles().centre}>
      <ActivityIndicator aria-label="Loading" color={useColors().muted} />
    </View>
  );
}

/** A message in the flow of a screen. A problem is announced as it appears. */
export function Notice({ problem, children }: { problem?: boolean; children: string }): ReactNode {
  const styles = useStyles();
  useAnnounced(problem ? children : null);
  const ink = problem ? 'danger' : 'accent';
  return (
    <View
      accessible
      role={problem ? 'alert' : 'status'}
      aria-live={problem ? undefined : 'polite'}
      style={[styles.notice, problem && styles.problem]}
    >
      <Icon shape={problem ? CircleAlert : Info} size={20} color={ink} />
      <Text variant="detail" color={problem ? ink : 'text'} style={styles.noticeText}>
        {children}
      </Text>
    </View>
  );
}

export function Progress({ label, share }: { label: string; share: number }): ReactNode {
  const styles = useStyles();
  const percent = Math.round(share * 100);
  return (
    <View
      accessible
      role="progressbar"
      aria-label={label}
      aria-valuemin={0}
      aria-valuemax={100}
      aria-valuenow={percent}
      style={styles.track}
    >
      <View style={[styles.bar, { width: `${percent}%` }]} />
    </View>
  );
}

const useStyles = makeStyles((colors) => ({
  centre: { flexGrow: 1, alignItems: 'center', justifyContent: 'center', gap: space.sm, padding: space.xl },
  disc: {
    marginBottom: space.sm,
    padding: space.lg + space.xs,
    borderRadius: radius.full,
    backgroundColor: colors.accentTint,
  },
  measure: { width: '100%', maxWidth: 320 },
  notice: {
    flexDirection: 'row',
    gap: space.sm,
    padding: space.md,
    borderRadius: radius.md,
    backgroundColor: colors.accentTint,
  },
  problem: { backgroundColor: colors.dangerTint },
  noticeText: { flex: 1 },
  track: { height: 6, borderRadius: radius.full, overflow: 'hidden', backgroundColor: colors.fill },
  bar: { height: 6, backgroundColor: colors.accent },
}));
