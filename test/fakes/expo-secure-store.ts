import { device } from '../support/device';

export const WHEN_UNLOCKED_THIS_DEVICE_ONLY = 6;

function checked(key: string) {
  if (!/^[\w.-]+$/.test(key)) throw new Error('Invalid key provided to SecureStore');
  return key;
}

export const canUseBiometricAuthentication = () => device.biometrics !== 'none';

export async function getItemAsync(key: string) {
  const item = device.keychain.get(checked(key));
  if (item?.options.requireAuthentication) {
    if (device.biometrics === 'cancelled') throw new Error('User canceled the operation.');
    if (device.biometrics !== 'recognised') return null;
  }
  return item?.value ?? null;
}

/** As on iOS, a later write changes the value and keeps the first one's options. */
export async function setItemAsync(key: string, value: string, options = {}) {
  device.keychain.set(checked(key), { value, options: device.keychain.get(key)?.options ?? options });
}

export async function deleteItemAsync(key: string) {
  device.keychain.delete(checked(key));
}
