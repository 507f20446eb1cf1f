import { screen } from 'expo-router/testing-library';

import { deleteDrops, toggleStage } from '../../../contexts/store/dropThunks';
import { updateDrop } from '../../../contexts/store/editorThunks';
import { SAVE_FAILED_MESSAGE } from '../../../services/models/errors';
import { getProjectContents } from '../../../services/records/records';
import { pressButtons, pressControl } from '../../support/actions';
import { createBackupBytes, type TestPhone } from '../../support/archives';
import {
  buildTestDrops,
  buildTestProject,
  buildTestRecords,
  TEST_PROJECT_ID as projectId,
} from '../../support/builders';
import { createCrewPhone, shareFile } from '../../support/crew';
import { advanceTimers, renderApp } from '../../support/renderApp';
import { expectProjectPath, PROJECT_URL } from '../../support/renderProject';

const DROPS = buildTestDrops(5, { roughPulled: true, notes: 'Above the door' });
const RECORDS = buildTestRecords({ drops: DROPS });
const ARCHIVED_RECORDS = { ...RECORDS, projects: [buildTestProject({ archived: true })] };
const DROP_IDS = DROPS.map(({ id }) => id);

async function createFile(edit?: (store: TestPhone['store']) => Promise<unknown>) {
  const phone = await createCrewPhone('technician', 0, RECORDS);
  await edit?.(phone.store);
  return shareFile(phone);
}

const createTestedFile = () =>
  createFile(({ dispatch }) => dispatch(toggleStage(projectId, DROP_IDS[0]!, 'tested')));

const createNotesFile = (notes: string, dropCount = 1) =>
  createFile(async ({ dispatch }) => {
    for (const id of DROP_IDS.slice(0, dropCount))
      await dispatch(updateDrop(projectId, id, { notes }));
  });

async function openFile(content: Uint8Array, records = RECORDS, initialUrl = PROJECT_URL) {
  const app = await renderApp({ records, initialUrl });
  if (initialUrl === PROJECT_URL) await pressButtons('Project menu', 'Merge from a file');
  app.services.documentPicker.queueFile({ name: 'project.zip', content });
  await pressButtons('Choose a file');
  const readDrops = async () => getProjectContents(await app.readStoredRecords(), projectId).drops;
  return { ...app, readDrops };
}

async function confirmMerge(): Promise<void> {
  await pressButtons(/^Merge \d+ changes?$/);
  await advanceTimers(100);
}

test('the preview counts the changes and lists the losses, and stores nothing', async () => {
  const file = await createFile(async ({ dispatch }) => {
    await dispatch(toggleStage(projectId, DROP_IDS[0]!, 'terminated'));
    await dispatch(toggleStage(projectId, DROP_IDS[1]!, 'roughPulled'));
    await dispatch(deleteDrops(projectId, new Set([DROP_IDS[2]!])));
  });
  const { readDrops } = await openFile(file);

  expect(screen.getByLabelText('1 terminated')).toBeOnTheScreen();
  expect(screen.getByText('Rough pull cleared')).toBeOnTheScreen();
  expect(screen.getByRole('heading', { name: '1 will be deleted' })).toBeOnTheScreen();
  expect(screen.getByText('C-003')).toBeOnTheScreen();
  expect(await readDrops()).toEqual(DROPS);
});

test('a confirmed merge reports its result, and Done returns to the project', async () => {
  const { readDrops } = await openFile(await createTestedFile());
  await confirmMerge();
  expect(screen.getByText('1 tested')).toBeOnTheScreen();
  expect((await readDrops())[0]?.tested).toBe(true);

  await pressButtons('Done');
  expectProjectPath('');
});

test('Keep both applies to the checked note only', async () => {
  const { readDrops } = await openFile(await createNotesFile('Blocked', 2));
  await pressControl('checkbox', 'Keep both');
  await confirmMerge();
  expect((await readDrops()).slice(0, 2)).toMatchObject([
    { notes: 'Blocked' },
    { notes: 'Above the door\nBlocked' },
  ]);
});

test('Keep all also covers the notes that are not shown', async () => {
  const { readDrops } = await openFile(await createNotesFile('Blocked', 5));
  await pressButtons('Keep all');
  await confirmMerge();
  expect((await readDrops())[4]?.notes).toBe('Above the door\nBlocked');
});

test('Keep both is not offered when the notes would pass 2,000 characters', async () => {
  await openFile(await createNotesFile('x'.repeat(1990)));
  expect(screen.getByText('Too long to keep both')).toBeOnTheScreen();
  expect(screen.queryByRole('checkbox')).toBeNull();
});

test('a file with nothing new says so', async () => {
  await openFile(await createFile());
  expect(screen.getByRole('heading', { name: 'Nothing new in this file' })).toBeOnTheScreen();
});

test('a file of another project names it, and another file can be chosen', async () => {
  const projects = [buildTestProject({ id: 'other', name: 'Annex' })];
  const testedFile = await createTestedFile();
  const { services } = await openFile(await createBackupBytes(buildTestRecords({ projects })));
  expect(screen.getByText(/This file holds “Annex”, not “Main Office”/)).toBeOnTheScreen();

  services.documentPicker.queueFile({ name: 'project.zip', content: testedFile });
  await pressButtons('Choose another file');
  expect(screen.getByRole('button', { name: 'Merge 1 change' })).toBeOnTheScreen();
});

test('a failed save shows its cause, and the merge can be tried again', async () => {
  const { services } = await openFile(await createTestedFile());
  services.storage.setItemFault = 'reject';
  await confirmMerge();
  expect(screen.getByRole('alert')).toHaveTextContent(SAVE_FAILED_MESSAGE);

  services.storage.clearFaults();
  await confirmMerge();
  expect(screen.getByRole('heading', { name: 'Merged' })).toBeOnTheScreen();
});

test('an archived project asks to be unarchived before a file is chosen', async () => {
  await renderApp({ records: ARCHIVED_RECORDS, initialUrl: `${PROJECT_URL}/merge` });
  expect(screen.getByRole('button', { name: 'Choose a file' })).toBeDisabled();
  await pressButtons('Unarchive');
  expect(screen.getByRole('button', { name: 'Choose a file' })).toBeEnabled();
});

test('a file opened from Restore merges into an archived project once it is unarchived', async () => {
  const { readDrops } = await openFile(await createTestedFile(), ARCHIVED_RECORDS, '/restore');
  await pressButtons('Preview the merge');
  expect(screen.queryByRole('button', { name: 'Merge 1 change' })).toBeNull();

  await pressButtons('Unarchive');
  await confirmMerge();
  expect((await readDrops())[0]?.tested).toBe(true);
});
