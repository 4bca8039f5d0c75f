import { mapFields, pickFields } from '@/domain/fields';
import { isBlank, withLinesOf } from '@/domain/imported';
import type { ImportedContact, NoteLabel, NoteWords } from '@/domain/imported';
import { digitsOf } from '@/domain/phone';
import { CONTACT } from '@/domain/records';
import type { ContactValues } from '@/domain/records';
import { nameKey } from '@/domain/text';
import { isAsImported } from '../merge/changes';
import type { ContactRow } from './directory';

// What a card does to a contact who is there already, such as one that a spreadsheet brought with a name alone.

type Detail = Exclude<keyof ContactValues, 'name' | 'status' | 'notes'>;

export const DETAIL_LABELS: Record<Detail, NoteLabel> = {
  nickname: 'Nickname',
  phone: 'Phone',
  email: 'E-mail',
  birthday: 'Birthday',
  howMet: 'How you met',
};

const DETAILS = Object.keys(DETAIL_LABELS) as Detail[];
const SHORTEST_NUMBER = 7;
const LONGEST_COUNTRY_CODE = 3;

/** `+44 7700 900123`, `0044 (0)7700 900123` and `07700 900123` are one number. */
export function isSameNumber(a: string, b: string): boolean {
  const [short, long] = [a, b]
    .map((phone) => ({
      digits: digitsOf(phone.replace('(0)', '')).replace(/^0+/, ''),
      hasCountry: /^\D*(\+|00)/.test(phone),
    }))
    .sort((x, y) => x.digits.length - y.digits.length);
  const more = long!.digits.length - short!.digits.length;
  if (!long!.digits.endsWith(short!.digits)) return false;
  return (
    more === 0 ||
    (!short!.hasCountry && short!.digits.length >= SHORTEST_NUMBER && more <= LONGEST_COUNTRY_CODE)
  );
}

function agree(detail: Detail, a: string, b: string): boolean {
  if (detail === 'phone') return isSameNumber(a, b);
  if (detail === 'birthday') return a.endsWith(b.replace(/^-/, '')) || b.endsWith(a.replace(/^-/, ''));
  return nameKey(a) === nameKey(b);
}

/** Two of one name who disagree on a detail may be different people. */
export const disagreements = (contact: ContactValues, card: ContactValues): Detail[] =>
  DETAILS.filter(
    (detail) => contact[detail] && card[detail] && !agree(detail, contact[detail], card[detail]),
  );

export const shareAnAddress = (contact: ContactValues, card: ContactValues): boolean =>
  (['phone', 'email'] as const).some(
    (detail) => contact[detail] && card[detail] && agree(detail, contact[detail], card[detail]),
  );

/** The contact with what the card has and they lack. Nothing is overwritten: a detail that disagrees goes into the notes. */
export function filledIn(contact: ContactRow, card: ImportedContact, words: NoteWords): ContactValues {
  const values = mapFields(CONTACT, (field, name) =>
    isBlank(contact[name], field) ? card[name] : contact[name],
  ) as ContactValues;
  const others = disagreements(contact, card).map((detail) =>
    words.line(DETAIL_LABELS[detail], card[detail]!),
  );
  const gainsYear = contact.birthday?.startsWith('--') && card.birthday?.endsWith(contact.birthday.slice(1));
  return {
    ...values,
    birthday: gainsYear ? card.birthday : values.birthday,
    // The default status may be the owner's choice, so a card changes it only for a contact who was never edited.
    status: isAsImported(contact) ? values.status : contact.status,
    notes: withLinesOf(contact.notes, [card.notes, ...others].filter(Boolean).join('\n')),
  };
}

/** The contact as a later version of their own card has them. Only Export's cards can empty a detail. */
export function rewritten(contact: ContactRow, card: ImportedContact, words: NoteWords): ContactValues {
  if (card.identity) return pickFields(CONTACT, card);
  const changed = Object.fromEntries(disagreements(contact, card).map((detail) => [detail, card[detail]]));
  return filledIn({ ...contact, ...changed, name: card.name }, card, words);
}
