import { Refusal } from '@/domain/failure';

/** A PIN or passphrase was not checked, because a wait is running. */
export class Waiting extends Refusal {
  constructor(waitMs: number) {
    super({ code: 'mustWait', seconds: Math.ceil(waitMs / 1000) });
  }
}
