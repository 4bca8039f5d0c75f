// Plain elements with React Native Web's styles and ARIA. Its own View, Text and Pressable bring a dozen hooks each,
// and a Pressable renders again at every hover, focus and press. The classes are in public/index.html.
import { cloneElement, createContext, use, useId } from 'react';
import type { KeyboardEvent, MouseEvent, CSSProperties, ReactElement, ReactNode } from 'react';
import { StyleSheet, unstable_createElement as element } from 'react-native';
import type { BoxProps, TouchableProps, WordsProps } from './elements';
import { isStrayTap } from './strayTap';

const inClass = (name: string): object => ({ $$css: true, [name]: name });
const BOX = inClass('box');
const TOUCHABLE = inClass('touchable');
const WORDS = inClass('words');
const ONE_LINE = inClass('one-line');
const FEW_LINES = inClass('few-lines');

// In a browser StyleSheet is also the function that turns styles into classes.
const resolve = StyleSheet as unknown as (style: unknown[]) => [string, CSSProperties | null];

/** Most elements have only a style and children, and need not pass the library's hundred checks of their props. */
function div(props: { children?: ReactNode }, style: unknown[], dir?: 'auto'): ReactElement {
  for (const name in props) {
    if (name === 'children') continue;
    const checked = element('div', { ...props, style });
    // Given `dir` itself, the library would wrap the element in two providers.
    return dir ? cloneElement(checked, { dir }) : checked;
  }
  const [className, inline] = resolve(style);
  return (
    <div className={className} style={inline ?? undefined} dir={dir}>
      {props.children}
    </div>
  );
}

export const Box = ({ style, accessible: _, ...rest }: BoxProps): ReactElement => div(rest, [BOX, style]);

const InWords = createContext(false);

export function useWords({
  style,
  numberOfLines: lines = 0,
  selectable,
  accessible: _,
  maxFontSizeMultiplier: _most,
  allowFontScaling: _scales,
  ...rest
}: WordsProps): ReactElement {
  if (use(InWords)) return element('span', { ...rest, style });
  const clamp = lines === 1 ? ONE_LINE : lines > 1 && [FEW_LINES, { WebkitLineClamp: lines }];
  const select = selectable !== undefined && { userSelect: selectable ? 'text' : 'none' };
  const words = div(rest, [WORDS, clamp, select, style], 'auto');
  return typeof rest.children === 'object' ? <InWords value>{words}</InWords> : words;
}

const STEPS: Record<string, number> = { ArrowRight: 1, ArrowDown: 1, ArrowLeft: -1, ArrowUp: -1 };

/** A browser gives the space bar and Enter to buttons only, and the arrow keys to nothing. */
function onKeyDown(event: KeyboardEvent<HTMLElement>): void {
  const { currentTarget: control, key } = event;
  if (event.target !== control) return;
  const group = control.closest('[role=radiogroup],[role=tablist]');
  const peers = [...(group?.querySelectorAll<HTMLElement>(`[role=${control.getAttribute('role')}]`) ?? [])];
  const step = group && STEPS[key];
  if (!step && key !== ' ' && key !== 'Enter') return;
  event.preventDefault();
  const chosen = step ? peers[peers.indexOf(control) + step] : control;
  chosen?.focus();
  chosen?.click();
}

export function useTouchable({
  role = 'button',
  style,
  onPress,
  pressed,
  disabled,
  accessible: _,
  ...rest
}: TouchableProps): ReactElement {
  const id = useId();
  return element('div', {
    role,
    tabIndex: disabled ? -1 : 0,
    'aria-disabled': disabled,
    ...(role === 'button' ? { 'aria-pressed': pressed } : { onKeyDown }),
    onClick(event: MouseEvent) {
      event.stopPropagation();
      if (!disabled && !isStrayTap(id, event.nativeEvent, event.timeStamp)) onPress();
    },
    ...rest,
    style: [BOX, TOUCHABLE, style],
  });
}
