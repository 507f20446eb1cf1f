import type { Services } from '../services/device/types';
import type { Records } from '../services/records/records';
import { RecordRepository } from '../services/storage/RecordRepository';

/** Writes the records of `buildRecords` and their media files, unless storage holds any key. */
export async function seedEmptyStorage(
  { storage, clock }: Services,
  buildRecords: (now: Date) => Records,
): Promise<void> {
  if ((await storage.getAllKeys()).length > 0) return;
  const records = buildRecords(clock.now());
  const repository = new RecordRepository(storage);
  await repository.loadRecords();
  await repository.saveRecords(records);
}
