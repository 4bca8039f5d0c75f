import { t } from '@lingui/core/macro';
import ChevronLeft from 'lucide/dist/esm/icons/chevron-left.mjs';
import ChevronRight from 'lucide/dist/esm/icons/chevron-right.mjs';
import type { ReactNode } from 'react';
import { IconButton } from '@/ui/Button';
import { Box } from '@/ui/elements';
import { Text } from '@/ui/Text';
import { makeStyles } from '@/ui/theme';
import { radius, space } from '@/ui/tokens';

export function photoName(at: number, count: number): string {
  const number = at + 1;
  return t`Photo ${number} of ${count}`;
}

interface Props {
  current: number;
  count: number;
  turnTo: (at: number) => void;
}

/** Turns photos for those who cannot swipe. */
export function PhotoControls({ current, count, turnTo }: Props): ReactNode {
  const styles = useStyles();
  const turnBy = (step: number): void => turnTo((current + step + count) % count);
  if (count < 2) return null;
  return (
    <Box style={styles.controls}>
      <IconButton label={t`Previous photo`} icon={ChevronLeft} color="text" onPress={() => turnBy(-1)} />
      <Text variant="caption" strong aria-live="polite">{`${current + 1} / ${count}`}</Text>
      <IconButton label={t`Next photo`} icon={ChevronRight} color="text" onPress={() => turnBy(1)} />
    </Box>
  );
}

const useStyles = makeStyles((colors) => ({
  controls: {
    position: 'absolute',
    bottom: space.sm,
    alignSelf: 'center',
    flexDirection: 'row',
    alignItems: 'center',
    borderRadius: radius.full,
    backgroundColor: colors.surface,
  },
}));
