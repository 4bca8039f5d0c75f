import { mkdirSync, statSync, writeFileSync } from 'node:fs';
import { join } from 'node:path';
import { pathToFileURL } from 'node:url';
import { Platform } from 'react-native';
import { device } from '../support/device';

function place(folder: string, { name, content }: NonNullable<typeof device.chosenFile>) {
  mkdirSync(join(device.folder, folder), { recursive: true });
  writeFileSync(join(device.folder, folder, name), content);
  return join(device.folder, folder, name);
}

/** The original is in `elsewhere`. iOS always copies it to `inbox`, and both copy it to the cache unless told not to. */
export async function getDocumentAsync({ copyToCacheDirectory = true } = {}) {
  const { chosenFile } = device;
  if (!chosenFile) return { canceled: true, assets: null };
  let path = place('elsewhere', chosenFile);
  if (Platform.OS === 'ios') path = place('inbox', chosenFile);
  if (copyToCacheDirectory) path = place('cache/DocumentPicker', chosenFile);
  const asset = { name: chosenFile.name, uri: pathToFileURL(path).href, size: statSync(path).size };
  return { canceled: false, assets: [asset] };
}
