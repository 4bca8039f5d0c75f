import { t } from '@lingui/core/macro';
import type { ReactNode } from 'react';
import type { ActivityDraft } from '@/domain/activityDraft';
import type { Editor } from '@/toolkit/editor/useEditor';
import { useDraftField } from '@/toolkit/editor/binding';
import { Group } from '@/ui/Group';
import { ChoiceRow } from '@/ui/Row';

export function CancelledField({ editor }: { editor: Editor<ActivityDraft> }): ReactNode {
  const { value, onChange } = useDraftField(editor, 'cancelled');
  return (
    <Group>
      <ChoiceRow
        role="switch"
        title={t`Cancelled`}
        detail={
          value
            ? t`It counts nowhere. Another day or time brings it back.`
            : t`It will count again once saved.`
        }
        checked={value}
        onPress={() => onChange(!value)}
      />
    </Group>
  );
}
