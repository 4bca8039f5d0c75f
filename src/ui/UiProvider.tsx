import { StatusBar } from 'expo-status-bar';
import type { ReactNode } from 'react';
import { useColorScheme, View } from 'react-native';
import { ConfirmProvider } from './confirm';
import { palettes } from './palettes';
import { SchemeContext } from './theme';
import type { Scheme } from './theme';
import { ToastProvider } from './toast';

interface Props {
  appearance?: Scheme | 'system';
  children: ReactNode;
}

/** The theme, dialogs, sheets and toasts for all inside it. They go when it does. */
export function UiProvider({ appearance = 'system', children }: Props): ReactNode {
  const system = useColorScheme() === 'dark' ? 'dark' : 'light';
  const scheme = appearance === 'system' ? system : appearance;
  return (
    <SchemeContext value={scheme}>
      <StatusBar style={scheme === 'dark' ? 'light' : 'dark'} />
      <View style={{ flex: 1, backgroundColor: palettes[scheme].ground }}>
        <ToastProvider>
          <ConfirmProvider>{children}</ConfirmProvider>
        </ToastProvider>
      </View>
    </SchemeContext>
  );
}
