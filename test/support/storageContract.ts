import assert from 'node:assert/strict';
import { connect } from '@/platform/database/connection';
import type { Storage } from '@/platform/database/driver';

export const KEY = { hex: 'ab'.repeat(32) };

async function withNotes(storage: Storage, folder = 'one', key: Parameters<Storage['open']>[1] = KEY) {
  const database = await connect(storage, folder, key);
  await database.exec('create table if not exists notes (id integer primary key, body)');
  return {
    ...database,
    add: (...bodies) => database.run([['insert into notes (body) values (?)', bodies.map((body) => [body])]]),
    bodies: async () =>
      Array.from(await database.all('select body from notes order by id'), (row) => row.body),
  };
}

/** What every driver must do. Each check is given an empty storage. */
export const storageContract: Record<string, (storage: Storage) => Promise<void>> = {
  async 'gives back every kind of value as it was, after a close'(storage) {
    const values = [null, 0, -1, 4.25, 1_795_003_200_000, '', `Émile's "寿司" 🍣`, 'long '.repeat(50_000)];
    const first = await withNotes(storage);
    await first.add(...values);
    await first.close();
    const second = await withNotes(storage);
    assert.deepEqual(await second.bodies(), values);
    assert.equal((await second.all('select 1 from notes where body = ? limit ?', [4.25, 5])).length, 1);
    assert.equal((await second.all('select 1 from notes where body = ?', ['absent'])).length, 0);
    await second.close();
  },

  async 'gives blobs that later queries leave alone'(storage) {
    const blobs = [1, 2, 3].map((seed) => Uint8Array.from({ length: 20_000 }, (_, at) => at * seed));
    const notes = await withNotes(storage);
    await notes.add(...blobs);
    const read = (await notes.bodies()) as Uint8Array[];
    await notes.all('select randomblob(20000) from notes');
    assert.deepEqual(
      read.map((blob) => [...blob]),
      blobs.map((blob) => [...blob]),
    );
    await notes.close();
  },

  async 'undoes the whole of a write that fails, and carries on'(storage) {
    const notes = await withNotes(storage);
    const twice = [
      [1, 'first'],
      [1, 'same id'],
    ];
    await assert.rejects(notes.run([['insert into notes values (?, ?)', twice]]), /UNIQUE/);
    await assert.rejects(notes.all('select * from nowhere'), /no such table/);
    await notes.add('after');
    assert.deepEqual(await notes.bodies(), ['after']);
    await notes.close();
  },

  async 'gives each read the writes that were asked for before it, whole, and no others'(storage) {
    const notes = await withNotes(storage);
    const refused = async (sql) => {
      await sql.exec("insert into notes (body) values ('undone')");
      await sql.all('select * from nowhere');
    };
    const outcomes = await Promise.allSettled([
      notes.bodies(),
      notes.add('a', 'b'),
      notes.bodies(),
      notes.all('select * from nowhere'),
      notes.transaction(refused),
      notes.bodies(),
      notes.add('c'),
      notes.bodies(),
      notes.close(),
    ]);
    assert.deepEqual(
      outcomes.map((outcome) => (outcome.status === 'rejected' ? 'failed' : (outcome.value ?? 'done'))),
      [[], 'done', ['a', 'b'], 'failed', 'failed', ['a', 'b'], 'done', ['a', 'b', 'c'], 'done'],
    );
  },

  async 'refuses a wrong key, and still opens with the right one'(storage) {
    const right = { passphrase: `it's "mine"` };
    const first = await withNotes(storage, 'one', right);
    await first.add('kept');
    await first.close();
    await assert.rejects(connect(storage, 'one', KEY), /not a database/);
    const second = await withNotes(storage, 'one', right);
    assert.deepEqual(await second.bodies(), ['kept']);
    await second.close();
  },

  async 'keeps several databases open at once, each apart'(storage) {
    const folders = ['one', 'two', 'three'];
    const open = await Promise.all(
      folders.map((folder, at) => withNotes(storage, folder, { hex: `${at}`.repeat(64) })),
    );
    await Promise.all(open.map((notes, at) => notes.add(folders[at])));
    assert.deepEqual(await Promise.all(open.map((notes) => notes.bodies())), [['one'], ['two'], ['three']]);
    await Promise.all(open.map((notes) => notes.close()));
  },

  async 'erases one database and no other'(storage) {
    assert.equal(await storage.exists('one'), false);
    assert.deepEqual([...(await storage.list())], []);
    for (const folder of ['one', 'two']) {
      const notes = await withNotes(storage, folder);
      await notes.add(folder);
      await notes.close();
    }
    await storage.erase('one');
    await storage.erase('one');
    assert.deepEqual([await storage.exists('one'), await storage.exists('two')], [false, true]);
    assert.deepEqual([...(await storage.list())], ['two']);
    const again = await withNotes(storage, 'one', { hex: 'cd'.repeat(32) });
    assert.deepEqual(await again.bodies(), []);
    await again.close();
  },

  async 'empties its log after a long write, so that the next launch has none to work through'(storage) {
    const notes = await withNotes(storage);
    await notes.transaction(async (sql) => {
      await sql.exec("insert into notes (body) values ('kept')");
      await new Promise((resolve) => setTimeout(resolve, 1100));
    });
    assert.equal((await notes.all('pragma wal_checkpoint'))[0].log, 0);
    assert.deepEqual(await notes.bodies(), ['kept']);
    await notes.close();
  },

  async 'keeps a large write or undoes it whole, and returns to its log'(storage) {
    const notes = await withNotes(storage);
    await notes.add('before');
    await notes.exec('pragma cache_size = 1');
    const write = async (sql) => {
      assert.equal((await sql.all('pragma journal_mode'))[0].journal_mode, 'delete');
      await sql.exec(
        "update notes set body = body || '!'; insert into notes (body) values (hex(zeroblob(99999)))",
      );
    };
    await assert.rejects(
      notes.largeTransaction((sql) => write(sql).then(() => sql.all('select * from nowhere'))),
      /no such table/,
    );
    assert.deepEqual(await notes.bodies(), ['before']);
    await notes.largeTransaction(write);
    const [modes] = await notes.all('select * from pragma_journal_mode, pragma_synchronous');
    assert.deepEqual({ ...modes }, { journal_mode: 'wal', synchronous: 2 });
    await notes.close();
    const again = await withNotes(storage);
    assert.deepEqual(await again.bodies(), ['before!', '00'.repeat(99_999)]);
    await again.close();
  },

  async 'commits through a write-ahead log that is synced in full'(storage) {
    const notes = await withNotes(storage);
    const [{ journal_mode, synchronous }] = await notes.all(
      'select * from pragma_journal_mode, pragma_synchronous',
    );
    assert.deepEqual([journal_mode, synchronous], ['wal', 2]);
    await notes.close();
  },
};
