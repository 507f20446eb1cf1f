import path from 'node:path';

import type { Page } from '@playwright/test';

import { chooseFiles } from '../support/files';
import type { Scene } from '../support/scenes';
import { tapButtons } from '../support/tapButtons';

const GALLERY_URL = '/projects/northgate/gallery?data=sample';
const PLAN_URL = '/projects/northgate/media/level2Plan?data=sample';
const PIN_URL = `${PLAN_URL}&dropId=northgate2A015`;
const PHOTO_URL = '/projects/northgate/media/faceplatePhoto?data=sample';
const PHOTO_PATH = path.join(__dirname, '../../../dev/sampleData/images/rack.jpg');

const getButton = (page: Page, name: string) => page.getByRole('button', { name, exact: true });

/** Taps the buttons in order, then waits for `expectedText`. */
function createTapSequence(names: string[], expectedText: string): Scene['prepare'] {
  return async (page) => {
    await tapButtons(page, ...names);
    await page.getByText(expectedText).first().waitFor();
  };
}

function removeMediaFiles(page: Page): Promise<void> {
  return page.evaluate(async () => {
    const root = await navigator.storage.getDirectory();
    const documents = await root.getDirectoryHandle('documents');
    await documents.removeEntry('media', { recursive: true });
  });
}

export const scenes: Scene[] = [
  { name: 'grid', url: GALLERY_URL },
  { name: 'grid-longest', url: '/projects/longest/gallery?data=extreme' },
  { name: 'empty', url: '/projects/emptyProject/gallery?data=extreme' },
  { name: 'archived', url: '/projects/library/gallery?data=sample' },
  {
    name: 'no-match',
    url: '/projects/longest/gallery?data=extreme',
    prepare: createTapSequence(['Blueprints'], 'No blueprints'),
  },
  { name: 'add-kind', url: GALLERY_URL, prepare: createTapSequence(['Add'], 'Add to the gallery') },
  {
    name: 'add-source',
    url: GALLERY_URL,
    prepare: createTapSequence(['Add', 'Floor plan'], 'Files'),
  },
  {
    name: 'camera-denied',
    url: `${GALLERY_URL}&fault=camera-denied`,
    prepare: createTapSequence(['Take photo'], 'Open settings'),
  },
  {
    name: 'unsupported-file',
    url: GALLERY_URL,
    prepare: async (page) => {
      await tapButtons(page, 'Add', 'Floor plan');
      const file = {
        name: 'Level 3.pdf',
        mimeType: 'application/pdf',
        buffer: Buffer.from('%PDF-'),
      };
      await chooseFiles(getButton(page, 'Files'), file);
      await page.getByText('is a PDF').waitFor();
    },
  },
  {
    name: 'save-failed',
    url: `${GALLERY_URL}&fault=file-write`,
    prepare: async (page) => {
      await chooseFiles(getButton(page, 'Take photo'), PHOTO_PATH);
      await getButton(page, 'Try again').waitFor();
    },
  },
  {
    name: 'adding',
    url: GALLERY_URL,
    prepare: async (page) => {
      // Decoding never ends, so the progress stays on screen.
      await page.evaluate(
        () => void (window.createImageBitmap = () => new Promise(() => undefined)),
      );
      await tapButtons(page, 'Add', 'Photo');
      await chooseFiles(getButton(page, 'Photo library'), [PHOTO_PATH, PHOTO_PATH]);
      await page.getByText('Adding photo 1 of 2').waitFor();
    },
  },
  {
    name: 'missing-thumbnails',
    url: '/projects/northgate?data=sample',
    prepare: async (page) => {
      await removeMediaFiles(page);
      await page.getByRole('tab', { name: 'Gallery' }).tap();
      await page.getByText('File missing').first().waitFor();
    },
  },
  {
    name: 'missing-file',
    url: '/projects/northgate?data=sample',
    prepare: async (page) => {
      await removeMediaFiles(page);
      await page.getByRole('tab', { name: 'Gallery' }).tap();
      await page.getByRole('button', { name: /^Level 2/ }).tap();
      await page.getByText('no longer on this phone').waitFor();
    },
  },
  { name: 'not-found', url: '/projects/northgate/media/deleted?data=sample' },
  { name: 'photo', url: PHOTO_URL },
  { name: 'photo-longest', url: '/projects/longest/media/longestPhoto?data=extreme' },
  { name: 'photo-menu', url: PHOTO_URL, prepare: createTapSequence(['Photo menu'], 'Change kind') },
  { name: 'photo-links', url: PHOTO_URL, prepare: createTapSequence(['Link drops'], 'Done') },
  { name: 'plan', url: PLAN_URL },
  { name: 'plan-without-pins', url: '/projects/northgate/media/riserBlueprint?data=sample' },
  { name: 'plan-pin', url: PIN_URL },
  {
    name: 'plan-pin-longest',
    url: '/projects/longest/media/longestPlan?data=extreme&dropId=longestDrop1',
  },
  {
    name: 'plan-placing',
    url: PIN_URL,
    prepare: createTapSequence(['Place pins'], 'Tap the plan'),
  },
  {
    name: 'plan-choose',
    url: PIN_URL,
    prepare: createTapSequence(['Place pins', 'Choose'], 'Pin next'),
  },
  {
    name: 'plan-moving',
    url: PIN_URL,
    prepare: createTapSequence(['Pin menu', 'Move pin'], 'belongs'),
  },
  {
    name: 'plan-delete',
    url: PLAN_URL,
    prepare: createTapSequence(['Plan menu', 'Delete floor plan'], 'cannot be undone'),
  },
];
