/** The browser's and Node's own. A phone gets the same interface from quick-crypto. */
export const webCrypto: Pick<Crypto, 'subtle' | 'getRandomValues'> = globalThis.crypto;
