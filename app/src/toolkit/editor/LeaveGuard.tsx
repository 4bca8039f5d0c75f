import { useStore } from '@tanstack/react-form';
import { router, useNavigation } from 'expo-router';
import { usePreventRemove } from 'expo-router/react-navigation';
import { useEffect, useEffectEvent } from 'react';
import { DISCARD, useConfirm } from '@/ui/confirm';
import { useJournal } from '../useJournal';
import type { Editor } from './useEditor';

type Guarded = Pick<Editor<object>, 'route' | 'form' | 'isUnsaved' | 'leave'>;

/** Returns how to ask whether an editor's changes may go. With none, it asks nothing. */
export function useMayDiscard(editor: Guarded): () => Promise<boolean> {
  const confirm = useConfirm();
  return async () => !editor.isUnsaved() || confirm(DISCARD);
}

/** Asks before an editor with changes is left. A component, so that the first change draws nothing else. */
export function LeaveGuard({ editor }: { editor: Guarded }): null {
  const { drafts } = useJournal();
  const navigation = useNavigation();
  const mayDiscard = useMayDiscard(editor);

  usePreventRemove(useStore(editor.form.store, editor.isUnsaved), async ({ data }) => {
    // A browser's Back and Forward have changed its address already, and staying would leave its history a step out.
    if (data.action.type === 'RESET') navigation.dispatch(data.action);
    else if (await mayDiscard()) editor.leave(() => navigation.dispatch(data.action));
  });

  // So the question follows them, with the draft still stored.
  // At a lock the dialog's host goes too, so nothing is asked and the draft waits for the next unlock.
  const askOnceGone = useEffectEvent(async () => {
    if (!editor.isUnsaved()) return;
    if (await mayDiscard()) drafts.drop(editor.route);
    else router.navigate(editor.route);
  });
  useEffect(() => () => void askOnceGone(), []);

  return null;
}
