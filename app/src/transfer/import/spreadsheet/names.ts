import { METHODS } from '@/domain/health';
import { nameKey } from '@/domain/text';
import { isNothing } from './words';

const BETWEEN_PEOPLE = /,(?! ?[JS]r\b)|[;\n&、，]| (?:and|And|AND|und|et|y|e|en|и) |\+(?! ?\d)|(?<!\bw)\//;
const BETWEEN_TAGS = /[,;\n、，]|(?:^| )#/;

/** Splits outside brackets, so that `Sam (Jo's friend, tall)` is one person. A bar, where used, is the only separator. */
function split(cell: string, separator: RegExp): string[] {
  const names: string[] = [];
  const pieces = cell.split(new RegExp(`(${cell.includes('|') ? '\\|' : separator.source})`));
  let depth = 0;
  let name = '';
  pieces.forEach((piece, index) => {
    if (index % 2 === 1 && depth <= 0) {
      names.push(name);
      name = '';
    } else {
      name += piece;
      depth += piece.split('(').length - piece.split(')').length;
    }
  });
  return [...names, name].map((text) => text.trim().replace(/\s+/g, ' ')).filter((text) => !isNothing(text));
}

export const typedPeople = (cell: string): string[] =>
  isNothing(cell) || /^unknown( person)?$/i.test(cell) ? [] : split(cell, BETWEEN_PEOPLE);

export const typedTags = (cell: string): string[] => (isNothing(cell) ? [] : split(cell, BETWEEN_TAGS));

export const typedMethods = (cell: string): string[] =>
  typedTags(cell).map((name) => METHODS.find((method) => nameKey(method) === nameKey(name)) ?? name);

/** `Sam`, `SAM` and `Sam.` in one file are one name. Gives each the spelling that the file uses most. */
export function usualSpelling(names: string[]): (name: string) => string {
  const counts = new Map<string, number>();
  for (const name of names) counts.set(name, (counts.get(name) ?? 0) + 1);
  const byKey = new Map<string, string>();
  const spellings = new Map<string, string>();
  for (const [name] of [...counts].sort((a, b) => b[1] - a[1])) {
    const key = nameKey(name.normalize('NFKC').replace(/\.$/, ''));
    if (!byKey.has(key)) byKey.set(key, name);
    spellings.set(name, byKey.get(key)!);
  }
  return (name) => spellings.get(name) ?? name;
}
