import * as v from 'valibot';
import { blankOf, mapFields } from '@/domain/fields';
import { ACTIVITY } from '@/domain/records';
import { isUsable, TRAVELLING_PREFERENCES } from '@/journal/preferences';
import { fromStored, toStored } from '@/journal/tables';
import { Refusal } from '@/domain/failure';
import type { Photo } from '@/domain/photos';
import type { Contents, Link, PhotoEntry, PreferenceRow } from '@/journal/merge/contents';
import { activityColumns, contactColumns, ratingColumns, tagColumns } from '@/journal/rows';
import type { Rows } from '@/journal/tables';
import type { Row, SqlValue } from '@/platform/database/driver';
import { columnsIn, fieldsOf, TABLE_NAMES } from './format';
import type { BackupTable, Column } from './format';

interface Stored extends Rows {
  photos: PhotoEntry & Photo;
  preferences: PreferenceRow;
}

const hasType = (value: SqlValue | undefined, type: Column): boolean =>
  value === null
    ? type.endsWith('?')
    : type === 'blob'
      ? ArrayBuffer.isView(value)
      : typeof value === (type.startsWith('text') ? 'string' : 'number');

interface Layout {
  columns: Record<string, Column>;
  /** What stands in for the columns that came after the file's version. */
  blanks: object;
  lists: Record<string, v.GenericSchema | undefined>;
}

function layoutOf(table: BackupTable, version: number): Layout {
  const fields = fieldsOf(table);
  return {
    columns: columnsIn(table, version),
    blanks: toStored(fields, blankOf(fields)),
    lists: mapFields(fields, ({ column, shape }) =>
      column === 'json' ? v.pipe(v.string(), v.parseJson(), shape) : undefined,
    ),
  };
}

function need(fine: unknown, problem: string): asserts fine {
  if (!fine) throw new Refusal(problem);
}

/**
 * Builds a journal's contents from a backup's rows, given in the format's order of tables. Each passes the checks
 * of any other write, as of its own last edit if that is later than `now`: a new phone's clock may be wrong.
 */
export function collectRows(
  version: number,
  now: number,
): { contents: Contents; add(table: BackupTable, row: Row): void } {
  const contents: Contents = {
    contacts: [],
    tags: [],
    activities: [],
    ratings: [],
    activityPeople: [],
    activityTags: [],
    preferences: [],
    photos: [],
  };
  const activities = new Map<string, Rows['activities']>();
  const seen = new Set<string>();
  const layouts = new Map(TABLE_NAMES.map((table) => [table, layoutOf(table, version)]));

  function once(kind: string, id: string): void {
    // An id ends up in a route.
    need(/^[^\s/?#&%]{1,64}$/.test(id), 'Its id is not a valid one.');
    need(!seen.has(`${kind} ${id}`), 'It repeats an earlier row.');
    seen.add(`${kind} ${id}`);
  }

  function link(activityId: string, table: 'contacts' | 'tags', targetId: string): Link {
    need(
      activities.has(activityId) && seen.has(`${table} ${targetId}`),
      'It links to a record that is missing.',
    );
    return { activityId, targetId };
  }

  const adders: { [T in BackupTable]: (row: Stored[T]) => void } = {
    contacts: (row) => contents.contacts.push({ ...row, ...contactColumns(row, row.updatedAt) }),
    tags: (row) => contents.tags.push({ ...row, ...tagColumns(row, row.updatedAt) }),
    activities(row) {
      const { updatedAt } = row;
      const columns = activityColumns(fromStored(ACTIVITY, row), Math.max(now, updatedAt));
      const activity = { ...row, ...columns, updatedAt };
      activities.set(row.id, activity);
      contents.activities.push(activity);
    },
    ratings(row) {
      const { ratedAt } = row;
      const activity = activities.get(row.activityId);
      need(activity, 'Its activity is missing.');
      once('rated', activity.id);
      const columns = ratingColumns(row, activity, Math.max(now, ratedAt, activity.updatedAt));
      contents.ratings.push({ id: row.id, ...columns, ratedAt });
    },
    activityPeople: (row) => contents.activityPeople.push(link(row.activityId, 'contacts', row.contactId)),
    activityTags: (row) => contents.activityTags.push(link(row.activityId, 'tags', row.tagId)),
    preferences(row) {
      if (TRAVELLING_PREFERENCES.includes(row.name) && isUsable(row)) contents.preferences.push(row);
    },
    photos({ id, contactId, sortOrder, createdAt, thumbnail, image }) {
      need(seen.has(`contacts ${contactId}`), 'Its contact is missing.');
      need(thumbnail.length > 0 && image.length > 0, 'It holds no picture.');
      contents.photos.push({ id, contactId, sortOrder, createdAt });
    },
  };

  return {
    contents,
    add(table, row) {
      const { columns, blanks, lists } = layouts.get(table)!;
      for (const name in columns) {
        const isList = !lists[name] || v.is(lists[name], row[name]);
        if (!hasType(row[name], columns[name]!) || !isList)
          throw new Refusal(`Its ${name} is the wrong kind of value.`);
      }
      if ('id' in columns) once(table, row.id as string);
      adders[table]({ ...blanks, ...row } as never);
    },
  };
}
