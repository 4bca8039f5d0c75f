import type { ReactNode } from 'react';
import { ScrollView } from 'react-native';
import type { ScrollViewProps } from 'react-native';
import { FULL_BLEED } from './fullBleed.web';

// A browser keeps the field in use clear of its keyboard by itself.
export { Fragment as AboveKeyboard, Fragment as ClearOfKeyboard, Fragment as KeyboardProvider } from 'react';

export function FormScrollView({ style, ...rest }: ScrollViewProps): ReactNode {
  return <ScrollView {...rest} style={[style, FULL_BLEED]} />;
}
