import type { OnProgress } from '@/domain/imported';
import { contactsByName, matchImport, type Matches } from '@/journal/imports/match';
import type { Reader } from '@/journal/store/access';
import type { PickedFile } from '@/platform/files/pickedFile';
import { withCompanions } from './calendar/companions';
import { readImport } from './readImport';
import type { Answers, Reading } from './reading';

export type Preview = Omit<Reading, 'activities' | 'contacts'> & Matches & { readAt: number };

const READING_SHARE = 0.85;

/** What a file would add to a journal. */
export async function previewImport(
  reader: Reader,
  file: PickedFile,
  { now, answers, onProgress }: { now: number; answers?: Answers; onProgress?: OnProgress },
): Promise<Preview> {
  const { activities, contacts, ...reading } = await readImport(file, {
    now,
    answers,
    onProgress: (share) => onProgress?.(share * READING_SHARE),
  });
  const everyone =
    reading.format === 'calendar' ? [...(await contactsByName(reader)).values()].flat() : undefined;
  const records = { activities: everyone ? withCompanions(activities, everyone) : activities, contacts };
  const matches = await matchImport(reader, records, (share) =>
    onProgress?.(READING_SHARE + share * (1 - READING_SHARE)),
  );
  return { ...reading, ...matches, readAt: now };
}
