import * as v from 'valibot';
import { birthdayOf, checkBirthdayParts, partsOf } from '@/domain/birthdayParts';
import type { BirthdayParts } from '@/domain/birthdayParts';
import { checkEmail, checkNotes, checkText, checkTypedName, checkTypedPhone } from '@/domain/checks';
import { draftShapesOf, pickFields } from '@/domain/fields';
import { CONTACT } from '@/domain/records';
import type { Contact } from '@/domain/records';
import { dayOf } from '@/domain/time';
import type { ContactEntry } from '@/journal/contacts/write';
import type { MaybeProblem } from '@/domain/failure';

export interface ContactDraft extends Omit<Contact, 'birthday'> {
  birthday: BirthdayParts;
  photoIds: readonly string[];
  /** Set while the owner is away picking photos. */
  ticket: string | null;
}

export const CONTACT_DRAFT = v.object({
  ...draftShapesOf(CONTACT),
  id: v.string(),
  birthday: v.object({ day: v.string(), month: v.string(), year: v.string() }),
  photoIds: v.array(v.string()),
  ticket: v.nullable(v.string()),
});

export const draftOf = (entry: ContactEntry): ContactDraft => ({
  ...pickFields(CONTACT, entry),
  id: entry.id,
  birthday: partsOf(entry.birthday),
  photoIds: entry.photoIds,
  ticket: null,
});

export const entryOf = (draft: ContactDraft): ContactEntry => ({
  ...draft,
  birthday: birthdayOf(draft.birthday),
});

export const checkDraft = (draft: ContactDraft): Partial<Record<keyof ContactDraft, MaybeProblem>> => ({
  name: checkTypedName(draft.name),
  nickname: checkText(draft.nickname, 'nickname'),
  phone: checkTypedPhone(draft.phone),
  email: checkEmail(draft.email),
  birthday: checkBirthdayParts(draft.birthday, dayOf(Date.now())),
  howMet: checkText(draft.howMet, 'howMet'),
  notes: checkNotes(draft.notes),
});
