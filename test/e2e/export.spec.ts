import { catchDownload } from './support/files';
import { expect, test } from './support/fixtures';
import { openApp } from './support/navigation';
import { readWorkbook } from '../support/workbooks';

test('the Export tab shares a PDF report with photos', async ({ page }) => {
  await openApp(page, '/projects/northgate?data=sample');
  await page.getByRole('tab', { name: 'Export' }).tap();
  await page.getByRole('switch', { name: 'Include photos' }).tap();

  const file = await catchDownload(page.getByRole('button', { name: 'Create and share' }));

  expect(file.name).toMatch(/^Northgate High School progress report \d{4}-\d\d-\d\d\.pdf/);
  expect(file.buffer.toString()).toContain('<img src="data:image/jpeg;base64,/9j/');
});

test('the group export shares a workbook with a sheet per project', async ({ page }) => {
  await openApp(page, '/groups/district/export?data=sample');

  const file = await catchDownload(page.getByRole('button', { name: 'Create and share' }));

  const workbook = await readWorkbook(file.buffer);
  expect(workbook.worksheets.map((sheet) => sheet.name)).toEqual([
    'Portfolio',
    'Cedar Ridge Middle School',
    'Northgate High School',
    'Willow Creek Elementary',
  ]);
});
