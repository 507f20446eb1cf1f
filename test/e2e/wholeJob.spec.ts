import path from 'node:path';

import { findButton } from './support/backups';
import { catchDownload, chooseFiles } from './support/files';
import { expect, test } from './support/fixtures';
import { longPress, swipeBy } from './support/gestures';
import { openApp } from './support/navigation';
import { tapButtons } from './support/tapButtons';

const PHOTO_PATH = path.join(__dirname, '../../dev/sampleData/images/rack.jpg');
const PULL_SHEET = {
  name: 'Pull sheet.csv',
  mimeType: 'text/csv',
  buffer: Buffer.from('Cable ID,IDF,Room\n101A,MDF,101\n101B,MDF,101\n102,MDF,102\n103,MDF,103\n'),
};

test('a job goes from an empty install to an archived backup that restores', async ({ page }) => {
  test.slow();
  const openTab = (name: string) => page.getByRole('tab', { name }).tap();
  const findCheckbox = (name: string) => page.getByRole('checkbox', { name, exact: true });

  await test.step('import the pull sheet', async () => {
    await openApp(page, '/?data=empty');
    await tapButtons(page, 'New project');
    await page.getByRole('textbox', { name: 'Project name' }).fill('Clinic');
    await tapButtons(page, 'Create project', 'Import a pull sheet');
    await chooseFiles(findButton(page, 'Choose a file'), PULL_SHEET);
    await tapButtons(page, 'Preview', 'Import 3 drops');
  });

  await test.step('walk the floor and flag a problem', async () => {
    await longPress(findButton(page, '101A · 101B'));
    await longPress(findCheckbox('103'));
    await findCheckbox('Rough pull, 3 drops').tap();
    await tapButtons(page, 'Close');
    await swipeBy(findButton(page, '102'), { x: -130 });
    await page.getByRole('button', { name: /Too short/ }).tap();
  });

  await test.step('take a photo', async () => {
    await tapButtons(page, '102');
    await chooseFiles(findButton(page, 'Take photo'), PHOTO_PATH);
    await page.getByRole('button', { name: /^Unlink/ }).waitFor();
    await tapButtons(page, 'Save');
  });

  await test.step('send the report', async () => {
    await openTab('Export');
    const report = await catchDownload(findButton(page, 'Create and share'));
    expect(report.buffer.toString()).toContain('Too short');
    await page.bringToFront();
  });

  await test.step('archive, back up and restore', async () => {
    await openTab('Overview');
    await tapButtons(page, 'Project menu', 'Archive project', 'Settings', 'Back up everything');
    const backup = await catchDownload(findButton(page, 'Create and share'));
    await openApp(page, '/?data=empty');
    await tapButtons(page, 'Restore a backup');
    await chooseFiles(findButton(page, 'Choose a file'), backup);
    await tapButtons(page, 'Restore 1 project', 'Show archived');
    await findButton(page, /^Clinic, archived/).tap();
  });

  await expect(findButton(page, 'Rough pull: 3, +3 this week')).toBeVisible();
  await expect(findButton(page, '1 drop needs attention')).toBeVisible();
  await openTab('Gallery');
  await expect(page.getByText('1 drop', { exact: true })).toBeVisible();
});
