import { t } from '@lingui/core/macro';
import type { ReactNode } from 'react';
import type { ActivityDraft } from '@/domain/activityDraft';
import type { Editor } from '@/toolkit/editor/useEditor';
import { KINDS } from '@/domain/records';
import { KindDot } from '@/parts/activity/kinds';
import { useDraftField } from '@/toolkit/editor/binding';
import { Segmented } from '@/ui/Segmented';
import { kindName } from '@/wording/activities';

const SHAPES = Object.fromEntries(KINDS.map((kind) => [kind, <KindDot key={kind} kind={kind} size={12} />]));

export function KindField({ editor }: { editor: Editor<ActivityDraft> }): ReactNode {
  const { value, onChange } = useDraftField(editor, 'kind');
  const options = KINDS.map((kind) => ({
    value: kind,
    label: kind === 'both' ? t({ message: 'Both', comment: 'A date and sex' }) : kindName(kind),
    leading: SHAPES[kind],
  }));
  return (
    <Segmented
      label={t({ message: 'Type', context: 'kind of activity' })}
      options={options}
      value={value}
      onChange={onChange}
    />
  );
}
