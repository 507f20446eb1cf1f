import type { Services } from '../device/types';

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

/** Removes the shared files that are older than a day. It never rejects. */
export async function clearOldSharedFiles({
  fileSystem,
  clock,
}: Pick<Services, 'fileSystem' | 'clock'>): Promise<void> {
  const directoryUri = fileSystem.cacheDirectoryUri + SHARED_DIRECTORY_PATH;
  const cutoffTime = clock.now().getTime() - RETENTION_MS;
  // What cannot be listed or removed now stays in the cache until the next launch.
  const entries = await fileSystem.listDirectory(directoryUri).catch(() => []);
  await Promise.allSettled(
    entries
      .filter(({ name }) => Number.parseInt(name, 10) < cutoffTime)
      .map(({ name }) => fileSystem.removeDirectory(`${directoryUri}${name}/`)),
  );
}
