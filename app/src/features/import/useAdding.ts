import { router } from 'expo-router';
import { useRef } from 'react';
import { Refusal } from '@/domain/failure';
import type { OnProgress } from '@/domain/imported';
import { MOST_PHOTOS, type Photo } from '@/domain/photos';
import { countOf } from '@/domain/text';
import { addImport, type CardToAdd, type PeopleChoices } from '@/journal/imports/add';
import type { NewActivity, NewCard } from '@/journal/imports/match';
import type { Report } from '@/journal/merge/contents';
import { preparePhoto } from '@/platform/photos/preparePhoto';
import { useToast } from '@/ui/toast';
import { routes } from '@/toolkit/routes';
import { useJob } from '@/toolkit/useJob';
import { useJournal } from '@/toolkit/useJournal';
import { useUndoImport } from './useUndoImport';
import { withPauses } from './withPauses';

export interface Chosen {
  activities: NewActivity[];
  cards: NewCard[];
  people: PeopleChoices;
  inWords: string;
}

/** A photo that is no picture costs only itself. */
async function withPreparedPhotos(cards: NewCard[], onProgress: OnProgress): Promise<CardToAdd[]> {
  const prepared: CardToAdd[] = [];
  for (const card of cards) {
    await onProgress(prepared.length / cards.length);
    const photos: Photo[] = [];
    for (const bytes of card.photos.slice(0, MOST_PHOTOS)) {
      try {
        photos.push(await preparePhoto(new Uint8Array(bytes)));
      } catch (error) {
        if (!(error instanceof Refusal)) throw error;
      }
    }
    prepared.push({ ...card, photos });
  }
  return prepared;
}

const photoCount = (cards: { photos: unknown[] }[]): number =>
  cards.reduce((count, { photos }) => count + photos.length, 0);

export function useAdding(): {
  add: (chosen: Chosen) => Promise<void>;
  share: number | null;
  failure?: string;
} {
  const journal = useJournal();
  const toast = useToast();
  const undo = useUndoImport();
  const { run, share, failure } = useJob();
  // The screen can still be pressed while it slides away.
  const isAdded = useRef(false);

  /** Leaving the screen stops the work at its next report, and nothing is left there to say so. */
  const telling =
    (report: Report): Report =>
    (share) => {
      try {
        report(share);
      } catch (stop) {
        toast({ message: 'The import was stopped. Nothing was added.' });
        throw stop;
      }
    };

  const add = ({ activities, cards, people, inWords }: Chosen): Promise<void> =>
    run(async (report) => {
      if (isAdded.current) return;
      report(0);
      const onProgress = withPauses(telling(report));
      const prepared = await withPreparedPhotos(cards, onProgress);
      const id = await addImport(journal, { activities, cards: prepared, people }, Date.now(), onProgress);
      isAdded.current = true;
      const lost = photoCount(cards) - photoCount(prepared);
      toast({
        message: `Added ${inWords}.${lost > 0 ? ` ${countOf(lost, 'photo')} could not be used.` : ''}`,
        action: { label: 'Undo', onPress: () => void undo(id) },
      });
      // Stops here if the owner has left in the meantime.
      report(1);
      router.dismissTo(activities.length > 0 ? routes.home : routes.people);
    });

  return { add, share, failure: failure && `Nothing was added. ${failure}` };
}
