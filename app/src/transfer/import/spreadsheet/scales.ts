import { ask, optionsOf } from '../questions';
import { excerpt, type FilePass } from '../reading';
import type { Column, Field } from './fields';
import { rowsWith, distinctIn, type Table } from './table';
import { readScore } from './words';

export const STAR_FIELDS = ['overall', 'chemistry', 'satisfaction'] as const;
export type StarField = (typeof STAR_FIELDS)[number];

/** The top of each rating's scale. */
export type Scales = Partial<Record<Field, number>>;

export function settleScales(pass: FilePass, table: Table, columns: Column[]): Scales {
  const rated = columns
    .filter(({ field }) => STAR_FIELDS.some((star) => star === field))
    .map((column) => {
      const scores = distinctIn(table.rows, column).flatMap((found) => {
        const score = readScore(found.cell);
        return score ? [{ ...found, ...score }] : [];
      });
      const bare = scores.filter(({ outOf }) => !outOf);
      const high = bare.filter(({ value }) => value > 5);
      // In the journal's own columns, a few high numbers are slips and not another scale.
      const areSlips = table.hasOwnColumns && rowsWith(high) <= Math.max(1, rowsWith(bare) / 10);
      const showsTen = scores.some(({ isDrawn, outOf }) => isDrawn && outOf);
      return {
        column,
        stated: Number(/(?:\/|out of|\b[01] ?(?:[-–]|to)) ?([1-9]\d*)/i.exec(column.heading)?.[1]),
        isHigh: (high.length > 0 && !areSlips) || scores.some(({ outOf = 5 }) => outOf !== 5),
        unclear: high[0] ?? bare.find(({ isDrawn }) => !isDrawn || showsTen),
        top: high.reduce((top, { value }) => Math.max(top, value), 5),
      };
    });
  const scales: Scales = {};
  let hasOtherScale = false;
  // Beside a column that is out of 10, one with only low numbers may be too.
  for (const { column, stated, isHigh, unclear, top } of rated.sort(
    (a, b) => Number(b.isHigh) - Number(a.isHigh),
  )) {
    const answer: string | undefined =
      !stated && unclear && (isHigh || hasOtherScale)
        ? ask(pass, {
            id: `${column.field}-scale`,
            topic: 'scale',
            example: { heading: column.heading, cell: excerpt(unclear.cell), line: unclear.line },
            options: optionsOf('5', '10', ...(top > 10 ? ['20', '100'] : [])),
          })
        : undefined;
    scales[column.field] = stated || Number(answer ?? 5);
    hasOtherScale ||= !stated && Number(answer ?? 5) !== 5;
  }
  return scales;
}
