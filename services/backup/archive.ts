import type { FileSystem } from '../device/types';
import { getMediaUri } from '../media/mediaFiles';
import type { MediaItem, Timestamp } from '../models/entities';
import { listMediaPaths } from '../records/mediaPaths';
import type { Records } from '../records/records';
import type { ProgressReporter } from '../tasks/progress';

export interface MediaFile {
  size: number;
  /** Reports `size` bytes in all. */
  copyTo(targetUri: string, reportBytes: ProgressReporter): Promise<unknown>;
}

/** An opened backup, shared project or snapshot. Opening it has changed nothing on the phone. */
export interface Archive {
  source: 'file' | 'snapshot';
  createdAt: Timestamp;
  /** Validated. It also has the media items whose files were left out. */
  records: Records;
  /** The available files, by their path in `records`. */
  mediaFiles: ReadonlyMap<string, MediaFile>;
}

export function hasMediaFiles(mediaFiles: Archive['mediaFiles'], item: MediaItem): boolean {
  return listMediaPaths(item).every((path) => mediaFiles.has(path));
}

/** Resolves to the files that are on this phone, of those items that have all their files. */
export async function findStoredMediaFiles(
  fileSystem: FileSystem,
  mediaItems: readonly MediaItem[],
  reportItems?: ProgressReporter,
): Promise<Map<string, MediaFile>> {
  const mediaFiles = new Map<string, MediaFile>();
  for (const item of mediaItems) {
    const paths = listMediaPaths(item);
    for (const path of paths) {
      const uri = getMediaUri(fileSystem, path);
      const size = await fileSystem.getFileSize(uri);
      if (size === null) continue;
      const copyTo: MediaFile['copyTo'] = async (targetUri, reportBytes) => {
        await fileSystem.copyFile(uri, targetUri);
        await reportBytes(size);
      };
      mediaFiles.set(path, { size, copyTo });
    }
    if (!hasMediaFiles(mediaFiles, item)) paths.forEach((path) => mediaFiles.delete(path));
    await reportItems?.(1);
  }
  return mediaFiles;
}
