/** New tags take these in turn. Each shows on both grounds, and none is the colour of a kind. */
export const TAG_COLORS = {
  teal: '#149C94',
  amber: '#C97F00',
  green: '#4C9A2A',
  orange: '#E0662A',
  rose: '#D6549B',
  sky: '#2495BD',
  brown: '#A1785A',
  slate: '#7C8796',
} as const;

export function nextTagColor(tagCount: number): string {
  const colors = Object.values(TAG_COLORS);
  return colors[tagCount % colors.length]!;
}
