import { evaluate } from '@tanstack/react-form';
import { useEffect, useLayoutEffect, useRef, useState } from 'react';
import { restoreDraft } from '@/domain/draft';
import type { DraftSchema } from '@/domain/draft';
import { useJournal } from '../useJournal';

interface StoredDraft<Draft> {
  /** What was being typed at the last lock or crash, or else `initial`. */
  start: Draft;
  /** Null when there is nothing to lose. */
  keep: (draft: Draft | null) => void;
}

export function useStoredDraft<Draft extends object>(
  route: string,
  schema: DraftSchema<Draft>,
  initial: Draft,
): StoredDraft<Draft> {
  const { drafts } = useJournal();
  const [start] = useState(() => restoreDraft(schema, drafts.find(route), initial));
  const open = useRef(true);

  useEffect(() => {
    open.current = true;
    return () => void (open.current = false);
  }, []);

  // One with nothing sound in it would else open its editor at every unlock.
  const [wasEmpty] = useState(() => evaluate(start, initial));
  useLayoutEffect(() => {
    if (wasEmpty) drafts.drop(route);
  }, [drafts, route, wasEmpty]);

  return {
    start,
    keep(draft) {
      // Work that ends after the editor has gone, such as a photo being picked, must not bring its draft back.
      if (!draft) drafts.drop(route);
      else if (open.current) drafts.keep(route, draft);
    },
  };
}
