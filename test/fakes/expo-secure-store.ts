import { device } from '../support/device';

export const WHEN_UNLOCKED_THIS_DEVICE_ONLY = 6;

/** An item is found only under the service that it was written to. */
function checked(key: string, { keychainService = 'app' }: { keychainService?: string }) {
  if (!/^[\w.-]+$/.test(key)) throw new Error('Invalid key provided to SecureStore');
  if (device.keychainLocked) throw new Error('User interaction is not allowed.');
  return keychainService === key ? key : `${keychainService}/${key}`;
}

export const canUseBiometricAuthentication = () => device.biometrics !== 'none';

export async function getItemAsync(key: string, options = {}) {
  const item = device.keychain.get(checked(key, options));
  if (item?.options.requireAuthentication) {
    if (device.biometrics === 'cancelled') throw new Error('User canceled the operation.');
    if (device.biometrics !== 'recognised') return null;
  }
  return item?.value ?? null;
}

/** As on iOS, a later write changes the value and keeps the first one's options. */
export async function setItemAsync(key: string, value: string, options = {}) {
  const name = checked(key, options);
  device.keychain.set(name, { value, options: device.keychain.get(name)?.options ?? options });
}

export async function deleteItemAsync(key: string, options = {}) {
  device.keychain.delete(checked(key, options));
}
