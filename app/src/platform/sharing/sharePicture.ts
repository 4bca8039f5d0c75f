import { isAvailableAsync } from 'expo-sharing';
import { cacheFile } from '../files/cacheFile';
import { compose, hasComposer } from '../mail/composer';
import type { Attachment } from '../mail/draft';
import type { HandOff } from './handOff';
import { shareFile } from './shareFile';

export const canSharePicture = async (): Promise<boolean> =>
  (await hasComposer()) || isAvailableAsync().catch(() => false);

/** Opens a mail draft with the picture attached, or the share sheet where no draft can carry it. */
export async function sharePicture({ name, type, bytes }: Attachment, subject: string): Promise<HandOff> {
  const file = cacheFile(name, bytes);
  await ((await hasComposer()) ? compose({ subject }, [file.uri]) : shareFile(file, type));
  return 'opened';
}
