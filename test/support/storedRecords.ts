import { EMPTY_RECORDS, type Records } from '../../services/records/records';
import { RecordRepository } from '../../services/storage/RecordRepository';
import { FakeStorage } from '../fakes/FakeStorage';

/** Writes past the fault switches of `storage`, so a test can set them beforehand. */
export async function writeStoredRecords(storage: FakeStorage, records: Records): Promise<void> {
  const repository = new RecordRepository(new FakeStorage(storage.values));
  await repository.loadRecords();
  await repository.saveRecords(records);
}

/** The records that the next launch would load. Reads past the fault switches of `storage`. */
export async function readStoredRecords(storage: FakeStorage): Promise<Records> {
  const repository = new RecordRepository(new FakeStorage(storage.values));
  return (await repository.loadRecords()) ?? EMPTY_RECORDS;
}
