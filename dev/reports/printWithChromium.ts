import type { Page } from '@playwright/test';

import type { PrintJob } from '../../services/device/types';

const POINTS_PER_INCH = 72;

/** `scale` is the zoom before shrinking to fit. At 1, Chromium prints as Android's WebView does. */
export async function printWithChromium(page: Page, job: PrintJob, scale = 1): Promise<Buffer> {
  await page.setContent(job.html);
  return page.pdf({
    width: `${job.pageWidth / POINTS_PER_INCH}in`,
    height: `${job.pageHeight / POINTS_PER_INCH}in`,
    scale,
  });
}
