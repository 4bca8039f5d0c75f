import { t } from '@lingui/core/macro';
import { useEffect, useEffectEvent, useRef, useState } from 'react';
import { explain, say } from '@/wording/problems';
import { MOST_PHOTOS } from '@/domain/photos';
import { storeDraftPhotos, sweepDraftPhotos } from '@/journal/photos';
import { randomId } from '@/platform/crypto/random';
import { heldPick, holdPick, releasePick } from '@/platform/photos/picked';
import type { Picked, PhotoSource } from '@/platform/photos/picked';
import { pickPhotos } from '@/platform/photos/pickPhotos';
import type { Editor } from '@/toolkit/editor/useEditor';
import { useJournal } from '@/toolkit/useJournal';
import { asParagraph } from '@/wording/lists';
import type { ContactDraft } from './contactDraft';

export interface PhotoPicking {
  pick: (source: PhotoSource) => void;
  /** Photos were chosen, and are not in the draft yet. */
  preparing: boolean;
  problem: string | undefined;
  denied: PhotoSource | undefined;
}

type Outcome = Partial<Pick<PhotoPicking, 'problem' | 'denied'>>;

const LOST: Picked = { photos: [], problems: [{ code: 'photoLost' }] };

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
      problem: asParagraph([...new Set(picked.problems.map((problem) => say(problem)))]),
      denied: picked.denied,
    });
  }

  function receive(ticket: string, picking: Promise<Picked>): Promise<void> {
    return picking
      .then((picked) => (open.current ? add(picked) : undefined))
      .catch((error: unknown) => {
        const why = explain(error);
        setOutcome({ problem: t`No photo was added. ${why}` });
      })
      .finally(() => {
        // The pick stays held for the editor that opens this draft next.
        if (!open.current) return;
        releasePick(ticket);
        if (draft().ticket === ticket) change({ ticket: null });
        setPreparing(false);
      });
  }

  const resume = useEffectEvent(() => {
    const { ticket } = draft();
    if (ticket) void receive(ticket, heldPick(ticket) ?? Promise.resolve(LOST));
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
    const picking = pickPhotos({ source, room, ticket, onChosen: () => setPreparing(true) });
    holdPick(ticket, picking);
    void receive(ticket, picking);
  }

  return { pick, preparing, problem, denied };
}
