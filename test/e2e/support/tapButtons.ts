import type { Page } from '@playwright/test';

/** Taps the buttons with these exact labels, in order. */
export async function tapButtons(page: Page, ...labels: string[]): Promise<void> {
  for (const name of labels) await page.getByRole('button', { name, exact: true }).last().tap();
}
