import { ADDON } from './compile';

const binding = jest.requireActual(ADDON);

/** The addon's objects come from outside Jest's sandbox, and its blobs as Buffers, which a phone lacks. */
const plain = (row: object) =>
  Object.fromEntries(
    Object.entries(row).map(([name, value]) => [
      name,
      Buffer.isBuffer(value) ? new Uint8Array(value) : value,
    ]),
  );

/** The phone's own SQLCipher, with as much of better-sqlite3's shape as the app's Node driver uses. */
export default class Database {
  private handle: unknown;

  constructor(file: string) {
    this.handle = binding.open(file);
    // Or else each wrong key that a test tries is printed.
    this.exec('pragma cipher_log_level = NONE');
  }
  private call(name: string, ...args: unknown[]) {
    if (!this.handle) throw new Error('Access to closed resource');
    try {
      return binding[name](this.handle, ...args);
    } catch (error) {
      throw new Error(error.message);
    }
  }
  exec(script: string) {
    this.call('exec', script);
  }
  /** With a `refusal`, a statement that would write fails with that message. */
  run(sql: string, args: readonly unknown[], refusal?: string) {
    return Array.from(this.call('run', sql, args, refusal && new Error(refusal)), plain);
  }
  prepare(sql: string) {
    const run = (...args: unknown[]) => this.run(sql, args);
    return { all: run, run };
  }
  close() {
    if (this.handle) this.call('close');
    this.handle = undefined;
  }
}
