import { checkEmail, checkPhone, checkTypedName, checkTypedPhone } from '@/domain/checks';
import type { MaybeProblem } from '@/domain/failure';
import { checkFields, pickFields } from '@/domain/fields';
import { digestOf } from '@/domain/imported';
import type { ImportedContact, NoteLabel, NoteWords } from '@/domain/imported';
import { plainPhone } from '@/domain/phone';
import { BLANK_CONTACT, CONTACT } from '@/domain/records';
import { DETAIL_LABELS, isSameNumber } from '@/journal/imports/details';
import { addToNotes, keepInNotes } from './admit';
import { refuseIfMore } from './limits';
import { excerpt, skip, type FilePass } from './reading';

// What a card and a row about a person have in common.

export const blankContact = (line: number, notes = ''): ImportedContact => ({
  ...BLANK_CONTACT,
  line,
  source: '',
  remarks: [],
  photos: [],
  notes,
});

const keepUnfit = (contact: ImportedContact, words: NoteWords, label: NoteLabel, text: string): void =>
  keepInNotes(contact, words.line(label, text), { code: 'detailUnfit', label, cell: excerpt(text) });

/** A detail that fails its check goes into the notes. */
export function setDetail(
  contact: ImportedContact,
  words: NoteWords,
  name: 'nickname' | 'howMet' | 'birthday',
  value: string,
  written = value,
): void {
  if (!written) return;
  if (CONTACT[name].check!(value)) keepUnfit(contact, words, DETAIL_LABELS[name], written);
  else contact[name] = value;
}

/** The first that passes its check. The others go into the notes. */
function bestOf(
  contact: ImportedContact,
  words: NoteWords,
  label: NoteLabel,
  values: string[],
  check: (text: string) => MaybeProblem,
): string {
  const best = values.find((value) => !check(value)) ?? '';
  for (const value of new Set(values)) {
    if (value === best) continue;
    if (check(value)) keepUnfit(contact, words, label, value);
    else if (label !== 'Phone' || !isSameNumber(value, best)) addToNotes(contact, words.line(label, value));
  }
  return best;
}

/** Each list has the best first. What Export wrote was stored once, and is held to no newer rule. */
export function setAddresses(
  contact: ImportedContact,
  words: NoteWords,
  { phones, emails, isExport = false }: { phones: string[]; emails: string[]; isExport?: boolean },
): void {
  const phone = bestOf(contact, words, 'Phone', phones, isExport ? checkPhone : checkTypedPhone);
  contact.phone = isExport ? phone : plainPhone(phone);
  contact.email = bestOf(contact, words, 'E-mail', emails, checkEmail);
}

/** Adds a contact to the reading, or reports why it cannot be. False when it is not added. */
export function admitContact(pass: FilePass, contact: ImportedContact): boolean {
  const cause =
    (contact.identity ? undefined : checkTypedName(contact.name)) ?? checkFields(CONTACT, contact);
  if (cause) {
    skip(pass, contact.line, { code: 'badRecord', record: excerpt(contact.name), cause });
    return false;
  }
  contact.source ||= JSON.stringify(['card', contact.name, contact.phone, contact.email]);
  contact.meaning = digestOf(JSON.stringify([pickFields(CONTACT, contact), contact.photos.length]));
  refuseIfMore(pass.reading.contacts.push(contact), 'cards');
  return true;
}
