import { readImport } from '@/transfer/import/readImport';
import { NOW } from './defaults';
import { bytesAsFile } from './files';

export const readFile = (content: Uint8Array | string, answers = {}, name = 'file') =>
  readImport(bytesAsFile(name, content), { now: new Date(NOW).getTime(), answers });
