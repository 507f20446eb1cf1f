import { expect, test } from './support/fixtures';
import { openApp } from './support/navigation';

test('a data parameter on a deep link loads that data and leaves the URL', async ({ page }) => {
  await openApp(page, '/projects/northgate?data=sample');

  await expect(page.getByText('38.2%').filter({ visible: true })).toBeVisible();
  await expect(page).toHaveURL('/projects/northgate');
});

test('a data parameter replaces the stored data, which then survives a reload', async ({
  page,
}) => {
  await openApp(page, '/');
  await expect(page.getByText('Northgate School District')).toBeVisible();

  await openApp(page, '/?data=empty');
  await page.reload();

  await expect(page.getByText('No projects yet')).toBeVisible();
});

test('the corrupt fault lasts for one launch and leaves the stored data intact', async ({
  page,
}) => {
  await openApp(page, '/?data=sample&fault=corrupt');
  await expect(page.getByText('Your projects could not be read')).toBeVisible();

  await openApp(page, '/');

  await expect(page.getByText('951 of 2,302 drops complete')).toBeVisible();
});
