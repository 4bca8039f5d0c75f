/** An apostrophe keeps a spreadsheet from running the cell as a formula. */
export const escapeCell = (text: string): string => (/^'*[=+\-@\t\r]/.test(text) ? `'${text}` : text);

export const unescapeCell = (cell: string): string => (/^'+[=+\-@\t\r]/.test(cell) ? cell.slice(1) : cell);

/** People or tags in one cell. A bar within a name is doubled, so that it never reads as a separator. */
export const joinNames = (names: readonly string[]): string =>
  names.map((name) => name.replaceAll('|', '||')).join(' | ');

export const splitNames = (cell: string): string[] =>
  cell ? cell.split(' | ').map((name) => name.replaceAll('||', '|')) : [];

/** Any id as one word of plain letters. */
export const encodeId = (id: string): string => encodeURIComponent(id).replaceAll('~', '%7E');

export function decodeId(word: string): string | undefined {
  try {
    const id = word.length <= 1000 ? decodeURIComponent(word) : '';
    return id && !id.includes('\0') ? id : undefined;
  } catch {
    return undefined;
  }
}

/** The # keeps a spreadsheet from taking an id for a number and rounding it. */
export const joinIds = (ids: readonly string[]): string => ids.map((id) => `#${encodeId(id)}`).join(' ');

export function splitIds(cell: string): string[] | undefined {
  const ids = cell.split(' ').map((word) => (word.startsWith('#') ? decodeId(word.slice(1)) : undefined));
  return ids.every((id) => id !== undefined) ? ids : undefined;
}
