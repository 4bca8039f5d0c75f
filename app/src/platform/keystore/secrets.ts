/** One secret that the system keeps for the app. */
export interface Secret {
  /** Null when there is none. Rejects when it cannot be read just now. */
  read(): Promise<string | null>;
  write(value: string): Promise<void>;
  remove(): Promise<void>;
}

export interface Keystore {
  /** Never leaves this device. */
  device: Secret;
  /** Given up only to a face or finger that was enrolled when it was written. Lost when that set changes. */
  biometric: Secret;
}
