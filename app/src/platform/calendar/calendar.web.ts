import { download } from '../files/download.web';
import type { CalendarEvent, CalendarOutcome } from './event';
import { icsOf } from './ics';

export const SETS_ALARM = true;

export async function addToCalendar(event: CalendarEvent): Promise<CalendarOutcome> {
  download(icsOf(event, Date.now()), 'appointment.ics', 'text/calendar');
  return 'downloaded';
}
