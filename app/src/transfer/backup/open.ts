import { problemOf } from '@/domain/failure';
import type { Report } from '@/journal/merge/contents';
import type { StandaloneDatabase, NewStandaloneDatabase } from '@/platform/database/standaloneDatabase';
import type { PickedFile } from '@/platform/files/pickedFile';
import { PAGE_BYTES } from './format';
import { spellingsOf } from './passphrase';
import { refusal } from './problems';
import { readBackup } from './read';
import type { Backup } from './read';
import { scan } from './scan';

/** Refuses, from its first page, a file that is plainly something else. */
export async function checkLooks(picked: PickedFile): Promise<void> {
  const start = await picked.read(0, PAGE_BYTES);
  // A page of ciphertext holds all 256 values of a byte, or very nearly. Text and plain databases do not.
  if (new Set(start).size < 240) throw refusal('notABackup');
  if (picked.size % PAGE_BYTES !== 0) throw refusal('cutOrForeign');
}

async function readUnder(
  file: StandaloneDatabase,
  typed: string,
  now: number,
  report: Report,
  checksum: string,
): Promise<Backup> {
  for (const passphrase of spellingsOf(typed)) {
    try {
      return await readBackup(file, passphrase, now, report, checksum);
    } catch (error) {
      const problem = problemOf(error);
      if (typeof problem === 'string' || problem.code !== 'wrongBackupPassphrase') throw error;
    }
  }
  throw refusal('wrongBackupPassphrase');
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
  if (passphrase.includes('\0')) throw refusal('wrongBackupPassphrase');
  const file = await newFile('incoming.bak');
  const discard = (): Promise<void> => file.discard().catch(() => undefined);
  try {
    const checksum = await scan(picked, (share) => report(0.25 * share), file.fill);
    const backup = await readUnder(file, passphrase, now, (share) => report(0.25 + 0.75 * share), checksum);
    return { ...backup, close: () => backup.close().finally(discard) };
  } catch (error) {
    await discard();
    throw error;
  }
}
