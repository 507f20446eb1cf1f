import { act, fireEvent, screen } from 'expo-router/testing-library';
import { BackHandler, Platform } from 'react-native';

import { SAVE_FAILED_MESSAGE } from '../../../services/models/errors';
import { enterText, pressButtons, pressControl } from '../../support/actions';
import {
  buildTestDrop,
  buildTestDrops,
  buildTestDropType,
  buildTestIdf,
} from '../../support/builders';
import { listRowLabels, longPressRow, pressChip, renderDropList } from '../../support/dropList';
import { advanceTimers } from '../../support/renderApp';

const selectAllRows = () => pressButtons('Select', /^Select all/);

test('a long press on a stage button starts a selection and changes no stage', async () => {
  const { readStoredDrops } = await renderDropList(buildTestDrops(2));
  await longPressRow('Tested, C-002');
  expect(screen.getByRole('checkbox', { name: 'C-002' })).toBeChecked();
  expect((await readStoredDrops())[1]?.tested).toBe(false);
});

test('the tab bar gives way to the selection bar until the selection closes', async () => {
  await renderDropList(buildTestDrops(1));
  await pressButtons('Select');
  expect(screen.queryByRole('tab', { name: 'Overview' })).toBeNull();
  await pressButtons('Close');
  expect(screen.getByRole('tab', { name: 'Overview' })).toBeOnTheScreen();
});

if (Platform.OS === 'android') {
  test('the back button closes the selection and stays on the list', async () => {
    await renderDropList(buildTestDrops(1));
    const addListener = jest.spyOn(BackHandler, 'addEventListener');
    await pressButtons('Select');
    const handleBackPress = addListener.mock.lastCall![1] as () => boolean;
    act(() => void expect(handleBackPress()).toBe(true));
    expect(screen.getByRole('button', { name: 'Select' })).toBeOnTheScreen();
  });
}

test('Select all takes only the filtered drops', async () => {
  const drops = [...buildTestDrops(2, { attention: true }), buildTestDrop({ cableIds: ['C-003'] })];
  const { readStoredDrops } = await renderDropList(drops);
  await pressChip('Attention');
  await pressButtons('Select', 'Select all 2');
  await pressControl('checkbox', 'Tested, 2 drops');
  expect((await readStoredDrops()).map((drop) => drop.tested)).toEqual([true, true, false]);
});

test('an action leaves out the selected drops that a search hides', async () => {
  const { readStoredDrops } = await renderDropList(buildTestDrops(3));
  await selectAllRows();
  await enterText('Search drops', '002');
  await pressControl('checkbox', 'Tested, 1 drop');
  expect((await readStoredDrops()).map((drop) => drop.tested)).toEqual([false, true, false]);
});

test('a stage that some drops have is set on all, then cleared on all', async () => {
  const drops = [buildTestDrop({ tested: true }), buildTestDrop({ cableIds: ['C-002'] })];
  const { readStoredDrops } = await renderDropList(drops);
  const getStageButton = () => screen.getByRole('checkbox', { name: 'Tested, 2 drops' });
  await selectAllRows();
  expect(getStageButton()).toBePartiallyChecked();
  await pressControl('checkbox', 'Tested, 2 drops');
  expect(getStageButton()).toBeChecked();
  await pressControl('checkbox', 'Tested, 2 drops');
  expect(await readStoredDrops()).toMatchObject([{ tested: false }, { tested: false }]);
});

test('a failed commit shows the message, changes no drop and keeps the selection', async () => {
  const drops = buildTestDrops(3);
  const { services, readStoredDrops } = await renderDropList(drops);
  await selectAllRows();
  services.storage.setItemFault = 'reject';
  await pressControl('checkbox', 'Rough pull, 3 drops');
  expect(screen.getByText(SAVE_FAILED_MESSAGE)).toBeOnTheScreen();
  expect(screen.getByRole('checkbox', { name: 'Rough pull, 3 drops' })).not.toBeChecked();
  expect(await readStoredDrops()).toEqual(drops);
});

test('a large selection says that it is saving until the commit ends', async () => {
  await renderDropList(buildTestDrops(500));
  await selectAllRows();
  fireEvent.press(screen.getByRole('checkbox', { name: 'Tested, 500 drops' }));
  expect(screen.getByText('Saving 500 drops…')).toBeOnTheScreen();
  await advanceTimers();
  expect(screen.getByText('Mark 500 drops')).toBeOnTheScreen();
});

test('flagging a selection offers one reason for all of it', async () => {
  const { readStoredDrops } = await renderDropList(buildTestDrops(2));
  await selectAllRows();
  await pressControl('checkbox', 'Attention');
  await pressButtons('Blocked path');
  const expectedValues = { attention: true, notes: 'Blocked path' };
  expect(await readStoredDrops()).toMatchObject([expectedValues, expectedValues]);
});

test('a move without conflicts is saved as soon as the type is chosen', async () => {
  const dropTypes = [buildTestDropType({ id: 'data' })];
  const { readStoredDrops } = await renderDropList(buildTestDrops(2), { dropTypes });
  await selectAllRows();
  await pressButtons('Move', 'To another type');
  await pressControl('radio', 'Data');
  expect(await readStoredDrops()).toMatchObject([{ dropTypeId: 'data' }, { dropTypeId: 'data' }]);
});

test.each([
  ['Skip 1 and move 1', [null, 'idf1', 'idf1']],
  ['Move all 2', ['idf1', 'idf1', 'idf1']],
  ['Cancel', [null, null, 'idf1']],
])('after a move reports 1 conflict, %s gives the IDFs %j', async (label, expectedIdfIds) => {
  const drops = [...buildTestDrops(2), buildTestDrop({ idfId: 'idf1' })];
  const { readStoredDrops } = await renderDropList(drops, { idfs: [buildTestIdf({ id: 'idf1' })] });
  await selectAllRows();
  await pressButtons('Move', 'To another IDF');
  await pressControl('radio', 'IDF-1');
  expect(screen.getByText('1 drop would conflict')).toBeOnTheScreen();
  await pressButtons(label);
  expect((await readStoredDrops()).map((drop) => drop.idfId)).toEqual(expectedIdfIds);
});

test('deleting every drop asks first, and Undo brings them back', async () => {
  await renderDropList(buildTestDrops(2));
  await selectAllRows();
  await pressButtons('Delete', 'Delete 2 drops');
  expect(screen.getByText('No drops yet')).toBeOnTheScreen();
  await pressButtons('Undo');
  await advanceTimers(100);
  expect(listRowLabels()).toEqual(['C-001', 'C-002']);
});
