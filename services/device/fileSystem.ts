import { Directory, File, FileMode, Paths } from 'expo-file-system';
import { strToU8 } from 'fflate';

import type { FileReader, FileSystem, FileWriter } from './types';

function removeIfPresent(entry: File | Directory): void {
  if (entry.exists) entry.delete();
}

function prepareTargetFile(uri: string): File {
  const file = new File(uri);
  file.parentDirectory.create({ intermediates: true, idempotent: true });
  return file;
}

/** `File.write` is not atomic, and on Android it can stop early on a full disk without an error. */
async function writeAtomically(uri: string, bytes: Uint8Array, temporaryUri: string) {
  try {
    const file = new File(temporaryUri);
    file.create({ intermediates: true, overwrite: true });
    file.write(bytes);
    if (file.size !== bytes.length) {
      throw new Error(`Wrote ${file.size} of ${bytes.length} bytes for ${uri}`);
    }
    await file.move(prepareTargetFile(uri), { overwrite: true });
  } finally {
    removeIfPresent(new File(temporaryUri));
  }
}

async function openReader(uri: string): Promise<FileReader> {
  const file = new File(uri);
  const handle = file.open(FileMode.ReadOnly);
  return {
    size: file.size,
    read: async (offset, length) => {
      handle.offset = offset;
      return handle.readBytes(length);
    },
    close: async () => handle.close(),
  };
}

async function openWriter(uri: string): Promise<FileWriter> {
  const file = new File(uri);
  // iOS opens only a file that exists.
  file.create({ intermediates: true, overwrite: true });
  const handle = file.open(FileMode.WriteOnly);
  return {
    write: async (bytes) => handle.writeBytes(bytes),
    close: async () => handle.close(),
  };
}

export function createFileSystem(): FileSystem {
  const cacheDirectoryUri = Paths.cache.uri;
  let temporaryFileCount = 0;
  return {
    documentDirectoryUri: Paths.document.uri,
    cacheDirectoryUri,
    getFileSize: async (uri) => {
      const file = new File(uri);
      return file.exists ? file.size : null;
    },
    listDirectory: async (uri) => {
      const directory = new Directory(uri);
      const entries = directory.exists ? directory.list() : [];
      return entries.map((entry) => ({
        name: entry.name,
        isDirectory: entry instanceof Directory,
      }));
    },
    readBytes: async (uri) => new File(uri).bytes(),
    readBase64: async (uri) => new File(uri).base64(),
    writeFile: async (uri, content) => {
      const bytes = typeof content === 'string' ? strToU8(content) : content;
      await writeAtomically(uri, bytes, `${cacheDirectoryUri}temporary/${++temporaryFileCount}`);
    },
    copyFile: async (sourceUri, targetUri) =>
      new File(sourceUri).copy(prepareTargetFile(targetUri), { overwrite: true }),
    moveFile: async (sourceUri, targetUri) =>
      new File(sourceUri).move(prepareTargetFile(targetUri), { overwrite: true }),
    removeFile: async (uri) => removeIfPresent(new File(uri)),
    removeDirectory: async (uri) => removeIfPresent(new Directory(uri)),
    openReader,
    openWriter,
    getAvailableBytes: async () => Paths.availableDiskSpace,
  };
}
