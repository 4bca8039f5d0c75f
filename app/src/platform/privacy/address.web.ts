import { randomId } from '../crypto/random';

// A page cannot clear the browser's history. Each entry is marked with the visit that made it instead, and one
// from before the last lock leads home: in a decoy, Back would else retrace the screens of the journal above.
let visit = '';
let isLocked = false;

for (const method of ['pushState', 'replaceState'] as const) {
  const write = history[method].bind(history);
  history[method] = (state: object | null, ...rest) => write({ ...state, visit }, ...rest);
}

const goHome = (): void => history.replaceState(null, '', '/');

// Added before the router's own listener, which then finds the address changed.
window.addEventListener('popstate', ({ state }: { state: { visit?: string } | null }) => {
  if (isLocked || state?.visit !== visit) goHome();
});

/** Shows no other address, whatever a link, a reload or the Back button asks for. Returns how to stop. */
export function keepAddressAtHome(): () => void {
  visit = randomId();
  isLocked = true;
  goHome();
  return () => void (isLocked = false);
}
