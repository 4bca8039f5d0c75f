import { Refusal } from '@/domain/failure';
import { randomSecret } from '@/platform/crypto/wrapping';
import { connect } from '@/platform/database/connection';
import type { Connection } from '@/platform/database/connection';
import type { Storage } from '@/platform/database/driver';
import type { Keystore } from '@/platform/keystore/secrets';
import type { Keyring } from './keyring';

const FOLDER = 'keyring';
const FORMAT_VERSION = 2;

const CREATE = `
  create table if not exists keyring (id integer primary key, document text not null);
  pragma user_version = ${FORMAT_VERSION}`;

/** There is a keyring, but this device holds no secret that opens it. */
export class Stranded extends Error {}

export interface KeyringFile {
  /** Null when none was ever saved. */
  load(): Promise<Keyring | null>;
  save(keyring: Keyring): Promise<void>;
  /** Deletes every folder, then the keyring, then the secrets. */
  destroy(): Promise<void>;
  close(): Promise<void>;
}

/** The keyring at rest: one row in a database of its own, encrypted under the device's secret. */
export function keyringFile(storage: Storage, keystore: Keystore): KeyringFile {
  let connection: Connection | undefined;
  let checkpointed: Keyring['slots'] | undefined;

  async function disconnect(): Promise<void> {
    const closing = connection?.close();
    connection = undefined;
    await closing;
  }

  async function newSecret(): Promise<string> {
    const secret = randomSecret();
    await keystore.device.write(secret);
    // Android does not report a failed write.
    if ((await keystore.device.read()) === secret) return secret;
    throw new Refusal({ code: 'secretNotStored' });
  }

  async function open(): Promise<Connection> {
    const hex = await keystore.device.read();
    if (hex === null) throw new Stranded();
    return connect(storage, FOLDER, { hex }).catch((error: unknown) => {
      throw /not a database/i.test(String(error)) ? new Stranded() : error;
    });
  }

  /** Until a checkpoint, the file or its log still holds a removed slot, or one that an old PIN alone unwraps. */
  async function dropOldSlots(sql: Connection, slots: Keyring['slots']): Promise<void> {
    checkpointed = await sql.exec('pragma wal_checkpoint(truncate)').then(
      () => slots,
      // The next save tries again.
      () => undefined,
    );
  }

  async function removeSecrets(): Promise<void> {
    await keystore.biometric.remove();
    await keystore.device.remove();
  }

  return {
    close: disconnect,

    async load() {
      await disconnect();
      if (!(await storage.exists(FOLDER))) {
        // An erase that was cut short, or a removed app on an iPhone, leaves secrets that guard nothing.
        if ((await storage.list()).length === 0) await removeSecrets().catch(() => undefined);
        return null;
      }
      connection = await open();
      const [header] = await connection.all<{ user_version: number }>('pragma user_version');
      if (header?.user_version === 0) return null;
      if (!header || header.user_version > FORMAT_VERSION) throw new Refusal({ code: 'keyringTooNew' });
      const [row] = await connection.all<{ document: string }>('select document from keyring');
      if (!row) throw new Error('the keyring is empty');
      const stored = JSON.parse(row.document) as Keyring;
      // Version 1 had no passphrases.
      const slots = stored.slots.map((slot) => ({ ...slot, passphrase: slot.passphrase ?? null }));
      // The last launch may have ended between a save and this.
      await dropOldSlots(connection, slots);
      return { ...stored, slots };
    },

    async save(keyring) {
      connection ??= await connect(storage, FOLDER, {
        hex: (await keystore.device.read()) ?? (await newSecret()),
      });
      await connection.transaction(async (sql) => {
        await sql.exec(CREATE);
        await sql.run([['replace into keyring values (1, ?)', [[JSON.stringify(keyring)]]]]);
      });
      if (keyring.slots !== checkpointed) await dropOldSlots(connection, keyring.slots);
    },

    async destroy() {
      await disconnect();
      for (const folder of await storage.list()) if (folder !== FOLDER) await storage.erase(folder);
      await storage.erase(FOLDER);
      await removeSecrets();
    },
  };
}
