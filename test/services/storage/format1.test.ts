// Every release must open these files of format 1. Never regenerate or edit them.
import { createHash } from 'node:crypto';
import { readFileSync } from 'node:fs';
import { join } from 'node:path';

import { toggleStage } from '../../../contexts/store/dropThunks';
import { openSnapshot } from '../../../services/backup/openSnapshot';
import { getSnapshotUri } from '../../../services/backup/snapshotFiles';
import { FakeFileSystem } from '../../fakes/FakeFileSystem';
import { FakeStorage } from '../../fakes/FakeStorage';
import { readMediaFiles, restoreBytes } from '../../support/archives';
import { createTestStore } from '../../support/createTestStore';

const readFixture = (name: string) =>
  readFileSync(join(__dirname, '../../fixtures/format-1', name));
const readJsonFixture = (name: string) => JSON.parse(readFixture(name).toString());

const EXPECTED = readJsonFixture('expected.json');

function launchOnStorageDump() {
  const storage = new FakeStorage(new Map(Object.entries(readJsonFixture('storage.json'))));
  return createTestStore({ services: { storage } });
}

async function restoreBackup() {
  const phone = await createTestStore();
  await restoreBytes(phone, new Uint8Array(readFixture('backup.zip')));
  return phone;
}

describe('a storage dump of format 1', () => {
  test('loads with every record', async () => {
    const { store } = await launchOnStorageDump();
    expect(store.getState().records).toEqual(EXPECTED.records);
  });

  test('loads with every preference', async () => {
    const { store } = await launchOnStorageDump();
    expect(store.getState().preferences).toEqual(EXPECTED.preferences);
  });

  test('stores an edit beside its other records', async () => {
    const { store, readStoredRecords } = await launchOnStorageDump();
    const [project] = EXPECTED.records.projects;
    const drop = EXPECTED.records.contents[project.id].drops.at(-1);

    await store.dispatch(toggleStage(project.id, drop.id, 'tested'));

    expect(await readStoredRecords()).toEqual(store.getState().records);
  });
});

describe('a backup of format 1', () => {
  test('restores every record', async () => {
    const { readStoredRecords } = await restoreBackup();
    expect(await readStoredRecords()).toEqual(EXPECTED.records);
  });

  test('restores the bytes of every media file', async () => {
    const phone = await restoreBackup();
    const hashes = Object.entries(readMediaFiles(phone)).map(([uri, bytes]) => [
      uri.slice(phone.services.fileSystem.documentDirectoryUri.length),
      createHash('sha256').update(bytes).digest('hex'),
    ]);
    expect(Object.fromEntries(hashes)).toEqual(EXPECTED.mediaHashes);
  });
});

test('a snapshot of format 1 opens with every record', async () => {
  const fileSystem = new FakeFileSystem();
  const name = '1-1773158229104-automatic.jsonl';
  fileSystem.addFile(getSnapshotUri(fileSystem, name), readFixture('snapshot.jsonl').toString());

  expect((await openSnapshot(fileSystem, name)).records).toEqual(EXPECTED.records);
});
