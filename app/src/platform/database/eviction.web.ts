import type { Eviction } from './eviction';

const listeners = new Set<() => void>();
let refused = false;

async function ask(): Promise<void> {
  refused = !(await navigator.storage.persist?.().catch(() => false));
  listeners.forEach((listener) => listener());
}

/** Asks the browser not to delete the journal when space runs low. Some ask the user, so nothing waits for this. */
export function askToKeepStorage(): void {
  void ask();
  // Browsers say yes to an installed app. Chrome moves the open page into the app's window without loading it again.
  window.addEventListener('appinstalled', ask);
  matchMedia('(display-mode: standalone)').addEventListener('change', ask);
}

export const eviction: Eviction = {
  threatens: () => refused,
  subscribe(listener) {
    listeners.add(listener);
    return () => listeners.delete(listener);
  },
};
