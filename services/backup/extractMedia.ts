import { sumBy } from '../collections';
import type { FileSystem } from '../device/types';
import { removeFiles } from '../files/fileAccess';
import { getMediaUri } from '../media/mediaFiles';
import { SaveError, UserError } from '../models/errors';
import { CancelledError, createProgressReporter, type TaskObserver } from '../tasks/progress';
import type { Archive, MediaFile } from './archive';
import { assertFreeSpace } from './freeSpace';

/** Both paths are relative: `sourcePath` to the archive, `targetPath` to the documents directory. */
export interface MediaCopy {
  sourcePath: string;
  targetPath: string;
}

/** Removes the files that an extraction added. It never rejects. */
export type Rollback = () => Promise<void>;

function getStagingUri(fileSystem: FileSystem): string {
  return `${fileSystem.cacheDirectoryUri}extraction/`;
}

/** Removes what an extraction left when the app was killed during it. It never rejects. */
export async function clearStagedMedia(fileSystem: FileSystem): Promise<void> {
  await fileSystem.removeDirectory(getStagingUri(fileSystem)).catch(() => undefined);
}

async function listAbsentFiles(
  fileSystem: FileSystem,
  archive: Archive,
  copies: readonly MediaCopy[],
): Promise<{ file: MediaFile; targetUri: string }[]> {
  const absentFiles = [];
  for (const { sourcePath, targetPath } of copies) {
    const file = archive.mediaFiles.get(sourcePath);
    if (!file) throw new Error(`The archive has no media file at ${sourcePath}`);
    const targetUri = getMediaUri(fileSystem, targetPath);
    if ((await fileSystem.getFileSize(targetUri)) === null) absentFiles.push({ file, targetUri });
  }
  return absentFiles;
}

/**
 * Adds all of `copies` to the documents directory or, when it rejects, none. A media file never
 * changes after it is written, so one that is already at its target is kept, also by the rollback.
 * The caller runs one extraction at a time.
 */
export async function extractMedia(
  fileSystem: FileSystem,
  archive: Archive,
  copies: readonly MediaCopy[],
  observer: TaskObserver = {},
): Promise<Rollback> {
  const absentFiles = await listAbsentFiles(fileSystem, archive, copies);
  const addedUris: string[] = [];
  const rollback: Rollback = () => removeFiles(fileSystem, addedUris);
  if (absentFiles.length === 0) return rollback;

  const totalBytes = sumBy(absentFiles, ({ file }) => file.size);
  await assertFreeSpace(fileSystem, totalBytes);
  const reportBytes = createProgressReporter(totalBytes, observer);
  const stagingUri = getStagingUri(fileSystem);
  try {
    for (const [index, { file }] of absentFiles.entries()) {
      await file.copyTo(`${stagingUri}${index}`, reportBytes);
    }
    for (const [index, { targetUri }] of absentFiles.entries()) {
      addedUris.push(targetUri);
      await fileSystem.moveFile(`${stagingUri}${index}`, targetUri);
    }
    return rollback;
  } catch (error) {
    await rollback();
    throw error instanceof UserError || error instanceof CancelledError
      ? error
      : new SaveError(error);
  } finally {
    await clearStagedMedia(fileSystem);
  }
}
