import 'expo-router/entry';
// The router loads every layout at once. This puts them, and so the Lock screen, in the first file.
import './app/_layout';
import './app/(tabs)/_layout';

// Expo gathers whatever two routes share in one more file, with parts of Trends, Import and Backup among it.
// The build takes that file off the page and names it here, so that it loads only once it is about to be needed.
const shared = document.querySelector<HTMLMetaElement>('meta[name="shared-code"]')?.content;

if (shared) {
  const metro = globalThis as unknown as { __loadBundleAsync(path: string): Promise<void> };
  const load = metro.__loadBundleAsync;
  metro.__loadBundleAsync = (path) => load(shared).then(() => load(path));

  // It arrives while the PIN is typed. If that fails, the first route asks again.
  for (const type of ['pointerdown', 'input']) {
    addEventListener(type, () => load(shared).catch(() => undefined), { capture: true, once: true });
  }
}
