import type { OnProgress, FromFile } from '@/domain/imported';
import { toHex } from '@/platform/crypto/random';
import { webCrypto } from '@/platform/crypto/webCrypto';
import type { Reader } from '../store/access';

// A fingerprint is the hash of a record's source and its number among identical ones, then for a
// spreadsheet's row the hash of its meaning. Hashes, so that text edited away leaves no copy.

const HASHES_AT_ONCE = 500;

export const sourcePart = (fingerprint: string): string | undefined => fingerprint.split(' ')[0];

export const meaningPart = (fingerprint: string): string | undefined => fingerprint.split(' ')[1];

export async function withFingerprints<T extends FromFile>(
  records: T[],
  onProgress: OnProgress,
): Promise<(T & { fingerprint: string })[]> {
  const encoder = new TextEncoder();
  const hashOf = async (text: string): Promise<string> =>
    toHex(new Uint8Array(await webCrypto.subtle.digest('SHA-256', encoder.encode(text)), 0, 8));
  const seen = new Map<string, number>();
  const marked: (T & { fingerprint: string })[] = [];
  for (let from = 0; from < records.length; from += HASHES_AT_ONCE) {
    await onProgress(from / records.length);
    const batch = records.slice(from, from + HASHES_AT_ONCE);
    const sources = await Promise.all(batch.map(({ source }) => hashOf(source)));
    const meanings = await Promise.all(batch.map(({ meaning }) => meaning && hashOf(meaning)));
    batch.forEach((record, index) => {
      const source = sources[index]!;
      seen.set(source, (seen.get(source) ?? 0) + 1);
      marked.push({
        ...record,
        fingerprint: `${source}-${seen.get(source)} ${meanings[index] ?? ''}`.trim(),
      });
    });
  }
  return marked;
}

/** The ids of a table's imported records, by fingerprint. */
export async function fingerprintsIn(
  reader: Reader,
  table: 'activities' | 'contacts',
): Promise<Map<string, string>> {
  const rows = await reader.all<{ fingerprint: string; id: string }>(
    `select fingerprint, id from ${table} where fingerprint is not null`,
  );
  return new Map(rows.map(({ fingerprint, id }) => [fingerprint, id]));
}
