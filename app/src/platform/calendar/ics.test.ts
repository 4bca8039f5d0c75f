import ICAL from 'ical.js';
import { icsOf } from './ics';

const PLAN = {
  id: 'abc',
  title: 'Appointment',
  startAt: Date.parse('2026-11-19T18:30Z'),
  day: '2026-11-19',
  time: '19:30',
  durationMin: 90,
};

const eventOf = (plan) =>
  new ICAL.Event(ICAL.Component.fromString(icsOf(plan, 0)).getFirstSubcomponent('vevent'));

test('a calendar reads the plan’s instant, length and alarm', () => {
  const event = eventOf(PLAN);
  expect(event.summary).toBe('Appointment');
  expect(event.startDate.toJSDate().getTime()).toBe(PLAN.startAt);
  expect(event.duration.toSeconds()).toBe(90 * 60);
  expect(event.component.getFirstSubcomponent('valarm').getFirstPropertyValue('trigger').toSeconds()).toBe(
    -3600,
  );
});

test('a plan with no time takes its whole day', () => {
  expect(eventOf({ ...PLAN, time: null }).startDate.toString()).toBe('2026-11-19');
});
