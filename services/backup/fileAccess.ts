import type { FileReader, FileSystem, FileWriter } from '../device/types';

const CHUNK_BYTES = 1024 * 1024;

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

/** Removes the partial file when `write` rejects. */
export async function withFileWriter(
  fileSystem: FileSystem,
  uri: string,
  write: (writer: FileWriter) => Promise<void>,
): Promise<void> {
  try {
    const writer = await fileSystem.openWriter(uri);
    await write(writer).finally(() => writer.close());
  } catch (error) {
    await fileSystem.removeFile(uri).catch(() => undefined);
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
