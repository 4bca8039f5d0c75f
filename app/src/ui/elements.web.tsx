// Plain elements with React Native Web's styles. Its own View, Text and Pressable bring a dozen hooks and a hundred
// checks of their props each, and a Pressable renders again at every hover, focus and press. The classes are in
// public/index.html.
import { createContext, use, useId } from 'react';
import type { KeyboardEvent, MouseEvent, ElementType, ReactElement } from 'react';
import type { BoxProps, Measurable, TouchableProps, WordsProps } from './elements';
import { resolveStyles } from './resolveStyles.web';
import { isStrayTap } from './strayTap';

const inClass = (name: string): object => ({ $$css: true, [name]: name });
const BOX = inClass('box');
const TOUCHABLE = inClass('touchable');
const WORDS = inClass('words');
const ONE_LINE = inClass('one-line');
const FEW_LINES = inClass('few-lines');

/** Roles and ARIA have the same names in a browser. */
function element(Tag: ElementType, props: object, styles: unknown[]): ReactElement {
  const [className, style] = resolveStyles(styles);
  return <Tag {...props} className={className} style={style} />;
}

export const Box = ({
  style,
  accessible: _,
  collapsable: _kept,
  testID,
  ...rest
}: BoxProps & Measurable): ReactElement =>
  element('div', testID ? { ...rest, 'data-testid': testID } : rest, [BOX, style]);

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
  if (use(InWords)) return element('span', rest, [style]);
  const clamp = lines === 1 ? ONE_LINE : lines > 1 && [FEW_LINES, { WebkitLineClamp: lines }];
  const select = selectable !== undefined && { userSelect: selectable ? 'text' : 'none' };
  const level = 'aria-level' in rest && rest['aria-level'];
  const tag = level ? (`h${level}` as ElementType) : 'div';
  const words = element(tag, rest, [WORDS, clamp, select, style]);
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
  const isButton = role === 'button';
  const props = {
    role,
    tabIndex: disabled ? -1 : 0,
    'aria-disabled': disabled || undefined,
    ...(isButton ? { disabled, 'aria-pressed': pressed } : { onKeyDown }),
    onClick(event: MouseEvent) {
      event.stopPropagation();
      if (!disabled && !isStrayTap(id, event.nativeEvent, event.timeStamp)) onPress();
    },
    ...rest,
  };
  return element(isButton ? 'button' : 'div', props, [BOX, TOUCHABLE, style]);
}
