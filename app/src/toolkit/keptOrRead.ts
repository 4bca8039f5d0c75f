import type { QueryFunctionContext, QueryKey } from '@tanstack/react-query';

/** A step that several reads begin with. It is kept under its own key, and goes stale when they do. */
export async function keptOrRead<T>(
  { client, signal }: Pick<QueryFunctionContext, 'client' | 'signal'>,
  key: QueryKey,
  read: () => Promise<T>,
  willDo: (kept: T) => boolean = () => true,
): Promise<T> {
  const kept = client.getQueryState<T>(key);
  if (kept?.data && !kept.isInvalidated && willDo(kept.data)) return kept.data;
  const found = await read();
  // A write calls off the reads that it overtook.
  if (!signal.aborted) client.setQueryData(key, found);
  return found;
}
