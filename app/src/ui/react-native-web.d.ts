import type { ReactElement } from 'react';

declare module 'react-native' {
  /** Only React Native Web has it: a DOM element from React Native's styles and accessibility props. */
  export function unstable_createElement(tag: string, props: object): ReactElement<{ dir?: string }>;
}
