import { readFileSync, writeFileSync } from 'node:fs';
import { join } from 'node:path';
import { nodeStandalone } from '@/platform/database/nodeStandalone';
import { openNodeDriver } from '@/platform/database/nodeStorage';
import { backUp } from '@/transfer/backup/backUp';
import { openBackup } from '@/transfer/backup/open';
import { previewRestore, restore } from '@/transfer/backup/restore';
import { PASSPHRASE } from './defaults';
import { bytesAsFile } from './files';
import { NOW, scratchFolder } from './journal';
import { RAW_KEY, withRawKey } from './rawKey';
import { restoringAt } from './restoring';

export const quietly = () => undefined;

const filesIn = (root, stretched) => (stretched ? nodeStandalone(root) : withRawKey(nodeStandalone(root)));

/** The bytes of a backup. Unless `stretched`, a raw key stands in for the passphrase. */
export async function backupOf(journal, { passphrase = PASSPHRASE, stretched = false, now = NOW } = {}) {
  const root = scratchFolder();
  const made = await backUp(journal, filesIn(root, stretched), passphrase, now, quietly);
  await made.save();
  return readFileSync(join(root, made.name));
}

export const opened = (
  bytes,
  { passphrase = PASSPHRASE, stretched = false, now = NOW, root = scratchFolder() } = {},
) => openBackup(bytesAsFile('chosen', bytes), filesIn(root, stretched), passphrase, now, quietly);

export async function restoreInto(journal, bytes, { report = quietly, preferred = [], ...options } = {}) {
  const backup = await opened(bytes, options);
  const choices = { ...restoringAt(options.now ?? NOW), preferred: new Set(preferred) };
  return restore(journal, backup, choices, report).finally(backup.close);
}

export async function previewOf(journal, bytes) {
  const backup = await opened(bytes);
  return previewRestore(journal, backup, restoringAt(NOW)).finally(backup.close);
}

/** A backup after someone who has its key ran SQL on it. */
export async function edited(bytes, script) {
  const file = join(scratchFolder(), 'edited');
  writeFileSync(file, bytes);
  const driver = openNodeDriver(file, RAW_KEY);
  await driver.exec(script);
  await driver.close();
  return readFileSync(file);
}
