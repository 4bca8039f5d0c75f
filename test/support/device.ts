import { mkdirSync, readdirSync, readFileSync, rmSync } from 'node:fs';
import { join } from 'node:path';
import { makeScratchFolder } from './scratch';

/** All that the faked phone holds. Each test gets a new one. */
export const device = {
  /** Holds the app's `documents` and `cache`, and `saved`, the folder that the owner picks. */
  folder: '',
  /** expo-secure-store's items, with the options of their first write. */
  keychain: new Map<string, { value: string; options: Record<string, unknown> }>(),
  openDatabases: new Set<{ closeAsync(): Promise<void> }>(),
  hasSqlCipher: true,
  locale: 'en-US',
  uses24Hours: true,
  /** Where the phone has travelled to. As on Hermes, Date stays in the zone that it started in. */
  timeZone: undefined as string | undefined,
  /** False is backing out of the folder chooser. */
  picksFolder: true,
  hasShareSheet: true,
  /** What the share sheet was given, oldest first. That keeps nothing: see `savedFiles`. */
  shared: [] as { name: string; type?: string; bytes: Buffer }[],
  /** What the owner picks in the file chooser. Undefined is backing out. */
  chosenFile: undefined as { name: string; content: Uint8Array | string; inCloud?: boolean } | undefined,
  /** What a face or fingerprint prompt comes to. `changed` is after another was enrolled. */
  biometrics: 'none' as 'none' | 'recognised' | 'cancelled' | 'changed',
  /** While the phone itself is locked, iOS gives out nothing from the keychain. */
  keychainLocked: false,
  hiddenFromSwitcher: false,
  /** While set, every copy of a file and every statement that would change a database fails with this message. */
  writeError: undefined as string | undefined,
};

/** What is in the folder that the owner picks. */
export const savedFiles = () =>
  readdirSync(join(device.folder, 'saved')).map((name) => ({
    name,
    bytes: readFileSync(join(device.folder, 'saved', name)),
  }));

/** What the system does when the app's process ends. */
export async function closeDatabases() {
  for (const database of device.openDatabases) await database.closeAsync();
}

export async function discardDevice() {
  await closeDatabases();
  if (device.folder) rmSync(device.folder, { recursive: true, force: true });
}

export async function newDevice() {
  await discardDevice();
  // The space shows up any code that takes a file URI for a path.
  const folder = makeScratchFolder('a phone-');
  for (const name of ['documents', 'cache', 'saved']) mkdirSync(join(folder, name));
  device.shared = [];
  device.chosenFile = undefined;
  Object.assign(device, { folder, keychain: new Map(), hasSqlCipher: true, writeError: undefined });
  Object.assign(device, { biometrics: 'none', hiddenFromSwitcher: false, keychainLocked: false });
  Object.assign(device, { picksFolder: true, hasShareSheet: true });
  Object.assign(device, { locale: 'en-US', uses24Hours: true, timeZone: undefined });
}
