import { t } from '@lingui/core/macro';
import type { LockProblems } from '@/lock/problems';
import type { Words } from './words';

export const LOCK_WORDS: Words<keyof LockProblems> = {
  couldNotOpen({ cause }, say) {
    const why = say(cause);
    return t`The journal could not be opened, and is left as it was. ${why}`;
  },
};
