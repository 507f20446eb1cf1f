import type { Page } from '@playwright/test';
import { addHours } from 'date-fns/addHours';

import { shareProject } from '../../../contexts/store/backupThunks';
import { commitEdit } from '../../../contexts/store/commit';
import { deleteDrops, setDropFlag } from '../../../contexts/store/dropThunks';
import { createIdf, renameIdf } from '../../../contexts/store/idfThunks';
import { deleteMediaItem } from '../../../contexts/store/mediaThunks';
import type { Drop } from '../../../services/models/entities';
import { getProjectContents } from '../../../services/records/records';
import { getLastSharedBytes, restoreBytes, type TestPhone } from '../../support/archives';
import { createTestStore } from '../../support/createTestStore';
import { addImage } from '../../support/crewEdits';
import { findButton } from '../support/backups';
import { catchDownload, chooseFiles } from '../support/files';
import { openApp } from '../support/navigation';
import type { Scene } from '../support/scenes';
import { tapButtons } from '../support/tapButtons';

type PickedFile = Awaited<ReturnType<typeof catchDownload>>;

const waitForText = (page: Page, text: string | RegExp) => page.getByText(text).first().waitFor();

/** A day's work that touches every list of the preview. */
async function editProject(phone: TestPhone, projectId: string): Promise<void> {
  const { dispatch, getState } = phone.store;
  const { drops, idfs, mediaItems } = getProjectContents(getState().records, projectId);
  const selectDrops = (isMatch: (drop: Drop) => boolean, dropCount: number) =>
    drops.filter(isMatch).slice(0, dropCount);
  const selectIds = (isMatch: (drop: Drop) => boolean, dropCount: number) =>
    new Set(selectDrops(isMatch, dropCount).map(({ id }) => id));
  const lastDrop = drops.at(-1)!;
  const newNotes = [
    'Faceplate cracked, replaced it',
    '',
    'Retest after the ceiling closes',
    'Done',
  ];
  const put = [
    ...selectDrops(({ notes }) => notes !== '', newNotes.length).map((drop, index) => ({
      ...drop,
      notes: newNotes[index]!,
      location: index === 0 ? 'Room 210' : drop.location,
    })),
    { ...drops[5]!, id: 'duplicateDrop', pin: null },
  ];
  await dispatch(commitEdit(() => ({ changeSet: { drops: { put } } })));
  await dispatch(
    setDropFlag(
      projectId,
      selectIds((drop) => !drop.terminated, 38),
      'terminated',
      true,
    ),
  );
  await dispatch(
    setDropFlag(
      projectId,
      selectIds((drop) => !drop.tested, 12),
      'tested',
      true,
    ),
  );
  await dispatch(
    setDropFlag(
      projectId,
      selectIds((drop) => drop.patched, 4),
      'patched',
      false,
    ),
  );
  await dispatch(deleteDrops(projectId, new Set([lastDrop.id])));
  await dispatch(renameIdf(projectId, idfs[0]!.id, 'Main closet'));
  await dispatch(createIdf(projectId, 'Gym'));
  await dispatch(deleteMediaItem(mediaItems.at(-1)!));
  await dispatch(addImage(phone, 'photo', [], projectId));
}

/** Gives the project to a phone in Node, and resolves to the file that it shares back. */
async function createCrewFile(
  page: Page,
  projectId: string,
  makeEdits = editProject,
): Promise<PickedFile> {
  const file = await catchDownload(findButton(page, 'Create and share'));
  const phone = await createTestStore();
  phone.services.clock.setTime(new Date());
  await restoreBytes(phone, new Uint8Array(file.buffer));
  await makeEdits(phone, projectId);
  await phone.store.dispatch(
    shareProject(projectId, { includesPhotos: false, includesPlans: false }),
  );
  return { ...file, buffer: Buffer.from(getLastSharedBytes(phone)) };
}

async function chooseArchive(page: Page, url: string, file: PickedFile): Promise<void> {
  await openApp(page, url);
  await chooseFiles(findButton(page, 'Choose a file'), file);
}

async function openReview(page: Page, projectId = 'northgate', query = ''): Promise<void> {
  const file = await createCrewFile(page, projectId);
  await chooseArchive(page, `/projects/${projectId}/merge${query}`, file);
  await waitForText(page, 'Review the merge');
}

