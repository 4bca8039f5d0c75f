import { TAG_COLORS } from '@/domain/tags';
import { palettes } from './palettes';
import { colorIndexOf, PERSON_COLORS } from './personColors';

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

const INKS = ['text', 'muted', 'accent', 'danger', 'good', 'date', 'sex', 'both'];
const TEXT_PAIRS = [
  ...INKS.flatMap((ink) => ['ground', 'surface', 'fill'].map((paper) => [ink, paper])),
  ...INKS.slice(2).map((ink) => [ink, `${ink}Tint`]),
  ['onAccent', 'accent'],
  ['text', 'raised'],
];

describe.each(Object.entries(palettes))('the %s palette', (scheme, palette) => {
  test('gives text a contrast of 4.5', () => {
    expect(TEXT_PAIRS.filter(([ink, paper]) => contrast(palette[ink], palette[paper]) < 4.5)).toEqual([]);
  });

  test('gives every person’s initials a contrast of 4.5', () => {
    expect(PERSON_COLORS[scheme]).toHaveLength(PERSON_COLORS.light.length);
    expect(PERSON_COLORS[scheme].filter((pair) => contrast(...pair) < 4.5)).toEqual([]);
  });

  test('gives outlines and tag colours a contrast of 3', () => {
    const marks = [palette.outline, ...Object.values(TAG_COLORS)];
    expect(marks.filter((mark) => contrast(mark, palette.surface) < 3)).toEqual([]);
  });
});

test('people are spread over all the colours', () => {
  const ids = Array.from({ length: 200 }, (_, n) => (n * 2654435761).toString(16));
  expect(new Set(ids.map(colorIndexOf)).size).toBe(PERSON_COLORS.light.length);
});
