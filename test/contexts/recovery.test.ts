import { strFromU8 } from 'fflate';

import { startWithEmptyStorage } from '../../contexts/store/restoreThunks';
import { openSnapshot } from '../../services/backup/openSnapshot';
import { listSetAsideFiles } from '../../services/backup/rawData';
import { listSnapshotFiles } from '../../services/backup/snapshotFiles';
import { saveAutomaticSnapshot } from '../../services/backup/snapshots';
import { SAVE_FAILED_MESSAGE } from '../../services/models/errors';
import { EMPTY_RECORDS } from '../../services/records/records';
import {
  createBackupBytes,
  createPhone,
  LINKED_RECORDS,
  readMediaFiles,
  restoreAllProjects,
  restoreBytes,
  type TestPhone,
} from '../support/archives';
import { createTestStore } from '../support/createTestStore';

type Damage = (values: Map<string, string>) => void;

const resetStorage: Damage = (values) => values.clear();
const corruptPage: Damage = (values) => values.set([...values.keys()][0]!, '[{"id":');
const raiseFormatVersion: Damage = (values) =>
  values.set('records/manifest@99', '{"formatVersion":2}');

/** Snapshots a phone, damages its storage, and launches again. */
async function launchAfter(damage: Damage): Promise<TestPhone> {
  const { services } = await createPhone();
  await saveAutomaticSnapshot(services, LINKED_RECORDS);
  damage(services.storage.values);
  return createTestStore({ services });
}

async function restoreLatestSnapshot(phone: TestPhone): Promise<void> {
  const { fileSystem } = phone.services;
  const [snapshot] = await listSnapshotFiles(fileSystem);
  await restoreAllProjects(phone, await openSnapshot(fileSystem, snapshot!.name));
}

async function getStatusAfterRestart({ services }: TestPhone) {
  services.storage.clearFaults();
  return (await createTestStore({ services })).store.getState().loadStatus;
}

function listRecordEntries({ services }: TestPhone) {
  return [...services.storage.values].filter(([key]) => key.startsWith('records/'));
}

test('empty storage with a snapshot is offered for recovery at every launch', async () => {
  const phone = await launchAfter(resetStorage);

  expect(phone.store.getState().loadStatus).toBe('reset');
  expect(await getStatusAfterRestart(phone)).toBe('reset');
});

test.each([
  ['reset', resetStorage],
  ['unreadable', corruptPage],
])('a snapshot restores %s storage, and the media files are still there', async (_, damage) => {
  const phone = await launchAfter(damage);

  await restoreLatestSnapshot(phone);

  expect(phone.store.getState()).toMatchObject({ loadStatus: 'ready', records: LINKED_RECORDS });
  expect(await phone.readStoredRecords()).toEqual(LINKED_RECORDS);
  expect(readMediaFiles(phone)).toEqual(readMediaFiles(await createPhone()));
});

test.each([
  ['reset', resetStorage],
  ['unreadable', corruptPage],
])('stopping at any write of a restore over %s storage loses no offer', async (_, damage) => {
  for (let writeCount = 0; writeCount < 20; writeCount++) {
    const phone = await launchAfter(damage);
    phone.services.storage.failAfterWrites(writeCount);

    await restoreLatestSnapshot(phone).catch(() => undefined);

    phone.services.storage.clearFaults();
    const { loadStatus, records } = (await createTestStore(phone)).store.getState();
    expect(records).toEqual(loadStatus === 'ready' ? LINKED_RECORDS : EMPTY_RECORDS);
  }
});

test('unreadable data is set aside as it was stored before a backup replaces it', async () => {
  const phone = await launchAfter(corruptPage);
  const expectedLines = listRecordEntries(phone).map(([key, value]) => ({ key, value }));

  await restoreBytes(phone, await createBackupBytes());

  const [file] = await listSetAsideFiles(phone.services.fileSystem);
  const lines = strFromU8(phone.services.fileSystem.getBytes(file!.uri)).trim().split('\n');
  expect(lines.map((line) => JSON.parse(line))).toEqual(expectedLines);
});

test('unreadable data that cannot be set aside is not replaced', async () => {
  const phone = await launchAfter(corruptPage);
  const expectedEntries = listRecordEntries(phone);
  phone.services.fileSystem.failOperation('write');

  await expect(restoreLatestSnapshot(phone)).rejects.toThrow(SAVE_FAILED_MESSAGE);

  expect(listRecordEntries(phone)).toEqual(expectedEntries);
});

describe('storage whose reads fail', () => {
  async function launchWithReadFault({ services }: TestPhone): Promise<TestPhone> {
    services.storage.rejectsGetItem = true;
    return createTestStore({ services });
  }

  test('is not replaced at the first failed launch, since a restart may read it', async () => {
    const phone = await launchWithReadFault(await createPhone());

    await expect(phone.store.dispatch(startWithEmptyStorage())).rejects.toThrow('open it again');

    expect(await phone.readStoredRecords()).toEqual(LINKED_RECORDS);
  });

  test('can be replaced at the second failed launch in a row', async () => {
    const phone = await launchWithReadFault(await launchWithReadFault(await createPhone()));

    await phone.store.dispatch(startWithEmptyStorage());

    expect(await phone.readStoredRecords()).toEqual(EMPTY_RECORDS);
  });

  test('is not replaced when a good launch came between two failed ones', async () => {
    const firstLaunch = await launchWithReadFault(await createPhone());
    await getStatusAfterRestart(firstLaunch);
    const phone = await launchWithReadFault(firstLaunch);

    await expect(phone.store.dispatch(startWithEmptyStorage())).rejects.toThrow('open it again');
  });
});

test('starting empty ends the recovery and keeps the snapshot and the media', async () => {
  const phone = await launchAfter(corruptPage);
  const expectedUris = phone.services.fileSystem
    .listFileUris()
    .filter((uri) => /media|snap/.test(uri));

  await phone.store.dispatch(startWithEmptyStorage());

  expect(await getStatusAfterRestart(phone)).toBe('ready');
  expect(phone.services.fileSystem.listFileUris()).toEqual(expect.arrayContaining(expectedUris));
});

test('data of a newer version is never replaced', async () => {
  const phone = await launchAfter(raiseFormatVersion);
  const expectedEntries = listRecordEntries(phone);

  await expect(restoreLatestSnapshot(phone)).rejects.toThrow('loadStatus is newer');

  expect(listRecordEntries(phone)).toEqual(expectedEntries);
});

test('a launch removes the media that a killed restore had staged', async () => {
  const { services } = await createTestStore();
  services.fileSystem.addFile('file:///cache/extraction/0', 'Half an image');

  await createTestStore({ services });

  expect(services.fileSystem.files.size).toBe(0);
});
