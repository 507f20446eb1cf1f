import { Asset } from 'expo-asset';

import { groupBy } from '../services/collections';
import type { FileSystem, Services } from '../services/device/types';
import { listMediaPaths } from '../services/records/mediaPaths';
import type { Records } from '../services/records/records';
import { RecordRepository } from '../services/storage/RecordRepository';
import { getSourceFileName } from './sampleData/sampleMedia';

const imageAssets = require.context('./sampleData/images', false, /\.(jpg|png)$/);

/** The development server serves the assets to a phone and to a browser alike. */
async function fetchImage(fileName: string): Promise<Uint8Array> {
  const response = await fetch(Asset.fromModule(imageAssets(`./${fileName}`)).uri);
  if (!response.ok) throw new Error(`Fetching ${fileName} gave status ${response.status}`);
  return new Uint8Array(await response.arrayBuffer());
}

async function writeMediaFiles(fileSystem: FileSystem, records: Records): Promise<void> {
  const paths = Object.values(records.contents).flatMap(({ mediaItems }) =>
    mediaItems.flatMap(listMediaPaths),
  );
  await Promise.all(
    [...groupBy(paths, getSourceFileName)].map(async ([fileName, targetPaths]) => {
      const bytes = await fetchImage(fileName);
      for (const path of targetPaths) {
        await fileSystem.writeFile(fileSystem.documentDirectoryUri + path, bytes);
      }
    }),
  );
}

/** Writes the records of `buildRecords` and their media files, unless storage holds any key. */
export async function seedEmptyStorage(
  { storage, fileSystem, clock }: Services,
  buildRecords: (now: Date) => Records,
): Promise<void> {
  if ((await storage.getAllKeys()).length > 0) return;
  const records = buildRecords(clock.now());
  await writeMediaFiles(fileSystem, records);
  const repository = new RecordRepository(storage);
  await repository.loadRecords();
  await repository.saveRecords(records);
}
