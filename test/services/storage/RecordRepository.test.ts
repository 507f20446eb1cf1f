import { applyChangeSet } from '../../../services/records/changeSet';
import { EMPTY_RECORDS, getProjectContents, type Records } from '../../../services/records/records';
import { NewerFormatError, RecordRepository } from '../../../services/storage/RecordRepository';
import {
  getKeyRevision,
  isManifestKey,
  listManifestKeys,
} from '../../../services/storage/storageFormat';
import { FakeStorage } from '../../fakes/FakeStorage';
import {
  buildTestDrops,
  buildTestDropType,
  buildTestGroup,
  buildTestIdf,
  buildTestMediaItem,
  buildTestRecords,
  buildTestTemplate,
  TEST_CREATED_AT,
  TEST_PROJECT_ID,
} from '../../support/builders';
import { readStoredRecords, writeStoredRecords } from '../../support/storedRecords';

async function openRepository(initialRecords = buildTestRecords({ drops: buildTestDrops(250) })) {
  const storage = new FakeStorage();
  await writeStoredRecords(storage, initialRecords);
  const repository = new RecordRepository(storage);
  const records = (await repository.loadRecords())!;
  return { storage, repository, records };
}

function editDrop(records: Records, index: number, notes = 'Edited'): Records {
  const drop = getProjectContents(records, TEST_PROJECT_ID).drops[index]!;
  return applyChangeSet(records, { drops: { put: [{ ...drop, notes }] } });
}

const listKeys = (storage: FakeStorage) => [...storage.values.keys()];
const getManifestKey = (storage: FakeStorage) => listManifestKeys(listKeys(storage))[0]!;
const getPageKey = (storage: FakeStorage) => listKeys(storage).find((key) => !isManifestKey(key))!;

describe('saving', () => {
  test('loads back every collection', async () => {
    const savedRecords = buildTestRecords({
      groups: [buildTestGroup()],
      dropTypes: [buildTestDropType()],
      templates: [buildTestTemplate()],
      idfs: [buildTestIdf()],
      drops: buildTestDrops(101),
      mediaItems: [buildTestMediaItem()],
    });
    const { records } = await openRepository(savedRecords);
    expect(records).toEqual(savedRecords);
  });

  test('loads back 20,000 drops with the longest notes under the 2 MB read limit', async () => {
    const notes = '配'.repeat(2000);
    const { records } = await openRepository(
      buildTestRecords({ drops: buildTestDrops(20_000, { notes }) }),
    );
    const { drops } = getProjectContents(records, TEST_PROJECT_ID);
    expect(drops.filter((drop) => drop.notes === notes)).toHaveLength(20_000);
  });

  test('writes one page and then the manifest when one drop changes', async () => {
    const { storage, repository, records } = await openRepository();
    const setItem = jest.spyOn(storage, 'setItem');
    await repository.saveRecords(editDrop(records, 150));
    expect(setItem.mock.calls.map(([key]) => isManifestKey(key))).toEqual([false, true]);
  });

  test('never writes a key twice, also after a failed commit', async () => {
    const { storage, repository, records } = await openRepository();
    const initialKeys = listKeys(storage);
    const setItem = jest.spyOn(storage, 'setItem');
    storage.setItemFault = 'reject';
    await expect(repository.saveRecords(editDrop(records, 0))).rejects.toThrow();
    storage.clearFaults();
    await repository.saveRecords(editDrop(records, 0));
    const keys = [...initialKeys, ...setItem.mock.calls.map(([key]) => key)];
    expect(new Set(keys).size).toBe(keys.length);
  });

  test('continues after the revision of a page that an interrupted commit left', async () => {
    const { storage, records } = await openRepository();
    storage.values.set('records/0@40', '[]');
    await writeStoredRecords(storage, records);
    expect(getKeyRevision(getManifestKey(storage))).toBe(41);
  });

  test('splits a page whose photo links pass 1 MB', async () => {
    const dropIds = Array.from({ length: 400 }, (_, index) => `drop${index}`.padEnd(16, 'x'));
    const linkUpdatedAt = Object.fromEntries(dropIds.map((id) => [id, TEST_CREATED_AT]));
    const savedRecords = buildTestRecords({
      mediaItems: Array.from({ length: 100 }, () => buildTestMediaItem({ dropIds, linkUpdatedAt })),
    });
    const { records } = await openRepository(savedRecords);
    expect(records).toEqual(savedRecords);
  });

  test('saves an edit of a page that was split', async () => {
    const { storage, repository, records } = await openRepository(
      buildTestRecords({ drops: buildTestDrops(100, { notes: '\u0001'.repeat(2000) }) }),
    );
    await repository.saveRecords(editDrop(records, 70));
    expect(await readStoredRecords(storage)).toEqual(editDrop(records, 70));
  });

  test('rejects a record over 1 MB without passing it to storage', async () => {
    const { storage, repository, records } = await openRepository();
    const setItem = jest.spyOn(storage, 'setItem');
    await expect(
      repository.saveRecords(editDrop(records, 0, '配'.repeat(340_000))),
    ).rejects.toThrow('exceeds 1000000 bytes');
    expect(setItem).not.toHaveBeenCalled();
  });

  test('writes no page on a first launch until the empty manifest is stored', async () => {
    const storage = new FakeStorage();
    const repository = new RecordRepository(storage);
    await repository.loadRecords();
    const setItem = jest.spyOn(storage, 'setItem');
    storage.setItemFault = 'reject';
    storage.faultKeyPattern = /manifest/;
    await expect(repository.saveRecords(buildTestRecords())).rejects.toThrow();
    expect(setItem.mock.calls.map(([key]) => isManifestKey(key))).toEqual([true]);
  });
});

