import type { palettes } from './palettes';

type Pair = readonly [ground: string, ink: string];

/** The ground and the ink of a person's initials. Each has the same hue in both themes. */
export const PERSON_COLORS: Record<keyof typeof palettes, readonly Pair[]> = {
  light: [
    ['#CDEBE7', '#075E5A'],
    ['#FBE3B8', '#6E4400'],
    ['#D3E3FB', '#1A4C9E'],
    ['#DAEBC4', '#38590F'],
    ['#FAD9C8', '#8A3510'],
    ['#E2DAF7', '#53339A'],
    ['#C9E8F5', '#0B536E'],
    ['#E8DCCF', '#5E4228'],
    ['#EFEBB4', '#57520A'],
    ['#DBE0E7', '#39434F'],
  ],
  dark: [
    ['#16423E', '#8FE3D9'],
    ['#4A3510', '#F7CD7E'],
    ['#1E3559', '#A9C8FA'],
    ['#2C3F17', '#BBDF8E'],
    ['#52291A', '#FAB999'],
    ['#382C5C', '#CDBCF7'],
    ['#143C4E', '#93D6F0'],
    ['#41342A', '#DFC5A9'],
    ['#3F3C12', '#E2DB80'],
    ['#333A44', '#C7D0DB'],
  ],
};

/** The index of a person's colours. An id always gives the same one. */
export function colorIndexOf(id: string): number {
  let hash = 0;
  for (let at = 0; at < id.length; at++) hash = (hash * 31 + id.charCodeAt(at)) % 9973;
  return hash % PERSON_COLORS.light.length;
}
