import CalendarDays from 'lucide-react-native/icons/calendar-days';
import { useState } from 'react';
import type { ReactNode } from 'react';
import { EmptyState } from '@/ui/states';
import { Gone } from '../../shell/Loaded';
import { Page } from '../../shell/Page';
import { useJournal } from '../../shell/useJournal';
import { selection } from '../selection';
import { Timeline } from '../Timeline';

export function SelectionScreen(): ReactNode {
  const [chosen] = useState(selection.take(useJournal()));
  if (!chosen) return <Gone />;
  return (
    <Page title={chosen.title} scroll={false}>
      <Timeline
        filter={chosen.filter}
        empty={<EmptyState icon={CalendarDays} title="No activities here" />}
      />
    </Page>
  );
}
