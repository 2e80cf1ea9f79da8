import { Directory, File, FileMode, Paths } from 'expo-file-system';

/** Paths.join leaves these characters unescaped, and Android's java.net.URI rejects them. */
const ILLEGAL_URI_CHARACTERS = /[[\]^|]/g;

function resolveUri(directory, relativePath) {
  return Paths.join(directory, relativePath).replace(ILLEGAL_URI_CHARACTERS, encodeURIComponent);
}

function createParentDirectory(uri) {
  new File(uri).parentDirectory.create({ intermediates: true, idempotent: true });
}

/** File access by absolute URI. Writing creates parent directories and replaces an existing file. */
export const files = {
  resolveDocument: (relativePath) => resolveUri(Paths.document, relativePath),

  resolveCache: (relativePath) => resolveUri(Paths.cache, relativePath),

  /** Returns null when the system does not report it. */
  getAvailableBytes: async () => Paths.availableDiskSpace ?? null,

  exists: async (uri) => new File(uri).exists,

  /** Returns 0 for a missing file. */
  getSize: async (uri) => new File(uri).size ?? 0,

  readBytes: async (uri) => new File(uri).bytes(),

  readBase64: async (uri) => new File(uri).base64(),

  /** Lists the names in a directory; a missing directory is empty. */
  async listNames(uri) {
    const directory = new Directory(uri);
    return directory.exists ? directory.list().map((item) => item.name) : [];
  },

  async writeBytes(uri, bytes) {
    const writer = await files.openWriter(uri);
    try {
      await writer.write(bytes);
    } finally {
      await writer.close();
    }
  },

  async copy(sourceUri, destinationUri) {
    createParentDirectory(destinationUri);
    await new File(sourceUri).copy(new File(destinationUri), { overwrite: true });
  },

  async move(sourceUri, destinationUri) {
    createParentDirectory(destinationUri);
    await new File(sourceUri).move(new File(destinationUri), { overwrite: true });
  },

  /** Deletes a file, or a directory with its contents. A missing path is not an error. */
  async remove(uri) {
    const { exists, isDirectory } = Paths.info(uri);
    if (exists) (isDirectory ? new Directory(uri) : new File(uri)).delete();
  },

  /** read(offset, length) returns fewer than length bytes at the end of the file. */
  async openReader(uri) {
    const handle = new File(uri).open(FileMode.ReadOnly);
    return {
      async read(offset, length) {
        handle.offset = offset;
        return handle.readBytes(length);
      },
      close: async () => handle.close(),
    };
  },

  async openWriter(uri) {
    const file = new File(uri);
    file.create({ intermediates: true, overwrite: true });
    const handle = file.open(FileMode.WriteOnly);
    return {
      write: async (bytes) => handle.writeBytes(bytes),
      close: async () => handle.close(),
    };
  },
};
