import type { Locator } from '@playwright/test';

const MOVE_STEP_COUNT = 12;
const LONG_PRESS_MS = 800;
/** A finger that lifts while moving starts a fling, and Chromium then drops the next tap's click. */
const RELEASE_DELAY_MS = 150;

interface Point {
  x: number;
  y: number;
}

/**
 * Sends real touch events, because a mouse drag also fires `onPress`. `getOffsets` returns each
 * finger's offset from the center of `target`, for a progress from 0 to 1.
 */
async function performTouch(
  target: Locator,
  getOffsets: (progress: number) => Point[],
  holdMs = 0,
): Promise<void> {
  await target.scrollIntoViewIfNeeded();
  const box = await target.boundingBox();
  if (!box) throw new Error(`target ${target} is not visible`);
  const getTouchPoints = (progress: number) =>
    getOffsets(progress).map(({ x, y }, id) => ({
      id,
      x: box.x + box.width / 2 + x,
      y: box.y + box.height / 2 + y,
    }));

  const page = target.page();
  const session = await page.context().newCDPSession(page);
  const sendTouch = (type: 'touchStart' | 'touchMove' | 'touchEnd', touchPoints: Point[]) =>
    session.send('Input.dispatchTouchEvent', { type, touchPoints });
  await sendTouch('touchStart', getTouchPoints(0));
  await page.waitForTimeout(holdMs);
  for (let step = 1; step <= MOVE_STEP_COUNT; step++) {
    await sendTouch('touchMove', getTouchPoints(step / MOVE_STEP_COUNT));
  }
  await page.waitForTimeout(RELEASE_DELAY_MS);
  await sendTouch('touchEnd', []);
  await session.detach();
}

/** Drags one finger by `x` and `y` pixels from the center of `target`. */
export function swipeBy(target: Locator, { x = 0, y = 0 }: Partial<Point>): Promise<void> {
  return performTouch(target, (progress) => [{ x: x * progress, y: y * progress }]);
}

export function longPress(target: Locator): Promise<void> {
  return performTouch(target, () => [{ x: 0, y: 0 }], LONG_PRESS_MS);
}

/** Moves two fingers at the center of `target` from 80 pixels apart to `scale` times that. */
export function pinchBy(target: Locator, scale: number): Promise<void> {
  return performTouch(target, (progress) => {
    const x = 40 * (1 + (scale - 1) * progress);
    return [
      { x: -x, y: 0 },
      { x, y: 0 },
    ];
  });
}
