import {
  addMediaItem,
  capturePhoto,
  recoverCapturedPhoto,
  type MediaTarget,
} from '../../contexts/store/mediaImportThunks';
import { SAVE_FAILED_MESSAGE } from '../../services/models/errors';
import { getProjectContents } from '../../services/records/records';
import type { FakeServices } from '../fakes/createFakeServices';
import { buildFakeImage } from '../fakes/FakeImageProcessor';
import {
  buildTestDrop,
  buildTestProject,
  buildTestRecords,
  TEST_PROJECT_ID as projectId,
} from '../support/builders';
import { createTestStore } from '../support/createTestStore';

const PHOTO: MediaTarget = { projectId, kind: 'photo' };
const PLAN: MediaTarget = { projectId, kind: 'floorplan' };
const LARGE_PNG = buildFakeImage({ width: 10_000, height: 7000, format: 'png' });

async function setUpImport(content: Uint8Array | string = LARGE_PNG, archived = false) {
  const projects = [buildTestProject({ archived })];
  const records = buildTestRecords({ projects, drops: [buildTestDrop({ id: 'drop1' })] });
  const app = await createTestStore({ records });
  const { fileSystem } = app.services;
  const file = { uri: fileSystem.addCacheFile('bin', content), name: '../Level 2 #?.png' };
  return {
    ...app,
    file,
    fileSystem,
    addFile: (target: MediaTarget) => app.store.dispatch(addMediaItem(file, target)),
    readContents: async () => getProjectContents(await app.readStoredRecords(), projectId),
    readFile: (path: string) => fileSystem.getBytes(fileSystem.documentDirectoryUri + path),
  };
}

describe('addMediaItem', () => {
  test('a photo is stored only as a re-encoded JPEG and its thumbnail', async () => {
    const { addFile, fileSystem, readFile } = await setUpImport();
    const { id, filePath } = await addFile(PHOTO);
    expect([...fileSystem.files.keys()]).toEqual([
      `file:///documents/media/${projectId}/${id}.jpg`,
      `file:///documents/media/${projectId}/${id}-thumbnail.jpg`,
    ]);
    expect(readFile(filePath)).toEqual(buildFakeImage({ width: 4096, height: 2867 }));
  });

  test('a plan keeps its original bytes, under a generated name', async () => {
    const { addFile, readFile } = await setUpImport();
    const { id, filePath } = await addFile(PLAN);
    expect(filePath).toBe(`media/${projectId}/${id}-original.png`);
    expect(readFile(filePath)).toEqual(LARGE_PNG);
  });

  test('a plan gets a display copy of at most 4,096 px', async () => {
    const { addFile, readFile } = await setUpImport();
    const item = await addFile(PLAN);
    const expectedSize = { width: 4096, height: 2867 };
    expect(item).toMatchObject(expectedSize);
    expect(readFile(item.displayPath)).toEqual(buildFakeImage({ ...expectedSize, format: 'png' }));
  });

  test('linking a new photo sets the updatedAt of its drop', async () => {
    const { addFile, readContents, services } = await setUpImport();
    await addFile({ ...PHOTO, dropIds: ['drop1'] });
    expect((await readContents()).drops[0]?.updatedAt).toBe(services.clock.now().toISOString());
  });

  test('a photo of a drop that was deleted meanwhile is kept without the link', async () => {
    const { addFile } = await setUpImport();
    expect((await addFile({ ...PHOTO, dropIds: ['deleted'] })).dropIds).toEqual([]);
  });

  test.each<[string, (services: FakeServices) => void]>([
    ['the display copy', ({ fileSystem }) => fileSystem.failOperation('moveFile')],
    ['the thumbnail', ({ fileSystem }) => fileSystem.failOperation('moveFile', 1)],
    ['the original', ({ fileSystem }) => fileSystem.failOperation('copyFile')],
    ['the record', ({ storage }) => (storage.setItemFault = 'reject')],
  ])('a failed write of %s leaves no record and only the picked file', async (_, injectFault) => {
    const { addFile, file, fileSystem, readContents, services } = await setUpImport();
    injectFault(services);
    await expect(addFile(PLAN)).rejects.toThrow(SAVE_FAILED_MESSAGE);
    expect([...fileSystem.files.keys()]).toEqual([file.uri]);
    expect((await readContents()).mediaItems).toEqual([]);
  });

  test('an archived project refuses the image and keeps no file', async () => {
    const { addFile, fileSystem } = await setUpImport(LARGE_PNG, true);
    await expect(addFile(PHOTO)).rejects.toThrow('is archived');
    expect(fileSystem.listFileUris()).toEqual([]);
  });

  test.each([
    ['%PDF-1.7', /is a PDF.*Export the page/],
    ['AC1032\0', /is a CAD drawing.*Export the drawing/],
    ['', /is empty.*again/],
    ['plain text', /unknown kind.*Choose a JPEG or PNG/],
    ['GIF89a truncated', /is a GIF image that this phone cannot open/],
  ])('the content %j is refused with its kind and advice', async (content, expectedMessage) => {
    const { addFile, fileSystem } = await setUpImport(content);
    await expect(addFile(PLAN)).rejects.toThrow(expectedMessage);
    expect(fileSystem.listFileUris()).toEqual([]);
  });

  test('a failed encoding on a full disk is reported as full storage', async () => {
    const { addFile, fileSystem, services } = await setUpImport();
    jest.spyOn(services.imageProcessor, 'encodeImage').mockRejectedValue(new Error('ENOSPC'));
    fileSystem.availableBytes = 0;
    await expect(addFile(PHOTO)).rejects.toThrow(SAVE_FAILED_MESSAGE);
  });
});

describe('recoverCapturedPhoto', () => {
  async function killWithCameraOpen(): Promise<FakeServices> {
    const { store, services } = await setUpImport();
    await new Promise<void>((resolve) => {
      services.imagePicker.takePhoto = () => new Promise(() => resolve());
      void store.dispatch(capturePhoto({ ...PHOTO, dropIds: ['drop1'] }));
    });
    return services;
  }

  async function relaunchAndRecover(services: FakeServices) {
    const { store } = await createTestStore({ services });
    return store.dispatch(recoverCapturedPhoto());
  }

  test('the next launch adds the photo with its link', async () => {
    const services = await killWithCameraOpen();
    services.imagePicker.setPendingPhoto();
    expect(await relaunchAndRecover(services)).toMatchObject({ kind: 'photo', dropIds: ['drop1'] });
  });

  test('nothing is added when the picker returns no photo', async () => {
    expect(await relaunchAndRecover(await killWithCameraOpen())).toBeNull();
  });

  test('a photo that cannot be saved at one launch is added at the next', async () => {
    const services = await killWithCameraOpen();
    services.imagePicker.setPendingPhoto();
    services.fileSystem.failOperation('moveFile');
    await expect(relaunchAndRecover(services)).rejects.toThrow(SAVE_FAILED_MESSAGE);
    services.fileSystem.clearFaults();
    expect(await relaunchAndRecover(services)).toMatchObject({ dropIds: ['drop1'] });
  });

  test('nothing is recovered after the camera closed normally', async () => {
    const { store, services } = await setUpImport();
    await store.dispatch(capturePhoto(PHOTO));
    services.imagePicker.setPendingPhoto();
    expect(await relaunchAndRecover(services)).toBeNull();
  });
});
