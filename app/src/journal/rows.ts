import { includesSex, isPlanned } from '@/domain/activity';
import { Refusal, refuseIf } from '@/domain/failure';
import { checkFields, needsOf } from '@/domain/fields';
import type { Fields, ValuesOf } from '@/domain/fields';
import { checkActivity, CONTACT } from '@/domain/records';
import type {
  ActivityValues,
  ContactValues,
  NoteValues,
  RatingValues,
  Tag,
  TestValues,
} from '@/domain/records';
import { fold, nameKey } from '@/domain/text';
import { localStartOf } from '@/domain/time';
import { randomId } from '@/platform/crypto/random';
import { TABLES, toStored } from './tables';
import type { ImportMarks, Rows, Stamps, Stored, Table, Values } from './tables';

// From values to checked columns. Every write builds its rows here, so none can skip a check or a derived column.

/** The columns that an edit sets. A new row also needs `newRow`'s. */
type Columns<T extends Table> = Omit<Rows[T], 'id' | 'createdAt' | keyof ImportMarks>;

export function searchTextOf<T extends Table>(table: T, values: Values<T>): string {
  const fields: Fields = TABLES[table].values;
  const given = values as ValuesOf<Fields>;
  const lines: string[] = [];
  const { searched: all } = needsOf(fields);
  for (let at = 0; at < all.length; at++) {
    const { name, blank, searched } = all[at]!;
    const text = given[name] === blank ? '' : searched(given[name]).trim();
    // Each by itself, so that an accent in one does not send a long note the slow way.
    if (text) lines.push(fold(text));
  }
  // A contact's first line is what they are called, by which their activities are found too.
  if (fields === CONTACT) {
    const names = lines.splice(0, (given.nickname as string).trim() ? 2 : 1);
    lines.unshift(names.join('\t').replaceAll('\n', ' '));
  }
  return lines.join('\n');
}

type WithText<T extends Table> = Stored<Values<T>> & { searchText: string };

// Columns are set by name where rows come by the thousand. `Object.assign` is slow, and makes a wide row a table.

function stored<T extends Table>(table: T, values: Values<T>): WithText<T> {
  const row = toStored<(typeof TABLES)[T]['values']>(TABLES[table].values, values) as WithText<T>;
  (row as { searchText: string }).searchText = searchTextOf(table, values);
  return row;
}

function checked<T extends Table>(table: T, values: Values<T>): WithText<T> {
  refuseIf(checkFields<(typeof TABLES)[T]['values']>(TABLES[table].values, values));
  return stored(table, values);
}

export function newRow(
  now: number,
  id = randomId(),
): { id: string } & Pick<Stamps, 'createdAt'> & ImportMarks {
  return { id, createdAt: now, importId: null, fingerprint: null };
}

export const contactColumns = (contact: ContactValues, now: number): Columns<'contacts'> => ({
  ...checked('contacts', contact),
  nameKey: nameKey(contact.name),
  updatedAt: now,
});

export function activityColumns(activity: ActivityValues, now: number): Columns<'activities'> {
  refuseIf(checkActivity(activity, now));
  const isStray =
    !includesSex(activity.kind) && (activity.protection !== null || activity.methods.length > 0);
  const kept = isStray ? { ...activity, protection: null, methods: [] } : activity;
  const columns = stored('activities', kept) as Columns<'activities'>;
  columns.localStart = localStartOf(activity);
  columns.updatedAt = now;
  return columns;
}

export function ratingColumns(
  rating: RatingValues,
  activity: Pick<Rows['activities'], 'id' | 'kind' | 'startAt'>,
  now: number,
): Columns<'ratings'> {
  const columns = checked('ratings', rating) as Columns<'ratings'>;
  if (isPlanned(activity, now)) throw new Refusal({ code: 'ratedTooEarly' });
  if (!includesSex(activity.kind)) columns.satisfaction = null;
  columns.activityId = activity.id;
  columns.ratedAt = now;
  return columns;
}

export const tagColumns = (tag: Omit<Tag, 'id'>, now: number): Columns<'tags'> => ({
  ...checked('tags', tag),
  nameKey: nameKey(tag.name),
  updatedAt: now,
});

export const noteColumns = (note: NoteValues, now: number): Columns<'notes'> => ({
  ...checked('notes', note),
  updatedAt: now,
});

export const testColumns = (test: TestValues, now: number): Columns<'tests'> => ({
  ...checked('tests', test),
  updatedAt: now,
});
