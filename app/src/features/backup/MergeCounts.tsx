import { t } from '@lingui/core/macro';
import { memo } from 'react';
import type { ReactNode } from 'react';
import type { Counted, MergeSummary } from '@/journal/merge/summary';
import { Group } from '@/ui/Group';
import { Row } from '@/ui/Row';
import { withCommas } from '@/wording/lists';
import { COUNT_WORDS, COUNTED } from './counts';

const rowsOf = (counts: Record<Counted, number>, people: string[]): ReactNode[] =>
  COUNTED.filter((table) => counts[table] > 0).map((table) => (
    <Row
      key={table}
      title={COUNT_WORDS[table](counts[table])}
      detail={table === 'contacts' ? withCommas(people) : undefined}
    />
  ));

/** It may name a thousand people, so it is not drawn again for each step of progress. */
export const MergeCounts = memo(function MergeCounts({ summary }: { summary: MergeSummary }): ReactNode {
  const added = rowsOf(summary.added, summary.newPeople);
  const changed = rowsOf(summary.changed, summary.changedPeople);
  const merged = summary.mergedPeople.map(({ name, into }, index) => (
    <Row
      key={index}
      title={name === into ? t`${name} stays one person` : t`${name} is merged into ${into}`}
    />
  ));
  return (
    <>
      {added.length > 0 && (
        <Group
          title={t`To add`}
          footer={t`Anyone or anything deleted since this backup was made comes back.`}
        >
          {added}
        </Group>
      )}
      {changed.length + merged.length > 0 && (
        <Group title={t`To update`} footer={t`These were changed later in the backup than here.`}>
          {changed}
          {merged}
        </Group>
      )}
    </>
  );
});
