import { checkTypedName } from '@/domain/checks';
import type { Named } from '@/domain/imported';
import { calledBackwards, calledBy } from '@/journal/imports/directory';
import type { Directory } from '@/journal/imports/directory';

// A calendar names nobody, so the people of `Dinner with Sam` are taken from its title, for the owner to confirm.

const LONGEST_NAME_WORDS = 3;
const LONGEST_TITLE = 200;

/** Stands for the end of `Jo's`. */
const OWNS = '^';

const setOf = (words: string): Set<string> => new Set(words.split(' '));

const WITH = setOf('with w mit avec con com');
const AND = setOf('and & + , und et y e');
/** What follows these is a place, a time or a subject. */
const AFTER_NAMES = setOf('at @ in on for to from by near after before about re then - – — : (');
const NO_NAMES = setOf(
  'the a an my our his her their some me us you friends friend family team work colleagues everyone ' +
    'today tonight tomorrow morning afternoon evening night again ' +
    'monday tuesday wednesday thursday friday saturday sunday',
);
/** These may be a first name, but do not continue one. */
const MONTHS = setOf('january february march april may june july august september october november december');

const isCapitalised = (word: string): boolean => word[0] !== word[0]!.toLowerCase();

const isCaseless = (word: string): boolean => word.toLowerCase() === word.toUpperCase();

function mayBeName(word: string): boolean {
  const lower = word.toLowerCase();
  return /^\p{L}/u.test(word) && ![WITH, AND, AFTER_NAMES, NO_NAMES].some((words) => words.has(lower));
}

const continuesName = (word: string | undefined): boolean =>
  word !== undefined && mayBeName(word) && isCapitalised(word) && !MONTHS.has(word.toLowerCase());

function namesIn(title: string, directory: Directory): string[] {
  const words =
    title
      .replace(/['’]s\b/g, ` ${OWNS} `)
      .match(/[\p{L}\p{M}\p{N}]+(?:['’-][\p{L}\p{M}]+)*|[&+,@:(^–—-]/gu) ?? [];
  const textAt = (at: number, length: number): string => words.slice(at, at + length).join(' ');
  const knownAt = (at: number): number => {
    let length = Math.min(LONGEST_NAME_WORDS, words.length - at);
    while (length > 0 && calledBy(directory, textAt(at, length)).length === 0) length--;
    return length;
  };
  const names = new Set<string>();
  let expectsName = false;
  let isPastNames = false;
  for (let at = 0; at < words.length; at++) {
    const word = words[at]!;
    const lower = word.toLowerCase();
    const known = knownAt(at);
    if (expectsName && (known > 0 || mayBeName(word))) {
      let length = Math.max(known, 1);
      while (length < LONGEST_NAME_WORDS && continuesName(words[at + length])) length++;
      let name = textAt(at, length);
      const backwards = `${name}, ${words[at + length + 1]}`;
      if (words[at + length] === ',' && calledBackwards(directory, backwards).length > 0)
        [name, length] = [backwards, length + 2];
      at += length;
      // To be with Jo's parents is not to be with Jo.
      if (words[at] !== OWNS) names.add(name[0]!.toUpperCase() + name.slice(1));
      isPastNames = true;
      // In lower case, what follows `and` is as likely the rest of the evening.
      const next = words[at + 1] ?? '';
      expectsName =
        AND.has(words[at]?.toLowerCase() ?? '') &&
        next !== '' &&
        (isCapitalised(next) || isCaseless(next) || !isCapitalised(word) || knownAt(at + 1) > 0);
      if (!expectsName) at--;
    } else if (
      known > 0 &&
      !isPastNames &&
      (isCapitalised(word) || isCaseless(word)) &&
      (known > 1 || !continuesName(words[at + 1]))
    ) {
      // With no `with`, only a contact's whole name or nickname counts, and `will` or `may` in lower case does not.
      names.add(textAt(at, known));
      at += known - 1;
    } else {
      expectsName = WITH.has(lower);
      if (/^(at|@|in|near)$/.test(lower)) isPastNames = true;
    }
  }
  return [...names].filter((name) => !checkTypedName(name));
}

/** Titles that name the same people share one list. */
export function companionReader(directory: Directory): (title: string) => Named[] {
  const lists = new Map<string, Named[]>();
  return (title) => {
    const names = namesIn(title.slice(0, LONGEST_TITLE), directory);
    const key = names.join('\n');
    return (
      lists.get(key) ??
      lists
        .set(
          key,
          names.map((name) => ({ name })),
        )
        .get(key)!
    );
  };
}
