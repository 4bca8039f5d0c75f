import { digitsOf, firstNumberOf } from './phone';
import type { ContactValues } from './records';

export const WAYS = ['call', 'text', 'email'] as const;
export type Way = (typeof WAYS)[number];

/** `+` and digits alone. The (0) of `+44 (0)20` is for callers inside that country, and would misdial. */
export function dialable(phone: string): string {
  const international = /^\D*\+|^\D*00/.test(phone);
  return (international ? phone.replace(/(\d\D*)\(\s*0\s*\)/, '$1') : phone).replace(/[^\d+]/g, '');
}

/** The numbers in a phone field, as they were written. One that was stored long ago may hold several. */
export function numbersIn(phone: string): string[] {
  const first = firstNumberOf(phone);
  const rest = phone.slice(phone.indexOf(first) + first.length).replace(/^[\s/]+/, '');
  // After a whole number, a few digits are another ending for it, which cannot be dialled alone.
  return [first, ...(digitsOf(rest).length >= 6 ? numbersIn(rest) : [])].filter(digitsOf);
}

export const addressesFor = (way: Way, { phone, email }: Pick<ContactValues, 'phone' | 'email'>): string[] =>
  way === 'email' ? [email].filter(Boolean) : numbersIn(phone);

/** Half an emoji would make encodeURIComponent throw. */
export const forUrl = (text: string): string =>
  encodeURIComponent(
    text.replace(/[\ud800-\udbff][\udc00-\udfff]|([\ud800-\udfff])/g, (pair, half) =>
      half ? '\ufffd' : pair,
    ),
  );

export const phoneUrl = (way: Exclude<Way, 'email'>, phone: string): string =>
  `${way === 'call' ? 'tel' : 'sms'}:${dialable(phone)}`;

/** The systems differ on what comes between the number and the message. */
export const textUrl = (phone: string, message: string | undefined, separator: string): string =>
  phoneUrl('text', phone) + (message ? `${separator}body=${forUrl(message)}` : '');
