import { plural, t } from '@lingui/core/macro';
import { router } from 'expo-router';
import { namesCalled } from '@/domain/people';
import type { Profile } from '@/journal/contacts/read';
import { deleteContact } from '@/journal/contacts/write';
import { distinctName } from '@/parts/person/distinction';
import { startingSearch } from '@/parts/search/startingSearch';
import { routes } from '@/toolkit/routes';
import { useUndoable } from '@/toolkit/useAttempt';
import { useJournal } from '@/toolkit/useJournal';
import { useConfirm } from '@/ui/confirm';
import { asParagraph, formatList } from '@/wording/lists';

function consequences({ linkCount, noteCount, photoIds }: Profile): string {
  const photoCount = photoIds.length;
  const belongings = formatList(
    [
      noteCount > 0 && plural(noteCount, { one: '# note', other: '# notes' }),
      photoCount > 0 && plural(photoCount, { one: '# photo', other: '# photos' }),
    ].filter((each) => each !== false),
  );
  const goes = belongings
    ? t({
        message: `Their details are deleted, with ${belongings}.`,
        comment: 'Such as “2 notes and 1 photo”',
      })
    : t`Their details are deleted.`;
  const stays = plural(linkCount, {
    0: 'They are in no activity.',
    one: '# activity stays in the journal, without them.',
    other: '# activities stay in the journal, without them.',
  });
  return asParagraph([goes, stays]);
}

/** Asks, deletes, and then offers both Undo and a search for the name, which may live on in notes. */
export function useDeleteContact(): (profile: Profile) => Promise<void> {
  const journal = useJournal();
  const confirm = useConfirm();
  const undoable = useUndoable();
  return async (profile) => {
    const name = distinctName(profile);
    const question = { title: t`Delete ${name}?`, message: consequences(profile), action: t`Delete` };
    if (!(await confirm({ ...question, destructive: true }))) return;
    await undoable(
      t`Contact deleted. Notes may still hold their name.`,
      () => deleteContact(journal, profile.id),
      {
        label: t`Find the name`,
        onPress() {
          startingSearch.give(journal, namesCalled(profile));
          // A Search that is open already has taken its words, so this is always a new one.
          router.push(routes.search);
        },
      },
    );
  };
}
