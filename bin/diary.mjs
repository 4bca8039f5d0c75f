#!/usr/bin/env node
import { existsSync, readFileSync } from 'node:fs';
import { createServer } from 'node:http';
import { fileURLToPath } from 'node:url';
import { parseArgs } from 'node:util';
import sirv from 'sirv';
import { POLICY } from './policy.mjs';

// A browser keeps a journal under the address that served it, so neither of these may change.
const HOST = '127.0.0.1';
const DEFAULT_PORT = '7431';

const HELP = `Usage: dating-calendar-tracker [--port NUMBER]

Serves Diary to browsers on this computer only.

  -p, --port NUMBER  The port to listen on (default: $PORT, or else ${DEFAULT_PORT})
  -v, --version      Print the version
  -h, --help         Print this help

The journal is kept by the browser, under the address. Use the same port each time.`;

/**
 * @param {string} message
 * @returns {never}
 */
function fail(message) {
  console.error(message);
  process.exit(1);
}

/** @returns {{ port?: string, version?: boolean, help?: boolean }} */
function readOptions() {
  try {
    return parseArgs({
      options: {
        port: { type: 'string', short: 'p' },
        version: { type: 'boolean', short: 'v' },
        help: { type: 'boolean', short: 'h' },
      },
    }).values;
  } catch (error) {
    return fail(`${/** @type {Error} */ (error).message}\n\n${HELP}`);
  }
}

/**
 * @param {string} port
 * @returns {void}
 */
function serve(port) {
  if (!/^\d+$/.test(port) || Number(port) < 1 || Number(port) > 65535) {
    fail(`The port must be a number from 1 to 65535, not "${port}".`);
  }
  const folder = fileURLToPath(new URL('../dist', import.meta.url));
  if (!existsSync(`${folder}/index.html`)) fail('The web app has not been built. Run "npm run build".');

  // `dev` reads the folder at each request, so a rebuild needs no restart.
  const files = sirv(folder, { single: true, dev: true });
  createServer((request, response) => {
    // The app asks for no ranges, and sirv throws on a backward one.
    delete request.headers.range;
    // The page carries the policy too, but only a header reaches its workers or can forbid framing.
    response.setHeader('Content-Security-Policy', `${POLICY}; frame-ancestors 'none'`);
    response.setHeader('X-Content-Type-Options', 'nosniff');
    files(request, response);
  })
    .on('error', (/** @type {NodeJS.ErrnoException} */ error) =>
      fail(
        error.code === 'EADDRINUSE'
          ? `Port ${port} is taken. If Diary is already running, open http://${HOST}:${port}\n` +
              'Otherwise stop the other program, or choose a port with --port. Each port has a journal of its own.'
          : `Cannot listen on port ${port}: ${error.message}`,
      ),
    )
    .listen(Number(port), HOST, () => console.log(`Diary is at http://${HOST}:${port}`));
}

const options = readOptions();
if (options.help) {
  console.log(HELP);
} else if (options.version) {
  console.log(JSON.parse(readFileSync(new URL('../package.json', import.meta.url), 'utf8')).version);
} else {
  serve(options.port ?? (process.env.PORT || DEFAULT_PORT));
}
