import { useEffect, useState } from 'react';
import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { checkTagName } from '@/domain/checks';
import { explain, say } from '@/wording/problems';
import { countOf, nameKey } from '@/domain/text';
import { deleteTag, mergeTags, saveTag } from '@/journal/tags';
import type { UsedTag } from '@/journal/tags';
import { Button } from '@/ui/Button';
import { Chip, Chips, Dot } from '@/ui/Chip';
import { useConfirm } from '@/ui/confirm';
import { Field } from '@/ui/Field';
import { Notice } from '@/ui/states';
import { TextField } from '@/ui/TextField';
import { space } from '@/ui/tokens';
import { useUndoable } from '@/toolkit/useAttempt';
import { useJournal } from '@/toolkit/useJournal';
import { ColorField } from './ColorField';

interface Props {
  tag: UsedTag;
  others: UsedTag[];
  onEdited: (unsaved: boolean) => void;
  onDone: () => void;
}

export function TagForm({ tag, others, onEdited, onDone }: Props): ReactNode {
  const journal = useJournal();
  const confirm = useConfirm();
  const undoable = useUndoable();
  const [name, setName] = useState(tag.name);
  const [color, setColor] = useState(tag.color);
  const [tried, setTried] = useState(false);
  const [failure, setFailure] = useState<string | null>(null);
  const [merging, setMerging] = useState(false);
  const uses = countOf(tag.activityCount, 'activity', 'activities');
  const unsaved = name !== tag.name || color !== tag.color;
  useEffect(() => onEdited(unsaved), [onEdited, unsaved]);

  async function mergeInto(kept: UsedTag): Promise<void> {
    const yes = await confirm({
      title: `Merge “${tag.name}” into “${kept.name}”?`,
      message: `“${kept.name}” is a tag already. It will take the place of “${tag.name}” on ${uses}.`,
      action: 'Merge',
    });
    if (!yes) return;
    onDone();
    await undoable('Tags merged', () => mergeTags(journal, kept.id, tag.id));
  }

  async function save(): Promise<void> {
    setTried(true);
    if (checkTagName(name)) return;
    const namesake = others.find((other) => nameKey(other.name) === nameKey(name));
    if (namesake) return mergeInto(namesake);
    await saveTag(journal, { id: tag.id, name, color }, Date.now()).then(onDone, (error: unknown) =>
      setFailure(`Not saved. ${explain(error)}`),
    );
  }

  async function remove(): Promise<void> {
    const message = `It is taken off ${uses}. No activity is deleted.`;
    if (!(await confirm({ title: `Delete “${tag.name}”?`, message, action: 'Delete', destructive: true })))
      return;
    onDone();
    await undoable('Tag deleted', () => deleteTag(journal, tag.id));
  }

  if (merging) {
    return (
      <Field label={`Merge “${tag.name}” into`}>
        <Chips>
          {others.map((other) => (
            <Chip
              key={other.id}
              label={other.name}
              leading={<Dot color={other.color} />}
              onPress={() => mergeInto(other)}
            />
          ))}
        </Chips>
        <Button label="Keep it apart" look="neutral" onPress={() => setMerging(false)} />
      </Field>
    );
  }

  return (
    <>
      <TextField
        label="Name"
        hint={`On ${uses}.`}
        problem={tried ? say(checkTagName(name)) : undefined}
        autoCapitalize="none"
        autoCorrect={false}
        returnKeyType="done"
        value={name}
        onChangeText={setName}
        onSubmitEditing={save}
      />
      <ColorField value={color} onChange={setColor} />
      {failure ? <Notice problem>{failure}</Notice> : null}
      <Button label="Save" onPress={save} />
      <View style={styles.row}>
        {others.length > 0 && (
          <Button label="Merge into…" look="neutral" onPress={() => setMerging(true)} style={styles.half} />
        )}
        <Button label="Delete" look="danger" onPress={remove} style={styles.half} />
      </View>
    </>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', flexWrap: 'wrap', gap: space.md },
  half: { flexGrow: 1, minWidth: '45%' },
});
