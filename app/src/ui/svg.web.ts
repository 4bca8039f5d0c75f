// The browser's own elements, which cost a fraction of react-native-svg's wrappers around them.
export const Circle = 'circle';
export const Line = 'line';
export const Path = 'path';
export const Polyline = 'polyline';
export const Rect = 'rect';
export const Svg = 'svg';
