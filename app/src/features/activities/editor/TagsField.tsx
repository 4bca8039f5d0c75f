import Plus from 'lucide-react-native/icons/plus';
import type { ReactNode } from 'react';
import type { ActivityDraft } from '@/domain/activityDraft';
import { checkTagName } from '@/domain/checks';
import type { Tag } from '@/domain/records';
import { fold, nameKey } from '@/domain/text';
import { Chip, Chips, Dot } from '@/ui/Chip';
import { Field } from '@/ui/Field';
import { Input } from '@/ui/TextField';
import { useDraftField } from '@/toolkit/editor/binding';
import type { Editor } from '@/toolkit/editor/useEditor';
import { say } from '@/wording/problems';

const MOST_OFFERED = 8;

export function TagsField({ editor, tags }: { editor: Editor<ActivityDraft>; tags: Tag[] }): ReactNode {
  const tagNames = useDraftField(editor, 'tagNames').value;
  const typedTag = useDraftField(editor, 'typedTag').value;
  const typed = typedTag.trim();
  const problem = typed ? checkTagName(typed) : undefined;
  const existing = (name: string): Tag | undefined => tags.find((tag) => nameKey(tag.name) === nameKey(name));
  const offered = tags.filter(({ name }) => fold(name).includes(fold(typed))).slice(0, MOST_OFFERED);
  const shown = new Set([...offered.map(({ name }) => name), ...tagNames]);

  function add(name: string): void {
    const others = tagNames.filter((other) => nameKey(other) !== nameKey(name));
    editor.change({ tagNames: [...others, existing(name)?.name ?? name], typedTag: '' });
  }

  return (
    <Field label="Tags" problem={say(problem)}>
      <Input
        label="Tags"
        placeholder="Type a tag"
        autoCapitalize="none"
        returnKeyType="done"
        wrong={Boolean(problem)}
        value={typedTag}
        onChangeText={(text) => editor.change({ typedTag: text })}
        onSubmitEditing={() => typed && !problem && add(typed)}
      />
      <Chips>
        {[...shown].map((name) => {
          const chosen = tagNames.includes(name);
          const color = existing(name)?.color;
          return (
            <Chip
              key={name}
              label={name}
              leading={color && <Dot color={color} />}
              pressed={chosen}
              onPress={() =>
                chosen ? editor.change({ tagNames: tagNames.filter((other) => other !== name) }) : add(name)
              }
            />
          );
        })}
        {typed && !problem && !existing(typed) ? (
          <Chip label={`New tag “${typed}”`} icon={Plus} onPress={() => add(typed)} />
        ) : null}
      </Chips>
    </Field>
  );
}
