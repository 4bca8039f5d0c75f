import { plural, t } from '@lingui/core/macro';
import { useEffect, useState } from 'react';
import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { checkTypedTagName } from '@/domain/checks';
import { explain, say } from '@/wording/problems';
import { nameKey } from '@/domain/text';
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
  const { name: tagName, activityCount } = tag;
  const unsaved = name !== tag.name || color !== tag.color;
  useEffect(() => onEdited(unsaved), [onEdited, unsaved]);

  async function mergeInto(kept: UsedTag): Promise<void> {
    const keptName = kept.name;
    const yes = await confirm({
      title: t`Merge “${tagName}” into “${keptName}”?`,
      message: plural(activityCount, {
        one: `“${keptName}” is a tag already. It will take the place of “${tagName}” on # activity.`,
        other: `“${keptName}” is a tag already. It will take the place of “${tagName}” on # activities.`,
      }),
      action: t`Merge`,
    });
    if (!yes) return;
    onDone();
    await undoable(t`Tags merged`, () => mergeTags(journal, kept.id, tag.id));
  }

  async function save(): Promise<void> {
    setTried(true);
    if (checkTypedTagName(name)) return;
    const namesake = others.find((other) => nameKey(other.name) === nameKey(name));
    if (namesake) return mergeInto(namesake);
    await saveTag(journal, { id: tag.id, name, color }, Date.now()).then(onDone, (error: unknown) => {
      const cause = explain(error);
      setFailure(t`Not saved. ${cause}`);
    });
  }

  async function remove(): Promise<void> {
    const message = plural(activityCount, {
      one: 'It is taken off # activity. No activity is deleted.',
      other: 'It is taken off # activities. No activity is deleted.',
    });
    if (!(await confirm({ title: t`Delete “${tagName}”?`, message, action: t`Delete`, destructive: true })))
      return;
    onDone();
    await undoable(t`Tag deleted`, () => deleteTag(journal, tag.id));
  }

  if (merging) {
    return (
      <Field label={t`Merge “${tagName}” into`}>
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
        <Button label={t`Keep it apart`} look="neutral" onPress={() => setMerging(false)} />
      </Field>
    );
  }

  return (
    <>
      <TextField
        label={t`Name`}
        hint={plural(activityCount, { one: 'On # activity.', other: 'On # activities.' })}
        problem={tried ? say(checkTypedTagName(name)) : undefined}
        autoCapitalize="none"
        autoCorrect={false}
        returnKeyType="done"
        value={name}
        onChangeText={setName}
        onSubmitEditing={save}
      />
      <ColorField value={color} onChange={setColor} />
      {failure ? <Notice problem>{failure}</Notice> : null}
      <Button label={t`Save`} onPress={save} />
      <View style={styles.row}>
        {others.length > 0 && (
          <Button
            label={t`Merge into…`}
            look="neutral"
            onPress={() => setMerging(true)}
            style={styles.half}
          />
        )}
        <Button label={t`Delete`} look="danger" onPress={remove} style={styles.half} />
      </View>
    </>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', flexWrap: 'wrap', gap: space.md },
  half: { flexGrow: 1, minWidth: '45%' },
});
