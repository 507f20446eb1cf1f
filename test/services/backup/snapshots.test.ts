import { listSnapshots, openSnapshot } from '../../../services/backup/openSnapshot';
import { listSnapshotFiles } from '../../../services/backup/snapshotFiles';
import { saveAutomaticSnapshot, saveSafetySnapshot } from '../../../services/backup/snapshots';
import { SAVE_FAILED_MESSAGE } from '../../../services/models/errors';
import { EMPTY_RECORDS } from '../../../services/records/records';
import { createFakeServices, type FakeServices } from '../../fakes/createFakeServices';
import { LINKED_RECORDS, restoreAllProjects } from '../../support/archives';
import { createTestStore } from '../../support/createTestStore';

const HOUR_MS = 60 * 60 * 1000;

let services: FakeServices;

beforeEach(() => {
  services = createFakeServices();
});

async function saveAutomaticSnapshotAfter(durationMs: number): Promise<boolean> {
  services.clock.advanceTime(durationMs);
  return saveAutomaticSnapshot(services, LINKED_RECORDS);
}

async function listSnapshotTimes(): Promise<string[]> {
  return (await listSnapshotFiles(services.fileSystem)).map(({ createdAt }) => createdAt);
}

async function openLatestSnapshot() {
  const [snapshot] = await listSnapshotFiles(services.fileSystem);
  return openSnapshot(services.fileSystem, snapshot!.name);
}

test('a snapshot opens with the records that were saved', async () => {
  await saveSafetySnapshot(services, LINKED_RECORDS, 'import');

  expect((await openLatestSnapshot()).records).toEqual(LINKED_RECORDS);
});

test('an empty store is never snapshotted', async () => {
  await saveAutomaticSnapshot(services, EMPTY_RECORDS);
  await saveSafetySnapshot(services, EMPTY_RECORDS, 'import');

  expect(services.fileSystem.files.size).toBe(0);
});

test('an automatic snapshot is written at most once an hour', async () => {
  expect(await saveAutomaticSnapshotAfter(0)).toBe(true);
  expect(await saveAutomaticSnapshotAfter(HOUR_MS - 1)).toBe(false);
  expect(await saveAutomaticSnapshotAfter(1)).toBe(true);
});

test('automatic snapshots continue after the clock was set back', async () => {
  await saveAutomaticSnapshotAfter(0);

  expect(await saveAutomaticSnapshotAfter(-48 * HOUR_MS)).toBe(true);
});

test('the latest automatic snapshot of each of the last 7 days with changes is kept', async () => {
  for (let dayCount = 0; dayCount < 9; dayCount++) {
    await saveAutomaticSnapshotAfter(dayCount === 0 ? 0 : 46 * HOUR_MS);
    await saveAutomaticSnapshotAfter(2 * HOUR_MS);
  }

  expect(await listSnapshotTimes()).toEqual(
    [26, 24, 22, 20, 18, 16, 14].map((day) => `2026-03-${day}T17:00:00.000Z`),
  );
});

test('the last five safety snapshots are kept, apart from the automatic ones', async () => {
  await saveAutomaticSnapshotAfter(0);
  for (const reason of ['merge', 'delete', 'import', 'merge', 'merge', 'delete'] as const) {
    await saveSafetySnapshot(services, LINKED_RECORDS, reason);
  }

  const snapshots = await listSnapshotFiles(services.fileSystem);
  expect(snapshots.map(({ reason }) => reason).join()).toBe(
    'delete,merge,merge,import,delete,automatic',
  );
});

test('a full disk refuses an import and does not stop a deletion', async () => {
  services.fileSystem.availableBytes = 0;

  await expect(saveSafetySnapshot(services, LINKED_RECORDS, 'import')).rejects.toThrow(
    SAVE_FAILED_MESSAGE,
  );
  await expect(saveSafetySnapshot(services, LINKED_RECORDS, 'delete')).resolves.toBeUndefined();
});

test('a failed write removes no older snapshot', async () => {
  await saveAutomaticSnapshotAfter(0);
  services.fileSystem.failOperation('writeFile');

  await expect(saveAutomaticSnapshotAfter(HOUR_MS)).rejects.toThrow();

  expect(await listSnapshotTimes()).toEqual(['2026-03-10T15:00:00.000Z']);
});

test('the list has the counts of each snapshot, and none for a damaged one', async () => {
  await saveAutomaticSnapshotAfter(0);
  services.fileSystem.addFile('file:///documents/snapshots/2-1000-merge.jsonl', '{"form');

  expect(await listSnapshots(services.fileSystem)).toMatchObject([
    { reason: 'merge', manifest: null },
    { reason: 'automatic', manifest: { projectCount: 1, dropCount: 2 } },
  ]);
});

test('a snapshot that lost its last line is refused', async () => {
  await saveAutomaticSnapshotAfter(0);
  const [uri = ''] = services.fileSystem.listFileUris();
  const bytes = services.fileSystem.getBytes(uri);
  services.fileSystem.addFile(uri, bytes.slice(0, bytes.lastIndexOf(0x0a)));

  await expect(openLatestSnapshot()).rejects.toThrow('some of its records are missing');
});

test('a snapshot brings back the drops of a deleted project, without its removed media', async () => {
  const phone = await createTestStore({ services });
  await saveSafetySnapshot(services, LINKED_RECORDS, 'delete');

  await restoreAllProjects(phone, await openLatestSnapshot());

  expect((await phone.readStoredRecords()).contents.project1).toMatchObject({
    drops: [{ id: 'drop1', roughPulled: true, pin: null }, { id: 'drop2' }],
    mediaItems: [],
  });
});
