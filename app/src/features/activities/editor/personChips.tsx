import { t } from '@lingui/core/macro';
import UserX from 'lucide/dist/esm/icons/user-x.mjs';
import { memo, useMemo } from 'react';
import type { ReactNode } from 'react';
import { ALONE } from '@/domain/activityChanges';
import type { ActivityDraft } from '@/domain/activityDraft';
import type { Person } from '@/domain/records';
import { Avatar } from '@/parts/person/Avatar';
import { useDraft } from '@/toolkit/editor/binding';
import type { Editor } from '@/toolkit/editor/useEditor';
import { Chip } from '@/ui/Chip';
import { justMe, someoneElse } from '@/wording/activities';

interface PersonChipProps {
  person: Person;
  detail: string | undefined;
  pressed: boolean;
  onPress: (person: Person) => void;
}

export const PersonChip = memo(function PersonChip({ person, onPress, ...chip }: PersonChipProps): ReactNode {
  const avatar = useMemo(() => <Avatar person={person} size={24} />, [person]);
  return <Chip {...chip} label={person.name} leading={avatar} onPress={() => onPress(person)} />;
});

interface UnnamedProps {
  editor: Editor<ActivityDraft>;
  /** As the activity was stored. One who is taken off can be put back. */
  deletedPeople: string[];
}

/** The ways to say who it was with that name no contact. */
export function UnnamedChips({ editor, deletedPeople }: UnnamedProps): ReactNode {
  const solo = useDraft(editor, (draft) => draft.solo);
  const unnamed = useDraft(editor, (draft) => draft.someoneElse);
  const kept = useDraft(editor, (draft) => draft.deletedPeople);
  const toggleDeleted = (id: string): void =>
    editor.change({
      deletedPeople: kept.includes(id) ? kept.filter((other) => other !== id) : [...kept, id],
      solo: false,
    });
  return (
    <>
      {deletedPeople.map((id) => (
        <Chip
          key={id}
          label={t`Deleted contact`}
          icon={UserX}
          pressed={kept.includes(id)}
          onPress={() => toggleDeleted(id)}
        />
      ))}
      <Chip label={justMe()} pressed={solo} onPress={() => editor.change(solo ? { solo: false } : ALONE)} />
      <Chip
        label={someoneElse()}
        pressed={unnamed}
        onPress={() => editor.change({ someoneElse: !unnamed, solo: false })}
      />
    </>
  );
}
