import { Refusal } from '@/domain/failure';
import type { Photo } from '@/domain/photos';
import type { Contents, Link, PhotoEntry, PreferenceRow } from '@/journal/merge/contents';
import { activityColumns, contactColumns, ratingColumns, tagColumns } from '@/journal/rows';
import type { Rows } from '@/journal/schema';
import type { Row, SqlValue } from '@/platform/database/driver';
import { TABLES } from './format';
import type { BackupTable, Column } from './format';
import { isCarried } from './preferences';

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

function need(fine: unknown, problem: string): asserts fine {
  if (!fine) throw new Refusal(problem);
}

/**
 * Builds a journal's contents from a backup's rows, given in the format's order of tables. Each passes the checks
 * of any other write, as of its own last edit if that is later than `now`: a new phone's clock may be wrong.
 */
export function collectRows(now: number): { contents: Contents; add(table: BackupTable, row: Row): void } {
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
      const columns = activityColumns(
        { ...row, cancelled: Boolean(row.cancelled) },
        Math.max(now, updatedAt),
      );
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
      // A later release may carry a preference, or a value, that this one has no use for.
      if (isCarried(row)) contents.preferences.push(row);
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
      const columns: Record<string, Column> = TABLES[table];
      for (const name in columns) {
        if (!hasType(row[name], columns[name]!)) throw new Refusal(`Its ${name} is the wrong kind of value.`);
      }
      if ('id' in columns) once(table, row.id as string);
      adders[table](row as never);
    },
  };
}
