import { createContext, use } from 'react';
import { StyleSheet } from 'react-native';
import type { TextStyle } from 'react-native';
import { palettes } from './palettes';
import type { Palette } from './palettes';

export type Scheme = keyof typeof palettes;

/** A new value redraws all that is themed, which is how a changed clock or zone reaches every time on screen. */
export const ThemeContext = createContext<{ scheme: Scheme }>({ scheme: 'light' });

export const useScheme = (): Scheme => use(ThemeContext).scheme;

export const useColors = (): Palette => palettes[useScheme()];

/** A hook that gives a component its styles in the current colours. */
export function makeStyles<T extends StyleSheet.NamedStyles<T>>(build: (colors: Palette) => T): () => T {
  const sheets: Partial<Record<Scheme, T>> = {};
  const sheetFor = (scheme: Scheme): T => (sheets[scheme] ??= StyleSheet.create(build(palettes[scheme])));
  return function useStyles() {
    return sheetFor(useScheme());
  };
}

/** A style for each of a few values, such as sizes. One from a sheet is a class in a browser, and costs far less. */
export function styleBy<Key, Style extends TextStyle>(build: (key: Key) => Style): (key: Key) => Style {
  const styles = new Map<Key, Style>();
  return (key) => {
    if (!styles.has(key)) styles.set(key, StyleSheet.create({ style: build(key) }).style);
    return styles.get(key)!;
  };
}

export const square = styleBy((size: number) => ({ width: size, height: size }));
