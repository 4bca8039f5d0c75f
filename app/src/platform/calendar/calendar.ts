import { createEventInCalendarAsync, requestCalendarPermissionsAsync } from 'expo-calendar/legacy';
import { Platform } from 'react-native';
import { Refusal } from '@/domain/failure';
import { wallOf } from '@/domain/time';
import { deviceZone } from '@/domain/zones';
import { duringSystemScreen } from '../systemScreens/systemScreens';
import { alarmHoursOf, endOf } from './event';
import type { CalendarEvent, CalendarOutcome } from './event';

/** Android's form takes no alarm, and uses the calendar's own. */
export const SETS_ALARM = Platform.OS === 'ios';

const needsPermission = (): boolean => Platform.OS === 'ios' && parseInt(Platform.Version, 10) < 17;

function spanOf(event: CalendarEvent): { startDate: Date; endDate: Date; allDay: boolean } {
  if (event.time)
    return { startDate: new Date(event.startAt), endDate: new Date(endOf(event)), allDay: false };
  // Some calendars read a whole day in UTC and others in the device's zone. This instant is on that day in both.
  const noon = wallOf(event.day, '12:00');
  const date = new Date(noon - deviceZone(noon) / 2);
  return { startDate: date, endDate: date, allDay: true };
}

/** Opens the system's own form for a new event. The app never reads or writes a calendar itself. */
export const addToCalendar = (event: CalendarEvent): Promise<CalendarOutcome> =>
  duringSystemScreen(async () => {
    if (needsPermission() && !(await requestCalendarPermissionsAsync()).granted)
      throw new Refusal({ code: 'calendarDenied' });
    const { action } = await createEventInCalendarAsync(
      { title: event.title, ...spanOf(event), alarms: [{ relativeOffset: alarmHoursOf(event) * 60 }] },
      // In a task of its own, Android's form would report back as it opens.
      { startNewActivityTask: false },
    );
    if (Platform.OS === 'android') return 'unknown';
    return action === 'saved' ? 'added' : 'notAdded';
  });
