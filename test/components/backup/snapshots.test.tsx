import { screen } from 'expo-router/testing-library';
import { AppState } from 'react-native';

import { listSnapshotFiles } from '../../../services/backup/snapshotFiles';
import { saveSafetySnapshot } from '../../../services/backup/snapshots';
import { applyChangeSet } from '../../../services/records/changeSet';
import type { FakeServices } from '../../fakes/createFakeServices';
import { pressButtons, pressControl } from '../../support/actions';
import { LINKED_RECORDS } from '../../support/archives';
import { renderLinkedApp } from '../../support/renderLinkedApp';
import { buildTestProject } from '../../support/builders';
import { advanceTimers, renderApp } from '../../support/renderApp';

const HOUR_MS = 60 * 60 * 1000;
const DROP_LIST_URL = '/projects/project1/drops';

/** Resolves to the time of the latest snapshot. */
async function moveToBackground({ fileSystem }: FakeServices): Promise<string | undefined> {
  for (const [, listener] of jest.mocked(AppState.addEventListener).mock.calls) {
    listener('background');
  }
  await advanceTimers();
  return (await listSnapshotFiles(fileSystem))[0]?.createdAt;
}

beforeEach(() => jest.mocked(AppState.addEventListener).mockClear());

test('going to the background takes no second snapshot without a change', async () => {
  const { services } = await renderLinkedApp('/');
  await moveToBackground(services);

  services.clock.advanceTime(2 * HOUR_MS);

  expect(await moveToBackground(services)).toBe('2026-03-10T15:00:00.000Z');
});

test('a change within the hour is snapshotted later, also after a restart', async () => {
  const { services, restartApp } = await renderLinkedApp(DROP_LIST_URL);
  await moveToBackground(services);
  await pressControl('checkbox', 'Tested, C-001');
  services.clock.advanceTime(HOUR_MS / 2);
  expect(await moveToBackground(services)).toBe('2026-03-10T15:00:00.000Z');

  jest.mocked(AppState.addEventListener).mockClear();
  await restartApp();
  services.clock.advanceTime(HOUR_MS / 2);

  expect(await moveToBackground(services)).toBe('2026-03-10T16:00:00.000Z');
});

test('a snapshot restores only the deleted project, and says which media are gone', async () => {
  const depot = buildTestProject({ id: 'project2', name: 'Depot' });
  const { services, restartApp, readStoredRecords } = await renderApp({
    records: applyChangeSet(LINKED_RECORDS, {
      projects: { put: [depot], remove: LINKED_RECORDS.projects },
    }),
  });
  const earlierRecords = applyChangeSet(LINKED_RECORDS, { projects: { put: [depot] } });
  await saveSafetySnapshot(services, earlierRecords, 'delete');
  await restartApp('/snapshots');

  await pressButtons('Today at 10:00 AM');
  expect(screen.getByText(/1 photo and 1 plan will be left out/)).toBeOnTheScreen();
  await pressControl('radio', 'Skip');
  await pressButtons('Restore 1 project');

  const { projects, contents } = await readStoredRecords();
  expect(projects.map(({ name }) => name)).toEqual(['Depot', 'Main Office']);
  expect(contents.project1?.drops).toHaveLength(2);
});

test('a snapshot of a project that is on the phone offers a copy and no merge', async () => {
  const { services, restartApp } = await renderLinkedApp('/');
  await saveSafetySnapshot(services, LINKED_RECORDS, 'import');
  await restartApp('/snapshots');

  await pressButtons('Today at 10:00 AM');

  expect(screen.getByRole('radio', { name: 'Add as a copy' })).toBeChecked();
  expect(screen.queryByRole('radio', { name: 'Merge' })).toBeNull();
});

test('without snapshots the screen says when they are taken', async () => {
  await renderApp({ initialUrl: '/snapshots' });

  expect(screen.getByText('No snapshots yet')).toBeOnTheScreen();
});
