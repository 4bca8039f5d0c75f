import { useLocalSearchParams } from 'expo-router';
import type { ReactNode } from 'react';
import { STATUS_NAMES } from '@/domain/people';
import { BLANK_CONTACT, STATUSES } from '@/domain/records';
import { findProfile, isNameTaken } from '@/journal/contacts/read';
import { saveContact } from '@/journal/contacts/write';
import type { ContactEntry } from '@/journal/contacts/write';
import { randomId } from '@/platform/crypto/random';
import { Field } from '@/ui/Field';
import { Group } from '@/ui/Group';
import { Segmented } from '@/ui/Segmented';
import { Notice } from '@/ui/states';
import { TextField } from '@/ui/TextField';
import { Gone } from '@/toolkit/Loaded';
import { LoadedPage, Page } from '@/toolkit/Page';
import { goBack, routes } from '@/toolkit/routes';
import { SaveFooter } from '@/toolkit/SaveFooter';
import { useEditor } from '@/toolkit/useEditor';
import { useJournal } from '@/toolkit/useJournal';
import { useJournalQuery, useJournalSnapshot } from '@/toolkit/useJournalQuery';
import { BirthdayField } from './BirthdayField';
import { checkDraft, draftOf, entryOf } from './contactDraft';
import { PhotosField } from './PhotosField';
import { usePhotoPicking } from './usePhotoPicking';

const STATUS_OPTIONS = STATUSES.map((value) => ({ value, label: STATUS_NAMES[value] }));

type TextName = 'name' | 'nickname' | 'phone' | 'email' | 'howMet' | 'notes';

function ContactEditor({
  title,
  route,
  entry,
}: {
  title: string;
  route: string;
  entry: ContactEntry;
}): ReactNode {
  const journal = useJournal();
  const editor = useEditor({
    route,
    initial: draftOf(entry),
    check: checkDraft,
    save: (draft) => saveContact(journal, entryOf(draft), Date.now()),
    onSaved: goBack,
  });
  const { draft, problems, change } = editor;
  const picking = usePhotoPicking(editor);
  const { data: nameTaken } = useJournalQuery(isNameTaken, [draft.name, draft.id]);

  const text = (
    name: TextName,
  ): { value: string; problem?: string; onChangeText: (text: string) => void } => ({
    value: draft[name],
    problem: problems[name],
    onChangeText: (value) => change({ [name]: value }),
  });

  return (
    <Page
      title={title}
      footer={<SaveFooter editor={{ ...editor, saving: editor.saving || picking.preparing }} />}
    >
      <Group padded>
        <TextField
          label="Name"
          {...text('name')}
          autoCapitalize="words"
          autoCorrect={false}
          autoFocus={!draft.name}
        />
        {nameTaken && (
          <Notice>
            Someone with this name is already in the journal. You can still save, and a nickname or a photo
            will tell them apart.
          </Notice>
        )}
        <TextField label="Nickname" {...text('nickname')} autoCorrect={false} />
        <PhotosField ids={draft.photoIds} onChange={(photoIds) => change({ photoIds })} picking={picking} />
      </Group>
      <Group padded>
        <TextField label="Phone" {...text('phone')} inputMode="tel" />
        <TextField
          label="E-mail"
          {...text('email')}
          inputMode="email"
          autoCapitalize="none"
          autoCorrect={false}
        />
      </Group>
      <Group padded>
        <BirthdayField
          value={draft.birthday}
          problem={problems.birthday}
          onChange={(birthday) => change({ birthday })}
        />
        <TextField label="How you met" {...text('howMet')} />
        <Field label="Status">
          <Segmented
            label="Status"
            options={STATUS_OPTIONS}
            value={draft.status}
            onChange={(status) => change({ status })}
          />
        </Field>
        <TextField label="Notes" {...text('notes')} multiline />
      </Group>
    </Page>
  );
}

export function ContactEditorScreen(): ReactNode {
  const { id } = useLocalSearchParams<{ id?: string }>();
  const route = routes.contactEditor(id);
  const title = id ? 'Edit contact' : 'New contact';
  const query = useJournalSnapshot<ContactEntry | null>(async (reader, now) =>
    id ? findProfile(reader, id, now) : { ...BLANK_CONTACT, id: randomId(), photoIds: [] },
  );
  return (
    <LoadedPage query={query}>
      {(entry) =>
        entry ? <ContactEditor title={title} route={route} entry={entry} /> : <Gone draftRoute={route} />
      }
    </LoadedPage>
  );
}
