import { isDay } from '@/domain/time';
import { CHARTS } from '@/domain/trends/trends';
import type { PreferenceRow } from '@/journal/merge/contents';
import type { Preferences } from '@/journal/preferences';

type Check = (value: unknown) => boolean;

const oneOf =
  (...choices: readonly unknown[]): Check =>
  (value) =>
    choices.includes(value);

/** What a backup may hold for each preference. One that is null stays on its device. */
const CHECKS: Record<keyof Preferences, Check | null> = {
  weekStartsOn: oneOf(null, 0, 1, 2, 3, 4, 5, 6),
  appearance: oneOf('system', 'light', 'dark'),
  foldedCharts: (value) => Array.isArray(value) && value.every(oneOf(...CHARTS)),
  hideEnded: oneOf(true, false),
  lastTestDay: (value) => value === null || (typeof value === 'string' && isDay(value)),
  peopleOrder: oneOf('lastSeen', 'rating', 'name'),
  lastBackupAt: null,
  reminderDismissedAt: null,
};

export const CARRIED_NAMES = Object.entries(CHECKS).flatMap(([name, check]) => (check ? [name] : []));

export function isCarried({ name, value }: PreferenceRow): boolean {
  try {
    return CARRIED_NAMES.includes(name) && CHECKS[name as keyof Preferences]!(JSON.parse(value));
  } catch {
    return false;
  }
}
