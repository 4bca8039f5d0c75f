import { Platform } from 'react-native';
import { calendarApp } from '../../support/calendarApp';

/** Android's manifest lacks the permission, so asking for it is refused. */
export async function requestCalendarPermissionsAsync() {
  calendarApp().asked = true;
  return { granted: Platform.OS === 'ios' && calendarApp().allows };
}

export async function createEventInCalendarAsync({ alarms, ...event }) {
  const { allows, asked, saves, forms } = calendarApp();
  if (Platform.OS === 'android') {
    forms.push(event as never);
    return { action: 'done' };
  }
  if (parseInt(String(Platform.Version), 10) < 17 && !(asked && allows))
    throw new Error('CALENDAR permission is required to do this operation');
  forms.push({ ...event, alarms } as never);
  return { action: saves ? 'saved' : 'canceled' };
}
