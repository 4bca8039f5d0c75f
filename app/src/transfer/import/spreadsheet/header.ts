import { MOST_COLUMNS, MOST_TITLE_ROWS } from '../limits';
import { readDate } from './dates';
import { fieldsNamedIn, matchesOf } from './fields';
import type { Row } from './table';

const hasDate = ({ cells }: Row): boolean =>
  cells.slice(0, MOST_COLUMNS).some((cell) => readDate(cell.trim()));

const cellCountOf = (row: Row | undefined): number => row?.cells.filter((cell) => cell.trim()).length ?? 0;

/** The index of the header, -1 when the rows start without one, or undefined when this is no table of dates. */
export function headerIndex(rows: Row[]): number | undefined {
  const top = rows.slice(0, MOST_TITLE_ROWS);
  const dated = top.map(hasDate);
  const widest = Math.max(0, ...top.map(cellCountOf));
  const first = top.findIndex((row, index) => dated[index] && cellCountOf(row) > Math.min(widest / 2, 2));
  const namingDates = top.map(({ cells }) =>
    cells.slice(0, MOST_COLUMNS).some((cell) => matchesOf(cell)[0]?.field === 'date'),
  );
  // `Last updated, 2024-05-01` above a narrow table looks like a row of values, but stands alone.
  const isFirstHeader = (index: number): boolean =>
    namingDates[index]! &&
    fieldsNamedIn(top[index]!.cells) === cellCountOf(top[index]) &&
    !namingDates.slice(0, first).includes(true);
  // Below the first full row of values, a row that lacks its date is no header, whatever words it holds.
  const scores = top.map((row, index) => {
    const isLate = first >= 0 && index > first && !(isFirstHeader(index) && dated[index + 1]);
    return dated[index] ? 0 : fieldsNamedIn(row.cells) * (isLate ? 0.4 : 1);
  });
  const best = Math.max(0, ...scores);
  if (best > 1) return scores.lastIndexOf(best, Math.max(first, scores.indexOf(best)));
  const start = first >= 0 ? first : dated.indexOf(true);
  if (start < 0) {
    const named = namingDates.indexOf(true);
    return named < 0 ? undefined : named;
  }
  const named = scores.lastIndexOf(1, start);
  if (named >= 0 && cellCountOf(top[named]) >= cellCountOf(top[start - 1])) return named;
  return start > 0 && !dated[start - 1] && cellCountOf(top[start - 1]) >= Math.min(2, widest)
    ? start - 1
    : -1;
}
