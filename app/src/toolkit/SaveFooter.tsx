import type { ReactNode } from 'react';
import { Button } from '@/ui/Button';
import { Notice } from '@/ui/states';
import type { Editor } from './useEditor';

export function SaveFooter({
  editor,
}: {
  editor: Pick<Editor<object>, 'save' | 'saving' | 'failure'>;
}): ReactNode {
  return (
    <>
      {editor.failure ? <Notice problem>{editor.failure}</Notice> : null}
      <Button label="Save" busy={editor.saving} onPress={editor.save} />
    </>
  );
}
