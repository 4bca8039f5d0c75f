// Keeps one whole version of the app's files, and serves nothing from any other. The journal is not among them.
/* global VERSION, FILES -- the build writes these above */

self.addEventListener('install', (event) => {
  const requests = FILES.map((file) => new Request(file, { cache: 'reload' }));
  event.waitUntil(caches.open(VERSION).then((cache) => cache.addAll(requests)));
});

/** @returns {Promise<void>} */
async function dropOtherVersions() {
  for (const name of await caches.keys()) if (name !== VERSION) await caches.delete(name);
}

self.addEventListener('activate', (event) => {
  event.waitUntil(dropOtherVersions().then(() => self.clients.claim()));
});

/**
 * A page asks to be updated. Any other page may still need the old files, so it must be the only one.
 * @returns {Promise<void>}
 */
async function takeOverIfAlone() {
  const pages = await self.clients.matchAll({ type: 'window', includeUncontrolled: true });
  if (pages.length === 1) await self.skipWaiting();
}

self.addEventListener('message', (event) => event.waitUntil(takeOverIfAlone()));

self.addEventListener('fetch', (event) => {
  // Every route is the same page.
  const file = event.request.mode === 'navigate' ? '/index.html' : event.request;
  event.respondWith(caches.match(file, { cacheName: VERSION }).then((kept) => kept ?? fetch(event.request)));
});
