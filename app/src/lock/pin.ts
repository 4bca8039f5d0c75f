import type { MaybeProblem } from '@/domain/failure';

export const checkPin = (pin: string): MaybeProblem =>
  /^\d{4,8}$/.test(pin) ? undefined : { code: 'notAPin' };

export const checkPinRepeat = (repeat: string, pin: string): MaybeProblem =>
  repeat === pin ? undefined : { code: 'pinsDiffer' };

/** An empty one means no decoy. */
export function checkDecoyPin(decoyPin: string, pin: string): MaybeProblem {
  if (!decoyPin) return undefined;
  return decoyPin === pin ? { code: 'decoyIsPin' } : checkPin(decoyPin);
}
