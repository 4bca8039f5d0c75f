import sql from 'sql-template-tag';
import { meaningOf } from '@/domain/imported';
import type { ImportedActivity, OnProgress } from '@/domain/imported';
import { wallOf } from '@/domain/time';
import { hashesOf } from '@/platform/crypto/hashes';
import { selectActivities } from '../activities/read';
import { among } from '../sqlParts';
import type { Reader } from '../store/access';
import { changeOf, contentOf } from './activityChange';
import type { ActivityChange, StoredActivity } from './activityChange';
import { indexBy } from './directory';
import type { Directory } from './directory';
import { anchorPart, hasOwnId, importedActivities, meaningPart, sourcePart } from './fingerprints';
import type { ImportedRow, Marks } from './fingerprints';
import { mayBeSame } from './likeness';

export interface ActivityMatch extends ImportedActivity, Marks {
  /** Set when it is another version of an activity that is there already. */
  change?: ActivityChange;
}

/** How many of one day's activities a row is held against. */
const MOST_CANDIDATES = 20;

async function readStored(reader: Reader, ids: string[], days: string[]): Promise<StoredActivity[]> {
  if (ids.length + days.length === 0) return [];
  const wanted = sql`a.id in ${among(ids)} or a.day in ${among(days)}`;
  const marks = await reader.query<Omit<StoredActivity, 'isAsImported'> & { createdAt: number }>(
    sql`select a.id, a.fingerprint, a.importId, a.createdAt, max(a.updatedAt, coalesce(r.ratedAt, 0)) changedAt
        from activities a left join ratings r on r.activityId = a.id where ${wanted}`,
  );
  const byId = new Map(marks.map((mark) => [mark.id, mark]));
  return (await selectActivities(reader, [wanted], 'asc')).map((activity) => {
    const { createdAt, ...mark } = byId.get(activity.id)!;
    return { ...activity, ...mark, isAsImported: mark.importId !== null && mark.changedAt === createdAt };
  });
}

/** Pairs each record with at most one stored activity, and each of those with at most one record. */
class Pairs {
  readonly idOf = new Map<ActivityMatch, string>();
  readonly taken = new Set<string>();

  constructor(public left: ActivityMatch[]) {}

  by<T extends { id: string }>(
    stored: Map<string, T[]>,
    keyOf: (record: ActivityMatch) => string | undefined,
    fits: (record: ActivityMatch, candidate: T) => boolean = () => true,
  ): ActivityMatch[] {
    const paired: ActivityMatch[] = [];
    if (stored.size === 0) return paired;
    const passed = new Map<T[], number>();
    this.left = this.left.filter((record) => {
      const list = stored.get(keyOf(record) ?? '');
      if (!list) return true;
      let from = passed.get(list) ?? 0;
      while (from < list.length && this.taken.has(list[from]!.id)) from++;
      passed.set(list, from);
      const found = list
        .slice(from, from + MOST_CANDIDATES)
        .find((each) => !this.taken.has(each.id) && fits(record, each));
      if (!found) return true;
      this.idOf.set(record, found.id);
      this.taken.add(found.id);
      paired.push(record);
      return false;
    });
    return paired;
  }
}

/** Version 1.0.0 kept no event's UID, but hashed it with the start, which the activity still has. */
async function pairOlderEvents(
  reader: Reader,
  pairs: Pairs,
  imported: ImportedRow[],
): Promise<ActivityMatch[]> {
  const series = [
    ...new Map(pairs.left.flatMap(({ event }) => (event ? [[event.series, event]] : []))).values(),
  ];
  const older =
    series.length > 0
      ? imported.filter(({ id, fingerprint }) => !meaningPart(fingerprint) && !pairs.taken.has(id))
      : [];
  const byTitle = indexBy(series, ({ title }) => title);
  const trials = (
    await readStored(
      reader,
      older.map(({ id }) => id),
      [],
    )
  ).flatMap(({ id, fingerprint, notes, day, time, startAt }) =>
    (byTitle.get(notes.split('\n')[0]!) ?? []).slice(0, MOST_CANDIDATES).flatMap((event) =>
      (time ? [startAt, `at ${wallOf(day, time)}`] : [day]).map((start) => ({
        id,
        fingerprint,
        series: event.series,
        source: `${event.series} ${start}`,
      })),
    ),
  );
  const hashes = await hashesOf(trials.map(({ source }) => source));
  const found = trials.filter(({ fingerprint }, at) => fingerprint?.startsWith(hashes[at]!));
  const events = indexBy(pairs.left, ({ event }) => event?.series);
  return pairs.by(
    indexBy(found, (trial) => trial.series),
    ({ event }) => (events.get(event?.series ?? '')?.length === 1 ? event?.series : undefined),
  );
}

/**
 * The records that the journal lacks, or holds in another version. One is known by its source, its id or what it
 * meant, or by equalling an activity in everything. Failing that it may be a version of one by its anchor or likeness.
 */
