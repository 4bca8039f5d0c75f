import type { Journal } from '@/journal/journal';
import { applyMerge } from '@/journal/merge/apply';
import type { LineFor } from '@/journal/merge/contacts';
import { readContents, RECORD_TABLES } from '@/journal/merge/contents';
import type { Contents, Report } from '@/journal/merge/contents';
import { findDifferences, preferring } from '@/journal/merge/differences';
import type { Difference } from '@/journal/merge/differences';
import { planMerge } from '@/journal/merge/plan';
import type { Plan } from '@/journal/merge/plan';
import { summarise } from '@/journal/merge/summary';
import type { MergeSummary } from '@/journal/merge/summary';
import { writePreference } from '@/journal/preferences';
import type { Reader } from '@/journal/store/access';
import type { Backup } from './read';

export interface RestoreOptions {
  now: number;
  lineFor: LineFor;
  /** The ids of the records that the owner wants as the backup has them, whichever edit is later. */
  preferred?: ReadonlySet<string>;
  /** Of this backup, to spare working the merge out again. */
  preview?: MergePreview;
}

interface Planned {
  plan: Plan;
  summary: MergeSummary;
  isJournalEmpty: boolean;
  /** How many rows had been written to the journal. The plan holds for as long as no more are. */
  writes: number;
}

export interface MergePreview extends Planned {
  differences: Difference[];
}

const writesTo = async (reader: Reader): Promise<number> =>
  (await reader.all<{ count: number }>('select total_changes() count'))[0]!.count;

async function planRestore(
  reader: Reader,
  { contents }: Backup,
  { now, lineFor, preferred = new Set() }: RestoreOptions,
): Promise<[Planned, ours: Contents]> {
  const writes = await writesTo(reader);
  const ours = await readContents(reader);
  const plan = planMerge(ours, preferring(preferred, contents, ours, now), lineFor);
  const isJournalEmpty = RECORD_TABLES.every((table) => ours[table].length === 0);
  return [{ plan, summary: summarise(ours, plan), isJournalEmpty, writes }, ours];
}

export async function previewRestore(
  journal: Journal,
  backup: Backup,
  options: RestoreOptions,
): Promise<MergePreview> {
  // A transaction holds the journal still, so that its tables are read as of one moment.
  const [planned, ours] = await journal.write((reader) => planRestore(reader, backup, options));
  const { plan, isJournalEmpty } = planned;
  return {
    ...planned,
    differences: isJournalEmpty ? [] : findDifferences(ours, backup.contents, plan, options.now),
  };
}

/** Merges the backup into the journal in one transaction. */
export function restore(
  journal: Journal,
  backup: Backup,
  options: RestoreOptions,
  report: Report,
): Promise<MergeSummary> {
  return journal.writeLarge(async (writer) => {
    const { preview, preferred } = options;
    const stillHolds = preview && !preferred?.size && preview.writes === (await writesTo(writer));
    const [{ plan, summary, isJournalEmpty }] = stillHolds
      ? [preview]
      : await planRestore(writer, backup, options);
    await applyMerge(writer, plan, backup.readPhotos, report);
    // All that a new journal now holds is safe in this backup, so it counts as its last.
    if (isJournalEmpty && journal.preferences().lastBackupAt === null)
      await writePreference(writer, 'lastBackupAt', backup.madeAt, backup.madeAt);
    return summary;
  });
}
