import type { MaybeProblem } from '@/domain/failure';

/** Reads Arabic, Persian and full-width digits as the same keys on the Lock screen's keypad. */
export const plainDigits = (typed: string): string =>
  typed.replace(/[\u0660-\u0669\u06f0-\u06f9\uff10-\uff19]/g, (digit) => String(digit.charCodeAt(0) % 16));

export const checkPin = (pin: string): MaybeProblem =>
  /^\d{4,8}$/.test(pin) ? undefined : { code: 'notAPin' };

export const checkPinRepeat = (repeat: string, pin: string): MaybeProblem =>
  repeat === pin ? undefined : { code: 'pinsDiffer' };

/** An empty one means no decoy. */
export function checkDecoyPin(decoyPin: string, pin: string): MaybeProblem {
  if (!decoyPin) return undefined;
  return decoyPin === pin ? { code: 'decoyIsPin' } : checkPin(decoyPin);
}
