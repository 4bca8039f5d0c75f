import { groupBy } from '@/domain/grouping';
import { meaningOf } from '@/domain/imported';
import type { ImportedActivity, OnProgress } from '@/domain/imported';
import type { Reader } from '../store/access';
import { changeOf, contentOf } from './activityChange';
import type { ActivityChange } from './activityChange';
import type { Directory } from './directory';
import { anchorPart, byPart, hasOwnId, importedActivities, meaningPart, sourcePart } from './fingerprints';
import type { Marks } from './fingerprints';
import { mayBeSame } from './likeness';
import { pairOlderEvents } from './olderEvents';
import { Pairs } from './pairs';
import { readStored } from './storedActivities';
import type { StoredActivity } from './storedActivities';

export interface ActivityMatch extends ImportedActivity, Marks {
  /** Set when it is another version of an activity that is there already. */
  change?: ActivityChange;
}

interface Options {
  directory: Directory;
  now: number;
  onProgress: OnProgress;
}

/** A record with an id from Export may match by content only an activity that was imported without one. */
const mayRepeat = ({ identity }: ActivityMatch, { fingerprint }: { fingerprint: string | null }): boolean =>
  !identity || (fingerprint !== null && !hasOwnId(fingerprint));

/** Version 1.0.0 kept no hash of an event's content, so a changed event cannot be told from the owner's own edit. */
const cannotCompare = (record: ActivityMatch, stored: StoredActivity): boolean =>
  record.event !== undefined &&
  !stored.isAsImported &&
  !meaningPart(stored.fingerprint!) &&
  record.startAt === stored.startAt;

/** A series that lost its first occurrence looks like one that moved, where the clock stays and only the day differs. */
const mayBeAnotherOccurrence = ({ event, day, time }: ActivityMatch, stored: StoredActivity): boolean =>
  event?.repeats === true && day !== stored.day && time === stored.time;

/** Pairs events by their UID and rows by their likeness, first where they only add to an activity. */
function pairVersions(
  pairs: Pairs<ActivityMatch>,
  stored: StoredActivity[],
  knownImports: Set<string | null>,
  { directory, now }: Options,
): void {
  const byAnchor = byPart(stored, anchorPart);
  const byDay = groupBy(stored, ({ day }) => day);
  for (const mustOnlyAdd of [true, false]) {
    const takes = (record: ActivityMatch, activity: StoredActivity): boolean => {
      const change = changeOf(activity, record, directory, now);
      if (!change) return change === null;
      // A row that contradicts an activity replaces it unasked only where the rest of its file is known too.
      const isVouched = change.onlyAdds || record.event !== undefined || knownImports.has(activity.importId);
      if (mustOnlyAdd ? !change.onlyAdds : !isVouched && record.time === null) return false;
      record.change = {
        ...change,
        isSafe: change.isSafe && isVouched && !mayBeAnotherOccurrence(record, activity),
      };
      return true;
    };
    pairs.by(
      byAnchor,
      ({ identity, fingerprint }) => (identity ? undefined : anchorPart(fingerprint)),
      takes,
    );
    pairs.by(
      byDay,
      ({ event, identity, fingerprint, day }) =>
        event || identity || !anchorPart(fingerprint) ? undefined : day,
      (row, activity) => mayBeSame(row, activity) && takes(row, activity),
    );
  }
}

/**
 * The records that the journal lacks, or holds in another version. One is known by its source, its id or what it
 * meant, or by equalling an activity in everything. Failing that it may be a version of one by its anchor or likeness.
 */
export async function matchActivities(
  reader: Reader,
  records: ActivityMatch[],
  options: Options,
): Promise<ActivityMatch[]> {
  if (records.length === 0) return [];
  const { directory, now, onProgress } = options;
  const imported = await importedActivities(reader);
  const pairs = new Pairs(records);
  const idOf = (record: ActivityMatch): string => pairs.idOf.get(record)!;

  const bySource = byPart(imported, sourcePart);
  const sourceOf = ({ fingerprint }: ActivityMatch): string => sourcePart(fingerprint);
  pairs.by(
    bySource,
    sourceOf,
    ({ event, fingerprint }, row) => !event || meaningPart(fingerprint) === meaningPart(row.fingerprint),
  );
  // An event's source is only its UID and start, so the rest of it may have changed.
  const events = [...pairs.by(bySource, sourceOf), ...(await pairOlderEvents(reader, pairs, imported))];
  await onProgress(0.3);

  const anchored = byPart(imported, anchorPart);
  const lists = new Set(
    anchored.size > 0 ? pairs.left.map(({ fingerprint }) => anchored.get(anchorPart(fingerprint) ?? '')) : [],
  );
  const ids = [
    ...events.map(idOf),
    ...pairs.left.flatMap(({ identity }) => identity?.id ?? []),
    ...[...lists].flatMap((list) => list?.map(({ id }) => id) ?? []),
  ];
  const stored = await readStored(reader, ids, [...new Set(pairs.left.map(({ day }) => day))]);
  await onProgress(0.6);

  const byId = groupBy(stored, ({ id }) => id);
  for (const record of [...events, ...pairs.by(byId, ({ identity }) => identity?.id)]) {
    const activity = byId.get(idOf(record))![0]!;
    const change = cannotCompare(record, activity) ? null : changeOf(activity, record, directory, now);
    if (change) record.change = change;
    else if (change === undefined && record.event) pairs.idOf.delete(record);
  }

  const untaken = (): StoredActivity[] => stored.filter(({ id }) => !pairs.taken.has(id));
  pairs.by(byPart(imported, meaningPart), ({ fingerprint }) => meaningPart(fingerprint), mayRepeat);
  pairs.by(
    groupBy(untaken(), (activity) => meaningOf(contentOf(activity))),
    meaningOf,
    mayRepeat,
  );
  await onProgress(0.8);

  const knownImports = new Set(
    imported.flatMap(({ id, importId }) => (importId && pairs.taken.has(id) ? importId : [])),
  );
  pairVersions(pairs, untaken(), knownImports, options);
  return pairs.idOf.size === 0
    ? records
    : records.filter((record) => record.change || !pairs.idOf.has(record));
}
