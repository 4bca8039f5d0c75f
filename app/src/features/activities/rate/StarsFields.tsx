import type { ReactNode } from 'react';
import type { Score, StarsDraft } from '@/domain/ratingDraft';
import { DraftField } from '@/toolkit/editor/binding';
import type { Editor } from '@/toolkit/editor/useEditor';
import { Box } from '@/ui/elements';
import { StarsField } from '@/ui/Stars';
import { scoreName } from '@/wording/activities';

export function StarsFields({ editor, scores }: { editor: Editor<StarsDraft>; scores: Score[] }): ReactNode {
  return (
    <Box>
      {scores.map((score) => (
        <DraftField key={score} editor={editor} name={score}>
          {(field) => <StarsField label={scoreName(score)} {...field} />}
        </DraftField>
      ))}
    </Box>
  );
}
