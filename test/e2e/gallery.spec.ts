import path from 'node:path';

import type { Locator, Page } from '@playwright/test';

import { chooseFiles } from './support/files';
import { expect, test } from './support/fixtures';
import { pinchBy, swipeBy } from './support/gestures';
import { openApp, waitUntilIdle } from './support/navigation';
import { tapButtons } from './support/tapButtons';

const PLAN_PATH = path.join(__dirname, '../../dev/sampleData/images/floorPlan.png');
const PLAN_URL = '/projects/northgate/media/level2Plan';

const getButton = (page: Page, name: string) => page.getByRole('button', { name, exact: true });
const getPins = (page: Page) => page.getByRole('button', { name: /^Pin .*,/ });
const getImage = (page: Page) => page.getByTestId('canvas').locator('img');

async function measureBox(locator: Locator) {
  await waitUntilIdle(locator.page());
  const box = (await locator.boundingBox())!;
  return { ...box, centerX: box.x + box.width / 2, centerY: box.y + box.height / 2 };
}

/** The pin's width on screen, and its center as fractions of the plan. */
async function measurePin(pin: Locator) {
  const plan = await measureBox(getImage(pin.page()));
  const { width, centerX, centerY } = await measureBox(pin);
  return { width, x: (centerX - plan.x) / plan.width, y: (centerY - plan.y) / plan.height };
}

test('a plan is added, 24 taps pin 24 drops, and a pin opens its card', async ({ page }) => {
  await openApp(page, '/projects/depot/gallery?data=sample');
  await tapButtons(page, 'Add', 'Floor plan');
  await chooseFiles(getButton(page, 'Files'), PLAN_PATH);
  await tapButtons(page, 'floorPlan, Floor plan', 'Place pins');
  const plan = await measureBox(getImage(page));
  const points = Array.from({ length: 24 }, (_, index) => ({
    x: plan.x + (plan.width * ((index % 6) + 1)) / 7,
    y: plan.y + (plan.height * (Math.floor(index / 6) + 1)) / 5,
  }));
  for (const { x, y } of points) await page.touchscreen.tap(x, y);
  await expect(getPins(page)).toHaveCount(24);

  await tapButtons(page, 'Done');
  await page.touchscreen.tap(points[0]!.x - 18, points[0]!.y - 18);
  await expect(page.getByRole('checkbox', { name: /^Tested, MA-001/ })).toBeVisible();
});

test('a pin keeps its size and its spot through a pinch and a drag', async ({ page }) => {
  await openApp(page, `${PLAN_URL}?data=sample`);
  const fittedPlan = await measureBox(getImage(page));
  const { width, x, y } = await measurePin(getPins(page).first());
  await pinchBy(page.getByTestId('canvas'), 4);
  await swipeBy(page.getByTestId('canvas'), { x: 80, y: 60 });

  expect((await measureBox(getImage(page))).width).toBeGreaterThan(fittedPlan.width * 2);
  expect(await measurePin(getPins(page).first())).toEqual({
    width: expect.closeTo(width, 0),
    x: expect.closeTo(x, 2),
    y: expect.closeTo(y, 2),
  });
});

test('a pin that is placed while zoomed lands under the finger at full size', async ({ page }) => {
  await openApp(page, `${PLAN_URL}?data=sample`);
  await tapButtons(page, 'Place pins', 'Zoom in');
  const expectedWidth = (await measureBox(getPins(page).first())).width;
  await page.touchscreen.tap(150, 300);
  const cableLabel = (await page.getByText(/^Pinned /).textContent())!.replace('Pinned ', '');

  expect(await measureBox(page.getByRole('button', { name: `Pin ${cableLabel},` }))).toMatchObject({
    width: expect.closeTo(expectedWidth, 0),
    centerX: expect.closeTo(150, 0),
    centerY: expect.closeTo(300, 0),
  });
});

test('a plan reopens at the zoom that a double tap left', async ({ page }) => {
  await openApp(page, `${PLAN_URL}?data=sample`);
  const fittedPlan = await measureBox(getImage(page));
  await page.mouse.dblclick(fittedPlan.centerX + 40, fittedPlan.centerY);
  await expect
    .poll(async () => (await measureBox(getImage(page))).width)
    .toBeCloseTo(fittedPlan.width * 2.5, 0);
  const { x, y, width } = await measureBox(getImage(page));

  await openApp(page, PLAN_URL);
  expect(await measureBox(getImage(page))).toMatchObject({
    x: expect.closeTo(x, 0),
    y: expect.closeTo(y, 0),
    width: expect.closeTo(width, 0),
  });
});

test('dragging a plan changes only the layer that holds its pins', async ({ page }) => {
  await openApp(page, `${PLAN_URL}?data=sample`);
  const canvas = page.getByTestId('canvas');
  await expect(getPins(page)).toHaveCount(17);
  await pinchBy(canvas, 4);
  await waitUntilIdle(page);
  const changedNodes = await canvas.evaluateHandle((element) => {
    const nodes = new Set<Node>();
    const observer = new MutationObserver((changes) =>
      changes.map(({ target }) => nodes.add(target)),
    );
    observer.observe(element, {
      subtree: true,
      childList: true,
      attributeFilter: ['style', 'class'],
    });
    return nodes;
  });
  await swipeBy(canvas, { x: 100, y: 80 });
  await waitUntilIdle(page);
  expect(await changedNodes.evaluate((nodes) => nodes.size)).toBe(1);
});

test('a swipe shows the next photo', async ({ page }) => {
  await openApp(page, '/projects/northgate/gallery?data=sample');
  await tapButtons(page, 'Photos');
  await page
    .getByRole('button', { name: /, Added / })
    .first()
    .tap();
  await expect(page.getByText('1 of 4')).toBeVisible();
  await swipeBy(page.getByTestId('canvas'), { x: -150 });
  await expect(page.getByText('2 of 4')).toBeVisible();
});
