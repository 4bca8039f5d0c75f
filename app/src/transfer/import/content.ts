import type { PickedFile } from '@/platform/files/pickedFile';

/** A file, or one inside a zip, as a stream of bytes. */
export interface Content {
  name: string;
  size: number;
  chunks(): AsyncIterable<Uint8Array>;
}

const CHUNK_BYTES = 256 * 1024;

export async function* chunksOf(file: PickedFile, start: number, size: number): AsyncIterable<Uint8Array> {
  for (let done = 0; done < size; done += CHUNK_BYTES) {
    yield await file.read(start + done, Math.min(CHUNK_BYTES, size - done));
  }
}

/** The first `length` bytes, or all of them. */
export async function bytesOf(content: Content, length = content.size): Promise<Uint8Array> {
  const bytes = new Uint8Array(Math.min(length, content.size));
  let filled = 0;
  for await (const chunk of content.chunks()) {
    bytes.set(chunk.subarray(0, bytes.length - filled), filled);
    filled = Math.min(filled + chunk.length, bytes.length);
    if (filled === length && length < content.size) break;
  }
  return bytes.subarray(0, filled);
}
