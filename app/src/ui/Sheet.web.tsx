import type { ReactNode } from 'react';
import { ScrollView, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { Box } from './elements';
import { announceOnly, RevealContext } from './reveal';
import { Overlay } from './Overlay';
import { SheetHeader } from './SheetHeader';
import type { SheetProps } from './SheetHeader';
import { makeStyles } from './theme';
import { COLUMN, radius, space } from './tokens';

/** It neither slides nor drags, which spares a browser the animation and gesture libraries. */
export function Sheet({ title, onClose, tall, footer, children }: SheetProps): ReactNode {
  const styles = useStyles();
  const { top, bottom } = useSafeAreaInsets();
  return (
    <Overlay label={title} onClose={onClose}>
      <Box style={[styles.stage, { paddingTop: top + space.xxl }]}>
        <View style={styles.scrim} onStartShouldSetResponder={() => true} onResponderRelease={onClose} />
        <Box style={[styles.sheet, tall && styles.tall]}>
          <SheetHeader title={title} onClose={onClose} />
          <ScrollView
            keyboardShouldPersistTaps="handled"
            contentContainerStyle={[styles.content, { paddingBottom: (footer ? 0 : bottom) + space.lg }]}
          >
            <RevealContext value={announceOnly}>{children}</RevealContext>
          </ScrollView>
          {footer ? <Box style={[styles.content, { paddingBottom: bottom + space.md }]}>{footer}</Box> : null}
        </Box>
      </Box>
    </Overlay>
  );
}

const useStyles = makeStyles((colors) => ({
  stage: { flex: 1, alignItems: 'center', justifyContent: 'flex-end' },
  scrim: { position: 'absolute', inset: 0, backgroundColor: colors.scrim },
  sheet: {
    position: 'relative',
    flexShrink: 1,
    width: '100%',
    maxWidth: COLUMN,
    borderTopLeftRadius: radius.lg,
    borderTopRightRadius: radius.lg,
    backgroundColor: colors.surface,
  },
  tall: { flex: 1 },
  content: { gap: space.md, paddingHorizontal: space.lg, paddingTop: space.xs },
}));
