import type { Journal } from '@/journal/journal';
import { applyMerge } from '@/journal/merge/apply';
import type { Report } from '@/journal/merge/contents';
import { planMerge, summarise } from '@/journal/merge/plan';
import type { MergeSummary } from '@/journal/merge/plan';
import { writePreference } from '@/journal/preferences';
import type { StandaloneDatabase, NewStandaloneDatabase } from '@/platform/database/standaloneDatabase';
import type { PickedFile } from '@/platform/files/pickedFile';
import { PAGE_BYTES } from './format';
import { spellingsOf } from './passphrase';
import { readBackup } from './read';
import type { Backup } from './read';
import { cutOrForeign, damaged, notABackup, WrongPassphrase, wrongPassphrase } from './refusals';

const SLICE_BYTES = 256 * PAGE_BYTES;

/** Refuses, from its first page, a file that is plainly something else. */
export async function checkLooks(picked: PickedFile): Promise<void> {
  const start = await picked.read(0, PAGE_BYTES);
  // A page of ciphertext holds all 256 values of a byte, or very nearly. Text and plain databases do not.
  if (new Set(start).size < 240) throw notABackup();
  if (picked.size % PAGE_BYTES !== 0) throw cutOrForeign();
}

async function* slicesOf(picked: PickedFile, report: Report): AsyncGenerator<Uint8Array<ArrayBuffer>> {
  for (let start = 0; start < picked.size; start += SLICE_BYTES) {
    const slice = await picked.read(start, SLICE_BYTES);
    // Some builds of SQLCipher let a page of zeros pass unchecked, and that is what a broken copy leaves.
    for (let at = 0; at < slice.length; at += PAGE_BYTES) {
      if (slice.subarray(at, at + PAGE_BYTES).every((byte) => byte === 0)) throw damaged();
    }
    yield slice;
    report((start + slice.length) / picked.size);
  }
}

async function readUnder(
  file: StandaloneDatabase,
  typed: string,
  now: number,
  report: Report,
): Promise<Backup> {
  for (const passphrase of spellingsOf(typed)) {
    try {
      return await readBackup(file, passphrase, now, report);
    } catch (error) {
      if (!(error instanceof WrongPassphrase)) throw error;
    }
  }
  throw wrongPassphrase();
}

/** Opens and checks a copy of the chosen file, which itself is only read. Closing the backup deletes the copy. */
export async function openBackup(
  picked: PickedFile,
  newFile: NewStandaloneDatabase,
  passphrase: string,
  now: number,
  report: Report,
): Promise<Backup> {
  await checkLooks(picked);
  if (passphrase.includes('\0')) throw wrongPassphrase();
  const file = await newFile('incoming.bak');
  const discard = (): Promise<void> => file.discard().catch(() => undefined);
  try {
    await file.fill(slicesOf(picked, (share) => report(0.15 * share)));
    const backup = await readUnder(file, passphrase, now, (share) => report(0.15 + 0.85 * share));
    return { ...backup, close: () => backup.close().finally(discard) };
  } catch (error) {
    await discard();
    throw error;
  }
}

export const previewRestore = async (journal: Journal, backup: Backup): Promise<MergeSummary> =>
  summarise(await planMerge(journal, backup.contents));

/** Merges the backup into the journal in one transaction. */
export function restore(journal: Journal, backup: Backup, report: Report): Promise<MergeSummary> {
  return journal.write(async (writer) => {
    const held = await writer.all('select 1 from activities union all select 1 from contacts limit 1');
    const plan = await planMerge(writer, backup.contents);
    await applyMerge(writer, plan, backup.readPhoto, report);
    // All that a new journal now holds is safe in this backup, so it counts as its last.
    if (held.length === 0 && journal.preferences().lastBackupAt === null)
      await writePreference(writer, 'lastBackupAt', backup.madeAt, backup.madeAt);
    return summarise(plan);
  });
}
