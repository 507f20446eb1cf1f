import { screen } from 'expo-router/testing-library';

import type { FakeServices } from '../fakes/createFakeServices';
import { enterText, pressButtons, pressControl } from '../support/actions';
import { buildTestDrop, buildTestMediaItem } from '../support/builders';
import { expectProjectPath, renderProject } from '../support/renderProject';

const drop = buildTestDrop({ id: 'drop1' });
const photo = buildTestMediaItem({ id: 'photo1', caption: 'Faceplate' });

describe('photos of a new drop', () => {
  async function takePhotoOfNewDrop() {
    const app = await renderProject('/drop/new', { drops: [drop] });
    app.services.imagePicker.queuePhoto();
    await pressButtons('Take photo');
    return app;
  }

  test('are linked by Save', async () => {
    const { readContents } = await takePhotoOfNewDrop();
    expect((await readContents()).mediaItems).toMatchObject([{ dropIds: [] }]);
    await pressButtons('Save');
    const { drops, mediaItems } = await readContents();
    expect(mediaItems).toMatchObject([{ dropIds: [drops[1]?.id] }]);
  });

  test('stay in the gallery when the drop is discarded', async () => {
    const { readContents } = await takePhotoOfNewDrop();
    await pressButtons('Close', 'Discard');
    expect(await readContents()).toMatchObject({ drops: [drop], mediaItems: [{ dropIds: [] }] });
  });
});

describe('photos of a saved drop', () => {
  test('are linked at once, which updates the drop', async () => {
    const { readContents, services } = await renderProject('/drop/drop1', {
      drops: [drop],
      mediaItems: [photo],
    });
    await pressButtons('Link photo');
    await pressControl('checkbox', /^Faceplate/);
    await pressButtons('Done');
    expect(screen.getByRole('button', { name: 'Open Faceplate' })).toBeOnTheScreen();
    expect(await readContents()).toMatchObject({
      drops: [{ updatedAt: services.clock.now().toISOString() }],
      mediaItems: [{ dropIds: ['drop1'] }],
    });
  });

  test('stay in the gallery when they are unlinked', async () => {
    const mediaItems = [{ ...photo, dropIds: ['drop1'] }];
    const { readContents } = await renderProject('/drop/drop1', { drops: [drop], mediaItems });
    await pressButtons('Unlink Faceplate');
    expect((await readContents()).mediaItems).toMatchObject([{ id: 'photo1', dropIds: [] }]);
  });

  test('can come from a file when the camera is denied', async () => {
    const { services, readContents } = await renderProject('/drop/drop1', { drops: [drop] });
    services.imagePicker.isCameraAllowed = false;
    services.documentPicker.queueFile({ name: 'jack.jpg' });
    await pressButtons('Take photo');
    expect(screen.getByRole('button', { name: 'Open settings' })).toBeOnTheScreen();
    await pressButtons('Choose a file');
    expect((await readContents()).mediaItems).toMatchObject([{ dropIds: ['drop1'] }]);
  });
});

test('Show on plan opens the plan of a pinned drop', async () => {
  await renderProject('/drop/drop1', {
    drops: [{ ...drop, pin: { mediaId: 'plan1', x: 0.5, y: 0.5 } }],
    mediaItems: [buildTestMediaItem({ id: 'plan1', kind: 'floorplan' })],
  });
  await pressButtons('Show on plan');
  expectProjectPath('/media/plan1');
  expect(screen).toHaveSearchParams(expect.objectContaining({ dropId: 'drop1' }));
});

describe('after the app is killed while the camera is open', () => {
  async function openCameraForever({ imagePicker }: FakeServices) {
    jest.spyOn(imagePicker, 'takePhoto').mockReturnValueOnce(new Promise(() => undefined));
    await enterText('Notes', 'Behind the duct');
    await pressButtons('Take photo');
  }

  test.each(['/drop/new', '/drop/drop1'])('%s reopens with its draft and photo', async (path) => {
    const { services, restartApp, readContents } = await renderProject(path, { drops: [drop] });
    await openCameraForever(services);
    services.imagePicker.setPendingPhoto();
    await restartApp();
    expectProjectPath(path);

    await pressButtons('Save');
    const { drops, mediaItems } = await readContents();
    expect(drops.at(-1)?.notes).toBe('Behind the duct');
    expect(mediaItems).toMatchObject([{ dropIds: [drops.at(-1)?.id] }]);
  });

  test('the draft comes back without a photo when the picker has none', async () => {
    const { services, restartApp } = await renderProject('/drop/drop1', { drops: [drop] });
    await openCameraForever(services);
    await restartApp();
    expect(screen.getByLabelText('Notes')).toHaveDisplayValue('Behind the duct');
  });

  test('the draft comes back at one launch only', async () => {
    const { services, restartApp } = await renderProject('/drop/new');
    await openCameraForever(services);
    await restartApp();
    await restartApp();
    expect(screen).toHavePathname('/');
  });
});

test('a cancelled camera leaves no draft for the next launch', async () => {
  const { restartApp } = await renderProject('/drop/new');
  await pressButtons('Take photo');
  await restartApp();
  expect(screen).toHavePathname('/');
});
