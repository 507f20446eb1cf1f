import type { Scene } from '../support/scenes';
import { tapButtons } from '../support/tapButtons';

const DROP_URL = '/projects/northgate/drop';

/** A scene of the dialog or sheet that the button `buttonName` opens. */
function buildOverlayScene(name: string, url: string, buttonName: string): Scene {
  return {
    name,
    url,
    prepare: async (page) => {
      await tapButtons(page, buttonName);
      await page.locator('[role=dialog], [role=alertdialog]').first().waitFor();
    },
  };
}

export const scenes: Scene[] = [
  { name: 'new', url: `${DROP_URL}/new?data=sample` },
  { name: 'template', url: `${DROP_URL}/new?templateId=labBench&data=sample` },
  { name: 'attention', url: `${DROP_URL}/northgate2A019?data=sample` },
  { name: 'duplicate', url: `${DROP_URL}/northgate2A020?data=sample` },
  { name: 'archived', url: '/projects/library/drop/libraryMA001?data=sample' },
  { name: 'longest', url: '/projects/longest/drop/longestDrop1?data=extreme' },
  { name: 'not-found', url: `${DROP_URL}/deleted?data=sample` },
  {
    name: 'photos',
    url: `${DROP_URL}/northgate2A015?data=sample`,
    prepare: (page) =>
      page.getByRole('button', { name: 'Save as template' }).scrollIntoViewIfNeeded(),
  },
  {
    name: 'conflict',
    url: `${DROP_URL}/northgate2A015?data=sample`,
    prepare: async (page) => {
      await page.getByRole('radio', { name: 'Double' }).tap();
      await page.getByLabel('Cable 2').fill('2A-013');
      await page.getByText('2A-013 is already used').waitFor();
    },
  },
  {
    name: 'invalid',
    url: '/projects/emptyProject/drop/new?data=extreme',
    prepare: async (page) => {
      await page.getByRole('radio', { name: 'Triple' }).tap();
      await tapButtons(page, 'Save');
      await page.getByText('Not saved').waitFor();
    },
  },
  {
    name: 'save-failed',
    url: `${DROP_URL}/new?data=sample&fault=write`,
    prepare: async (page) => {
      await tapButtons(page, 'Save');
      await page.getByText('Could not save').waitFor();
    },
  },
  {
    name: 'type-suggestions',
    url: '/new-project?data=empty',
    prepare: async (page) => {
      await page.getByLabel('Project name').fill('Riverside Clinic');
      await tapButtons(page, 'Create project');
      await page.getByRole('tab', { name: 'Drops' }).tap();
      await tapButtons(page, 'Add drops', 'Single drop', 'Type: No type');
      await page.getByText('Common types').waitFor();
    },
  },
  buildOverlayScene('idf-picker', `${DROP_URL}/northgate2A015?data=sample`, 'IDF: IDF-2'),
  buildOverlayScene('delete', `${DROP_URL}/northgate2A015?data=sample`, 'Delete drop'),
  buildOverlayScene('link-photo', `${DROP_URL}/northgate2A015?data=sample`, 'Link photo'),
  buildOverlayScene('save-template', `${DROP_URL}/new?data=sample`, 'Save as template'),
  buildOverlayScene(
    'camera-denied',
    `${DROP_URL}/new?data=sample&fault=camera-denied`,
    'Take photo',
  ),
];
