import { router } from 'expo-router';
import type { Day } from '@/domain/records';
import type { Journal } from '@/journal/journal';
import { handOver } from '@/toolkit/handOver';
import { routes } from '@/toolkit/routes';

export const startingDay = handOver<Day | null>();

/** Opens the editor on a day, or at now. */
export function addActivity(journal: Journal, day: Day | null): void {
  startingDay.give(journal, day);
  router.navigate(routes.activityEditor());
}
