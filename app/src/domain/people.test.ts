import fc from 'fast-check';
import { birthdayOf, checkBirthdayParts, partsOf } from './birthdayParts';
import { checkPhone } from './checks';
import { cutShort } from './cutShort';
import { driftOf } from './drift';
import { mergeContactValues } from './merge';
import { initialsOf, namesCalled } from './people';
import { phoneUrl } from './contactLinks';
import { BLANK_CONTACT } from './records';
import { nameKey } from './text';
import { say } from '@/wording/problems';

test.each([
  ['sam', 'S'],
  ['Ana María López', 'AM'],
  ['E\u0301mile (gym)', 'ÉG'],
  ['😀', '😀'],
])('the initials of %s are %s', (name, initials) => expect(initialsOf(name)).toBe(initials));

test.each([
  ['Sam Jones', 'Sammy', 'Sam Jones Sammy'],
  ['Jo de Vries (gym)', 'Jo', 'Jo Vries gym'],
  ['田中 美咲', '', '田中 美咲'],
  ['😀', '', '😀'],
])('%s, nicknamed %j, is looked for as %s', (name, nickname, words) => {
  expect(namesCalled({ name, nickname }).join(' ')).toBe(words);
});

test('the drift calms ratings that jump about, and follows a lasting change', () => {
  const jumpy = driftOf(Array.from({ length: 40 }, (_, n) => (n % 2 ? 5 : 3)));
  expect(Math.max(...jumpy) - Math.min(...jumpy)).toBeLessThan(0.4);
  const falling = driftOf([...Array(30).fill(5), ...Array(10).fill(2)]);
  expect([falling[0], falling.at(-1)]).toEqual([expect.closeTo(5, 1), expect.closeTo(2, 1)]);
});

test('a long text is cut at a word, and never inside an emoji', () => {
  expect(cutShort('Short enough.', 20)).toBeNull();
  expect(cutShort('We walked along the river, and missed the last train.', 28)).toBe(
    'We walked along the river…',
  );
  expect(cutShort('😀'.repeat(30), 10)).toBe(`${'😀'.repeat(5)}…`);
  expect(cutShort('a\nb\nc\nd', 20)).toBe('a b c d');
});

describe('a phone number', () => {
  test.each([
    ['+44 (0)20 7946-0000', '+442079460000'],
    ['0044 (0) 20 7946 0000', '00442079460000'],
    ['(0)20 7946 0000', '02079460000'],
    ['(020) 7946.0000', '02079460000'],
    ['\u202a+1 (905) 555\u20111234\u202c', '+19055551234'],
  ])('%s is accepted and dialled as %s', (typed, number) => {
    expect(checkPhone(typed)).toBeUndefined();
    expect([phoneUrl('call', typed), phoneUrl('text', typed)]).toEqual([`tel:${number}`, `sms:${number}`]);
  });

  test('can add no recipient or parameter', () => {
    const typed = fc.string({ unit: fc.constantFrom(...'0123+,;?&=#*% body\n') });
    fc.assert(
      fc.property(typed, (phone) => /^sms:[\d+]*$/.test(phoneUrl('text', phone))),
      { seed: 9 },
    );
  });
});

describe('a birthday', () => {
  test.each(['1994-07-01', '--02-29', null])('%s comes back from its parts', (birthday) => {
    expect(birthdayOf(partsOf(birthday))).toBe(birthday);
    expect(checkBirthdayParts(partsOf(birthday), '2026-11-18')).toBeUndefined();
  });

  test('can be typed in the digits of any script', () => {
    const parts = { day: '۴', month: '05', year: '１９９４' };
    expect([checkBirthdayParts(parts, '2026-11-18'), birthdayOf(parts)]).toEqual([undefined, '1994-05-04']);
  });

  test.each([
    ['', '', '1994', 'day and the month'],
    ['29', '02', '1995', 'not a real day'],
    ['x', '02', '', 'not a real day'],
    ['1', '07', '94', 'like 1994'],
    ['19', '11', '2026', 'future'],
  ])('of day %j, month %j and year %j is refused', (day, month, year, cause) => {
    expect(say(checkBirthdayParts({ day, month, year }, '2026-11-18'))).toContain(cause);
  });
});

describe('a merge', () => {
  const choices = { status: 'active', lineFor: (detail, value) => `${detail}: ${value}` };

  test('fills blanks, repeats nothing, and moves what differs into the notes', () => {
    const kept = {
      ...BLANK_CONTACT,
      name: 'Sam',
      phone: '020 7946 0000',
      birthday: '--07-01',
      howMet: 'Gym',
      notes: 'Vegan',
    };
    const other = {
      ...kept,
      name: 'sam',
      nickname: 'S',
      phone: '02079460000',
      birthday: '1994-07-01',
      howMet: 'App',
      notes: 'Has a dog',
    };
    expect(mergeContactValues(kept, other, choices)).toEqual({
      ...kept,
      nickname: 'S',
      birthday: '1994-07-01',
      notes: 'Vegan\n\nHas a dog\n\nhowMet: App',
    });
  });

  test('loses no word', () => {
    const text = fc.string({ maxLength: 4 });
    const contact = fc.record({
      name: text,
      nickname: text,
      email: text,
      howMet: text,
      notes: text,
      phone: fc.constantFrom('', '123456', '654321'),
      birthday: fc.constantFrom(null, '1994-07-01', '1995-07-01', '--08-01'),
    });
    fc.assert(
      fc.property(contact, contact, (kept, other) => {
        const merged = nameKey(
          Object.values(mergeContactValues(kept as never, other as never, choices)).join(' '),
        );
        return [kept, other].flatMap(Object.values).every((value) => merged.includes(nameKey(value ?? '')));
      }),
      { seed: 6, numRuns: 300 },
    );
  });
});
