import { toggleStage } from '../../contexts/store/dropThunks';
import { createDrop, updateDrop } from '../../contexts/store/editorThunks';
import { selectDrops, selectMediaItems } from '../../contexts/store/selectors';
import type { DropValues } from '../../services/models/entities';
import { DEFAULT_DROP_VALUES } from '../../services/models/factories';
import {
  buildTestDrop,
  buildTestMediaItem,
  buildTestProject,
  buildTestRecords,
  TEST_CREATED_AT,
  TEST_PROJECT_ID,
} from '../support/builders';
import { createTestStore } from '../support/createTestStore';

async function launchStore(collections: Parameters<typeof buildTestRecords>[0] = {}) {
  const { store, services } = await createTestStore({ records: buildTestRecords(collections) });
  return {
    store,
    now: services.clock.now().toISOString(),
    getDrops: () => selectDrops(store.getState(), TEST_PROJECT_ID),
    addDrop: (values: Partial<DropValues>, mediaIds?: string[]) =>
      store.dispatch(
        createDrop(
          TEST_PROJECT_ID,
          { ...DEFAULT_DROP_VALUES, cableIds: ['A1'], ...values },
          mediaIds,
        ),
      ),
    editDrop: (changes: Partial<DropValues>) =>
      store.dispatch(updateDrop(TEST_PROJECT_ID, 'drop1', changes)),
  };
}

describe('createDrop', () => {
  test('trims the text', async () => {
    const { addDrop, getDrops } = await launchStore();
    await addDrop({ cableIds: [' A1 ', 'A2'], location: ' Hall ', notes: ' Loop\n' });
    expect(getDrops()).toMatchObject([
      { cableIds: ['A1', 'A2'], size: 2, location: 'Hall', notes: 'Loop' },
    ]);
  });

  test('sets and dates only the stage that is on', async () => {
    const { addDrop, now } = await launchStore();
    const { drop } = await addDrop({ tested: true });
    expect(drop).toMatchObject({ roughPulled: false, terminated: false, tested: true });
    expect(drop.stageCompletedAt).toEqual({ tested: now });
  });

  test.each<[string, Partial<DropValues>, string]>([
    ['a blank ID', { cableIds: ['A1', ' '] }, 'cableIds[1]'],
    ['an ID of 31 characters', { cableIds: ['A'.repeat(31)] }, 'cableIds[0]'],
    ['a repeated ID', { cableIds: ['A1', 'a1'] }, 'cableIds[1]'],
    ['a location of 61 characters', { location: 'L'.repeat(61) }, 'location'],
    ['notes of 2,001 characters', { notes: 'N'.repeat(2001) }, 'notes'],
  ])('reports %s on its field', async (_, values, fieldPath) => {
    const { addDrop } = await launchStore();
    await expect(addDrop(values)).rejects.toHaveProperty(['fieldErrors', fieldPath]);
  });

  test.each([
    [{ idfId: 'deleted' }, 'This IDF no longer exists.'],
    [{ dropTypeId: 'deleted' }, 'This type no longer exists.'],
  ])('refuses the dangling reference %j', async (values, expectedMessage) => {
    const { addDrop } = await launchStore();
    await expect(addDrop(values)).rejects.toThrow(expectedMessage);
  });

  test('creates one drop when two equal ones are saved at once', async () => {
    const { addDrop, getDrops } = await launchStore();
    await Promise.allSettled([addDrop({}), addDrop({})]);
    expect(getDrops()).toHaveLength(1);
  });

  test('links the photos that still exist', async () => {
    const { addDrop, store } = await launchStore({
      mediaItems: [buildTestMediaItem({ id: 'photo1' }), buildTestMediaItem({ id: 'photo2' })],
    });
    const { drop } = await addDrop({}, ['photo1', 'deleted']);
    const mediaItems = selectMediaItems(store.getState(), TEST_PROJECT_ID);
    expect(mediaItems.map((item) => item.dropIds)).toEqual([[drop.id], []]);
  });

  test('is refused in an archived project', async () => {
    const { addDrop } = await launchStore({ projects: [buildTestProject({ archived: true })] });
    await expect(addDrop({})).rejects.toThrow('is archived');
  });
});

describe('updateDrop', () => {
  const drop = buildTestDrop({ id: 'drop1', cableIds: ['A1'], notes: 'Loop' });

  test.each([{}, { notes: 'Loop ' }])('leaves updatedAt alone for %j', async (changes) => {
    const { editDrop, getDrops } = await launchStore({ drops: [drop] });
    await editDrop(changes);
    expect(getDrops()[0]?.updatedAt).toBe(TEST_CREATED_AT);
  });

  test.each([{ completeOverride: true }, { attention: true }, { location: 'Hall' }])(
    'sets updatedAt for %j',
    async (changes) => {
      const { editDrop, getDrops, now } = await launchStore({ drops: [drop] });
      await editDrop(changes);
      expect(getDrops()).toMatchObject([{ ...changes, updatedAt: now, roughPulled: false }]);
    },
  );

  test('keeps a stage that was set while the draft was open', async () => {
    const { store, editDrop, getDrops } = await launchStore({ drops: [drop] });
    await store.dispatch(toggleStage(TEST_PROJECT_ID, 'drop1', 'tested'));
    await editDrop({ notes: 'Slack' });
    expect(getDrops()).toMatchObject([{ tested: true, notes: 'Slack' }]);
  });

  test('refuses a conflict that the edit introduces', async () => {
    const { editDrop } = await launchStore({ drops: [drop, buildTestDrop({ cableIds: ['A2'] })] });
    await expect(editDrop({ cableIds: ['A2'] })).rejects.toThrow('A2 is already used');
  });

  test('saves other changes to a drop that already conflicts', async () => {
    const drops = [drop, buildTestDrop({ cableIds: ['A1'] })];
    const { editDrop, getDrops } = await launchStore({ drops });
    await editDrop({ tested: true });
    expect(getDrops()[0]?.tested).toBe(true);
  });
});
