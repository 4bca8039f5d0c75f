import { i18n } from '@lingui/core';
import { shiftDay } from '@/domain/time';
import { daysAgo } from './ago';
import { formatList } from './lists';

test.each([
  [0, 'today'],
  [-1, 'yesterday'],
  [1, 'tomorrow'],
  [-9, '9 days ago'],
  [13, 'in 13 days'],
  [-14, '2 weeks ago'],
  [-60, '8 weeks ago'],
  [-61, '2 months ago'],
  [-729, '23 months ago'],
  [-730, '2 years ago'],
  [730, 'in 2 years'],
])('a day %i from today is "%s"', (days, words) => {
  expect(daysAgo(shiftDay('2026-11-18', days), '2026-11-18')).toBe(words);
});

test('a list ends with "and"', () => {
  const names = ['Ana', 'Ben', '{Sam}', 'Jo'];
  expect([0, 1, 2, 4].map((count) => formatList(names.slice(0, count)))).toEqual([
    '',
    'Ana',
    'Ana and Ben',
    'Ana, Ben, {Sam} and Jo',
  ]);
});

test('a Spanish list ends with "e" before the sound i', () => {
  const endsWithE = (last: string) => formatList(['Ana', last]) === `Ana e ${last}`;
  expect(endsWithE('Inés')).toBe(false);
  i18n.loadAndActivate({ locale: 'es', messages: {} });
  const found = ['Inés', 'Íñigo', 'Hilda', 'Ian', 'hielo', 'Yuki', 'Sam'].filter(endsWithE);
  i18n.activate('en');
  expect(found).toEqual(['Inés', 'Íñigo', 'Hilda']);
});
