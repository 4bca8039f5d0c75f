import {
  checkBirthday,
  checkDuration,
  checkEmail,
  checkName,
  checkPhone,
  checkStars,
  checkStart,
  checkTagName,
  checkTypedName,
  checkTypedPhone,
  checkTypedTagName,
} from './checks';
import { startOn } from './time';

const NOW = Date.parse('2026-11-18T12:00Z');
const start = (text) => checkStart(startOn(...text.split(' ')), NOW);

test.each([
  ['a name', checkName, ['A', 'x'.repeat(60), '🙂'.repeat(60)], ['', '  ', 'x'.repeat(61), 'a\0b']],
  ['a tag', checkTagName, ['x', 'x'.repeat(24)], [' ', 'x'.repeat(25)]],
  [
    'a typed name',
    checkTypedName,
    ['A', '🙂', '\u200fשרה', '❤️'],
    ['\u200b', '\u2060 \u200d', '\u3164', '\u2800', '\ufe0f'],
  ],
  ['a typed tag', checkTypedTagName, ['x'], ['\u200b\u00ad', 'x'.repeat(25)]],
  [
    'a typed phone number',
    checkTypedPhone,
    [
      '',
      '۰۹۱۲۳۴۵۶۷۸۹',
      '０９０－１２３４－５６７８',
      '030/1234567',
      '033203/123456',
      '+49 (0)6221 / 123456',
      '0049 171/1234567',
      '0049 171 1234 567',
      '555/123/4567',
      '0475/12/34/56',
      '1'.repeat(20),
    ],
    [
      '555-1234 / 555-9876',
      '555-1234/9876',
      '123456/654321',
      '555-1234 555-9876',
      '030/123456 / 030/654321',
      '+44 7700 900123 / 900456',
      '۱۲۳',
    ],
  ],
  ['a duration', checkDuration, [null, 1, 1440], [0, 1441, 1.5, NaN]],
  ['stars', checkStars, [null, 1, 5], [0, 6, 3.5]],
  ['a birthday', checkBirthday, [null, '1994-07-01', '--02-29'], ['1995-02-29', '--13-01', '07-01']],
  [
    'a phone number',
    checkPhone,
    ['', '123456', '+44 (0)20 7946-0000', '555.123.4567', '\u202a+1 555 0100\u202c', '1'.repeat(20)],
    ['12345', '1'.repeat(21), '123456,654321', '123456?body=hi', '123+456789'],
  ],
  [
    'an e-mail address',
    checkEmail,
    ['', 'sam@example.com', "o'neil+diary@mail.example.co.uk", 'émile@exemple.fr'],
    ['sam', 'sam@example', 'a@b.c,d@e.f', 'a@b.c?cc=d', 'a@b.c\nbcc:d@e.f'],
  ],
  ['a start', start, ['1970-01-02 00:00', '2028-11-18 12:00'], ['1969-12-31 23:00', '2028-11-18 12:01']],
])('the limits of %s', (_, check, fine, wrong) => {
  expect(fine.filter((value) => check(value))).toEqual([]);
  expect(wrong.filter((value) => !check(value))).toEqual([]);
});
