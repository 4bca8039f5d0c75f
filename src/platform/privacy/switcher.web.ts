/** A page has no say over a browser's tab previews, beyond covering itself once hidden. */
export async function hideFromSwitcher(): Promise<void> {}
