import { fold } from '@/domain/text';
import type { ContactRow, Directory } from '@/journal/imports/directory';

const MOST_SHOWN = 8;

/** The first few whose name or nickname holds the text. */
export function contactsMatching({ everyone }: Directory, text: string): ContactRow[] {
  const wanted = fold(text.trim());
  return everyone
    .filter(({ searchText }) => searchText.split('\n')[0]!.includes(wanted))
    .slice(0, MOST_SHOWN);
}

/** A contact as a choice, told apart from any other of their name. */
export function contactOption(
  directory: Directory,
  contact: ContactRow,
): { value: string; label: string; detail: string } {
  const { id, name, nickname, howMet, phone, email } = contact;
  const details = [nickname, howMet, phone, email].filter(Boolean);
  const namesakes = directory.byName.get(contact.nameKey)!;
  if (namesakes.length === 1) return { value: id, label: name, detail: details.join(' · ') };
  const [mark = String(namesakes.indexOf(contact) + 1), ...rest] = details;
  return { value: id, label: `${name} (${mark})`, detail: rest.join(' · ') };
}
