import { screen } from 'expo-router/testing-library';

import { SAVE_FAILED_MESSAGE } from '../../../services/models/errors';
import { EMPTY_RECORDS } from '../../../services/records/records';
import type { FakeServices } from '../../fakes/createFakeServices';
import { pressButtons, pressControl } from '../../support/actions';
import { createBackupBytes, LINKED_RECORDS } from '../../support/archives';
import { renderLinkedApp } from '../../support/renderLinkedApp';
import { buildTestDrop, buildTestProject, buildTestRecords } from '../../support/builders';
import { advanceTimers, renderApp } from '../../support/renderApp';

async function chooseFile({ documentPicker }: FakeServices, content?: Uint8Array | string) {
  documentPicker.queueFile({ name: 'backup.zip', content: content ?? (await createBackupBytes()) });
  await pressButtons('Choose a file');
}

test('a file’s date and contents are shown before anything changes', async () => {
  const { services, readStoredRecords } = await renderApp({ initialUrl: '/restore' });

  await chooseFile(services);

  expect(screen.getByText('Created today at 10:00 AM')).toBeOnTheScreen();
  expect(screen.getByText('With 1 group, 1 drop type and 1 template')).toBeOnTheScreen();
  expect(screen.getByText('2 drops · 1 photo · 1 plan')).toBeOnTheScreen();
  expect(await readStoredRecords()).toEqual(EMPTY_RECORDS);
});

test('the empty Home restores a backup and then shows it, with no reminder', async () => {
  const { services, readStoredRecords } = await renderApp();
  await pressButtons('Restore a backup');
  await chooseFile(services);

  await pressButtons('Restore 1 project');

  expect(screen).toHavePathname('/');
  expect(screen.getByText('School District')).toBeOnTheScreen();
  expect(screen.queryByText('Back up your work')).toBeNull();
  expect(await readStoredRecords()).toEqual(LINKED_RECORDS);
});

test('an unchecked project is not restored', async () => {
  const projects = [buildTestProject(), buildTestProject({ id: 'project2', name: 'Depot' })];
  const { services, readStoredRecords } = await renderApp({ initialUrl: '/restore' });
  await chooseFile(services, await createBackupBytes(buildTestRecords({ projects })));

  await pressControl('checkbox', 'Main Office');
  await pressButtons('Restore 1 project');

  expect((await readStoredRecords()).projects).toEqual([projects[1]]);
});

test('a project that is on the phone is added as a copy when the user chooses that', async () => {
  const { services, readStoredRecords } = await renderLinkedApp('/restore');
  await chooseFile(services);

  await pressControl('radio', 'Add as a copy');
  await pressButtons('Restore 1 project');

  const { projects } = await readStoredRecords();
  expect(projects.map(({ name }) => name)).toEqual(['Main Office', 'Main Office (copy)']);
});

test('nothing can be restored when the only project is skipped', async () => {
  const { services } = await renderLinkedApp('/restore');
  await chooseFile(services);

  await pressControl('radio', 'Skip');

  expect(screen.getByRole('button', { name: 'Nothing chosen to restore' })).toBeDisabled();
});

test('a project that is on the phone is merged by default', async () => {
  const { services } = await renderLinkedApp('/restore');
  await chooseFile(services);
  expect(screen.getByRole('radio', { name: 'Merge' })).toBeChecked();

  await pressButtons('Preview the merge');
  await advanceTimers(100);

  expect(screen.getByText('Nothing new in this file')).toBeOnTheScreen();
});

test('new projects are added, and then only the changed ones get a merge preview', async () => {
  const projects = ['Depot', 'Harbor', 'Library'].map((name) =>
    buildTestProject({ id: name, name }),
  );
  const drops = [buildTestDrop({ projectId: 'Harbor' })];
  const { services, readStoredRecords } = await renderApp({
    records: buildTestRecords({ projects: projects.slice(0, 2) }),
    initialUrl: '/restore',
  });
  await chooseFile(services, await createBackupBytes(buildTestRecords({ projects, drops })));

  await pressButtons('Restore 1 project, then merge');
  await advanceTimers(100);
  await pressButtons(/^Merge/);
  await advanceTimers(100);
  await pressButtons('Done');

  expect(screen).toHavePathname('/');
  expect(await readStoredRecords()).toMatchObject({ projects, contents: { Harbor: { drops } } });
});

test('a foreign file gets a message and leaves no copy behind', async () => {
  const { services } = await renderApp({ initialUrl: '/restore' });

  await chooseFile(services, '%PDF-1.7');

  expect(screen.getByRole('alert')).toHaveTextContent(/This file is a PDF/);
  expect(services.fileSystem.files.size).toBe(0);
});

test('closing the preview removes the picker’s copy of the file', async () => {
  const { services } = await renderApp({ initialUrl: '/restore' });
  await chooseFile(services);

  await pressButtons('Close');

  expect(services.fileSystem.files.size).toBe(0);
});

test('a failed restore keeps the preview open for another try', async () => {
  const { services, readStoredRecords } = await renderApp({ initialUrl: '/restore' });
  await chooseFile(services);
  services.storage.setItemFault = 'reject';
  await pressButtons('Restore 1 project');
  expect(screen.getByRole('alert')).toHaveTextContent(SAVE_FAILED_MESSAGE);

  services.storage.clearFaults();
  await pressButtons('Restore 1 project');

  expect(await readStoredRecords()).toEqual(LINKED_RECORDS);
});
