import { router } from 'expo-router';
import type { ActivityFilter } from '@/journal/activities/filter';
import type { Journal } from '@/journal/journal';
import { handOver } from '@/toolkit/handOver';
import { routes } from '@/toolkit/routes';

interface Selection {
  title: string;
  filter: ActivityFilter;
}

export const selection = handOver<Selection>();

/** Lists some activities on a screen of their own, such as those behind a bar of a chart. */
export function showActivities(journal: Journal, chosen: Selection): void {
  selection.give(journal, chosen);
  router.navigate(routes.selection);
}
