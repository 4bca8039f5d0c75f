import { t } from '@lingui/core/macro';
import Hourglass from 'lucide/dist/esm/icons/hourglass.mjs';
import type { ReactNode } from 'react';
import { View } from 'react-native';
import { waitMessage } from '@/wording/lock';
import { Icon } from '@/ui/Icon';
import { Text } from '@/ui/Text';
import { makeStyles } from '@/ui/theme';
import { radius, space } from '@/ui/tokens';
import { useLockState } from '@/toolkit/useLock';

/** The countdown, while a wait runs. A timer and not an alert, which would be read out every second. */
export function WaitNotice(): ReactNode {
  const styles = useStyles();
  const seconds = useLockState((state) => state.waitSec);
  if (seconds === 0) return null;
  return (
    <View accessible role="timer" style={styles.notice}>
      <Icon shape={Hourglass} size={20} />
      <View style={styles.texts}>
        <Text variant="detail" strong style={styles.figures}>
          {waitMessage(seconds)}
        </Text>
        <Text variant="caption" color="muted">
          {t`It counts down only while Diary is open.`}
        </Text>
      </View>
    </View>
  );
}

const useStyles = makeStyles((colors) => ({
  notice: {
    flexDirection: 'row',
    gap: space.sm,
    padding: space.md,
    borderRadius: radius.md,
    backgroundColor: colors.fill,
  },
  texts: { flex: 1 },
  figures: { fontVariant: ['tabular-nums'] },
}));
