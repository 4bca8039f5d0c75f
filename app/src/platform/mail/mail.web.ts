import { download } from '../files/download.web';
import { duringSystemScreen } from '../systemScreens/systemScreens';
import type { Attachment, HandOff, MailDraft } from './draft';
import { mailtoUrl, unsentMessage } from './formats';

/** A page cannot tell whether there is a mail app. */
export const canComposeMail = async (): Promise<boolean> => true;

/** False when the browser has no share sheet for this file, or will not open it. */
async function offerToShareSheet({ name, type, bytes }: Attachment, title?: string): Promise<boolean> {
  const share = { title, files: [new File([bytes], name, { type })] };
  if (!navigator.canShare?.(share)) return false;
  return duringSystemScreen(() => navigator.share(share)).then(
    () => true,
    (error: Error) => error.name === 'AbortError',
  );
}

/** A mailto: link cannot carry a file, so one goes to the share sheet, or else into a draft that is downloaded. */
export async function composeMail(draft: MailDraft): Promise<HandOff> {
  const { attachment } = draft;
  if (!attachment) {
    window.open(mailtoUrl(draft), '_blank', 'noopener');
    return 'opened';
  }
  if (await offerToShareSheet(attachment, draft.subject)) return 'opened';
  download(unsentMessage(draft, attachment), 'draft.eml', 'message/rfc822');
  return 'downloaded';
}
