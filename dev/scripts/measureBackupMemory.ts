// Backs up and restores a project with the given megabytes of photos on real files, verifies the
// restored bytes, and prints the peak memory of the process. Usage: measureBackupMemory.ts [500]
import { createHash, randomBytes } from 'node:crypto';
import * as fs from 'node:fs/promises';
import { tmpdir } from 'node:os';
import path from 'node:path';

import { extractMedia } from '../../services/backup/extractMedia';
import { openArchive } from '../../services/backup/openArchive';
import { planRestore } from '../../services/backup/planRestore';
import { writeArchive } from '../../services/backup/writeArchive';
import type { FileSystem } from '../../services/device/types';
import { listMediaPaths } from '../../services/records/mediaPaths';
import { EMPTY_RECORDS } from '../../services/records/records';
import { createFakeServices } from '../../test/fakes/createFakeServices';
import { buildTestMediaItem, buildTestRecords, TEST_PROJECT_ID } from '../../test/support/builders';

const FILE_MEGABYTES = 2.5;

async function prepareTarget(filePath: string): Promise<string> {
  await fs.mkdir(path.dirname(filePath), { recursive: true });
  return filePath;
}

/** The methods that an archive uses, on disk. A URI here is a plain path. */
function createDiskFileSystem(rootPath: string): FileSystem {
  const methods: Partial<FileSystem> = {
    documentDirectoryUri: `${rootPath}/documents/`,
    cacheDirectoryUri: `${rootPath}/cache/`,
    getFileSize: async (uri) => (await fs.stat(uri).catch(() => null))?.size ?? null,
    moveFile: async (sourceUri, targetUri) => fs.rename(sourceUri, await prepareTarget(targetUri)),
    removeDirectory: (uri) => fs.rm(uri, { recursive: true, force: true }),
    async openReader(uri) {
      const handle = await fs.open(uri);
      const read = async (offset: number, length: number) => {
        const { buffer, bytesRead } = await handle.read(new Uint8Array(length), 0, length, offset);
        return buffer.subarray(0, bytesRead);
      };
      return { size: (await handle.stat()).size, read, close: () => handle.close() };
    },
    async openWriter(uri) {
      const handle = await fs.open(await prepareTarget(uri), 'w');
      return { write: (bytes) => handle.appendFile(bytes), close: () => handle.close() };
    },
  };
  return Object.assign(createFakeServices().fileSystem, methods);
}

async function hashFiles({ documentDirectoryUri }: FileSystem, paths: string[]): Promise<string> {
  const hash = createHash('sha256');
  for (const filePath of paths) hash.update(await fs.readFile(documentDirectoryUri + filePath));
  return hash.digest('hex');
}

function printPeakMemory(stage: string): void {
  console.log(`${stage}: peak RSS ${Math.round(process.resourceUsage().maxRSS / 1000)} MB`);
}

async function measureMemory(megabytes: number, rootPath: string): Promise<void> {
  const { clock, generateId } = createFakeServices();
  const oldPhone = createDiskFileSystem(`${rootPath}/old`);
  const newPhone = createDiskFileSystem(`${rootPath}/new`);
  const itemCount = Math.ceil(megabytes / FILE_MEGABYTES / 2);
  const mediaItems = Array.from({ length: itemCount }, () => buildTestMediaItem());
  const paths = mediaItems.flatMap(listMediaPaths);
  const content = randomBytes(FILE_MEGABYTES * 1e6);
  for (const filePath of paths) {
    content.write(filePath);
    await fs.writeFile(await prepareTarget(oldPhone.documentDirectoryUri + filePath), content);
  }
  printPeakMemory(`Before, with ${paths.length * FILE_MEGABYTES} MB of photos`);

  const uri = `${rootPath}/backup.zip`;
  const records = buildTestRecords({ mediaItems });
  await writeArchive({ fileSystem: oldPhone, clock }, uri, { records, mediaItems });
  printPeakMemory('After the backup');

  const archive = await openArchive(newPhone, uri);
  const plan = planRestore(EMPTY_RECORDS, archive, new Set([TEST_PROJECT_ID]), generateId);
  await extractMedia(newPhone, archive, plan.mediaCopies);
  printPeakMemory('After the restore');

  if ((await hashFiles(newPhone, paths)) !== (await hashFiles(oldPhone, paths))) {
    throw new Error('The restored media differ from the originals');
  }
  console.log('The restored media equal the originals');
}

void fs.mkdtemp(path.join(tmpdir(), 'backup-memory-')).then(async (rootPath) => {
  try {
    await measureMemory(Number(process.argv[2] ?? 500), rootPath);
  } finally {
    await fs.rm(rootPath, { recursive: true });
  }
});
