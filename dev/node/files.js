// The synchronous fs calls complete under Jest's fake timers; callers still see promises.
import fs from 'node:fs';
import path from 'node:path';

function createParentDirectory(uri) {
  fs.mkdirSync(path.dirname(uri), { recursive: true });
}

/** The interface of src/device/files.js on the disk under rootDirectory; a URI is a path. */
export function createNodeFiles(rootDirectory) {
  return {
    resolveDocument: (relativePath) => path.join(rootDirectory, 'documents', relativePath),
    resolveCache: (relativePath) => path.join(rootDirectory, 'cache', relativePath),
    getAvailableBytes: async () => 64 * 1024 ** 3,
    exists: async (uri) => fs.existsSync(uri),
    getSize: async (uri) => fs.statSync(uri, { throwIfNoEntry: false })?.size ?? 0,
    readBytes: async (uri) => new Uint8Array(fs.readFileSync(uri)),
    readBase64: async (uri) => fs.readFileSync(uri, 'base64'),
    listNames: async (uri) => (fs.existsSync(uri) ? fs.readdirSync(uri) : []),
    async writeBytes(uri, bytes) {
      createParentDirectory(uri);
      fs.writeFileSync(uri, bytes);
    },
    async copy(sourceUri, destinationUri) {
      createParentDirectory(destinationUri);
      fs.copyFileSync(sourceUri, destinationUri);
    },
    async move(sourceUri, destinationUri) {
      createParentDirectory(destinationUri);
      fs.renameSync(sourceUri, destinationUri);
    },
    remove: async (uri) => fs.rmSync(uri, { recursive: true, force: true }),
    async openReader(uri) {
      const descriptor = fs.openSync(uri, 'r');
      return {
        async read(offset, length) {
          const bytes = new Uint8Array(length);
          return bytes.subarray(0, fs.readSync(descriptor, bytes, 0, length, offset));
        },
        close: async () => fs.closeSync(descriptor),
      };
    },
    async openWriter(uri) {
      createParentDirectory(uri);
      const descriptor = fs.openSync(uri, 'w');
      return {
        write: async (bytes) => fs.writeFileSync(descriptor, bytes),
        close: async () => fs.closeSync(descriptor),
      };
    },
  };
}
