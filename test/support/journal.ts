import { rmSync } from 'node:fs';
import { nameKey } from '@/domain/text';
import { startOn } from '@/domain/time';
import { readActivitiesAt } from '@/journal/activities/read';
import { saveActivity } from '@/journal/activities/write';
import { createJournal } from '@/journal/journal';
import { randomId } from '@/platform/crypto/random';
import { nodeStorage } from '@/platform/database/nodeStorage';
import { BLANK_ACTIVITY } from '@/domain/records';
import { makeScratchFolder } from './scratch';

export const NOW = Date.parse('2026-11-18T12:00:00Z');
export const KEY = { hex: 'ab'.repeat(32) };

const cleanUps = [];
afterEach(async () => {
  for (const cleanUp of cleanUps.splice(0).reverse()) await cleanUp();
});

export function scratchFolder() {
  const root = makeScratchFolder('diary-');
  cleanUps.push(() => rmSync(root, { recursive: true, force: true }));
  return root;
}

/** An empty journal on real encrypted SQLite, closed and removed after the test. */
export async function emptyJournal(storage = nodeStorage(scratchFolder())) {
  const journal = await createJournal(storage, 'journal', KEY);
  cleanUps.push(() => journal.close());
  return journal;
}

/** Saves an activity as the editor would, and returns its id. A person is a name, and their id is that name in lower case. */
export async function addActivity(
  journal,
  { day = '2026-11-10', time = '19:00', people = ['Sam'], tags = [], rating = null, now = NOW, ...rest } = {},
) {
  const entry = {
    ...BLANK_ACTIVITY,
    id: randomId(),
    ...startOn(day, time),
    people: people.map((name) => ({ id: nameKey(name), name })),
    tagNames: tags,
    rating: rating && { chemistry: null, satisfaction: null, seeAgain: 'unsure', note: '', ...rating },
    ...rest,
  };
  await saveActivity(journal, entry, now);
  return entry.id;
}

/** A list's entries as whole activities, in its order. */
export async function activitiesOf(journal, entries) {
  const activities = await readActivitiesAt(journal, entries);
  return entries.map(({ position }) => activities[position]);
}
