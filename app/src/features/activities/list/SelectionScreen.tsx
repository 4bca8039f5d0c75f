import { t } from '@lingui/core/macro';
import CalendarDays from 'lucide/dist/esm/icons/calendar-days.mjs';
import { useState } from 'react';
import type { ReactNode } from 'react';
import { EmptyState } from '@/ui/states';
import { Gone } from '@/toolkit/Loaded';
import { Page } from '@/toolkit/Page';
import { useJournal } from '@/toolkit/useJournal';
import { selection } from '@/parts/activity/selection';
import { Timeline } from '@/parts/activity/Timeline';

export function SelectionScreen(): ReactNode {
  const [chosen] = useState(selection.take(useJournal()));
  if (!chosen) return <Gone />;
  return (
    <Page title={chosen.title} scroll={false}>
      <Timeline
        filter={chosen.filter}
        empty={<EmptyState icon={CalendarDays} title={t`No activities here`} />}
      />
    </Page>
  );
}
