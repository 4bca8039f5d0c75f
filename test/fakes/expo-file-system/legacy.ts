import { copyFile } from 'node:fs/promises';
import { device } from '../../support/device';
import { pathOf } from '../expo-file-system';

/** Unlike the newer `File.copy`, it reads to the end of the stream. */
export async function copyAsync({ from, to }: { from: string; to: string }) {
  await copyFile(pathOf(from), pathOf(to));
  if (device.writeError) throw new Error(device.writeError);
}
