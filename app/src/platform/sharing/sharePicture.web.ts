import { download } from '../files/download.web';
import type { Attachment } from '../mail/draft';
import { unsentMessage } from '../mail/formats';
import { offerToShareSheet } from './browserSheet.web';
import type { HandOff } from './handOff';

export const canSharePicture = async (): Promise<boolean> => true;

/** A mailto: link cannot carry a file, so it goes to the share sheet, or else into a draft that is downloaded. */
export async function sharePicture(picture: Attachment, subject: string): Promise<HandOff> {
  const files = [new File([picture.bytes], picture.name, { type: picture.type })];
  if (await offerToShareSheet({ title: subject, files })) return 'opened';
  download(unsentMessage({ subject }, picture), 'draft.eml', 'message/rfc822');
  return 'downloaded';
}
