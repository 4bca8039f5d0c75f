/** A browser's picker and downloads leave no copy in the app's storage. */
export async function sweepCache(): Promise<void> {}
