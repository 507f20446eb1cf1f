import { screen } from 'expo-router/testing-library';
import { unzipSync } from 'fflate';

import { SAVE_FAILED_MESSAGE } from '../../../services/models/errors';
import { pressButtons, pressControl } from '../../support/actions';
import { getLastSharedBytes } from '../../support/archives';
import { renderLinkedApp } from '../../support/renderLinkedApp';
import { advanceTimers, renderApp } from '../../support/renderApp';

const DAY_MS = 24 * 60 * 60 * 1000;
const REMINDER = { name: 'Back up your work' };

test('Settings shows when the last backup was created, also after a restart', async () => {
  const { restartApp } = await renderLinkedApp('/settings');
  expect(screen.getByText('No backup created yet')).toBeOnTheScreen();

  await pressButtons('Back up everything');
  await pressButtons('Create and share');
  await restartApp('/settings');

  expect(screen.getByText('Last backup created today at 10:00 AM')).toBeOnTheScreen();
});

test('Share again opens the share sheet with the same file', async () => {
  const { services } = await renderLinkedApp('/backup');
  await pressButtons('Create and share');

  await pressButtons('Share again');

  const [firstFile, secondFile] = services.sharing.sharedFiles;
  expect(secondFile).toEqual(firstFile);
});

test('a failed backup shows its cause and can be tried again', async () => {
  const { services } = await renderLinkedApp('/backup');
  services.fileSystem.failOperation('write');
  await pressButtons('Create and share');
  expect(screen.getByRole('alert')).toHaveTextContent(SAVE_FAILED_MESSAGE);

  services.fileSystem.clearFaults();
  await pressButtons('Create and share');

  expect(screen.getByText('Backup created')).toBeOnTheScreen();
});

test('Cancel stops a backup without an error and shares nothing', async () => {
  const { services } = await renderLinkedApp('/backup');
  services.fileSystem.getAvailableBytes = () =>
    new Promise((resolve) => setTimeout(resolve, 5000, Infinity));
  await pressButtons('Create and share');
  expect(screen.getByRole('progressbar', { name: 'Creating the backup…' })).toBeOnTheScreen();

  await pressButtons('Cancel');
  await advanceTimers(5000);

  expect(screen.getByRole('button', { name: 'Create and share' })).toBeOnTheScreen();
  expect(screen.queryByRole('alert')).toBeNull();
  expect(services.sharing.sharedFiles).toEqual([]);
});

test('a backup says which media it left out', async () => {
  const { services } = await renderLinkedApp('/backup');
  await services.fileSystem.removeFile('file:///documents/media/project1/photo1.jpg');

  await pressButtons('Create and share');

  expect(screen.getByText('1 photo left out: no longer on this phone.')).toBeOnTheScreen();
});

test('an empty install has nothing to back up', async () => {
  await renderApp({ initialUrl: '/backup' });

  expect(screen.getByText('Nothing to back up yet')).toBeOnTheScreen();
});

test('a project is shared without its photos when the switch is off', async () => {
  const app = await renderLinkedApp('/projects/project1/share');

  await pressControl('switch', 'Include photos');
  await pressButtons('Create and share');

  expect(app.services.sharing.sharedFiles[0]?.name).toBe('Main Office 2026-03-10.zip');
  expect(Object.keys(unzipSync(getLastSharedBytes(app))).join()).not.toContain('photo1');
});

test('the dismissed reminder stays away for 7 days', async () => {
  const { services, restartApp } = await renderLinkedApp('/');

  await pressButtons('Dismiss backup reminder');
  services.clock.advanceTime(6 * DAY_MS);
  await restartApp();
  expect(screen.queryByRole('button', REMINDER)).toBeNull();

  services.clock.advanceTime(DAY_MS);
  await restartApp();
  expect(screen.getByRole('button', REMINDER)).toBeOnTheScreen();
});

test('a week after a backup, the reminder returns only with new work', async () => {
  const { services, restartApp } = await renderLinkedApp('/');
  await pressButtons(REMINDER.name);
  await pressButtons('Create and share');

  services.clock.advanceTime(7 * DAY_MS);
  await restartApp();
  expect(screen.queryByRole('button', REMINDER)).toBeNull();

  await restartApp('/projects/project1/drops');
  await pressControl('checkbox', 'Tested, C-001');
  await restartApp();
  expect(screen.getByRole('button', REMINDER)).toBeOnTheScreen();
});
