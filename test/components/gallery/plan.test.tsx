import { fireEvent, screen } from 'expo-router/testing-library';

import { SAVE_FAILED_MESSAGE } from '../../../services/models/errors';
import { findById, getProjectContents } from '../../../services/records/records';
import { enterText, pressButtons, pressControl } from '../../support/actions';
import { fireGesture, measureCanvas } from '../../support/canvasActions';
import { buildMediaFixture } from '../../support/mediaRecords';
import { renderApp } from '../../support/renderApp';

const PLAN_URL = '/projects/project1/media/plan';

const tapPlan = (x: number, y: number) => fireGesture('tap', { x, y });
const queryPin = (label: string) => screen.queryByRole('button', { name: `Pin ${label}` });

/** The square plan fills the 400 dp canvas, so C-1 is at 100, 100. */
async function openPlan({ query = '', archived = false } = {}) {
  const app = await renderApp({ ...buildMediaFixture({ archived }), initialUrl: PLAN_URL + query });
  await measureCanvas();
  const readContents = async () => getProjectContents(await app.readStoredRecords(), 'project1');
  const readPin = async (dropId: string) => findById((await readContents()).drops, dropId)?.pin;
  return { ...app, readContents, readPin };
}

test('a tap near a pin opens its card, whose stage buttons change the pin', async () => {
  await openPlan();
  await tapPlan(120, 115);
  await pressControl('checkbox', 'Rough pull, C-1');
  expect(queryPin('C-1, In progress')).toBeOnTheScreen();
});

test('a tap away from every pin closes the card', async () => {
  await openPlan();
  await tapPlan(100, 100);
  await tapPlan(300, 300);
  expect(screen.queryByRole('checkbox')).toBeNull();
});

test('a screen reader opens the card by activating the pin', async () => {
  await openPlan();
  const nativeEvent = { actionName: 'activate' };
  fireEvent(queryPin('C-1, Not started')!, 'accessibilityAction', { nativeEvent });
  expect(screen.getByRole('button', { name: 'Edit C-1' })).toBeOnTheScreen();
});

test('Find a pin opens the card of the chosen drop', async () => {
  await openPlan();
  await pressButtons('Find a pin', 'C-1');
  expect(screen.getByRole('button', { name: 'Edit C-1' })).toBeOnTheScreen();
});

test('each tap pins the next drop in natural order', async () => {
  const { readPin } = await openPlan();
  await pressButtons('Place pins');
  await tapPlan(200, 40);
  await tapPlan(300, 360);
  expect(await readPin('drop2')).toMatchObject({ x: 0.5, y: expect.closeTo(0.1) });
  expect(await readPin('drop10')).toMatchObject({ x: 0.75, y: expect.closeTo(0.9) });
  expect(screen.getByText('Nothing left to pin')).toBeOnTheScreen();
});

test('Undo removes the last pin and offers its drop again', async () => {
  await openPlan();
  await pressButtons('Place pins');
  await tapPlan(200, 40);
  await pressButtons('Undo');
  expect(queryPin('C-2, Not started')).toBeNull();
  expect(screen.getByText('C-2')).toBeOnTheScreen();
});

test('a pin that cannot be saved is reported, and its drop is still offered', async () => {
  const { services } = await openPlan();
  await pressButtons('Place pins');
  services.storage.setItemFault = 'reject';
  await tapPlan(200, 40);
  expect(screen.getByText(SAVE_FAILED_MESSAGE)).toBeOnTheScreen();
  expect(screen.getByText('C-2')).toBeOnTheScreen();
});

test('a drop that is chosen by search is pinned next', async () => {
  await openPlan();
  await pressButtons('Place pins', 'Choose');
  await enterText('Search drops', 'lobby');
  await pressButtons('C-10');
  await tapPlan(200, 40);
  expect(queryPin('C-10, Not started')).toBeOnTheScreen();
});

test('Move pin puts the pin at the next tap', async () => {
  const { readPin } = await openPlan();
  await tapPlan(100, 100);
  await pressButtons('Pin menu', 'Move pin');
  await tapPlan(300, 200);
  expect(await readPin('pinned')).toEqual({ mediaId: 'plan', x: 0.75, y: 0.5 });
});

test('Remove pin takes the pin off the plan', async () => {
  await openPlan({ query: '?dropId=pinned' });
  await pressButtons('Pin menu', 'Remove pin');
  expect(queryPin('C-1, Not started')).toBeNull();
});

test('a photo from the card is linked to its drop', async () => {
  const { services, readContents } = await openPlan({ query: '?dropId=pinned' });
  services.imagePicker.queuePhoto();
  await pressButtons('Take photo of C-1');
  expect((await readContents()).mediaItems[2]?.dropIds).toEqual(['pinned']);
});

test('the card of an archived project cannot change a stage', async () => {
  await openPlan({ query: '?dropId=pinned', archived: true });
  expect(screen.getByRole('checkbox', { name: 'Tested, C-1' })).toBeDisabled();
});
