import { explainMatch, highlight, highlightDigits, numberOf, termsOf } from './search';

const marked = (pieces) => pieces.map(({ text, matched }) => (matched ? `[${text}]` : text)).join('');

test.each([
  ['Émile', 'emi', '[Émi]le'],
  ['Cafe\u0301 noir', 'CAFÉ', '[Cafe\u0301] noir'],
  ['Große Straße', 'strass gross', '[Groß]e [Straß]e'],
  ['😀 寿司屋', '寿司', '😀 [寿司]屋'],
  ['أحمد علي', 'احمد', '[أحمد] علي'],
  ['مُحَمَّد', 'محمد', '[مُحَمَّد]'],
  ['שָׂרָה לוי', 'שרה', '[שָׂרָה] לוי'],
  ['کیان', 'كي', '[کی]ان'],
  ['a.b axb', 'a.b', '[a.b] axb'],
])('%s is marked as written for %s', (text, query, expected) => {
  expect(marked(highlight(text, termsOf(query)))).toBe(expected);
});

test('a phone number is marked across its spacing', () => {
  expect(marked(highlightDigits('+44 7700 900-123', [numberOf('07700 900123')]))).toBe('+44 [7700 900-123]');
  expect(highlightDigits('+44 7700 900-123', ['', 'sam', '555'])).toBeNull();
  expect(['12345', 'room 123456', '19:00 20:00'].map(numberOf)).toEqual([undefined, undefined, undefined]);
});

test('a long note is cut to the words around its match', () => {
  const note = `${'Die Straße war naß. '.repeat(2000)}Then\na picnic. ${'😀'.repeat(200)}`;
  expect(marked(explainMatch([note], ['pic']))).toMatch(/^…(Straße )?war naß\. Then a \[pic\]nic\. 😀+…$/u);
});

test('each word is shown once, from the first text that has it', () => {
  expect(marked(explainMatch(['Rain', 'A picnic', 'Park', 'picnic'], termsOf('park pic')))).toBe(
    'A [pic]nic · [Park]',
  );
});

test('a search has a bounded number of words, and none when it is blank', () => {
  expect(termsOf(' \n\0')).toEqual([]);
  expect(termsOf(Array.from({ length: 5000 }, (_, n) => n).join(' '))).toHaveLength(12);
});
