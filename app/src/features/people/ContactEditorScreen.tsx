import { t } from '@lingui/core/macro';
import { useLocalSearchParams } from 'expo-router';
import type { ReactNode } from 'react';
import { BLANK_CONTACT } from '@/domain/records';
import { findProfile, isNameTaken } from '@/journal/contacts/read';
import { saveContact } from '@/journal/contacts/write';
import type { ContactEntry } from '@/journal/contacts/write';
import { loadPhoto } from '@/parts/person/usePhoto';
import { randomId } from '@/platform/crypto/random';
import { Field } from '@/ui/Field';
import { Group } from '@/ui/Group';
import { Later } from '@/ui/Later';
import { Segmented } from '@/ui/Segmented';
import { Notice } from '@/ui/states';
import { DraftField, DraftText, useDraft } from '@/toolkit/editor/binding';
import { EditorPage } from '@/toolkit/editor/EditorPage';
import { useEditor } from '@/toolkit/editor/useEditor';
import type { Editor } from '@/toolkit/editor/useEditor';
import { Gone } from '@/toolkit/Loaded';
import { LoadedPage } from '@/toolkit/Page';
import { goBack, routes } from '@/toolkit/routes';
import type { EditorRoute } from '@/toolkit/routes';
import { useJournalQuery, useJournalSnapshot } from '@/toolkit/useJournalQuery';
import { BirthdayField } from './BirthdayField';
import { checkDraft, CONTACT_DRAFT, draftOf, entryOf } from './contactDraft';
import type { ContactDraft } from './contactDraft';
import { PhotosField } from './PhotosField';
import { statusOptions } from '@/parts/person/statusOptions';
import { usePhotoPicking } from './usePhotoPicking';

function NameTaken({ editor }: { editor: Editor<ContactDraft> }): ReactNode {
  const name = useDraft(editor, (draft) => draft.name);
  const { data: taken } = useJournalQuery(isNameTaken, [name, editor.draft().id], { keepPrevious: true });
  return (
    taken && (
      <Notice>{t`Someone with this name is already in the journal. You can still save, and a nickname or a photo will tell them apart.`}</Notice>
    )
  );
}

function ContactEditor({
  title,
  route,
  entry,
}: {
  title: string;
  route: EditorRoute;
  entry: ContactEntry;
}): ReactNode {
  const editor = useEditor({
    route,
    initial: draftOf(entry),
    schema: CONTACT_DRAFT,
    check: checkDraft,
    save: (draft, journal) => saveContact(journal, entryOf(draft), Date.now()),
    onSaved: goBack,
  });
  const picking = usePhotoPicking(editor);

  return (
    <EditorPage editor={editor} title={title} busy={picking.preparing}>
      <Group padded>
        <DraftText
          editor={editor}
          name="name"
          label={t`Name`}
          autoCapitalize="words"
          autoCorrect={false}
          autoFocus={!editor.draft().name}
        />
        <NameTaken editor={editor} />
        <DraftText editor={editor} name="nickname" label={t`Nickname`} autoCorrect={false} />
        <DraftField editor={editor} name="photoIds">
          {({ value, onChange }) => <PhotosField ids={value} onChange={onChange} picking={picking} />}
        </DraftField>
      </Group>
      <Group padded>
        <DraftText
          editor={editor}
          name="phone"
          label={t({ message: 'Phone', context: 'noun: a phone number' })}
          inputMode="tel"
        />
        <DraftText
          editor={editor}
          name="email"
          label={t({ message: 'E-mail', context: 'noun: an address' })}
          inputMode="email"
          autoCapitalize="none"
          autoCorrect={false}
        />
      </Group>
      <Group padded>
        <DraftField editor={editor} name="birthday">
          {(field) => <BirthdayField {...field} />}
        </DraftField>
        <Later>
          <DraftText editor={editor} name="howMet" label={t`How you met`} />
          <Field label={t`Status`}>
            <DraftField editor={editor} name="status">
              {(field) => <Segmented label={t`Status`} options={statusOptions()} {...field} />}
            </DraftField>
          </Field>
          <DraftText editor={editor} name="notes" label={t`Notes`} multiline />
        </Later>
      </Group>
    </EditorPage>
  );
}

export function ContactEditorScreen(): ReactNode {
  const { id } = useLocalSearchParams<{ id?: string }>();
  const route = routes.contactEditor(id);
  const title = id ? t`Edit contact` : t`New contact`;
  const query = useJournalSnapshot<ContactEntry | null>(async (reader, now, cache) => {
    if (!id) return { ...BLANK_CONTACT, id: randomId(), photoIds: [] };
    const profile = await findProfile(reader, id, now);
    await Promise.all(
      profile?.photoIds.map((photoId) => loadPhoto(reader, cache, photoId, 'thumbnail')) ?? [],
    );
    return profile;
  });
  return (
    <LoadedPage query={query}>
      {(entry) =>
        entry ? <ContactEditor title={title} route={route} entry={entry} /> : <Gone draftRoute={route} />
      }
    </LoadedPage>
  );
}
