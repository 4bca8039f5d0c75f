import type { Note } from '@/domain/records';
import { findRow } from '../findRow';
import type { Journal, Undo } from '../journal';
import { newRow, noteColumns } from '../rows';

/** The id is chosen before the first save, so that saving twice stores one note. */
export function saveNote(journal: Journal, note: Note, now: number): Promise<void> {
  return journal.write(async (writer) => {
    await findRow(writer, 'contacts', note.contactId);
    const columns = noteColumns(note, now);
    if (!(await writer.update('notes', note.id, columns))) {
      await writer.create('notes', [{ ...newRow(now, note.id), ...columns }]);
    }
  });
}

export function deleteNote(journal: Journal, id: string): Promise<Undo> {
  return journal.write(async (writer) => {
    const note = await findRow(writer, 'notes', id);
    await writer.destroy('notes', { id });
    return () =>
      journal.write(async (undo) => {
        await findRow(undo, 'contacts', note.contactId);
        await undo.create('notes', [note]);
      });
  });
}
