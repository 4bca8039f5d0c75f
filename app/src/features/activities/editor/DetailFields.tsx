import MapPin from 'lucide-react-native/icons/map-pin';
import type { ReactNode } from 'react';
import { includesSex } from '@/domain/activity';
import type { ActivityDraft } from '@/domain/activityDraft';
import { PROTECTIONS } from '@/domain/records';
import { fold } from '@/domain/text';
import type { Suggestions } from '@/journal/activities/suggestions';
import { Chip, Chips } from '@/ui/Chip';
import { Field } from '@/ui/Field';
import { Group } from '@/ui/Group';
import { Segmented } from '@/ui/Segmented';
import { Input } from '@/ui/TextField';
import { DraftText, useDraft, useDraftField } from '@/toolkit/editor/binding';
import type { Editor } from '@/toolkit/editor/useEditor';
import { ANSWER_NAMES } from '@/parts/activity/wording';
import { TagsField } from './TagsField';

const PROTECTION_OPTIONS = PROTECTIONS.map((value) => ({ value, label: ANSWER_NAMES[value] }));
const MOST_PLACES = 4;

export function DetailFields({
  editor,
  suggestions,
}: {
  editor: Editor<ActivityDraft>;
  suggestions: Suggestions;
}): ReactNode {
  const { change } = editor;
  const typed = useDraftField(editor, 'place');
  const protection = useDraftField(editor, 'protection');
  const kind = useDraft(editor, (draft) => draft.kind);
  const places = suggestions.places
    .filter((place) => place !== typed.value && fold(place).includes(fold(typed.value.trim())))
    .slice(0, MOST_PLACES);
  return (
    <Group padded>
      {includesSex(kind) && (
        <Field label="Protection used">
          <Segmented
            label="Protection used"
            options={PROTECTION_OPTIONS}
            value={protection.value}
            onChange={protection.onChange}
          />
        </Field>
      )}
      <Field label="Place" problem={typed.problem}>
        <Input
          label="Place"
          wrong={Boolean(typed.problem)}
          value={typed.value}
          onChangeText={(place) => change({ place })}
        />
        {places.length > 0 && (
          <Chips>
            {places.map((place) => (
              <Chip key={place} label={place} icon={MapPin} onPress={() => change({ place })} />
            ))}
          </Chips>
        )}
      </Field>
      <DraftText editor={editor} name="notes" label="Notes" multiline />
      <TagsField editor={editor} tags={suggestions.tags} />
      <DraftText editor={editor} name="duration" label="Duration in minutes" inputMode="numeric" />
    </Group>
  );
}
