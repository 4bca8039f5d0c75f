import { t } from '@lingui/core/macro';
import CalendarCheck from 'lucide/dist/esm/icons/calendar-check.mjs';
import CalendarX from 'lucide/dist/esm/icons/calendar-x.mjs';
import Trash from 'lucide/dist/esm/icons/trash.mjs';
import type { ReactNode } from 'react';
import type { ActivityState } from '@/domain/activity';
import type { Activity } from '@/domain/records';
import { setCancelled } from '@/journal/activities/write';
import type { Undo } from '@/journal/journal';
import { AddToCalendarRow } from '@/toolkit/AddToCalendarRow';
import { useAttempt, useUndoable } from '@/toolkit/useAttempt';
import { useJournal } from '@/toolkit/useJournal';
import { Group } from '@/ui/Group';
import { Row } from '@/ui/Row';
import { useDeleteActivity } from '../useDeleteActivity';
import { TellAFriend } from './TellAFriend';

export function ActivityActions({
  activity,
  state,
}: {
  activity: Activity;
  state: ActivityState;
}): ReactNode {
  const journal = useJournal();
  const attempt = useAttempt();
  const undoable = useUndoable();
  const deleteActivity = useDeleteActivity(activity.id);
  const cancel = (cancelled: boolean) => (): Promise<Undo> =>
    setCancelled(journal, activity.id, cancelled, Date.now());

  return (
    <Group>
      {state === 'planned' && <TellAFriend activity={activity} />}
      {state === 'planned' && <AddToCalendarRow event={activity} />}
      {state === 'planned' && (
        <Row
          icon={CalendarX}
          title={t`Call it off`}
          trailing={null}
          onPress={() => undoable(t`Called off`, cancel(true))}
        />
      )}
      {state === 'cancelled' && (
        <Row
          icon={CalendarCheck}
          title={t`Not cancelled after all`}
          trailing={null}
          onPress={() => attempt(cancel(false))}
        />
      )}
      <Row icon={Trash} title={t`Delete`} color="danger" trailing={null} onPress={deleteActivity} />
    </Group>
  );
}
