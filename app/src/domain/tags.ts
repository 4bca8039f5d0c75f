/** New tags take these in turn. Each shows on both grounds, and none is the colour of a kind. */
export const TAG_COLORS = {
  Teal: '#149C94',
  Amber: '#C97F00',
  Green: '#4C9A2A',
  Orange: '#E0662A',
  Rose: '#D6549B',
  Sky: '#2495BD',
  Brown: '#A1785A',
  Slate: '#7C8796',
} as const;

export function nextTagColor(tagCount: number): string {
  const colors = Object.values(TAG_COLORS);
  return colors[tagCount % colors.length]!;
}
