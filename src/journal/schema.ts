import { appSchema, tableSchema } from '@nozbe/watermelondb/Schema';
import type { ColumnSchema, ColumnType, TableSchema } from '@nozbe/watermelondb/Schema';
import { schemaMigrations, unsafeExecuteSql } from '@nozbe/watermelondb/Schema/migrations';
import type { ActivityValues, ContactValues, RatingValues, Tag } from '@/domain/records';
import { SUMMARIES } from './summaries/triggers';

export interface Stamps {
  createdAt: number;
  updatedAt: number;
}

/** Which import brought a record, and from which source row. Both are null for one made in the app. */
export interface Origin {
  importId: string | null;
  fingerprint: string | null;
}

interface Stored {
  id: string;
  /** The record's own text, folded for search. */
  searchText: string;
}

export interface Rows {
  contacts: Stored & ContactValues & Stamps & Origin & { nameKey: string };
  activities: Stored & ActivityValues & Stamps & Origin & { localStart: string };
  ratings: Stored & RatingValues & { activityId: string; ratedAt: number };
  tags: Stored & Tag & Stamps & { nameKey: string; importId: string | null };
  activityPeople: { id: string; activityId: string; contactId: string };
  activityTags: { id: string; activityId: string; tagId: string };
  /** `filled` is JSON: which details it gave to contacts who were already there, for its undo. */
  imports: { id: string; createdAt: number; filled: string };
}

export type Table = keyof Rows;

type Column = ColumnType | `${ColumnType}?`;

function table<T extends Table>(name: T, columns: Record<Exclude<keyof Rows[T], 'id'>, Column>): TableSchema {
  return tableSchema({
    name,
    columns: Object.entries<Column>(columns).map(([column, type]): ColumnSchema => ({
      name: column,
      type: type.replace('?', '') as ColumnType,
      isOptional: type.endsWith('?'),
    })),
    // WatermelonDB indexes _status for its sync, which is never used: the index would only slow writes.
    unsafeSql: (sql) => sql.replace(/create index if not exists "\w+__status".*?;/, ''),
  });
}

const STAMPS = { createdAt: 'number', updatedAt: 'number' } as const;
const ORIGIN = { importId: 'string?', fingerprint: 'string?' } as const;

// Blobs and JSON live outside the models. A photo with no contact belongs to an editor's draft.
const PLAIN_TABLES = `
  create table photos (
    id text primary key, contactId text, sortOrder integer not null, createdAt integer not null,
    thumbnail blob not null, image blob not null
  );
  create table preferences (name text primary key, value text not null, updatedAt integer not null);
  create table absorbed (id text primary key, intoId text not null, updatedAt integer not null);
  create table drafts (route text primary key, data text not null);`;

const INDEXES = `
  create index contacts_by_name on contacts (nameKey);
  create index contacts_by_birth_month on contacts (substr(birthday, -5, 2));
  create index activities_by_local_start on activities (localStart);
  create index activities_by_text on activities (localStart, searchText);
  create index ratings_by_text on ratings (searchText, activityId) where searchText <> '';
  create index activities_by_instant on activities (startAt);
  create unique index ratings_by_activity on ratings (activityId);
  create unique index tags_by_name on tags (nameKey);
  create unique index people_by_activity on activityPeople (activityId, contactId);
  create index activities_by_contact on activityPeople (contactId, activityId);
  create unique index tags_by_activity on activityTags (activityId, tagId);
  create index activities_by_tag on activityTags (tagId, activityId);
  create index photos_by_contact on photos (contactId, sortOrder, id);`;

// SQLite uses these only for a query that spells the same expressions, as contacts/list.ts does.
const PEOPLE_ORDERS = `
  create index contacts_by_folded_name on contacts (substr(searchText, 1, 80), id);
  create index contacts_by_last_day on contactSums (lastDay);
  create index contacts_by_rating on contactSums (1.0 * overallSum / rated);`;

export const schema = appSchema({
  version: 2,
  tables: [
    table('contacts', {
      name: 'string',
      nameKey: 'string',
      nickname: 'string',
      phone: 'string',
      email: 'string',
      birthday: 'string?',
      status: 'string',
      ...STAMPS,
      ...ORIGIN,
      howMet: 'string',
      searchText: 'string',
      notes: 'string',
    }),
    table('activities', {
      kind: 'string',
      startAt: 'number',
      day: 'string',
      time: 'string?',
      localStart: 'string',
      cancelled: 'boolean',
      durationMin: 'number?',
      protection: 'string?',
      ...STAMPS,
      ...ORIGIN,
      place: 'string',
      searchText: 'string',
      notes: 'string',
    }),
    table('ratings', {
      activityId: 'string',
      overall: 'number',
      chemistry: 'number?',
      satisfaction: 'number?',
      seeAgain: 'string',
      ratedAt: 'number',
      searchText: 'string',
      note: 'string',
    }),
    table('tags', {
      name: 'string',
      nameKey: 'string',
      color: 'string',
      searchText: 'string',
      ...STAMPS,
      importId: 'string?',
    }),
    table('activityPeople', { activityId: 'string', contactId: 'string' }),
    table('activityTags', { activityId: 'string', tagId: 'string' }),
    table('imports', { createdAt: 'number', filled: 'string' }),
  ],
  unsafeSql: (sql, kind) =>
    kind === 'setup' ? sql + PLAIN_TABLES + INDEXES + SUMMARIES + PEOPLE_ORDERS : sql,
});

/** Each later version adds its steps here, and a fixture of its own. */
export const migrations = schemaMigrations({
  migrations: [{ toVersion: 2, steps: [unsafeExecuteSql(PEOPLE_ORDERS)] }],
});
