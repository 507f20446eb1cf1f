import type { Services } from '../device/types';
import { removeFiles } from '../files/fileAccess';
import { APP_NAME } from '../models/labels';
import { buildFileName, type FileNameParts } from '../sharing/fileName';
import { createSharedFileUri, openShareSheet } from '../sharing/sharedFiles';
import type { TaskObserver } from '../tasks/progress';
import { writeArchive, type ArchiveContents, type WrittenArchive } from './writeArchive';

export const ARCHIVE_MIME_TYPE = 'application/zip';

export interface SharedArchive extends WrittenArchive {
  uri: string;
  fileName: string;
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
    await removeFiles(services.fileSystem, [uri]);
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
