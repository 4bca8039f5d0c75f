import type { Problem } from '@/domain/failure';

export interface LockProblems {
  notAPin: object;
  pinsDiffer: object;
  decoyIsPin: object;
  wrongPin: object;
  wrongJournalPassphrase: object;
  mustWait: { seconds: number };
  isCurrentPin: object;
  pinTaken: object;
  decoyPinTaken: object;
  decoyInTheWay: object;
  pinNeeded: object;
  notRecognised: object;
  biometricsStayOff: object;
  biometricsChanged: object;
  journalLocked: object;
  noLongerPossible: object;
  secretNotStored: object;
  keyringTooNew: object;
  couldNotOpen: { cause: Problem };
}

declare module '@/domain/failure' {
  interface ProblemValues extends LockProblems {}
}
