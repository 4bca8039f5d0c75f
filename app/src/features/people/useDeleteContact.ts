import { router } from 'expo-router';
import { countOf } from '@/domain/text';
import type { Profile } from '@/journal/contacts/read';
import { deleteContact } from '@/journal/contacts/write';
import { useConfirm } from '@/ui/confirm';
import { startingSearch } from '@/parts/search/startingSearch';
import { routes } from '@/toolkit/routes';
import { useUndoable } from '@/toolkit/useAttempt';
import { useJournal } from '@/toolkit/useJournal';

function consequences({ linkCount, photoIds }: Profile): string {
  const goes = `Their details${photoIds.length ? ` and ${countOf(photoIds.length, 'photo')}` : ''} are deleted.`;
  if (linkCount === 0) return `${goes} They are in no activity.`;
  return `${goes} ${countOf(linkCount, 'activity stays', 'activities stay')} in the journal, without them.`;
}

/** Asks, deletes, and then offers both Undo and a search for the name, which may live on in notes. */
export function useDeleteContact(): (profile: Profile) => Promise<void> {
  const journal = useJournal();
  const confirm = useConfirm();
  const undoable = useUndoable();
  return async (profile) => {
    const title = `Delete ${profile.name}?`;
    if (!(await confirm({ title, message: consequences(profile), action: 'Delete', destructive: true })))
      return;
    await undoable(
      'Contact deleted. Notes may still hold their name.',
      () => deleteContact(journal, profile.id),
      {
        label: 'Find the name',
        onPress() {
          startingSearch.give(journal, profile.name);
          router.navigate(routes.search);
        },
      },
    );
  };
}
