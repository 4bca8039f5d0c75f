import { BLANK_CONTACT } from '@/domain/records';
import { seeded } from '@/domain/seeded';
import { DAY_MS, dayOf, shiftDay } from '@/domain/time';
import type { Journal } from '../journal';
import { activityColumns, contactColumns, newRow, noteColumns, ratingColumns, testColumns } from '../rows';
import { recounting } from '../summaries/triggers';
import { ensureTags } from '../tagsByName';
import { entriesWith, soloEntries } from './entries';
import type { Life, LifeWords } from './life';

const TWO_YEARS = 730;

/** So that a dinner does not cost 55 yen. */
const UNITS: Record<string, number> = {
  JPY: 100,
  BRL: 3,
  MXN: 10,
  INR: 30,
  KRW: 1000,
  SEK: 10,
  NOK: 10,
  DKK: 7,
};

/** Writes a made-up life that ends today into an empty journal. */
export function fillWithLife(
  journal: Journal,
  life: Life,
  words: LifeWords,
  now: number,
  currency = 'EUR',
): Promise<void> {
  const dice = seeded(7);
  const setting = { dice, words, today: dayOf(now), unit: UNITS[currency] ?? 1 };
  const dayAgo = (days: number): string => shiftDay(setting.today, -days);
  const enteredAt = (daysAgo: number): number => now - daysAgo * DAY_MS;

  const people = life.people.map((person) => ({
    ...person,
    id: dice.id(),
    entries: entriesWith(person, setting),
  }));
  const entries = [
    ...people.flatMap(({ id, entries: theirs }) => theirs.map((entry) => ({ ...entry, contactIds: [id] }))),
    ...soloEntries(life.soloAWeek ?? 0, TWO_YEARS, setting).map((entry) => ({
      ...entry,
      contactIds: [] as string[],
    })),
  ]
    .sort((a, b) => a.startAt - b.startAt)
    .map((entry) => ({ ...entry, id: dice.id(), at: Math.min(now, entry.startAt) }));

  return journal.write((writer) =>
    recounting(writer, async () => {
      const tagIdOf = await ensureTags(
        writer,
        entries.flatMap(({ tagNames }) => tagNames),
        now,
      );
      await writer.create(
        'contacts',
        people.map(({ id, contact, entries: [first] }) => {
          const at = Math.min(now, first?.startAt ?? now);
          return { ...newRow(at, id), ...contactColumns({ ...BLANK_CONTACT, ...contact }, at) };
        }),
      );
      await writer.create(
        'activities',
        entries.map((entry) => ({ ...newRow(entry.at, entry.id), ...activityColumns(entry, entry.at) })),
      );
      await writer.create(
        'ratings',
        entries.flatMap((entry) =>
          entry.rating ? [{ id: dice.id(), ...ratingColumns(entry.rating, entry, entry.at) }] : [],
        ),
      );
      await writer.create(
        'activityPeople',
        entries.flatMap(({ id, contactIds }) =>
          contactIds.map((contactId) => ({ id: dice.id(), activityId: id, contactId })),
        ),
      );
      await writer.create(
        'activityTags',
        entries.flatMap(({ id, tagNames }) =>
          tagNames.map((name) => ({ id: dice.id(), activityId: id, tagId: tagIdOf(name) })),
        ),
      );
      await writer.create(
        'notes',
        people.flatMap(({ id, notes = [] }) =>
          notes.map(([daysAgo, text, flag = null]) => ({
            ...newRow(enteredAt(daysAgo), dice.id()),
            ...noteColumns({ contactId: id, day: dayAgo(daysAgo), text, flag }, enteredAt(daysAgo)),
          })),
        ),
      );
      await writer.create(
        'tests',
        (life.tests ?? []).map(({ daysAgo, ...test }) => ({
          ...newRow(enteredAt(daysAgo), dice.id()),
          ...testColumns({ ...test, day: dayAgo(daysAgo), told: [] }, enteredAt(daysAgo)),
        })),
      );
    }),
  );
}
