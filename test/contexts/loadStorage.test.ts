import { commitEdit } from '../../contexts/store/commit';
import { setPreference } from '../../contexts/store/preferences';
import { FakeStorage } from '../fakes/FakeStorage';
import { buildTestProject } from '../support/builders';
import { createTestStore } from '../support/createTestStore';

const addProject = commitEdit(() => ({ changeSet: { projects: { put: [buildTestProject()] } } }));

test('writes an empty manifest on a first launch', async () => {
  const { services } = await createTestStore();
  expect([...services.storage.values]).toEqual([
    ['records/manifest@1', '{"formatVersion":1,"collections":{}}'],
  ]);
});

test('saves later when the write of a first launch was rejected', async () => {
  const storage = new FakeStorage();
  storage.setItemFault = 'reject';
  const { store, readStoredRecords } = await createTestStore({ services: { storage } });
  storage.clearFaults();
  await store.dispatch(addProject);
  expect((await readStoredRecords()).projects).toEqual([buildTestProject()]);
});

test.each([
  ['unreadable', '{"formatVersion":1,"collections":{"projects":["records/0@1"]}}'],
  ['newer', '{"formatVersion":2}'],
])('writes no record and no preference when storage is %s', async (loadStatus, manifest) => {
  const storage = new FakeStorage(new Map([['records/manifest@1', manifest]]));
  const { store } = await createTestStore({ services: { storage } });
  await expect(store.dispatch(addProject)).rejects.toThrow();
  await store.dispatch(setPreference({ key: 'theme', defaultValue: 'system' }, 'dark'));
  expect(store.getState().loadStatus).toBe(loadStatus);
  expect(storage.writeCount).toBe(0);
});
