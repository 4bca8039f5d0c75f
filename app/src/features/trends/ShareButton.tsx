import { t } from '@lingui/core/macro';
import Share from 'lucide/dist/esm/icons/share.mjs';
import type { ReactNode } from 'react';
import { StyleSheet } from 'react-native';
import { Button } from '@/ui/Button';
import { Box } from '@/ui/elements';
import { Text } from '@/ui/Text';
import { space } from '@/ui/tokens';
import type { Scene } from './drawing/scene';
import { useShare } from './useShare';

interface Props {
  /** Undefined while there is nothing to draw. */
  picture: (() => Scene) | undefined;
  subject: string;
  /** What the picture holds. */
  hint: string | undefined;
  /** Another button, to stand before it. */
  children?: ReactNode;
}

export function ShareButton({ picture, subject, hint, children }: Props): ReactNode {
  const { possible, busy, share } = useShare();
  const note = possible ? hint : t`To send a picture, set up a mail account on this device.`;
  return (
    <Box style={styles.buttons}>
      {children}
      <Button
        look="secondary"
        label={t({ message: 'Share', comment: 'A verb' })}
        icon={Share}
        busy={busy}
        disabled={!possible || !picture}
        onPress={() => picture && void share(picture(), subject)}
        style={styles.button}
      />
      {note ? (
        <Text variant="caption" color="muted" style={styles.note}>
          {note}
        </Text>
      ) : null}
    </Box>
  );
}

const styles = StyleSheet.create({
  buttons: { flexDirection: 'row', flexWrap: 'wrap', columnGap: space.md, rowGap: space.sm },
  button: { flexGrow: 1, maxWidth: '100%' },
  note: { width: '100%', paddingHorizontal: space.lg },
});
