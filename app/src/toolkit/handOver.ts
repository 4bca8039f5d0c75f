import type { Journal } from '@/journal/journal';

interface HandOver<T> {
  give(journal: Journal, value: T): void;
  /** The value that was last given, if any. */
  take(journal: Journal): T | undefined;
}

/**
 * Passes the next screen something too private for a URL, such as a day, a name or a file.
 * It is held by the open journal, and so is gone at a lock.
 */
export function handOver<T>(): HandOver<T> {
  const values = new WeakMap<Journal, T>();
  return {
    give: (journal, value) => void values.set(journal, value),
    take: (journal) => values.get(journal),
  };
}

/**
 * Like `handOver`, but the value waits in memory through a lock, for the same journal alone. It is not encrypted,
 * so it suits a chosen file and not a passphrase or a journal's content.
 */
export function heldThroughLock<T>(): HandOver<T> {
  const values = new Map<string, T>();
  return {
    give: (journal, value) => void values.set(journal.id, value),
    take: (journal) => values.get(journal.id),
  };
}
