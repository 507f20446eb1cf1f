import type { EncodeOptions, FileSystem, PickedFile, Services } from '../device/types';
import { removeFiles } from '../files/fileAccess';
import { FILE_KIND_LABELS } from '../files/fileKind';
import type { MediaItem } from '../models/entities';
import { SaveError, UserError } from '../models/errors';
import { getMediaDirectoryPath, listMediaPaths } from '../records/mediaPaths';
import { detectImageFormat, type ImageFormat } from './imageFormats';
import { isPlanKind } from './mediaKinds';

/** A larger bitmap exceeds the texture size of many Android phones. */
const MAX_DISPLAY_DIMENSION = 4096;
const MAX_THUMBNAIL_DIMENSION = 480;
const PHOTO_QUALITY = 0.8;
const PLAN_QUALITY = 0.9;

/** With less free space than this, a failed encoding is reported as full storage. */
const MIN_ENCODING_SPACE_BYTES = 32 * 1024 * 1024;

type MediaFiles = Pick<
  MediaItem,
  'filePath' | 'displayPath' | 'thumbnailPath' | 'width' | 'height'
>;

export function getMediaUri(fileSystem: FileSystem, path: string): string {
  return fileSystem.documentDirectoryUri + path;
}

async function explainEncodingError(
  fileSystem: FileSystem,
  file: PickedFile,
  { fileKind }: ImageFormat,
  cause: unknown,
): Promise<UserError> {
  if ((await fileSystem.getAvailableBytes()) < MIN_ENCODING_SPACE_BYTES) {
    return new SaveError(cause);
  }
  return new UserError(
    `“${file.name}” is ${FILE_KIND_LABELS[fileKind]} that this phone cannot open. It may be ` +
      'damaged. Save it again as a JPEG or PNG image, and add that.',
    { cause },
  );
}

/**
 * Writes the files of a new item to its project's media directory, under names made from `item.id`.
 * When it rejects, it leaves no file. It never removes `file`.
 */
export async function writeMediaFiles(
  { fileSystem, imageProcessor }: Pick<Services, 'fileSystem' | 'imageProcessor'>,
  file: PickedFile,
  item: Pick<MediaItem, 'id' | 'projectId' | 'kind'>,
): Promise<MediaFiles> {
  const sourceFormat = await detectImageFormat(fileSystem, file);
  const isPlan = isPlanKind(item.kind);
  const format = isPlan && sourceFormat.prefersPng ? 'png' : 'jpeg';
  const extension = format === 'png' ? 'png' : 'jpg';
  const pathPrefix = getMediaDirectoryPath(item.projectId) + item.id;
  const displayPath = `${pathPrefix}.${extension}`;
  const thumbnailPath = `${pathPrefix}-thumbnail.${extension}`;
  const filePath = isPlan ? `${pathPrefix}-original.${sourceFormat.extension}` : displayPath;
  const createdUris = [displayPath, thumbnailPath, filePath].map((path) =>
    getMediaUri(fileSystem, path),
  );

  async function writeEncodedCopy(sourceUri: string, path: string, maxDimension: number) {
    const quality = isPlan ? PLAN_QUALITY : PHOTO_QUALITY;
    const options: EncodeOptions = { maxDimension, format, quality };
    const image = await imageProcessor.encodeImage(sourceUri, options).catch(async (cause) => {
      throw await explainEncodingError(fileSystem, file, sourceFormat, cause);
    });
    createdUris.push(image.uri);
    await fileSystem.moveFile(image.uri, getMediaUri(fileSystem, path));
    return image;
  }

  try {
    const { width, height } = await writeEncodedCopy(file.uri, displayPath, MAX_DISPLAY_DIMENSION);
    const displayUri = getMediaUri(fileSystem, displayPath);
    await writeEncodedCopy(displayUri, thumbnailPath, MAX_THUMBNAIL_DIMENSION);
    if (isPlan) await fileSystem.copyFile(file.uri, getMediaUri(fileSystem, filePath));
    return { filePath, displayPath, thumbnailPath, width, height };
  } catch (error) {
    await removeFiles(fileSystem, createdUris);
    throw error instanceof UserError ? error : new SaveError(error);
  }
}

export function removeMediaFiles(fileSystem: FileSystem, files: MediaFiles): Promise<void> {
  return removeFiles(
    fileSystem,
    listMediaPaths(files).map((path) => getMediaUri(fileSystem, path)),
  );
}
