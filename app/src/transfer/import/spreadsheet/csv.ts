import { MOST_TITLE_ROWS, rowCounter } from '../limits';
import { forEachWithProgress, type FilePass } from '../reading';
import { fieldsNamedIn } from './fields';
import type { Row } from './table';

// People's files mix their line ends, put a space before a quote, and start a cell with a quote that never closes.
// Papa Parse swallows the rows after that, and holds every empty row in memory.

const SEPARATORS = [',', ';', '\t', '|'];
const SAMPLE_LENGTH = 30_000;
/** Far more than a table may have, so that a wider row is still refused. */
const MOST_CELLS_IN_A_ROW = 10_000;
const LINE_END = /\r\n?|\n/g;

/** Where a character next is, or the end. It is looked for again only once that place is passed. */
function finderOf(text: string, character: string): (from: number) => number {
  let next = -1;
  return (from) => {
    if (next < from) next = text.indexOf(character, from);
    return (next = next < 0 ? text.length : next);
  };
}

/** The rows that hold anything, each with how far into the text it ends. */
function* rowsIn(text: string, separator: string): Iterable<{ row: Row; end: number }> {
  const [nextSeparator, nextQuote] = [finderOf(text, separator), finderOf(text, '"')];
  const [nextFeed, nextReturn] = [finderOf(text, '\n'), finderOf(text, '\r')];
  const quotedCell = new RegExp(` *"([^"]*(?:""[^"]*)*)" *(?=[${separator}\\r\\n]|$)`, 'y');
  for (let at = 0, line = 1; at < text.length; line++) {
    const first = line;
    let end = Math.min(nextFeed(at), nextReturn(at));
    const cells = nextQuote(at) < end ? [] : text.slice(at, end).split(separator, MOST_CELLS_IN_A_ROW);
    for (let more = cells.length === 0; more; at++) {
      const stop = Math.min(nextSeparator(at), end);
      quotedCell.lastIndex = at;
      const quoted = nextQuote(at) < stop ? quotedCell.exec(text)?.[1] : undefined;
      const cell =
        quoted?.replaceAll('""', '"') ??
        (nextQuote(at) < stop ? text.slice(at, stop).replace(/^ +(?=")/, '') : text.slice(at, stop));
      if (cells.length < MOST_CELLS_IN_A_ROW) cells.push(cell);
      at = quoted === undefined ? stop : quotedCell.lastIndex;
      if (at > end) {
        line += cell.match(LINE_END)!.length;
        end = Math.min(nextFeed(at), nextReturn(at));
      }
      more = at < end;
    }
    at = end + (text.startsWith('\r\n', end) ? 2 : 1);
    const width = cells.length;
    let kept = width;
    while (kept > 0 && !cells[kept - 1]) kept--;
    if (kept > 0 && cells.some((cell) => cell.trim()))
      yield { row: { line: first, cells: kept < width ? cells.slice(0, kept) : cells, width }, end: at };
  }
}

/** Column names decide, since a title or commas in notes mislead a count. Without names, even rows do. */
function scoreOf(sample: string, separator: string): number {
  const rows = [...rowsIn(sample, separator)].map(({ row }) => row);
  const named = Math.max(0, ...rows.slice(0, MOST_TITLE_ROWS).map(({ cells }) => fieldsNamedIn(cells)));
  const widths = rows.map(({ width }) => width).filter((width) => width > 1);
  const even = widths.filter((width) => width === widths[widths.length >> 1]).length;
  return named + even / (rows.length + 1);
}

export async function csvRows(pass: FilePass, text: string): Promise<Row[]> {
  const from = Math.max(0, text.search(/[^\s,;|]/));
  const sample = text.slice(text.lastIndexOf('\n', from) + 1, from + SAMPLE_LENGTH);
  const scores = SEPARATORS.map((separator) => scoreOf(sample, separator));
  const rows: Row[] = [];
  const count = rowCounter();
  const found = rowsIn(text, SEPARATORS[scores.indexOf(Math.max(...scores))]!);
  await forEachWithProgress(
    pass,
    found,
    ({ end }) => end / text.length,
    ({ row }) => {
      count(1, row.cells.length);
      rows.push(row);
    },
  );
  return rows;
}
