import { Refusal } from '@/domain/failure';
import type { Photo } from '@/domain/photos';
import { ACTIVITY, TEST } from '@/domain/records';
import { isDay } from '@/domain/time';
import { firstTestId } from '@/journal/health/firstTest';
import type { Contents, PreferenceRow } from '@/journal/merge/contents';
import { isUsable, TRAVELLING_PREFERENCES } from '@/journal/preferences';
import {
  activityColumns,
  contactColumns,
  newRow,
  noteColumns,
  ratingColumns,
  tagColumns,
  testColumns,
} from '@/journal/rows';
import { fromStored } from '@/journal/tables';
import type { Rows } from '@/journal/tables';
import type { Row } from '@/platform/database/driver';
import { BACKUP_TABLES, columnsIn, referencesOf } from './format';
import type { BackupTable } from './format';
import { shapeCheckOf } from './rowChecks';

type Item<T extends BackupTable> = Contents[T][number];

/** The first format kept only the day of the last test, as a preference. */
function firstTestIn({ name, value, updatedAt }: PreferenceRow): Rows['tests'][] {
  const day = value.slice(1, -1);
  if (name !== 'lastTestDay' || !isDay(day)) return [];
  const columns = testColumns({ day, results: [], told: [], note: '' }, updatedAt);
  return [{ ...newRow(updatedAt, firstTestId(day)), ...columns }];
}

// An id ends up in a route.
const ID = /^[^\s/?#&%]{1,64}$/;

/**
 * Builds a journal's contents from a backup's rows, given in the format's order of tables. Each passes the checks
 * of any other write, as of its own last edit if that is later than `now`: a new phone's clock may be wrong.
 */
export function collectRows(
  version: number,
  now: number,
): { contents: Contents; adderFor(table: BackupTable): (row: Row) => void } {
  const contents = Object.fromEntries(BACKUP_TABLES.map((table) => [table, []])) as unknown as Contents;
  const seen = new Map(BACKUP_TABLES.map((table) => [table, new Map<unknown, { id: string }>()]));
  const rated = new Set<Rows['activities']>();

  /** Each gives a row with its derived columns, or nothing for one that is passed over. */
  const builders: { [T in BackupTable]: (row: Item<T>) => Item<T> | undefined } = {
    contacts: (row) => Object.assign(row, contactColumns(row, row.updatedAt)),
    tags: (row) => Object.assign(row, tagColumns(row, row.updatedAt)),
    notes: (row) => Object.assign(row, noteColumns(row, row.updatedAt)),
    tests: (row) => Object.assign(row, testColumns(fromStored(TEST, row), row.updatedAt)),
    activities(row) {
      const { updatedAt } = row;
      Object.assign(row, activityColumns(fromStored(ACTIVITY, row), Math.max(now, updatedAt)));
      row.updatedAt = updatedAt;
      return row;
    },
    ratings(row) {
      const { ratedAt, activityId } = row;
      const activity = seen.get('activities')!.get(activityId) as Rows['activities'];
      if (rated.has(activity)) throw new Refusal({ code: 'repeatedRow' });
      rated.add(activity);
      Object.assign(row, ratingColumns(row, activity, Math.max(now, ratedAt, activity.updatedAt)));
      row.ratedAt = ratedAt;
      return row;
    },
    activityPeople: (row) => row,
    activityTags: (row) => row,
    absorbed: (row) => row,
    preferences(row) {
      if (version === 1) contents.tests.push(...firstTestIn(row));
      return TRAVELLING_PREFERENCES.includes(row.name) && isUsable(row) ? row : undefined;
    },
    photos(row) {
      const { id, contactId, sortOrder, createdAt, thumbnail, image } = row as typeof row &
        Record<keyof Photo, number>;
      if (thumbnail === 0 || image === 0) throw new Refusal({ code: 'noPicture' });
      return { id, contactId, sortOrder, createdAt, size: image };
    },
  };

  function adderFor(table: BackupTable): (row: Row) => void {
    const checkShape = shapeCheckOf(table, version);
    const references = referencesOf(table).map(([column, other]) => ({ column, known: seen.get(other)! }));
    const ids = 'id' in columnsIn(table, version) ? seen.get(table) : undefined;
    const [build, rows] = [
      builders[table] as (row: object) => object | undefined,
      contents[table] as object[],
    ];
    return (row) => {
      checkShape(row);
      if (ids && !ID.test(row.id as string)) throw new Refusal({ code: 'notAnId' });
      if (ids?.has(row.id)) throw new Refusal({ code: 'repeatedRow' });
      for (let at = 0; at < references.length; at++) {
        const { column, known } = references[at]!;
        const record = known.get(row[column]);
        if (!record) throw new Refusal({ code: 'missingRecord' });
        // The record's own text takes no more memory, and the merge's maps know it at a glance.
        row[column] = record.id;
      }
      const built = build(row);
      if (!built) return;
      ids?.set(row.id, built as { id: string });
      rows.push(built);
    };
  }

  return { contents, adderFor };
}
