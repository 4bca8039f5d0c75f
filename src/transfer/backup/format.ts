// The backup's own tables, as docs/files.md gives them. They do not follow the journal's: any change here is a
// new version, which must still read every older one, and adds a fixture of its own.

export const BACKUP_VERSION = 1;

/** "Diar" in ASCII, which SQLite keeps in the file's encrypted header. */
export const APPLICATION_ID = 0x44696172;

export const PAGE_BYTES = 4096;

type Type = 'text' | 'integer' | 'blob';
export type Column = Type | `${Type}?`;

const STAMPS = { createdAt: 'integer', updatedAt: 'integer' } as const;
const ORIGIN = { importId: 'text?', fingerprint: 'text?' } as const;

export const TABLES = {
  contacts: {
    id: 'text',
    name: 'text',
    nickname: 'text',
    phone: 'text',
    email: 'text',
    birthday: 'text?',
    howMet: 'text',
    status: 'text',
    notes: 'text',
    ...STAMPS,
    ...ORIGIN,
  },
  tags: { id: 'text', name: 'text', color: 'text', ...STAMPS, importId: 'text?' },
  activities: {
    id: 'text',
    kind: 'text',
    startAt: 'integer',
    day: 'text',
    time: 'text?',
    durationMin: 'integer?',
    place: 'text',
    notes: 'text',
    protection: 'text?',
    cancelled: 'integer',
    ...STAMPS,
    ...ORIGIN,
  },
  ratings: {
    id: 'text',
    activityId: 'text',
    overall: 'integer',
    chemistry: 'integer?',
    satisfaction: 'integer?',
    seeAgain: 'text',
    note: 'text',
    ratedAt: 'integer',
  },
  activityPeople: { activityId: 'text', contactId: 'text' },
  activityTags: { activityId: 'text', tagId: 'text' },
  preferences: { name: 'text', value: 'text', updatedAt: 'integer' },
  photos: {
    id: 'text',
    contactId: 'text',
    sortOrder: 'integer',
    createdAt: 'integer',
    thumbnail: 'blob',
    image: 'blob',
  },
} as const satisfies Record<string, Record<string, Column>>;

export type BackupTable = keyof typeof TABLES;

export const TABLE_NAMES = Object.keys(TABLES) as BackupTable[];

export const columnsOf = (table: BackupTable): string[] => Object.keys(TABLES[table]);

function definitionOf(table: BackupTable): string {
  const columns = Object.entries<Column>(TABLES[table]).map(
    ([name, type]) => `${name} ${type.endsWith('?') ? type.slice(0, -1) : `${type} not null`}`,
  );
  return `create table ${table} (${columns.join(', ')})`;
}

// With no index and nothing ever deleted, every page holds rows: to read them all is to check every page's HMAC.
export const CREATE_TABLES = `
  pragma application_id = ${APPLICATION_ID};
  pragma user_version = ${BACKUP_VERSION};
  create table backup (madeAt integer not null);
  ${TABLE_NAMES.map(definitionOf).join(';')}`;
