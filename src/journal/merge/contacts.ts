import { MOST_PHOTOS } from '@/domain/photos';
import type { Rows } from '../schema';
import { emptyUnion, isAsImported, noChanges } from './changes';
import type { Changes, Union } from './changes';
import { byId, groupBy } from './contents';
import type { PhotoEntry } from './contents';

type ContactRow = Rows['contacts'];

const albumsOf = (photos: PhotoEntry[]): Map<string, PhotoEntry[]> =>
  groupBy(
    [...photos].sort((a, b) => a.sortOrder - b.sortOrder),
    ({ contactId }) => contactId,
  );

const sourceOf = ({ fingerprint, nameKey }: ContactRow): string =>
  fingerprint === null ? `name ${nameKey}` : `card ${fingerprint}`;

/** Finds the one contact, if there is just one, that an unedited import only repeats: by its card, or else its name. */
function originalsAmong(
  contacts: ContactRow[],
  albums: Map<string, PhotoEntry[]>,
): (copy: ContactRow) => ContactRow | undefined {
  const byCard = groupBy(contacts, sourceOf);
  const byName = groupBy(contacts, ({ nameKey }) => nameKey);
  return (copy) => {
    const found = copy.fingerprint === null ? byName.get(copy.nameKey) : byCard.get(sourceOf(copy));
    const hasOwnPhoto = albums.get(copy.id)?.some(({ createdAt }) => createdAt !== copy.createdAt);
    return isAsImported(copy) && !hasOwnPhoto && found?.length === 1 ? found[0] : undefined;
  };
}

/** The later edit stays. One file imported on both sides gave its people two ids, and the unedited one gives way. */
export function mergeContacts(
  ours: ContactRow[],
  theirs: ContactRow[],
  photos: PhotoEntry[],
): Union<ContactRow> {
  const albums = albumsOf(photos);
  const union = emptyUnion<ContactRow>();
  const [here, there] = [byId(ours), byId(theirs)];
  const onlyHere = ours.filter(({ id }) => !there.has(id));
  const originalHere = originalsAmong(onlyHere, albums);

  for (const contact of theirs) {
    const same = here.get(contact.id) ?? originalHere(contact);
    union.idOf.set(contact.id, same?.id ?? contact.id);
    if (!same) union.added.push(contact);
    else if (same.id === contact.id && contact.updatedAt > same.updatedAt) union.updated.push(contact);
  }

  const originalThere = originalsAmong(union.added, albums);
  const standIns = new Set(union.idOf.values());
  for (const contact of onlyHere) {
    const original = !standIns.has(contact.id) && originalThere(contact);
    if (original) union.successorOf.set(contact.id, original.id);
  }
  return { ...union, removedIds: [...union.successorOf.keys()] };
}

export interface PhotoChanges extends Changes<PhotoEntry> {
  /** How many found no room. */
  leftOut: number;
}

/** No photo here makes way for one from the backup. The side that edited the contact later gives the order. */
export function mergePhotos(
  ours: PhotoEntry[],
  theirs: PhotoEntry[],
  contacts: Union<ContactRow>,
): PhotoChanges {
  const changes: PhotoChanges = { ...noChanges(), leftOut: 0 };
  const albumsHere = albumsOf(ours);
  const here = byId(ours);
  const laterThere = byId(contacts.updated);

  for (const [contactId, album] of albumsOf(theirs)) {
    // An unedited copy of a card holds the same pictures as its original.
    if (contacts.idOf.get(contactId) !== contactId) continue;
    const own = albumsHere.get(contactId) ?? [];
    const missing = album.filter(({ id }) => !here.has(id));
    // Two contacts that were made one may already have more than the limit.
    const fitting = missing.slice(0, Math.max(0, Math.max(MOST_PHOTOS, album.length) - own.length));
    changes.leftOut += missing.length - fitting.length;

    if (own.length === 0) changes.added.push(...fitting);
    else if (fitting.length > 0 || laterThere.has(contactId)) {
      const ranks = new Map(laterThere.has(contactId) ? album.map(({ id }, rank) => [id, rank]) : []);
      const rankOf = ({ id }: PhotoEntry): number => ranks.get(id) ?? ranks.size;
      [...own, ...fitting]
        .sort((a, b) => rankOf(a) - rankOf(b))
        .forEach((photo, sortOrder) => {
          if (!here.has(photo.id)) changes.added.push({ ...photo, sortOrder });
          else if (photo.sortOrder !== sortOrder) changes.updated.push({ ...photo, sortOrder });
        });
    }
  }
  changes.removedIds = contacts.removedIds.flatMap((id) => albumsHere.get(id) ?? []).map(({ id }) => id);
  return changes;
}
