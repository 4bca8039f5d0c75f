import { fromBase64 } from '@exodus/bytes/base64.js';
import { checkPhone } from '@/domain/checks';
import { checkFields } from '@/domain/fields';
import type { ImportedContact, NoteLabel, NoteWords } from '@/domain/imported';
import { FLAGS, NOTE, STATUSES } from '@/domain/records';
import { CARD_UID_PREFIX, identityReader } from '../identity';
import { keepInNotes } from './admit';
import { admitContact, blankContact, setAddresses, setDetail } from './contactDetails';
import {
  propertiesNamed,
  anchorOf,
  blocksOf,
  componentIn,
  exactText,
  firstOf,
  textIn,
  unescapeText,
} from './contentLines';
import type { Component, Property } from './contentLines';
import { excerpt, forEachWithProgress, joinLines, skip, type FilePass } from './reading';
import type { FileText } from './text';

/** What a contact has no field for, and its label in the notes. */
const OTHER_DETAILS: Record<string, NoteLabel> = {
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
function androidNicknameOn(card: Component): string {
  const android = propertiesNamed(card, 'X-ANDROID-CUSTOM')
    .map(({ value }) => partsOf(value.slice(0, 2000)))
    .find(([type]) => type?.endsWith('/nickname'));
  return android?.[1] ?? '';
}

/** The preferred one first, then a mobile, and a fax last. */
function rankOf({ parameters }: Property): number {
  const type = parameters.TYPE ?? '';
  if (/fax|pager/i.test(type)) return 3;
  if (/pref/i.test(type) || parameters.PREF === '1') return 0;
  return /cell|iphone/i.test(type) ? 1 : 2;
}

/** A card's phones or e-mails, the best first. iPhones wrap a pasted number in invisible marks of writing direction. */
const addressesOn = (card: Component, name: string): string[] =>
  propertiesNamed(card, name)
    .sort((a, b) => rankOf(a) - rankOf(b))
    .map(({ value }) => unescapeText(value).replace(/^(tel|mailto):|[\u200e\u200f\u202a-\u202e]/gi, ''))
    .filter(Boolean);

function readBirthday(contact: ImportedContact, words: NoteWords, property: Property | undefined): void {
  const text = property?.value.trim() ?? '';
  const [, year, month, day] = /^(\d{4}|-|--)-?(\d\d)-?(\d\d)(?:[T ].*|;*)$/.exec(text) ?? [];
  // Apple writes a birthday with no year in 1604.
  const hasYear = Number(year) > 1604 && year !== property?.parameters['X-APPLE-OMIT-YEAR'];
  setDetail(contact, words, 'birthday', `${hasYear ? year : '-'}-${month}-${day}`, text);
}

function readPhoto(contact: ImportedContact, words: NoteWords, { value }: Property): void {
  if (/^\s*(https?|file|content)\\?:/i.test(value)) {
    return keepInNotes(contact, words.line('Photo', unescapeText(value)), { code: 'photoIsALink' });
  }
  try {
    const base64 = value.replace(/^\s*data:[^,]*,/i, '').replace(/[\s=]+/g, '');
    // Phones write spare bits and stray padding, which a strict decoder refuses.
    const padding = 'AAA'.slice(0, (4 - (base64.length % 4)) % 4);
    const bytes = fromBase64(base64 + padding);
    if (base64) contact.photos.push(bytes.subarray(0, bytes.length - padding.length));
  } catch {
    contact.remarks.push({ code: 'photoIsDamaged' });
  }
}

function contactOn(card: Component, words: NoteWords): ImportedContact {
  const isExport = firstOf(card, 'X-STATUS') !== undefined;
  const textOf = isExport ? exactText : unescapeText;
  const valueOf = (name: string): string => textOf(firstOf(card, name)?.value ?? '').trim();
  const contact = blankContact(
    card.line,
    joinLines([...new Set(propertiesNamed(card, 'NOTE').map(({ value }) => textOf(value)))]),
  );
  setDetail(contact, words, 'nickname', valueOf('NICKNAME') || androidNicknameOn(card));
  setDetail(contact, words, 'howMet', valueOf('X-HOW-MET'));
  contact.status = STATUSES.find((status) => status === valueOf('X-STATUS')) ?? 'active';
  const phones = addressesOn(card, 'TEL');
  setAddresses(contact, words, { phones, emails: addressesOn(card, 'EMAIL'), isExport });
  readBirthday(contact, words, firstOf(card, 'BDAY'));
  for (const photo of propertiesNamed(card, 'PHOTO')) readPhoto(contact, words, photo);
  const details = Object.entries(OTHER_DETAILS).flatMap(([name, label]) =>
    propertiesNamed(card, name)
      .map(({ value }) => (/^(ORG|ADR)$/.test(name) ? partsOf(value.slice(0, 2000)) : [unescapeText(value)]))
      .map((parts) => parts.filter(Boolean).join(', '))
      .filter(Boolean)
      .map((text) => words.line(label, text)),
  );
  contact.notes = joinLines([contact.notes, ...new Set(details)]);
  const name =
    nameOn(card).replace(/[\n\t\u00a0]+/g, ' ') ||
    contact.email ||
    contact.phone ||
    contact.nickname ||
    textIn(card, 'TEL');
  contact.name = (isExport && valueOf('FN')) || name;
  // Journals hold hashes of this, so it keeps the number as written, and not the editor's stricter check.
  contact.source = JSON.stringify([
    'card',
    name,
    phones.find((phone) => !checkPhone(phone)) ?? '',
    contact.email,
  ]);
  return contact;
}

export function readCards(pass: FilePass, text: FileText): Promise<void> {
  const [identityOf, noteIdentityOf] = [identityReader(), identityReader()];

  function readNotes(card: Component, { line, name }: ImportedContact, contactId: string): void {
    for (const { parameters, value } of propertiesNamed(card, 'X-DIARY-NOTE')) {
      const identity = noteIdentityOf(parameters['X-ID'], parameters['X-CHANGED']);
      const flag = FLAGS.find((known) => known === parameters['X-FLAG']) ?? null;
      const note = { contactId, day: parameters['X-DAY'] ?? '', flag, text: exactText(value) };
      const cause = identity ? checkFields(NOTE, note) : ({ code: 'damagedRecord' } as const);
      if (cause) skip(pass, line, { code: 'badRecord', record: excerpt(note.text), cause });
      else pass.reading.notes.push({ ...note, line, identity: identity!, contactName: name });
    }
  }

  return forEachWithProgress(
    pass,
    blocksOf(text),
    ({ share }) => share,
    (block) => {
      if (block.name !== 'VCARD') return;
      const card = componentIn(block);
      const contact = contactOn(card, pass.words);
      if (!contact.name) return skip(pass, card.line, { code: 'cardHasNoName' });
      if (!card.isWhole)
        return skip(pass, card.line, {
          code: 'badRecord',
          record: excerpt(contact.name),
          cause: { code: 'cardCutShort' },
        });
      const [uid, changed] = [textIn(card, 'UID'), textIn(card, 'X-DIARY-CHANGED')];
      if (changed && uid.startsWith(CARD_UID_PREFIX))
        contact.identity = identityOf(uid.slice(CARD_UID_PREFIX.length), changed);
      if (contact.identity) contact.source += uid;
      else contact.anchor = anchorOf(uid, contact.name);
      if (admitContact(pass, contact) && contact.identity) readNotes(card, contact, contact.identity.id);
    },
  );
}
