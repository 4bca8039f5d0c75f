import { digitsOf, plainPhone } from './phone';
import { fold } from './text';

/** A run of text as it was written, and whether it is what was searched for. */
export interface Piece {
  text: string;
  matched: boolean;
}

// Each word costs a pass over the journal. Of a pasted paragraph, the longest say enough.
const MOST_TERMS = 12;
// SQLite refuses a very long pattern, so a word of any length is looked for in parts.
const WORDS = /[^\s\0]{1,500}/gu;
const BEFORE_MATCH = 24;
const EXCERPT_LENGTH = 90;

/** The folded words of a search. A record is found when each is a part of some text of it. */
export const termsOf = (query: string): string[] =>
  [...new Set(fold(query).match(WORDS))].sort((a, b) => b.length - a.length).slice(0, MOST_TERMS);

const FEWEST_DIGITS = 6;
// Enough to tell numbers apart, and too few to reach back into a country code.
const LAST_DIGITS = 8;

/** For a search that is a phone number: the digits that it has however it was stored, with or without its country. */
export function numberOf(query: string): string | undefined {
  const phone = plainPhone(query);
  const digits = digitsOf(phone);
  if (digits.length < FEWEST_DIGITS || /[\p{L}:]/u.test(phone)) return undefined;
  return /^\D*(\+|00)/.test(phone) ? digits.slice(-LAST_DIGITS) : digits.replace(/^0/, '');
}

/** Marks runs of digits in a phone number, across its spaces and dashes. Null when it has none of them. */
export function highlightDigits(phone: string, runs: readonly string[]): Piece[] | null {
  const run = runs.find((each) => /^\d+$/.test(each) && digitsOf(phone).includes(each));
  const match = run && new RegExp([...run].join('\\D*')).exec(phone);
  if (!match) return null;
  const parts = [phone.slice(0, match.index), match[0], phone.slice(match.index + match[0].length)];
  return parts.map((text, index) => ({ text, matched: index === 1 })).filter(({ text }) => text);
}

export function highlight(text: string, terms: readonly string[]): Piece[] {
  const characters = [...text];
  // Folding changes lengths (ß is ss), so each folded unit remembers its character.
  const folds = characters.map(fold);
  const owners = folds.flatMap((folded, index) => Array<number>(folded.length).fill(index));
  const folded = folds.join('');
  const hits = new Set<number>();
  for (const term of terms) {
    for (let at = folded.indexOf(term); at >= 0; at = folded.indexOf(term, at + term.length)) {
      for (const owner of owners.slice(at, at + term.length)) hits.add(owner);
    }
  }
  const pieces: Piece[] = [];
  characters.forEach((character, index) => {
    const last = pieces.at(-1);
    // A loose accent folds to nothing, and stays with its letter.
    if (last && (!folds[index] || last.matched === hits.has(index))) last.text += character;
    else pieces.push({ text: character, matched: hits.has(index) });
  });
  return pieces;
}

/** Where in the text its folded form's offset falls. Halving keeps a long note quick. */
function unfoldedOffset(text: string, offset: number): number {
  let [from, to, remaining] = [0, text.length, offset];
  while (to - from > 2) {
    const middle = characterStart(text, ((from + to) >> 1) + 1);
    const length = fold(text.slice(from, middle)).length;
    if (length <= remaining) [from, remaining] = [middle, remaining - length];
    else if (middle < to) to = middle;
    else break;
  }
  return from;
}

/** Steps back from the middle of an emoji. */
function characterStart(text: string, at: number): number {
  return /[\udc00-\udfff]/.test(text[at] ?? '') ? at - 1 : at;
}

/** A line or two around the text's first match, or null when it has none. */
function excerptOf(text: string, terms: readonly string[]): Piece[] | null {
  const folded = fold(text);
  const offsets = terms.map((term) => folded.indexOf(term)).filter((offset) => offset >= 0);
  if (offsets.length === 0) return null;
  const match = unfoldedOffset(text, Math.min(...offsets));
  let from = characterStart(text, Math.max(0, match - BEFORE_MATCH));
  if (from > 0) from += text.slice(from, match).search(/\s/) + 1;
  const to = characterStart(text, from + EXCERPT_LENGTH);
  const line = text.slice(from, to).replace(/\s+/g, ' ').trim();
  return highlight(`${from > 0 ? '…' : ''}${line}${to < text.length ? '…' : ''}`, terms);
}

/** The parts of these texts that show why a record was found, with each word shown once. */
export function explainMatch(texts: readonly string[], terms: readonly string[]): Piece[] {
  const excerpts: Piece[][] = [];
  let unseen = terms;
  for (const text of texts) {
    const excerpt = excerptOf(text, unseen);
    if (!excerpt) continue;
    excerpts.push(excerpt);
    const shown = fold(excerpt.map((piece) => piece.text).join(''));
    unseen = unseen.filter((term) => !shown.includes(term));
  }
  return joinPieces(excerpts);
}

export const joinPieces = (runs: readonly (Piece[] | null)[]): Piece[] =>
  runs
    .filter((run): run is Piece[] => Boolean(run?.length))
    .flatMap((run, index) => (index ? [{ text: ' · ', matched: false }, ...run] : run));
