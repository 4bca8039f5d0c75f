import { t } from '@lingui/core/macro';
import { useStore } from '@tanstack/react-form';
import { useIsFocused } from 'expo-router';
import { useState } from 'react';
import type { ReactNode } from 'react';
import { Button } from '@/ui/Button';
import { RefusalsContext } from '@/ui/Field';
import { Notice } from '@/ui/states';
import { ToastDock } from '@/ui/toast';
import { explain } from '@/wording/problems';
import { Page } from '../Page';
import { LeaveGuard } from './LeaveGuard';
import type { Editor } from './useEditor';

interface Props<Draft> {
  editor: Editor<Draft>;
  title: string;
  /** At the end of the header. */
  actions?: ReactNode;
  /** Holds Save back, while something is on its way into the draft. */
  busy?: boolean;
  children: ReactNode;
}

function SaveFooter<Draft>({ editor, busy }: Pick<Props<Draft>, 'editor' | 'busy'>): ReactNode {
  const saving = useStore(editor.form.store, (state) => state.isSubmitting || editor.hasLeft());
  const focused = useIsFocused();
  const [failure, setFailure] = useState<string | null>(null);

  function save(): void {
    setFailure(null);
    editor.save().catch((error: unknown) => {
      const cause = explain(error);
      setFailure(t`Not saved. ${cause} What you typed is still here.`);
    });
  }

  return (
    <>
      {focused && <ToastDock />}
      {failure ? <Notice problem>{failure}</Notice> : null}
      <Button label={t`Save`} busy={saving || busy} onPress={save} />
    </>
  );
}

function Refusals<Draft>({ editor, children }: Pick<Props<Draft>, 'editor' | 'children'>): ReactNode {
  const refusals = useStore(editor.form.store, (state) => (state.isValid ? 0 : state.submissionAttempts));
  return <RefusalsContext value={refusals}>{children}</RefusalsContext>;
}

/** An editor's screen: it has Save, shows the first problem at each refusal, and asks before it is left. */
export function EditorPage<Draft>({ editor, title, actions, busy, children }: Props<Draft>): ReactNode {
  return (
    <Page title={title} actions={actions} footer={<SaveFooter editor={editor} busy={busy} />}>
      <LeaveGuard editor={editor} />
      <Refusals editor={editor}>{children}</Refusals>
    </Page>
  );
}
