import { existsSync, mkdirSync, readFileSync, writeFileSync } from 'node:fs';
import { join } from 'node:path';
import { addColumns, schemaMigrations, unsafeExecuteSql } from '@nozbe/watermelondb/Schema/migrations';
import { explain } from '@/wording/problems';
import { connect } from '@/platform/database/connection';
import { nodeStorage } from '@/platform/database/nodeStorage';
import { BACKUP_VERSION } from '@/transfer/backup/format';
import { restoreInto } from '@test/support/backups';
import { dumpOf } from '@test/support/dump';
import { emptyJournal, KEY, scratchFolder } from '@test/support/journal';
import { termsOf } from '@/domain/search';
import { searchPeople } from './search';
import { openJournal } from './journal';
import { schema } from './store/schema';
import { migrate } from './store/migrate';

const upTo = (last) => Array.from({ length: last }, (_, index) => index + 1);
const fixture = (name) => readFileSync(`test/fixtures/${name}`);
// Each version folds the searchable text anew, and a test below searches it.
const contentsOf = (name) =>
  JSON.parse(fixture(`${name}.json`).toString(), (key, value) => (key === 'searchText' ? undefined : value));
// A migration adds a column at the end, so a table of records is compared by its columns and not by its SQL.
const tablesOf = (reader) =>
  reader.all(
    `select name, iif(type = 'table' and name in (select value from json_each(?)),
       (select group_concat(c.name || ' ' || c.type || ' ' || c.pk, ',' order by c.name) from pragma_table_info(m.name) c), sql) sql
     from sqlite_master m order by name`,
    [JSON.stringify(Object.keys(schema.tables))],
  );

function stored(bytes = fixture(`journal-${schema.version}.db`)) {
  const root = scratchFolder();
  const file = join(root, 'journal', 'data.db');
  mkdirSync(join(root, 'journal'));
  writeFileSync(file, bytes);
  return { storage: nodeStorage(root), file };
}

async function changed(script) {
  const { storage, file } = stored();
  const driver = await storage.open('journal', KEY);
  await driver.exec(script);
  await driver.close();
  return readFileSync(file);
}

// So the schema cannot change without a new version, its migration and its fixture.
test.each(upTo(schema.version))(
  'a journal of version %i opens whole, with the tables of a new one',
  async (version) => {
    const name = `journal-${version}.db`;
    const journal = await openJournal(stored(fixture(name)).storage, 'journal', KEY);
    expect(await dumpOf(journal)).toMatchObject(contentsOf(name));
    expect(journal.drafts.find('/entry/edit')).toEqual({ notes: 'Half a thought' });
    expect((await searchPeople(journal, termsOf('лена 7700900594'))).count).toBe(1);
    expect(await tablesOf(journal)).toEqual(await tablesOf(await emptyJournal()));
    await journal.close();
  },
);

test.each(upTo(BACKUP_VERSION))('a backup of version %i restores whole', async (version) => {
  const name = `backup-${version}.bak`;
  const journal = await emptyJournal();
  await restoreInto(journal, fixture(name), { stretched: true });
  expect(await dumpOf(journal)).toMatchObject(contentsOf(name));
});

describe('a migration', () => {
  const next = schema.version + 1;
  const first = {
    toVersion: next,
    steps: [addColumns({ table: 'activities', columns: [{ name: 'mood', type: 'string' }] })],
  };

  async function migrated(lastStep) {
    const { storage, file } = stored();
    const before = readFileSync(file);
    const connection = await connect(storage, 'journal', KEY);
    const migrations = schemaMigrations({
      migrations: [first, { toVersion: next + 1, steps: [unsafeExecuteSql(lastStep)] }],
    });
    const failure = await migrate(connection, { schema: { ...schema, version: next + 1 }, migrations }).catch(
      (e) => e.message,
    );
    const [{ user_version: version }] = await connection.all('pragma user_version');
    const [activity] = await connection.all('select * from activities');
    const dump = await dumpOf(connection);
    await connection.close();
    return { failure, version, mood: activity.mood, dump, untouched: before.equals(readFileSync(file)) };
  }

  test('takes a journal through every version between, and keeps its records', async () => {
    expect(await migrated("update activities set mood = 'calm';")).toMatchObject({
      failure: undefined,
      version: next + 1,
      mood: 'calm',
      dump: contentsOf(`journal-${schema.version}.db`),
    });
  });

  test('that fails at its last step leaves the file as it was', async () => {
    expect(await migrated('delete from ratings; update nowhere set mood = 1;')).toMatchObject({
      failure: expect.stringContaining('no such table'),
      version: schema.version,
      mood: undefined,
      untouched: true,
    });
  });
});

const whole = () => fixture(`journal-${schema.version}.db`);

test.each([
  ['is newer', () => changed('pragma user_version = 1000'), /newer version/],
  [
    'is newer, with another kind of log',
    () => changed('pragma user_version = 1000; pragma journal_mode = delete'),
    /newer version/,
  ],
  ['has no version', () => changed('pragma user_version = 0'), /damaged/],
  ['is empty', () => Buffer.alloc(0), /damaged/],
  ['is cut short', () => whole().subarray(0, 4096 * 8), /damaged/],
  ['has its first page altered', () => whole().fill(7, 900, 910), /damaged/],
  ['is something else', () => Buffer.from('Dear diary, '.repeat(1000)), /damaged/],
])('a journal that %s is refused and left byte for byte as it was', async (_, make, message) => {
  const bytes = await make();
  const { storage, file } = stored(bytes);
  expect(await openJournal(storage, 'journal', KEY).catch(explain)).toMatch(message);
  expect(readFileSync(file).equals(bytes)).toBe(true);
  expect(existsSync(`${file}-wal`)).toBe(false);
});
