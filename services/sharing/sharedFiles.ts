import type { Services } from '../device/types';
import { UserError } from '../models/errors';

const SHARED_DIRECTORY_PATH = 'shared/';

/** A mail app can read an attachment long after the share sheet has closed. */
const RETENTION_MS = 24 * 60 * 60 * 1000;

/**
 * Returns a new URI in the cache directory whose last segment is `fileName`, percent-encoded. Each
 * call has its own directory, so a file that another app still reads is never replaced.
 */
export function createSharedFileUri(
  { fileSystem, clock, generateId }: Pick<Services, 'fileSystem' | 'clock' | 'generateId'>,
  fileName: string,
): string {
  const directoryName = `${clock.now().getTime()}-${generateId()}`;
  const path = `${SHARED_DIRECTORY_PATH}${directoryName}/${encodeURIComponent(fileName)}`;
  return fileSystem.cacheDirectoryUri + path;
}

/** Resolves when the share sheet closes, whether or not the user sent the file anywhere. */
export async function openShareSheet(
  { sharing }: Pick<Services, 'sharing'>,
  uri: string,
  mimeType: string,
): Promise<void> {
  try {
    await sharing.shareFile(uri, mimeType);
  } catch (error) {
    throw new UserError('The share sheet did not open. Please try again.', { cause: error });
  }
}

/** Removes the shared files whose time is more than a day from the clock's. It never rejects. */
export async function clearOldSharedFiles({
  fileSystem,
  clock,
}: Pick<Services, 'fileSystem' | 'clock'>): Promise<void> {
  const directoryUri = fileSystem.cacheDirectoryUri + SHARED_DIRECTORY_PATH;
  const nowMs = clock.now().getTime();
  // What cannot be listed or removed now stays in the cache until the next launch.
  const entries = await fileSystem.listDirectory(directoryUri).catch(() => []);
  await Promise.allSettled(
    entries
      .filter(({ name }) => Math.abs(nowMs - Number.parseInt(name, 10)) > RETENTION_MS)
      .map(({ name }) => fileSystem.removeDirectory(`${directoryUri}${name}/`)),
  );
}
