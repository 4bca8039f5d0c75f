import { execSync, spawn } from 'node:child_process';
import { once } from 'node:events';
import { cpSync } from 'node:fs';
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

  baseURL: async ({}, provide, { project, parallelIndex }) => {
    const url = new URL(project.use.baseURL!);
    url.port = String(Number(url.port) + 1 + parallelIndex);
    await provide(url.origin);
  },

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
