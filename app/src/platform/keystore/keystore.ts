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

const biometric = secretNamed('biometric', {
  requireAuthentication: true,
  authenticationPrompt: 'Unlock Diary',
});

/** The Keychain on an iPhone, the Keystore on Android. */
export const keystore: Keystore = {
  device: secretNamed('device'),
  // Some Android phones report their own fingerprint prompt as leaving the app.
  biometric: {
    read: () => duringSystemScreen(biometric.read),
    write: (value) =>
      duringSystemScreen(async () => {
        // Updating would keep the old item's binding to the faces enrolled back then.
        await biometric.remove();
        await biometric.write(value);
        // Android asks for a finger to write. An iPhone asks only to read.
        if (Platform.OS === 'ios') await biometric.read();
      }),
    remove: biometric.remove,
  },
  hasBiometrics: () => SecureStore.canUseBiometricAuthentication(),
};
