import { act, fireEvent, screen } from 'expo-router/testing-library';
import { BackHandler, Platform } from 'react-native';

import { enterText, pressButtons } from '../support/actions';
import { createBackupBytes } from '../support/archives';
import { buildTestDrop, buildTestRecords } from '../support/builders';
import { advanceTimers, renderApp } from '../support/renderApp';
import { renderProject } from '../support/renderProject';

test('a double tap on a link opens its screen once', async () => {
  await renderApp();
  const button = screen.getByRole('button', { name: 'Settings' });
  fireEvent.press(button);
  await advanceTimers();
  fireEvent.press(button);
  await advanceTimers();

  await pressButtons('Back');

  expect(screen).toHavePathname('/');
});

test('a screen reader cannot reach the screen beneath a sheet until it closes', async () => {
  await renderApp({ records: buildTestRecords() });

  await pressButtons('New group');
  expect(screen.queryByRole('button', { name: 'Settings' })).toBeNull();

  await pressButtons('Close New group');
  expect(screen.getByRole('button', { name: 'Settings' })).toBeOnTheScreen();
});

test('deleting the conflicting drop returns to the draft, which can then be saved', async () => {
  const drops = [buildTestDrop({ cableIds: ['C-001'] })];
  const { readDrops } = await renderProject('/drop/new', { drops });
  await enterText('Cable 1', 'C-001');
  await enterText('Notes', 'Replacement');

  await pressButtons('Open the conflicting drop', 'Delete drop', 'Delete 1 drop', 'Save');

  expect(await readDrops()).toMatchObject([{ cableIds: ['C-001'], notes: 'Replacement' }]);
});

if (Platform.OS === 'android') {
  test('the back button returns from a restore preview to the choice of file', async () => {
    const { services } = await renderApp({ initialUrl: '/restore' });
    services.documentPicker.queueFile({ name: 'backup.zip', content: await createBackupBytes() });
    const addListener = jest.spyOn(BackHandler, 'addEventListener');
    await pressButtons('Choose a file');

    const handleBackPress = addListener.mock.lastCall![1] as () => boolean;
    act(() => void expect(handleBackPress()).toBe(true));

    expect(screen.getByRole('button', { name: 'Choose a file' })).toBeOnTheScreen();
  });
}
