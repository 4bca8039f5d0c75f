import type { ReactNode } from 'react';
import { View } from 'react-native';
import { includesSex } from '@/domain/activity';
import type { StarsDraft } from '@/domain/ratingDraft';
import type { Kind } from '@/domain/records';
import { StarsField } from '@/ui/Stars';
import { DraftField } from '@/toolkit/editor/binding';
import type { Editor } from '@/toolkit/editor/useEditor';

export const SCORE_NAMES = {
  overall: 'Overall',
  chemistry: 'Chemistry',
  satisfaction: 'Satisfaction',
} as const;

export const scoresFor = (kind: Kind): (keyof StarsDraft)[] =>
  includesSex(kind) ? ['overall', 'chemistry', 'satisfaction'] : ['overall', 'chemistry'];

export function StarsFields({ kind, editor }: { kind: Kind; editor: Editor<StarsDraft> }): ReactNode {
  return (
    <View>
      {scoresFor(kind).map((score) => (
        <DraftField key={score} editor={editor} name={score}>
          {(field) => <StarsField label={SCORE_NAMES[score]} {...field} />}
        </DraftField>
      ))}
    </View>
  );
}
