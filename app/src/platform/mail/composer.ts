import { composeAsync, isAvailableAsync } from 'expo-mail-composer';
import { Platform } from 'react-native';
import { duringSystemScreen } from '../systemScreens/systemScreens';
import { recipientsOf } from './draft';
import type { MailDraft } from './draft';

/**
 * True on an iPhone with an account in Apple's Mail. Android's composer sends an intent with no address or type, for
 * which some phones show an empty chooser, and reports success all the same.
 */
export const hasComposer = async (): Promise<boolean> =>
  Platform.OS === 'ios' && isAvailableAsync().catch(() => false);

/** `attachments` are the URIs of files in the cache. */
export async function compose(draft: MailDraft, attachments: string[] = []): Promise<void> {
  const recipients = recipientsOf(draft);
  const { subject, body } = draft;
  await duringSystemScreen(() => composeAsync({ recipients, subject, body, attachments }));
}
