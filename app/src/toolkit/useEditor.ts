import { revalidateLogic, useForm, useStore } from '@tanstack/react-form';
import type { DeepKeys } from '@tanstack/react-form';
import { router, useNavigation } from 'expo-router';
import { usePreventRemove } from 'expo-router/react-navigation';
import { useEffect, useEffectEvent, useRef, useState } from 'react';
import type { MaybeProblem } from '@/domain/failure';
import { explain, say } from '@/wording/problems';
import { DISCARD, useConfirm } from '@/ui/confirm';
import { useToast } from '@/ui/toast';
import { useJournal } from './useJournal';

export type Problems<Draft> = Partial<Record<keyof Draft, string>>;

interface Options<Draft> {
  /** The editor's own route: its draft is stored under it, and reopened there after a lock. */
  route: string;
  /** Plain data that JSON can hold. */
  initial: Draft;
  check: (draft: Draft) => Partial<Record<keyof Draft, MaybeProblem>>;
  /** Resolves to false to stay in the editor, as when the owner answers no to a question. */
  save: (draft: Draft) => Promise<boolean | void>;
  /** Where to go once it is saved. */
  onSaved: (draft: Draft) => void;
}

export interface Editor<Draft> {
  draft: Draft;
  change: (changes: Partial<Draft>) => void;
  /** Empty until the first Save, and kept up to date from then on. */
  problems: Problems<Draft>;
  save: () => void;
  saving: boolean;
  /** Why the last save failed. */
  failure: string | null;
  /** Drops the draft and goes elsewhere without asking. */
  leave: (go: () => void) => void;
  /** Asks, if there are changes. */
  mayDiscard: () => Promise<boolean>;
}

/** What every editor does: checks, saves once, keeps its draft through a lock, and asks before it is left. */
export function useEditor<Draft extends object>({
  route,
  initial,
  check,
  save,
  onSaved,
}: Options<Draft>): Editor<Draft> {
  const { drafts } = useJournal();
  const confirm = useConfirm();
  const toast = useToast();
  const navigation = useNavigation();
  const [start] = useState(() => ({
    untouched: JSON.stringify(initial),
    draft: drafts.find<Draft>(route) ?? initial,
  }));
  const [failure, setFailure] = useState<string | null>(null);
  const [exit, setExit] = useState<{ go: () => void } | null>(null);
  const submitting = useRef(false);

  function leave(go: () => void): void {
    drafts.drop(route);
    setExit({ go });
  }

  const form = useForm({
    defaultValues: start.draft,
    validationLogic: revalidateLogic(),
    // Time mends some problems and makes others, so every Save checks afresh.
    canSubmitWhenInvalid: true,
    validators: {
      onDynamic: ({ value }): unknown => {
        const problems = Object.entries<MaybeProblem>(check(value)).filter(([, problem]) => problem);
        return problems.length
          ? Object.fromEntries(problems.map(([name, problem]) => [name, say(problem)]))
          : undefined;
      },
    },
    async onSubmit({ value }) {
      setFailure(null);
      try {
        if ((await save(value)) !== false) leave(() => onSaved(value));
      } catch (error) {
        setFailure(`Not saved. ${explain(error)} What you typed is still here.`);
      }
    },
  });
  const draft = useStore(form.store, (state) => state.values);
  const problems = useStore(form.store, (state) => state.errorMap.onDynamic) as Problems<Draft> | undefined;
  const saving = useStore(form.store, (state) => state.isSubmitting);
  const unsaved = !exit && JSON.stringify(draft) !== start.untouched;

  useEffect(
    () => (unsaved ? drafts.keep(route, draft) : drafts.drop(route)),
    [drafts, route, draft, unsaved],
  );

  const mayDiscard = async (): Promise<boolean> => !unsaved || confirm(DISCARD);

  usePreventRemove(
    unsaved,
    async ({ data }) => (await mayDiscard()) && leave(() => navigation.dispatch(data.action)),
  );

  // A browser's Back and Forward get past that guard, so the question follows them. The draft is still stored.
  // At a lock the dialog's host goes too, so nothing is asked and the draft waits for the next unlock.
  const askOnceGone = useEffectEvent(async () => {
    if (!unsaved) return;
    if (await confirm(DISCARD)) drafts.drop(route);
    else router.navigate(route);
  });
  useEffect(() => () => void askOnceGone(), []);

  // An Undo from the screen before would lie over the form, where a thumb could hit it.
  useEffect(() => toast(null), [toast]);

  // After the render in which the guard above was lifted.
  useEffect(() => void exit?.go(), [exit]);

  return {
    draft,
    problems: problems ?? {},
    saving: saving || exit !== null,
    failure,
    leave,
    mayDiscard,
    change(changes) {
      for (const [name, value] of Object.entries(changes))
        form.setFieldValue(name as DeepKeys<Draft>, value as never);
    },
    save() {
      if (submitting.current || exit) return;
      submitting.current = true;
      void form.handleSubmit().finally(() => (submitting.current = false));
    },
  };
}
