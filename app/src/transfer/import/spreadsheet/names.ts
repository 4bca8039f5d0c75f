import { isMethod, METHODS } from '@/domain/health';
import type { Protection } from '@/domain/records';
import { nameKey } from '@/domain/text';
import { isNothing, readProtectionWord } from './words';

const BETWEEN_PEOPLE = /,(?! ?[JS]r\b)|[;\n&、，]| (?:and|And|AND|und|et|y|e|en|и) |\+(?! ?\d)|(?<!\bw)\//;
/** Notion writes a relation as `Title (address)`. */
const NOTION_LINK = / \((?:https?:\/\/[^\s()]{1,500}|[^\s()]{1,500}\.(?:md|csv|html))\)/g;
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

export const withoutLinks = (cell: string): string => cell.replace(NOTION_LINK, '');

/** A cell that says "as above". */
export const isDitto = (cell: string): boolean =>
  /^(["“”„〃^]|''|ditto|same( as above)?|as above)$/i.test(cell);

export const typedPeople = (cell: string): string[] =>
  isNothing(cell) || isDitto(cell) || /^(unknown( person)?|nobody|no[ -]one)$/i.test(cell)
    ? []
    : split(withoutLinks(cell), BETWEEN_PEOPLE);

export const typedTags = (cell: string): string[] => (isNothing(cell) ? [] : split(cell, BETWEEN_TAGS));

export const typedMethods = (cell: string): string[] => [
  ...new Set(
    typedTags(cell).map((name) => METHODS.find((method) => nameKey(method) === nameKey(name)) ?? name),
  ),
];

/** The methods that a cell under Protection names, such as `condom, pill`. */
export function methodsNamedIn(cell: string): string[] {
  const methods = cell.length > 3 ? typedMethods(cell) : [];
  return methods.every(isMethod) ? methods : [];
}

export const readProtection = (cell: string): Protection | undefined =>
  readProtectionWord(cell) ?? (methodsNamedIn(cell).length > 0 ? 'yes' : undefined);

/** `Sam`, `SAM` and `Sam.` in one file are one name. Gives each the spelling that the file uses most. */
export function usualSpelling(counts: Map<string, number>): (name: string) => string {
  const byKey = new Map<string, string>();
  const spellings = new Map<string, string>();
  for (const [name] of [...counts].sort((a, b) => b[1] - a[1])) {
    const key = nameKey((/[^\0-\x7f]/.test(name) ? name.normalize('NFKC') : name).replace(/\.$/, ''));
    if (!byKey.has(key)) byKey.set(key, name);
    spellings.set(name, byKey.get(key)!);
  }
  return (name) => spellings.get(name) ?? name;
}
