import { resolve } from 'node:path';
import { run } from './command';
import type { Outcome } from './command';
import { filesAt } from './files';

const OUTPUT = '.cache/phones';

const SYSTEMS: Partial<Record<NodeJS.Platform, string>> = { darwin: 'osx', win32: 'win64' };
const HERMES = resolve(
  `node_modules/hermes-compiler/hermesc/${SYSTEMS[process.platform] ?? 'linux64'}-bin/hermesc`,
);

async function compile(platform: string): Promise<Outcome> {
  const [bundle] = filesAt(`app/${OUTPUT}/_expo/static/js/${platform}`);
  return run(`"${HERMES}" -O0 -w -emit-binary -out ${bundle}.hbc ${bundle}`);
}

/** Exports both release bundles, and has Hermes compile them. Left to Expo, it would spend a minute optimising them. */
export async function checkPhoneBundles(): Promise<Outcome> {
  // With one worker, Metro transforms in its own process, where both bundles can share the results.
  let outcome = await run(
    `expo export -p ios -p android --no-bytecode --no-minify --max-workers 1 --output-dir ${OUTPUT}`,
    'app',
    { EXPO_OVERRIDE_METRO_CONFIG: resolve('test/metro/metro.config.js') },
  );
  for (const platform of ['ios', 'android']) if (outcome.ok) outcome = await compile(platform);
  return outcome;
}
