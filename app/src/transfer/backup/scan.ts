import type { Report } from '@/journal/merge/contents';
import { readAhead } from '@/journal/overlap';
import { toHex } from '@/platform/crypto/random';
import { webCrypto } from '@/platform/crypto/webCrypto';
import type { PickedFile } from '@/platform/files/pickedFile';
import { PAGE_BYTES } from './format';
import { refusal } from './problems';

type Bytes = Uint8Array<ArrayBuffer>;
type Source = Pick<PickedFile, 'size' | 'read'>;

// Backups hold checksums that rest on these two.
const SLICE_BYTES = 256 * PAGE_BYTES;
/** The header's page and that of the table `backup`, which change when the checksum is stored. */
const UNSUMMED_BYTES = 2 * PAGE_BYTES;

const sha256 = async (bytes: Bytes): Promise<Bytes> =>
  new Uint8Array(await webCrypto.subtle.digest('SHA-256', bytes));

async function* slicesOf(file: Source): AsyncGenerator<{ slice: Bytes; hash: Bytes; end: number }> {
  for (let start = 0; start < file.size; start += SLICE_BYTES) {
    const slice = await file.read(start, SLICE_BYTES);
    // Some builds of SQLCipher let a page of zeros pass unchecked, and that is what a broken copy leaves.
    for (let at = 0; at < slice.length; at += PAGE_BYTES) {
      if (slice[at] === 0 && slice.subarray(at, at + PAGE_BYTES).every((byte) => byte === 0))
        throw refusal('damagedBackup');
    }
    const hash = await sha256(start === 0 ? slice.slice(UNSUMMED_BYTES) : slice);
    yield { slice, hash, end: start + slice.length };
  }
}

async function passOver(slices: AsyncGenerator<Bytes>): Promise<void> {
  while (!(await slices.next()).done);
}

/** Goes through a backup's encrypted bytes once, and returns their checksum. `copy` is given them on the way. */
export async function scan(file: Source, report: Report, copy = passOver): Promise<string> {
  const hashes: number[] = [];
  async function* noted(): AsyncGenerator<Bytes> {
    for await (const { slice, hash, end } of readAhead(slicesOf(file))) {
      hashes.push(...hash);
      yield slice;
      report(end / file.size);
    }
  }
  await copy(noted());
  return toHex(await sha256(Uint8Array.from(hashes)));
}
