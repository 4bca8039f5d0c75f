import { t } from '@lingui/core/macro';
import type { ReactNode } from 'react';
import { Box } from '@/ui/elements';
import { canBeRated, hasStars } from '@/domain/activityDraft';
import type { ActivityDraft } from '@/domain/activityDraft';
import type { Editor } from '@/toolkit/editor/useEditor';
import { scoresFor } from '@/domain/ratingDraft';
import type { Activity } from '@/domain/records';
import { useDraft } from '@/toolkit/editor/binding';
import { useNow } from '@/toolkit/useNow';
import { Button } from '@/ui/Button';
import { StarsFields } from '../rate/StarsFields';

const NO_STARS = { overall: null, chemistry: null, satisfaction: null };

function ClearStars({ editor }: { editor: Editor<ActivityDraft> }): ReactNode {
  if (!useDraft(editor, hasStars)) return null;
  return <Button label={t`Clear stars`} look="plain" onPress={() => editor.change(NO_STARS)} />;
}

export function RatingFields({
  editor,
  stored,
}: {
  editor: Editor<ActivityDraft>;
  stored: Activity | null;
}): ReactNode {
  const now = useNow();
  const count = useDraft(editor, (draft) => (canBeRated(draft, stored, now) ? scoresFor(draft).length : 0));
  if (count === 0) return null;
  return (
    <Box>
      <StarsFields editor={editor} scores={scoresFor(editor.draft())} />
      <ClearStars editor={editor} />
    </Box>
  );
}
