/** A file that the owner chose. It is read a slice at a time, since it may be larger than memory. */
export interface PickedFile {
  name: string;
  size: number;
  /** Up to `length` bytes from `start`: fewer only at the end of the file. */
  read(start: number, length: number): Promise<Uint8Array<ArrayBuffer>>;
  /** Lets go of the file. It cannot be read afterwards. */
  close(): void;
}
