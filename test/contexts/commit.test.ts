import { commitEdit, commitVerbatim, UNDO_TIMEOUT_MS, undoEdit } from '../../contexts/store/commit';
import { deleteDrops, toggleStage } from '../../contexts/store/dropThunks';
import { SAVE_FAILED_MESSAGE } from '../../services/models/errors';
import type { ChangeSet } from '../../services/records/changeSet';
import { getProjectContents } from '../../services/records/records';
import {
  buildTestDrop,
  buildTestDrops,
  buildTestIdf,
  buildTestMediaItem,
  buildTestProject,
  buildTestRecords,
  TEST_PROJECT_ID,
} from '../support/builders';
import { createTestStore } from '../support/createTestStore';

const drop = buildTestDrop();
const toggleTested = (dropId = drop.id) => toggleStage(TEST_PROJECT_ID, dropId, 'tested');
const commitChangeSet = (changeSet: ChangeSet) =>
  commitEdit(() => ({ changeSet, undoMessage: 'Changed' }));

async function launchStore(collections: Parameters<typeof buildTestRecords>[0] = {}) {
  const testStore = await createTestStore({
    records: buildTestRecords({ drops: [drop], ...collections }),
  });
  const readContents = async () =>
    getProjectContents(await testStore.readStoredRecords(), TEST_PROJECT_ID);
  return { ...testStore, readContents };
}

describe('concurrent commits', () => {
  test('stores each of 20 taps that were not awaited', async () => {
    const drops = buildTestDrops(20);
    const { store, readContents } = await launchStore({ drops });
    await Promise.all(drops.map(({ id }) => store.dispatch(toggleTested(id))));
    expect((await readContents()).drops.map(({ tested }) => tested)).toEqual(Array(20).fill(true));
  });

  test('plans a second tap on the result of the first', async () => {
    const { store, readContents } = await launchStore();
    await Promise.all([store.dispatch(toggleTested()), store.dispatch(toggleTested())]);
    expect((await readContents()).drops).toMatchObject([{ tested: false }]);
  });

  test('runs a queued commit after the one before it is refused', async () => {
    const { store } = await launchStore();
    const results = await Promise.allSettled([
      store.dispatch(toggleTested('missing')),
      store.dispatch(toggleTested()),
    ]);
    expect(results).toMatchObject([
      { reason: { message: 'This drop no longer exists.' } },
      { status: 'fulfilled' },
    ]);
  });
});

test.each(['reject', 'reject-and-keep'] as const)(
  'changes neither the store nor storage when a write fails with %s',
  async (fault) => {
    const { store, services } = await launchStore();
    const initialState = store.getState();
    const initialValues = new Map(services.storage.values);
    services.storage.setItemFault = fault;
    await expect(store.dispatch(toggleTested())).rejects.toThrow(SAVE_FAILED_MESSAGE);
    expect(store.getState()).toBe(initialState);
    expect(services.storage.values).toEqual(initialValues);
  },
);

test('writes nothing when an edit changes nothing', async () => {
  const { store, services } = await launchStore();
  await store.dispatch(commitChangeSet({ drops: { put: [{ ...drop }] } }));
  expect(services.storage.writeCount).toBe(0);
});

test('keeps the times of records that are committed verbatim', async () => {
  const { store, readContents } = await launchStore();
  const mergedDrop = { ...drop, tested: true };
  await store.dispatch(commitVerbatim(() => ({ changeSet: { drops: { put: [mergedDrop] } } })));
  expect((await readContents()).drops).toEqual([mergedDrop]);
});

test('refuses contents for a project that does not exist', async () => {
  const { store } = await launchStore();
  const changeSet = { drops: { put: [buildTestDrop({ projectId: 'missing' })] } };
  await expect(store.dispatch(commitChangeSet(changeSet))).rejects.toThrow(
    'This project no longer exists.',
  );
});

