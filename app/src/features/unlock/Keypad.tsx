import { t } from '@lingui/core/macro';
import Backspace from 'lucide/dist/esm/icons/delete.mjs';
import Fingerprint from 'lucide/dist/esm/icons/fingerprint-pattern.mjs';
import { memo } from 'react';
import type { ReactNode } from 'react';
import { useWindowDimensions } from 'react-native';
import { IconButton } from '@/ui/Button';
import { Box } from '@/ui/elements';
import { Text } from '@/ui/Text';
import { makeStyles } from '@/ui/theme';
import { radius, space } from '@/ui/tokens';
import { Touchable } from '@/ui/Touchable';

interface Props {
  onDigit: (digit: string) => void;
  onBackspace: () => void;
  onBiometrics?: () => void;
}

const ROWS = ['123', '456', '789'];
const TALL_WINDOW = 760;

export const Keypad = memo(function Keypad({ onDigit, onBackspace, onBiometrics }: Props): ReactNode {
  const styles = useStyles();
  const size = useWindowDimensions().height < TALL_WINDOW ? styles.low : styles.round;
  const key = (digit: string): ReactNode => (
    <Touchable key={digit} aria-label={digit} onPress={() => onDigit(digit)} style={[styles.key, size]}>
      <Text variant="display" maxFontSizeMultiplier={1.3} style={styles.digit}>
        {digit}
      </Text>
    </Touchable>
  );
  return (
    <Box role="group" aria-label={t`Keypad`} style={styles.pad}>
      {ROWS.map((row) => (
        <Box key={row} style={styles.row}>
          {[...row].map(key)}
        </Box>
      ))}
      <Box style={styles.row}>
        {onBiometrics ? (
          <IconButton
            label={t`Use face or fingerprint`}
            icon={Fingerprint}
            onPress={onBiometrics}
            style={size}
          />
        ) : (
          <Box style={size} />
        )}
        {key('0')}
        <IconButton label={t`Backspace`} icon={Backspace} color="muted" onPress={onBackspace} style={size} />
      </Box>
    </Box>
  );
});

const useStyles = makeStyles((colors) => ({
  pad: { gap: space.md },
  row: { flexDirection: 'row', justifyContent: 'center', gap: space.xl },
  key: {
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: radius.full,
    backgroundColor: colors.surface,
  },
  round: { width: 76, height: 'auto', minHeight: 76 },
  low: { width: 76, height: 'auto', minHeight: 48 },
  digit: { fontWeight: '400' },
}));
