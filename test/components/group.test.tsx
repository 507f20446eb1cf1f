import { screen } from 'expo-router/testing-library';

import { enterText, pressButtons, pressControl } from '../support/actions';
import {
  buildTestDrops,
  buildTestGroup,
  buildTestProject,
  buildTestRecords,
} from '../support/builders';
import { renderApp } from '../support/renderApp';

const records = buildTestRecords({
  groups: [
    buildTestGroup({ id: 'north', name: 'North' }),
    buildTestGroup({ id: 'south', name: 'South' }),
  ],
  projects: [
    buildTestProject({ id: 'gym', name: 'Gym', groupId: 'north' }),
    buildTestProject({ id: 'library', name: 'Library', groupId: 'north', archived: true }),
    buildTestProject({ id: 'pool', name: 'Pool', groupId: 'south' }),
  ],
  drops: buildTestDrops(2, { projectId: 'library', completeOverride: true }),
});

const openGroup = () => renderApp({ records, initialUrl: '/groups/north' });

test('the totals include an archived project and say so', async () => {
  await openGroup();

  expect(screen.getByText('2 projects · includes 1 archived')).toBeOnTheScreen();
  expect(screen.getByLabelText('2 of 2 drops complete')).toBeOnTheScreen();
});

test('adding a project of another group moves it and says so', async () => {
  await openGroup();

  await pressButtons('Add or remove');
  await pressControl('checkbox', 'Pool');

  expect(screen.getByText('Moved “Pool” from “South”')).toBeOnTheScreen();
});

test('an archived project can be removed from its group', async () => {
  const { readStoredRecords } = await openGroup();

  await pressButtons('Add or remove');
  await pressControl('checkbox', 'Library');

  expect((await readStoredRecords()).projects[1]).toMatchObject({ id: 'library', groupId: null });
});

test('a renamed group shows its new name', async () => {
  await openGroup();

  await pressButtons('Group menu', 'Rename group');
  await enterText('Group name', 'North Campus');
  await pressButtons('Save');

  expect(screen.getByRole('heading', { name: 'North Campus' })).toBeOnTheScreen();
});

test('deleting a group leaves its projects on Home', async () => {
  await openGroup();

  await pressButtons('Group menu', 'Delete group', 'Delete group');

  expect(screen.getByRole('button', { name: /^Gym/ })).toBeOnTheScreen();
});
