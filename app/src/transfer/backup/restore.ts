import type { Journal } from '@/journal/journal';
import { applyMerge } from '@/journal/merge/apply';
import type { LineFor } from '@/journal/merge/contacts';
import { readContents, RECORD_TABLES } from '@/journal/merge/contents';
import type { Report } from '@/journal/merge/contents';
import { findDifferences, preferring } from '@/journal/merge/differences';
import type { Difference } from '@/journal/merge/differences';
import { planMerge } from '@/journal/merge/plan';
import { summarise } from '@/journal/merge/summary';
import type { MergeSummary } from '@/journal/merge/summary';
import { writePreference } from '@/journal/preferences';
import type { Backup } from './read';

export interface RestoreOptions {
  now: number;
  lineFor: LineFor;
  /** The ids of the records that the owner wants as the backup has them, whichever edit is later. */
  preferred?: ReadonlySet<string>;
}

export interface Preview {
  summary: MergeSummary;
  differences: Difference[];
}

export async function previewRestore(
  journal: Journal,
  { contents: theirs }: Backup,
  { now, lineFor }: RestoreOptions,
): Promise<Preview> {
  const ours = await readContents(journal);
  const plan = planMerge(ours, theirs, lineFor);
  return { summary: summarise(ours, plan), differences: findDifferences(ours, theirs, plan, now) };
}

/** Merges the backup into the journal in one transaction. */
export function restore(
  journal: Journal,
  backup: Backup,
  { now, lineFor, preferred = new Set() }: RestoreOptions,
  report: Report,
): Promise<MergeSummary> {
  return journal.write(async (writer) => {
    const ours = await readContents(writer);
    const plan = planMerge(ours, preferring(preferred, backup.contents, ours, now), lineFor);
    await applyMerge(writer, plan, backup.readPhoto, report);
    // All that a new journal now holds is safe in this backup, so it counts as its last.
    const wasEmpty = RECORD_TABLES.every((table) => ours[table].length === 0);
    if (wasEmpty && journal.preferences().lastBackupAt === null)
      await writePreference(writer, 'lastBackupAt', backup.madeAt, backup.madeAt);
    return summarise(ours, plan);
  });
}
