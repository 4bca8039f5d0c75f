// The whole body, since dialogs lie outside the app's own cover.
function blankWhileHidden(): void {
  document.body.style.opacity = document.visibilityState === 'hidden' ? '0' : '';
}

/** A page has no say over a browser's tab previews, beyond going blank once it is hidden. */
export async function hideFromSwitcher(): Promise<void> {
  document.addEventListener('visibilitychange', blankWhileHidden);
}
