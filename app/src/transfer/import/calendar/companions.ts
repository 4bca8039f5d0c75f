import { checkName } from '@/domain/checks';
import type { ImportedActivity } from '@/domain/imported';
import type { Contact } from '@/domain/records';
import { nameKey } from '@/domain/text';

const LONGEST_NAME_WORDS = 3;

const isCapitalized = (word: string): boolean => word[0] !== word[0]?.toLowerCase();

const isCaseless = (word: string): boolean => word.toLowerCase() === word.toUpperCase();

/** Contacts' names by what an event may call them: the whole name, or a first name that only one has. */
function directoryOf(contacts: Contact[]): Map<string, string | undefined> {
  const directory = new Map<string, string | undefined>();
  for (const { name } of contacts) {
    const first = nameKey(name).split(' ')[0]!;
    directory.set(first, directory.has(first) && directory.get(first) !== name ? undefined : name);
  }
  for (const { name } of contacts) directory.set(nameKey(name), name);
  return directory;
}

function namedIn(title: string, directory: Map<string, string | undefined>): string[] {
  const words = title.replace(/['’]s\b/g, '').match(/[^\s!"#%-&(-,./:-@[-`{-~]+|[&,]/g) ?? [];
  const names = new Set<string>();
  let followsWith = false;
  for (let at = 0; at < words.length; at++) {
    const word = words[at]!;
    let length = LONGEST_NAME_WORDS;
    const known = (): string | undefined => directory.get(nameKey(words.slice(at, at + length).join(' ')));
    while (length > 0 && !known()) length--;
    // In lower case, `will` and `may` are names only after `with`.
    if (length > 0 && (followsWith || isCapitalized(word) || isCaseless(word))) {
      names.add(known()!);
      at += length - 1;
    } else if (followsWith && isCapitalized(word)) {
      const surname = isCapitalized(words[at + 1] ?? '') ? ` ${words[++at]}` : '';
      names.add(word + surname);
    } else followsWith = /^(with|w)$/i.test(word) || (followsWith && /^(and|&|,)$/.test(word));
  }
  return [...names].filter((name) => !checkName(name));
}

/** A calendar names nobody, so the people of `Dinner with Sam` are taken from its title, for the owner to confirm. */
export function withCompanions(events: ImportedActivity[], contacts: Contact[]): ImportedActivity[] {
  const directory = directoryOf(contacts);
  const found = new Map<string, string[]>();
  return events.map((event) => {
    const title = event.notes.slice(0, 200).split('\n')[0]!;
    if (!found.has(title)) found.set(title, namedIn(title, directory));
    return { ...event, people: found.get(title)! };
  });
}
