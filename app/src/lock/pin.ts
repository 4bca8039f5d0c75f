import type { MaybeProblem } from '@/domain/failure';

export const LONGEST_PIN = 8;

/** Reads Arabic, Persian and full-width digits as the same keys on the Lock screen's keypad. */
export const plainDigits = (typed: string): string =>
  typed.replace(/[\u0660-\u0669\u06f0-\u06f9\uff10-\uff19]/g, (digit) => String(digit.charCodeAt(0) % 16));

export const checkPin = (pin: string): MaybeProblem =>
  /^\d{4,8}$/.test(pin) ? undefined : 'A PIN has 4 to 8 digits.';

export const checkPinRepeat = (repeat: string, pin: string): MaybeProblem =>
  repeat === pin ? undefined : 'The PINs don’t match. Type the same digits again.';

/** An empty one means no decoy. */
export function checkDecoyPin(decoyPin: string, pin: string): MaybeProblem {
  if (!decoyPin) return undefined;
  return decoyPin === pin ? 'The decoy PIN must differ from your PIN.' : checkPin(decoyPin);
}
