import type { File } from 'expo-file-system';
import { shareAsync } from 'expo-sharing';
import { duringSystemScreen } from '../systemScreens/systemScreens';

/** Leaves the file in place: on Android the chosen app may still be reading it once the sheet has closed. */
export const shareFile = (file: File, mimeType: string): Promise<void> =>
  duringSystemScreen(() => shareAsync(file.uri, { mimeType }));
