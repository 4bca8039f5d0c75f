import Papa from 'papaparse';
import { refuseIfMore } from '../limits';
import { fieldsNamedIn, type Row } from './fields';

const SEPARATORS = [',', ';', '\t', '|'];
const SAMPLE_LENGTH = 30_000;

/**
 * Papa Parse takes one kind of line end, no space before a quote, and no stray quote at the start of a cell,
 * after which it swallows the rows that follow. People's files have all three.
 */
function regularize(text: string, separator: string): string {
  const quotedCell = `"[^"]*(?:""[^"]*)*"(?= *(?:[${separator}\\r\\n]|$))`;
  const pattern = new RegExp(
    `(^|[${separator}\\n]|\\r\\n?) *(?:(${quotedCell}) *|("[^${separator}\\r\\n]*))|\\r\\n?`,
    'g',
  );
  return text.replace(pattern, (_, before = '\n', whole = '', stray = '') => {
    const cell = stray ? `"${stray.replaceAll('"', '""')}"` : whole;
    return before.replace(/\r\n?/, '\n') + cell;
  });
}

const parse = (text: string, delimiter: string): string[][] =>
  Papa.parse<string[]>(regularize(text, delimiter), { delimiter, newline: '\n' }).data;

/** Column names decide, since a title or commas in notes mislead a count. Without names, even rows do. */
function scoreOf(rows: string[][]): number {
  const named = Math.max(0, ...rows.slice(0, 50).map(fieldsNamedIn));
  const widths = rows.map((cells) => cells.length).filter((width) => width > 1);
  const even = widths.filter((width) => width === widths[widths.length >> 1]).length;
  return named + even / (rows.length + 1);
}

export function csvRows(text: string): Row[] {
  const scores = SEPARATORS.map((separator) => scoreOf(parse(text.slice(0, SAMPLE_LENGTH), separator)));
  const rows: Row[] = [];
  let line = 1;
  for (const cells of parse(text, SEPARATORS[scores.indexOf(Math.max(...scores))]!)) {
    if (cells.some((cell) => cell.trim())) refuseIfMore(rows.push({ line, cells }), 'rows');
    line += cells.reduce((count, cell) => count + (cell.match(/\r\n?|\n/g)?.length ?? 0), 1);
  }
  return rows;
}
