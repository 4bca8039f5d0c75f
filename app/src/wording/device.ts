import { t } from '@lingui/core/macro';
import type { DeviceProblems } from '@/platform/problems';
import type { Words } from './words';

export const DEVICE_WORDS: Words<keyof DeviceProblems> = {
  calendarDenied: () => t`Diary may not use the calendar. Allow it in the phone's settings, then try again.`,
};
