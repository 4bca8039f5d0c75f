import type { ReactNode } from 'react';
import { ScrollView } from 'react-native';
import type { ScrollViewProps, ViewStyle } from 'react-native';

// A browser keeps the field in use clear of its keyboard by itself.
export { Fragment as AboveKeyboard, Fragment as ClearOfKeyboard, Fragment as KeyboardProvider } from 'react';

// As the class "scroller" in public/index.html.
const FULL_BLEED = {
  marginHorizontal: 'calc(50% - 50vw)',
  paddingHorizontal: 'calc(50vw - 50%)',
} as unknown as ViewStyle;

export function FormScrollView({ style, ...rest }: ScrollViewProps): ReactNode {
  return <ScrollView {...rest} style={[style, FULL_BLEED]} />;
}
