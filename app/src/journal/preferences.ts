import sql from 'sql-template-tag';
import * as v from 'valibot';
import { LANGUAGES } from '@/domain/languages';
import { LOOK_BACK, USUAL_LOOK_BACK } from '@/domain/clinic/lookBack';
import { TEST_INTERVALS } from '@/domain/clinic/tests';
import { CURRENCY_CODE } from '@/domain/money';
import { PEOPLE_ORDERS } from '@/domain/people';
import { CHARTS } from '@/domain/trends/totals';
import type { Journal } from './journal';
import type { Reader, Writer } from './store/access';

interface Preference<T> {
  shape: v.GenericSchema<T>;
  blank: T;
  /** Whether a backup carries it to another device. */
  travels: boolean;
}

const travelling = <T>(shape: v.GenericSchema<T>, blank: NoInfer<T>): Preference<T> => ({
  shape,
  blank,
  travels: true,
});
const staying = <T>(shape: v.GenericSchema<T>, blank: NoInfer<T>): Preference<T> => ({
  shape,
  blank,
  travels: false,
});

const PREFERENCES = {
  /** Null follows the device's region. */
  weekStartsOn: travelling(v.nullable(v.picklist([0, 1, 2, 3, 4, 5, 6])), null),
  /** Of every amount. Null follows the device's region, until the first is entered. */
  currency: travelling(v.nullable(v.pipe(v.string(), v.regex(CURRENCY_CODE))), null),
  /** Null follows the device. */
  language: travelling(v.nullable(v.picklist(LANGUAGES)), null),
  appearance: travelling(v.picklist(['system', 'light', 'dark']), 'system'),
  foldedCharts: travelling(v.array(v.picklist(CHARTS)), []),
  /** In the compatibility ranking. */
  hideEnded: travelling(v.boolean(), false),
  hideRanking: travelling(v.boolean(), false),
  /** Months from one test to the next. */
  testInterval: travelling(v.nullable(v.picklist(TEST_INTERVALS)), null),
  clinicLookBack: travelling(LOOK_BACK, USUAL_LOOK_BACK),
  tellLookBack: travelling(LOOK_BACK, USUAL_LOOK_BACK),
  /** For partners, after a positive result. Null is the suggested wording. */
  tellMessage: travelling(v.nullable(v.string()), null),
  peopleOrder: travelling(v.picklist(PEOPLE_ORDERS), 'next'),
  passphraseDeclined: staying(v.boolean(), false),
  evictionWarningSeen: staying(v.boolean(), false),
  /** Lists and the calendar leave out notes, tags, places, photos and the kind of activity. */
  discreet: staying(v.boolean(), false),
  /** Kept at the owner's wish, so that a backup takes the PIN alone. */
  backupPassphrase: staying(v.nullable(v.string()), null),
  lastBackupAt: staying(v.nullable(v.number()), null),
  reminderDismissedAt: staying(v.nullable(v.number()), null),
};

export type Preferences = { [Name in keyof typeof PREFERENCES]: (typeof PREFERENCES)[Name]['blank'] };

const DECLARED = new Map<string, Preference<unknown>>(Object.entries(PREFERENCES));

export const TRAVELLING_PREFERENCES = [...DECLARED]
  .filter(([, { travels }]) => travels)
  .map(([name]) => name);

interface StoredPreference {
  name: string;
  /** JSON. */
  value: string;
}

/** A later release may have a preference, or a value, that this one has no use for. */
export function isUsable({ name, value }: StoredPreference): boolean {
  const shape = DECLARED.get(name)?.shape;
  return shape !== undefined && v.is(v.pipe(v.string(), v.parseJson(), shape), value);
}

export async function readPreferences(reader: Pick<Reader, 'all'>): Promise<Preferences> {
  const rows = await reader.all<StoredPreference>('select name, value from preferences');
  return Object.fromEntries([
    ...[...DECLARED].map(([name, { blank }]) => [name, blank]),
    ...rows.filter(isUsable).map(({ name, value }) => [name, JSON.parse(value)]),
  ]);
}

export function writePreference<Name extends keyof Preferences>(
  writer: Writer,
  name: Name,
  value: Preferences[Name],
  now: number,
): Promise<void> {
  return writer.execute(
    sql`insert or replace into preferences values (${name}, ${JSON.stringify(value)}, ${now})`,
  );
}

/**
 * From the first amount on, a move to another region must not rename the currency. Nobody chose this one, so it is dated
 * before any choice, and gives way to one in a backup.
 */
export async function settleCurrency(writer: Writer, code: string): Promise<void> {
  if ((await readPreferences(writer)).currency === null) await writePreference(writer, 'currency', code, 0);
}

export function setPreference<Name extends keyof Preferences>(
  journal: Journal,
  name: Name,
  value: Preferences[Name],
  now: number,
): Promise<void> {
  return journal.write((writer) => writePreference(writer, name, value, now));
}
