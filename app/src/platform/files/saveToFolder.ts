import { Directory, File } from 'expo-file-system';
import { Platform } from 'react-native';
import { duringSystemScreen } from '../systemScreens/systemScreens';
import type { SaveOutcome } from './fileToSave';

const codeOf = (error: unknown): string => (error as { code?: string }).code ?? '';

/** False when the folder has a file of that name. Android's folders have no paths, so only trying tells. */
async function copyUnlessTaken(file: File, folder: Directory): Promise<boolean> {
  if (Platform.OS === 'ios' && new File(folder, file.name).exists) return false;
  try {
    await file.copy(folder);
    return true;
  } catch (error) {
    if (codeOf(error) === 'ERR_DESTINATION_ALREADY_EXISTS') return false;
    throw error;
  }
}

/** Copies a file into a folder that the owner picks. It replaces nothing: a name that is taken gets a number. */
export async function saveToFolder(file: File): Promise<SaveOutcome> {
  const folder = await duringSystemScreen(() => Directory.pickDirectoryAsync()).catch((error: unknown) => {
    if (!codeOf(error).endsWith('_CANCELLED')) throw error;
  });
  if (!folder) return 'notKept';
  const { name } = file;
  try {
    for (let number = 2; !(await copyUnlessTaken(file, folder)); number++)
      file.rename(name.replace(/(\.\w+)?$/, `-${number}$1`));
  } finally {
    if (file.name !== name && file.exists) file.rename(name);
  }
  return 'kept';
}
