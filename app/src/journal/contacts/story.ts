import sql from 'sql-template-tag';
import type { Day, Note } from '@/domain/records';
import { happenedBy, sourceOf } from '../activities/filter';
import type { Entry } from '../activities/read';
import { readTimeline } from '../activities/timeline';
import { listFlags, listNotesSince } from '../notes/read';
import { among } from '../sqlParts';
import type { Reader } from '../store/access';
import { findProfile } from './read';
import type { Profile } from './read';

export interface DatedRating {
  day: Day;
  overall: number;
}

/** A profile's chart goes back no further. */
export const MOST_RATINGS = 120;

/** All of a profile that stands above its timeline. */
export interface Overview extends Profile {
  flags: Note[];
  /** The day of the first activity that happened. */
  firstSeen: Day | null;
  /** Oldest first. One more than `MOST_RATINGS` tells that there are more. */
  ratings: DatedRating[];
}

export async function readOverview(reader: Reader, contactId: string, now: number): Promise<Overview | null> {
  const [profile, flags, ratings, [first]] = await Promise.all([
    findProfile(reader, contactId, now),
    listFlags(reader, contactId),
    reader.query<DatedRating>(
      sql`select a.day, r.overall from ${sourceOf({ contactId })} cross join ratings r on r.activityId = a.id
        where ${happenedBy(now)} order by a.localStart desc, a.rowid desc limit ${MOST_RATINGS + 1}`,
    ),
    reader.query<{ day: Day }>(
      sql`select a.day from ${sourceOf({ contactId })} where ${happenedBy(now)} order by a.localStart limit 1`,
    ),
  ]);
  return profile && { ...profile, flags, firstSeen: first?.day ?? null, ratings: ratings.reverse() };
}

export interface StoryEntry extends Entry {
  /** Null while it is upcoming. */
  day: Day | null;
}

export interface Story {
  entries: StoryEntry[];
  /** Newest first, as far back as the entries go. */
  notes: Note[];
}

/** A person's first `count` activities in the journal's order, and the notes that belong among them. */
export async function readStory(
  reader: Reader,
  contactId: string,
  count: number,
  now: number,
): Promise<Story> {
  const timeline = await readTimeline(reader, { contactId }, count, now);
  const past = await reader.query<Entry & { day: Day }>(
    sql`select rowid position, day from activities
      where rowid in ${among(timeline.map(({ position }) => position))} and +startAt <= ${now}`,
  );
  const days = new Map(past.map(({ position, day }) => [position, day]));
  const entries = timeline.map(({ position }) => ({ position, day: days.get(position) ?? null }));
  const since = entries.length < count ? '' : entries.at(-1)!.day;
  return { entries, notes: since === null ? [] : await listNotesSince(reader, contactId, since) };
}
