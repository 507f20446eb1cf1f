import type { FileSystem, PickedFile } from '../../device/types';
import { removeFiles } from '../../files/fileAccess';
import { UserError } from '../../models/errors';
import { assertFileSize } from './readSheets';

/** Checks the size before it loads the file, and removes the picker's copy afterwards. */
export async function readPickedFile(fileSystem: FileSystem, { uri }: PickedFile) {
  try {
    assertFileSize((await fileSystem.getFileSize(uri)) ?? 0);
    return await fileSystem.readBytes(uri);
  } catch (error) {
    if (error instanceof UserError) throw error;
    throw new UserError(
      'This file could not be opened. If it is in a cloud drive, download it to the phone first.',
      { cause: error },
    );
  } finally {
    // A copy that cannot be removed stays in the cache, which the system empties.
    await removeFiles(fileSystem, [uri]);
  }
}
