/** Whether the system may delete the app's storage by itself. */
export interface Eviction {
  threatens(): boolean;
  subscribe(listener: () => void): () => void;
}

/** A phone never clears an app's documents. */
export const eviction: Eviction = { threatens: () => false, subscribe: () => () => undefined };
