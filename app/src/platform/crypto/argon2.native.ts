/** Hermes runs no WebAssembly, and a phone needs no passphrase: its keystore guards the device's secret. */
export const argon2id = (): Promise<string> => Promise.reject(new Error('A phone has no journal passphrase'));
