import type { Day } from '@/domain/records';
import type { PeopleOrder } from '@/domain/people';
import type { Weekday } from '@/domain/time';
import type { Chart } from '@/domain/trends/trends';
import type { Journal } from './journal';
import type { Reader, Writer } from './store/access';

export interface Preferences {
  /** Null follows the device's region. */
  weekStartsOn: Weekday | null;
  appearance: 'system' | 'light' | 'dark';
  foldedCharts: Chart[];
  /** In the compatibility ranking. */
  hideEnded: boolean;
  lastTestDay: Day | null;
  peopleOrder: PeopleOrder;
  lastBackupAt: number | null;
  reminderDismissedAt: number | null;
}

const DEFAULTS: Preferences = {
  weekStartsOn: null,
  appearance: 'system',
  foldedCharts: [],
  hideEnded: false,
  lastTestDay: null,
  peopleOrder: 'lastSeen',
  lastBackupAt: null,
  reminderDismissedAt: null,
};

export async function readPreferences(reader: Pick<Reader, 'all'>): Promise<Preferences> {
  const rows = await reader.all<{ name: string; value: string }>('select name, value from preferences');
  return { ...DEFAULTS, ...Object.fromEntries(rows.map(({ name, value }) => [name, JSON.parse(value)])) };
}

export function writePreference<Name extends keyof Preferences>(
  writer: Writer,
  name: Name,
  value: Preferences[Name],
  now: number,
): Promise<void> {
  return writer.run([
    ['insert or replace into preferences values (?, ?, ?)', [[name, JSON.stringify(value), now]]],
  ]);
}

export function setPreference<Name extends keyof Preferences>(
  journal: Journal,
  name: Name,
  value: Preferences[Name],
  now: number,
): Promise<void> {
  return journal.write((writer) => writePreference(writer, name, value, now));
}
