import type { Services } from '../device/types';
import { UserError } from '../models/errors';
import { APP_NAME } from '../models/labels';
import { buildFileName, type FileNameParts } from '../sharing/fileName';
import { createSharedFileUri } from '../sharing/sharedFiles';
import type { TaskObserver } from '../tasks/progress';
import { writeArchive, type ArchiveContents, type WrittenArchive } from './writeArchive';

export const ARCHIVE_MIME_TYPE = 'application/zip';

export interface SharedArchive extends WrittenArchive {
  uri: string;
  fileName: string;
}

/** Resolves when the share sheet closes, whether or not the user sent the file anywhere. */
export async function openShareSheet(
  { sharing }: Services,
  uri: string,
  mimeType: string,
): Promise<void> {
  try {
    await sharing.shareFile(uri, mimeType);
  } catch (error) {
    throw new UserError('The share sheet did not open. Please try again.', { cause: error });
  }
}

export async function shareArchive(
  services: Services,
  nameParts: Pick<FileNameParts, 'name' | 'description'>,
  contents: ArchiveContents,
  observer?: TaskObserver,
): Promise<SharedArchive> {
  const fileName = buildFileName({ ...nameParts, date: services.clock.now(), extension: 'zip' });
  const uri = createSharedFileUri(services, fileName);
  const archive = await writeArchive(services, uri, contents, observer);
  try {
    await openShareSheet(services, uri, ARCHIVE_MIME_TYPE);
  } catch (error) {
    await services.fileSystem.removeFile(uri).catch(() => undefined);
    throw error;
  }
  return { ...archive, uri, fileName };
}

/** Shares the dump of stored data that `writeFile` puts at the URI it is given. */
export async function shareRawData(
  services: Services,
  writeFile: (uri: string) => Promise<unknown>,
): Promise<void> {
  const nameParts = { name: APP_NAME, description: 'stored data', extension: 'txt' };
  const fileName = buildFileName({ ...nameParts, date: services.clock.now() });
  const uri = createSharedFileUri(services, fileName);
  await writeFile(uri);
  await openShareSheet(services, uri, 'text/plain');
}
