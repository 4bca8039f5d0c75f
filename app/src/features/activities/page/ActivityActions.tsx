import CalendarCheck from 'lucide-react-native/icons/calendar-check';
import CalendarPlus from 'lucide-react-native/icons/calendar-plus';
import CalendarX from 'lucide-react-native/icons/calendar-x';
import Trash from 'lucide-react-native/icons/trash';
import type { ReactNode } from 'react';
import type { ActivityState } from '@/domain/activity';
import type { Activity } from '@/domain/records';
import { setCancelled } from '@/journal/activities/write';
import { saveFile } from '@/platform/files/saveFile';
import { reminderIcs } from '@/transfer/export/reminderIcs';
import { Group } from '@/ui/Group';
import { Row } from '@/ui/Row';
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
  const addToCalendar = (): unknown =>
    attempt(() =>
      saveFile({
        name: 'appointment.ics',
        type: 'text/calendar',
        bytes: new TextEncoder().encode(reminderIcs(activity, Date.now())),
      }),
    );

  return (
    <Group>
      {state === 'planned' && (
        <Row
          icon={CalendarPlus}
          title="Add to my calendar"
          detail="As “Appointment”, with a reminder and no names"
          trailing={null}
          onPress={addToCalendar}
        />
      )}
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
