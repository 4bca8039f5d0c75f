import type { ReactNode, Ref } from 'react';
import { ScrollView } from 'react-native';
import type { ScrollViewProps } from 'react-native';
import { FULL_BLEED } from './fullBleed.web';
import { useScroller } from './topOfTab';

// A browser keeps the field in use clear of its keyboard by itself.
export { Fragment as AboveKeyboard, Fragment as ClearOfKeyboard, Fragment as KeyboardProvider } from 'react';

export function FormScrollView({
  ref,
  style,
  ...rest
}: ScrollViewProps & { ref?: Ref<ScrollView> }): ReactNode {
  return <ScrollView ref={useScroller(ref)} {...rest} style={[style, FULL_BLEED]} />;
}
