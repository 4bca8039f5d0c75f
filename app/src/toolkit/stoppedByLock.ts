import { useSyncExternalStore } from 'react';
import type { Journal } from '@/journal/journal';
import { heldThroughLock } from './handOver';

const sentences = heldThroughLock<string | undefined>();
const listeners = new Set<() => void>();

/** Has this journal, and no other, say what a lock kept from happening. The sentence must name nothing private. */
export function tellAfterUnlock(journal: Journal, sentence: string | undefined): void {
  sentences.give(journal, sentence);
  listeners.forEach((listener) => listener());
}

function subscribe(listener: () => void): () => void {
  listeners.add(listener);
  return () => listeners.delete(listener);
}

/** Slow work may find out that it was stopped only after the journal has opened again. */
export const useStoppedByLock = (journal: Journal): string | undefined =>
  useSyncExternalStore(subscribe, () => sentences.take(journal));
