import { mkdirSync, statSync, writeFileSync } from 'node:fs';
import { join } from 'node:path';
import { pathToFileURL } from 'node:url';
import { Platform } from 'react-native';
import { device } from '../support/device';
import { outsideUri } from './expo-file-system';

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
  const lent = Platform.OS === 'android' && !copyToCacheDirectory;
  const asset = {
    name: chosenFile.name,
    uri: lent ? outsideUri(path) : pathToFileURL(path).href,
    size: lent && chosenFile.inCloud ? undefined : statSync(path).size,
  };
  return { canceled: false, assets: [asset] };
}
