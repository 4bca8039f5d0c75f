import { useEffect, useEffectEvent, useRef, useState } from 'react';
import { explain, say } from '@/wording/problems';
import { MOST_PHOTOS } from '@/domain/photos';
import { storeDraftPhotos, sweepDraftPhotos } from '@/journal/photos';
import { randomId } from '@/platform/crypto/random';
import { claimPick, holdPick } from '@/platform/photos/picked';
import type { Picked, PhotoSource } from '@/platform/photos/picked';
import { pickPhotos } from '@/platform/photos/pickPhotos';
import type { Editor } from '@/toolkit/editor/useEditor';
import { useJournal } from '@/toolkit/useJournal';
import type { ContactDraft } from './contactDraft';

export interface PhotoPicking {
  pick: (source: PhotoSource) => void;
  /** Photos were chosen, and are not in the draft yet. */
  preparing: boolean;
  problem: string | undefined;
  denied: PhotoSource | undefined;
}

type Outcome = Partial<Pick<PhotoPicking, 'problem' | 'denied'>>;

/** Brings picked photos into a contact's draft, also when a lock or the system closed the editor meanwhile. */
export function usePhotoPicking({ draft, change }: Editor<ContactDraft>): PhotoPicking {
  const journal = useJournal();
  const [preparing, setPreparing] = useState(false);
  const [{ problem, denied }, setOutcome] = useState<Outcome>({});
  const open = useRef(true);

  async function add(picked: Picked): Promise<void> {
    const photos = picked.photos.slice(0, Math.max(0, MOST_PHOTOS - draft().photoIds.length));
    const added = photos.length > 0 ? await storeDraftPhotos(journal, photos, Date.now()) : [];
    change({ photoIds: [...draft().photoIds, ...added] });
    setOutcome({
      problem: [...new Set(picked.problems.map((problem) => say(problem)))].join(' '),
      denied: picked.denied,
    });
  }

  const receive = (ticket: string, picking: Promise<Picked | undefined>): Promise<void> =>
    picking
      .then((picked) => picked && (open.current ? add(picked) : holdPick(ticket, picked)))
      .catch((error: unknown) => setOutcome({ problem: `No photo was added. ${explain(error)}` }))
      .finally(() => {
        change({ ticket: null });
        setPreparing(false);
      });

  const resume = useEffectEvent(() => {
    const { ticket } = draft();
    if (ticket) void receive(ticket, Promise.resolve(claimPick(ticket)));
  });

  useEffect(() => {
    open.current = true;
    resume();
    return () => {
      open.current = false;
      // At a lock the journal is closed already. Its next opening sweeps.
      sweepDraftPhotos(journal).catch(() => undefined);
    };
  }, [journal]);

  function pick(source: PhotoSource): void {
    const ticket = randomId();
    const room = MOST_PHOTOS - draft().photoIds.length;
    setOutcome({});
    change({ ticket });
    // At once, because Android stops timers while its picker is open, and may end the app.
    void journal.drafts.flush();
    void receive(ticket, pickPhotos({ source, room, ticket, onChosen: () => setPreparing(true) }));
  }

  return { pick, preparing, problem, denied };
}
