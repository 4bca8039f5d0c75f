import { offerToShareSheet } from './browserSheet.web';
import type { HandOff } from './handOff';

/** Most desktop browsers have no share sheet, so there the draft is copied, for pasting into any chat. */
export async function shareText(message: string): Promise<HandOff> {
  if (await offerToShareSheet({ text: message })) return 'opened';
  await navigator.clipboard.writeText(message);
  return 'copied';
}
