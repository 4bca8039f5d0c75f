import { urlFor } from '@/domain/reach';
import type { Way } from '@/domain/reach';

/** A browser does not tell which kinds of link have an app behind them. */
export const canReach = async (_way: Way): Promise<boolean> => true;

export async function reach(way: Way, address: string): Promise<void> {
  // In this tab: a new one would stay behind, with the address in its bar, after the lock.
  window.open(urlFor(way, address), '_self');
}
