import type { Start } from '@/domain/records';
import { localStartOf } from '@/domain/time';

/** A checked day and time in milliseconds, as if their clock were UTC. */
export function clockAsUtc(start: Pick<Start, 'day' | 'time'>): number {
  const text = localStartOf(start);
  const at = (from: number, to: number): number => Number(text.slice(from, to));
  return Date.UTC(at(0, 4), at(5, 7) - 1, at(8, 10), at(11, 13), at(14, 16));
}
