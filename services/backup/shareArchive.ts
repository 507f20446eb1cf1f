import type { Services } from '../device/types';
import { UserError } from '../models/errors';
import { APP_NAME } from '../models/labels';
import { buildFileName, type FileNameParts } from '../sharing/fileName';
import { createSharedFileUri } from '../sharing/sharedFiles';
import type { TaskObserver } from '../tasks/progress';
import { writeArchive, type ArchiveContents, type WrittenArchive } from './writeArchive';

async function writeAndShare<Result>(
  services: Services,
  nameParts: Omit<FileNameParts, 'date'>,
  mimeType: string,
  writeFile: (uri: string) => Promise<Result>,
): Promise<Result> {
  const fileName = buildFileName({ ...nameParts, date: services.clock.now() });
  const uri = createSharedFileUri(services, fileName);
  const result = await writeFile(uri);
  try {
    await services.sharing.shareFile(uri, mimeType);
  } catch (error) {
    await services.fileSystem.removeFile(uri).catch(() => undefined);
    throw new UserError('The share sheet did not open. Please try again.', { cause: error });
  }
  return result;
}

/** Resolves when the share sheet closes, whether or not the user sent the file anywhere. */
export function shareArchive(
  services: Services,
  nameParts: Pick<FileNameParts, 'name' | 'description'>,
  contents: ArchiveContents,
  observer?: TaskObserver,
): Promise<WrittenArchive> {
  return writeAndShare(services, { ...nameParts, extension: 'zip' }, 'application/zip', (uri) =>
    writeArchive(services, uri, contents, observer),
  );
}

/** Shares the dump of stored data that `writeFile` puts at the URI it is given. */
export function shareRawData(
  services: Services,
  writeFile: (uri: string) => Promise<void>,
): Promise<void> {
  const nameParts = { name: APP_NAME, description: 'stored data', extension: 'txt' };
  return writeAndShare(services, nameParts, 'text/plain', writeFile);
}
