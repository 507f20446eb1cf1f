import { undoEdit } from '../../contexts/store/commit';
import {
  deleteMediaItem,
  setMediaCaption,
  setMediaKind,
  setMediaLink,
} from '../../contexts/store/mediaThunks';
import { movePin, pinNextDrop, removePin } from '../../contexts/store/pinThunks';
import { assertValidReferences } from '../../services/backup/validation/references';
import { shareMediaItem } from '../../services/media/shareMediaItem';
import { SAVE_FAILED_MESSAGE } from '../../services/models/errors';
import { findById, getProjectContents } from '../../services/records/records';
import { TEST_PROJECT_ID as projectId } from '../support/builders';
import { createTestStore } from '../support/createTestStore';
import { buildMediaFixture, TEST_PHOTO, TEST_PLAN } from '../support/mediaRecords';

const QUEUE = { query: { searchText: '' } };
const CENTER = { x: 0.5, y: 0.5 };

async function setUpStore(options?: { archived: boolean }) {
  const app = await createTestStore(buildMediaFixture(options));
  const readContents = async () => getProjectContents(await app.readStoredRecords(), projectId);
  return {
    ...app,
    dispatch: app.store.dispatch,
    now: app.services.clock.now().toISOString(),
    readDrop: async (id: string) => findById((await readContents()).drops, id),
    readItem: async (id: string) => findById((await readContents()).mediaItems, id),
  };
}

test('a caption over 200 characters is refused', async () => {
  const { dispatch } = await setUpStore();
  await expect(dispatch(setMediaCaption(TEST_PHOTO, 'x'.repeat(201)))).rejects.toThrow('200');
});

test.each([
  ['linking', 'drop2', true, ['pinned', 'drop2']],
  ['unlinking', 'pinned', false, []],
])('%s a drop sets its updatedAt', async (_, dropId, isLinked, expectedIds) => {
  const { dispatch, now, readDrop, readItem } = await setUpStore();
  await dispatch(setMediaLink(projectId, 'photo', dropId, isLinked));
  expect((await readItem('photo'))?.dropIds).toEqual(expectedIds);
  expect((await readDrop(dropId))?.updatedAt).toBe(now);
});

describe('setMediaKind', () => {
  test('a floor plan that becomes a blueprint keeps its pins', async () => {
    const { dispatch, readDrop } = await setUpStore();
    await dispatch(setMediaKind(TEST_PLAN, 'blueprint'));
    expect((await readDrop('pinned'))?.pin?.mediaId).toBe('plan');
  });

  test('a plan that becomes a photo loses its pins', async () => {
    const { dispatch, readDrop } = await setUpStore();
    await dispatch(setMediaKind(TEST_PLAN, 'photo'));
    expect((await readDrop('pinned'))?.pin).toBeNull();
  });

  test('a plan that becomes a photo keeps its original', async () => {
    const { dispatch, readItem, services } = await setUpStore();
    await dispatch(setMediaKind(TEST_PLAN, 'photo'));
    expect((await readItem('plan'))?.filePath).toBe(TEST_PLAN.filePath);
    expect(services.fileSystem.listFileUris()).toContain(`file:///documents/${TEST_PLAN.filePath}`);
  });
});

describe('deleteMediaItem', () => {
  test('a plan goes with its pins and all its files', async () => {
    const { dispatch, readDrop, readStoredRecords, services } = await setUpStore();
    await dispatch(deleteMediaItem(TEST_PLAN));
    expect((await readDrop('pinned'))?.pin).toBeNull();
    expect(services.fileSystem.listFileUris().filter((uri) => uri.includes('plan'))).toEqual([]);
    assertValidReferences(await readStoredRecords());
  });

  test('deleting a photo sets the updatedAt of its drops', async () => {
    const { dispatch, now, readDrop, readItem } = await setUpStore();
    await dispatch(deleteMediaItem(TEST_PHOTO));
    expect(await readItem('photo')).toBeUndefined();
    expect((await readDrop('pinned'))?.updatedAt).toBe(now);
  });

  test('a failed commit keeps the files', async () => {
    const { dispatch, services } = await setUpStore();
    const expectedUris = services.fileSystem.listFileUris();
    services.storage.setItemFault = 'reject';
    await expect(dispatch(deleteMediaItem(TEST_PLAN))).rejects.toThrow(SAVE_FAILED_MESSAGE);
    expect(services.fileSystem.listFileUris()).toEqual(expectedUris);
  });
});

describe('pins', () => {
  test('two taps before the first is saved pin two drops in order', async () => {
    const { dispatch, readDrop } = await setUpStore();
    await Promise.all([0.1, 0.9].map((x) => dispatch(pinNextDrop(TEST_PLAN, QUEUE, { x, y: 1 }))));
    expect((await readDrop('drop2'))?.pin).toEqual({ mediaId: 'plan', x: 0.1, y: 1 });
    expect((await readDrop('drop10'))?.pin).toEqual({ mediaId: 'plan', x: 0.9, y: 1 });
  });

  test('undoing a removal puts the pin back', async () => {
    const { dispatch, readDrop, store } = await setUpStore();
    await dispatch(removePin(projectId, 'pinned'));
    await dispatch(undoEdit(store.getState().undoEntry!));
    expect((await readDrop('pinned'))?.pin).toEqual({ mediaId: 'plan', x: 0.25, y: 0.25 });
  });

  test('a point beside the plan is refused', async () => {
    const { dispatch } = await setUpStore();
    await expect(dispatch(movePin(TEST_PLAN, 'pinned', { x: 1.1, y: 0 }))).rejects.toThrow(
      'inside',
    );
  });

  test('a photo refuses pins', async () => {
    const { dispatch } = await setUpStore();
    await expect(dispatch(pinNextDrop(TEST_PHOTO, QUEUE, CENTER))).rejects.toThrow('floor plan');
  });

  test('an archived project refuses pins', async () => {
    const { dispatch } = await setUpStore({ archived: true });
    await expect(dispatch(pinNextDrop(TEST_PLAN, QUEUE, CENTER))).rejects.toThrow('is archived');
  });
});

describe('shareMediaItem', () => {
  test.each([
    ['floorplan', TEST_PLAN.filePath, 'Level 2 2026-03-02.png', 'image/png'],
    ['photo', TEST_PLAN.displayPath, 'Level 2 2026-03-02.jpg', 'image/jpeg'],
  ] as const)(
    'an item of kind %s shares %s under its caption',
    async (kind, path, name, mimeType) => {
      const { services } = await setUpStore();
      await shareMediaItem(services, { ...TEST_PLAN, kind });
      const bytes = services.fileSystem.getBytes(`file:///documents/${path}`);
      expect(services.sharing.sharedFiles).toMatchObject([{ name, mimeType, bytes }]);
    },
  );

  test('a share sheet that does not open is reported', async () => {
    const { services } = await setUpStore();
    jest.spyOn(services.sharing, 'shareFile').mockRejectedValue(new Error('No activity'));
    await expect(shareMediaItem(services, TEST_PHOTO)).rejects.toThrow('share sheet did not open');
  });

  test('a missing file is reported', async () => {
    const { services } = await setUpStore();
    services.fileSystem.files.clear();
    await expect(shareMediaItem(services, TEST_PHOTO)).rejects.toThrow('no longer on this phone');
  });
});
