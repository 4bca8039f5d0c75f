import { spawnSync } from 'node:child_process';
import { once } from 'node:events';
import { mkdirSync, writeFileSync } from 'node:fs';
import { get } from 'node:http';
import { join } from 'node:path';
import { text } from 'node:stream/consumers';
import { version } from '../package.json';
import { test } from './support/installed';
import { expect } from './support/test';

const run = (command: string, ...args: string[]) =>
  spawnSync(process.execPath, [command, ...args], { encoding: 'utf8', timeout: 30_000 });

/** Sends the path as written, where a browser would tidy it first. */
async function request(port: string, path: string, headers = {}) {
  const [response] = await once(get({ host: '127.0.0.1', port, path, headers }), 'response');
  return { status: response.statusCode, body: await text(response) };
}

test('the package holds the built app, its command and server, and nothing else', ({ packedFiles }) => {
  expect(packedFiles).toEqual(
    expect.arrayContaining([
      'bin/diary.mjs',
      'dist/index.html',
      'dist/service-worker.js',
      'dist/mc-wa-sqlite.wasm',
    ]),
  );
  expect(
    packedFiles.filter(
      (file) =>
        !/^(bin\/|dist\/[^.]|node_modules\/(sirv|@polka|mrmime|totalist)\/|package\.json$|README|LICENSE)/.test(
          file,
        ),
    ),
  ).toEqual([]);
});

test('the command answers --help and --version, and names a bad option', ({ installed: { command } }) => {
  expect(run(command, '--help')).toMatchObject({ status: 0, stdout: expect.stringContaining('--port') });
  expect(run(command, '--version')).toMatchObject({ status: 0, stdout: `${version}\n` });
  expect(run(command, '--prot')).toMatchObject({ status: 1, stderr: expect.stringContaining("'--prot'") });
  for (const port of ['eighty', '0', '65536', '80.5']) {
    expect(run(command, '--port', port)).toMatchObject({
      status: 1,
      stderr: expect.stringContaining(`not "${port}"`),
    });
  }
});

test('the command serves on the port given, and says when that is taken', async ({ installed }) => {
  const { command, port } = installed;
  expect(await installed.start()).toContain(`http://127.0.0.1:${port}`);
  expect(await request(port, '/entry/abc')).toEqual({
    status: 200,
    body: expect.stringContaining('<title>Diary'),
  });
  expect(run(command, '--port', port)).toMatchObject({
    status: 1,
    stderr: expect.stringContaining(`Port ${port} is taken`),
  });
});

test('the command serves nothing outside its folder, and outlives bad requests', async ({ installed }) => {
  const { folder, port } = installed;
  mkdirSync(join(folder, 'dist-private'));
  for (const file of ['secret.txt', 'dist-private/secret.txt']) writeFileSync(join(folder, file), 'a secret');
  await installed.start();
  for (const path of [
    '/secret.txt',
    '/../secret.txt',
    '/%2e%2e/secret.txt',
    '/..%2fsecret.txt',
    '/..%5csecret.txt',
    '/icons/../../secret.txt',
    '/../dist-private/secret.txt',
    '/%00/secret.txt',
    '/%E0%A4%A/secret.txt',
    `/${encodeURI(folder)}/secret.txt`,
  ]) {
    // Nothing, or the app's page when the path could be one of its routes.
    expect((await request(port, path)).body, path).toMatch(/^$|<title>Diary/);
  }
  expect((await request(port, '/', { range: 'bytes=9-2' })).status).toBe(200);
});
