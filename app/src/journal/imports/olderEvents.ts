import { groupBy } from '@/domain/grouping';
import type { ImportedActivity } from '@/domain/imported';
import { wallOf } from '@/domain/time';
import { hashesOf } from '@/platform/crypto/hashes';
import type { Reader } from '../store/access';
import { meaningPart } from './fingerprints';
import type { ImportedRow } from './fingerprints';
import { MOST_CANDIDATES } from './pairs';
import type { Pairs } from './pairs';
import { readStored } from './storedActivities';

/**
 * Pairs the events that have moved since version 1.0.0 imported them. It kept no UID, but hashed it with the start,
 * which the activity still has.
 */
export async function pairOlderEvents<Entry extends ImportedActivity>(
  reader: Reader,
  pairs: Pairs<Entry>,
  imported: ImportedRow[],
): Promise<Entry[]> {
  const ids = imported.flatMap(({ id, fingerprint }) =>
    meaningPart(fingerprint) || pairs.taken.has(id) ? [] : id,
  );
  if (ids.length === 0 || !pairs.left[0]?.event) return [];
  const bySeries = groupBy(pairs.left, ({ event }) => event!.series);
  const singles = [...bySeries.values()].flatMap(([first, second]) => (second ? [] : first!.event!));
  const byTitle = groupBy(singles, ({ title }) => title);

  const trials = (await readStored(reader, ids)).flatMap(({ id, fingerprint, notes, day, time, startAt }) => {
    const starts = time ? [startAt, `at ${wallOf(day, time)}`] : [day];
    const events = byTitle.get(notes.split('\n')[0]!)?.slice(0, MOST_CANDIDATES) ?? [];
    return events.flatMap(({ series }) =>
      starts.map((start) => ({ id, fingerprint, series, source: `${series} ${start}` })),
    );
  });
  const hashes = await hashesOf(trials.map(({ source }) => source));
  const found = trials.filter(({ fingerprint }, at) => fingerprint?.startsWith(hashes[at]!));
  return pairs.by(
    groupBy(found, ({ series }) => series),
    ({ event }) => event?.series,
  );
}
