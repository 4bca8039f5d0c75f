import { Refusal } from '@/domain/failure';
import type { PickedFile } from '@/platform/files/pickedFile';
import { chunksOf, type Content } from './content';
import { libraries } from './libraries';

// fflate lists a zip only when all of it is in memory, so the index at its end is read here, in slices.

const END_OF_INDEX = 0x06054b50;
const ZIP64_LOCATOR = 0x07064b50;
const IN_ZIP64 = 0xffffffff;
const STORED = 0;
const DEFLATED = 8;
const LONGEST_TAIL = 66_000;
const LARGEST_INDEX = 20_000_000;
// Deflate can grow a thousandfold, so a small bite keeps each piece small.
const BITE_BYTES = 16 * 1024;

interface Entry {
  name: string;
  size: number;
  packedSize: number;
  headerAt: number;
  method: number;
  checksum: number;
  locked: boolean;
}

const damaged = (): Refusal => new Refusal({ code: 'damagedZip' });

async function viewOf(file: PickedFile, start: number, length: number): Promise<DataView> {
  if (start + length > file.size) throw damaged();
  const bytes = await file.read(start, length);
  return new DataView(bytes.buffer, bytes.byteOffset, bytes.length);
}

const uint64 = (view: DataView, at: number): number =>
  view.getUint32(at, true) + view.getUint32(at + 4, true) * 2 ** 32;

async function readIndex(file: PickedFile): Promise<DataView> {
  const length = Math.min(file.size, LONGEST_TAIL);
  const tail = await viewOf(file, file.size - length, length);
  let at = length - 22;
  while (tail.getUint32(at, true) !== END_OF_INDEX) at--;
  let [size, start] = [tail.getUint32(at + 12, true), tail.getUint32(at + 16, true)];
  if (at >= 20 && tail.getUint32(at - 20, true) === ZIP64_LOCATOR) {
    const end = await viewOf(file, uint64(tail, at - 12), 56);
    [size, start] = [uint64(end, 40), uint64(end, 48)];
  }
  if (size > LARGEST_INDEX) throw damaged();
  return viewOf(file, start, size);
}

function* entriesOf(index: DataView): Iterable<Entry> {
  for (let at = 0; at < index.byteLength;) {
    const uint16 = (offset: number): number => index.getUint16(at + offset, true);
    const extrasAt = 46 + uint16(28);
    const extrasEnd = extrasAt + uint16(30);
    let zip64 = extrasAt;
    while (zip64 < extrasEnd && uint16(zip64) !== 1) zip64 += 4 + uint16(zip64 + 2);
    let wideAt = at + zip64 - 4;
    const wide = (offset: number): number => {
      const value = index.getUint32(at + offset, true);
      return value === IN_ZIP64 ? uint64(index, (wideAt += 8)) : value;
    };
    yield {
      name: libraries.encoding.legacyHookDecode(
        new Uint8Array(index.buffer, index.byteOffset + at + 46, uint16(28)),
      ),
      size: wide(24),
      packedSize: wide(20),
      headerAt: wide(42),
      method: uint16(10),
      checksum: index.getInt32(at + 16, true),
      locked: (uint16(8) & 1) === 1,
    };
    at += extrasEnd + uint16(32);
  }
}

async function* inflate(packed: AsyncIterable<Uint8Array>): AsyncIterable<Uint8Array> {
  const pieces: Uint8Array[] = [];
  const inflater = new libraries.Inflate((piece) => pieces.push(piece));
  const push = (bite: Uint8Array, last: boolean): Uint8Array[] => {
    try {
      inflater.push(bite, last);
    } catch {
      throw damaged();
    }
    return pieces.splice(0);
  };
  for await (const chunk of packed) {
    for (let at = 0; at < chunk.length; at += BITE_BYTES)
      yield* push(chunk.subarray(at, at + BITE_BYTES), false);
  }
  yield* push(new Uint8Array(0), true);
}

async function* unpack(file: PickedFile, entry: Entry): AsyncIterable<Uint8Array> {
  if (entry.method !== STORED && entry.method !== DEFLATED) throw new Refusal({ code: 'unusualZip' });
  const header = await viewOf(file, entry.headerAt, 30);
  const start = entry.headerAt + 30 + header.getUint16(26, true) + header.getUint16(28, true);
  if (start + entry.packedSize > file.size) throw damaged();
  const packed = chunksOf(file, start, entry.packedSize);
  let size = 0;
  let checksum = 0;
  for await (const piece of entry.method === STORED ? packed : inflate(packed)) {
    size += piece.length;
    // Limits are checked against the size that the index states, so it must be true.
    if (size > entry.size) throw damaged();
    checksum = libraries.CRC32.buf(piece, checksum);
    yield piece;
  }
  if (size < entry.size || checksum !== entry.checksum) throw damaged();
}

export const isZip = (head: Uint8Array): boolean =>
  String.fromCharCode(...head.subarray(0, 4)) === 'PK\x03\x04';

/** The files in a zip. Each is unpacked only as it is read. */
export async function openZip(file: PickedFile): Promise<Content[]> {
  try {
    const entries = [...entriesOf(await readIndex(file))];
    if (entries.some(({ locked }) => locked)) throw new Refusal({ code: 'lockedZip' });
    return entries.map((entry) => ({
      name: entry.name,
      size: entry.size,
      chunks: () => unpack(file, entry),
    }));
  } catch (error) {
    // An offset in the index points outside it.
    throw (error as Error).name === 'RangeError' ? damaged() : error;
  }
}
