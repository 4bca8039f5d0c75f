import { t } from '@lingui/core/macro';
import Plus from 'lucide/dist/esm/icons/plus.mjs';
import { useState } from 'react';
import type { ReactNode } from 'react';
import { withMethodToggled } from '@/domain/activityChanges';
import type { ActivityDraft } from '@/domain/activityDraft';
import { checkTypedName } from '@/domain/checks';
import { METHODS } from '@/domain/health';
import { withMethod } from '@/domain/methods';
import { nameKey } from '@/domain/text';
import { readUsedMethods } from '@/journal/activities/usedMethods';
import { useDraft, useDraftField } from '@/toolkit/editor/binding';
import type { Editor } from '@/toolkit/editor/useEditor';
import { useJournalLookup } from '@/toolkit/useJournalQuery';
import { Chip, Chips } from '@/ui/Chip';
import { Box } from '@/ui/elements';
import { TextField } from '@/ui/TextField';
import { space } from '@/ui/tokens';
import { methodName } from '@/wording/health';
import { say } from '@/wording/problems';

// With the chip for the others, they fill one line.
const AT_FIRST = 2;

const SPACED = { gap: space.sm };

function OwnMethod({ editor, offered }: { editor: Editor<ActivityDraft>; offered: string[] }): ReactNode {
  const { value, onChange } = useDraftField(editor, 'typedMethod');
  const problem = value.trim() ? say(checkTypedName(value)) : undefined;

  function add(): void {
    if (problem) return;
    const known = offered.find((method) => nameKey(methodName(method)) === nameKey(value));
    editor.change({ methods: withMethod(editor.draft().methods, known ?? value), typedMethod: '' });
  }

  return (
    <TextField
      label={t`Another method`}
      returnKeyType="done"
      value={value}
      problem={problem}
      onChangeText={onChange}
      onSubmitEditing={add}
    />
  );
}

/** Offers first what was last used with the chosen people. Nothing is chosen for the owner. */
export function MethodsField({ editor }: { editor: Editor<ActivityDraft> }): ReactNode {
  const chosen = useDraft(editor, (draft) => draft.methods);
  const ids = useDraft(editor, (draft) => draft.people).map(({ id }) => id);
  const { withThem = [], lately = [] } = useJournalLookup(readUsedMethods, [ids]).data ?? {};
  const [unfolded, setUnfolded] = useState(editor.draft().typedMethod !== '');
  const all = [...new Set([...withThem, ...lately, ...METHODS])];
  const offered = unfolded ? all : all.slice(0, Math.max(AT_FIRST, withThem.length));

  return (
    <Box style={SPACED} role="group" aria-label={t({ message: 'Methods', context: 'of protection' })}>
      <Chips>
        {[...new Set([...offered, ...chosen])].map((method) => (
          <Chip
            key={method}
            label={methodName(method)}
            pressed={chosen.includes(method)}
            onPress={() => editor.change(withMethodToggled(editor.draft(), method))}
          />
        ))}
        {!unfolded && (
          <Chip label={t`More`} aria-label={t`More methods`} icon={Plus} onPress={() => setUnfolded(true)} />
        )}
      </Chips>
      {unfolded && <OwnMethod editor={editor} offered={all} />}
    </Box>
  );
}
