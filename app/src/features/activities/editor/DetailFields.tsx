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
import { Input, TextField } from '@/ui/TextField';
import type { Editor } from '@/toolkit/useEditor';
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
  const { draft, problems, change } = editor;
  const places = suggestions.places
    .filter((place) => place !== draft.place && fold(place).includes(fold(draft.place.trim())))
    .slice(0, MOST_PLACES);
  return (
    <Group padded>
      {includesSex(draft.kind) && (
        <Field label="Protection used">
          <Segmented
            label="Protection used"
            options={PROTECTION_OPTIONS}
            value={draft.protection}
            onChange={(protection) => change({ protection })}
          />
        </Field>
      )}
      <Field label="Place" problem={problems.place}>
        <Input
          label="Place"
          wrong={Boolean(problems.place)}
          value={draft.place}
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
      <TextField
        label="Notes"
        multiline
        value={draft.notes}
        problem={problems.notes}
        onChangeText={(notes) => change({ notes })}
      />
      <TagsField editor={editor} tags={suggestions.tags} />
      <TextField
        label="Duration in minutes"
        inputMode="numeric"
        value={draft.duration}
        problem={problems.duration}
        onChangeText={(duration) => change({ duration })}
      />
    </Group>
  );
}
