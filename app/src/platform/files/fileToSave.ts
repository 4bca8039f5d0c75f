export interface FileToSave {
  /** Neutral, since it outlives the lock. */
  name: string;
  /** A MIME type. */
  type: string;
  bytes: Uint8Array;
}
