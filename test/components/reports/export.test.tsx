import { fireEvent, screen } from 'expo-router/testing-library';

import {
  buildTestDrop,
  buildTestGroup,
  buildTestMediaItem,
  buildTestProject,
  buildTestRecords,
  TEST_PROJECT_ID,
} from '../../support/builders';
import { advanceTimers, renderApp } from '../../support/renderApp';

const EXPORT_URL = `/projects/${TEST_PROJECT_ID}/export`;
const PRINT_TIMEOUT_MS = 60_000;
const drop = buildTestDrop({ notes: 'Private remark' });

function openExportTab(collections: Parameters<typeof buildTestRecords>[0] = {}) {
  const records = buildTestRecords({ drops: [drop], ...collections });
  return renderApp({ records, initialUrl: EXPORT_URL });
}

async function pressControl(role: 'button' | 'switch' | 'radio' | 'tab', name: string) {
  fireEvent.press(screen.getByRole(role, { name }));
  await advanceTimers(1000);
}

describe('the Export tab', () => {
  test('starts with a PDF of every drop with notes and without photos', async () => {
    await openExportTab();
    expect(screen.getByRole('radio', { name: 'PDF report' })).toBeChecked();
    expect(screen.getByRole('switch', { name: 'List every drop' })).toBeChecked();
    expect(screen.getByRole('switch', { name: 'Include notes' })).toBeChecked();
    expect(screen.getByRole('switch', { name: 'Include photos' })).not.toBeChecked();
  });

  test('keeps notes out of the PDF after a restart once they were turned off', async () => {
    const { services, restartApp } = await openExportTab();
    await pressControl('switch', 'Include notes');
    await restartApp(EXPORT_URL);
    await pressControl('button', 'Create and share');
    expect(services.printer.jobs[0]?.html).toContain('C-001');
    expect(services.printer.jobs[0]?.html).not.toContain('Private remark');
  });

  test('states the photo limit when more photos are linked', async () => {
    const mediaItems = Array.from({ length: 50 }, () => buildTestMediaItem({ dropIds: [drop.id] }));
    await openExportTab({ mediaItems });
    expect(screen.getByText('The newest 48 of 50 linked photos')).toBeOnTheScreen();
  });

  test('exports an archived project', async () => {
    const { services } = await openExportTab({ projects: [buildTestProject({ archived: true })] });
    await pressControl('radio', 'Label list');
    await pressControl('button', 'Create and share');
    expect(services.sharing.sharedFiles).toMatchObject([
      { name: 'Main Office labels 2026-03-10.csv' },
    ]);
  });

  test('shows progress and starts no second print while one hangs, then times out', async () => {
    const { services } = await openExportTab();
    services.printer.fault = 'hang';
    await pressControl('button', 'Create and share');
    await pressControl('button', 'Create and share');
    expect(screen.getByRole('progressbar', { name: 'Printing 2 pages' })).toBeOnTheScreen();

    await advanceTimers(PRINT_TIMEOUT_MS);

    expect(screen.getByRole('alert')).toHaveTextContent(/took too long/);
    expect(services.printer.jobs).toHaveLength(1);
  });

  test('shares the PDF when Retry follows a failed print', async () => {
    const { services } = await openExportTab();
    services.printer.fault = 'reject';
    await pressControl('button', 'Create and share');
    expect(screen.getByRole('alert')).toHaveTextContent(/could not print/);

    services.printer.fault = null;
    await pressControl('button', 'Retry');

    expect(screen.queryByRole('alert')).toBeNull();
    expect(services.sharing.sharedFiles).toHaveLength(1);
  });

  test('creates the file anew when Retry follows a share of a file that left the cache', async () => {
    const { services } = await openExportTab();
    await pressControl('button', 'Create and share');
    services.fileSystem.files.clear();
    await pressControl('button', 'Share');
    expect(screen.getByRole('alert')).toHaveTextContent(/share sheet/);

    await pressControl('button', 'Retry');

    expect(services.sharing.sharedFiles).toHaveLength(2);
  });

  test('shares a finished file again without printing again', async () => {
    const { services } = await openExportTab();
    await pressControl('button', 'Create and share');
    await pressControl('button', 'Share');
    expect(services.sharing.sharedFiles).toHaveLength(2);
    expect(services.printer.jobs).toHaveLength(1);
  });

  test('does not offer a finished file after a drop has changed', async () => {
    await openExportTab();
    await pressControl('button', 'Create and share');
    await pressControl('tab', 'Drops');
    fireEvent.press(screen.getByLabelText(/^Rough pull/));
    await pressControl('tab', 'Export');
    expect(screen.getByRole('button', { name: 'Create and share' })).toBeOnTheScreen();
  });

  test('keeps the share sheet closed when the export finishes behind another tab', async () => {
    const { services } = await openExportTab();
    fireEvent.press(screen.getByRole('button', { name: 'Create and share' }));
    await pressControl('tab', 'Overview');
    expect(services.sharing.sharedFiles).toHaveLength(0);

    await pressControl('tab', 'Export');
    await pressControl('button', 'Share');

    expect(services.sharing.sharedFiles).toHaveLength(1);
  });
});

describe('the group export', () => {
  const group = buildTestGroup();
  const projects = [
    buildTestProject({ groupId: group.id }),
    buildTestProject({ id: 'annex', name: 'Annex', groupId: group.id, archived: true }),
  ];
  const openGroupExport = (groupId = group.id) =>
    renderApp({
      records: buildTestRecords({ groups: [group], projects }),
      initialUrl: `/groups/${groupId}/export`,
    });

  test('lists archived projects until Include archived is turned off', async () => {
    await openGroupExport();
    expect(screen.getByText('Annex')).toBeOnTheScreen();
    await pressControl('switch', 'Include archived');
    expect(screen.queryByText('Annex')).toBeNull();
  });

  test('shares a workbook named for the group', async () => {
    const { services } = await openGroupExport();
    await pressControl('button', 'Create and share');
    expect(services.sharing.sharedFiles).toMatchObject([
      { name: 'School District portfolio 2026-03-10.xlsx' },
    ]);
  });

  test('shows the not-found state for an unknown group', async () => {
    await openGroupExport('unknown');
    expect(screen.getByText('Group not found')).toBeOnTheScreen();
  });
});
