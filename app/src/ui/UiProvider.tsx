import { StatusBar } from 'expo-status-bar';
import { useMemo, useSyncExternalStore } from 'react';
import type { ReactNode } from 'react';
import { Appearance, View } from 'react-native';
import { region, watchRegion } from '@/platform/region/region';
import { ConfirmProvider } from './confirm';
import { palettes } from './palettes';
import { ThemeContext } from './theme';
import type { Scheme } from './theme';
import { ToastProvider } from './toast';

interface Props {
  appearance?: Scheme | 'system';
  children: ReactNode;
}

const systemScheme = (): Scheme => (Appearance.getColorScheme() === 'dark' ? 'dark' : 'light');

// In a browser useColorScheme can miss a change that comes during a render. This reads it afresh at each one.
function onSystemChange(listener: () => void): () => void {
  const subscription = Appearance.addChangeListener(listener);
  return () => subscription.remove();
}

/** The theme, dialogs, sheets and toasts for all inside it. They go when it does. */
export function UiProvider({ appearance = 'system', children }: Props): ReactNode {
  const system = useSyncExternalStore(onSystemChange, systemScheme);
  const scheme = appearance === 'system' ? system : appearance;
  const habits = useSyncExternalStore(watchRegion, region);
  const theme = useMemo(() => ({ scheme, habits }), [scheme, habits]);
  return (
    <ThemeContext value={theme}>
      <StatusBar style={scheme === 'dark' ? 'light' : 'dark'} />
      <View style={{ flex: 1, backgroundColor: palettes[scheme].ground }}>
        <ToastProvider>
          <ConfirmProvider>{children}</ConfirmProvider>
        </ToastProvider>
      </View>
    </ThemeContext>
  );
}
