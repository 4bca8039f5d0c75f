import QuickCrypto from 'react-native-quick-crypto';

export async function hashesOf(texts: string[]): Promise<string[]> {
  const encoder = new TextEncoder();
  return texts.map((text) =>
    QuickCrypto.createHash('sha256').update(encoder.encode(text)).digest('hex').slice(0, 16),
  );
}
