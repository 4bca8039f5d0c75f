import QuickCrypto from 'react-native-quick-crypto';

// quick-crypto implements WebCrypto under types of its own.
export const webCrypto = QuickCrypto as unknown as Pick<Crypto, 'subtle' | 'getRandomValues'>;
