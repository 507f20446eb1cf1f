import { screen } from 'expo-router/testing-library';
import { strFromU8 } from 'fflate';

import { saveAutomaticSnapshot } from '../../../services/backup/snapshots';
import { pressButtons } from '../../support/actions';
import { createBackupBytes, getLastSharedBytes, LINKED_RECORDS } from '../../support/archives';
import { renderLinkedApp } from '../../support/renderLinkedApp';

const DAMAGED_MANIFEST = '{"formatVersion":1,"coll';

async function launchWithManifest(manifest: string) {
  const app = await renderLinkedApp('/');
  app.services.storage.values.set('records/manifest@99', manifest);
  const storedValues = new Map(app.services.storage.values);
  await app.restartApp();
  return { ...app, storedValues };
}

test('empty storage with a snapshot offers it, and the restore opens the app', async () => {
  const { services, restartApp, readStoredRecords } = await renderLinkedApp('/');
  await saveAutomaticSnapshot(services, LINKED_RECORDS);
  services.storage.values.clear();
  await restartApp();

  await pressButtons('Restore the latest snapshot');
  await pressButtons('Restore 1 project');

  expect(screen.getByRole('heading', { name: 'Projects' })).toBeOnTheScreen();
  expect(await readStoredRecords()).toEqual(LINKED_RECORDS);
});

test('unreadable data can be shared, which changes no key', async () => {
  const app = await launchWithManifest(DAMAGED_MANIFEST);

  await pressButtons('Share the stored data');

  expect(strFromU8(getLastSharedBytes(app))).toContain(JSON.stringify(DAMAGED_MANIFEST));
  expect(app.services.storage.values).toEqual(app.storedValues);
});

test('unreadable data without a snapshot can be replaced from a backup file', async () => {
  const { services, readStoredRecords } = await launchWithManifest(DAMAGED_MANIFEST);
  services.documentPicker.queueFile({ name: 'backup.zip', content: await createBackupBytes() });

  await pressButtons('Restore a backup file');
  await pressButtons('Restore 1 project');

  expect(await readStoredRecords()).toEqual(LINKED_RECORDS);
});

test('after starting empty, the unreadable data can still be shared from Snapshots', async () => {
  const app = await launchWithManifest(DAMAGED_MANIFEST);
  await pressButtons('Start with no projects');
  await pressButtons('Start empty');
  expect(screen.getByText('No projects yet')).toBeOnTheScreen();

  await app.restartApp('/snapshots');
  await pressButtons('Set aside today at 10:00 AM');

  expect(strFromU8(getLastSharedBytes(app))).toContain('Main Office');
});

test('data of a newer version asks for an update and offers nothing that replaces it', async () => {
  await launchWithManifest('{"formatVersion":2}');

  expect(screen.getByText('Update the app')).toBeOnTheScreen();
  expect(screen.getAllByRole('button')).toEqual([
    screen.getByRole('button', { name: 'Share the stored data' }),
  ]);
});
