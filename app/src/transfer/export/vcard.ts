import { toBase64 } from '@exodus/bytes/base64.js';
import type { Contact } from '@/domain/records';
import { dayOf } from '@/domain/time';
import { readCovers } from '@/journal/photos';
import type { Reader } from '@/journal/store/access';
import type { FileToSave } from '@/platform/files/fileToSave';

const PEOPLE_AT_ONCE = 50;

const escapeText = (text: string): string => text.replace(/[\\,;]/g, '\\$&').replace(/\r\n?|\n/g, '\\n');

/** No line may pass 75 bytes, or break inside a character, and one beyond ASCII takes up to four. */
const foldLine = (line: string): string =>
  line.match(/[^\0-\x7f]/.test(line) ? /.{1,18}/gsu : /.{1,74}/gs)!.join('\r\n ');

function cardOf(contact: Contact, photo: Uint8Array | undefined): string {
  const { name, nickname, phone, email, birthday, howMet, status, notes } = contact;
  const property = (head: string, value: string): string[] => (value ? [`${head}:${escapeText(value)}`] : []);
  return [
    'BEGIN:VCARD',
    'VERSION:3.0',
    ...property('FN', name),
    `N:;${escapeText(name)};;;`,
    ...property('NICKNAME', nickname),
    ...property('TEL;TYPE=CELL', phone),
    ...property('EMAIL;TYPE=INTERNET', email),
    ...property('BDAY', birthday ?? ''),
    ...property('NOTE', notes),
    ...property('X-HOW-MET', howMet),
    ...property('X-STATUS', status),
    ...(photo ? [`PHOTO;ENCODING=b;TYPE=JPEG:${toBase64(photo)}`] : []),
    'END:VCARD',
  ]
    .map((line) => `${foldLine(line)}\r\n`)
    .join('');
}

/** Every contact as a vCard 3.0, with the one small picture that an address book shows. */
export async function exportPeople(reader: Reader, now: number): Promise<FileToSave> {
  const contacts = (await reader.select('contacts')).sort((a, b) => (a.nameKey < b.nameKey ? -1 : 1));
  const cards: string[] = [];
  for (let from = 0; from < contacts.length; from += PEOPLE_AT_ONCE) {
    const some = contacts.slice(from, from + PEOPLE_AT_ONCE);
    const covers = await readCovers(
      reader,
      some.map(({ id }) => id),
    );
    cards.push(...some.map((contact) => cardOf(contact, covers.get(contact.id))));
  }
  return {
    name: `contacts-${dayOf(now)}.vcf`,
    type: 'text/vcard',
    bytes: new TextEncoder().encode(cards.join('')),
  };
}
