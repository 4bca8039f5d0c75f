import { createContext, use, useEffect, useState } from 'react';
import type { ReactNode } from 'react';
import { AccessibilityInfo, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { Button } from './Button';
import { Text } from './Text';
import { makeStyles, ThemeContext, useScheme } from './theme';
import { FLOATING_SHADOW, radius, space } from './tokens';

export interface ToastAction {
  label: string;
  onPress: () => void;
}

interface Toast {
  message: string;
  action?: ToastAction;
  /** A further thing to do, shown before the action. */
  offer?: ToastAction;
}

const SHOWN_MS = 4000;
const SHOWN_WITH_ACTION_MS = 10_000;
// Above a tab bar and its floating button, or a footer.
const LIFT = 144;

const ToastContext = createContext<(toast: Toast | null) => void>(() => undefined);

/** Null takes the toast away. */
export const useToast = (): ((toast: Toast | null) => void) => use(ToastContext);

export function ToastProvider({ children }: { children: ReactNode }): ReactNode {
  const [toast, setToast] = useState<Toast | null>(null);
  const { bottom } = useSafeAreaInsets();
  const styles = useStyles();
  const opposite = useScheme() === 'dark' ? 'light' : 'dark';

  useEffect(() => {
    if (!toast) return;
    AccessibilityInfo.announceForAccessibility(toast.message);
    const timer = setTimeout(() => setToast(null), toast.action ? SHOWN_WITH_ACTION_MS : SHOWN_MS);
    return () => clearTimeout(timer);
  }, [toast]);

  return (
    <ToastContext value={setToast}>
      {children}
      {toast && (
        <View role="status" style={[styles.stage, { bottom: bottom + LIFT }]}>
          <ThemeContext value={{ scheme: opposite }}>
            <ToastBody {...toast} onDone={() => setToast(null)} />
          </ThemeContext>
        </View>
      )}
    </ToastContext>
  );
}

function ToastBody({ message, action, offer, onDone }: Toast & { onDone: () => void }): ReactNode {
  const styles = useStyles();
  return (
    <View style={[styles.toast, !action && styles.passThrough]}>
      <Text variant="detail" style={styles.message}>
        {message}
      </Text>
      {[offer, action].map(
        (each) =>
          each && (
            <Button
              key={each.label}
              look="plain"
              label={each.label}
              onPress={() => {
                onDone();
                each.onPress();
              }}
            />
          ),
      )}
    </View>
  );
}

const useStyles = makeStyles((colors) => ({
  stage: {
    position: 'absolute',
    left: space.lg,
    right: space.lg,
    alignItems: 'center',
    pointerEvents: 'box-none',
  },
  toast: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    justifyContent: 'flex-end',
    maxWidth: '100%',
    borderRadius: radius.md,
    backgroundColor: colors.surface,
    boxShadow: FLOATING_SHADOW,
  },
  passThrough: { pointerEvents: 'none' },
  message: { flexGrow: 1, flexShrink: 1, paddingHorizontal: space.lg, paddingVertical: space.md },
}));
