import type { FileReader, FileSystem, FileWriter } from '../device/types';

const CHUNK_BYTES = 1024 * 1024;

/** For files that nothing refers to, so a failure is harmless. It never rejects. */
export async function removeFiles(fileSystem: FileSystem, uris: readonly string[]): Promise<void> {
  await Promise.allSettled(uris.map((uri) => fileSystem.removeFile(uri)));
}

export async function withFileReader<Result>(
  fileSystem: FileSystem,
  uri: string,
  read: (reader: FileReader) => Promise<Result>,
): Promise<Result> {
  const reader = await fileSystem.openReader(uri);
  try {
    return await read(reader);
  } finally {
    await reader.close();
  }
}

/** Resolves to the size of the file. When it rejects, it has removed the partial file. */
export async function withFileWriter(
  fileSystem: FileSystem,
  uri: string,
  write: (writer: Pick<FileWriter, 'write'>) => Promise<void>,
): Promise<number> {
  try {
    const writer = await fileSystem.openWriter(uri);
    let byteCount = 0;
    const writeBytes = (bytes: Uint8Array) => {
      byteCount += bytes.length;
      return writer.write(bytes);
    };
    await write({ write: writeBytes }).finally(() => writer.close());
    // On a full disk, Android can write only a part without an error.
    const size = await fileSystem.getFileSize(uri);
    if (size !== byteCount) throw new Error(`Wrote ${size} of ${byteCount} bytes to ${uri}`);
    return size;
  } catch (error) {
    await removeFiles(fileSystem, [uri]);
    throw error;
  }
}

export interface ByteRange {
  offset: number;
  length: number;
}

/** Holds one chunk in memory at a time. */
export async function readInChunks(
  reader: FileReader,
  { offset, length }: ByteRange,
  onChunk: (chunk: Uint8Array) => Promise<void>,
  chunkBytes = CHUNK_BYTES,
): Promise<void> {
  for (let position = 0; position < length; position += chunkBytes) {
    await onChunk(await reader.read(offset + position, Math.min(chunkBytes, length - position)));
  }
}
