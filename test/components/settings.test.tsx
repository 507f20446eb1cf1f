import { screen } from 'expo-router/testing-library';

import { enterText, pressButtons, pressControl } from '../support/actions';
import {
  buildTestDrop,
  buildTestDropType,
  buildTestProject,
  buildTestRecords,
  buildTestTemplate,
} from '../support/builders';
import { renderApp } from '../support/renderApp';

const dropTypes = [
  buildTestDropType({ id: 'data', name: 'Data' }),
  buildTestDropType({ id: 'voice', name: 'Voice' }),
];
const drops = [buildTestDrop({ dropTypeId: 'data' })];

test('the chosen theme is still chosen after a restart', async () => {
  const { restartApp } = await renderApp({ initialUrl: '/settings' });
  await pressControl('radio', 'Dark');

  await restartApp('/settings');

  expect(screen.getByRole('radio', { name: 'Dark' })).toBeChecked();
});

test('a new type is listed as not in use', async () => {
  await renderApp({ initialUrl: '/settings/drop-types' });

  await pressButtons('New type');
  await enterText('Type name', 'Intercom');
  await pressButtons('Create type');

  expect(screen.getByText('Not in use')).toBeOnTheScreen();
});

test('deleting a type that is in use gives its drops the chosen type', async () => {
  const { readStoredRecords } = await renderApp({
    records: buildTestRecords({ dropTypes, drops }),
    initialUrl: '/settings/drop-types',
  });

  await pressButtons('Delete Data');
  await pressControl('radio', 'Voice');
  await pressButtons('Move and delete');

  expect((await readStoredRecords()).contents.project1.drops[0].dropTypeId).toBe('voice');
});

test('deleting a type that an archived project uses names that project', async () => {
  const projects = [buildTestProject({ archived: true })];
  await renderApp({
    records: buildTestRecords({ projects, dropTypes, drops }),
    initialUrl: '/settings/drop-types',
  });

  await pressButtons('Delete Data');

  expect(screen.getByText(/archived project “Main Office” uses this type/)).toBeOnTheScreen();
});

test('a new template is listed with its size, type and stages', async () => {
  await renderApp({ records: buildTestRecords({ dropTypes }), initialUrl: '/settings/templates' });

  await pressButtons('New template');
  await enterText('Template name', 'Desk');
  await pressControl('radio', 'Double');
  await pressButtons('Type: No type');
  await pressControl('radio', 'Data');
  await pressControl('checkbox', 'Rough pull');
  await pressButtons('Save');

  expect(screen.getByText('Double · Data · Rough pull')).toBeOnTheScreen();
});

test('deleting the only template shows the empty state', async () => {
  await renderApp({
    records: buildTestRecords({ templates: [buildTestTemplate()] }),
    initialUrl: '/settings/templates',
  });

  await pressButtons('Desk', 'Delete template', 'Delete template');

  expect(screen.getByText('No templates yet')).toBeOnTheScreen();
});
