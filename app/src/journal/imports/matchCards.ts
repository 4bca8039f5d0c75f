import { differences } from '@/domain/fields';
import { groupBy } from '@/domain/grouping';
import type { ImportedContact, NoteWords } from '@/domain/imported';
import { CONTACT } from '@/domain/records';
import { nameKey } from '@/domain/text';
import { randomId } from '@/platform/crypto/random';
import { isAsImported, keptItsId } from '../merge/changes';
import { disagreements, filledIn, rewritten, shareAnAddress } from './details';
import { calledBackwards, calledBy } from './directory';
import type { ContactRow, Directory } from './directory';
import { anchorPart, byPart, meaningPart, sourcePart } from './fingerprints';
import type { Marks } from './fingerprints';

export interface CardMatch extends ImportedContact, Marks {
  /** The id of the contact whom it is about, who is new unless the journal has it. */
  id: string;
  /** It holds nothing that the journal lacks. */
  isKnown: boolean;
  /** It may be one of several contacts, and the owner must say which. */
  isDoubtful: boolean;
  /** It is a later version of its contact, and so replaces details where another card only adds them. */
  rewrites: boolean;
  /** Taking it undoes nothing that the owner did. */
  isSafe: boolean;
}

type Card = ImportedContact & Marks;

const isNameOnly = (contact: ContactRow): boolean =>
  isAsImported(contact) && contact.fingerprint === null && !keptItsId(contact);

/** Finds the contact that a card was imported as before, or was exported from. */
function ownContactFinder(directory: Directory): (card: Card) => ContactRow | undefined {
  const [bySource, byAnchor] = [
    byPart(directory.everyone, sourcePart),
    byPart(directory.everyone, anchorPart),
  ];
  return ({ identity, fingerprint }) => {
    const same = bySource.get(sourcePart(fingerprint))?.[0];
    if (identity)
      return directory.byId.get(identity.id) ?? (same?.importId && !keptItsId(same) ? same : undefined);
    return (
      directory.byMergedCard.get(sourcePart(fingerprint)) ??
      same ??
      byAnchor.get(anchorPart(fingerprint) ?? '')?.[0]
    );
  };
}

interface Options {
  directory: Directory;
  /** The ids of the contacts who have a photo. */
  pictured: Set<string>;
  words: NoteWords;
  /** The cards are of the people on a spreadsheet's activities, where a name is the contact of that name. */
  byNameAlone: boolean;
}

export function matchCards(cards: Card[], { directory, pictured, words, byNameAlone }: Options): CardMatch[] {
  const owners = cards.map(ownContactFinder(directory));
  const taken = new Set(owners);
  const inFile = groupBy(cards, ({ name }) => nameKey(name));

  const changes = (contact: ContactRow, card: Card, change = filledIn): boolean =>
    differences(CONTACT, contact, change(contact, card, words)).length > 0 ||
    (card.photos.length > 0 && !pictured.has(contact.id));

  function asOwn(card: Card, contact: ContactRow): Partial<CardMatch> {
    const { identity, fingerprint } = card;
    const isMergedAway = identity
      ? directory.byId.has(identity.id) && identity.id !== contact.id
      : directory.byMergedCard.has(sourcePart(fingerprint));
    const isSeen =
      contact.fingerprint !== null && meaningPart(contact.fingerprint) === meaningPart(fingerprint);
    const rewrites =
      identity?.id === contact.id
        ? identity.changedAt > contact.updatedAt
        : !identity && isAsImported(contact);
    const isKnown =
      isMergedAway ||
      (isSeen && !(identity && rewrites)) ||
      !changes(contact, card, rewrites ? rewritten : filledIn);
    return {
      isKnown,
      rewrites,
      isSafe: identity?.id !== contact.id || identity.changedAt >= contact.updatedAt,
    };
  }

  function byName(card: Card): [ContactRow | undefined, Partial<CardMatch>] {
    const free = calledBy(directory, card.name).filter(
      (contact) => !taken.has(contact) && (!card.identity || isNameOnly(contact)),
    );
    const sharing = free.filter((contact) => shareAnAddress(contact, card));
    const fitting =
      sharing.length > 0
        ? sharing
        : free.filter((contact) => byNameAlone || disagreements(contact, card).length === 0);
    const same = fitting.find((contact) => !changes(contact, card));
    const isAlone = inFile.get(nameKey(card.name))!.length === 1;
    // With two of one name on either side, only a shared number or address says which is which.
    const only = same ?? (fitting.length === 1 && (isAlone || sharing.length > 0) ? fitting[0] : undefined);
    taken.add(only);
    const isDoubtful =
      !only &&
      !card.identity &&
      isAlone &&
      (fitting.length > 1 || calledBackwards(directory, card.name).length > 0);
    return [only, { isKnown: Boolean(same), isDoubtful }];
  }

  return cards.map((card, index) => {
    const own = owners[index];
    const [contact, found] = own ? [own, asOwn(card, own)] : byName(card);
    return {
      ...card,
      id: contact?.id ?? card.identity?.id ?? randomId(),
      isKnown: false,
      isDoubtful: false,
      rewrites: false,
      isSafe: true,
      ...found,
    };
  });
}
