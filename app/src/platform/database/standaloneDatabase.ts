import type { Destination, SaveOutcome } from '../files/fileToSave';
import type { DatabaseKey, Driver } from './driver';

/** A database file on its way into or out of the app. It lies in the cache, so a crash leaves it for the next sweep. */
export interface StandaloneDatabase {
  /** Makes the empty file a copy of these slices, and may leave them empty. */
  fill(slices: AsyncIterable<Uint8Array<ArrayBuffer>>): Promise<void>;
  open(key: DatabaseKey): Promise<Driver>;
  /** In bytes, while no driver has it open. */
  size(): Promise<number>;
  /** Up to `length` of the closed file's bytes, from `start`. */
  read(start: number, length: number): Promise<Uint8Array<ArrayBuffer>>;
  /** Saves the closed file, as `saveFile` does. It can be called again. */
  save(to?: Destination): Promise<SaveOutcome>;
  discard(): Promise<void>;
}

/** Makes an empty one, which would be saved under this name. */
export type NewStandaloneDatabase = (name: string) => Promise<StandaloneDatabase>;

export const STANDALONE_TYPE = 'application/octet-stream';
