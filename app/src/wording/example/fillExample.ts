import { fillWithLife } from '@/journal/example/fill';
import type { Journal } from '@/journal/journal';
import { exampleLife } from './life';
import { lifeWords } from './words';

/** Fills an empty journal with the two made-up years that Look around shows, in the app's language. */
export const fillExample = (journal: Journal, now: number, currency?: string): Promise<void> =>
  fillWithLife(journal, exampleLife(), lifeWords(), now, currency);