describe('removing unreferenced keys', () => {
  test('leaves only an empty manifest and the preferences after the last project is deleted', async () => {
    const { storage, repository } = await openRepository();
    storage.values.set('preferences/theme', '"dark"');
    await repository.saveRecords(EMPTY_RECORDS);
    expect(listKeys(storage)).toEqual(['preferences/theme', getManifestKey(storage)]);
  });

  test('removes the keys of a commit whose manifest was rejected and kept', async () => {
    const { storage, repository, records } = await openRepository();
    const initialValues = new Map(storage.values);
    storage.setItemFault = 'reject-and-keep';
    storage.faultKeyPattern = /manifest/;
    await expect(repository.saveRecords(editDrop(records, 0))).rejects.toThrow();
    expect(storage.values).toEqual(initialValues);
  });

  test('stops at the first rejected removal, and the commit stands', async () => {
    const { storage, repository, records } = await openRepository();
    const removeItem = jest.spyOn(storage, 'removeItem');
    storage.rejectsRemoveItem = true;
    await repository.saveRecords(editDrop(records, 0));
    expect(removeItem).toHaveBeenCalledTimes(1);
    expect(await readStoredRecords(storage)).toEqual(editDrop(records, 0));
  });

  test('removes leftover manifests newest first, and then their pages', async () => {
    const { storage, repository, records } = await openRepository();
    storage.rejectsRemoveItem = true;
    await repository.saveRecords(editDrop(records, 0));
    storage.clearFaults();
    const manifestKeys = listManifestKeys(listKeys(storage));
    const removeItem = jest.spyOn(storage, 'removeItem');
    await repository.saveRecords(editDrop(records, 1));
    const removedKeys = removeItem.mock.calls.map(([key]) => key);
    expect(removedKeys.slice(0, 2)).toEqual(manifestKeys);
    expect(removedKeys.slice(2).map(isManifestKey)).toEqual([false, false]);
  });
});

describe('loading', () => {
  const DAMAGES: [string, (storage: FakeStorage) => unknown][] = [
    ['a read is rejected', (storage) => (storage.rejectsGetItem = true)],
    ['a page is missing', (storage) => storage.values.delete(getPageKey(storage))],
    ['a page is invalid JSON', (storage) => storage.values.set(getPageKey(storage), '[{')],
    ['a page is not an array', (storage) => storage.values.set(getPageKey(storage), '{}')],
    ['the manifest is missing', (storage) => storage.values.delete(getManifestKey(storage))],
    ['the manifest is invalid JSON', (storage) => storage.values.set(getManifestKey(storage), '{')],
    [
      'the manifest has no version',
      (storage) => storage.values.set(getManifestKey(storage), '{"collections":{}}'),
    ],
  ];

  test.each(DAMAGES)('rejects, and then changes no key, when %s', async (_, damageStorage) => {
    const { storage } = await openRepository();
    damageStorage(storage);
    const damagedValues = new Map(storage.values);
    const repository = new RecordRepository(storage);
    await expect(repository.loadRecords()).rejects.toThrow();
    await expect(repository.saveRecords(EMPTY_RECORDS)).rejects.toThrow();
    expect(storage.values).toEqual(damagedValues);
  });

  test('rejects with NewerFormatError when the format version is higher', async () => {
    const storage = new FakeStorage(new Map([['records/manifest@1', '{"formatVersion":2}']]));
    await expect(new RecordRepository(storage).loadRecords()).rejects.toThrow(NewerFormatError);
  });

  test('resolves to null when storage has only preferences', async () => {
    const storage = new FakeStorage(new Map([['preferences/theme', '"dark"']]));
    expect(await new RecordRepository(storage).loadRecords()).toBeNull();
  });

  test('compares revisions as numbers when several manifests remain', async () => {
    const { storage, repository, records } = await openRepository();
    storage.rejectsRemoveItem = true;
    for (let index = 0; index < 10; index++) await repository.saveRecords(editDrop(records, index));
    expect(await readStoredRecords(storage)).toEqual(editDrop(records, 9));
  });
});

describe('replacing unreadable records', () => {
  async function openDamagedRepository() {
    const { storage } = await openRepository();
    storage.values.delete(getPageKey(storage));
    const repository = new RecordRepository(storage);
    await expect(repository.loadRecords()).rejects.toThrow();
    return { storage, repository };
  }

  test('leaves only the new records', async () => {
    const { storage, repository } = await openDamagedRepository();
    await repository.replaceUnreadableRecords(buildTestRecords());
    expect(await readStoredRecords(storage)).toEqual(buildTestRecords());
    expect(storage.values.size).toBe(2);
  });

  test('keeps the old keys when the write is rejected', async () => {
    const { storage, repository } = await openDamagedRepository();
    const damagedValues = new Map(storage.values);
    storage.setItemFault = 'reject-and-keep';
    await expect(repository.replaceUnreadableRecords(buildTestRecords())).rejects.toThrow();
    expect(storage.values).toEqual(damagedValues);
  });

  test('changes no key when the records were loaded', async () => {
    const { storage, repository, records } = await openRepository();
    storage.setItemFault = 'reject';
    await expect(repository.replaceUnreadableRecords(buildTestRecords())).rejects.toThrow();
    expect(await readStoredRecords(storage)).toEqual(records);
  });
});
