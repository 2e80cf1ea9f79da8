// Serves the files that browser/files.js keeps in the Cache API.
self.addEventListener('message', () => self.clients.claim());

self.addEventListener('fetch', (event) => {
  if (!new URL(event.request.url).pathname.startsWith('/device-files/')) return;
  event.respondWith(
    caches
      .match(event.request.url)
      .then((response) => response ?? new Response(null, { status: 404 })),
  );
});