export async function matchActivities(
  reader: Reader,
  records: ActivityMatch[],
  { directory, now, onProgress }: { directory: Directory; now: number; onProgress: OnProgress },
): Promise<ActivityMatch[]> {
  if (records.length === 0) return [];
  const imported = await importedActivities(reader);
  const importedById = new Map(imported.map((row) => [row.id, row]));
  const partsOf = (partOf: (fingerprint: string) => string | undefined): Map<string, ImportedRow[]> =>
    indexBy(imported, ({ fingerprint }) => partOf(fingerprint));
  const pairs = new Pairs(records);

  // An event's source is only its UID and start, so the rest of it may have changed.
  const bySource = partsOf(sourcePart);
  const sourceOf = ({ fingerprint }: ActivityMatch): string => sourcePart(fingerprint);
  pairs.by(
    bySource,
    sourceOf,
    (record, row) => !record.event || meaningPart(record.fingerprint) === meaningPart(row.fingerprint),
  );
  const versions = pairs.by(bySource, sourceOf);
  await onProgress(0.3);
  const anchored = partsOf(anchorPart);
  const ids = [
    ...versions.map((record) => pairs.idOf.get(record)!),
    ...pairs.left.flatMap(({ identity }) => identity?.id ?? []),
  ];
  const anchors =
    anchored.size > 0 ? new Set(pairs.left.map(({ fingerprint }) => anchorPart(fingerprint))) : [];
  const older = await pairOlderEvents(reader, pairs, imported);
  const stored = await readStored(
    reader,
    [
      ...ids,
      ...older.map((record) => pairs.idOf.get(record)!),
      ...[...anchors].flatMap((anchor) => anchored.get(anchor ?? '')?.map(({ id }) => id) ?? []),
    ],
    [...new Set(pairs.left.map(({ day }) => day))],
  );
  await onProgress(0.6);
  const byId = indexBy(stored, ({ id }) => id);
  const byIdentity = pairs.by(byId, ({ identity }) => identity?.id);

  // A record with an id of its own can only be a copy that an import gave another.
  const mayRepeat = ({ identity }: ActivityMatch, { fingerprint }: { fingerprint: string | null }): boolean =>
    !identity || (fingerprint !== null && !hasOwnId(fingerprint));
  const untaken = (): StoredActivity[] => stored.filter(({ id }) => !pairs.taken.has(id));
  pairs.by(partsOf(meaningPart), ({ fingerprint }) => meaningPart(fingerprint), mayRepeat);
  pairs.by(
    indexBy(untaken(), (activity) => meaningOf(contentOf(activity))),
    meaningOf,
    mayRepeat,
  );
  await onProgress(0.8);

  const sameFile = new Set([...pairs.taken].map((id) => importedById.get(id)?.importId).filter(Boolean));
  const known = new Set(pairs.idOf.keys());
  function takes(
    record: ActivityMatch,
    activity: StoredActivity,
    accepts: (change: ActivityChange) => boolean,
  ): boolean {
    const change = changeOf(activity, record, directory, now);
    if (change === undefined || (change && !accepts(change))) return false;
    if (change) record.change = change;
    return true;
  }
  for (const record of [...versions, ...older, ...byIdentity]) {
    const [activity] = byId.get(pairs.idOf.get(record)!)!;
    // With nothing kept of what the event said before, a difference is as likely the owner's edit.
    if (
      record.event &&
      !activity!.isAsImported &&
      !meaningPart(activity!.fingerprint!) &&
      record.startAt === activity!.startAt
    )
      continue;
    if (!takes(record, activity!, () => true) && !record.identity) known.delete(record);
  }

  const isRow = ({ event, identity, anchor }: ActivityMatch): boolean =>
    !event && !identity && anchor !== undefined;
  const byAnchor = indexBy(untaken(), ({ fingerprint }) => anchorPart(fingerprint ?? ''));
  const byDay = indexBy(untaken(), ({ day }) => day);
  const anchorOf = (record: ActivityMatch): string | undefined =>
    record.identity ? undefined : anchorPart(record.fingerprint);
  const dayOfRow = (record: ActivityMatch): string | undefined => (isRow(record) ? record.day : undefined);
  for (const mustOnlyAdd of [true, false]) {
    const fits = (record: ActivityMatch, activity: StoredActivity): boolean =>
      takes(record, activity, (change) => {
        if (change.onlyAdds || mustOnlyAdd) return change.onlyAdds;
        // A row that contradicts an activity replaces it unasked only where the rest of its file is known too.
        const isVouched = !isRow(record) || sameFile.has(activity.importId);
        change.isSafe &&= isVouched;
        return isVouched || record.time !== null;
      });
    const paired = [
      ...pairs.by(byAnchor, anchorOf, fits),
      ...pairs.by(byDay, dayOfRow, (row, activity) => mayBeSame(row, activity) && fits(row, activity)),
    ];
    for (const record of paired) known.add(record);
  }
  return known.size === 0 ? records : records.filter((record) => record.change || !known.has(record));
}
