import { Platform } from 'react-native';
import type { TextStyle } from 'react-native';
import { textSize } from './textSize';

export const space = { xs: 4, sm: 8, md: 12, lg: 16, xl: 24, xxl: 32 } as const;

export const radius = { sm: 8, md: 12, lg: 20, full: 999 } as const;

/** The least size of anything that can be pressed. */
export const TARGET = 44;

/** The width of the app's column in a wide window. */
export const COLUMN = 640;

/** A row of a grouped list: a picture, then its texts. */
export const ROW = {
  flexDirection: 'row',
  alignItems: 'center',
  gap: space.md,
  paddingHorizontal: space.lg,
  paddingVertical: space.md,
  borderRadius: radius.md,
} as const;

/** A row's first line: its title, and a mark at the far end that moves under it when there is no room. */
export const TITLE_LINE = {
  flexDirection: 'row',
  flexWrap: 'wrap',
  alignItems: 'center',
  justifyContent: 'space-between',
  columnGap: space.sm,
} as const;

/** Keeps a text's background or a picture within round corners. A browser does so anyway, and pays for each clip. */
export const CLIPPED = Platform.OS === 'web' ? {} : ({ overflow: 'hidden' } as const);

export const FLOATING_SHADOW = '0 4px 16px rgba(0, 0, 0, 0.18)';

const type = (size: number, line: number, fontWeight: TextStyle['fontWeight']): TextStyle => ({
  fontSize: textSize(size),
  lineHeight: textSize(line),
  fontWeight,
});

export const typeScale = {
  display: type(30, 36, '700'),
  title: type(22, 28, '700'),
  headline: type(17, 22, '600'),
  body: type(17, 23, '400'),
  detail: type(15, 20, '400'),
  caption: type(13, 18, '400'),
} as const;
