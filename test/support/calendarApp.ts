import { device } from './device';

interface CalendarApp {
  /** What the owner answers when iOS 16 asks, and whether they have been asked. */
  allows: boolean;
  asked: boolean;
  /** Whether the owner saves the form. */
  saves: boolean;
  forms: { title: string; startDate: Date; endDate: Date; allDay: boolean; alarms?: object[] }[];
}

const byDevice: Record<string, CalendarApp> = {};

/** The calendar of this test's device. */
export const calendarApp = () =>
  (byDevice[device.folder] ??= { allows: true, asked: false, saves: true, forms: [] });
