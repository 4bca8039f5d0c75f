import { Portal, PortalProvider } from '@gorhom/portal';
import { createContext, use, useEffect, useId, useState } from 'react';
import type { Dispatch, ReactNode, SetStateAction } from 'react';
import { BackHandler, Keyboard, StyleSheet, View } from 'react-native';
import { GestureHandlerRootView } from 'react-native-gesture-handler';
import { LayoutAnimationConfig } from 'react-native-reanimated';

export interface OverlayProps {
  label: string;
  onClose: () => void;
  children: ReactNode;
}

/** The ids of the overlays that are open, the uppermost last. */
const OpenContext = createContext<[string[], Dispatch<SetStateAction<string[]>>]>([[], () => undefined]);

/** Where overlays are drawn. TalkBack ignores `aria-modal`, so what they cover is hidden from it outright. */
export function OverlayHost({ children }: { children: ReactNode }): ReactNode {
  const open = useState<string[]>([]);
  return (
    <OpenContext value={open}>
      {/* At a lock all of this goes, and a sheet must not linger to slide out over the Lock screen. */}
      <LayoutAnimationConfig skipExiting>
        <View collapsable={false} style={styles.fill}>
          <PortalProvider>
            <View aria-hidden={open[0].length > 0} collapsable={false} style={styles.fill}>
              {children}
            </View>
          </PortalProvider>
        </View>
      </LayoutAnimationConfig>
    </OpenContext>
  );
}

/** Covers the app. It is no native modal, which the app switcher's cover would miss. */
export function Overlay({ onClose, children }: OverlayProps): ReactNode {
  const id = useId();
  const [open, setOpen] = use(OpenContext);
  const uppermost = open.at(-1) === id;

  useEffect(() => {
    Keyboard.dismiss();
    setOpen((ids) => [...ids, id]);
    return () => setOpen((ids) => ids.filter((other) => other !== id));
  }, [id, setOpen]);

  useEffect(() => {
    if (!uppermost) return;
    const back = BackHandler.addEventListener('hardwareBackPress', () => {
      onClose();
      return true;
    });
    return () => back.remove();
  }, [uppermost, onClose]);

  return (
    <Portal>
      <View
        key={id}
        aria-modal={uppermost}
        aria-hidden={!uppermost}
        collapsable={false}
        onAccessibilityEscape={onClose}
        style={StyleSheet.absoluteFill}
      >
        <GestureHandlerRootView style={styles.fill}>{children}</GestureHandlerRootView>
      </View>
    </Portal>
  );
}

const styles = StyleSheet.create({ fill: { flex: 1 } });
