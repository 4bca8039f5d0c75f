import { toBase64 } from '@exodus/bytes/base64.js';
import { skipToken, useQuery } from '@tanstack/react-query';
import type { QueryClient, UseQueryOptions, UseQueryResult } from '@tanstack/react-query';
import { Refusal } from '@/domain/failure';
import type { Photo } from '@/domain/photos';
import type { Person } from '@/domain/records';
import { readCovers, readPhotos } from '@/journal/photos';
import { useIsFollowing } from '@/toolkit/following';
import { useJournal } from '@/toolkit/useJournal';
import { fixedKey, liveKey } from '@/toolkit/queryKeys';
import type { Reader } from '@/journal/store/access';

// Once out of sight. Reading one again is quick, and a flick through People passes hundreds.
const KEPT_MS: Record<keyof Photo, number> = { image: 0, thumbnail: 2000 };

type Jpegs = Promise<Map<string, Uint8Array>>;

/**
 * Reads the pictures that are drawn together in one query, each as a data URI so that it never lies in a plain file.
 * Null is one that is not there.
 */
function together(
  read: (reader: Reader, ids: string[]) => Jpegs,
): (reader: Reader, id: string) => Promise<string | null> {
  const batches = new WeakMap<Reader, { ids: string[]; jpegs: Jpegs }>();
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
function photoQuery(reader: Reader, id: string | undefined, size: keyof Photo): UseQueryOptions<string> {
  async function read(photoId: string): Promise<string> {
    const uri = await READ[size](reader, photoId);
    if (!uri) throw new Refusal({ code: 'photoGone' });
    return uri;
  }
  return {
    queryKey: fixedKey(usePhoto, [size, id]),
    queryFn: id ? () => read(id) : skipToken,
    gcTime: KEPT_MS[size],
  };
}

export const usePhoto = (id: string | undefined, size: keyof Photo): UseQueryResult<string> =>
  useQuery(photoQuery(useJournal(), id, size));

/** For a screen's read to wait for, so that it is drawn once, with the photo. */
export const loadPhoto = (reader: Reader, cache: QueryClient, id: string, size: keyof Photo): Promise<void> =>
  cache.prefetchQuery({ ...photoQuery(reader, id, size), gcTime: KEPT_MS.thumbnail });

const coverQuery = (reader: Reader, contactId: string): UseQueryOptions<string | null> => ({
  queryKey: liveKey(useCover, [contactId]),
  queryFn: () => READ.cover(reader, contactId),
  gcTime: KEPT_MS.thumbnail,
});

/** The thumbnail of a person's first photo. */
export const useCover = ({ id }: Person): string | null =>
  useQuery({ ...coverQuery(useJournal(), id), enabled: useIsFollowing() }).data ?? null;

/** `hasPhoto` spares the read, where a list knows that there is none. */
export type Pictured = Person & { hasPhoto?: boolean };

/** So many rows fill a phone's screen. */
const IN_SIGHT = 10;

/** For a list's read to wait for, so that its first rows are drawn once, with their photos. */
export const loadCovers = (
  reader: Reader,
  cache: QueryClient,
  people: readonly Pictured[],
): Promise<unknown> =>
  Promise.all(
    people
      .slice(0, IN_SIGHT)
      .filter(({ hasPhoto }) => hasPhoto !== false)
      .map(({ id }) => cache.prefetchQuery(coverQuery(reader, id))),
  );
