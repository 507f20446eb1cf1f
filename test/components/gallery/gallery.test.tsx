import { fireEvent, screen } from 'expo-router/testing-library';

import { SAVE_FAILED_MESSAGE } from '../../../services/models/errors';
import { pressButtons } from '../../support/actions';
import { buildTestRecords } from '../../support/builders';
import { buildMediaFixture } from '../../support/mediaRecords';
import { advanceTimers, renderApp } from '../../support/renderApp';

const initialUrl = '/projects/project1/gallery';
const renderEmptyGallery = () => renderApp({ records: buildTestRecords(), initialUrl });
const queryPhotos = () => screen.queryAllByRole('button', { name: /^Photo, Added/ });

test('a photo that is taken appears in the grid', async () => {
  const { services } = await renderEmptyGallery();
  services.imagePicker.queuePhoto();
  await pressButtons('Take photo');
  expect(queryPhotos()).toHaveLength(1);
});

test('a cancelled camera or picker changes nothing', async () => {
  await renderEmptyGallery();
  await pressButtons('Take photo');
  await pressButtons('Add', 'Photo', 'Photo library');
  await pressButtons('Add', 'Blueprint', 'Files');
  expect(screen.getByText('No photos or plans yet')).toBeOnTheScreen();
  expect(screen.queryByRole('alert')).toBeNull();
});

test('a kind filter hides the other kinds', async () => {
  await renderApp({ ...buildMediaFixture(), initialUrl });
  await pressButtons('Floor plans');
  expect(screen.getByRole('button', { name: 'Level 2, Floor plan' })).toBeOnTheScreen();
  expect(screen.queryByText('Faceplate')).toBeNull();
});

test('a plan from Files is captioned with its file name', async () => {
  const { services } = await renderEmptyGallery();
  services.documentPicker.queueFile({ name: 'Level 3 west.png' });
  await pressButtons('Add', 'Floor plan', 'Files');
  expect(screen.getByRole('button', { name: 'Level 3 west, Floor plan' })).toBeOnTheScreen();
});

test('adding several photos shows which one is being added', async () => {
  const { services } = await renderEmptyGallery();
  services.imagePicker.queueImages([{ name: 'a.jpg' }, { name: 'b.jpg' }]);
  services.imageProcessor.encodeImage = () => new Promise(() => undefined);
  await pressButtons('Add', 'Photo', 'Photo library');
  expect(screen.getByRole('progressbar', { name: 'Adding photo 1 of 2' })).toBeOnTheScreen();
});

test('an unsupported file is named, and the rest of the selection is added', async () => {
  const { services } = await renderEmptyGallery();
  services.imagePicker.queueImages([{ name: 'a.pdf', content: '%PDF-1.7' }, { name: 'b.jpg' }]);
  await pressButtons('Add', 'Photo', 'Photo library');
  expect(screen.getByRole('alert')).toHaveTextContent(/“a.pdf” is a PDF/);
  await pressButtons('OK');
  expect(queryPhotos()).toHaveLength(1);
});

test('a denied camera offers the system settings', async () => {
  const { services } = await renderEmptyGallery();
  services.imagePicker.isCameraAllowed = false;
  await pressButtons('Take photo', 'Open settings');
  expect(services.imagePicker.systemSettingsOpenCount).toBe(1);
});

test('a file can still be picked when the camera is denied', async () => {
  const { services } = await renderEmptyGallery();
  services.imagePicker.isCameraAllowed = false;
  services.documentPicker.queueFile({ name: 'rack.jpg' });
  await pressButtons('Take photo', 'Choose a file');
  expect(queryPhotos()).toHaveLength(1);
});

describe('after a photo could not be saved', () => {
  async function failCapture() {
    const { services } = await renderEmptyGallery();
    services.storage.setItemFault = 'reject';
    services.imagePicker.queuePhoto();
    await pressButtons('Take photo');
    expect(screen.getByText(SAVE_FAILED_MESSAGE)).toBeOnTheScreen();
    services.storage.clearFaults();
    return services;
  }

  test('Try again adds it', async () => {
    await failCapture();
    await pressButtons('Try again');
    expect(queryPhotos()).toHaveLength(1);
  });

  test('closing the message asks before the photo is discarded', async () => {
    await failCapture();
    await pressButtons('Close Nothing was added');
    expect(screen.getByText('Discard 1 image?')).toBeOnTheScreen();
  });

  test('Discard leaves no file', async () => {
    const { fileSystem } = await failCapture();
    await pressButtons('Discard');
    expect([...fileSystem.files.keys()]).toEqual([]);
  });
});

test('a thumbnail that fails to load shows a placeholder', async () => {
  await renderApp({ ...buildMediaFixture(), initialUrl });
  fireEvent(screen.getAllByTestId('thumbnail')[0]!, 'error', { nativeEvent: { error: 'ENOENT' } });
  await advanceTimers();
  expect(screen.getAllByText('File missing')).toHaveLength(1);
});

test('an archived project cannot add images', async () => {
  await renderApp({ ...buildMediaFixture({ archived: true }), initialUrl });
  expect(screen.getByRole('button', { name: 'Take photo' })).toBeDisabled();
  expect(screen.getByRole('button', { name: 'Add' })).toBeDisabled();
});
