import type { Services } from '../device/types';
import type { MediaItem } from '../models/entities';
import { SaveError, UserError } from '../models/errors';
import { buildFileName } from '../sharing/fileName';
import { createSharedFileUri } from '../sharing/sharedFiles';
import { detectImageFormat } from './imageFormats';
import { getMediaUri, removeFiles } from './mediaFiles';
import { getMediaTitle, isPlanKind } from './mediaKinds';

/**
 * Shares a copy that is named after the caption. A plan sends its original. A photo never does,
 * even if it was added as a plan, because an original can hold location tags.
 */
export async function shareMediaItem(services: Services, item: MediaItem): Promise<void> {
  const { fileSystem, sharing } = services;
  const name = getMediaTitle(item);
  const uri = getMediaUri(fileSystem, isPlanKind(item.kind) ? item.filePath : item.displayPath);
  if ((await fileSystem.getFileSize(uri)) === null) {
    throw new UserError('The file is no longer on this phone, so it cannot be shared.');
  }
  const { extension, mimeType } = await detectImageFormat(fileSystem, { uri, name });
  const fileName = buildFileName({ name, date: new Date(item.createdAt), extension });
  const sharedUri = createSharedFileUri(services, fileName);
  await fileSystem.copyFile(uri, sharedUri).catch(async (error: unknown) => {
    await removeFiles(fileSystem, [sharedUri]);
    throw new SaveError(error);
  });
  await sharing.shareFile(sharedUri, mimeType);
}
