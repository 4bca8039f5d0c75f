import { existsSync } from 'node:fs';
import { delimiter, join } from 'node:path';

const NAMES = ['chromium', 'chromium-browser', 'google-chrome', 'google-chrome-stable'];
const SHELLS = ['chromium-headless-shell', 'chrome-headless-shell'];

function find(names: string[]): string | undefined {
  const folders: string[] = (process.env.PATH ?? '').split(delimiter);
  const onPath = names.flatMap((name) => folders.map((folder) => join(folder, name)));
  return process.env.CHROMIUM_PATH || onPath.find((file) => existsSync(file));
}

/** The browser named by CHROMIUM_PATH, or else one on PATH. With neither, Playwright uses its own. */
export const findChromium = (): string | undefined => find(NAMES);

/** The same, but preferring the headless shell, which shows pages without the cost of a browser around them. */
export const findLightestChromium = (): string | undefined => find([...SHELLS, ...NAMES]);
