import { shareProject, type ShareOptions } from '../../contexts/store/backupThunks';
import { mergeArchive } from '../../contexts/store/mergeThunks';
import { assertValidReferences } from '../../services/backup/validation/references';
import { sortIdfs } from '../../services/drops/breakdown';
import { findById, getProjectContents, type Records } from '../../services/records/records';
import { sortByKey } from '../../services/text/naturalOrder';
import { createIdGenerator } from '../fakes/createFakeServices';
import { createMediaFileSystem, getLastSharedBytes, openBytes, type TestPhone } from './archives';
import {
  buildTestDrop,
  buildTestDropType,
  buildTestIdf,
  buildTestMediaItem,
  buildTestRecords,
  TEST_PROJECT_ID,
} from './builders';
import { createTestStore } from './createTestStore';

export const MINUTE_MS = 60_000;
export const WITH_MEDIA: ShareOptions = { includesPhotos: true, includesPlans: true };
export const WITHOUT_MEDIA: ShareOptions = { includesPhotos: false, includesPlans: false };

/** The project as the lead shared it. */
export const CREW_RECORDS = buildTestRecords({
  dropTypes: [buildTestDropType({ id: 'data', name: 'Data' })],
  idfs: [
    buildTestIdf({ id: 'idf1', name: 'IDF-1', sortOrder: 0 }),
    buildTestIdf({ id: 'idf2', name: 'IDF-2', sortOrder: 1 }),
  ],
  drops: [
    buildTestDrop({ id: 'drop1', cableIds: ['C-001'], idfId: 'idf1', dropTypeId: 'data' }),
    buildTestDrop({ id: 'drop2', cableIds: ['C-002'], idfId: 'idf1', dropTypeId: 'data' }),
    buildTestDrop({ id: 'drop3', cableIds: ['C-003'], roughPulled: true, notes: 'Above the door' }),
  ],
  mediaItems: [
    buildTestMediaItem({ id: 'plan1', kind: 'floorplan' }),
    buildTestMediaItem({ id: 'photo1', dropIds: ['drop2'] }),
  ],
});

/** A phone whose IDs start with `name`, and whose clock is `skewMs` ahead. */
export async function createCrewPhone(
  name: string,
  skewMs = 0,
  records = CREW_RECORDS,
): Promise<TestPhone> {
  const phone = await createTestStore({
    records,
    services: { fileSystem: createMediaFileSystem(records), generateId: createIdGenerator(name) },
  });
  phone.services.clock.advanceTime(skewMs);
  return phone;
}

export async function shareFile(phone: TestPhone, options = WITH_MEDIA): Promise<Uint8Array> {
  await phone.store.dispatch(shareProject(TEST_PROJECT_ID, options));
  return getLastSharedBytes(phone);
}

/** Also asserts that the merged records would restore from a backup. */
export async function mergeFile(
  phone: TestPhone,
  file: Uint8Array,
  combinedNoteIds: string[] = [],
) {
  const archive = await openBytes(phone, file);
  const summary = await phone.store.dispatch(
    mergeArchive(archive, TEST_PROJECT_ID, { combinedNoteIds: new Set(combinedNoteIds) }),
  );
  assertValidReferences(getRecords(phone));
  return summary;
}

export async function mergePhone(target: TestPhone, source: TestPhone, options = WITH_MEDIA) {
  return mergeFile(target, await shareFile(source, options));
}

/** Each phone merges the file that the other had before the exchange. */
export async function exchangeFiles(left: TestPhone, right: TestPhone): Promise<void> {
  const leftFile = await shareFile(left);
  await mergePhone(left, right);
  await mergeFile(right, leftFile);
}

export function getRecords({ store }: TestPhone): Records {
  return store.getState().records;
}

export function getContents(phone: TestPhone) {
  return getProjectContents(getRecords(phone), TEST_PROJECT_ID);
}

export function findDrop(phone: TestPhone, dropId: string) {
  return findById(getContents(phone).drops, dropId);
}

export function findTypeName(phone: TestPhone, dropId: string): string | undefined {
  return findById(getRecords(phone).dropTypes, findDrop(phone, dropId)?.dropTypeId ?? null)?.name;
}

/** The project in a form that is equal on phones that agree: sorted, and with types by name. */
export function describeProject(phone: TestPhone) {
  const { drops, idfs, mediaItems, tombstones } = getContents(phone);
  const { name, client } = findById(getRecords(phone).projects, TEST_PROJECT_ID)!;
  return {
    name,
    client,
    idfs: sortIdfs(idfs),
    drops: sortByKey(drops, ({ id }) => id).map((drop) => ({
      ...drop,
      dropTypeId: findTypeName(phone, drop.id),
    })),
    mediaItems: sortByKey(mediaItems, ({ id }) => id).map((item) => ({
      ...item,
      dropIds: new Set(item.dropIds),
      hiddenDropIds: new Set(item.hiddenDropIds),
    })),
    deletionTimes: Object.fromEntries(tombstones.map(({ id, deletedAt }) => [id, deletedAt])),
  };
}
