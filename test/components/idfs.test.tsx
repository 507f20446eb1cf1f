import { screen } from 'expo-router/testing-library';

import { enterText, pressButtons, pressControl } from '../support/actions';
import {
  buildTestDrop,
  buildTestIdf,
  buildTestProject,
  buildTestRecords,
} from '../support/builders';
import { renderApp } from '../support/renderApp';

const idfs = [
  buildTestIdf({ id: 'mdf', name: 'MDF' }),
  buildTestIdf({ id: 'idf1', name: 'IDF-1', sortOrder: 1 }),
];
const drops = [
  buildTestDrop({ cableIds: ['A1'], idfId: 'mdf' }),
  buildTestDrop({ cableIds: ['A1'], idfId: 'idf1' }),
  buildTestDrop({ cableIds: ['A2'], idfId: 'idf1', roughPulled: true }),
];

function openIdfs(collections = {}) {
  return renderApp({
    records: buildTestRecords({ idfs, drops, ...collections }),
    initialUrl: '/projects/project1/idfs',
  });
}

const listIdfLabels = () =>
  screen
    .getAllByRole('button', { name: /drops? complete$/ })
    .map((button) => button.props.accessibilityLabel ?? button.props['aria-label']);

test('a new IDF is listed last', async () => {
  await openIdfs();

  await pressButtons('Add IDF');
  await enterText('IDF name', 'IDF-2');
  await pressButtons('Create IDF');

  expect(listIdfLabels().at(-1)).toBe('IDF-2, 0 of 0 drops complete');
});

test('renaming to the name of another IDF shows the error in the sheet', async () => {
  await openIdfs();

  await pressButtons('Options for IDF-1', 'Rename IDF');
  await enterText('IDF name', 'mdf');
  await pressButtons('Save');

  expect(screen.getByRole('alert')).toHaveTextContent('There is already an IDF named “MDF”');
});

test('moving an IDF up changes the order of the list', async () => {
  await openIdfs();

  await pressButtons('Reorder IDFs', 'Move IDF-1 up', 'Close Reorder IDFs');

  expect(listIdfLabels()).toEqual(['IDF-1, 0 of 2 drops complete', 'MDF, 0 of 1 drop complete']);
});

test('the deletion dialog says how many moved drops would conflict', async () => {
  await openIdfs();

  await pressButtons('Options for IDF-1', 'Delete IDF');
  await pressControl('radio', 'MDF');

  expect(screen.getByRole('alert')).toHaveTextContent(/^1 drop would conflict/);
});

test('deleting an IDF moves its drops in the same dialog', async () => {
  await openIdfs();

  await pressButtons('Options for IDF-1', 'Delete IDF', 'Move and delete');

  expect(listIdfLabels()).toEqual(['MDF, 0 of 1 drop complete', 'No IDF, 0 of 2 drops complete']);
});

test('a stage count opens the drops of that IDF that still need the stage', async () => {
  await openIdfs();

  await pressButtons('IDF-1, Rough pull: 1');

  expect(screen.getAllByRole('button', { name: /^A\d$/ })).toHaveLength(1);
});

test('an archived project cannot add an IDF', async () => {
  await openIdfs({ projects: [buildTestProject({ archived: true })] });

  expect(screen.getByRole('button', { name: 'Add IDF' })).toBeDisabled();
});
