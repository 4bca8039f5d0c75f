import type { ContactValues } from '@/domain/records';
import { nameKey } from '@/domain/text';

// A card may complete a contact of its name, such as one that a spreadsheet brought with a name alone.

const DETAILS = ['nickname', 'phone', 'email', 'birthday', 'howMet'] as const;

/** What an import gave a contact. It names the fields and holds none of their text. */
export interface Filling {
  contactId: string;
  fields: (typeof DETAILS)[number][];
  notesLength: number;
  updatedAt: number;
  fingerprint: string | null;
}

const comparable = (value: string): string => nameKey(value).replace(/[\s()./-]/g, '');

/** False when the two disagree on a detail, and so may be different people. */
export const canFill = (contact: ContactValues, card: ContactValues): boolean =>
  DETAILS.every(
    (field) => !contact[field] || !card[field] || comparable(contact[field]) === comparable(card[field]),
  );

export const emptyDetailsOf = (contact: ContactValues, card: ContactValues): Filling['fields'] =>
  DETAILS.filter((field) => !contact[field] && card[field]);

/** What the card has and the contact lacks. Nothing is overwritten: notes are added to. */
export function detailsFor(contact: ContactValues, card: ContactValues): Partial<ContactValues> {
  const details = Object.fromEntries(emptyDetailsOf(contact, card).map((field) => [field, card[field]]));
  if (contact.notes.includes(card.notes)) return details;
  return { ...details, notes: [contact.notes, card.notes].filter(Boolean).join('\n') };
}
