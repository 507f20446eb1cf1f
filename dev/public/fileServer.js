// A service worker that serves the origin private file system under /device/, so that an <img>
// can load the URIs of the file system stand-in.
const PATH_PREFIX = '/device/';

async function createFileResponse(pathname) {
  const names = pathname.slice(PATH_PREFIX.length).split('/').map(decodeURIComponent);
  const fileName = names.pop();
  try {
    let directory = await navigator.storage.getDirectory();
    for (const name of names) directory = await directory.getDirectoryHandle(name);
    const handle = await directory.getFileHandle(fileName);
    return new Response(await handle.getFile());
  } catch {
    // An empty response fails the image as a 404 does, without logging a console error.
    return new Response(null, { status: 204 });
  }
}

self.addEventListener('install', () => self.skipWaiting());

self.addEventListener('message', (event) => event.waitUntil(self.clients.claim()));

self.addEventListener('fetch', (event) => {
  const { pathname } = new URL(event.request.url);
  if (pathname.startsWith(PATH_PREFIX)) event.respondWith(createFileResponse(pathname));
});
