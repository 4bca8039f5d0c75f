import { t } from '@lingui/core/macro';
import Plus from 'lucide/dist/esm/icons/plus.mjs';
import { memo, useCallback, useMemo } from 'react';
import type { ReactNode } from 'react';
import type { ActivityDraft } from '@/domain/activityDraft';
import { checkTypedTagName } from '@/domain/checks';
import type { Tag } from '@/domain/records';
import { fold, nameKey } from '@/domain/text';
import { useDraftField } from '@/toolkit/editor/binding';
import type { Editor } from '@/toolkit/editor/useEditor';
import { Chip, Chips, Dot } from '@/ui/Chip';
import { Field } from '@/ui/Field';
import { Input } from '@/ui/TextField';
import { useFirstFew } from '@/ui/useFirstFew';
import { say } from '@/wording/problems';

const MOST_OFFERED = 8;

interface TagChipProps {
  name: string;
  color: string | undefined;
  pressed: boolean;
  onPress: (name: string) => void;
}

const TagChip = memo(function TagChip({ name, color, pressed, onPress }: TagChipProps): ReactNode {
  return (
    <Chip
      label={name}
      leading={color && <Dot color={color} />}
      pressed={pressed}
      onPress={() => onPress(name)}
    />
  );
});

export function TagsField({ editor, tags }: { editor: Editor<ActivityDraft>; tags: Tag[] }): ReactNode {
  const chosen = useDraftField(editor, 'tagNames').value;
  const input = useDraftField(editor, 'typedTag');
  const typed = input.value.trim();
  const problem = typed ? say(checkTypedTagName(typed)) : undefined;

  const byKey = useMemo(() => new Map(tags.map((tag) => [nameKey(tag.name), tag])), [tags]);
  const folded = useMemo(() => tags.map(({ name }) => ({ name, text: fold(name) })), [tags]);
  const wanted = fold(typed);
  const offered = folded.filter(({ text }) => text.includes(wanted)).slice(0, MOST_OFFERED);
  // An import can give one activity hundreds. The one that was just added must be among those shown.
  const [latest, more] = useFirstFew([...chosen].reverse());
  const shown = new Set([...offered.map(({ name }) => name), ...latest.reverse()]);

  const add = useCallback(
    (name: string) => {
      const key = nameKey(name);
      const others = editor.draft().tagNames.filter((other) => nameKey(other) !== key);
      editor.change({ tagNames: [...others, byKey.get(key)?.name ?? name], typedTag: '' });
    },
    [editor, byKey],
  );
  const toggle = useCallback(
    (name: string) => {
      const { tagNames } = editor.draft();
      if (tagNames.includes(name)) editor.change({ tagNames: tagNames.filter((other) => other !== name) });
      else add(name);
    },
    [editor, add],
  );

  return (
    <Field label={t`Tags`} problem={problem}>
      <Input
        label={t`Tags`}
        placeholder={t`Type a tag`}
        autoCapitalize="none"
        returnKeyType="done"
        wrong={Boolean(problem)}
        value={input.value}
        onChangeText={input.onChange}
        onSubmitEditing={() => typed && !problem && add(typed)}
      />
      {(shown.size > 0 || typed !== '') && (
        <Chips>
          {[...shown].map((name) => (
            <TagChip
              key={name}
              name={name}
              color={byKey.get(nameKey(name))?.color}
              pressed={chosen.includes(name)}
              onPress={toggle}
            />
          ))}
          {typed && !problem && !byKey.has(nameKey(typed)) ? (
            <Chip label={t`New tag “${typed}”`} icon={Plus} onPress={() => add(typed)} />
          ) : null}
        </Chips>
      )}
      {more}
    </Field>
  );
}
