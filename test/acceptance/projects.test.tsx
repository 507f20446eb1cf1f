import { screen } from 'expo-router/testing-library';

import { EMPTY_RECORDS } from '../../services/records/records';
import { pressButtons } from '../support/actions';
import {
  buildTestDrops,
  buildTestGroup,
  buildTestProject,
  buildTestRecords,
} from '../support/builders';
import { renderApp } from '../support/renderApp';

test('acceptance 1: a fresh install shows the empty state and no data', async () => {
  const { readStoredRecords } = await renderApp();

  expect(screen.getByText('No projects yet')).toBeOnTheScreen();
  expect(await readStoredRecords()).toEqual(EMPTY_RECORDS);
});

test('acceptance 8: an archived project leaves Home and reappears with Show archived', async () => {
  await renderApp({ records: buildTestRecords() });

  await pressButtons(/^Main Office/, 'Project menu', 'Archive project');
  expect(screen.queryByRole('button', { name: /^Main Office/ })).toBeNull();

  await pressButtons('Show archived');
  expect(screen.getByRole('button', { name: /^Main Office, archived/ })).toBeOnTheScreen();
});

test('acceptance 9: a group sums the drops of its projects and recomputes the percentage', async () => {
  const group = buildTestGroup({ name: 'District' });
  const projects = ['X', 'Y'].map((id) => buildTestProject({ id, name: id, groupId: group.id }));
  const drops = [
    ...buildTestDrops(2, { projectId: 'X', completeOverride: true }),
    ...buildTestDrops(2, { projectId: 'X' }),
    ...buildTestDrops(1, { projectId: 'Y', completeOverride: true }),
  ];
  await renderApp({ records: buildTestRecords({ groups: [group], projects, drops }) });

  await pressButtons(/^District/);

  expect(screen.getByLabelText('3 of 5 drops complete')).toBeOnTheScreen();
  expect(screen.getByLabelText('60.0% complete')).toBeOnTheScreen();
});
