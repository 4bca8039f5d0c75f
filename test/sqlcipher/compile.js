// Compiles expo-sqlite's own SQLCipher into a Node addon, once. Node lends it OpenSSL, headers and all.
const { execFileSync, execSync } = require('node:child_process');
const { createHash } = require('node:crypto');
const { existsSync, mkdirSync, readFileSync, renameSync } = require('node:fs');
const { dirname, join } = require('node:path');

const CACHE = join(__dirname, '../../.cache/sqlcipher');
const BINDING = join(__dirname, 'binding.c');
const LIBRARY = join(__dirname, '../../node_modules/expo-sqlite');
const SOURCE = join(LIBRARY, 'vendor/sqlcipher');

/** The options of the Android build. An iPhone's differ in using Apple's cryptography. */
const options = readFileSync(join(LIBRARY, 'android/build.gradle'), 'utf8').match(
  /-DSQL(ITE|CIPHER)_\w+(=\w+)?(?=[ '])/g,
);

const version = createHash('sha1')
  .update(readFileSync(join(LIBRARY, 'package.json')))
  .update(readFileSync(BINDING))
  .update(`${options} ${process.version} ${process.arch}`)
  .digest('hex');
const ADDON = join(CACHE, `${version}.node`);

function nodeHeaders() {
  const installed = join(dirname(process.execPath), '../include/node');
  if (existsSync(join(installed, 'node_api.h'))) return installed;
  execSync(`npm exec --call 'node-gyp install --ensure --devdir "${CACHE}"'`, { stdio: 'inherit' });
  return join(CACHE, process.versions.node, 'include/node');
}

function compile() {
  if (existsSync(ADDON)) return;
  mkdirSync(CACHE, { recursive: true });
  const unfinished = `${ADDON}.${process.pid}`;
  execFileSync(process.env.CC ?? 'cc', [
    // Unoptimised, it compiles in seconds. Hidden, its symbols cannot be taken for another SQLite's.
    ...[
      '-O0',
      '-w',
      '-shared',
      '-fPIC',
      '-fvisibility=hidden',
      '-DNDEBUG',
      '-D_GNU_SOURCE',
      '-include',
      'stdint.h',
      ...options,
    ],
    ...(process.platform === 'darwin' ? ['-undefined', 'dynamic_lookup'] : []),
    ...['-I', SOURCE, '-I', nodeHeaders(), '-o', unfinished, BINDING, join(SOURCE, 'sqlite3.c')],
  ]);
  renameSync(unfinished, ADDON);
}

// Jest runs it before any test.
module.exports = Object.assign(compile, { ADDON });
