// Runs inspect/main.ts. Its words need Lingui's macros, which only Babel expands, so it is bundled first, and again
// whenever one of its sources has changed.
import { existsSync, mkdirSync, readFileSync, renameSync, statSync, writeFileSync } from 'node:fs';
import { join } from 'node:path';
import { fileURLToPath, pathToFileURL } from 'node:url';

const root = fileURLToPath(new URL('..', import.meta.url));
const folder = join(root, '.cache/inspect');
const [bundle, sources] = [join(folder, 'main.cjs'), join(folder, 'sources.json')];

/** @param {string} path */
const changedAt = (path) => statSync(join(root, path), { throwIfNoEntry: false })?.mtimeMs;

const isCurrent =
  existsSync(sources) &&
  Object.entries(JSON.parse(readFileSync(sources, 'utf8'))).every(([path, time]) => changedAt(path) === time);

if (!isCurrent) {
  // Lingui would look for its settings in the caller's folder.
  process.env.LINGUI_CONFIG = join(root, 'lingui.config.js');
  const [{ build }, { default: babel }] = await Promise.all([import('esbuild'), import('@babel/core')]);
  /** @type {import('esbuild').Plugin} */
  const macros = {
    name: 'macros',
    setup: ({ onLoad }) =>
      onLoad({ filter: /[\\/]wording[\\/].*\.ts$/ }, async ({ path }) => {
        const expanded = await babel.transformFileAsync(path, {
          cwd: root,
          configFile: false,
          babelrc: false,
          plugins: ['@lingui/babel-plugin-lingui-macro'],
          parserOpts: { plugins: ['typescript'] },
        });
        return { contents: expanded?.code ?? '', loader: 'ts' };
      }),
  };
  const { metafile, outputFiles } = await build({
    absWorkingDir: root,
    entryPoints: ['scripts/inspect/main.ts'],
    bundle: true,
    platform: 'node',
    write: false,
    metafile: true,
    plugins: [macros],
  });
  // Moved into place whole, since another run may be starting.
  /** @type {(path: string, text: string) => void} */
  const replace = (path, text) => {
    writeFileSync(`${path}.${process.pid}`, text);
    renameSync(`${path}.${process.pid}`, path);
  };
  mkdirSync(folder, { recursive: true });
  replace(bundle, outputFiles[0]?.text ?? '');
  replace(
    sources,
    JSON.stringify(Object.fromEntries(Object.keys(metafile.inputs).map((path) => [path, changedAt(path)]))),
  );
}

await import(pathToFileURL(bundle).href);
