import type { Keystore } from './secrets';

const STORE = 'secrets';
const NAME = 'device';

// Not localStorage, which reaches the disk seconds later: a crash then would strand the new journal.
function inStore<T>(mode: IDBTransactionMode, act: (store: IDBObjectStore) => IDBRequest<T>): Promise<T> {
  return new Promise((resolve, reject) => {
    const opening = indexedDB.open('keystore');
    opening.onupgradeneeded = () => opening.result.createObjectStore(STORE);
    opening.onerror = () => reject(opening.error);
    opening.onsuccess = () => {
      const transaction = opening.result.transaction(STORE, mode, { durability: 'strict' });
      const request = act(transaction.objectStore(STORE));
      transaction.oncomplete = () => resolve(request.result);
      transaction.onabort = () => reject(transaction.error);
      opening.result.close();
    };
  });
}

/** A browser has no keychain, so the secret is in the origin's storage. A passphrase makes up for that. */
export const SECRET_LIES_BESIDE_JOURNAL = true;

export const hasBiometrics = (): boolean => false;

export const createKeystore = (): Keystore => ({
  device: {
    read: async () => (await inStore<string | undefined>('readonly', (store) => store.get(NAME))) ?? null,
    write: async (value) => void (await inStore('readwrite', (store) => store.put(value, NAME))),
    remove: () => inStore('readwrite', (store) => store.delete(NAME)),
  },
  biometric: {
    read: async () => null,
    write: () => Promise.reject(new Error('A browser has no face or fingerprint unlock')),
    remove: async () => {},
  },
});
