import type { DirectoryEntry, FileSystem } from '../../services/device/types';
import {
  getCacheDirectoryUri,
  getDocumentDirectoryUri,
  openWritable,
  readFile,
  resolveEntry,
  writeBlob,
} from './originFiles';

/** Resolves to `fallback` when `operation` rejects because the file or directory is missing. */
async function defaultIfMissing<Result>(operation: () => Promise<Result>, fallback: Result) {
  try {
    return await operation();
  } catch (error) {
    const isMissing =
      error instanceof DOMException && ['NotFoundError', 'TypeMismatchError'].includes(error.name);
    if (isMissing) return fallback;
    throw error;
  }
}

async function listEntries(uri: string): Promise<DirectoryEntry[]> {
  const { parent, name } = await resolveEntry(uri);
  const entries: DirectoryEntry[] = [];
  for await (const handle of (await parent.getDirectoryHandle(name)).values()) {
    entries.push({ name: handle.name, isDirectory: handle.kind === 'directory' });
  }
  return entries;
}

function removeEntry(uri: string): Promise<void> {
  return defaultIfMissing(async () => {
    const { parent, name } = await resolveEntry(uri);
    await parent.removeEntry(name, { recursive: true });
  }, undefined);
}

async function copyFile(sourceUri: string, targetUri: string): Promise<void> {
  await writeBlob(targetUri, await readFile(sourceUri));
}

async function readBlobBytes(blob: Blob): Promise<Uint8Array> {
  return new Uint8Array(await blob.arrayBuffer());
}

function readBlobBase64(blob: Blob): Promise<string> {
  return new Promise((resolve, reject) => {
    const reader = new FileReader();
    reader.onload = () => resolve(String(reader.result).replace(/^data:[^,]*,?/, ''));
    reader.onerror = () => reject(reader.error);
    reader.readAsDataURL(blob);
  });
}

export function createFileSystem(): FileSystem {
  return {
    documentDirectoryUri: getDocumentDirectoryUri(),
    cacheDirectoryUri: getCacheDirectoryUri(),
    getFileSize: (uri) =>
      defaultIfMissing<number | null>(async () => (await readFile(uri)).size, null),
    listDirectory: (uri) => defaultIfMissing(() => listEntries(uri), []),
    readBytes: async (uri) => readBlobBytes(await readFile(uri)),
    readBase64: async (uri) => readBlobBase64(await readFile(uri)),
    writeFile: (uri, content) => writeBlob(uri, new Blob([content as BlobPart])),
    copyFile,
    async moveFile(sourceUri, targetUri) {
      await copyFile(sourceUri, targetUri);
      await removeEntry(sourceUri);
    },
    removeFile: removeEntry,
    removeDirectory: removeEntry,
    async openReader(uri) {
      const file = await readFile(uri);
      return {
        size: file.size,
        read: (offset, length) => readBlobBytes(file.slice(offset, offset + length)),
        close: async () => undefined,
      };
    },
    async openWriter(uri) {
      const writable = await openWritable(uri);
      return {
        write: (bytes) => writable.write(bytes as BufferSource),
        close: () => writable.close(),
      };
    },
    async getAvailableBytes() {
      const { quota = 0, usage = 0 } = await navigator.storage.estimate();
      return quota - usage;
    },
  };
}
