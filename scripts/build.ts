import { copyFileSync, existsSync, readFileSync, renameSync, rmSync, writeFileSync } from 'node:fs';
import { basename } from 'node:path';
import { makeInstallable } from './installable';
import { run } from './command';
import { filesAt, fingerprint } from './files';

const INPUTS = [
  ...['src', 'public', 'web', 'app.config.ts', 'babel.config.js', 'metro.config.js'].map(
    (path) => `app/${path}`,
  ),
  'scripts',
  'bin/policy.mjs',
  'package-lock.json',
];
const STAMP = 'dist/.built-from';

// Metro does not bundle WebAssembly: the app asks for these by name.
const WASM = ['node_modules/@journeyapps/wa-sqlite/dist/mc-wa-sqlite.wasm'];

async function build(): Promise<void> {
  for (const file of WASM) copyFileSync(file, `app/public/${basename(file)}`);
  const sources = fingerprint(INPUTS.flatMap(filesAt).filter((file) => !/\.test\.tsx?$/.test(file)));
  if (existsSync(STAMP) && readFileSync(STAMP, 'utf8') === sources) return;

  console.error('Building the web app…');
  rmSync(STAMP, { force: true });
  const { ok, output } = await run('expo export --platform web --output-dir dist', 'app');
  if (!ok) {
    console.error(output);
    process.exit(1);
  }
  // Expo exports only into its own project.
  rmSync('dist', { recursive: true, force: true });
  renameSync('app/dist', 'dist');
  makeInstallable('dist');
  writeFileSync(STAMP, sources);
}

void build();
