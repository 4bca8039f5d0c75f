import { createContext, use, useCallback, useEffect, useLayoutEffect, useMemo, useState } from 'react';
import type { ReactNode } from 'react';
import { AccessibilityInfo } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { Button } from './Button';
import { Box } from './elements';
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
const STACKED = { gap: space.sm };

interface Offering {
  toast: Toast | null;
  /** Joins a docked toast, which it would otherwise lie over. */
  news: Toast | null;
  done: () => void;
  dock: (docked: boolean) => void;
}

const ToastContext = createContext<(toast: Toast) => void>(() => undefined);
const OfferingContext = createContext<Offering | null>(null);

export const useToast = (): ((toast: Toast) => void) => use(ToastContext);

/** A toast, which is read out and goes after a time. */
function useShown(ms: number): [Toast | null, (toast: Toast | null) => void] {
  const [toast, setToast] = useState<Toast | null>(null);
  useEffect(() => {
    if (!toast) return;
    AccessibilityInfo.announceForAccessibility(toast.message);
    const timer = setTimeout(() => setToast(null), ms);
    return () => clearTimeout(timer);
  }, [toast, ms]);
  return [toast, setToast];
}

export function ToastProvider({ children }: { children: ReactNode }): ReactNode {
  // Two, so that a mere message does not end an Undo early.
  const [news, setNews] = useShown(SHOWN_MS);
  const [offer, setOffer] = useShown(SHOWN_WITH_ACTION_MS);
  const [docked, dock] = useState(false);
  const show = useCallback((toast: Toast) => (toast.action ? setOffer : setNews)(toast), [setOffer, setNews]);
  const offering = useMemo(
    () => ({ toast: offer, news: offer && news, done: () => setOffer(null), dock }),
    [offer, news, setOffer],
  );
  const { bottom } = useSafeAreaInsets();
  const styles = useStyles();

  return (
    <ToastContext value={show}>
      <OfferingContext value={offering}>{children}</OfferingContext>
      {(news || offer) && !docked && (
        <Box role="status" style={[styles.stage, { bottom: bottom + LIFT }]}>
          {news && <Inverted {...news} />}
          {offer && <Inverted {...offer} onDone={offering.done} />}
        </Box>
      )}
    </ToastContext>
  );
}

/** Gives a toast with an action room of its own, where floating it would lie over a form and under a thumb. */
export function ToastDock(): ReactNode {
  const { toast, news, done, dock } = use(OfferingContext)!;
  const showing = toast !== null;
  useLayoutEffect(() => {
    if (!showing) return;
    dock(true);
    return () => dock(false);
  }, [showing, dock]);
  return (
    toast && (
      <Box role="status" style={STACKED}>
        {news && <Inverted {...news} />}
        <Inverted {...toast} onDone={done} />
      </Box>
    )
  );
}

type BodyProps = Toast & { onDone?: () => void };

function Inverted(props: BodyProps): ReactNode {
  return (
    <ThemeContext value={{ scheme: useScheme() === 'dark' ? 'light' : 'dark' }}>
      <ToastBody {...props} />
    </ThemeContext>
  );
}

function ToastBody({ message, action, offer, onDone }: BodyProps): ReactNode {
  const styles = useStyles();
  return (
    <Box style={[styles.toast, !action && styles.passThrough]}>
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
                onDone?.();
                each.onPress();
              }}
            />
          ),
      )}
    </Box>
  );
}

const useStyles = makeStyles((colors) => ({
  stage: {
    position: 'absolute',
    left: space.lg,
    right: space.lg,
    alignItems: 'center',
    gap: space.sm,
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
