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

// toLocaleString would make a formatter at each call, and a list makes many.
const COUNTS = new Intl.NumberFormat('en');

export const countOf = (count: number, one: string, many = `${one}s`): string =>
  `${COUNTS.format(count)} ${count === 1 ? one : many}`;
