import type { QueryClient } from '@tanstack/react-query';
import { stateOf } from '@/domain/activity';
import { readActivityPage } from '@/journal/activities/page';
import type { ActivityPage } from '@/journal/activities/page';
import { readReminder } from '@/journal/activities/reminder';
import type { Reminder } from '@/journal/activities/reminder';
import type { Reader } from '@/journal/store/access';
import { loadContactWays } from '@/parts/person/ContactButtons';
import { loadCovers } from '@/parts/person/usePhoto';

export interface WholePage extends ActivityPage {
  /** One for each person of a plan. */
  reminders: Reminder[];
}

/** All that an activity's page shows, so that it is drawn once. */
export async function readPage(
  reader: Reader,
  id: string,
  now: number,
  cache: QueryClient,
): Promise<WholePage | null> {
  const page = await readActivityPage(reader, id);
  if (!page) return null;
  const { people } = page.activity;
  const toMeet = stateOf(page.activity, now) === 'planned' ? people : [];
  const [reminders] = await Promise.all([
    Promise.all(toMeet.map((person) => readReminder(reader, person.id, now))),
    loadCovers(reader, cache, people),
    toMeet.length > 0 && loadContactWays(cache),
  ]);
  return { ...page, reminders };
}
