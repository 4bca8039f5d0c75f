import type { Page } from '@playwright/test';
import { buildSync } from 'esbuild';
import { problemOf } from '@/domain/failure';
import { connect } from '@/platform/database/connection';
import type { Driver, Storage } from '@/platform/database/driver';
import { KEY, storageContract } from '@test/support/storageContract';
import { expect, test } from './support/test';

const bundle = (file: string, globalName?: string) =>
  buildSync({
    entryPoints: [`app/src/platform/database/${file}`],
    bundle: true,
    write: false,
    globalName,
    define: { 'import.meta.url': 'location.href' },
  }).outputFiles[0].text;

const script = bundle('storage.web.ts', 'loaded');
const worker = bundle('worker.ts');

/** Loads the browser's storage on a page of its own, and drives it from here. */
async function storageIn(page: Page): Promise<Storage> {
  await page.route('**/blank', (route) =>
    route.fulfill({ contentType: 'text/html', body: '<link rel="icon" href="data:,">' }),
  );
  await page.route('**/worker', (route) => route.fulfill({ contentType: 'text/javascript', body: worker }));
  await page.goto('/blank');
  await page.addScriptTag({ content: script });
  const storage = await page.evaluateHandle<Storage>('loaded.storage');
  const remote =
    (handle, method) =>
    (...args) =>
      handle.evaluate((target, [name, list]) => target[name](...list), [method, args]);
  return {
    exists: remote(storage, 'exists'),
    list: remote(storage, 'list'),
    erase: remote(storage, 'erase'),
    async open(folder, key) {
      const driver = await storage.evaluateHandle((target, args) => target.open(args.folder, args.key), {
        folder,
        key,
      });
      return Object.fromEntries(
        ['all', 'exec', 'run', 'close'].map((name) => [name, remote(driver, name)]),
      ) as unknown as Driver;
    },
  };
}

test("the browser's storage", async ({ page }) => {
  const storage = await storageIn(page);
  for (const [name, check] of Object.entries(storageContract)) {
    await test.step(name, () => check(storage));
    for (const folder of await storage.list()) await storage.erase(folder);
  }
});

test('a second tab is refused until the first has closed, and a reload is not', async ({ page, context }) => {
  const database = await connect(await storageIn(page), 'one', KEY);
  await database.exec("create table notes (body); insert into notes values ('kept')");
  await connect(await storageIn(page), 'one', KEY);

  const second = await storageIn(await context.newPage());
  await expect(second.exists('one')).rejects.toThrow(/Refusal.*openInAnotherTab/);
  await page.close();
  expect(await (await connect(second, 'one', KEY)).all('select body from notes')).toEqual([{ body: 'kept' }]);
});

test('opening waits for a file that the page before a reload has not yet let go of', async ({ page }) => {
  const storage = await storageIn(page);
  const database = await connect(storage, 'one', KEY);
  await database.exec("create table notes (body); insert into notes values ('kept')");
  await database.close();
  // As the last page's worker does while a long write is flushed, with its locks already gone.
  const holdLog = async () => {
    const folder = await (await navigator.storage.getDirectory()).getDirectoryHandle('one');
    const held = await (
      await folder.getFileHandle('data.db-wal', { create: true })
    )['createSyncAccessHandle']();
    postMessage('held');
    setTimeout(() => held.close(), 1500);
  };
  await page.evaluate(
    (code) =>
      new Promise((held) => (new Worker(URL.createObjectURL(new Blob([code]))).onmessage = () => held(null))),
    `(${holdLog})()`,
  );
  expect(await (await connect(storage, 'one', KEY)).all('select body from notes')).toEqual([
    { body: 'kept' },
  ]);
});

test('a browser closed in the middle of a write keeps what was committed, encrypted', async ({ profile }) => {
  const database = await connect(await storageIn(await profile.launch()), 'one', KEY);
  await database.exec(`
    create table notes (body);
    insert into notes values ('a committed secret');
    pragma cache_size = 1;
    begin;
    insert into notes values (zeroblob(1000000))`);
  const stored = await profile.storedBytes();
  expect(stored.includes('data.db') || stored.includes('data.db', 0, 'utf16le')).toBe(true);
  expect(stored.includes('committed secret')).toBe(false);

  const again = await connect(await storageIn(await profile.launch()), 'one', KEY);
  expect(await again.all('select body from notes')).toEqual([{ body: 'a committed secret' }]);
});

test('a browser closed in the middle of a large write undoes it', async ({ profile }) => {
  const database = await connect(await storageIn(await profile.launch()), 'one', KEY);
  await database.exec(
    "create table notes (body); insert into notes values ('a secret'); pragma cache_size = 1",
  );
  await new Promise((written, failed) => {
    const unending = async (sql) => {
      written(
        await sql.exec("update notes set body = 'undone'; insert into notes values (zeroblob(1000000))"),
      );
      await new Promise(() => undefined);
    };
    database.largeTransaction(unending).catch(failed);
  });
  expect((await profile.storedBytes()).includes('a secret')).toBe(false);

  const again = await connect(await storageIn(await profile.launch()), 'one', KEY);
  expect(await again.all('select body from notes')).toEqual([{ body: 'a secret' }]);
  expect(await again.all('pragma integrity_check')).toEqual([{ integrity_check: 'ok' }]);
});

test.describe('with no space left', () => {
  // wa-sqlite logs the browser's error as it passes it on.
  test.use({ expectedErrors: /quota|space/i });

  test('a write says so, loses nothing, and works once there is room', async ({ profile, baseURL }) => {
    const page = await profile.launch();
    const browser = await page.context().newCDPSession(page);
    const storage = await storageIn(page);
    await browser.send('Storage.overrideQuotaForOrigin', { origin: baseURL!, quotaSize: 5_000_000 });
    const database = await connect(storage, 'one', KEY);
    await database.exec("create table notes (body); insert into notes values ('kept')");
    const write = () => database.run([['insert into notes values (zeroblob(?))', [[9_000_000]]]]);

    expect(await write().catch(problemOf)).toEqual({ code: 'outOfSpace' });
    expect(await database.all('select body from notes')).toEqual([{ body: 'kept' }]);
    await browser.send('Storage.overrideQuotaForOrigin', { origin: baseURL! });
    await write();
    expect(await database.all('select count(*) as count from notes')).toEqual([{ count: 2 }]);
  });
});
