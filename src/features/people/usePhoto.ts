import { toBase64 } from '@exodus/bytes/base64.js';
import { skipToken, useQuery } from '@tanstack/react-query';
import type { UseQueryOptions, UseQueryResult } from '@tanstack/react-query';
import { Refusal } from '@/domain/failure';
import type { Photo } from '@/domain/photos';
import type { Journal } from '@/journal/journal';
import { readCovers, readPhotos } from '@/journal/photos';
import { useJournal } from '../shell/useJournal';

const KEPT_MS: Record<keyof Photo, number> = { image: 0, thumbnail: 10_000 };

type Jpegs = Promise<Map<string, Uint8Array>>;

/**
 * Reads the pictures that are drawn together in one query, each as a data URI so that it never lies in a plain file.
 * Null is one that is not there.
 */
function together(
  read: (journal: Journal, ids: string[]) => Jpegs,
): (journal: Journal, id: string) => Promise<string | null> {
  const batches = new WeakMap<Journal, { ids: string[]; jpegs: Jpegs }>();
  return async (journal, id) => {
    let batch = batches.get(journal);
    if (!batch) {
      const ids: string[] = [];
      const jpegs = Promise.resolve().then(() => {
        batches.delete(journal);
        return read(journal, ids);
      });
      batch = { ids, jpegs };
      batches.set(journal, batch);
    }
    batch.ids.push(id);
    const jpeg = (await batch.jpegs).get(id);
    return jpeg ? `data:image/jpeg;base64,${toBase64(jpeg)}` : null;
  };
}

const READ = {
  image: together((journal, ids) => readPhotos(journal, 'image', ids)),
  thumbnail: together((journal, ids) => readPhotos(journal, 'thumbnail', ids)),
  cover: together(readCovers),
};

/** A stored photo never changes, so it is read once. */
export function usePhoto(id: string | undefined, size: keyof Photo): UseQueryResult<string> {
  const journal = useJournal();
  async function read(photoId: string): Promise<string> {
    const uri = await READ[size](journal, photoId);
    if (!uri) throw new Refusal('This photo is no longer in the journal.');
    return uri;
  }
  return useQuery({
    queryKey: ['snapshot', size, id],
    queryFn: id ? () => read(id) : skipToken,
    gcTime: KEPT_MS[size],
  });
}

/** The thumbnail of a person's first photo, or null when they have none. */
export const coverQuery = (journal: Journal, contactId: string): UseQueryOptions<string | null> => ({
  queryKey: ['cover', contactId],
  queryFn: () => READ.cover(journal, contactId),
  gcTime: KEPT_MS.thumbnail,
});
