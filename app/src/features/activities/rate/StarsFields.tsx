import type { ReactNode } from 'react';
import { View } from 'react-native';
import { includesSex } from '@/domain/activity';
import type { StarsDraft } from '@/domain/ratingDraft';
import type { Kind } from '@/domain/records';
import { StarsField } from '@/ui/Stars';
import type { Problems } from '@/toolkit/useEditor';

export const SCORE_NAMES = {
  overall: 'Overall',
  chemistry: 'Chemistry',
  satisfaction: 'Satisfaction',
} as const;

export const scoresFor = (kind: Kind): (keyof StarsDraft)[] =>
  includesSex(kind) ? ['overall', 'chemistry', 'satisfaction'] : ['overall', 'chemistry'];

interface Props {
  kind: Kind;
  draft: StarsDraft;
  problems: Problems<StarsDraft>;
  change: (changes: Partial<StarsDraft>) => void;
}

export function StarsFields({ kind, draft, problems, change }: Props): ReactNode {
  return (
    <View>
      {scoresFor(kind).map((score) => (
        <StarsField
          key={score}
          label={SCORE_NAMES[score]}
          value={draft[score]}
          problem={problems[score]}
          onChange={(stars) => change({ [score]: stars })}
        />
      ))}
    </View>
  );
}
