import type { ViewStyle } from 'react-native';

/** Widens a scroller from the app's column to the window, so that the wheel works beside the column too. */
export const FULL_BLEED = {
  marginHorizontal: 'calc(50% - 50vw)',
  paddingHorizontal: 'calc(50vw - 50%)',
} as unknown as ViewStyle;
