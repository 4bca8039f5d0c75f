import { fromBase64 } from '@exodus/bytes/base64.js';
import { checkBirthday, checkEmail, checkText, checkPhone } from '@/domain/checks';
import { type MaybeProblem } from '@/domain/failure';
import type { ImportedContact } from '@/domain/imported';
import { BLANK_CONTACT, CONTACT, STATUSES } from '@/domain/records';
import { addToNotes, keepInNotes } from './admit';
import {
  allOf,
  componentsOf,
  firstOf,
  textIn,
  unescapeText,
  type Component,
  type Property,
} from './contentLines';
import { forEachWithProgress, joinLines, quoted, type Job } from './reading';
import { checkFields } from '@/domain/fields';

/** What a contact has no field for, and its label in the notes. */
const OTHER_DETAILS = {
  ORG: 'Works at',
  TITLE: 'Job',
  ROLE: 'Role',
  ADR: 'Address',
  URL: 'Website',
  IMPP: 'Messaging',
  'X-SOCIALPROFILE': 'Profile',
  ANNIVERSARY: 'Anniversary',
  'X-ABDATE': 'Date',
  'X-ABRELATEDNAMES': 'Related',
};

/** The parts of a value such as `Doe;John;;;`. */
const partsOf = (value: string): string[] =>
  [...`${value};`.matchAll(/((?:[^\\;]|\\.){0,5000});/gs)].map(([, part = '']) => unescapeText(part));

function nameOn(card: Component): string {
  const [family, given, middle] = partsOf(firstOf(card, 'N')?.value.slice(0, 2000) ?? '');
  return textIn(card, 'FN') || [given, middle, family].filter(Boolean).join(' ');
}

/** vCard 2.1 has no nickname, so Android writes its own. */
function nicknameOn(card: Component): string {
  const android = allOf(card, 'X-ANDROID-CUSTOM')
    .map(({ value }) => partsOf(value.slice(0, 2000)))
    .find(([type]) => type?.endsWith('/nickname'));
  return textIn(card, 'NICKNAME') || (android?.[1] ?? '');
}

/** The preferred one first, then a mobile, and a fax last. */
function rankOf({ parameters }: Property): number {
  const type = parameters.TYPE ?? '';
  if (/fax|pager/i.test(type)) return 3;
  if (/pref/i.test(type) || parameters.PREF === '1') return 0;
  return /cell|iphone/i.test(type) ? 1 : 2;
}

/** The best phone or e-mail that passes its check. The others go into the notes. */
function bestOf(
  contact: ImportedContact,
  properties: Property[],
  label: string,
  check: (text: string) => MaybeProblem,
): string {
  const ranked = properties.sort((a, b) => rankOf(a) - rankOf(b));
  // iPhones wrap a pasted number in invisible marks of writing direction.
  const bare = ranked.map(({ value }) =>
    unescapeText(value).replace(/^(tel|mailto):|[\u200e\u200f\u202a-\u202e]/gi, ''),
  );
  const values = [...new Set(bare)];
  const best = values.find((value) => value && !check(value)) ?? '';
  for (const value of values.filter((other) => other && other !== best)) {
    if (check(value)) keepInNotes(contact, `${label}: ${value}`, `${label} ${quoted(value)} is not valid`);
    else addToNotes(contact, `${label}: ${value}`);
  }
  return best;
}

function readBirthday(contact: ImportedContact, property: Property | undefined): void {
  const text = property?.value.trim();
  if (!text) return;
  const [, year, month, day] = /^(\d{4}|-|--)-?(\d\d)-?(\d\d)(?:T.*)?$/.exec(text) ?? [];
  // Apple writes a birthday with no year in 1604.
  const hasYear = Number(year) > 1604 && year !== property?.parameters['X-APPLE-OMIT-YEAR'];
  const birthday = `${hasYear ? year : '-'}-${month}-${day}`;
  if (checkBirthday(birthday))
    keepInNotes(contact, `Birthday: ${text}`, `The birthday ${quoted(text)} is not a day`);
  else contact.birthday = birthday;
}

function readPhoto(contact: ImportedContact, { value }: Property): void {
  if (/^\s*(https?|file|content)\\?:/i.test(value)) {
    return keepInNotes(contact, `Photo: ${unescapeText(value)}`, 'The photo is only a link');
  }
  try {
    const base64 = value.replace(/^\s*data:[^,]*,/i, '').replace(/[\s=]+/g, '');
    // Phones write spare bits and stray padding, which a strict decoder refuses.
    const padding = 'AAA'.slice(0, (4 - (base64.length % 4)) % 4);
    const bytes = fromBase64(base64 + padding);
    if (base64) contact.photos.push(bytes.subarray(0, bytes.length - padding.length));
  } catch {
    contact.remarks.push('A photo is damaged, so it is left out.');
  }
}

function readLine(contact: ImportedContact, text: string, label: string): string {
  if (!checkText(text, 'nickname')) return text;
  keepInNotes(contact, `${label}: ${text}`, `${label} is too long`);
  return '';
}

function contactOn(card: Component): ImportedContact {
  const notes = joinLines([...new Set(allOf(card, 'NOTE').map(({ value }) => unescapeText(value)))]);
  const contact: ImportedContact = {
    ...BLANK_CONTACT,
    line: card.line,
    source: '',
    remarks: [],
    photos: [],
    notes,
  };
  contact.nickname = readLine(contact, nicknameOn(card), 'Nickname');
  contact.howMet = readLine(contact, textIn(card, 'X-HOW-MET'), 'How you met');
  contact.status = STATUSES.find((status) => status === textIn(card, 'X-STATUS')) ?? 'active';
  contact.phone = bestOf(contact, allOf(card, 'TEL'), 'Phone', checkPhone);
  contact.email = bestOf(contact, allOf(card, 'EMAIL'), 'E-mail', checkEmail);
  readBirthday(contact, firstOf(card, 'BDAY'));
  for (const photo of allOf(card, 'PHOTO')) readPhoto(contact, photo);
  const details = Object.entries(OTHER_DETAILS).flatMap(([name, label]) =>
    allOf(card, name)
      .map(({ value }) => (/^(ORG|ADR)$/.test(name) ? partsOf(value.slice(0, 2000)) : [unescapeText(value)]))
      .map((parts) => parts.filter(Boolean).join(', '))
      .filter(Boolean)
      .map((text) => `${label}: ${text}`),
  );
  contact.notes = joinLines([contact.notes, ...new Set(details)]);
  contact.name =
    nameOn(card).replace(/[\n\t\u00a0]+/g, ' ') ||
    contact.email ||
    contact.phone ||
    contact.nickname ||
    textIn(card, 'TEL');
  contact.source = JSON.stringify(['card', contact.name, contact.phone, contact.email]);
  return contact;
}

export function readCards(job: Job, text: string): Promise<void> {
  const { contacts, skipped } = job.reading;
  const cards = componentsOf(text).filter(({ name }) => name === 'VCARD');
  return forEachWithProgress(job, cards, (card) => {
    const contact = contactOn(card);
    const problem = card.isWhole ? checkFields(CONTACT, contact) : 'This card is cut short.';
    if (!contact.name) skipped.push({ line: card.line, reason: 'This card has no name, e-mail or phone.' });
    else if (problem)
      skipped.push({
        line: card.line,
        reason: { code: 'badRecord', record: quoted(contact.name), cause: problem },
      });
    else contacts.push(contact);
  });
}
