import sql from 'sql-template-tag';
import { Refusal } from '@/domain/failure';
import { mergeContactValues } from '@/domain/merge';
import type { MergeChoices } from '@/domain/merge';
import type { Contact, Status } from '@/domain/records';
import { findRow } from '../findRow';
import type { Journal, Undo } from '../journal';
import { link, unlink } from '../links';
import { noteAbsorbed } from '../merge/absorbed';
import { deletePhotos, setPhotos } from '../photos';
import { contactColumns, newRow } from '../rows';
import { among } from '../sqlParts';
import type { Rows } from '../tables';
import { moveBelongings } from './belongings';
import { addDeletedPerson, removeDeletedPerson } from './deletedPeople';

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

/** Undo gives each their own status back, unless it was changed again meanwhile. */
export function setStatus(
  journal: Journal,
  ids: readonly string[],
  status: Status,
  now: number,
): Promise<Undo> {
  return journal.write(async (writer) => {
    const changing = sql`id in ${among(ids)} and status <> ${status}`;
    const before = await writer.query<Pick<Rows['contacts'], 'id' | 'status' | 'updatedAt'>>(
      sql`select id, status, updatedAt from contacts where ${changing}`,
    );
    await writer.execute(sql`update contacts set status = ${status}, updatedAt = ${now} where ${changing}`);
    return () =>
      journal.write((undo) =>
        undo.execute(sql`update contacts set status = was.value ->> 'status',
            updatedAt = iif(updatedAt = ${now}, was.value ->> 'updatedAt', updatedAt)
          from json_each(${JSON.stringify(before)}) was
          where contacts.id = was.value ->> 'id' and status = ${status}`),
      );
  });
}

/** Their activities stay, and go on counting them with no name. What Undo needs is held in memory alone. */
export function deleteContact(journal: Journal, id: string): Promise<Undo> {
  return journal.write(async (writer) => {
    const activityIds = await unlink(writer, 'activityPeople', id);
    await addDeletedPerson(writer, id, activityIds);
    const restorePhotos = await deletePhotos(writer, id);
    const notes = await writer.destroy('notes', { contactId: id });
    const contacts = await writer.destroy('contacts', { id });
    return () =>
      journal.write(async (undo) => {
        await undo.create('contacts', contacts);
        await undo.create('notes', notes);
        await restorePhotos(undo);
        await removeDeletedPerson(undo, id, activityIds);
        await link(undo, 'activityPeople', id, activityIds);
      });
  });
}

/** Makes one contact of two, with the activities, details, notes and photos of both. */
export function mergeContacts(
  journal: Journal,
  keptId: string,
  otherId: string,
  choices: MergeChoices,
  now: number,
): Promise<Undo> {
  return journal.write(async (writer) => {
    if (keptId === otherId) throw new Refusal({ code: 'mergedWithItself' });
    const kept = await findRow(writer, 'contacts', keptId);
    const other = await findRow(writer, 'contacts', otherId);
    await writer.update('contacts', keptId, {
      ...contactColumns(mergeContactValues(kept, other, choices), now),
      // So that importing the other's card again adds nobody.
      fingerprint: kept.fingerprint ?? other.fingerprint,
    });
    const moveBack = await moveBelongings(writer, otherId, keptId);
    await writer.destroy('contacts', { id: otherId });
    const forget = await noteAbsorbed(writer, other, keptId);

    return () =>
      journal.write(async (undo) => {
        const { id, ...before } = kept;
        if ((await findRow(undo, 'contacts', id)).updatedAt !== now) {
          throw new Refusal({ code: 'editedAfterMerge' });
        }
        await undo.update('contacts', id, before);
        await undo.create('contacts', [other]);
        await moveBack(undo);
        await forget(undo);
      });
  });
}
