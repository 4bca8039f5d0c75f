import { t } from '@lingui/core/macro';
import type { LockProblems } from '@/lock/problems';
import type { BrowserProblems } from '@/platform/database/browserProblems';
import type { Words } from './words';

export function waitMessage(total: number): string {
  const minutes = Math.floor(total / 60);
  const seconds = total % 60;
  if (minutes === 0) return t`Too many tries. Wait ${seconds} s.`;
  if (seconds === 0) return t`Too many tries. Wait ${minutes} min.`;
  return t`Too many tries. Wait ${minutes} min ${seconds} s.`;
}

export const LOCK_WORDS: Words<keyof LockProblems | keyof BrowserProblems> = {
  notAPin: () => t`A PIN has 4 to 8 digits.`,
  pinsDiffer: () => t`The PINs don’t match. Type the same digits again.`,
  decoyIsPin: () => t`The decoy PIN must differ from your PIN.`,
  wrongPin: () => t`Wrong PIN. Try again.`,
  wrongJournalPassphrase: () => t`Wrong passphrase. Try again.`,
  mustWait: ({ seconds }) => waitMessage(seconds),
  isCurrentPin: () => t`That is your current PIN. Choose a different one.`,
  pinTaken: () => t`That PIN can’t be used. Choose a different one.`,
  decoyPinTaken: () => t`That decoy PIN can’t be used. Choose another.`,
  decoyInTheWay: () => t`Clear the decoy PIN first.`,
  pinNeeded: () => t`Enter your PIN.`,
  notRecognised: () => t`Not recognised. Try again, or enter your PIN.`,
  biometricsStayOff: () => t`Not recognised, so it stays off. Try again.`,
  biometricsChanged: () => t`This phone’s faces or fingerprints have changed. Enter your PIN.`,
  journalLocked: () => t`The journal is locked.`,
  noLongerPossible: () => t`That is no longer possible.`,
  secretNotStored: () => t`This device could not store the journal’s key. Restart it, then try again.`,
  keyringTooNew: () => t`A newer version of Diary last opened this journal. Update the app to open it.`,
  couldNotOpen({ cause }, say) {
    const why = say(cause);
    return t`The journal could not be opened, and is left as it was. ${why}`;
  },
  openInAnotherTab: () => t`Diary is open in another tab or window. Close that one, then try again.`,
  insecurePage: () => t`A browser stores a journal only for a page on https or on this computer.`,
  noBrowserStorage: () =>
    t`This browser cannot store a journal. Open Diary in an up-to-date Chrome, Edge, Firefox or Safari, in a window that is not private.`,
};
