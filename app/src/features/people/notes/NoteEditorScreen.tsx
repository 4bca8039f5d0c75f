import { t } from '@lingui/core/macro';
import { useLocalSearchParams } from 'expo-router';
import Trash from 'lucide/dist/esm/icons/trash.mjs';
import type { ReactNode } from 'react';
import { blankOf } from '@/domain/fields';
import { FLAGS, NOTE } from '@/domain/records';
import type { Flag, Note } from '@/domain/records';
import { dayOf } from '@/domain/time';
import { findNote } from '@/journal/notes/read';
import { deleteNote, saveNote } from '@/journal/notes/write';
import type { Reader } from '@/journal/store/access';
import { FLAG_LOOKS, flagName } from '@/parts/person/flags';
import { randomId } from '@/platform/crypto/random';
import { DraftField, DraftText } from '@/toolkit/editor/binding';
import type { Bound } from '@/toolkit/editor/binding';
import { EditorPage } from '@/toolkit/editor/EditorPage';
import { useEditor } from '@/toolkit/editor/useEditor';
import { Gone } from '@/toolkit/Loaded';
import { LoadedPage } from '@/toolkit/Page';
import { goBack, routes } from '@/toolkit/routes';
import type { EditorRoute } from '@/toolkit/routes';
import { useUndoable } from '@/toolkit/useAttempt';
import { useJournal } from '@/toolkit/useJournal';
import { useJournalSnapshot } from '@/toolkit/useJournalQuery';
import { IconButton } from '@/ui/Button';
import { Chip, Chips } from '@/ui/Chip';
import { Field } from '@/ui/Field';
import { Group } from '@/ui/Group';
import { Icon } from '@/ui/Icon';
import { WhenInput } from '@/ui/WhenInput';
import { checkNoteDraft, NOTE_DRAFT } from './noteDraft';

interface Start {
  note: Note;
  name: string;
  isNew: boolean;
}

function FlagChips({ value, onChange }: Bound<Flag | null>): ReactNode {
  return (
    <Chips>
      {FLAGS.map((flag) => (
        <Chip
          key={flag}
          label={flagName(flag)}
          leading={<Icon {...FLAG_LOOKS[flag]} size={16} />}
          pressed={flag === value}
          onPress={() => onChange(flag === value ? null : flag)}
        />
      ))}
    </Chips>
  );
}

function NoteEditor({ route, note, name, isNew }: Start & { route: EditorRoute }): ReactNode {
  const journal = useJournal();
  const undoable = useUndoable();
  const editor = useEditor({
    route,
    initial: note,
    schema: NOTE_DRAFT,
    check: (draft) => checkNoteDraft(draft, dayOf(Date.now())),
    save: (draft, saving) => saveNote(saving, { ...draft, text: draft.text.trim() }, Date.now()),
    onSaved: goBack,
  });

  async function remove(): Promise<void> {
    if (await undoable(t`Note deleted`, () => deleteNote(journal, note.id))) editor.leave(goBack);
  }

  return (
    <EditorPage
      editor={editor}
      title={isNew ? t`New note` : t`Edit note`}
      actions={!isNew && <IconButton label={t`Delete`} icon={Trash} onPress={remove} />}
    >
      <Group title={name} padded>
        <DraftText
          editor={editor}
          name="text"
          label={t({ message: 'Note', context: 'noun: a line about a person' })}
          placeholder={t`Something to remember`}
          multiline
          autoFocus={isNew}
        />
        <DraftField editor={editor} name="flag">
          {(field) => <FlagChips {...field} />}
        </DraftField>
        <DraftField editor={editor} name="day">
          {({ value, problem, onChange }) => (
            <Field label={t`Day`} problem={problem}>
              <WhenInput
                mode="date"
                label={t`Day`}
                value={value}
                wrong={Boolean(problem)}
                onChange={onChange}
              />
            </Field>
          )}
        </DraftField>
      </Group>
    </EditorPage>
  );
}

async function readStart(
  reader: Reader,
  { id, card = '' }: { id?: string; card?: string },
  now: number,
): Promise<Start | null> {
  const note = id
    ? await findNote(reader, id)
    : { ...blankOf(NOTE), id: randomId(), contactId: card, day: dayOf(now) };
  const [person] = note ? await reader.select('contacts', { id: note.contactId }) : [];
  return note && person ? { note, name: person.name, isNew: !id } : null;
}

export function NoteEditorScreen(): ReactNode {
  const { id, card } = useLocalSearchParams<{ id?: string; card?: string }>();
  const route = routes.noteEditor({ id, card });
  const query = useJournalSnapshot((reader, now) => readStart(reader, { id, card }, now));
  return (
    <LoadedPage query={query}>
      {(start) => (start ? <NoteEditor route={route} {...start} /> : <Gone draftRoute={route} />)}
    </LoadedPage>
  );
}
