import { fold } from '@/domain/text';
import { unescapeCell } from '@/transfer/csvCells';
import { FIRST_HEADINGS } from '@/transfer/csvColumns';
import { IDENTITY_HEADINGS } from '@/transfer/identity';
import { refuseIfMore, refuseIfWider } from '../limits';
import { composed, forEachWithProgress, type FilePass } from '../reading';
import { readDate } from './dates';
import { headerIndex } from './header';

export interface Row {
  line: number;
  /** Up to the last that is not empty. */
  cells: string[];
  /** How many cells it has, with the empty ones at its end. */
  width: number;
}

export interface Worksheet {
  name: string;
  rows: Row[];
}

export interface Table extends Worksheet {
  headings: string[];
  /** Titles and the like above the header. */
  above: Row[];
  /** Export wrote it, so every cell is taken to the letter. */
  isExport: boolean;
  /** It has the journal's own columns, though a person may have filled them in. */
  hasOwnColumns: boolean;
}

/** One of the different cells of a column. */
export interface Distinct {
  cell: string;
  /** Where it is first. */
  line: number;
  count: number;
}

/** A column's cells, but for the empty ones. Most columns repeat a few values, so this is a short list. */
export function distinctIn(rows: readonly Row[], column: { index: number } | undefined): Distinct[] {
  const found = new Map<string, Distinct>();
  for (const { line, cells } of column ? rows : []) {
    const cell = cells[column!.index];
    if (!cell) continue;
    const known = found.get(cell);
    if (known) known.count++;
    else found.set(cell, { cell: cell.trim(), line, count: 1 });
  }
  return [...found.values()];
}

export const rowsWith = (cells: readonly Pick<Distinct, 'count'>[]): number =>
  cells.reduce((sum, { count }) => sum + count, 0);

/** The journal's spreadsheet had these before Export did. */
const OWN_HEADINGS = FIRST_HEADINGS.slice(0, 13).map((heading) => heading.toLowerCase());

const tidy = (cell: string): string =>
  /^[!-&(-~]([ -~]*[!-~])?$|^$/.test(cell)
    ? cell
    : composed(unescapeCell(cell.trim()))
        .replace(/\r\n?/g, '\n')
        .replace(/[\u00a0\u202f]/g, ' ')
        .replace(/[\u200b\ufeff]/g, '');

const SHORT_CELL = 24;
const MOST_REMEMBERED = 20_000;

/** Most short cells come again and again. Each is cleaned once, and its rows then share one text. */
function remembering(clean: (cell: string) => string): (cell: string) => string {
  const known = new Map<string, string>();
  return (cell) => {
    if (cell.length > SHORT_CELL) return clean(cell);
    let cleaned = known.get(cell);
    if (cleaned === undefined) {
      cleaned = clean(cell);
      if (known.size < MOST_REMEMBERED) known.set(cell, cleaned);
    }
    return cleaned;
  };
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

/** Tidies the sheet's own cells, since a copy would double its memory. */
export async function tableIn(pass: FilePass, { name, rows }: Worksheet): Promise<Table | undefined> {
  const index = headerIndex(rows);
  if (index === undefined) return undefined;
  const header = rows[index]?.cells ?? [];
  const isExport =
    header.includes(IDENTITY_HEADINGS.id) || FIRST_HEADINGS.every((heading) => header.includes(heading));
  const body = rows.slice(index + 1);
  const widths = Int32Array.from(body, (row) => row.width).sort();
  const width = Math.max(
    rows[index]?.width ?? 0,
    widths[index < 0 ? widths.length >> 1 : (widths.length - 1) >> 2] ?? 0,
  );
  refuseIfWider(width);
  const headings = Array.from({ length: width }, (_, column) =>
    tidy(header[column] ?? '').replace(/\s+/g, ' '),
  );

  const isHeaderAgain = ({ cells }: Row): boolean =>
    index >= 0 &&
    headings[0] === (cells[0] ?? '') &&
    headings.every((heading, column) => heading === (cells[column] ?? ''));
  const isRuledLine = ({ cells }: Row): boolean => cells.every((cell) => /^[\s`:=_-]*$/.test(cell));
  const clean = remembering(isExport ? unescapeCell : tidy);
  const values: Row[] = [];
  await forEachWithProgress(
    pass,
    body,
    (_, at) => at / body.length,
    (row) => {
      const { cells } = row;
      for (let at = 0; at < cells.length; at++) if (cells[at]) cells[at] = clean(cells[at]!);
      if (!isHeaderAgain(row) && !isRuledLine(row)) values.push(row);
    },
  );
  refuseIfMore(values.length, 'rows');
  gatherDates(headings, values);
  const lower = headings.map((heading) => heading.toLowerCase());
  const hasOwnColumns = isExport || OWN_HEADINGS.every((heading) => lower.includes(heading));
  return { name, headings, above: rows.slice(0, Math.max(index, 0)), rows: values, isExport, hasOwnColumns };
}
