import { AppState } from 'react-native';
import type { Weekday } from '@/domain/time';
import { followZone } from '@/domain/zones';
import { askRegion } from './askRegion';

export interface Region {
  locale: string;
  /** Those that the owner reads, the favourite first. */
  languages: readonly string[];
  weekStartsOn: Weekday;
  uses24Hours: boolean;
  /** Null where the engine's own Date follows the device. */
  timeZone: string | null;
}

/** A phone that has just landed learns its zone while the app is in front. */
const ASK_EVERY_MS = 60_000;

const listeners = new Set<() => void>();
let known: Region | undefined;
let stopAsking: (() => void) | undefined;

function ask(): Region {
  const answer = askRegion();
  followZone(answer.timeZone);
  return JSON.stringify(answer) === JSON.stringify(known) ? known! : answer;
}

/** The same object until the device's settings change. */
export const region = (): Region => (known ??= ask());

function askAgain(): void {
  known = ask();
  listeners.forEach((tell) => tell());
}

function keepAsking(): () => void {
  const returns = AppState.addEventListener('change', (state) => state === 'active' && askAgain());
  const timer = setInterval(askAgain, ASK_EVERY_MS);
  return () => {
    returns?.remove();
    clearInterval(timer);
    known = undefined;
  };
}

/** Follows the device's zone, clock and language for as long as anyone listens. */
export function watchRegion(listener: () => void): () => void {
  if (listeners.size === 0) stopAsking = keepAsking();
  listeners.add(listener);
  return () => {
    listeners.delete(listener);
    if (listeners.size === 0) stopAsking?.();
  };
}
