import { pickFields } from '@/domain/fields';
import type { Named } from '@/domain/imported';
import { CONTACT } from '@/domain/records';
import type { ContactValues } from '@/domain/records';
import type { Additions } from '@/journal/imports/add';
import type { PersonToAdd } from '@/journal/imports/addPeople';
import { filledIn, rewritten } from '@/journal/imports/details';
import { findWho, personKey } from '@/journal/imports/directory';
import type { ContactRow, Who } from '@/journal/imports/directory';
import type { NoteMatch, TestMatch } from '@/journal/imports/match';
import type { ActivityMatch } from '@/journal/imports/matchActivities';
import type { CardMatch } from '@/journal/imports/matchCards';
import type { Tally } from '@/journal/imports/undo';
import type { Preview } from './preview';

/** Anything in a preview that can be ticked. */
export type Item = ActivityMatch | CardMatch | NoteMatch | TestMatch;

export interface ActivityEdit {
  people?: Named[];
  /** It is an activity of its own, and no version of the one that it resembles. */
  isApart?: boolean;
}

/** What the owner has settled in a preview. */
export interface Decisions {
  /** By an item's key. */
  ticks: ReadonlyMap<string, boolean>;
  edits: ReadonlyMap<string, ActivityEdit>;
  /** By `personKey`. */
  people: ReadonlyMap<string, Who>;
}

export const NO_DECISIONS: Decisions = { ticks: new Map(), edits: new Map(), people: new Map() };

export interface Mention extends PersonToAdd<Uint8Array> {
  key: string;
  /** How many of the ticked activities they are on. */
  count: number;
  likely: ContactRow[];
}

export interface Chosen extends Additions<Uint8Array> {
  people: Mention[];
  tally: Tally;
}

/** A calendar's new events start unticked, and so does a change that would undo the owner's own. */
export function isTicked(item: Item, { ticks }: Pick<Decisions, 'ticks'>): boolean {
  return ticks.get(item.key) ?? ('isSafe' in item ? item.isSafe : (item.change?.isSafe ?? !item.event));
}

export function withEdit(activity: ActivityMatch, edit: ActivityEdit | undefined): ActivityMatch {
  if (!edit) return activity;
  const change = edit.isApart ? undefined : activity.change;
  const { people = (change?.after ?? activity).people } = edit;
  const company = { people, ...(people.length > 0 && { solo: false }) };
  return { ...activity, ...company, change: change && { ...change, after: { ...change.after, ...company } } };
}

/** Who a name is, as the owner said or else as far as the journal can tell. */
export function mentionOf(
  preview: Preview,
  decisions: Pick<Decisions, 'people'>,
  person: Named | CardMatch,
): Mention {
  const { name, id } = person;
  const key = personKey(person);
  const { who, likely } = findWho(preview.directory, person);
  const isOpen = 'isDoubtful' in person && person.isDoubtful;
  return {
    name,
    id,
    key,
    count: 0,
    likely,
    isExported: false,
    who: decisions.people.get(key) ?? (isOpen ? undefined : who),
  };
}

/** A contact as a card leaves them. */
export const valuesAfter = (
  preview: Preview,
  card: CardMatch,
  contact: ContactRow | undefined,
): ContactValues =>
  contact
    ? (card.rewrites && contact.id === card.id ? rewritten : filledIn)(contact, card, preview.words)
    : pickFields(CONTACT, card);

/** All that Add to journal would store. */
export function chosenFrom(preview: Preview, decisions = NO_DECISIONS): Chosen {
  const ticked = <T extends Item>(items: T[]): T[] => items.filter((item) => isTicked(item, decisions));
  const activities = ticked(preview.activities).map((activity) =>
    withEdit(activity, decisions.edits.get(activity.key)),
  );
  const [notes, tests] = [ticked(preview.notes), ticked(preview.tests)];
  const cardsById = new Map(preview.cards.map((card) => [card.id, card]));

  const mentions = new Map<string, Mention>();
  // Rows share their people, so most are found without folding the name again.
  const met = new Map<Named, Mention>();
  function mention(person: Named, isExported: boolean): Mention {
    let found = met.get(person) ?? mentions.get(personKey(person));
    found ??= { ...mentionOf(preview, decisions, cardsById.get(person.id ?? '') ?? person), isExported };
    mentions.set(found.key, found);
    met.set(person, found);
    return found;
  }

  const changed = new Map<string, ContactRow>();
  for (const card of ticked(preview.cards)) {
    const person = mention(card, card.identity?.id === card.id);
    const id = person.who?.is === 'contact' ? person.who.id : '';
    const contact = changed.get(id) ?? preview.directory.byId.get(id);
    const values = valuesAfter(preview, card, contact);
    if (contact) changed.set(id, { ...contact, ...values });
    const { fingerprint, identity } = card;
    person.card = { values, fingerprint, identity, photos: preview.pictured.has(id) ? [] : card.photos };
  }
  for (const activity of activities)
    for (const person of (activity.change?.after ?? activity).people)
      mention(person, !cardsById.has(person.id ?? '')).count++;
  for (const { contactId, contactName } of notes) mention({ id: contactId, name: contactName }, true);

  const people = [...mentions.values()];
  const isNew = ({ isChange }: NoteMatch | TestMatch): boolean => !isChange;
  const added = {
    activities: activities.filter(({ change }) => !change).length,
    notes: notes.filter(isNew).length,
    tests: tests.filter(isNew).length,
  };
  const changes =
    changed.size +
    activities.length +
    notes.length +
    tests.length -
    added.activities -
    added.notes -
    added.tests;
  const contacts = people.filter(({ who }) => who?.is === 'new').length;
  return {
    importId: preview.importId,
    activities,
    notes,
    tests,
    people,
    tally: { ...added, contacts, changes },
  };
}
