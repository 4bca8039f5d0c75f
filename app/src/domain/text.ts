// On Android each `normalize` is a call into Java, and most text has nothing to normalise.
const BEYOND_ASCII = /[^\0-\x7f]/;

const withoutCase = (text: string): string => text.toLowerCase().toUpperCase().toLowerCase();

/** The form in which two names are the same whatever their case: `Été` and `été`, but not `ete`. */
export function nameKey(name: string): string {
  const spaced = name.trim().replace(/\s+/g, ' ');
  return BEYOND_ASCII.test(spaced) ? withoutCase(spaced).normalize('NFC') : spaced.toLowerCase();
}

const DIGIT = /\p{Nd}/u;

/** With the digits of any script as 0 to 9. Unicode lays out each script's in a run of ten, from zero. */
export const plainDigits = (text: string): string =>
  text.replace(/[\u0660-\u{1ffff}]/gu, (digit) => {
    if (!DIGIT.test(digit)) return digit;
    let before = 0;
    while (DIGIT.test(String.fromCodePoint(digit.codePointAt(0)! - before - 1))) before++;
    return String(before % 10);
  });

// Accents, Hebrew points, Arabic vowels and hamzas, the Arabic stretching stroke, and Persian's half-space.
const MARKS =
  /[\u0300-\u036f\u0591-\u05bd\u05bf\u05c1\u05c2\u05c4\u05c5\u05c7\u0610-\u061a\u0640\u064b-\u065f\u0670\u06d6-\u06ed\u200c]/g;

// What is typed in place of each, though Unicode counts it as no accent.
const PLAIN_LETTERS: Record<string, string> = {
  ø: 'o',
  ł: 'l',
  đ: 'd',
  ħ: 'h',
  æ: 'ae',
  œ: 'oe',
  ς: 'σ',
  '‘': "'",
  '’': "'",
  '“': '"',
  '”': '"',
  // Persian yeh and kaf, and Arabic's dotless yeh, alef wasla and teh marbuta.
  '\u06cc': '\u064a',
  '\u06a9': '\u0643',
  '\u0649': '\u064a',
  '\u0671': '\u0627',
  '\u0629': '\u0647',
};
const VARIED_LETTERS = new RegExp(`[${Object.keys(PLAIN_LETTERS).join('')}]`, 'g');

/** Text without case or accents, as search stores and compares it. A change here needs a new journal version. */
export const fold = (text: string): string =>
  BEYOND_ASCII.test(text)
    ? plainDigits(withoutCase(text.normalize('NFKD')))
        .replace(MARKS, '')
        .replace(VARIED_LETTERS, (letter) => PLAIN_LETTERS[letter]!)
    : text.toLowerCase();

/** Counts an emoji or a rare Chinese character as one, which `length` does not. */
export const characterCount = (text: string): number => [...text].length;
