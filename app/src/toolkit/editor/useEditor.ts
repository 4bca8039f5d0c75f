import { evaluate, revalidateLogic, useForm } from '@tanstack/react-form';
import type { AnyFormApi, DeepKeys } from '@tanstack/react-form';
import { useState } from 'react';
import type { DraftSchema } from '@/domain/draft';
import type { MaybeProblem } from '@/domain/failure';
import type { Journal } from '@/journal/journal';
import { say } from '@/wording/problems';
import type { EditorRoute } from '../routes';
import { useJournal } from '../useJournal';
import { useStoredDraft } from './useStoredDraft';

export type Problems<Draft> = Partial<Record<keyof Draft, MaybeProblem>>;

interface Options<Draft> {
  /** The editor's own route: its draft is stored under it, and reopened there after a lock. */
  route: EditorRoute;
  /** Plain data that JSON can hold. */
  initial: Draft;
  schema: DraftSchema<NoInfer<Draft>>;
  check: (draft: Draft) => Problems<NoInfer<Draft>>;
  /**
   * Makes one write to the journal that it is given, which drops the stored draft in the same step. Resolves to false
   * to stay in the editor, as when the owner answers no to a question.
   */
  save: (draft: Draft, journal: Journal) => Promise<boolean | void>;
  /** Where to go once it is saved. */
  onSaved: (draft: Draft) => void;
}

/** The same object for as long as its screen is open. A component follows the draft through binding.tsx. */
export interface Editor<Draft> {
  route: EditorRoute;
  form: AnyFormApi;
  /** As it is at this moment, for an event's handler. */
  draft: () => Draft;
  change: (changes: Partial<Draft>) => void;
  /** Rejects if it could not be stored. */
  save: () => Promise<void>;
  isUnsaved: () => boolean;
  /** Drops the draft and goes elsewhere without asking. */
  leave: (go: () => void) => void;
  hasLeft: () => boolean;
}

function inWords(problems: Record<string, MaybeProblem>): { fields: Record<string, string> } | undefined {
  const said = Object.entries(problems).flatMap(([name, problem]) => (problem ? [[name, say(problem)]] : []));
  return said.length > 0 ? { fields: Object.fromEntries(said) } : undefined;
}

/** Checks a draft, saves it once, and keeps it through a lock. Its caller is not drawn again as the draft changes. */
export function useEditor<Draft extends object>(options: Options<Draft>): Editor<Draft> {
  const { route, initial, schema, check, save, onSaved } = options;
  const journal = useJournal();
  const stored = useStoredDraft(route, schema, initial);

  const form = useForm({
    defaultValues: stored.start,
    validationLogic: revalidateLogic(),
    canSubmitWhenInvalid: true,
    validators: { onDynamic: ({ value }): unknown => inWords(check(value)) },
    async onSubmit({ value }) {
      if ((await save(value, journal.savingDraft(route))) !== false) editor.leave(() => onSaved(value));
    },
  });

  const [editor] = useState((): Editor<Draft> => {
    let left = false;
    const draft = (): Draft => form.state.values;
    const isUnsaved = (): boolean => !left && !evaluate(draft(), initial);
    return {
      route,
      form,
      draft,
      isUnsaved,
      hasLeft: () => left,
      change(changes) {
        if (left) return;
        for (const [name, value] of Object.entries(changes))
          form.setFieldValue(name as DeepKeys<Draft>, value as never, {
            dontUpdateMeta: true,
            dontValidate: true,
          });
        form.validateSync('change');
        stored.keep(isUnsaved() ? draft() : null);
      },
      async save() {
        if (left || form.state.isSubmitting) return;
        // Some checks depend on the clock, and the form would refuse on the problems that it found last time.
        form.validateSync('submit');
        await form.handleSubmit();
      },
      leave(go) {
        left = true;
        stored.keep(null);
        go();
      },
    };
  });
  return editor;
}
