import type { MaybeProblem } from './failure';
import { plainDigits } from './text';

export interface MoneyProblems {
  notAnAmount: object;
}

declare module './failure' {
  interface ProblemValues extends MoneyProblems {}
}

export const CURRENCY_CODE = /^[A-Z]{3}$/;

// A dinner can cost millions of rupiah or dong.
const MOST = 1e11;

export const checkAmount = (amount: number): MaybeProblem =>
  amount >= 0 && amount < MOST && Number(amount.toFixed(2)) === amount ? undefined : { code: 'notAnAmount' };

/** A sign such as € or R$, or a code such as EUR or kr. */
const CURRENCY = String.raw`(?:[A-Z]{0,2}\p{Sc}|[A-Z]{3}|kr\.?|zł|Kč|Ft|円|元)`;
const AROUND = new RegExp(String.raw`^${CURRENCY}|${CURRENCY}$|[\s'’]`, 'gu');

// An amount has at most two decimals, so a mark before three digits can only group them.
const AMOUNT = /^(\d*|[1-9]\d{0,2}(?:([.,])\d{2,3})*?([.,])\d{3})(?:([.,])(\d{0,2}))?$/;

/** An amount as anyone writes it: `12,50`, `12.50`, `€1,250.00`, `1.250 kr`. NaN when it is none. */
export function amountIn(text: string): number {
  const bare = plainDigits(text.normalize('NFKC'))
    .replace(/\u066b/g, '.')
    .replace(/\u066c/g, ',')
    .trim()
    .replace(AROUND, '');
  const [, whole = '', firstGroup, lastGroup, point, decimals = ''] =
    (bare.length < 30 && AMOUNT.exec(bare)) || [];
  const isMuddled = (firstGroup && firstGroup !== lastGroup) || (point && point === lastGroup);
  return isMuddled || !(whole || decimals) ? NaN : Number(`${whole.replace(/\D/g, '')}.${decimals}0`);
}
