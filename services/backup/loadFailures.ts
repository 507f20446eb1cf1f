import type { FileSystem } from '../device/types';

// Storage must not be written while it is unreadable, so each failed launch leaves a marker file.

const REPEATED_FAILURE_COUNT = 2;

function getMarkerDirectoryUri(fileSystem: FileSystem): string {
  return `${fileSystem.documentDirectoryUri}load-failures/`;
}

async function countLoadFailures(fileSystem: FileSystem): Promise<number> {
  return (await fileSystem.listDirectory(getMarkerDirectoryUri(fileSystem))).length;
}

/** Counts consecutive launches that could not read storage. */
export async function recordLoadResult(
  fileSystem: FileSystem,
  isUnreadable: boolean,
): Promise<void> {
  const directoryUri = getMarkerDirectoryUri(fileSystem);
  if (!isUnreadable) return fileSystem.removeDirectory(directoryUri);
  const failureCount = Math.min((await countLoadFailures(fileSystem)) + 1, REPEATED_FAILURE_COUNT);
  return fileSystem.writeFile(`${directoryUri}${failureCount}`, 'failed');
}

export async function hasRepeatedLoadFailure(fileSystem: FileSystem): Promise<boolean> {
  return (await countLoadFailures(fileSystem)) >= REPEATED_FAILURE_COUNT;
}
