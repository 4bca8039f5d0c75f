import { PLAIN_NOTE_WORDS } from '@/domain/imported';
import type { ImportedRecords } from '@/domain/imported';
import { readDirectory } from '@/journal/imports/directory';
import { matchImport, type Matches } from '@/journal/imports/match';
import type { Reader } from '@/journal/store/access';
import { randomId } from '@/platform/crypto/random';
import type { PickedFile } from '@/platform/files/pickedFile';
import { readImport } from './readImport';
import type { Reading, ReadingOptions } from './reading';

export interface Preview
  extends Omit<Reading, keyof ImportedRecords>, Matches, Pick<ReadingOptions, 'now' | 'directory' | 'words'> {
  importId: string;
}

const READING_SHARE = 0.7;

/** What a file would add to a journal, and change in it. */
export async function previewImport(
  reader: Reader,
  file: PickedFile,
  options: Pick<ReadingOptions, 'now'> & Partial<Omit<ReadingOptions, 'directory'>>,
): Promise<Preview> {
  const { now, answers = {}, words = PLAIN_NOTE_WORDS, onProgress = () => undefined } = options;
  const given = { now, words, directory: await readDirectory(reader) };
  const { activities, contacts, notes, tests, ...reading } = await readImport(file, {
    ...given,
    answers,
    currency: options.currency,
    onProgress: (share) => onProgress(share * READING_SHARE),
  });
  const matches = await matchImport(
    reader,
    { activities, contacts, notes, tests },
    {
      ...given,
      onProgress: (share) => onProgress(READING_SHARE + share * (1 - READING_SHARE)),
    },
  );
  return { ...reading, ...matches, ...given, importId: randomId() };
}
