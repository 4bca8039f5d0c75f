/** The form in which two names are the same whatever their case: `Été` and `été`, but not `ete`. */
export const nameKey = (name: string): string =>
  name.trim().replace(/\s+/g, ' ').toLowerCase().toUpperCase().toLowerCase().normalize('NFC');

// Letters whose stroke or ligature Unicode does not count as an accent.
const PLAIN_LETTERS: Record<string, string> = { ø: 'o', ł: 'l', đ: 'd', ħ: 'h', æ: 'ae', œ: 'oe' };

/** Text without case or accents, as search stores and compares it. */
export const fold = (text: string): string =>
  text
    .normalize('NFKD')
    .toLowerCase()
    .toUpperCase()
    .toLowerCase()
    .replace(/[\u0300-\u036f]/g, '')
    .replace(/[øłđħæœ]/g, (letter) => PLAIN_LETTERS[letter] ?? letter)
    .replace(/ς/g, 'σ')
    .replace(/[‘’]/g, "'")
    .replace(/[“”]/g, '"');

/** Counts an emoji or a rare Chinese character as one, which `length` does not. */
export const characterCount = (text: string): number => [...text].length;

export const countOf = (count: number, one: string, many = `${one}s`): string =>
  `${count.toLocaleString('en')} ${count === 1 ? one : many}`;
