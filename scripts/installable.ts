import { copyFileSync, readFileSync, rmSync, writeFileSync } from 'node:fs';
import { POLICY } from '../bin/policy.mjs';
import { filesAt, fingerprint } from './files';

const SERVICE_WORKER = 'service-worker.js';

/** Writes a service worker that keeps the folder's files, as they are now. */
export function writeServiceWorker(folder: string): void {
  const files = filesAt(folder).filter((file) => !file.endsWith(SERVICE_WORKER));
  const urls = files.map((file) => file.slice(folder.length));
  const constants = `const VERSION = '${fingerprint(files)}';\nconst FILES = ${JSON.stringify(urls)};\n`;
  writeFileSync(`${folder}/${SERVICE_WORKER}`, constants + readFileSync(`app/web/${SERVICE_WORKER}`, 'utf8'));
}

/** Adds the policy and the service worker to an export. Expo's development server could run under neither. */
export function makeInstallable(folder: string): void {
  const additions = `<meta http-equiv="Content-Security-Policy" content="${POLICY}" />
    <script src="/register.js" defer></script>`;
  const page = readFileSync(`${folder}/index.html`, 'utf8');
  writeFileSync(`${folder}/index.html`, page.replace('<link', `${additions}\n    <link`));
  copyFileSync('app/web/register.js', `${folder}/register.js`);
  rmSync(`${folder}/metadata.json`);
  writeServiceWorker(folder);
}
