/**
 * The readers' libraries, which are fetched with the first file. The readers themselves are not: whatever a lazy
 * module shares with the rest of the app would have to load before the Lock screen.
 */
export let libraries: typeof import('./heavyLibraries');

export async function loadLibraries(): Promise<void> {
  libraries ??= await import('./heavyLibraries');
}
