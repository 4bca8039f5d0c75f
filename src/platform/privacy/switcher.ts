import { enableAppSwitcherProtectionAsync, preventScreenCaptureAsync } from 'expo-screen-capture';
import { Platform } from 'react-native';

const FULL_BLUR = 1;

/**
 * Has the system hide the app's picture in the switcher. Android can only do so by also refusing screenshots,
 * and forgets whenever it rebuilds the app's window, so each call is made under a key of its own.
 */
export const hideFromSwitcher = (): Promise<void> =>
  Platform.OS === 'ios'
    ? enableAppSwitcherProtectionAsync(FULL_BLUR)
    : preventScreenCaptureAsync(String(performance.now()));
