import { closeSync, openSync, readSync, statSync } from 'node:fs';
import { basename } from 'node:path';
import type { PickedFile } from '@/platform/files/pickedFile';

/** A file on disk, as if the owner had chosen it. */
export function picked(path: string): PickedFile {
  const descriptor = openSync(path, 'r');
  return {
    name: basename(path),
    size: statSync(path).size,
    async read(start, length) {
      const bytes = new Uint8Array(length);
      return bytes.subarray(0, readSync(descriptor, bytes, 0, length, start));
    },
    close: () => closeSync(descriptor),
  };
}
