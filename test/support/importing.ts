import { readImport } from '@/transfer/import/readImport';
import { say } from '@/wording/problems';
import { NOW } from './defaults';
import { bytesAsFile } from './files';

/** A file's reading, in the words that its owner sees. */
export async function readFile(content: Uint8Array | string, answers = {}, name = 'file') {
  const reading = await readImport(bytesAsFile(name, content), { now: new Date(NOW).getTime(), answers });
  return { ...reading, skipped: reading.skipped.map(({ line, reason }) => ({ line, reason: say(reason) })) };
}
