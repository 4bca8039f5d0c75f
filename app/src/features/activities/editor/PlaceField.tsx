import { t } from '@lingui/core/macro';
import MapPin from 'lucide/dist/esm/icons/map-pin.mjs';
import { memo } from 'react';
import type { ReactNode } from 'react';
import type { ActivityDraft } from '@/domain/activityDraft';
import { fold } from '@/domain/text';
import { useDraftField } from '@/toolkit/editor/binding';
import type { Editor } from '@/toolkit/editor/useEditor';
import { Chip, Chips } from '@/ui/Chip';
import { Field } from '@/ui/Field';
import { Input } from '@/ui/TextField';

const MOST_OFFERED = 4;

const PlaceChip = memo(function PlaceChip({
  editor,
  place,
}: {
  editor: Editor<ActivityDraft>;
  place: string;
}): ReactNode {
  return <Chip label={place} icon={MapPin} onPress={() => editor.change({ place })} />;
});

export function PlaceField({
  editor,
  places,
}: {
  editor: Editor<ActivityDraft>;
  places: string[];
}): ReactNode {
  const { value, problem, onChange } = useDraftField(editor, 'place');
  const wanted = fold(value.trim());
  const offered = places
    .filter((place) => place !== value && fold(place).includes(wanted))
    .slice(0, MOST_OFFERED);
  const label = t({ message: 'Place', comment: 'Where an activity is' });
  return (
    <Field label={label} problem={problem}>
      <Input label={label} wrong={Boolean(problem)} value={value} onChangeText={onChange} />
      {offered.length > 0 && (
        <Chips>
          {offered.map((place) => (
            <PlaceChip key={place} editor={editor} place={place} />
          ))}
        </Chips>
      )}
    </Field>
  );
}
