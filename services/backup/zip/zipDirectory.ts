import { strFromU8 } from 'fflate';

import type { FileReader } from '../../device/types';
import { UserError } from '../../models/errors';
import { DamagedFileError } from '../errors';

// fflate reads a zip either whole in memory or front to back, where it takes image bytes that look
// like a header for the end of an entry. So the entries are located from the central directory.

const END_RECORD_SIGNATURE = 0x06054b50;
const END_RECORD_BYTES = 22;
const MAX_COMMENT_BYTES = 0xffff;
const ENTRY_SIGNATURE = 0x02014b50;
const ENTRY_HEADER_BYTES = 46;
const MAX_DIRECTORY_BYTES = 32 * 1024 * 1024;
const ENCRYPTED_FLAG = 1;
const UNSAFE_PATH = /^[/\\]|^[a-z]:|(^|[/\\])\.\.([/\\]|$)/i;

export interface ZipEntry {
  path: string;
  compressionMethod: number;
  checksum: number;
  compressedSize: number;
  size: number;
  headerOffset: number;
}

export function createDataView(bytes: Uint8Array): DataView {
  return new DataView(bytes.buffer, bytes.byteOffset, bytes.length);
}

function createDirectoryError(): UserError {
  return new DamagedFileError('its list of contents cannot be read');
}

async function readEndRecord(reader: FileReader) {
  const length = Math.min(reader.size, END_RECORD_BYTES + MAX_COMMENT_BYTES);
  const view = createDataView(await reader.read(reader.size - length, length));
  for (let offset = view.byteLength - END_RECORD_BYTES; offset >= 0; offset--) {
    if (view.getUint32(offset, true) !== END_RECORD_SIGNATURE) continue;
    return {
      entryCount: view.getUint16(offset + 10, true),
      directorySize: view.getUint32(offset + 12, true),
      directoryOffset: view.getUint32(offset + 16, true),
    };
  }
  throw new UserError(
    'This file is incomplete: its end is missing. Download or copy it again, and wait until the ' +
      'transfer has finished.',
  );
}

/** Resolves to the entries by path. Rejects a zip that has an unsafe path in any entry. */
export async function readZipDirectory(reader: FileReader): Promise<Map<string, ZipEntry>> {
  const { entryCount, directorySize, directoryOffset } = await readEndRecord(reader);
  if (directorySize > MAX_DIRECTORY_BYTES || directoryOffset + directorySize > reader.size) {
    throw createDirectoryError();
  }
  const bytes = await reader.read(directoryOffset, directorySize);
  const view = createDataView(bytes);
  const entries = new Map<string, ZipEntry>();
  for (let offset = 0; entries.size < entryCount;) {
    const pathOffset = offset + ENTRY_HEADER_BYTES;
    if (pathOffset > bytes.length || view.getUint32(offset, true) !== ENTRY_SIGNATURE) {
      throw createDirectoryError();
    }
    const pathEnd = pathOffset + view.getUint16(offset + 28, true);
    const entry: ZipEntry = {
      path: strFromU8(bytes.subarray(pathOffset, pathEnd), true),
      compressionMethod: view.getUint16(offset + 10, true),
      checksum: view.getInt32(offset + 16, true),
      compressedSize: view.getUint32(offset + 20, true),
      size: view.getUint32(offset + 24, true),
      headerOffset: view.getUint32(offset + 42, true),
    };
    if (UNSAFE_PATH.test(entry.path)) {
      throw new UserError(
        'This file is not safe to open: it would put a file outside the app’s own folder.',
      );
    }
    if (view.getUint16(offset + 8, true) & ENCRYPTED_FLAG) {
      throw new UserError('This file is protected by a password. Choose a copy without one.');
    }
    if (entries.has(entry.path) || entry.headerOffset + entry.compressedSize > directoryOffset) {
      throw createDirectoryError();
    }
    entries.set(entry.path, entry);
    offset = pathEnd + view.getUint16(offset + 30, true) + view.getUint16(offset + 32, true);
  }
  return entries;
}
