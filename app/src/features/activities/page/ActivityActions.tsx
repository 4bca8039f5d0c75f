import CalendarCheck from 'lucide-react-native/icons/calendar-check';
import CalendarX from 'lucide-react-native/icons/calendar-x';
import Trash from 'lucide-react-native/icons/trash';
import type { ReactNode } from 'react';
import type { ActivityState } from '@/domain/activity';
import type { Activity } from '@/domain/records';
import { setCancelled } from '@/journal/activities/write';
import { Group } from '@/ui/Group';
import { Row } from '@/ui/Row';
import { AddToCalendarRow } from '@/toolkit/AddToCalendarRow';
import { useAttempt } from '@/toolkit/useAttempt';
import { useJournal } from '@/toolkit/useJournal';
import { useDeleteActivity } from '../useDeleteActivity';

export function ActivityActions({
  activity,
  state,
}: {
  activity: Activity;
  state: ActivityState;
}): ReactNode {
  const journal = useJournal();
  const attempt = useAttempt();
  const deleteActivity = useDeleteActivity(activity.id);
  const cancel = (cancelled: boolean): unknown =>
    attempt(() => setCancelled(journal, activity.id, cancelled, Date.now()));

  return (
    <Group>
      {state === 'planned' && <AddToCalendarRow event={activity} />}
      {state === 'planned' && (
        <Row icon={CalendarX} title="Call it off" trailing={null} onPress={() => cancel(true)} />
      )}
      {state === 'cancelled' && (
        <Row
          icon={CalendarCheck}
          title="Not cancelled after all"
          trailing={null}
          onPress={() => cancel(false)}
        />
      )}
      <Row icon={Trash} title="Delete" color="danger" trailing={null} onPress={deleteActivity} />
    </Group>
  );
}
