import type { ReactNode } from 'react';
import { countOf } from '@/domain/text';
import { dayOf } from '@/domain/time';
import { changesNothing } from '@/journal/merge/summary';
import type { MergeSummary } from '@/journal/merge/summary';
import type { Backup } from '@/transfer/backup/read';
import { formatDay } from '@/ui/dates';
import { Group } from '@/ui/Group';
import { Row } from '@/ui/Row';
import { Notice } from '@/ui/states';
import { Text } from '@/ui/Text';
import { holdings } from './wording';

type Line = [count: number, one: string, many?: string, names?: string[]];

function Lines({ title, footer, lines }: { title: string; footer: string; lines: Line[] }): ReactNode {
  const shown = lines.filter(([count]) => count > 0);
  if (shown.length === 0) return null;
  return (
    <Group title={title} footer={footer}>
      {shown.map(([count, one, many, names]) => (
        <Row key={one} title={countOf(count, one, many)} detail={names?.join(', ')} />
      ))}
    </Group>
  );
}

export function RestorePreview({ backup, summary }: { backup: Backup; summary: MergeSummary }): ReactNode {
  const { activities, contacts, photos } = backup.contents;
  const { newPeople, changedPeople } = summary;
  return (
    <>
      <Text variant="detail" color="muted">
        {`This backup was made on ${formatDay(dayOf(backup.madeAt))}. It holds ${holdings(activities.length, contacts.length, photos.length)}.`}
      </Text>
      {changesNothing(summary) && <Notice>There is nothing new in it for this journal.</Notice>}
      <Lines
        title="To add"
        footer="Anyone or anything deleted since this backup was made comes back."
        lines={[
          [summary.added.activities, 'activity', 'activities'],
          [summary.added.photos, 'photo'],
          [summary.added.tags, 'tag'],
          [newPeople.length, 'person', 'people', newPeople],
        ]}
      />
      <Lines
        title="To update"
        footer="Where a record is both here and in the backup, the later edit stays."
        lines={[
          [summary.changed.activities, 'activity', 'activities'],
          [summary.changed.tags, 'tag'],
          [summary.changed.preferences, 'setting'],
          [changedPeople.length, 'person', 'people', changedPeople],
        ]}
      />
    </>
  );
}
