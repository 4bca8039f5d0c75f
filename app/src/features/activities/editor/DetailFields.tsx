import { t } from '@lingui/core/macro';
import { Fragment } from 'react';
import type { ReactNode } from 'react';
import type { DetailName } from '@/domain/activity';
import type { ActivityDraft } from '@/domain/activityDraft';
import type { Suggestions } from '@/journal/activities/suggestions';
import { AmountField } from '@/parts/money/AmountField';
import { DraftField, DraftText } from '@/toolkit/editor/binding';
import type { Editor } from '@/toolkit/editor/useEditor';
import { Group } from '@/ui/Group';
import { Later } from '@/ui/Later';
import { PlaceField } from './PlaceField';
import { TagsField } from './TagsField';

interface Props {
  editor: Editor<ActivityDraft>;
  suggestions: Suggestions;
}

/** All that may be left empty. */
export function DetailFields({ editor, suggestions }: Props): ReactNode {
  const inputs: Record<'place' | 'notes' | DetailName, ReactNode> = {
    place: <PlaceField editor={editor} places={suggestions.places} />,
    notes: <DraftText editor={editor} name="notes" label={t`Notes`} multiline />,
    durationMin: (
      <DraftText editor={editor} name="durationMin" label={t`Duration in minutes`} inputMode="numeric" />
    ),
    cost: (
      <DraftField editor={editor} name="cost">
        {(cost) => <AmountField label={t`Cost`} {...cost} />}
      </DraftField>
    ),
  };
  return (
    <Group padded>
      <TagsField editor={editor} tags={suggestions.tags} />
      <Later>
        {Object.entries(inputs).map(([name, input]) => (
          <Fragment key={name}>{input}</Fragment>
        ))}
      </Later>
    </Group>
  );
}
