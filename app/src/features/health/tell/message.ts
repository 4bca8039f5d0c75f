import { t } from '@lingui/core/macro';
import { usePreferences } from '@/toolkit/useJournal';

/** It names no infection and no day, since it may show on a locked screen. */
export const usualMessage = (): string =>
  t`Hi. I had a sexual health check, and one of the results could affect you too, so it’s worth getting tested. I wanted you to hear it from me.`;

export const useMessage = (): string => usePreferences().tellMessage ?? usualMessage();
