import { t } from '@lingui/core/macro';
import Repeat from 'lucide/dist/esm/icons/repeat.mjs';
import type { ReactNode } from 'react';
import { againLike, repeatedOf, toRepeat } from '@/domain/activityChanges';
import type { Repeatable } from '@/domain/activityChanges';
import type { ActivityDraft } from '@/domain/activityDraft';
import { joined } from '@/parts/activity/wording';
import { useDraft } from '@/toolkit/editor/binding';
import type { Editor } from '@/toolkit/editor/useEditor';
import { Chip } from '@/ui/Chip';
import { Box } from '@/ui/elements';
import { kindName, whoOf } from '@/wording/activities';

// Its words follow the draft, and nothing below it may move under a thumb when they do.
const OWN_LINE = { width: '100%', flexDirection: 'row' } as const;

function inWords({ kind, place, protection }: ReturnType<typeof repeatedOf>): string {
  return joined(
    kindName(kind),
    place,
    protection && (protection === 'yes' ? t`Protection used` : t`No protection`),
  );
}

/** Repeats the last activity, or the last of the type and person that the owner chose, and says first what it will fill in. */
export function AgainChip({
  editor,
  repeatable,
}: {
  editor: Editor<ActivityDraft>;
  repeatable: Repeatable;
}): ReactNode {
  const last = useDraft(editor, (draft) => toRepeat(repeatable, draft));
  const detail = useDraft(editor, (draft) => inWords(repeatedOf(last, draft.place)));
  const names = whoOf({ people: last.people });
  return (
    <Box style={OWN_LINE}>
      <Chip
        stacked
        label={t`Again with ${names}`}
        detail={detail}
        icon={Repeat}
        onPress={() => editor.change(againLike(last, editor.draft()))}
      />
    </Box>
  );
}
