import { Platform } from 'react-native';
import { device } from '../support/device';

export async function enableAppSwitcherProtectionAsync() {
  if (Platform.OS !== 'ios')
    throw new Error('ScreenCapture.enableAppSwitcherProtectionAsync is not available');
  device.hiddenFromSwitcher = true;
}

/** Only on Android does this reach the switcher. */
export async function preventScreenCaptureAsync() {
  if (Platform.OS === 'android') device.hiddenFromSwitcher = true;
}
