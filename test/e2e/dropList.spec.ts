import type { Page } from '@playwright/test';

import { expect, test } from './support/fixtures';
import { longPress, swipeBy } from './support/gestures';
import { openApp, waitUntilIdle } from './support/navigation';
import { tapButtons } from './support/tapButtons';

const NORTHGATE_URL = '/projects/northgate/drops?data=sample';

const getCheckbox = (page: Page, name: string) => page.getByRole('checkbox', { name, exact: true });
const getRow = (page: Page, label: string) => page.getByLabel(label, { exact: true });

test('a held range is marked with one tap, and is still marked after a reload', async ({
  page,
}) => {
  await openApp(page, NORTHGATE_URL);
  await longPress(getCheckbox(page, 'Tested, 1A-003 – 1A-006'));
  await longPress(getRow(page, '1A-008 · 1A-009'));
  await getCheckbox(page, 'Patched, 3 drops').tap();
  await expect(page.getByText('Patched set on 3 drops')).toBeVisible();

  await page.reload();
  await expect(getCheckbox(page, 'Patched, 1A-007')).toBeChecked();
  await expect(getCheckbox(page, 'Tested, 1A-003 – 1A-006')).not.toBeChecked();
});

test('holding the cable IDs of two rows selects the rows between them', async ({ page }) => {
  await openApp(page, NORTHGATE_URL);
  await longPress(getRow(page, '1A-001 · 1A-002'));
  await longPress(getRow(page, '1A-007'));
  await expect(page.getByText('3 selected')).toBeVisible();
});

test('neither the Undo line nor a selection moves a row', async ({ page }) => {
  await openApp(page, NORTHGATE_URL);
  const row = getRow(page, '1A-008 · 1A-009');
  const getRowTop = async () => (await row.boundingBox())?.y;
  const initialTop = await getRowTop();

  await getCheckbox(page, 'Tested, 1A-007').tap();
  await expect(page.getByRole('button', { name: 'Undo' })).toBeVisible();
  expect(await getRowTop()).toBe(initialTop);

  await longPress(row);
  await expect(page.getByText('1 selected')).toBeVisible();
  await waitUntilIdle(page);
  expect(await getRowTop()).toBe(initialTop);
});

test('a swipe across the stage buttons flags the drop, and the row springs back', async ({
  page,
}) => {
  await openApp(page, NORTHGATE_URL);
  const stageButton = getCheckbox(page, 'Patched, 1A-003 – 1A-006');
  await swipeBy(stageButton, { x: -130 });
  await expect(page.getByText('Attention set on 1A-003 – 1A-006')).toBeVisible();
  await expect(stageButton).not.toBeChecked();
  await expect.poll(async () => (await getRow(page, '1A-003 – 1A-006').boundingBox())?.x).toBe(0);
});

test('returning from the editor keeps the scroll position', async ({ page }) => {
  await openApp(page, NORTHGATE_URL);
  const row = getRow(page, '1A-010');
  await row.evaluate((element) => element.scrollIntoView());
  await waitUntilIdle(page);
  const scrolledBox = await row.boundingBox();

  await row.tap();
  await tapButtons(page, 'Close');
  await expect.poll(() => row.boundingBox()).toEqual(scrolledBox);
});

test('scrolling right after a search is cleared shows the rows further down', async ({ page }) => {
  await openApp(page, NORTHGATE_URL);
  await page.getByRole('searchbox').fill('2a-0');
  await expect(page.getByText(/ of 1,400 drops/).last()).toBeVisible();
  const scroller = await page.getByLabel(/^2A-001/).evaluateHandle((row) => {
    let element: Element = row;
    while (getComputedStyle(element).overflowY !== 'auto') element = element.parentElement!;
    return element;
  });

  await page.getByLabel('Clear search').tap();
  await scroller.evaluate(async (element) => {
    for (let frame = 0; frame < 120; frame++) {
      element.scrollTop += 40;
      await new Promise(requestAnimationFrame);
    }
  });

  await expect(page.getByText('1,400 drops', { exact: true })).toBeVisible();
  await expect(getRow(page, '1A-007')).not.toBeInViewport();
});
