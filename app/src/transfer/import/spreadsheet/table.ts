import { Refusal } from '@/domain/failure';
import { fold } from '@/domain/text';
import { unescapeCell } from '@/transfer/csvCells';
import { FIRST_HEADINGS } from '@/transfer/csvColumns';
import { readDate } from './dates';
import { fieldsNamedIn, matchesOf, MOST_COLUMNS, type Row, type Sheet } from './fields';

export interface Table {
  name: string;
  headings: string[];
  /** Titles and the like above the header. */
  above: Row[];
  rows: Row[];
  /** Export wrote it, so every cell is taken to the letter. */
  isExport: boolean;
}

const ROWS_TO_SEARCH = 50;

const tidy = (cell: string): string =>
  /^[!-&(-~]([ -~]*[!-~])?$|^$/.test(cell)
    ? cell
    : unescapeCell(cell.trim())
        .normalize('NFC')
        .replace(/\r\n?/g, '\n')
        .replace(/[\u00a0\u202f]/g, ' ')
        .replace(/[\u200b\ufeff]/g, '');

const hasDate = ({ cells }: Row): boolean =>
  cells.slice(0, MOST_COLUMNS).some((cell) => readDate(cell.trim()));

const filledIn = (row: Row | undefined): number => row?.cells.filter((cell) => cell.trim()).length ?? 0;

/** The index of the header, -1 when the rows start without one, or undefined when this is no table of dates. */
function headerIndex(rows: Row[]): number | undefined {
  const top = rows.slice(0, ROWS_TO_SEARCH);
  const dated = top.map(hasDate);
  const widest = Math.max(0, ...top.map(filledIn));
  const first = top.findIndex((row, index) => dated[index] && filledIn(row) > Math.min(widest / 2, 2));
  const namingDates = top.map(({ cells }) => cells.some((cell) => matchesOf(cell)[0]?.field === 'date'));
  // `Last updated, 2024-05-01` above a narrow table looks like a row of values, but stands alone.
  const isFirstHeader = (index: number): boolean =>
    namingDates[index]! &&
    fieldsNamedIn(top[index]!.cells) === filledIn(top[index]) &&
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
  if (named >= 0 && filledIn(top[named]) >= filledIn(top[start - 1])) return named;
  return start > 0 && !dated[start - 1] && filledIn(top[start - 1]) >= Math.min(2, widest) ? start - 1 : -1;
}

const YEAR = /^(year|yr|jahr|annee|ano|anno|jaar)$/;
const MONTH = /^(month|monat|mois|mes|mese|maand)$/;
const DAY = /^(date|day|datum|tag|jour|dia|giorno|dag)$/;

/** A date that is spread over Year, Month and Day, or over Year and `13 Jan`, is gathered in its last column. */
function gatherDates(headings: string[], rows: Row[]): void {
  const names = headings.map(fold);
  const [year = -1, month = -1] = [YEAR, MONTH].map((name) => names.findIndex((text) => name.test(text)));
  if (year < 0) return;
  names.forEach((name, day) => {
    if (!DAY.test(name)) return;
    for (const { cells } of rows) {
      if (!cells[day] || readDate(cells[day])) continue;
      const hasMonth = !/^\d\d?$/.test(cells[day]);
      const whole = hasMonth
        ? `${cells[day]}/${cells[year]}`
        : `${cells[year]}/${cells[month]}/${cells[day]}`;
      if (!readDate(whole)) continue;
      cells[day] = whole;
      cells[year] = '';
      if (!hasMonth) cells[month] = '';
      if (name !== 'date') headings[day] = 'Date';
    }
  });
}

export function tableIn({ name, rows }: Sheet): Table | undefined {
  const index = headerIndex(rows);
  if (index === undefined) return undefined;
  const header = rows[index]?.cells ?? [];
  const isExport = FIRST_HEADINGS.every((column) => header.includes(column));
  const body = rows
    .slice(index + 1)
    .map(({ line, cells }) => ({ line, cells: cells.map(isExport ? unescapeCell : tidy) }));
  const widths = body.map(({ cells }) => cells.length).sort((a, b) => a - b);
  const width = Math.max(
    header.length,
    widths[index < 0 ? widths.length >> 1 : (widths.length - 1) >> 2] ?? 0,
  );
  if (width > MOST_COLUMNS)
    throw new Refusal(`A spreadsheet can have up to ${MOST_COLUMNS} columns. Delete some.`);
  const headings = Array.from({ length: width }, (_, column) =>
    tidy(header[column] ?? '').replace(/\s+/g, ' '),
  );
  const isHeaderAgain = ({ cells }: Row): boolean =>
    index >= 0 && headings.every((heading, column) => heading === (cells[column] ?? ''));
  const isRuledLine = ({ cells }: Row): boolean => cells.every((cell) => /^[\s`:=_-]*$/.test(cell));
  const values = body.filter((row) => !isHeaderAgain(row) && !isRuledLine(row));
  gatherDates(headings, values);
  return {
    name,
    headings,
    above: rows.slice(0, Math.max(index, 0)),
    rows: values,
    isExport,
  };
}
