import type { Page } from '@playwright/test';

import { editXlsx, getImportFixturePath, setDropSheetCell } from '../support/importFiles';
import { catchDownload, chooseFiles } from './support/files';
import { expect, test } from './support/fixtures';
import { openApp } from './support/navigation';
import { tapButtons } from './support/tapButtons';

const getButton = (page: Page, name: string) => page.getByRole('button', { name, exact: true });

test('a pull sheet and its test results are imported from the drop list', async ({ page }) => {
  await openApp(page, '/projects/emptyProject/drops?data=extreme');

  await tapButtons(page, 'Add drops', 'Import a pull sheet');
  await chooseFiles(
    getButton(page, 'Choose a file'),
    getImportFixturePath('semicolon-with-stages.csv'),
  );
  await tapButtons(page, 'Preview');
  await tapButtons(page, 'Import 4 drops');
  await expect(page.getByText('Imported 4 drops')).toBeVisible();

  await tapButtons(page, 'Add');
  await tapButtons(page, 'Import test results');
  await chooseFiles(getButton(page, 'Choose a file'), getImportFixturePath('test-results.csv'));
  await tapButtons(page, 'Preview');
  await tapButtons(page, 'Update 3 drops');

  await expect(page.getByText('2 drops marked Tested, 1 failed')).toBeVisible();
  await expect(page.getByRole('checkbox', { name: 'Tested, 2A-001' })).toBeChecked();
  await expect(page.getByRole('checkbox', { name: 'Tested, 2A-003' })).not.toBeChecked();
});

test('an exported workbook comes back with the office’s edit', async ({ page }) => {
  await openApp(page, '/projects/depot/export?data=sample');
  await page.getByRole('radio', { name: 'Excel workbook' }).tap();
  const file = await catchDownload(getButton(page, 'Create and share'));
  const editedBytes = await editXlsx(file.buffer, (workbook) =>
    setDropSheetCell(workbook, 2, 'location', 'North gate'),
  );

  await openApp(page, '/projects/depot/import');
  await chooseFiles(getButton(page, 'Choose a file'), {
    ...file,
    buffer: Buffer.from(editedBytes),
  });
  await tapButtons(page, 'Update 1 drop');

  await expect(page.getByText('Updated 1 drop')).toBeVisible();
  await expect(page.getByText(/North gate/)).toBeVisible();
});