async function scrollToText(page: Page, text: string | RegExp): Promise<void> {
  await page
    .getByText(text)
    .first()
    .evaluate((element) => element.scrollIntoView());
}

const NORTHGATE_URL = '/projects/northgate/share?data=sample';
const DEPOT_URL = '/projects/depot/share?data=sample';
const MERGE_BUTTON = /^Merge \d+ changes$/;

export const scenes: Scene[] = [
  { name: 'start', url: '/projects/depot/merge?data=sample' },
  { name: 'start-archived', url: '/projects/library/merge?data=sample' },
  { name: 'review', url: NORTHGATE_URL, prepare: (page) => openReview(page) },
  {
    name: 'review-notes',
    url: NORTHGATE_URL,
    async prepare(page) {
      await openReview(page);
      await page.getByRole('checkbox', { name: 'Keep both' }).first().tap();
      await scrollToText(page, /would be replaced/);
    },
  },
  {
    name: 'review-lists',
    url: NORTHGATE_URL,
    async prepare(page) {
      await openReview(page);
      await scrollToText(page, /will be deleted/);
    },
  },
  {
    name: 'review-longest',
    url: '/projects/longest/share?data=extreme',
    async prepare(page) {
      await openReview(page, 'longest');
      await scrollToText(page, /will be deleted/);
    },
  },
  {
    name: 'review-notes-longest',
    url: '/projects/longest/share?data=extreme',
    async prepare(page) {
      await openReview(page, 'longest');
      await scrollToText(page, 'Too long to keep both');
    },
  },
  {
    name: 'review-returning',
    url: DEPOT_URL,
    async prepare(page) {
      const file = await createCrewFile(page, 'depot', async ({ store, services }) => {
        // Later than the deletion below.
        services.clock.setTime(addHours(new Date(), 1));
        await store.dispatch(setDropFlag('depot', new Set(['depotMA001']), 'attention', true));
      });
      await openApp(page, '/projects/depot/drop/depotMA001');
      await tapButtons(page, 'Delete drop', 'Delete 1 drop');
      await findButton(page, 'Undo').waitFor();
      await chooseArchive(page, '/projects/depot/merge', file);
      await waitForText(page, '1 drop will come back');
    },
  },
  {
    name: 'review-archived',
    url: NORTHGATE_URL,
    async prepare(page) {
      const file = await createCrewFile(page, 'northgate');
      await openApp(page, '/projects/northgate');
      await tapButtons(page, 'Project menu', 'Archive project');
      await waitForText(page, /^Archived/);
      await chooseArchive(page, '/restore', file);
      await tapButtons(page, 'Preview the merge');
      await waitForText(page, 'Unarchive it to merge');
    },
  },
  {
    name: 'failed',
    url: NORTHGATE_URL,
    async prepare(page) {
      await openReview(page, 'northgate', '?fault=write');
      await findButton(page, MERGE_BUTTON).tap();
      await page.getByRole('alert').waitFor();
    },
  },
  {
    name: 'busy',
    url: NORTHGATE_URL,
    async prepare(page) {
      await openReview(page);
      await page.evaluate(() => {
        FileSystemWritableFileStream.prototype.write = () => new Promise(() => undefined);
      });
      await findButton(page, MERGE_BUTTON).tap();
      await waitForText(page, 'Merging…');
    },
  },
  {
    name: 'merged',
    url: NORTHGATE_URL,
    async prepare(page) {
      await openReview(page);
      await findButton(page, MERGE_BUTTON).tap();
      await findButton(page, 'Done').waitFor();
    },
  },
  {
    name: 'nothing-new',
    url: DEPOT_URL,
    async prepare(page) {
      const file = await catchDownload(findButton(page, 'Create and share'));
      await chooseArchive(page, '/projects/depot/merge', file);
      await waitForText(page, 'Nothing new in this file');
    },
  },
  {
    name: 'other-project',
    url: DEPOT_URL,
    async prepare(page) {
      const file = await catchDownload(findButton(page, 'Create and share'));
      await chooseArchive(page, '/projects/harbor/merge', file);
      await waitForText(page, 'This file cannot be merged');
    },
  },
];
