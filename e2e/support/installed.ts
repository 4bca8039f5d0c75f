import { execSync, spawn } from 'node:child_process';
import { once } from 'node:events';
import { cpSync } from 'node:fs';
import { createServer } from 'node:net';
import type { AddressInfo } from 'node:net';
import { join } from 'node:path';
import { test as base } from './test';

interface Installed {
  folder: string;
  command: string;
  port: string;
  /** Starts the command, and gives its first line. */
  start(): Promise<string>;
  stop(): Promise<void>;
}

async function freePort() {
  const server = createServer().listen(0, '127.0.0.1');
  await once(server, 'listening');
  const { port } = server.address() as AddressInfo;
  await once(server.close(), 'close');
  return port;
}

/** Tests of the package as a user gets it, each with a copy and a server of its own. */
export const test = base.extend<{ installed: Installed }, { packedFiles: string[] }>({
  serviceWorkers: 'allow',

  packedFiles: [
    async ({}, provide) => {
      const [{ files }] = JSON.parse(execSync('npm pack --dry-run --json --ignore-scripts').toString());
      await provide(files.map((file) => file.path));
    },
    { scope: 'worker' },
  ],

  baseURL: async ({}, provide) => provide(`http://127.0.0.1:${await freePort()}`),

  installed: async ({ packedFiles, baseURL }, provide, testInfo) => {
    const folder = testInfo.outputPath('package');
    for (const file of packedFiles) cpSync(file, join(folder, file));

    const command = join(folder, 'bin/diary.mjs');
    const { port } = new URL(baseURL!);
    let stop = async () => undefined;
    await provide({
      folder,
      command,
      port,
      async start() {
        const server = spawn(process.execPath, [command, '--port', port], {
          stdio: ['ignore', 'pipe', 'inherit'],
        });
        const exited = once(server, 'exit');
        stop = async () => void (server.kill(), await exited);
        return String(await Promise.race([once(server.stdout, 'data'), exited]));
      },
      stop: () => stop(),
    });
    await stop();
  },
});
