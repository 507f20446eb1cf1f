import { undoEdit } from '../../contexts/store/commit';
import { selectUndoEntry } from '../../contexts/store/dropSelectors';
import {
  addReasonToDrops,
  deleteDrops,
  moveDrops,
  setDropFlag,
  toggleStage,
} from '../../contexts/store/dropThunks';
import { selectDrops, selectMediaItems } from '../../contexts/store/selectors';
import { collectIds } from '../../services/drops/selection';
import type { Drop } from '../../services/models/entities';
import { SAVE_FAILED_MESSAGE } from '../../services/models/errors';
import {
  buildTestDrop,
  buildTestDrops,
  buildTestDropType,
  buildTestIdf,
  buildTestMediaItem,
  buildTestProject,
  buildTestRecords,
  TEST_CREATED_AT,
  TEST_PROJECT_ID as projectId,
} from '../support/builders';
import { createTestStore } from '../support/createTestStore';

const EARLIER_DATE = '2026-03-03T09:00:00.000Z';

async function launchStore(drops: Drop[], collections?: Parameters<typeof buildTestRecords>[0]) {
  const records = buildTestRecords({
    drops,
    idfs: [buildTestIdf({ id: 'idf1' })],
    dropTypes: [buildTestDropType({ id: 'data' })],
    ...collections,
  });
  const launch = await createTestStore({ records });
  const { store } = launch;
  return {
    ...launch,
    dropIds: collectIds(drops),
    getDrops: () => selectDrops(store.getState(), projectId),
    undoLastEdit: () => store.dispatch(undoEdit(store.getState().undoEntry!)),
  };
}

test('a stage tap sets that stage alone', async () => {
  const { store, getDrops } = await launchStore([buildTestDrop({ id: 'drop1' })]);
  await store.dispatch(toggleStage(projectId, 'drop1', 'tested'));
  expect(getDrops()[0]).toMatchObject({ roughPulled: false, terminated: false, tested: true });
});

test('undoing a cleared stage restores its earlier date', async () => {
  const stageCompletedAt = { tested: EARLIER_DATE };
  const drop = buildTestDrop({ tested: true, stageCompletedAt });
  const { store, getDrops, undoLastEdit } = await launchStore([drop]);
  await store.dispatch(toggleStage(projectId, drop.id, 'tested'));
  await undoLastEdit();
  expect(getDrops()[0]).toMatchObject({ tested: true, stageCompletedAt });
});

test('an undo entry belongs to the project that was changed', async () => {
  const { store } = await launchStore([buildTestDrop({ id: 'drop1' })]);
  await store.dispatch(toggleStage(projectId, 'drop1', 'tested'));
  expect(selectUndoEntry(store.getState(), projectId)?.message).toBe('Tested set on C-001');
  expect(selectUndoEntry(store.getState(), 'project2')).toBeNull();
});

describe('setDropFlag', () => {
  test('leaves a drop that already has the stage untouched, and does not count it', async () => {
    const testedDrop = buildTestDrop({ tested: true, stageCompletedAt: { tested: EARLIER_DATE } });
    const { store, dropIds, getDrops } = await launchStore([testedDrop, ...buildTestDrops(2)]);
    const edit = await store.dispatch(setDropFlag(projectId, dropIds, 'tested', true));
    expect(getDrops()[0]).toEqual(testedDrop);
    expect(edit.undoMessage).toBe('Tested set on 2 drops');
  });

  test('changes no drop when storage stops between two pages', async () => {
    const { store, services, dropIds, getDrops, readStoredRecords } = await launchStore(
      buildTestDrops(250),
    );
    const { records } = store.getState();
    services.storage.failAfterWrites(2);
    await expect(store.dispatch(setDropFlag(projectId, dropIds, 'tested', true))).rejects.toThrow(
      SAVE_FAILED_MESSAGE,
    );
    services.storage.clearFaults();
    expect(getDrops().some((drop) => drop.tested)).toBe(false);
    expect(await readStoredRecords()).toEqual(records);
  });

  test('is refused in an archived project', async () => {
    const projects = [buildTestProject({ archived: true })];
    const { store, dropIds } = await launchStore(buildTestDrops(1), { projects });
    await expect(
      store.dispatch(setDropFlag(projectId, dropIds, 'attention', true)),
    ).rejects.toThrow('is archived');
  });
});

