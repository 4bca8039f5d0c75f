// Starts the service worker. An update replaces a page only before anyone has touched it; otherwise it waits for the next load.

let touched = false;
for (const type of ['pointerdown', 'keydown', 'input']) {
  addEventListener(type, () => (touched = true), { capture: true, once: true });
}

/** @returns {Promise<void>} */
async function register() {
  const { serviceWorker } = navigator;
  const registration = await serviceWorker.register('/service-worker.js');

  /** @returns {void} */
  function takeUpdate() {
    if (touched || !registration.waiting || !serviceWorker.controller) return;
    serviceWorker.oncontrollerchange = () => location.reload();
    registration.waiting.postMessage('take over');
  }

  /** @returns {void} */
  function watch() {
    registration.installing?.addEventListener('statechange', takeUpdate);
    takeUpdate();
  }

  registration.onupdatefound = watch;
  watch();
  await registration.update();
}

// With the server gone there is no update to find, and where service workers are off the app still runs.
addEventListener('load', () => register().catch(() => undefined));
