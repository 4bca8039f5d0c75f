import { readdirSync, readFileSync, rmSync } from 'node:fs';
import { join, relative } from 'node:path';
import type { Lock } from '@/lock/lock';
import { connect } from '@/platform/database/connection';
import type { Connection } from '@/platform/database/connection';
import type { DatabaseKey, Storage } from '@/platform/database/driver';
import { nodeStorage } from '@/platform/database/nodeStorage';
import { makeScratchFolder } from '../support/scratch';
import { deviceWith } from './device';

const roots: string[] = [];
afterAll(() => roots.forEach((root) => rmSync(root, { recursive: true })));

async function createJournal(storage: Storage, folder: string, key: DatabaseKey) {
  const journal = await connect(storage, folder, key);
  await journal.exec('create table notes (text)');
  return journal;
}

/** A device on real encrypted files, whose journals hold one table of notes. */
export function deviceOnFiles(iterations?: number) {
  const root = makeScratchFolder('lock-');
  roots.push(root);
  const device = deviceWith({ storage: nodeStorage(root), createJournal, openJournal: connect, iterations });
  const files = () =>
    Object.fromEntries(
      readdirSync(root, { recursive: true, withFileTypes: true })
        .filter((entry) => entry.isFile())
        .map((entry) => join(entry.parentPath, entry.name))
        .map((path) => [relative(root, path), readFileSync(path)]),
    );
  return Object.assign(device, { root, files });
}

export function journalOf(lock: Lock<Connection>): Connection {
  const state = lock.state();
  if (state.name !== 'open') throw new Error(`The lock is at ${state.name}`);
  return state.journal;
}
