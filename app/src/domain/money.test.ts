import fc from 'fast-check';
import { draftOf } from './activityDraft';
import { amountIn, checkAmount } from './money';
import { BLANK_ACTIVITY } from './records';

test.each([
  ['12,50', 12.5],
  ['12.50', 12.5],
  ['12', 12],
  ['12.', 12],
  [',5', 0.5],
  ['0', 0],
  ['€42.00', 42],
  ['42,00 €', 42],
  ['$45', 45],
  ['R$ 1.250,90', 1250.9],
  ['1,250.00', 1250],
  ['1,250', 1250],
  ['1.250 kr', 1250],
  ["CHF 1'250.50", 1250.5],
  ['1,25,000', 125000],
  ['３０００円', 3000],
  ['۱۲٫۵', 12.5],
])('%s is %d', (text, amount) => expect(amountIn(text)).toBe(amount));

test.each(['', '€', 'free', '-5', '12.345.6', '0.125', '1,250,50', '1.2.3', '1e3', '20-30', '1234,567'])(
  '%j is no amount',
  (text) => {
    expect(checkAmount(amountIn(text))).toEqual({ code: 'notAnAmount' });
  },
);

test('an amount reads back from the way that any region writes it', () => {
  const regions = fc.constantFrom(
    ['en-US', 'USD'],
    ['de-DE', 'EUR'],
    ['fr-FR', 'EUR'],
    ['pt-BR', 'BRL'],
    ['en-IN', 'INR'],
    ['de-CH', 'CHF'],
    ['sv-SE', 'SEK'],
  );
  fc.assert(
    fc.property(fc.nat(2e9), regions, (cents, [locale, currency]) => {
      const amount = cents / 100;
      expect(amountIn(amount.toLocaleString(locale, { style: 'currency', currency }))).toBe(amount);
      expect(amountIn(String(amount))).toBe(amount);
      expect(checkAmount(amount)).toBeUndefined();
    }),
    { seed: 2026, numRuns: 500 },
  );
});

test.each([
  [12.5, '12.50'],
  [1250, '1250'],
  [0, '0'],
  [null, ''],
])('an editor shows a cost of %p as %p', (cost, typed) =>
  expect(draftOf({ ...BLANK_ACTIVITY, cost, people: [], tags: [] }).cost).toBe(typed),
);
