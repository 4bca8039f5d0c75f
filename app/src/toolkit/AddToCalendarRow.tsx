import { t } from '@lingui/core/macro';
import CalendarPlus from 'lucide/dist/esm/icons/calendar-plus.mjs';
import type { ReactNode } from 'react';
import { addToCalendar, SETS_ALARM } from '@/platform/calendar/calendar';
import type { CalendarEvent } from '@/platform/calendar/event';
import { Row } from '@/ui/Row';
import { useToast } from '@/ui/toast';
import { explain } from '@/wording/problems';
import { useHandOff } from './useHandOff';

/** Puts a day or a time in the owner's own calendar, under a title that gives nothing away. */
export function AddToCalendarRow({ event }: { event: Omit<CalendarEvent, 'title'> }): ReactNode {
  const toast = useToast();
  const handOff = useHandOff();
  const title = t({ message: 'Appointment', comment: 'The neutral title of a calendar event' });

  async function add(): Promise<void> {
    try {
      const { id, startAt, day, time, durationMin } = event;
      const outcome = await addToCalendar({ id, title, startAt, day, time, durationMin });
      if (outcome === 'added') toast({ message: t`Added to your calendar.` });
      if (outcome === 'downloaded')
        toast({ message: t`Open the downloaded file to add it to your calendar.` });
    } catch (error) {
      const why = explain(error);
      toast({ message: t`The calendar did not open. ${why}` });
    }
  }

  return (
    <Row
      icon={CalendarPlus}
      title={t`Add to my calendar`}
      detail={SETS_ALARM ? t`As “${title}”, with a reminder and no names` : t`As “${title}”, with no names`}
      trailing={null}
      onPress={() => handOff(add)}
    />
  );
}
