import CalendarPlus from 'lucide-react-native/icons/calendar-plus';
import type { ReactNode } from 'react';
import { EmptyState } from '@/ui/states';
import { TabPage } from '../shell/TabPage';

export function ActivitiesScreen(): ReactNode {
  return (
    <TabPage title="Activities">
      <EmptyState icon={CalendarPlus} title="No activities yet – add your first" />
    </TabPage>
  );
}
