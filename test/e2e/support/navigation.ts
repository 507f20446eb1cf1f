import type { Page } from '@playwright/test';

const LAUNCH_TIMEOUT_MS = 90_000;
const IDLE_PERIOD_MS = 300;
const IDLE_TIMEOUT_MS = 3000;

/** Opens `url`, such as `/settings?data=sample`, and waits until the first screen has text. */
export async function openApp(page: Page, url: string): Promise<void> {
  await page.goto(url);
  await page.locator('#root', { hasText: /\S/ }).waitFor({ timeout: LAUNCH_TIMEOUT_MS });
}

/** Waits for a pause in DOM changes, then for fonts and images. A spinner ends at a timeout. */
export async function waitUntilIdle(page: Page): Promise<void> {
  await page.evaluate(
    async ([idlePeriodMs, timeoutMs]) => {
      const startTime = performance.now();
      let changeTime = startTime;
      const observer = new MutationObserver(() => (changeTime = performance.now()));
      observer.observe(document.body, { subtree: true, childList: true, attributes: true });
      while (
        performance.now() - changeTime < idlePeriodMs &&
        performance.now() - startTime < timeoutMs
      ) {
        await new Promise(requestAnimationFrame);
      }
      observer.disconnect();

      await document.fonts.ready;
      for (const image of document.images) image.loading = 'eager';
      await Promise.allSettled(Array.from(document.images, (image) => image.decode()));
    },
    [IDLE_PERIOD_MS, IDLE_TIMEOUT_MS] as const,
  );
}
