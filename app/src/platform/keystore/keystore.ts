import * as SecureStore from 'expo-secure-store';
import { Platform } from 'react-native';
import { duringSystemScreen } from '../systemScreens/systemScreens';
import type { Keystore, Secret } from './secrets';

function secretNamed(name: string, extra: SecureStore.SecureStoreOptions = {}): Secret {
  // A service each, so that Android's reset of an invalidated biometric key cannot touch the other secret.
  const options = {
    keychainService: name,
    keychainAccessible: SecureStore.WHEN_UNLOCKED_THIS_DEVICE_ONLY,
    ...extra,
  };
  return {
    read: () => SecureStore.getItemAsync(name, options),
    write: (value) => SecureStore.setItemAsync(name, value, options),
    remove: () => SecureStore.deleteItemAsync(name, options),
  };
}

export const SECRET_LIES_BESIDE_JOURNAL: boolean = false;

export const hasBiometrics = (): boolean => SecureStore.canUseBiometricAuthentication();

/** The Keychain on an iPhone, the Keystore on Android. `prompt` gives the title of the system's dialog. */
export function createKeystore(prompt: () => string): Keystore {
  const biometric = (): Secret =>
    secretNamed('biometric', { requireAuthentication: true, authenticationPrompt: prompt() });
  return {
    device: secretNamed('device'),
    // Some Android phones report their own fingerprint prompt as leaving the app.
    biometric: {
      read: () => duringSystemScreen(biometric().read),
      write: (value) =>
        duringSystemScreen(async () => {
          const secret = biometric();
          // Updating would keep the old item's binding to the faces enrolled back then.
          await secret.remove();
          await secret.write(value);
          // Android asks for a finger to write. An iPhone asks only to read.
          if (Platform.OS === 'ios') await secret.read();
        }),
      remove: () => biometric().remove(),
    },
  };
}
