import type { FileSystem } from '../device/types';
import { UserError } from '../models/errors';
import { formatFileSize } from '../text/fileSize';

/** Stays free after a large write, so that the write never takes the room of the next commit. */
const RESERVED_BYTES = 1_000_000;

export async function assertFreeSpace(fileSystem: FileSystem, byteCount: number): Promise<void> {
  const availableBytes = await fileSystem.getAvailableBytes();
  const requiredBytes = byteCount + RESERVED_BYTES;
  if (requiredBytes > availableBytes) {
    throw new UserError(
      `There is not enough room on this phone. This needs ${formatFileSize(requiredBytes)}, and ` +
        `${formatFileSize(availableBytes)} is free. Free some space and try again.`,
    );
  }
}
