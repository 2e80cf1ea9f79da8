// Files live in the Cache API under ROOT. public/fileWorker.js serves them, so a file's URI also
// works as an image source.
const ROOT = `${globalThis.location?.origin}/device-files`;

async function openCache() {
  await navigator.serviceWorker.register('/fileWorker.js');
  const registration = await navigator.serviceWorker.ready;
  if (!navigator.serviceWorker.controller) {
    await new Promise((resolve) => {
      navigator.serviceWorker.addEventListener('controllerchange', resolve);
      registration.active.postMessage('claim');
    });
  }
  return caches.open('device-files');
}

function resolvePath(directory, relativePath) {
  return `${ROOT}/${directory}/${relativePath.split('/').map(encodeURIComponent).join('/')}`;
}

export function createBrowserFiles() {
  const cachePromise = openCache();

  /** Pickers and the image manipulator return blob: and data: URIs, which fetch reads. */
  async function findBlob(uri) {
    const response = uri.startsWith(ROOT)
      ? await (await cachePromise).match(uri)
      : await fetch(uri);
    return response?.blob();
  }

  async function readBlob(uri) {
    const blob = await findBlob(uri);
    if (!blob) throw new Error(`No file exists at ${uri}`);
    return blob;
  }

  async function writeBlob(uri, blob) {
    await (await cachePromise).put(uri, new Response(blob));
  }

  async function listUris(directoryUri) {
    const requests = await (await cachePromise).keys();
    return requests.map(({ url }) => url).filter((url) => url.startsWith(`${directoryUri}/`));
  }

  async function remove(uri) {
    const cache = await cachePromise;
    const isDirectory = !/\.\w+$/.test(uri);
    const uris = isDirectory ? await listUris(uri) : [uri];
    await Promise.all(uris.map((each) => cache.delete(each)));
  }

  const toBytes = async (blob) => new Uint8Array(await blob.arrayBuffer());
  const copy = async (sourceUri, destinationUri) =>
    writeBlob(destinationUri, await readBlob(sourceUri));

  return {
    resolveDocument: (relativePath) => resolvePath('documents', relativePath),
    resolveCache: (relativePath) => resolvePath('cache', relativePath),
    getAvailableBytes: async () => null,
    exists: async (uri) => Boolean(await findBlob(uri)),
    getSize: async (uri) => (await findBlob(uri))?.size ?? 0,
    readBytes: async (uri) => toBytes(await readBlob(uri)),
    readBase64: async (uri) =>
      btoa(
        Array.from(await toBytes(await readBlob(uri)), (byte) => String.fromCharCode(byte)).join(
          '',
        ),
      ),
    async listNames(uri) {
      const names = (await listUris(uri)).map((each) => each.slice(uri.length + 1).split('/')[0]);
      return [...new Set(names)].map(decodeURIComponent);
    },
    writeBytes: (uri, bytes) => writeBlob(uri, new Blob([bytes])),
    copy,
    async move(sourceUri, destinationUri) {
      await copy(sourceUri, destinationUri);
      await remove(sourceUri);
    },
    remove,
    async openReader(uri) {
      const blob = await readBlob(uri);
      return {
        read: (offset, length) => toBytes(blob.slice(offset, offset + length)),
        close: async () => {},
      };
    },
    async openWriter(uri) {
      const chunks = [];
      return {
        write: async (bytes) => void chunks.push(new Blob([bytes])),
        close: () => writeBlob(uri, new Blob(chunks)),
      };
    },
  };
}
