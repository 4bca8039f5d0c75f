// What is drawn, apart from what draws it: Skia and victory-native on a phone, SVG and a 2D canvas in a browser.

export interface Rect {
  left: number;
  top: number;
  width: number;
  height: number;
}

export interface Shape {
  type: 'shape';
  /** An SVG path. */
  d: string;
  color: string;
  /** Its outline at this width, in place of its inside. */
  stroke?: number;
  opacity?: number;
}

/** One line, in the system's own fonts, so that no language lacks a letter. */
export interface Label {
  type: 'label';
  text: string;
  x: number;
  /** Of the baseline. */
  y: number;
  size: number;
  color: string;
  anchor?: keyof typeof ANCHORS;
  bold?: boolean;
  /** In a picture, a longer text is shrunk to this width. */
  room?: number;
}

/** The share of a label's width that lies before its `x`. */
export const ANCHORS = { start: 0, middle: 0.5, end: 1 };

/** A value in the middle of each of a box's equal columns. */
export interface Series {
  type: 'line' | 'bars';
  box: Rect;
  /** From 0 at the bottom of the box to 1 at its top. Null is a gap. */
  heights: (number | null)[];
  /** A point's radius, or a bar's width. */
  size: number;
  color: string;
}

export type Mark = Shape | Label | Series;

export interface Scene {
  width: number;
  height: number;
  marks: Mark[];
}

/** The points carry the figures, and the line between them stays in the background. */
export const LINE = { stroke: 2, opacity: 0.35 };

export const cornerOf = (bars: Series): number => Math.min(3, bars.size / 2);

/** Pixels to a point, in a picture. */
export const PICTURE_SCALE = 2;
