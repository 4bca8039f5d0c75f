import { useEffect, useEffectEvent, useState } from 'react';
import * as v from 'valibot';
import { useJournal } from '@/toolkit/useJournal';
import { openJournalOf, useLock } from '@/toolkit/useLock';

interface Options {
  /** The screen's work is done, so there is nothing to come back to. */
  isOver?: boolean;
  onLeft?: () => void;
}

/**
 * A screen's state, kept as a draft inside the encrypted journal, so that the screen opens again with it after a lock.
 * Leaving the screen in any other way drops it and calls `onLeft`. The schema's defaults are what it starts from.
 */
export function useKeptThroughLock<State extends object>(
  route: string,
  schema: v.GenericSchema<unknown, State>,
  { isOver = false, onLeft }: Options,
): [State, (changes: Partial<State>) => void] {
  const lock = useLock();
  const journal = useJournal();
  const [state, setState] = useState(() => {
    const stored = v.safeParse(schema, journal.drafts.find(route));
    return stored.success ? stored.output : v.parse(schema, {});
  });

  const leave = useEffectEvent(() => {
    if (openJournalOf(lock.state()) !== journal) return;
    journal.drafts.drop(route);
    onLeft?.();
  });
  useEffect(() => () => leave(), []);
  useEffect(
    () => (isOver ? journal.drafts.drop(route) : journal.drafts.keep(route, state)),
    [journal, route, state, isOver],
  );

  return [state, (changes) => setState((before) => ({ ...before, ...changes }))];
}
