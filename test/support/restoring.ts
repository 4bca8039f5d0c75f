import type { RestoreOptions } from '@/transfer/backup/restore';

/** For Restore outside the app, where there is no wording. */
export const restoringAt = (now: number): RestoreOptions => ({
  now,
  lineFor: (detail, value) => `${detail}: ${value}`,
});
