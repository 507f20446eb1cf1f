import { strToU8 } from 'fflate';

import type { FileSystem, Services } from '../device/types';
import { withFileWriter } from '../files/fileAccess';
import { SaveError, UserError } from '../models/errors';
import { isRecordKey } from '../storage/storageFormat';
import { hasRepeatedLoadFailure } from './loadFailures';

const SET_ASIDE_NAME_PATTERN = /^(\d+)-[\w-]+\.jsonl$/;

export interface SetAsideFile {
  uri: string;
  createdAt: string;
}

function getSetAsideDirectoryUri(fileSystem: FileSystem): string {
  return `${fileSystem.documentDirectoryUri}recovery/`;
}

async function listRecordKeys({ storage }: Pick<Services, 'storage'>): Promise<string[]> {
  try {
    return (await storage.getAllKeys()).filter(isRecordKey);
  } catch (error) {
    throw new UserError(
      'The phone’s storage does not respond. Restart the phone, then open the app again.',
      { cause: error },
    );
  }
}

/**
 * Writes one JSON line per record key, as it is stored. A value that storage does not return is
 * written as null. Resolves to the count of those.
 */
export async function writeRawData(
  services: Pick<Services, 'storage' | 'fileSystem'>,
  uri: string,
): Promise<number> {
  const keys = await listRecordKeys(services);
  let unreadCount = 0;
  try {
    await withFileWriter(services.fileSystem, uri, async (writer) => {
      for (const key of keys) {
        const value = await services.storage.getItem(key).catch(() => null);
        if (value === null) unreadCount++;
        await writer.write(strToU8(`${JSON.stringify({ key, value })}\n`));
      }
    });
  } catch (error) {
    throw new SaveError(error);
  }
  return unreadCount;
}

/**
 * Keeps the stored data in a file of the documents directory, which the app never removes. A value
 * that cannot be copied is given up only after two launches in a row have failed, since a read
 * error can pass with a restart.
 */
export async function setAsideRawData(services: Services): Promise<void> {
  const { fileSystem, clock, generateId } = services;
  if ((await listRecordKeys(services)).length === 0) return;
  const uri = `${getSetAsideDirectoryUri(fileSystem)}${clock.now().getTime()}-${generateId()}.jsonl`;
  const unreadCount = await writeRawData(services, uri);
  if (unreadCount > 0 && !(await hasRepeatedLoadFailure(fileSystem))) {
    await fileSystem.removeFile(uri);
    throw new UserError(
      'Your projects may still be there: the phone’s storage did not answer. Close the app fully ' +
        'and open it again. If they are still missing then, this will go ahead.',
    );
  }
}

/** Resolves to the files that `setAsideRawData` wrote, newest first. */
export async function listSetAsideFiles(fileSystem: FileSystem): Promise<SetAsideFile[]> {
  const directoryUri = getSetAsideDirectoryUri(fileSystem);
  return (await fileSystem.listDirectory(directoryUri))
    .filter(({ name }) => SET_ASIDE_NAME_PATTERN.test(name))
    .map(({ name }) => ({ uri: directoryUri + name, time: Number.parseInt(name, 10) }))
    .sort((left, right) => right.time - left.time)
    .map(({ uri, time }) => ({ uri, createdAt: new Date(time).toISOString() }));
}
