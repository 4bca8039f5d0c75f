import { namesIn } from '@/domain/imported';
import { fold } from '@/domain/text';
import type { NoteMatch, TestMatch } from '@/journal/imports/match';
import type { ActivityMatch } from '@/journal/imports/matchActivities';
import type { CardMatch } from '@/journal/imports/matchCards';
import type { Item } from '@/transfer/import/chosen';
import type { Preview } from '@/transfer/import/preview';

export const isActivity = (item: Item): item is ActivityMatch => 'startAt' in item;
export const isCard = (item: Item): item is CardMatch => 'photos' in item;
export const isNote = (item: Item): item is NoteMatch => 'contactName' in item;
const isTest = (item: Item): item is TestMatch => 'results' in item;

/** Changes come first. A calendar is searched from today back, ahead of its years of repeats to come. */
export function itemsOf({ activities, cards, notes, tests, format, now }: Preview): Item[] {
  const added = activities.filter(({ change }) => !change);
  const past = added.filter(({ startAt }) => startAt <= now).reverse();
  return [
    ...activities.filter(({ change }) => change),
    ...cards,
    ...(format === 'calendar' ? [...past, ...added.filter(({ startAt }) => startAt > now)] : added),
    ...notes,
    ...tests,
  ];
}

function textsOf(item: Item): string[] {
  if (isCard(item)) return [item.name, item.nickname, item.phone, item.email];
  if (isNote(item)) return [item.day, item.contactName, item.text.slice(0, 1000)];
  if (isTest(item)) return [item.day, item.note.slice(0, 1000)];
  return [item.day, ...namesIn(item.people), item.place, ...item.tags, item.notes.slice(0, 1000)];
}

const searchTexts = new WeakMap<Item, string>();

function searchTextOf(item: Item): string {
  if (!searchTexts.has(item)) searchTexts.set(item, fold(textsOf(item).join('\n')));
  return searchTexts.get(item)!;
}

export function itemsMatching(items: Item[], query: string): Item[] {
  const words = fold(query).split(/\s+/).filter(Boolean);
  return words.length === 0
    ? items
    : items.filter((item) => words.every((word) => searchTextOf(item).includes(word)));
}
