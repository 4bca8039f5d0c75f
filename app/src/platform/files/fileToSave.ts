export interface FileToSave {
  /** Neutral, since it outlives the lock. */
  name: string;
  /** A MIME type. */
  type: string;
  bytes: Uint8Array;
}

/** A folder that the owner picks, the share sheet, or a browser's downloads. */
export type Destination = 'folder' | 'share' | 'download';

/** `notKept` is backing out. Neither a share sheet nor a download says what became of a file, so theirs is `unknown`. */
export type SaveOutcome = 'kept' | 'notKept' | 'unknown';
