import { blankOf } from '@/domain/fields';
import { byId, groupBy } from '@/domain/grouping';
import { CONTACT } from '@/domain/records';
import { byPart, sourcePart } from '../imports/fingerprints';
import { toStored } from '../tables';
import type { Rows } from '../tables';
import { absorbedInto } from './absorbed';
import type { Absorbed } from './absorbed';
import { fieldsThatDiffer, isAsImported, isFromCard, keptItsId } from './changes';
import type { Contents } from './contents';

// A file that holds no ids gives its people new ones at each import. This finds who they are on the other side.

type ContactRow = Rows['contacts'];

const BLANK = toStored(CONTACT, blankOf(CONTACT));

/** Whether a contact says nothing that the other of their name does not. */
function addsNothing(copy: ContactRow, original: ContactRow): boolean {
  const given = fieldsThatDiffer('contacts', copy, BLANK);
  return fieldsThatDiffer('contacts', copy, original).every(
    (name) => name === 'name' || !given.includes(name),
  );
}

/** A copy's `updatedAt` is 0 while the original has yet to take in its details. */
function copiesOn(
  side: Contents,
  unmatched: ContactRow[],
  otherSide: Contents,
  others: ContactRow[],
  sameActivities: Map<string, string>,
): Absorbed[] {
  const imported = unmatched.filter(
    (row) => row.importId !== null && !keptItsId(row) && (isAsImported(row) || row.fingerprint !== null),
  );
  if (imported.length === 0 || others.length === 0) return [];
  const byCard = byPart(others, sourcePart);
  const byName = groupBy(others, ({ nameKey }) => nameKey);
  const albums = groupBy(side.photos, ({ contactId }) => contactId);
  const histories = groupBy(side.activityPeople, ({ contactId }) => contactId);
  const otherLinks = new Set(otherSide.activityPeople.map((link) => `${link.activityId} ${link.contactId}`));

  return imported.flatMap((copy): Absorbed[] => {
    if (albums.get(copy.id)?.some(({ createdAt }) => !isFromCard(createdAt, copy))) return [];
    const sameCard =
      (isAsImported(copy) && copy.fingerprint !== null && byCard.get(sourcePart(copy.fingerprint))) || [];
    if (sameCard.length === 1) return [absorbedInto(sameCard[0]!.id, copy)];

    const namesakes = byName.get(copy.nameKey) ?? [];
    const history = (histories.get(copy.id) ?? []).map(({ activityId }) => sameActivities.get(activityId));
    const fuller = namesakes.filter((other) => addsNothing(copy, other));
    // With several such namesakes, the choice does not matter if both sides have all of the copy's activities.
    if (fuller.length === 1 || (fuller.length > 1 && history.every(Boolean)))
      return [absorbedInto(fuller[0]!.id, copy)];

    const onSameActivity = namesakes.filter(({ id }) =>
      history.some((each) => otherLinks.has(`${each} ${id}`)),
    );
    if (onSameActivity.length !== 1) return [];
    return [absorbedInto(onSameActivity[0]!.id, { ...copy, updatedAt: 0 })];
  });
}

/**
 * The imported contacts that only repeat one of the other side's, each as a merge into that one. `sameActivities`
 * pairs the ids of activities that both sides have, both ways round.
 */
export function findCopiedContacts(
  ours: Contents,
  theirs: Contents,
  keptIds: Map<string, string>,
  sameActivities: Map<string, string>,
): Absorbed[] {
  const onlyOn = (side: Contents, other: Contents): ContactRow[] => {
    const known = new Set(other.contacts.map(({ id }) => keptIds.get(id) ?? id));
    return side.contacts.filter(({ id }) => !known.has(keptIds.get(id) ?? id));
  };
  const [onlyHere, onlyThere] = [onlyOn(ours, theirs), onlyOn(theirs, ours)];
  const copiesThere = copiesOn(theirs, onlyThere, ours, onlyHere, sameActivities);
  const [copied, originals] = [byId(copiesThere), new Set(copiesThere.map(({ intoId }) => intoId))];
  const copiesHere = copiesOn(
    ours,
    onlyHere.filter(({ id }) => !originals.has(id)),
    theirs,
    onlyThere.filter(({ id }) => !copied.has(id)),
    sameActivities,
  );
  return [...copiesThere, ...copiesHere];
}
