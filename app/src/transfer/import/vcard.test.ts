import { cardOf } from '@test/support/importFiles';
import { readFile } from '@test/support/importing';

const contactOn = async (...lines) => (await readFile(cardOf(...lines))).contacts[0];

test('2.1, with bare parameters and quoted-printable over soft line breaks', async () => {
  expect(
    await contactOn(
      'VERSION:2.1',
      'N;CHARSET=UTF-8;ENCODING=QUOTED-PRINTABLE:Mu=C3=',
      '=B1oz;In=C3=A9s;;;',
      'TEL;HOME:020 7946 0001',
      'TEL;CELL:07700 900123',
      'NOTE;CHARSET=Windows-1252;QUOTED-PRINTABLE:Caf=E9=0D=0Aon Sunday=',
      '',
      'PHOTO;ENCODING=BASE64;JPEG:AQID',
      ' BAU=',
      '',
    ),
  ).toMatchObject({
    name: 'Inés Muñoz',
    phone: '07700 900123',
    notes: 'Café\non Sunday\nPhone: 020 7946 0001',
    photos: [Uint8Array.of(1, 2, 3, 4, 5)],
  });
});

test('3.0, with groups, folds, escapes and doubled carriage returns', async () => {
  const card = cardOf(
    'VERSION:3.0',
    'FN:Smith\\, Jo',
    'NICKNAME:Jojo',
    'item1.EMAIL;type=INTERNET:old@example.com',
    'item2.EMAIL;type=INTERNET;type=pref:jo@example.com',
    'NOTE:Likes jazz\\; not ope',
    ' ra.\\nC:\\\\new',
    'ORG:Acme;Sales',
    'PHOTO;ENCODING=b;TYPE=JPEG:AQID',
  );
  expect((await readFile(card.replaceAll('\r', '\r\r'))).contacts).toMatchObject([
    {
      name: 'Smith, Jo',
      nickname: 'Jojo',
      email: 'jo@example.com',
      notes: 'Likes jazz; not opera.\nC:\\new\nE-mail: old@example.com\nWorks at: Acme, Sales',
      photos: [Uint8Array.of(1, 2, 3)],
    },
  ]);
});

test('4.0, with URIs: a phone that fails the check and a linked photo go into the notes', async () => {
  expect(
    await contactOn(
      'VERSION:4.0',
      'FN:Kai',
      'TEL;VALUE=uri;TYPE="work,voice";PREF=1:tel:+1-202-555-0100;ext=7',
      'TEL;VALUE=uri;TYPE="cell,text":tel:+1-202-555-0199',
      'PHOTO:https://example.com/kai.jpg',
      'PHOTO:data:image/png;base64,AQID',
    ),
  ).toMatchObject({
    phone: '+1-202-555-0199',
    notes: 'Phone: +1-202-555-0100;ext=7\nPhoto: https://example.com/kai.jpg',
    photos: [Uint8Array.of(1, 2, 3)],
    remarks: { length: 2 },
  });
});

test.each([
  ['BDAY:1980-03-22', '1980-03-22'],
  ['BDAY:19800322', '1980-03-22'],
  ['BDAY:1980-03-22T00:00:00Z', '1980-03-22'],
  ['BDAY:--0203', '--02-03'],
  ['BDAY:--02-29', '--02-29'],
  ['BDAY;X-APPLE-OMIT-YEAR=1604:1604-02-14', '--02-14'],
  ['BDAY:1981-02-29', null],
])('%s is %s', async (line, birthday) => {
  expect(await contactOn('FN:Kai', line)).toMatchObject({
    birthday,
    notes: birthday ? '' : 'Birthday: 1981-02-29',
  });
});

test('a card with no name takes its e-mail or phone, and one with nothing is reported', async () => {
  const cards = [
    cardOf('EMAIL;PREF:kai@example.com'),
    cardOf('N:;;;;', 'TEL:0123456'),
    cardOf('NOTE:Who?'),
    'BEGIN:VCARD\r\nFN:Cut',
  ];
  expect(await readFile(cards.join(''))).toMatchObject({
    contacts: [{ name: 'kai@example.com' }, { name: '0123456' }],
    skipped: [
      { line: 8, reason: 'This card has no name, e-mail or phone.' },
      { line: 11, reason: '“Cut”: This card is cut short.' },
    ],
  });
});

test('Android’s own nickname is read, and an iPhone’s invisible marks are left out', async () => {
  expect(
    await contactOn(
      'FN:Lena',
      'X-ANDROID-CUSTOM:vnd.android.cursor.item/nickname;Lenny;1;;;',
      'TEL:\u202a07700 900123\u202c',
    ),
  ).toMatchObject({ nickname: 'Lenny', phone: '07700 900123' });
});
