/** On a phone Skia is part of the app. */
export async function loadSkia(): Promise<void> {}
