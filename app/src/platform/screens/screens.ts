import { ctx } from 'expo-router/_ctx';

/** The files under src/app. */
export const routeFiles = ctx;

// Safari has no idle callback.
const idle = (): Promise<unknown> =>
  new Promise((resolve) => (globalThis.requestIdleCallback ?? setTimeout)(resolve));

/** Runs each route's module while nothing else is going on, so that its first opening need not. */
export async function prepareScreens(): Promise<void> {
  for (const file of routeFiles.keys()) await idle().then(() => routeFiles(file));
}
