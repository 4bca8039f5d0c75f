import { t } from '@lingui/core/macro';
import X from 'lucide-react-native/icons/x';
import type { ReactNode } from 'react';
import { ScrollView, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { IconButton } from './Button';
import { announceOnly, RevealContext } from './Field';
import { ClearOfKeyboard } from './keyboard';
import { Overlay } from './Overlay';
import { Text } from './Text';
import { makeStyles } from './theme';
import { COLUMN, radius, space } from './tokens';

interface Props {
  title: string;
  onClose: () => void;
  /** Keeps one height, for content that changes as the owner types. */
  tall?: boolean;
  /** Stays in view under the content: the main action. */
  footer?: ReactNode;
  /** Keep a text field's state inside this content: on a phone, new props reach it a render late. */
  children: ReactNode;
}

/** A dialog that rises from the bottom, in reach of a thumb. Render it to show it. */
export function Sheet({ title, onClose, tall, footer, children }: Props): ReactNode {
  const styles = useStyles();
  const { top, bottom } = useSafeAreaInsets();
  return (
    <Overlay label={title} onClose={onClose}>
      <ClearOfKeyboard>
        <View style={[styles.stage, { paddingTop: top + space.xxl }]}>
          <View style={styles.scrim} onStartShouldSetResponder={() => true} onResponderRelease={onClose} />
          <View style={[styles.sheet, tall && styles.tall]}>
            <View style={styles.header}>
              <Text variant="title" heading={2} style={styles.title}>
                {title}
              </Text>
              <IconButton label={t`Close`} icon={X} color="muted" onPress={onClose} />
            </View>
            <ScrollView
              keyboardShouldPersistTaps="handled"
              contentContainerStyle={[styles.content, { paddingBottom: (footer ? 0 : bottom) + space.lg }]}
            >
              <RevealContext value={announceOnly}>{children}</RevealContext>
            </ScrollView>
            {footer ? (
              <View style={[styles.content, { paddingBottom: bottom + space.md }]}>{footer}</View>
            ) : null}
          </View>
        </View>
      </ClearOfKeyboard>
    </Overlay>
  );
}

const useStyles = makeStyles((colors) => ({
  stage: { flex: 1, alignItems: 'center', justifyContent: 'flex-end' },
  scrim: { position: 'absolute', inset: 0, backgroundColor: colors.scrim },
  sheet: {
    flexShrink: 1,
    width: '100%',
    maxWidth: COLUMN,
    borderTopLeftRadius: radius.lg,
    borderTopRightRadius: radius.lg,
    backgroundColor: colors.surface,
  },
  tall: { flex: 1 },
  header: {
    flexDirection: 'row',
    alignItems: 'center',
    padding: space.sm,
    paddingLeft: space.lg,
    paddingTop: space.md,
  },
  title: { flex: 1, minWidth: 0 },
  content: { gap: space.md, paddingHorizontal: space.lg, paddingTop: space.xs },
}));
