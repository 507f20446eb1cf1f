import type { MediaItem } from '../models/entities';

/** Relative to the documents directory, and ending with a slash. */
export function getMediaDirectoryPath(projectId: string): string {
  return `media/${projectId}/`;
}

/** The distinct files of a media item. All are directly in its project's media directory. */
export function listMediaPaths({
  filePath,
  displayPath,
  thumbnailPath,
}: Pick<MediaItem, 'filePath' | 'displayPath' | 'thumbnailPath'>): string[] {
  return [...new Set([filePath, displayPath, thumbnailPath])];
}
