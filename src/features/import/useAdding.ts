import { router } from 'expo-router';
import { useRef, useState } from 'react';
import { explain, Refusal } from '@/domain/failure';
import type { OnProgress } from '@/domain/imported';
import { MOST_PHOTOS, type Photo } from '@/domain/photos';
import { countOf } from '@/domain/text';
import { addImport, type CardToAdd, type PeopleChoices } from '@/journal/imports/add';
import type { NewActivity, NewCard } from '@/journal/imports/match';
import { preparePhoto } from '@/platform/photos/preparePhoto';
import { useToast } from '@/ui/toast';
import { routes } from '../shell/routes';
import { useJournal } from '../shell/useJournal';
import { useLongJob } from './useLongJob';
import { useUndoImport } from './useUndoImport';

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
  const { share, start } = useLongJob();
  const [failure, setFailure] = useState<string>();
  const underWay = useRef(false);

  async function add({ activities, cards, people, inWords }: Chosen): Promise<void> {
    if (underWay.current) return;
    underWay.current = true;
    setFailure(undefined);
    try {
      await start(async (onProgress) => {
        const prepared = await withPreparedPhotos(cards, onProgress);
        const id = await addImport(journal, { activities, cards: prepared, people }, Date.now(), onProgress);
        const lost = photoCount(cards) - photoCount(prepared);
        toast({
          message: `Added ${inWords}.${lost > 0 ? ` ${countOf(lost, 'photo')} could not be used.` : ''}`,
          action: { label: 'Undo', onPress: () => void undo(id) },
        });
      });
      router.dismissTo(activities.length > 0 ? routes.home : routes.people);
    } catch (error) {
      underWay.current = false;
      setFailure(`Nothing was added. ${explain(error)}`);
    }
  }

  return { add, share, failure };
}
