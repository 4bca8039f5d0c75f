import type { Rows } from '../tables';
import { mergeTargetsOf } from './absorbed';
import type { Absorbed } from './absorbed';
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

interface ContactUnion extends Union<ContactRow> {
  /** For each of the backup's that only repeats a card imported here, the contact made from that card. */
  originalOf: Map<string, ContactRow>;
}

/** The later edit stays. One file imported on both sides gave its people two ids, and the unedited one gives way. */
export function uniteContacts(
  ours: ContactRow[],
  theirs: ContactRow[],
  photos: PhotoEntry[],
  absorbed: Absorbed[],
): ContactUnion {
  const albums = albumsOf(photos);
  const union = emptyUnion<ContactRow>();
  const [here, there] = [byId(ours), byId(theirs)];
  const onlyHere = ours.filter(({ id }) => !there.has(id));
  const originalHere = originalsAmong(onlyHere, albums);
  const mergeTargets = mergeTargetsOf(ours, theirs, absorbed);
  const originalOf = new Map<string, ContactRow>();

  for (const contact of theirs) {
    const known = here.get(mergeTargets.get(contact.id) ?? contact.id);
    const same = known ?? originalHere(contact);
    if (same && !known) originalOf.set(contact.id, same);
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
  return { ...union, originalOf, removedIds: [...union.successorOf.keys()] };
}

/**
 * Both sides' photos stay, even past the number that an editor allows. The side that edited the contact later
 * gives the order.
 */
export function mergePhotos(
  ours: PhotoEntry[],
  theirs: PhotoEntry[],
  contacts: ContactUnion,
): Changes<PhotoEntry> {
  const changes = noChanges<PhotoEntry>();
  const albumsHere = albumsOf(ours);
  const here = byId(ours);
  const laterThere = byId(contacts.updated);

  /** An unedited copy of a card holds the same pictures as its original, while that one still has them all. */
  function isRepeat(contactId: string, album: PhotoEntry[]): boolean {
    const original = contacts.originalOf.get(contactId);
    const imported =
      original && albumsHere.get(original.id)?.filter(({ createdAt }) => createdAt === original.createdAt);
    return (imported?.length ?? 0) >= album.length;
  }
  const arriving = [...albumsOf(theirs)].flatMap(([contactId, album]) =>
    isRepeat(contactId, album)
      ? []
      : album.map((photo) => ({ ...photo, contactId: contacts.idOf.get(contactId)! })),
  );

  for (const [contactId, album] of albumsOf(arriving)) {
    const own = albumsHere.get(contactId) ?? [];
    const missing = album.filter(({ id }) => !here.has(id));
    if (own.length === 0) changes.added.push(...missing);
    else if (missing.length > 0 || laterThere.has(contactId)) {
      const ranks = new Map(laterThere.has(contactId) ? album.map(({ id }, rank) => [id, rank]) : []);
      const rankOf = ({ id }: PhotoEntry): number => ranks.get(id) ?? ranks.size;
      [...own, ...missing]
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
