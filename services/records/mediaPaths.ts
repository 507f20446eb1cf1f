import type { MediaItem } from '../models/entities';

export const MEDIA_DIRECTORY_PATH = 'media/';

/** Relative to the documents directory, and ending with a slash. */
export function getMediaDirectoryPath(projectId: string): string {
  return `${MEDIA_DIRECTORY_PATH}${projectId}/`;
}

/** The distinct files of `mediaItem`. All are directly in its project's media directory. */
export function listMediaPaths({ filePath, displayPath, thumbnailPath }: MediaItem): string[] {
  return [...new Set([filePath, displayPath, thumbnailPath])];
}
