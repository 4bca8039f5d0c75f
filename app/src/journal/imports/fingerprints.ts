import { groupBy } from '@/domain/grouping';
import { digestOf } from '@/domain/imported';
import type { FromFile, OnProgress } from '@/domain/imported';
import { hashesOf } from '@/platform/crypto/hashes';
import { rowsOf } from '../batches';
import type { Reader } from '../store/access';

// A fingerprint is the hash of a record's source with its number among identical ones, then the hash of its meaning,
// then the digest of its anchor. Hashes, so that text edited away leaves no copy. Version 1.0.0 wrote no third part,
// and a second only for rows.

const HASHES_AT_ONCE = 500;
/** Starts the fingerprint of a record that came with its own id, which Restore need not match by likeness. */
const OWN_ID = 'id:';

export const sourcePart = (fingerprint: string): string => fingerprint.split(' ')[0]!.replace(OWN_ID, '');

export const meaningPart = (fingerprint: string): string | undefined => fingerprint.split(' ')[1];

export const anchorPart = (fingerprint: string): string | undefined => fingerprint.split(' ')[2];

/** Records by one part of their fingerprints, without those that lack it. */
export function byPart<T extends { fingerprint: string | null }>(
  rows: readonly T[],
  partOf: (fingerprint: string) => string | undefined,
): Map<string, T[]> {
  const groups = groupBy(rows, ({ fingerprint }) => partOf(fingerprint ?? '') ?? '');
  groups.delete('');
  return groups;
}

export const hasOwnId = (fingerprint: string | null): boolean => fingerprint?.startsWith(OWN_ID) ?? false;

export const marked = (fingerprint: string, ownId: boolean): string =>
  ownId ? OWN_ID + fingerprint : fingerprint;

/** What a record has once it is on offer. */
export interface Marks {
  fingerprint: string;
  /** Its line and its place on that line, which outlast other answers about the file. */
  key: string;
}

/** Marks the records themselves, since copies of a large file's would double its memory. */
export async function withMarks<T extends FromFile>(
  records: T[],
  type: string,
  onProgress: OnProgress,
): Promise<(T & Marks)[]> {
  const seen = new Map<string, number>();
  const onLine: number[] = [];
  for (let from = 0; from < records.length; from += HASHES_AT_ONCE) {
    await onProgress(from / records.length);
    const batch = records.slice(from, from + HASHES_AT_ONCE) as (T & Marks)[];
    const sources = await hashesOf(batch.map(({ source }) => source));
    const meanings = await hashesOf(batch.map(({ meaning = '' }) => meaning));
    batch.forEach((record, index) => {
      const source = sources[index]!;
      const number = (seen.get(source) ?? 0) + 1;
      const place = (onLine[record.line] ?? 0) + 1;
      seen.set(source, number);
      onLine[record.line] = place;
      const parts = [`${source}-${number}`];
      if (record.meaning) parts.push(meanings[index]!);
      if (record.meaning && record.anchor) parts.push(digestOf(record.anchor));
      // `join` makes one flat string, where `+` would keep each piece in memory.
      record.fingerprint = parts.join(' ');
      record.key = [type, record.line, place].join(' ');
      record.source = record.meaning = '';
      record.anchor &&= '';
    });
  }
  return records as (T & Marks)[];
}

export interface ImportedRow {
  id: string;
  fingerprint: string;
  importId: string | null;
}

export const importedActivities = (reader: Reader): Promise<ImportedRow[]> =>
  rowsOf(reader, 'activities', ['id', 'fingerprint', 'importId'], 'fingerprint is not null');
