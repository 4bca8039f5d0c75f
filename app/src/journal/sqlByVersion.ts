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

const NOTES_AND_TESTS = `
  create index notes_by_contact on notes (contactId, day, createdAt);
  create index tests_by_day on tests (day);
  create index activities_with_deleted_people on activities (localStart) where deletedPeople <> '[]';`;

// Triggers keep each person's answers to "Would see again" in order, and the latest beside their sums.
const WHO_IS_NEXT = `
  create table answersByTime (
    ownerId text, localStart text, activityId text, answer text, primary key (ownerId, localStart, activityId)
  ) without rowid;
  alter table contactSums add lastAnswer text;
  create index contacts_by_answer on contactSums (lastAnswer, lastDay);
  create index contacts_by_status on contacts (status, createdAt, id);`;

// The one day that was kept of the last test becomes the first record, with the id that `firstTestId` gives it.
const FIRST_TEST = `
  insert into tests (id, _changed, _status, createdAt, updatedAt, day, results, told, note, searchText)
  select printf('%08x', unixepoch(value ->> '$') / 86400 * 2654435761 % 4294967296),
    '', 'created', updatedAt, updatedAt, value ->> '$', '[]', '[]', '', ''
  from preferences where name = 'lastTestDay' and value <> 'null';
  delete from preferences where name = 'lastTestDay';`;

const MERGED_CARDS = 'alter table absorbed add fingerprint text;';

// The reminder to back up asks what has changed since a given time.
const LAST_CHANGES = `
  create index activities_by_change on activities (updatedAt);
  create index ratings_by_change on ratings (ratedAt);
  create index contacts_by_change on contacts (updatedAt);
  create index notes_by_change on notes (updatedAt);
  create index tests_by_change on tests (updatedAt);`;

// What an import replaced is kept for its undo, but only until the record is edited or deleted.
const IMPORT_CHANGES = `
  create table importChanges (recordId text not null, importId text not null, before text, primary key (recordId, importId));
  ${['activities', 'contacts', 'notes', 'tests']
    .map(
      (table) => `
        create trigger ${table}_edited_since_import after update of updatedAt on ${table}
        when old.updatedAt <> new.updatedAt
        begin update importChanges set before = null where recordId = old.id; end;
        create trigger ${table}_deleted_since_import after delete on ${table}
        begin delete from importChanges where recordId = old.id; end;`,
    )
    .join('')}`;

// SQLite uses it only for a query that says `solo` with no comparison, as activities/filter.ts does.
const SOLO_ORDER = `
  create index solo_by_local_start on activities (localStart) where solo;`;

/** What each version of the journal's format brought beside its declared tables and fields. A new journal runs it all. */
export const SQL_BY_VERSION: Record<number, string> = {
  1: PLAIN_TABLES + INDEXES,
  2: PEOPLE_ORDERS,
  3: NOTES_AND_TESTS + WHO_IS_NEXT + FIRST_TEST + MERGED_CARDS + LAST_CHANGES + IMPORT_CHANGES + SOLO_ORDER,
};
