import { screen } from 'expo-router/testing-library';

import { UNDO_TIMEOUT_MS } from '../../../contexts/store/commit';
import { SAVE_FAILED_MESSAGE } from '../../../services/models/errors';
import { pressButtons, pressControl } from '../../support/actions';
import {
  buildTestDrop,
  buildTestDrops,
  buildTestMediaItem,
  buildTestProject,
  buildTestTemplate,
} from '../../support/builders';
import { fireControlEvent, renderDropList, swipeRow } from '../../support/dropList';
import { advanceTimers } from '../../support/renderApp';

test('both drops of a conflict show the Duplicate badge', async () => {
  await renderDropList([...buildTestDrops(2), buildTestDrop({ cableIds: ['c-001'] })]);
  expect(screen.getAllByText('Duplicate')).toHaveLength(2);
});

test('a row tells screen readers about its notes and photos', async () => {
  await renderDropList([buildTestDrop({ id: 'drop1', location: 'Gym', notes: 'High ceiling' })], {
    mediaItems: [buildTestMediaItem({ dropIds: ['drop1'] })],
  });
  expect(screen.getByHintText('No type · No IDF · Gym. Has notes. Has photos')).toBeOnTheScreen();
});

test('a failed stage tap shows the message and keeps the old state', async () => {
  const { services } = await renderDropList(buildTestDrops(1));
  services.storage.setItemFault = 'reject';
  await pressControl('checkbox', 'Tested, C-001');
  expect(screen.getByText(SAVE_FAILED_MESSAGE)).toBeOnTheScreen();
  expect(screen.getByRole('checkbox', { name: 'Tested, C-001' })).not.toBeChecked();
});

test('the Undo line names the change, and gives way to the count after 10 seconds', async () => {
  await renderDropList(buildTestDrops(2));
  await pressControl('checkbox', 'Tested, C-001');
  await advanceTimers(UNDO_TIMEOUT_MS - 1);
  expect(screen.getByText('Tested set on C-001')).toBeOnTheScreen();
  await advanceTimers(1);
  expect(screen.queryByRole('button', { name: 'Undo' })).toBeNull();
  expect(screen.getByText('2 drops')).toBeOnTheScreen();
});

describe('attention', () => {
  test('a swipe flags the drop, and one tap adds a reason to its notes', async () => {
    const { readStoredDrops } = await renderDropList(buildTestDrops(1, { notes: 'Above door' }));
    await swipeRow('C-001');
    await pressButtons('Blocked path');
    expect(await readStoredDrops()).toMatchObject([
      { attention: true, notes: 'Above door\nBlocked path' },
    ]);
  });

  test('the next stage tap dismisses the reasons', async () => {
    await renderDropList(buildTestDrops(2));
    await swipeRow('C-001');
    await pressControl('checkbox', 'Tested, C-002');
    expect(screen.getByText('Tested set on C-002')).toBeOnTheScreen();
    expect(screen.queryByText('Blocked path')).toBeNull();
  });

  test('a swipe on a flagged drop clears the flag and asks for no reason', async () => {
    await renderDropList(buildTestDrops(1, { attention: true }));
    await swipeRow('C-001');
    expect(screen.getByText('Attention cleared on C-001')).toBeOnTheScreen();
    expect(screen.queryByText('Blocked path')).toBeNull();
  });

  test('an accessibility action flags the drop', async () => {
    const { readStoredDrops } = await renderDropList(buildTestDrops(1));
    await fireControlEvent('C-001', 'accessibilityAction', {
      nativeEvent: { actionName: 'attention' },
    });
    expect(await readStoredDrops()).toMatchObject([{ attention: true }]);
  });
});

describe('Add', () => {
  test.each([
    ['Single drop', 'drop/new'],
    ['Bulk create', 'bulk'],
    ['Import a pull sheet', 'import'],
    ['Import test results', 'import-results'],
  ])('%s opens %s', async (label, path) => {
    await renderDropList(buildTestDrops(1));
    await pressButtons('Add', label);
    expect(screen).toHavePathname(`/projects/project1/${path}`);
  });

  test('From template opens the editor with the chosen template', async () => {
    await renderDropList([], { templates: [buildTestTemplate({ id: 'desk' })] });
    await pressButtons('Add', 'From template', 'Desk');
    expect(screen).toHavePathnameWithParams('/projects/project1/drop/new?templateId=desk');
  });

  test('From template explains how to make one when there is none', async () => {
    await renderDropList([]);
    await pressButtons('Add drops', 'From template');
    expect(screen.getByText('No templates yet')).toBeOnTheScreen();
  });
});

test('a project without drops is not shown as a search without matches', async () => {
  await renderDropList([]);
  expect(screen.getByText('No drops yet')).toBeOnTheScreen();
  expect(screen.queryByText('No matches')).toBeNull();
});

test('a project without drops leads to the import with one tap', async () => {
  await renderDropList([]);
  await pressButtons('Import a pull sheet');
  expect(screen).toHavePathname('/projects/project1/import');
});

test('an archived project disables Add, Select and the stages', async () => {
  await renderDropList(buildTestDrops(1), { projects: [buildTestProject({ archived: true })] });
  expect(screen.getByRole('button', { name: 'Add' })).toBeDisabled();
  expect(screen.getByRole('button', { name: 'Select' })).toBeDisabled();
  expect(screen.getByRole('checkbox', { name: 'Tested, C-001' })).toBeDisabled();
});
