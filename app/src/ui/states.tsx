import { t } from '@lingui/core/macro';
import CircleAlert from 'lucide/dist/esm/icons/circle-exclamation-point.mjs';
import Info from 'lucide/dist/esm/icons/info.mjs';
import type { ReactNode } from 'react';
import { ActivityIndicator } from 'react-native';
import { Box } from './elements';
import { Icon } from './Icon';
import type { IconShape } from './Icon';
import { Text } from './Text';
import { makeStyles, useColors } from './theme';
import { radius, space } from './tokens';
import { useAnnounced } from './useAnnounced';
import { useIsSlow } from './useIsSlow';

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
    <Box style={styles.centre}>
      <Box style={styles.disc}>
        <Icon shape={icon} size={32} color="accent" />
      </Box>
      <Text variant="headline" centered style={styles.measure}>
        {title}
      </Text>
      {message ? (
        <Text variant="detail" color="muted" centered style={styles.measure}>
          {message}
        </Text>
      ) : null}
      {children}
    </Box>
  );
}

export function Loading(): ReactNode {
  const { muted } = useColors();
  const isSlow = useIsSlow(true);
  return (
    <Box accessible role="progressbar" aria-label={t`Loading`} style={useStyles().centre}>
      {isSlow && <ActivityIndicator aria-hidden color={muted} />}
    </Box>
  );
}

/** A message in the flow of a screen. A problem is announced as it appears. */
export function Notice({ problem, children }: { problem?: boolean; children: string }): ReactNode {
  const styles = useStyles();
  useAnnounced(problem ? children : null);
  const ink = problem ? 'danger' : 'accent';
  return (
    <Box
      accessible
      role={problem ? 'alert' : 'status'}
      aria-live={problem ? undefined : 'polite'}
      style={[styles.notice, problem && styles.problem]}
    >
      <Icon shape={problem ? CircleAlert : Info} size={20} color={ink} />
      <Text variant="detail" color={problem ? ink : 'text'} style={styles.noticeText}>
        {children}
      </Text>
    </Box>
  );
}

export function Progress({ label, share }: { label: string; share: number }): ReactNode {
  const styles = useStyles();
  const percent = Math.round(share * 100);
  return (
    <Box
      accessible
      role="progressbar"
      aria-label={label}
      aria-valuemin={0}
      aria-valuemax={100}
      aria-valuenow={percent}
      style={styles.track}
    >
      <Box style={[styles.bar, { width: `${percent}%` }]} />
    </Box>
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
