import type { Photo } from '@/domain/photos';
import type { Rows } from '../tables';

export interface PhotoEntry {
  id: string;
  contactId: string;
  sortOrder: number;
  createdAt: number;
}

export interface PreferenceRow {
  name: string;
  /** JSON. */
  value: string;
  updatedAt: number;
}

/** An activity's tie to a person or to a tag. */
export interface Link {
  activityId: string;
  targetId: string;
}

/** All of another journal but its pictures, as checked rows that refer only to each other. */
export interface Contents extends Record<LinkTable, Link[]> {
  contacts: Rows['contacts'][];
  activities: Rows['activities'][];
  ratings: Rows['ratings'][];
  tags: Rows['tags'][];
  photos: PhotoEntry[];
  preferences: PreferenceRow[];
}

/** Fetches one photo's pictures, so that they are never all in memory. */
export type ReadPhoto = (id: string) => Promise<Photo>;

/** Hears how much of a long job is done, from 0 to 1. It may throw, which stops the job and undoes it. */
export type Report = (share: number) => void;

export const LINK_TARGETS = { activityPeople: 'contactId', activityTags: 'tagId' } as const;
export type LinkTable = keyof typeof LINK_TARGETS;

/** One photo takes about as long as this many rows. */
export const PHOTO_WORK = 300;

/** Reports a job's work as it is done. */
export function meter(total: number, report: Report): (work: number) => void {
  let done = 0;
  return (work) => report(Math.min(1, (done += work) / Math.max(1, total)));
}

export const byId = <T extends { id: string }>(rows: readonly T[]): Map<string, T> =>
  new Map(rows.map((row) => [row.id, row]));

export function groupBy<T>(rows: readonly T[], keyOf: (row: T) => string): Map<string, T[]> {
  const groups = new Map<string, T[]>();
  for (const row of rows) {
    const key = keyOf(row);
    if (!groups.get(key)?.push(row)) groups.set(key, [row]);
  }
  return groups;
}
