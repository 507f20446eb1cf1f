import { setPreference } from '../../contexts/store/preferences';
import { createProject, deleteProject, updateProject } from '../../contexts/store/projectThunks';
import { defineProjectPreference } from '../../services/storage/preferences';
import {
  buildTestDrops,
  buildTestIdf,
  buildTestMediaItem,
  buildTestProject,
  buildTestRecords,
} from '../support/builders';
import { createTestStore } from '../support/createTestStore';

const input = { name: 'Harbor', client: null, groupId: null };

test('a blank client is stored as null', async () => {
  const { store } = await createTestStore();

  const { project } = await store.dispatch(createProject({ ...input, client: '  ' }));

  expect(project.client).toBeNull();
});

test('a name of 81 characters is refused', async () => {
  const { store } = await createTestStore();

  await expect(store.dispatch(createProject({ ...input, name: 'x'.repeat(81) }))).rejects.toThrow(
    'Use at most 80 characters',
  );
});

test('a project cannot join a group that does not exist', async () => {
  const { store } = await createTestStore();

  await expect(store.dispatch(createProject({ ...input, groupId: 'missing' }))).rejects.toThrow(
    'This group no longer exists.',
  );
});

test('an archived project cannot be renamed', async () => {
  const { store } = await createTestStore({
    records: buildTestRecords({ projects: [buildTestProject({ archived: true })] }),
  });

  await expect(store.dispatch(updateProject('project1', input))).rejects.toThrow('is archived');
});

describe('deleteProject', () => {
  const mediaItem = buildTestMediaItem();

  async function createStoreWithPhoto() {
    const context = await createTestStore({
      records: buildTestRecords({
        drops: buildTestDrops(2),
        idfs: [buildTestIdf()],
        mediaItems: [mediaItem],
      }),
    });
    const { fileSystem } = context.services;
    const photoUri = fileSystem.documentDirectoryUri + mediaItem.filePath;
    await fileSystem.writeFile(photoUri, 'photo');
    return { ...context, getPhotoSize: () => fileSystem.getFileSize(photoUri) };
  }

  test('removes the drops, IDFs and media records', async () => {
    const { store, readStoredRecords } = await createStoreWithPhoto();

    await store.dispatch(deleteProject('project1'));

    expect(await readStoredRecords()).toMatchObject({ projects: [] });
    expect((await readStoredRecords()).contents).toEqual({});
  });

  test('removes the media files', async () => {
    const { store, getPhotoSize } = await createStoreWithPhoto();

    await store.dispatch(deleteProject('project1'));

    expect(await getPhotoSize()).toBeNull();
  });

  test('keeps the media files when the commit fails', async () => {
    const { store, services, getPhotoSize } = await createStoreWithPhoto();
    services.storage.setItemFault = 'reject';

    await expect(store.dispatch(deleteProject('project1'))).rejects.toThrow();

    expect(await getPhotoSize()).not.toBeNull();
  });

  test('removes the preferences of the project', async () => {
    const { store, services } = await createStoreWithPhoto();
    await store.dispatch(
      setPreference(defineProjectPreference('project1', 'sort', ''), 'location'),
    );

    await store.dispatch(deleteProject('project1'));

    expect((await services.storage.getAllKeys()).filter((key) => key.includes('project1'))).toEqual(
      [],
    );
  });
});