test('a reason is added to no drop when the notes of one are full', async () => {
  const drops = [buildTestDrop(), buildTestDrop({ notes: 'x'.repeat(2000) })];
  const { store, dropIds, getDrops } = await launchStore(drops);
  await expect(store.dispatch(addReasonToDrops(projectId, dropIds, 'Too short'))).rejects.toThrow(
    'does not fit',
  );
  expect(getDrops()).toEqual(drops);
});

describe('moveDrops', () => {
  async function moveBesideExistingDrop(skipsConflicts: boolean) {
    const movedDrops = buildTestDrops(3);
    const existingDrop = buildTestDrop({ cableIds: ['c-002'], idfId: 'idf1' });
    const { store, getDrops } = await launchStore([...movedDrops, existingDrop]);
    const { undoMessage } = await store.dispatch(
      moveDrops(projectId, collectIds(movedDrops), { idfId: 'idf1' }, { skipsConflicts }),
    );
    return { undoMessage, idfIds: getDrops().map((drop) => drop.idfId) };
  }

  test('skips the drops that would conflict when asked to', async () => {
    expect(await moveBesideExistingDrop(true)).toEqual({
      undoMessage: 'Moved 2 drops to IDF-1, skipped 1',
      idfIds: ['idf1', null, 'idf1', 'idf1'],
    });
  });

  test('moves conflicting drops too when asked to', async () => {
    expect(await moveBesideExistingDrop(false)).toEqual({
      undoMessage: 'Moved 3 drops to IDF-1',
      idfIds: ['idf1', 'idf1', 'idf1', 'idf1'],
    });
  });

  test('commits nothing when the drops already have the type', async () => {
    const { store, dropIds, getDrops } = await launchStore(
      buildTestDrops(1, { dropTypeId: 'data' }),
    );
    await store.dispatch(
      moveDrops(projectId, dropIds, { dropTypeId: 'data' }, { skipsConflicts: true }),
    );
    expect(getDrops()[0]?.updatedAt).toBe(TEST_CREATED_AT);
  });

  test.each([{ idfId: 'deleted' }, { dropTypeId: 'deleted' }])('refuses %j', async (target) => {
    const { store, dropIds } = await launchStore(buildTestDrops(1));
    await expect(
      store.dispatch(moveDrops(projectId, dropIds, target, { skipsConflicts: true })),
    ).rejects.toThrow('no longer exists');
  });
});

describe('deleteDrops', () => {
  const pin = { mediaId: 'plan', x: 0.25, y: 0.5 };

  async function deleteLinkedDrop() {
    const mediaItems = [
      buildTestMediaItem({ dropIds: ['drop1'] }),
      buildTestMediaItem({ id: 'plan', kind: 'floorplan' }),
    ];
    const launch = await launchStore([buildTestDrop({ id: 'drop1', pin })], { mediaItems });
    await launch.store.dispatch(deleteDrops(projectId, launch.dropIds));
    return { ...launch, getPhoto: () => selectMediaItems(launch.store.getState(), projectId)[0] };
  }

  test('keeps the photo and removes its link', async () => {
    const { getDrops, getPhoto } = await deleteLinkedDrop();
    expect(getDrops()).toEqual([]);
    expect(getPhoto()?.dropIds).toEqual([]);
  });

  test('is undone with the pin and the photo link', async () => {
    const { getDrops, getPhoto, undoLastEdit } = await deleteLinkedDrop();
    await undoLastEdit();
    expect(getDrops()[0]?.pin).toEqual(pin);
    expect(getPhoto()?.dropIds).toEqual(['drop1']);
  });
});
