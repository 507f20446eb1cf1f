import type { Services } from '../device/types';
import { removeFiles } from '../files/fileAccess';
import type { MediaItem } from '../models/entities';
import { SaveError, UserError } from '../models/errors';
import { buildFileName } from '../sharing/fileName';
import { createSharedFileUri, openShareSheet } from '../sharing/sharedFiles';
import { detectImageFormat } from './imageFormats';
import { getMediaUri } from './mediaFiles';
import { getMediaTitle, getSharedPath } from './mediaKinds';

/** Shares a copy that is named after the caption. */
export async function shareMediaItem(services: Services, item: MediaItem): Promise<void> {
  const { fileSystem } = services;
  const name = getMediaTitle(item);
  const uri = getMediaUri(fileSystem, getSharedPath(item));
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
  await openShareSheet(services, sharedUri, mimeType);
}
