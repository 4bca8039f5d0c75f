import { plural, t } from '@lingui/core/macro';
import { router } from 'expo-router';
import { useRef } from 'react';
import { Refusal } from '@/domain/failure';
import type { OnProgress } from '@/domain/imported';
import { MOST_PHOTOS, type Photo } from '@/domain/photos';
import { addImport } from '@/journal/imports/add';
import type { PersonToAdd } from '@/journal/imports/addPeople';
import { preparePhoto } from '@/platform/photos/preparePhoto';
import type { Chosen } from '@/transfer/import/chosen';
import { useToast } from '@/ui/toast';
import { routes } from '@/toolkit/routes';
import { useJob } from '@/toolkit/useJob';
import { useJournal } from '@/toolkit/useJournal';
import { useIsShown } from './chosenFile';
import { useUndoImport } from './useUndoImport';
import { withPauses } from './withPauses';

/** A photo that is no picture costs only itself. */
async function withPreparedPhotos(people: Chosen['people'], onProgress: OnProgress): Promise<PersonToAdd[]> {
  const prepared: PersonToAdd[] = [];
  for (const { card, ...person } of people) {
    await onProgress(prepared.length / people.length);
    const photos: Photo[] = [];
    for (const bytes of card?.photos.slice(0, MOST_PHOTOS) ?? []) {
      try {
        photos.push(await preparePhoto(new Uint8Array(bytes)));
      } catch (error) {
        if (!(error instanceof Refusal)) throw error;
      }
    }
    prepared.push({ ...person, card: card && { ...card, photos } });
  }
  return prepared;
}

const photoCount = (people: PersonToAdd<unknown>[]): number =>
  people.reduce((count, { card }) => count + (card?.photos.length ?? 0), 0);

export function useAdding(onAdded: () => void): {
  add: (chosen: Chosen, tally: string) => Promise<void>;
  share: number | null;
  failure?: string;
} {
  const journal = useJournal();
  const toast = useToast();
  const undo = useUndoImport();
  const isShown = useIsShown();
  const { run, share, failure } = useJob(t`The import was stopped. Nothing was added.`);
  // The screen can still be pressed while it slides away.
  const isAdded = useRef(false);

  const add = (chosen: Chosen, tally: string): Promise<void> =>
    run(async (report) => {
      if (isAdded.current) return;
      report(0);
      const onProgress = withPauses(report);
      const people = await withPreparedPhotos(chosen.people, onProgress);
      await addImport(journal, { ...chosen, people }, Date.now(), onProgress);
      isAdded.current = true;
      onAdded();
      const lost = photoCount(chosen.people) - photoCount(people);
      toast({
        message:
          lost > 0
            ? t`Added ${tally}. ${plural(lost, { one: '# photo', other: '# photos' })} could not be used.`
            : t`Added ${tally}.`,
        action: { label: t`Undo`, onPress: () => void undo(chosen.importId) },
      });
      if (isShown())
        router.dismissTo(chosen.activities.length + chosen.tests.length > 0 ? routes.home : routes.people);
    });

  return { add, share, failure: failure && t`Nothing was added. ${failure}` };
}
