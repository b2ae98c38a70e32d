/* global BUILD -- `{ version, files }`, which scripts/lib/installable.js writes above this code. */

async function keepBuild() {
  const cache = await caches.open(BUILD.version);
  await cache.addAll(BUILD.files);
  await self.skipWaiting();
}

async function dropOlderBuilds() {
  const older = (await caches.keys()).filter((version) => version !== BUILD.version);
  await Promise.all(older.map((version) => caches.delete(version)));
  await self.clients.claim();
}

async function keptCopyOf(request) {
  const copy = await caches.match(request.mode === 'navigate' ? '/index.html' : request, {
    cacheName: BUILD.version,
    ignoreSearch: true,
  });
  return copy ?? Response.error();
}

self.addEventListener('install', (event) => event.waitUntil(keepBuild()));
self.addEventListener('activate', (event) => event.waitUntil(dropOlderBuilds()));

// The launcher is on this computer and answers or refuses at once, so asking it first costs nothing
// and shows a new version straight away.
self.addEventListener('fetch', (event) => {
  event.respondWith(fetch(event.request).catch(() => keptCopyOf(event.request)));
});
