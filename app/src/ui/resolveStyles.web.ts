import type { CSSProperties } from 'react';
import { StyleSheet } from 'react-native';

type Resolved = [className: string, inline: CSSProperties | null];

// In a browser StyleSheet is also the function that turns styles into classes.
const resolve = StyleSheet as unknown as (styles: unknown[]) => Resolved;

/** One sequence of styles, and those that go on from it. */
interface Sequence {
  next?: WeakMap<object, Sequence>;
  resolved?: Resolved;
}

const empty: Sequence = {};

function after(sequence: Sequence, style: unknown): Sequence {
  if (!style) return sequence;
  if (Array.isArray(style)) return style.reduce(after, sequence);
  sequence.next ??= new WeakMap();
  let longer = sequence.next.get(style);
  if (!longer) sequence.next.set(style, (longer = {}));
  return longer;
}

/** Each combination is worked out once. The library would start afresh for every element. */
export const resolveStyles = (styles: unknown[]): Resolved =>
  (after(empty, styles).resolved ??= resolve(styles));
