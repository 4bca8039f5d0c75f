import { t } from '@lingui/core/macro';
import { useState } from 'react';
import type { ReactNode } from 'react';
import { StyleSheet } from 'react-native';
import * as v from 'valibot';
import { checkText } from '@/domain/checks';
import { setPreference } from '@/journal/preferences';
import { Button } from '@/ui/Button';
import { Group } from '@/ui/Group';
import { DraftText } from '@/toolkit/editor/binding';
import { EditorPage } from '@/toolkit/editor/EditorPage';
import { useEditor } from '@/toolkit/editor/useEditor';
import { goBack, routes } from '@/toolkit/routes';
import { useMessage, usualMessage } from './message';

const MESSAGE_DRAFT = v.object({ message: v.string() });

export function MessageEditorScreen(): ReactNode {
  const [initial] = useState({ message: useMessage() });
  const editor = useEditor({
    route: routes.messageEditor,
    initial,
    schema: MESSAGE_DRAFT,
    check: ({ message }) => ({ message: checkText(message, 'note') }),
    // The usual one is not stored, so that it follows the app's language.
    save: ({ message }, journal) =>
      setPreference(
        journal,
        'tellMessage',
        message === usualMessage() ? null : message.trim() || null,
        Date.now(),
      ),
    onSaved: goBack,
  });
  return (
    <EditorPage editor={editor} title={t`Your message`}>
      <Group padded>
        <DraftText editor={editor} name="message" label={t`Message`} multiline style={styles.box} />
        <Button
          look="plain"
          label={t`Use the suggested wording`}
          onPress={() => editor.change({ message: usualMessage() })}
        />
      </Group>
    </EditorPage>
  );
}

const styles = StyleSheet.create({ box: { minHeight: 180 } });
