import { ctx as routeFiles } from 'expo-router/_ctx';

// In a browser each route is a file of its own. One that is not there when it is wanted costs 300 ms however
// soon it comes, since React keeps a blank fallback up for that long.

/** A route that fails here is asked for again when it is opened. */
const load = (file: string): Promise<unknown> => Promise.resolve(routeFiles(file)).catch(() => undefined);

// Safari has no idle callback.
const idle = (): Promise<unknown> =>
  new Promise((resolve) => (window.requestIdleCallback ?? setTimeout)(resolve));

export async function loadFirstScreen(): Promise<void> {
  await load('./(tabs)/index.tsx');
}

/** Skia and the readers of imports are no routes, and stay unloaded until they are used. */
export async function loadOtherScreens(): Promise<void> {
  for (const file of routeFiles.keys()) await idle().then(() => load(file));
}
