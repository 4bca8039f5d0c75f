import type { FileToSave } from '@/platform/files/fileToSave';
import { escapeCell } from '../csvCells';

/** Semicolons and tabs are quoted too: some regions' spreadsheets split at them, which could bare a formula. */
const quote = (cell: string): string =>
  /[",;\t\r\n]|^\s|\s$/.test(cell) ? `"${cell.replaceAll('"', '""')}"` : cell;

export const csvLine = (cells: string[]): string => cells.map((cell) => quote(escapeCell(cell))).join();

/** Without the byte-order mark, Excel misreads accents. */
export const csvFile = (name: string, lines: string[]): FileToSave => ({
  name,
  type: 'text/csv',
  bytes: new TextEncoder().encode(`\ufeff${lines.join('\r\n')}\r\n`),
});
