import { groupBy } from '@/domain/grouping';
import type { Named } from '@/domain/imported';
import { fold, nameKey } from '@/domain/text';
import { readMergedContacts } from '../merge/absorbed';
import type { Reader } from '../store/access';
import type { Rows } from '../tables';
import { sourcePart } from './fingerprints';

export type ContactRow = Rows['contacts'];

/** The journal's contacts, by all that a file may call them. */
export interface Directory {
  everyone: ContactRow[];
  /** The id of one who was merged away leads to the one who was kept. */
  byId: Map<string, ContactRow>;
  /** The same, for the source of a merged-away contact's card. */
  byMergedCard: Map<string, ContactRow>;
  byName: Map<string, ContactRow[]>;
  byNickname: Map<string, ContactRow[]>;
  byFirstWord: Map<string, ContactRow[]>;
}

const wordsOf = (name: string): string[] => fold(name).match(/[^\s.,]+/g) ?? [];

export async function readDirectory(reader: Reader): Promise<Directory> {
  const everyone = await reader.select('contacts');
  const merged = await readMergedContacts(reader);
  const byId = new Map(everyone.map((contact) => [contact.id, contact]));
  for (const [id, keptId] of merged.byId) byId.set(id, byId.get(keptId)!);
  return {
    everyone,
    byId,
    byMergedCard: new Map([...merged.byFingerprint].map(([card, id]) => [sourcePart(card), byId.get(id)!])),
    byName: groupBy(everyone, (contact) => contact.nameKey),
    byNickname: groupBy(
      everyone.filter(({ nickname }) => nickname),
      ({ nickname }) => nameKey(nickname),
    ),
    byFirstWord: groupBy(everyone, ({ name }) => wordsOf(name)[0] ?? name),
  };
}

/** Those whose whole name this is, or else whose whole nickname. */
export const calledBy = ({ byName, byNickname }: Directory, name: string): ContactRow[] =>
  byName.get(nameKey(name)) ?? byNickname.get(nameKey(name)) ?? [];

/** Kim Lee, for `Lee, Kim`. */
export const calledBackwards = ({ byName }: Directory, name: string): ContactRow[] =>
  (name.includes(',') && byName.get(nameKey(name.split(',').reverse().join(' ')))) || [];

/** Those of whose name this is the start, or the other way round: Kim Lee for `Kim` or `Kim L.`, and Zoë for `Zoe`. */
function calledAlike(directory: Directory, name: string): ContactRow[] {
  const words = wordsOf(name);
  const agree = (a: string, b = a): boolean => a === b || a === b[0] || a[0] === b;
  return (directory.byFirstWord.get(words[0] ?? '') ?? []).filter((contact) =>
    wordsOf(contact.name).every((word, at) => agree(word, words[at])),
  );
}

/** Who a name in a file is. */
export type Who = { is: 'contact'; id: string } | { is: 'new'; name: string } | { is: 'nobody' };

export interface NameMatch {
  /** Undefined when only the owner can say. */
  who: Who | undefined;
  /** The contacts whom the name may mean, the likeliest first. */
  likely: ContactRow[];
}

export const personKey = ({ id, name }: Named): string => (id ? `#${id}` : ` ${nameKey(name)}`);

/** Only an id, a whole name or a whole nickname matches unasked. Another id is another person, whatever the name. */
export function findWho(directory: Directory, { name, id }: Named): NameMatch {
  const called = calledBy(directory, name);
  const backwards = calledBackwards(directory, name);
  const known = id === undefined ? undefined : directory.byId.get(id);
  const likely = [
    ...new Set([...(known ? [known] : []), ...called, ...backwards, ...calledAlike(directory, name)]),
  ];
  const match = id === undefined && called.length === 1 ? called[0] : known;
  if (match) return { who: { is: 'contact', id: match.id }, likely };
  const isOpen = id === undefined && (likely.length > 1 || backwards.length > 0);
  return { who: isOpen ? undefined : { is: 'new', name }, likely };
}
