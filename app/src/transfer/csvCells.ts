/** An apostrophe keeps a spreadsheet from running the cell as a formula. */
export const escapeCell = (text: string): string => (/^'*[=+\-@\t\r]/.test(text) ? `'${text}` : text);

export const unescapeCell = (cell: string): string => (/^'+[=+\-@\t\r]/.test(cell) ? cell.slice(1) : cell);

/** People or tags in one cell. A bar within a name is doubled, so that it never reads as a separator. */
export const joinNames = (names: readonly string[]): string =>
  names.map((name) => name.replaceAll('|', '||')).join(' | ');

export const splitNames = (cell: string): string[] =>
  cell ? cell.split(' | ').map((name) => name.replaceAll('||', '|')) : [];

/** The # keeps a spreadsheet from taking an id for a number and rounding it. */
export const joinIds = (ids: readonly string[]): string => ids.map((id) => `#${id}`).join(' ');

export const splitIds = (cell: string): string[] | undefined =>
  /^#[\w~-]{1,70}( #[\w~-]{1,70})*$/.test(cell) ? cell.slice(1).split(' #') : undefined;
