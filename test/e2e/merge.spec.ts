import type { Page } from '@playwright/test';

import { downloadArchive, findButton } from './support/backups';
import { chooseFiles } from './support/files';
import { expect, test, watchViolations } from './support/fixtures';
import { openApp } from './support/navigation';
import { tapButtons } from './support/tapButtons';

const PROJECT_URL = '/projects/depot';
const DROP_URL = `${PROJECT_URL}/drop/depotMA001`;

const findPatchedStage = (page: Page) => page.getByRole('checkbox', { name: /^Patched/ }).last();
const findNotesField = (page: Page) => page.getByRole('textbox', { name: 'Notes' });

async function editDrop(page: Page, edit: () => Promise<void>): Promise<void> {
  await openApp(page, DROP_URL);
  await edit();
  await tapButtons(page, 'Save');
  await expect(findNotesField(page)).toBeHidden();
}

test('two browser profiles exchange files and end with each other’s work', async ({
  browser,
  page: lead,
}) => {
  test.slow();
  const technicianProfile = await browser.newContext();
  const violations = watchViolations(technicianProfile);
  const technician = await technicianProfile.newPage();

  const firstFile = await downloadArchive(lead, `${PROJECT_URL}/share?data=sample`);
  await openApp(technician, '/restore?data=empty');
  await chooseFiles(findButton(technician, 'Choose a file'), firstFile);
  await tapButtons(technician, 'Restore 1 project');
  await expect(technician.getByText('Restored 1 project')).toBeVisible();

  await editDrop(lead, () => findNotesField(lead).fill('Ask about the lift'));
  await editDrop(technician, async () => {
    await findPatchedStage(technician).tap();
    await findNotesField(technician).fill('Wrong port');
  });

  const technicianFile = await downloadArchive(technician, `${PROJECT_URL}/share`);
  await openApp(lead, PROJECT_URL);
  await tapButtons(lead, 'Project menu', 'Merge from a file');
  await chooseFiles(findButton(lead, 'Choose a file'), technicianFile);
  await expect(lead.getByLabel('1 patched')).toBeVisible();
  await lead.getByRole('checkbox', { name: 'Keep both' }).tap();
  await tapButtons(lead, 'Merge 2 changes');
  await expect(lead.getByText('1 patched, 1 note')).toBeVisible();
  await chooseFiles(findButton(lead, 'Merge another file'), technicianFile);
  await expect(lead.getByText('Nothing new in this file')).toBeVisible();

  const leadFile = await downloadArchive(lead, `${PROJECT_URL}/share`);
  await openApp(technician, '/restore');
  await chooseFiles(findButton(technician, 'Choose a file'), leadFile);
  await tapButtons(technician, 'Preview the merge', 'Merge 1 change', 'Done');

  for (const page of [lead, technician]) {
    await openApp(page, DROP_URL);
    await expect(findNotesField(page)).toHaveValue('Ask about the lift\nWrong port');
    await expect(findPatchedStage(page)).toBeChecked();
  }
  await technicianProfile.close();
  expect(violations).toEqual([]);
});
