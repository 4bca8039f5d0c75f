import { run } from './command';

/** Writes the native projects afresh from app.config.ts. Its arguments go to `expo prebuild`. */
async function main(): Promise<void> {
  const prebuild = `expo prebuild --clean --no-install ${process.argv.slice(2).join(' ')}`;
  // Neither project compiles until Skia's install script, which installing skips, has put its binaries in place.
  const { ok, output } = await run(`install-skia && ${prebuild}`, 'app');
  console.log(output);
  process.exitCode = ok ? 0 : 1;
}

void main();