describe('an archived project', () => {
  const project = buildTestProject({ archived: true });

  test.each<[string, ChangeSet]>([
    ['a drop edit', { drops: { put: [{ ...drop, tested: true }] } }],
    ['a drop deletion', { drops: { remove: [drop] } }],
    ['a new IDF', { idfs: { put: [buildTestIdf()] } }],
    ['a new photo', { mediaItems: { put: [buildTestMediaItem()] } }],
    ['a new name', { projects: { put: [{ ...project, name: 'Annex' }] } }],
  ])('refuses %s', async (_, changeSet) => {
    const { store } = await launchStore({ projects: [project] });
    await expect(store.dispatch(commitChangeSet(changeSet))).rejects.toThrow(
      '“Main Office” is archived. Unarchive it to make changes.',
    );
  });

  test.each<[string, ChangeSet, object[]]>([
    ['unarchived', { projects: { put: [{ ...project, archived: false }] } }, [{ archived: false }]],
    [
      'regrouped',
      { projects: { put: [{ ...project, groupId: 'group' }] } },
      [{ groupId: 'group' }],
    ],
    ['deleted', { projects: { remove: [project] } }, []],
  ])('can be %s', async (_, changeSet, expectedProjects) => {
    const { store, readStoredRecords } = await launchStore({ projects: [project] });
    await store.dispatch(commitChangeSet(changeSet));
    expect((await readStoredRecords()).projects).toMatchObject(expectedProjects);
  });
});

describe('the drop limit', () => {
  const drops = buildTestDrops(19_999);

  test('allows the 20,000th drop', async () => {
    const { store, readContents } = await launchStore({ drops });
    await store.dispatch(commitChangeSet({ drops: { put: buildTestDrops(1) } }));
    expect((await readContents()).drops).toHaveLength(20_000);
  });

  test('refuses a batch that passes it, with the numbers', async () => {
    const { store } = await launchStore({ drops });
    await expect(
      store.dispatch(commitChangeSet({ drops: { put: buildTestDrops(2) } })),
    ).rejects.toThrow('This one has 19,999, and 2 more would make 20,001.');
  });
});

describe('undo', () => {
  test('is offered with the message and timeout of the edit', async () => {
    const { store, services } = await launchStore();
    await store.dispatch(toggleTested());
    expect(store.getState().undoEntry).toMatchObject({
      message: 'Tested set on C-001',
      expiresAt: services.clock.now().getTime() + UNDO_TIMEOUT_MS,
    });
  });

  test('restores a cleared stage with its original date', async () => {
    const testedValues = { tested: true, stageCompletedAt: { tested: '2026-03-03T10:00:00.000Z' } };
    const { store, readContents } = await launchStore({ drops: [{ ...drop, ...testedValues }] });
    await store.dispatch(toggleTested());
    await store.dispatch(undoEdit(store.getState().undoEntry!));
    expect((await readContents()).drops).toMatchObject([testedValues]);
  });

  test('restores a deleted drop with its photo link', async () => {
    const { store, readContents } = await launchStore({
      mediaItems: [buildTestMediaItem({ dropIds: [drop.id] })],
    });
    await store.dispatch(deleteDrops(TEST_PROJECT_ID, new Set([drop.id])));
    await store.dispatch(undoEdit(store.getState().undoEntry!));
    expect(await readContents()).toMatchObject({
      drops: [{ id: drop.id }],
      mediaItems: [{ dropIds: [drop.id] }],
      tombstones: [],
    });
  });

  test('removes the drops that the edit created', async () => {
    const { store, readContents } = await launchStore();
    await store.dispatch(commitChangeSet({ drops: { put: buildTestDrops(3) } }));
    await store.dispatch(undoEdit(store.getState().undoEntry!));
    expect((await readContents()).drops).toEqual([drop]);
  });

  test('does nothing after a later commit', async () => {
    const { store, readContents } = await launchStore();
    await store.dispatch(toggleTested());
    const staleEntry = store.getState().undoEntry!;
    await store.dispatch(toggleStage(TEST_PROJECT_ID, drop.id, 'patched'));
    await store.dispatch(undoEdit(staleEntry));
    expect((await readContents()).drops).toMatchObject([{ tested: true, patched: true }]);
  });
});
