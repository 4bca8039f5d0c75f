import { plainDigits } from './text';

const FULL_WIDTH_OFFSET = 0xfee0;

/** A number as it is stored, whatever keyboard it was typed on. */
export const plainPhone = (typed: string): string =>
  plainDigits(typed.trim())
    .replace(/[\uff01-\uff5e]/g, (wide) => String.fromCharCode(wide.charCodeAt(0) - FULL_WIDTH_OFFSET))
    .replace(/[\u2212\u30fc]/g, '-');

export const digitsOf = (phone: string): string => plainDigits(phone).replace(/\D/g, '');

const WHOLE_NUMBER_DIGITS = 7;

/** In much of Europe a slash follows the area code, which is at most this long with its prefixes. */
function longestAreaCode(phone: string): number {
  if (/^\D*00/.test(phone)) return 10;
  if (/^\D*\+/.test(phone)) return 8;
  return /^\D*0/.test(phone) ? 6 : 5;
}

const shapeOf = (phone: string): string => phone.trim().replace(/\d/g, '0');

/** The first of two numbers that were written in one field, or else all of it. */
export function firstNumberOf(phone: string): string {
  for (const { 0: divider, index } of phone.matchAll(/[/\s]/g)) {
    const [before, after] = [phone.slice(0, index), phone.slice(index + 1)];
    const restIsWhole = digitsOf(after).length >= WHOLE_NUMBER_DIGITS;
    const divides =
      divider === '/'
        ? digitsOf(before).length > longestAreaCode(phone) &&
          (restIsWhole || (!before.includes('/') && /\d/.test(after)))
        : restIsWhole && shapeOf(before) === shapeOf(after) && !before.startsWith('00');
    if (divides) return before.trim();
  }
  return phone;
}
