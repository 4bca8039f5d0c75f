/** Whether the last launch ended behind a PIN. It only chooses what is drawn while the keyring is being read. */
export interface LockScreenHint {
  read(): boolean;
  write(expected: boolean): void;
}

/** A phone reads its keyring at once. */
export const lockScreenHint: LockScreenHint = { read: () => false, write: () => undefined };
