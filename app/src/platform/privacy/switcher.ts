import { enableAppSwitcherProtectionAsync, preventScreenCaptureAsync } from 'expo-screen-capture';
import { Platform } from 'react-native';

const FULL_BLUR = 1;

let calls = 0;

/**
 * Has the system hide the app's picture in the switcher. Android can do so only by also refusing screenshots,
 * and forgets whenever it rebuilds the app's window. The library skips a key that it has seen, so each is new.
 */
export async function hideFromSwitcher(): Promise<void> {
  calls += 1;
  if (Platform.OS === 'android') await preventScreenCaptureAsync(`switcher-${calls}`);
  else if (calls === 1) await enableAppSwitcherProtectionAsync(FULL_BLUR);
}
