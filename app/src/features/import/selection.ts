import type { Contact } from '@/domain/records';
import { fold, nameKey } from '@/domain/text';
import { LEFT_OUT, NEW_CONTACT, type PeopleChoices } from '@/journal/imports/add';
import type { Matches, NewActivity, NewCard } from '@/journal/imports/match';

export type Item = NewActivity | NewCard;

export const isCard = (item: Item): item is NewCard => 'fills' in item;

/** A name on the ticked activities. */
export interface Mention {
  key: string;
  name: string;
  count: number;
  namesakes: Contact[];
}

export function mentionsIn(activities: NewActivity[], namesakes: Matches['namesakes']): Mention[] {
  const counts = new Map<string, number>();
  for (const { people } of activities)
    for (const name of people) counts.set(name, (counts.get(name) ?? 0) + 1);
  const mentions = new Map<string, Mention>();
  for (const [name, count] of counts) {
    const key = nameKey(name);
    const mention = mentions.get(key) ?? { key, name, count: 0, namesakes: namesakes.get(key) ?? [] };
    mentions.set(key, { ...mention, count: mention.count + count });
  }
  // Those who are in the journal come first, since a wrong match is what the owner should catch.
  return [...mentions.values()].sort((a, b) => b.namesakes.length - a.namesakes.length || b.count - a.count);
}

export const isUndecided = ({ key, namesakes }: Mention, choices: PeopleChoices): boolean =>
  namesakes.length > 1 && !choices.has(key);

export const isNewContact = ({ key, namesakes }: Mention, choices: PeopleChoices): boolean =>
  choices.get(key) === NEW_CONTACT || (namesakes.length === 0 && choices.get(key) !== LEFT_OUT);

const searchTexts = new WeakMap<Item, string>();

function searchTextOf(item: Item): string {
  if (!searchTexts.has(item)) {
    const texts = isCard(item)
      ? [item.name, item.nickname, item.phone, item.email]
      : [item.day, ...item.people, item.place, ...item.tags, item.notes.slice(0, 1000)];
    searchTexts.set(item, fold(texts.join('\n')));
  }
  return searchTexts.get(item)!;
}

export function itemsMatching(items: Item[], query: string): Item[] {
  const words = fold(query).split(/\s+/).filter(Boolean);
  return words.length === 0
    ? items
    : items.filter((item) => words.every((word) => searchTextOf(item).includes(word)));
}
