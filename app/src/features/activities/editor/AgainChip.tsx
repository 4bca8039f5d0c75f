import { t } from '@lingui/core/macro';
import Repeat from 'lucide-react-native/icons/repeat';
import type { ReactNode } from 'react';
import { againLike, repeatedOf, toRepeat } from '@/domain/activityChanges';
import type { ActivityDraft } from '@/domain/activityDraft';
import type { Activity } from '@/domain/records';
import { joined } from '@/parts/activity/wording';
import { useDraft } from '@/toolkit/editor/binding';
import type { Editor } from '@/toolkit/editor/useEditor';
import { Chip } from '@/ui/Chip';
import { kindName, whoOf } from '@/wording/activities';

function inWords({ kind, place, protection }: ReturnType<typeof repeatedOf>): string {
  return joined(
    kindName(kind),
    place,
    protection && (protection === 'yes' ? t`Protection used` : t`No protection`),
  );
}

/** Repeats the last activity, or the last of the type that the owner chose, and says first what it will fill in. */
export function AgainChip({
  editor,
  repeatable,
}: {
  editor: Editor<ActivityDraft>;
  repeatable: Activity[];
}): ReactNode {
  const last = useDraft(editor, ({ kind }) => toRepeat(repeatable, kind));
  const detail = useDraft(editor, (draft) => inWords(repeatedOf(last, draft.place)));
  const names = whoOf({ people: last.people });
  return (
    <Chip
      label={t`Again with ${names}`}
      detail={detail}
      icon={Repeat}
      onPress={() => editor.change(againLike(last, editor.draft()))}
    />
  );
}
