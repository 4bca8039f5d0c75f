import type { ContactValues } from './records';

export const WAYS = ['call', 'text', 'email'] as const;
export type Way = (typeof WAYS)[number];

/** `+` and digits alone. The (0) of `+44 (0)20` is for callers inside that country, and would misdial. */
export function dialable(phone: string): string {
  const international = /^\D*\+|^\D*00/.test(phone);
  return (international ? phone.replace(/(\d\D*)\(\s*0\s*\)/, '$1') : phone).replace(/[^\d+]/g, '');
}

export const addressFor = (way: Way, { phone, email }: Pick<ContactValues, 'phone' | 'email'>): string =>
  way === 'email' ? email : dialable(phone);

/** The number alone: the systems differ on how anything else is attached. */
export const phoneUrl = (way: Exclude<Way, 'email'>, phone: string): string =>
  `${way === 'call' ? 'tel' : 'sms'}:${dialable(phone)}`;
