import { fireEvent, screen } from 'expo-router/testing-library';

import { enterText, pressButtons, pressControl } from '../../support/actions';
import { fireGesture, measureCanvas } from '../../support/canvasActions';
import { buildMediaFixture } from '../../support/mediaRecords';
import { advanceTimers, renderApp } from '../../support/renderApp';

async function openViewer(path: string) {
  const app = await renderApp({
    ...buildMediaFixture(),
    initialUrl: `/projects/project1/media/${path}`,
  });
  await measureCanvas();
  return app;
}

test('an edited caption is shown', async () => {
  await openViewer('photo');
  await pressButtons('Caption: Faceplate');
  await enterText('Caption', ' Rack 2 ');
  await pressButtons('Save');
  expect(screen.getByRole('button', { name: 'Caption: Rack 2' })).toBeOnTheScreen();
});

test('a drop that is found by its room can be linked', async () => {
  await openViewer('photo');
  await pressButtons('Link drops');
  await enterText('Search drops', 'lobby');
  expect(screen.getAllByRole('checkbox')).toHaveLength(1);
  await pressControl('checkbox', 'C-10');
  await pressButtons('Done');
  expect(screen.getByRole('button', { name: 'C-10' })).toBeOnTheScreen();
});

test('Next and Previous page through the gallery', async () => {
  await openViewer('plan');
  await pressButtons('Next');
  expect(screen.getByText('Faceplate')).toBeOnTheScreen();
  await pressButtons('Previous');
  expect(screen.getByRole('heading', { name: 'Level 2' })).toBeOnTheScreen();
});

test('a swipe to the right on a photo shows the previous item', async () => {
  await openViewer('photo');
  await fireGesture('pan', { numberOfPointers: 1, translationX: 150, velocityX: 0, velocityY: 0 });
  expect(screen.getByRole('heading', { name: 'Level 2' })).toBeOnTheScreen();
});

test('a photo that is opened from a drop pages through that drop’s photos only', async () => {
  await openViewer('photo?dropId=pinned');
  expect(screen.getByText('1 of 1')).toBeOnTheScreen();
});

test('Share sends the photo', async () => {
  const { services } = await openViewer('photo');
  await pressButtons('Share photo');
  expect(services.sharing.sharedFiles).toMatchObject([{ name: 'Faceplate 2026-03-02.jpg' }]);
});

test('deleting a plan counts its pins first, then returns to the gallery without it', async () => {
  await renderApp({ ...buildMediaFixture(), initialUrl: '/projects/project1/gallery' });
  await pressButtons(/^Level 2/, 'Plan menu', 'Delete floor plan');
  expect(screen.getByText(/removes the file and 1 pin/)).toBeOnTheScreen();
  await pressButtons('Delete floor plan');
  expect(screen.getByRole('heading', { name: 'Gallery' })).toBeOnTheScreen();
  expect(screen.queryByText('Level 2')).toBeNull();
});

test('changing a plan with pins to a photo asks first', async () => {
  await openViewer('plan');
  await pressButtons('Plan menu', 'Change kind');
  await pressControl('radio', 'Photo');
  await pressButtons('Remove pins and change');
  expect(screen.getByRole('heading', { name: 'Photo' })).toBeOnTheScreen();
});

test('an image that fails to load shows a placeholder', async () => {
  await openViewer('photo');
  fireEvent(screen.getByLabelText('Faceplate'), 'error', { nativeEvent: { error: 'ENOENT' } });
  await advanceTimers();
  expect(screen.getByText('File missing')).toBeOnTheScreen();
});

test('an unknown ID shows that the image was not found', async () => {
  await renderApp({ ...buildMediaFixture(), initialUrl: '/projects/project1/media/deleted' });
  expect(screen.getByText('Image not found')).toBeOnTheScreen();
});
