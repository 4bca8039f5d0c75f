import * as v from 'valibot';
import { checkDay, checkNotes, isVisible } from '@/domain/checks';
import { draftShapesOf } from '@/domain/fields';
import { NOTE } from '@/domain/records';
import type { Day, Note } from '@/domain/records';
import type { Problems } from '@/toolkit/editor/useEditor';

export const NOTE_DRAFT = v.object({
  ...draftShapesOf(NOTE),
  id: v.string(),
  contactId: v.string(),
  day: v.string(),
});

export const checkNoteDraft = ({ text, day }: Note, today: Day): Problems<Note> => ({
  text: isVisible(text) ? checkNotes(text) : { code: 'noNoteText' },
  day:
    checkDay(day) ??
    (day < '1970' ? { code: 'before1970' } : day > today ? { code: 'noteAhead' } : undefined),
});
