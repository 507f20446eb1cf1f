import { deleteDrops, toggleStage } from '../../../contexts/store/dropThunks';
import {
  deleteMediaItem,
  setMediaCaption,
  setMediaLink,
} from '../../../contexts/store/mediaThunks';
import { movePin } from '../../../contexts/store/pinThunks';
import { findById } from '../../../services/records/records';
import { readMediaFiles, type TestPhone } from '../../support/archives';
import { TEST_PROJECT_ID as projectId } from '../../support/builders';
import {
  createCrewPhone,
  exchangeFiles,
  findDrop,
  getContents,
  mergeFile,
  mergePhone,
  MINUTE_MS,
  shareFile,
  WITHOUT_MEDIA,
} from '../../support/crew';
import { addImage } from '../../support/crewEdits';

const PHOTO = { projectId, id: 'photo1' };
const PLAN = { projectId, id: 'plan1' };
const POINT = { x: 0.25, y: 0.5 };
let early: TestPhone;
let late: TestPhone;

beforeEach(async () => {
  early = await createCrewPhone('early');
  late = await createCrewPhone('late', MINUTE_MS);
});

const findItem = (phone: TestPhone, id: string) => findById(getContents(phone).mediaItems, id);
const listItemIds = (phone: TestPhone) => getContents(phone).mediaItems.map(({ id }) => id);

test('photos from both phones are kept, with their files', async () => {
  for (const phone of [early, late]) await phone.store.dispatch(addImage(phone, 'photo'));
  await exchangeFiles(early, late);
  expect(listItemIds(early)).toEqual(['plan1', 'photo1', 'early1', 'late1']);
  expect(readMediaFiles(early)).toEqual(readMediaFiles(late));
});

test('a link from one phone and an unlink from another both hold', async () => {
  await early.store.dispatch(setMediaLink(projectId, 'photo1', 'drop2', false));
  await late.store.dispatch(setMediaLink(projectId, 'photo1', 'drop1', true));
  await exchangeFiles(early, late);
  expect([early, late].map((phone) => findItem(phone, 'photo1')?.dropIds)).toEqual([
    ['drop1'],
    ['drop1'],
  ]);
});

test('a file shared without photos deletes none, and still brings captions', async () => {
  const files = readMediaFiles(early);
  await late.store.dispatch(setMediaCaption(PHOTO, 'Rack'));
  await mergePhone(early, late, WITHOUT_MEDIA);
  expect(findItem(early, 'photo1')?.caption).toBe('Rack');
  expect(readMediaFiles(early)).toEqual(files);
});

test('a photo deleted on another phone goes with its files, and does not return', async () => {
  const oldFile = await shareFile(late);
  await early.store.dispatch(deleteMediaItem(PHOTO));
  await mergePhone(late, early);
  await mergeFile(late, oldFile);
  expect(listItemIds(late)).toEqual(['plan1']);
  expect(readMediaFiles(late)).toEqual(readMediaFiles(early));
});

test('a photo linked after its deletion comes back with its files', async () => {
  await early.store.dispatch(deleteMediaItem(PHOTO));
  await late.store.dispatch(setMediaLink(projectId, 'photo1', 'drop1', true));
  await mergePhone(early, late);
  expect(findItem(early, 'photo1')?.dropIds).toEqual(['drop2', 'drop1']);
  expect(readMediaFiles(early)).toEqual(readMediaFiles(late));
});

test('a drop that comes back has its photo again', async () => {
  await early.store.dispatch(deleteDrops(projectId, new Set(['drop2'])));
  await late.store.dispatch(toggleStage(projectId, 'drop2', 'tested'));
  await mergePhone(early, late);
  expect(findItem(early, 'photo1')?.dropIds).toEqual(['drop2']);
});

test('a pin on a plan that was left out appears when an older file brings the plan', async () => {
  const plan = await late.store.dispatch(addImage(late, 'floorplan'));
  const fileWithPlan = await shareFile(late);
  await late.store.dispatch(movePin(plan, 'drop1', POINT));

  const summary = await mergePhone(early, late, WITHOUT_MEDIA);
  expect(summary.missingMediaItems).toMatchObject([{ id: plan.id }]);
  expect(findDrop(early, 'drop1')?.pin).toBeNull();

  await mergeFile(early, fileWithPlan);
  expect(findDrop(early, 'drop1')?.pin).toEqual({ mediaId: plan.id, ...POINT });
});

test('a plan that comes back has its pins again', async () => {
  await early.store.dispatch(movePin(PLAN, 'drop1', POINT));
  await early.store.dispatch(deleteMediaItem(PLAN));
  await late.store.dispatch(setMediaCaption(PLAN, 'Level 2'));
  await mergePhone(early, late);
  expect(findDrop(early, 'drop1')?.pin).toMatchObject(POINT);
});

test('deleting a drop’s plan and photo does not bring back the drop', async () => {
  await early.store.dispatch(movePin(PLAN, 'drop2', POINT));
  await mergePhone(late, early);
  await early.store.dispatch(deleteDrops(projectId, new Set(['drop2'])));
  for (const key of [PLAN, PHOTO]) await late.store.dispatch(deleteMediaItem(key));
  await mergePhone(early, late);
  expect(findDrop(early, 'drop2')).toBeUndefined();
});
