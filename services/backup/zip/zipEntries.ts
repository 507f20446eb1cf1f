import { Inflate, ZipPassThrough } from 'fflate';

import type { FileReader } from '../../device/types';
import { readInChunks } from '../../files/fileAccess';
import { DamagedFileError } from '../errors';
import { createDataView, type ZipEntry } from './zipDirectory';

const LOCAL_HEADER_SIGNATURE = 0x04034b50;
const LOCAL_HEADER_BYTES = 30;
const STORED_METHOD = 0;
const DEFLATED_METHOD = 8;
/** Deflate expands at most 1,032 times, so one chunk of this size inflates to at most 34 MB. */
const DEFLATED_CHUNK_BYTES = 32 * 1024;

/**
 * Passes the content of `entry` to `onChunk` piece by piece. It rejects after the last piece when
 * the size or checksum differs, with a message that names `subject`, such as "a photo or plan".
 */
export async function streamZipEntry(
  reader: FileReader,
  entry: ZipEntry,
  subject: string,
  onChunk: (chunk: Uint8Array) => Promise<void> | void,
): Promise<void> {
  const createError = (cause?: unknown) => new DamagedFileError(`${subject} cannot be read`, cause);
  const header = createDataView(await reader.read(entry.headerOffset, LOCAL_HEADER_BYTES));
  if (header.byteLength < LOCAL_HEADER_BYTES) throw createError();
  if (header.getUint32(0, true) !== LOCAL_HEADER_SIGNATURE) throw createError();
  const headerBytes = LOCAL_HEADER_BYTES + header.getUint16(26, true) + header.getUint16(28, true);
  const range = { offset: entry.headerOffset + headerBytes, length: entry.compressedSize };

  // fflate exposes its CRC-32 only through this class, as `crc` after the final chunk.
  const digest = new ZipPassThrough(entry.path);
  digest.ondata = () => undefined;
  const acceptChunk = async (chunk: Uint8Array) => {
    if (digest.size + chunk.length > entry.size) throw createError();
    digest.push(chunk);
    await onChunk(chunk);
  };

  if (entry.compressionMethod === STORED_METHOD) {
    await readInChunks(reader, range, acceptChunk);
  } else if (entry.compressionMethod === DEFLATED_METHOD) {
    const inflatedChunks: Uint8Array[] = [];
    const inflater = new Inflate((chunk) => inflatedChunks.push(chunk));
    const inflateChunk = async (compressedChunk: Uint8Array) => {
      try {
        inflater.push(compressedChunk);
      } catch (error) {
        throw createError(error);
      }
      for (const chunk of inflatedChunks.splice(0)) await acceptChunk(chunk);
    };
    await readInChunks(reader, range, inflateChunk, DEFLATED_CHUNK_BYTES);
  } else {
    throw createError();
  }
  digest.push(new Uint8Array(0), true);
  if (digest.size !== entry.size || digest.crc !== entry.checksum) throw createError();
}

/** The caller bounds `entry.size`. */
export async function readZipEntry(
  reader: FileReader,
  entry: ZipEntry,
  subject: string,
): Promise<Uint8Array> {
  const bytes = new Uint8Array(entry.size);
  let offset = 0;
  await streamZipEntry(reader, entry, subject, (chunk) => {
    bytes.set(chunk, offset);
    offset += chunk.length;
  });
  return bytes;
}
