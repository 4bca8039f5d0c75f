const goHome = (): void => history.replaceState(null, '', '/');

/** Shows no other address, whatever a link, a reload or the Back button asks for. Returns how to stop. */
export function keepAddressAtHome(): () => void {
  goHome();
  window.addEventListener('popstate', goHome);
  return () => window.removeEventListener('popstate', goHome);
}
