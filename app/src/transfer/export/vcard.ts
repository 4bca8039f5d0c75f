import { toBase64 } from '@exodus/bytes/base64.js';
import { groupBy } from '@/domain/grouping';
import type { ContactValues, NoteValues } from '@/domain/records';
import { dayOf } from '@/domain/time';
import { readCovers } from '@/journal/photos';
import type { Reader } from '@/journal/store/access';
import type { Rows } from '@/journal/tables';
import type { FileToSave } from '@/platform/files/fileToSave';
import { encodeId } from '../csvCells';
import { CARD_UID_PREFIX, writeStamp } from '../identity';

const PEOPLE_AT_ONCE = 50;

const escapeText = (text: string): string => text.replace(/[\\,;]/g, '\\$&').replace(/\r\n?|\n/g, '\\n');

/** No line may pass 75 bytes, or break inside a character, and one beyond ASCII takes up to four. */
const foldLine = (line: string): string =>
  line.match(/[^\0-\x7f]/.test(line) ? /.{1,18}/gsu : /.{1,74}/gs)!.join('\r\n ');

const PROPERTIES: Record<keyof ContactValues, string> = {
  name: 'FN',
  nickname: 'NICKNAME',
  phone: 'TEL;TYPE=CELL',
  email: 'EMAIL;TYPE=INTERNET',
  birthday: 'BDAY',
  notes: 'NOTE',
  howMet: 'X-HOW-MET',
  status: 'X-STATUS',
};

function noteLine(note: Rows['notes']): string {
  const values: Record<Exclude<keyof NoteValues, 'contactId' | 'text'>, string | null> = {
    day: note.day,
    flag: note.flag,
  };
  const parameters = Object.entries({ id: encodeId(note.id), changed: writeStamp(note.updatedAt), ...values })
    .filter(([, value]) => value)
    .map(([name, value]) => `;X-${name.toUpperCase()}="${value}"`);
  return `X-DIARY-NOTE${parameters.join('')}:${escapeText(note.text)}`;
}

function cardOf(contact: Rows['contacts'], notes: Rows['notes'][], photo: Uint8Array | undefined): string {
  const details = Object.entries(PROPERTIES).flatMap(([name, head]) => {
    const value = contact[name as keyof ContactValues];
    return value ? `${head}:${escapeText(value)}` : [];
  });
  return [
    'BEGIN:VCARD',
    'VERSION:3.0',
    `N:;${escapeText(contact.name)};;;`,
    ...details,
    `UID:${CARD_UID_PREFIX}${encodeId(contact.id)}`,
    // Not REV, which an address book renews while it drops the details that it does not know.
    `X-DIARY-CHANGED:${writeStamp(contact.updatedAt)}`,
    ...notes.map(noteLine),
    ...(photo ? [`PHOTO;ENCODING=b;TYPE=JPEG:${toBase64(photo)}`] : []),
    'END:VCARD',
  ]
    .map((line) => `${foldLine(line)}\r\n`)
    .join('');
}

/** Every contact as a vCard 3.0, with the notes on them and the one small picture that an address book shows. */
export async function exportPeople(reader: Reader, now: number): Promise<FileToSave> {
  const contacts = (await reader.select('contacts')).sort((a, b) => (a.nameKey < b.nameKey ? -1 : 1));
  const notes = groupBy(await reader.select('notes'), ({ contactId }) => contactId);
  const cards: string[] = [];
  for (let from = 0; from < contacts.length; from += PEOPLE_AT_ONCE) {
    const some = contacts.slice(from, from + PEOPLE_AT_ONCE);
    const covers = await readCovers(
      reader,
      some.map(({ id }) => id),
    );
    cards.push(
      ...some.map((contact) => cardOf(contact, notes.get(contact.id) ?? [], covers.get(contact.id))),
    );
  }
  return {
    name: `contacts-${dayOf(now)}.vcf`,
    type: 'text/vcard',
    bytes: new TextEncoder().encode(cards.join('')),
  };
}
