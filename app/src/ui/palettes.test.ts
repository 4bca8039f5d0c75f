import { TAG_COLORS } from '@/domain/tags';
import { palettes } from './palettes';

function luminance(hex) {
  const [red, green, blue] = [1, 3, 5]
    .map((at) => parseInt(hex.slice(at, at + 2), 16) / 255)
    .map((value) => (value <= 0.04045 ? value / 12.92 : ((value + 0.055) / 1.055) ** 2.4));
  return 0.2126 * red + 0.7152 * green + 0.0722 * blue;
}

function contrast(...colors) {
  const [darker, lighter] = colors.map(luminance).sort((a, b) => a - b);
  return (lighter + 0.05) / (darker + 0.05);
}

const INKS = ['text', 'muted', 'accent', 'danger', 'date', 'sex', 'both'];
const TEXT_PAIRS = [
  ...INKS.flatMap((ink) => ['ground', 'surface', 'fill'].map((paper) => [ink, paper])),
  ...INKS.slice(2).map((ink) => [ink, `${ink}Tint`]),
  ['onAccent', 'accent'],
  ['text', 'raised'],
];

describe.each(Object.entries(palettes))('the %s palette', (_, palette) => {
  test('gives text a contrast of 4.5', () => {
    expect(TEXT_PAIRS.filter(([ink, paper]) => contrast(palette[ink], palette[paper]) < 4.5)).toEqual([]);
  });

  test('gives outlines and tag colours a contrast of 3', () => {
    const marks = [palette.outline, ...Object.values(TAG_COLORS)];
    expect(marks.filter((mark) => contrast(mark, palette.surface) < 3)).toEqual([]);
  });
});
