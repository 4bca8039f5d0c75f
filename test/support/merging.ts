import { changesNothing } from '@/journal/merge/summary';
import { backupOf, restoreInto } from './backups';
import { dumpOf } from './dump';
import { NOW } from './journal';

/** Restores one journal's backup into another, and checks that doing so again changes nothing. */
export async function merge(here, there, options = {}) {
  const bytes = await backupOf(there, { now: NOW + 1000 });
  const summary = await restoreInto(here, bytes, options);
  const once = await dumpOf(here);
  expect(changesNothing(await restoreInto(here, bytes))).toBe(true);
  expect(await dumpOf(here)).toEqual(once);
  return summary;
}

/**
 * Describes tests that must come out the same whichever side is the backup. `merged` changes the two journals that
 * `twoDevices` makes, and gives the one that was restored into.
 */
export const describeBothWays = (twoDevices, tests) =>
  describe.each([
    ['here', (pair) => pair],
    ['in the backup', ([here, there]) => [there, here]],
  ])('when the first side is %s', (_, order) =>
    tests(order, async (change) => {
      const [here, there] = await twoDevices();
      await change(...order([here, there]));
      await merge(here, there);
      return here;
    }),
  );

export const column = async (journal, query) =>
  Array.from(await journal.all(query), (row) => Object.values(row)[0]);
