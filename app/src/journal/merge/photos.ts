import { byId, groupBy } from '@/domain/grouping';
import { changesTo, isFromCard, keptItsId } from './changes';
import type { Changes, Union } from './changes';
import type { Contents, PhotoEntry } from './contents';

const albumsOf = (photos: PhotoEntry[], { idOf }: Union<{ id: string }>): Map<string, PhotoEntry[]> => {
  // A contact's own come before those of anyone merged into them.
  const isMoved = ({ contactId }: PhotoEntry): number => Number(idOf(contactId) !== contactId);
  const inOrder = [...photos].sort((a, b) => isMoved(a) - isMoved(b) || a.sortOrder - b.sortOrder);
  return groupBy(inOrder, ({ contactId }) => idOf(contactId));
};

/** The photos that may be copies: those from an export's card, or from a card that each side imported by itself. */
function importedPhotosOf(side: Contents, other: Contents): Set<PhotoEntry> {
  const [contacts, others] = [byId(side.contacts), byId(other.contacts)];
  return new Set(
    side.photos.filter(({ contactId, createdAt }) => {
      const contact = contacts.get(contactId);
      if (!contact?.importId || !isFromCard(createdAt, contact)) return false;
      return keptItsId(contact) || contact.importId !== others.get(contactId)?.importId;
    }),
  );
}

/** Takes out of `album` each imported photo for which `originals` has one that is no smaller. */
function withoutCopies(
  album: PhotoEntry[],
  imported: Set<PhotoEntry>,
  originals: PhotoEntry[],
): PhotoEntry[] {
  const left = [...originals].sort((a, b) => a.size - b.size);
  return album.filter((photo) => {
    const at = imported.has(photo) ? left.findIndex(({ size }) => size >= photo.size) : -1;
    if (at >= 0) left.splice(at, 1);
    return at < 0;
  });
}

/**
 * Both sides' photos stay, even past the number that an editor allows, but for the copy that a card held. The side
 * that edited the contact later gives the order.
 */
export function mergePhotos(
  ours: Contents,
  theirs: Contents,
  contacts: Union<{ id: string }>,
): Changes<PhotoEntry> {
  const [albumsHere, albumsThere] = [albumsOf(ours.photos, contacts), albumsOf(theirs.photos, contacts)];
  const [importedHere, importedThere] = [importedPhotosOf(ours, theirs), importedPhotosOf(theirs, ours)];
  const [here, there] = [byId(ours.photos), byId(theirs.photos)];
  const backedUp = new Set<object>(theirs.contacts);

  const merged = [...contacts.rows.values()].flatMap((contact) => {
    const [own, album] = [albumsHere.get(contact.id) ?? [], albumsThere.get(contact.id) ?? []];
    const onlyHere = own.filter(({ id }) => !there.has(id));
    const missing = album.filter(({ id }) => !here.has(id));
    const arriving = withoutCopies(missing, importedThere, onlyHere);
    const staying = new Set(withoutCopies(onlyHere, importedHere, arriving));
    const photos = [...own.filter((photo) => there.has(photo.id) || staying.has(photo)), ...arriving];

    const ranks = new Map(backedUp.has(contact) ? album.map(({ id }, rank) => [id, rank]) : []);
    const rankOf = ({ id }: PhotoEntry): number => ranks.get(id) ?? ranks.size;
    photos.sort((a, b) => rankOf(a) - rankOf(b));
    const isInOrder = photos.every(
      ({ contactId, sortOrder }, at) =>
        contactId === contact.id && sortOrder > (photos[at - 1]?.sortOrder ?? -1),
    );
    return isInOrder
      ? photos
      : photos.map((photo, sortOrder) => ({ ...photo, contactId: contact.id, sortOrder }));
  });
  return changesTo(ours.photos, merged);
}
