import { getPendingResultAsync } from 'expo-image-picker';
import type { ImagePickerResult } from 'expo-image-picker';
import { AppState, Platform } from 'react-native';
import { Refusal } from '@/domain/failure';

const ASK_EVERY_MS = 500;
/** Back in front, the library may still be fetching the photos from a cloud. */
const PATIENCE_MS = 30_000;

let unanswered = 0;

/** The result that Android kept when it destroyed the app's window during a pick. */
export async function pendingResult(): Promise<ImagePickerResult | undefined> {
  const result = await getPendingResultAsync().catch(() => null);
  return result && 'assets' in result ? result : undefined;
}

/**
 * Waits for the picker. If Android destroys the app's window meanwhile, the library never answers, and until the
 * app is restarted it cancels each later pick without showing anything.
 */
export async function awaitPicker(launch: () => Promise<ImagePickerResult>): Promise<ImagePickerResult> {
  if (Platform.OS !== 'android') return launch();
  // One that nobody fetched belongs to an earlier pick, perhaps in another journal.
  await pendingResult();
  const stuck = unanswered++ > 0;
  const answer = launch().finally(() => unanswered--);
  for (
    let waited = 0;
    waited < PATIENCE_MS;
    waited = AppState.currentState === 'active' ? waited + ASK_EVERY_MS : 0
  ) {
    const pause = new Promise<undefined>((resolve) => setTimeout(resolve, ASK_EVERY_MS));
    const result = (await Promise.race([answer, pause])) ?? (await pendingResult());
    if (result?.canceled && stuck) throw new Refusal({ code: 'pickerStuck' });
    if (result) return result;
  }
  throw new Refusal({ code: 'photoLost' });
}
