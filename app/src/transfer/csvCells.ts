/** The columns of the journal's own spreadsheet, in the order that Export writes them. */
export const CSV_COLUMNS = [
  'Date',
  'Time',
  'Type',
  'People',
  'Place',
  'Duration',
  'Tags',
  'Notes',
  'Protection',
  'Overall',
  'Chemistry',
  'Satisfaction',
  'See again',
  'Offset',
  'Cancelled',
  'Rating note',
] as const;

/** An apostrophe keeps a spreadsheet from running the cell as a formula. */
export const escapeCell = (text: string): string => (/^'*[=+\-@\t\r]/.test(text) ? `'${text}` : text);

export const unescapeCell = (cell: string): string => (/^'+[=+\-@\t\r]/.test(cell) ? cell.slice(1) : cell);

/** People or tags in one cell. A bar within a name is doubled, so that it never reads as a separator. */
export const joinNames = (names: readonly string[]): string =>
  names.map((name) => name.replaceAll('|', '||')).join(' | ');

export const splitNames = (cell: string): string[] =>
  cell ? cell.split(' | ').map((name) => name.replaceAll('||', '|')) : [];
