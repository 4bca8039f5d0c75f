import { Platform, Share } from 'react-native';
import { backInFront } from '../systemScreens/backInFront';
import { duringSystemScreen } from '../systemScreens/systemScreens';
import type { HandOff } from './handOff';

/** A sheet that has not failed by now is showing. */
const OPENING_MS = 1000;

/** Opens the share sheet with a draft, and settles once it shows: iOS never answers if the chosen app is cancelled. */
export async function shareText(message: string): Promise<HandOff> {
  const visit = duringSystemScreen(async () => {
    await Share.share({ message });
    // Android answers as the sheet opens.
    if (Platform.OS === 'android') await backInFront();
  });
  await Promise.race([visit, new Promise((resolve) => setTimeout(resolve, OPENING_MS))]);
  return 'opened';
}
