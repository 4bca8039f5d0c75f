import { toBase64 } from '@exodus/bytes/base64.js';
import { skipToken, useQuery } from '@tanstack/react-query';
import type { UseQueryResult } from '@tanstack/react-query';
import { Refusal } from '@/domain/failure';
import type { Photo } from '@/domain/photos';
import type { Journal } from '@/journal/journal';
import { readPhotos } from '@/journal/photos';
import { useJournal } from '../shell/useJournal';

type Jpegs = Map<string, Uint8Array>;

const KEPT_MS: Record<keyof Photo, number> = { image: 0, thumbnail: 10_000 };

const batches = new WeakMap<Journal, { ids: string[]; jpegs: Promise<Jpegs> }>();

/** The rows that are drawn together get their thumbnails from one query. */
function withOtherThumbnails(journal: Journal, id: string): Promise<Jpegs> {
  let batch = batches.get(journal);
  if (!batch) {
    const ids: string[] = [];
    const jpegs = new Promise((resolve) => setTimeout(resolve)).then(() => {
      batches.delete(journal);
      return readPhotos(journal, 'thumbnail', ids);
    });
    batch = { ids, jpegs };
    batches.set(journal, batch);
  }
  batch.ids.push(id);
  return batch.jpegs;
}

async function readAsUri(journal: Journal, id: string, size: keyof Photo): Promise<string> {
  const jpegs = await (size === 'image' ? readPhotos(journal, size, [id]) : withOtherThumbnails(journal, id));
  const jpeg = jpegs.get(id);
  if (!jpeg) throw new Refusal('This photo is no longer in the journal.');
  return `data:image/jpeg;base64,${toBase64(jpeg)}`;
}

/** A photo as a data URI, so that it never lies in a plain file. A stored photo never changes. */
export function usePhoto(id: string | undefined, size: keyof Photo): UseQueryResult<string> {
  const journal = useJournal();
  return useQuery({
    queryKey: ['snapshot', size, id],
    queryFn: id ? () => readAsUri(journal, id, size) : skipToken,
    gcTime: KEPT_MS[size],
  });
}
