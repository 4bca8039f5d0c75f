import type { PickedFile } from '@/platform/files/pickedFile';

/** What the file chooser would hand over for a file with this content. */
export function bytesAsFile(name: string, content: Uint8Array | string): PickedFile {
  const bytes = typeof content === 'string' ? new TextEncoder().encode(content) : content;
  return {
    name,
    size: bytes.length,
    read: async (start, length) => new Uint8Array(bytes.subarray(start, start + length)),
    close: () => undefined,
  };
}
