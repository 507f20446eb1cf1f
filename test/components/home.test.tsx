import { screen } from 'expo-router/testing-library';

import { enterText, pressButtons } from '../support/actions';
import {
  buildTestDrop,
  buildTestGroup,
  buildTestProject,
  buildTestRecords,
} from '../support/builders';
import { renderApp } from '../support/renderApp';

test('Home says that every project is archived when none is active', async () => {
  await renderApp({
    records: buildTestRecords({ projects: [buildTestProject({ archived: true })] }),
  });

  expect(screen.getByText('All projects are archived')).toBeOnTheScreen();
});

test('an empty group shows on Home at 0%', async () => {
  await renderApp({
    records: buildTestRecords({ projects: [], groups: [buildTestGroup({ name: 'Campus' })] }),
  });

  expect(
    screen.getByRole('button', { name: 'Campus, 0 projects, 0%, No drops yet' }),
  ).toBeOnTheScreen();
});

test('a grouped project has no card of its own on Home', async () => {
  const group = buildTestGroup();
  await renderApp({
    records: buildTestRecords({
      groups: [group],
      projects: [buildTestProject({ groupId: group.id })],
    }),
  });

  expect(screen.queryByRole('button', { name: /^Main Office/ })).toBeNull();
});

test('a new group opens after it is created', async () => {
  await renderApp();

  await pressButtons('New group');
  await enterText('Group name', 'Campus');
  await pressButtons('Create group');

  expect(screen.getByText('No projects in this group')).toBeOnTheScreen();
});

test('closing a name sheet with typed text asks before discarding', async () => {
  await renderApp();

  await pressButtons('New group');
  await enterText('Group name', 'Campus');
  await pressButtons('Close New group');

  expect(screen.getByText('Discard changes?')).toBeOnTheScreen();
});

test('the search opens a drop of any project by its cable ID', async () => {
  const drop = buildTestDrop({ cableIds: ['2A-019'] });
  await renderApp({ records: buildTestRecords({ drops: [drop] }) });

  await enterText('Search all projects', '2a-019');
  await pressButtons('2A-019');

  expect(screen).toHavePathname(`/projects/project1/drop/${drop.id}`);
});

test('the search says when nothing matches', async () => {
  await renderApp({ records: buildTestRecords() });

  await enterText('Search all projects', 'zzz');

  expect(screen.getByText('No matches')).toBeOnTheScreen();
});

test.each([
  ['/no/such/route', 'Page not found'],
  ['/projects/missing', 'Project not found'],
  ['/groups/missing', 'Group not found'],
  ['/settings/templates/missing', 'Template not found'],
])('the link %s shows "%s"', async (initialUrl, headline) => {
  await renderApp({ initialUrl });

  expect(screen.getByText(headline)).toBeOnTheScreen();
});
