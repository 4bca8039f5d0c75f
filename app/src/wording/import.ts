import { t } from '@lingui/core/macro';
import type { ImportProblems } from '@/transfer/import/problems';
import type { Words } from './words';

export const IMPORT_WORDS: Words<keyof ImportProblems> = {
  badRecord({ record, cause }, say) {
    const why = say(cause);
    return t`${record}: ${why}`;
  },
};
