import { composeAsync, isAvailableAsync } from 'expo-mail-composer';
import { cacheFile } from '../files/shareSheet';
import { duringSystemScreen } from '../systemScreens/systemScreens';
import { recipientsOf } from './draft';
import type { Attachment, HandOff, MailDraft } from './draft';

export const canComposeMail = (): Promise<boolean> => isAvailableAsync().catch(() => false);

/** It stays until the lock sweeps the cache: Android's mail apps read it after the call has returned. */
function inCache({ name, bytes }: Attachment): string {
  const file = cacheFile(name);
  file.write(bytes);
  return file.uri;
}

/** Opens a draft in the owner's mail app. */
export async function composeMail(draft: MailDraft): Promise<HandOff> {
  const recipients = recipientsOf(draft);
  const attachments = draft.attachment ? [inCache(draft.attachment)] : [];
  await duringSystemScreen(() => composeAsync({ recipients, subject: draft.subject, attachments }));
  return 'opened';
}
