import { duringTrip } from '@/platform/trips/trips';
import type { PickedFile } from './pickedFile';

function choose(): Promise<File | undefined> {
  const input = Object.assign(document.createElement('input'), { type: 'file', hidden: true });
  // Safari reports nothing from an input that is not in the page.
  document.body.append(input);
  return new Promise<File | undefined>((resolve) => {
    input.addEventListener('change', () => resolve(input.files?.[0]));
    input.addEventListener('cancel', () => resolve(undefined));
    input.click();
  }).finally(() => input.remove());
}

/** Opens the browser's file chooser, which it allows only straight after a press. Null when the owner backs out. */
export async function pickFile(): Promise<PickedFile | null> {
  const file = await duringTrip(choose);
  if (!file) return null;
  return {
    name: file.name,
    size: file.size,
    read: async (start, length) => new Uint8Array(await file.slice(start, start + length).arrayBuffer()),
    close: () => undefined,
  };
}
