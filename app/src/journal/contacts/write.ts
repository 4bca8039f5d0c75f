import { Refusal } from '@/domain/failure';
import { mergeContactValues } from '@/domain/merge';
import type { Contact } from '@/domain/records';
import { findRow } from '../findRow';
import type { Journal, Undo } from '../journal';
import { link, moveLinks, unlink } from '../links';
import { noteAbsorbed } from '../merge/absorbed';
import { deletePhotos, movePhotos, photoIdsOf, setPhotos } from '../photos';
import { contactColumns, newRow } from '../rows';

export interface ContactEntry extends Contact {
  /** In order. Each is the contact's already, or was stored for the draft. */
  photoIds: readonly string[];
}

/** The id is chosen before the first save, so that saving twice stores one contact. */
export function saveContact(journal: Journal, entry: ContactEntry, now: number): Promise<void> {
  return journal.write(async (writer) => {
    const columns = contactColumns(entry, now);
    if (!(await writer.update('contacts', entry.id, columns))) {
      await writer.create('contacts', [{ ...newRow(now, entry.id), ...columns }]);
    }
    await setPhotos(writer, entry.id, entry.photoIds);
  });
}

/** Their activities stay. What Undo needs is held in memory alone. */
export function deleteContact(journal: Journal, id: string): Promise<Undo> {
  return journal.write(async (writer) => {
    const activityIds = await unlink(writer, 'activityPeople', id);
    const restorePhotos = await deletePhotos(writer, id);
    const contacts = await writer.destroy('contacts', { id });
    return () =>
      journal.write(async (undo) => {
        await undo.create('contacts', contacts);
        await restorePhotos(undo);
        await link(undo, 'activityPeople', id, activityIds);
      });
  });
}

/** Makes one contact of two, with the activities, details and photos of both. */
export function mergeContacts(journal: Journal, keptId: string, otherId: string, now: number): Promise<Undo> {
  return journal.write(async (writer) => {
    if (keptId === otherId) throw new Refusal('Choose another contact to merge.');
    const kept = await findRow(writer, 'contacts', keptId);
    const other = await findRow(writer, 'contacts', otherId);
    const photoIds = await photoIdsOf(writer, otherId);
    await writer.update('contacts', keptId, {
      ...contactColumns(mergeContactValues(kept, other), now),
      // So that importing the other's card again adds nobody.
      fingerprint: kept.fingerprint ?? other.fingerprint,
    });
    await movePhotos(writer, photoIds, keptId);
    const moveBack = await moveLinks(writer, 'activityPeople', otherId, keptId);
    await writer.destroy('contacts', { id: otherId });
    const forget = await noteAbsorbed(writer, other, keptId);

    return () =>
      journal.write(async (undo) => {
        const { id, ...before } = kept;
        if ((await findRow(undo, 'contacts', id)).updatedAt !== now) {
          throw new Refusal('This contact was edited after the merge, and undoing would lose that.');
        }
        await undo.update('contacts', id, before);
        await undo.create('contacts', [other]);
        await movePhotos(undo, photoIds, otherId);
        await moveBack(undo);
        await forget(undo);
      });
  });
}
