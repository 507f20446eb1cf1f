import fc from 'fast-check';

import { createBackup } from '../../../contexts/store/backupThunks';
import { MEDIA_KINDS } from '../../../services/models/entities';
import * as limits from '../../../services/models/limits';
import type { Records } from '../../../services/records/records';
import {
  createMediaFileSystem,
  createPhone,
  getLastSharedBytes,
  LINKED_RECORDS,
  readMediaFiles,
  restoreBytes,
} from '../../support/archives';
import * as builders from '../../support/builders';
import { createTestStore } from '../../support/createTestStore';

const timestampArbitrary = fc
  .integer({ min: 0, max: 4_000_000_000 })
  .map((seconds) => new Date(seconds * 1000).toISOString());
/** Any UTF-16 code units, lone surrogates and control characters included. */
const createTextArbitrary = (maxLength: number) =>
  fc.string({ unit: fc.nat(0xffff).map((code) => String.fromCharCode(code)), maxLength });
const createNameArbitrary = (maxLength: number) =>
  createTextArbitrary(maxLength - 1).map((text) => `N${text}`);
const createReferenceArbitrary = (...ids: string[]) => fc.constantFrom(null, ...ids);

const dropArbitrary = fc.record({
  cableIds: fc.array(createNameArbitrary(limits.MAX_CABLE_ID_LENGTH), {
    minLength: 1,
    maxLength: limits.MAX_DROP_SIZE,
  }),
  idfId: createReferenceArbitrary('idf0', 'idf1'),
  dropTypeId: createReferenceArbitrary('data', 'voice'),
  location: createTextArbitrary(limits.MAX_LOCATION_LENGTH),
  notes: createTextArbitrary(limits.MAX_NOTES_LENGTH),
  attention: fc.boolean(),
  completeOverride: fc.boolean(),
  tested: fc.constant(true),
  stageCompletedAt: fc.record({ tested: timestampArbitrary }, { requiredKeys: [] }),
  updatedAt: timestampArbitrary,
  fieldUpdatedAt: fc.dictionary(fc.constantFrom('notes', 'pin', 'exists'), timestampArbitrary),
  pin: fc.option(
    fc.record({
      mediaId: fc.constant('media0'),
      x: fc.double({ min: 0, max: 1, noNaN: true }),
      y: fc.double({ min: 0, max: 1, noNaN: true }),
    }),
  ),
});

const projectArbitrary = fc.record({
  values: fc.record({
    name: createNameArbitrary(limits.MAX_PROJECT_NAME_LENGTH),
    client: fc.option(createTextArbitrary(limits.MAX_CLIENT_LENGTH)),
    groupId: createReferenceArbitrary('group0'),
    archived: fc.boolean(),
  }),
  drops: fc.array(dropArbitrary, { maxLength: 8 }),
  deletedDrops: fc.array(fc.tuple(dropArbitrary, timestampArbitrary), { maxLength: 2 }),
  mediaItems: fc.array(
    fc.record({
      kind: fc.constantFrom(...MEDIA_KINDS),
      caption: createTextArbitrary(limits.MAX_CAPTION_LENGTH),
    }),
    { minLength: 1, maxLength: 3 },
  ),
});

const recordsArbitrary = fc.array(projectArbitrary, { maxLength: 3 }).map((projects): Records => {
  const parts = projects.map(({ values, drops, deletedDrops, mediaItems }, projectIndex) => {
    const projectId = `project${projectIndex}`;
    const dropIds = drops.map((_, index) => `drop${index}`);
    return {
      project: builders.buildTestProject({ ...values, id: projectId }),
      idfs: [0, 1].map((index) =>
        builders.buildTestIdf({ projectId, id: `idf${index}`, name: `IDF-${index}` }),
      ),
      drops: drops.map((drop, index) =>
        builders.buildTestDrop({ ...drop, projectId, id: `drop${index}` }),
      ),
      mediaItems: mediaItems.map((item, index) =>
        builders.buildTestMediaItem({
          ...item,
          projectId,
          id: `media${index}`,
          dropIds: dropIds.slice(index),
          linkUpdatedAt: Object.fromEntries(dropIds.map((id) => [id, builders.TEST_CREATED_AT])),
        }),
      ),
      tombstones: deletedDrops.map(([drop, deletedAt]) => {
        const record = builders.buildTestDrop({ ...drop, projectId });
        return { id: record.id, projectId, collection: 'drops' as const, record, deletedAt };
      }),
    };
  });
  return builders.buildTestRecords({
    groups: [builders.buildTestGroup({ id: 'group0' }), builders.buildTestGroup({ id: 'group1' })],
    dropTypes: ['data', 'voice'].map((id) => builders.buildTestDropType({ id, name: id })),
    templates: [builders.buildTestTemplate({ dropTypeId: 'voice' })],
    projects: parts.map((part) => part.project),
    idfs: parts.flatMap((part) => part.idfs),
    drops: parts.flatMap((part) => part.drops),
    mediaItems: parts.flatMap((part) => part.mediaItems),
    tombstones: parts.flatMap((part) => part.tombstones),
  });
});

async function copyToEmptyInstall(records: Records, buildContent?: (path: string) => Uint8Array) {
  const oldPhone = await createPhone(records, createMediaFileSystem(records, buildContent));
  await oldPhone.store.dispatch(createBackup());
  const newPhone = await createTestStore();
  await restoreBytes(newPhone, getLastSharedBytes(oldPhone));
  return { oldPhone, newPhone };
}

test('backup then restore on an empty install gives the same records and media bytes', async () => {
  const contentsArbitrary = fc.infiniteStream(fc.uint8Array({ maxLength: 300, size: 'max' }));
  await fc.assert(
    fc.asyncProperty(recordsArbitrary, contentsArbitrary, async (records, contents) => {
      const { oldPhone, newPhone } = await copyToEmptyInstall(records, () => contents.next().value);

      expect(await newPhone.readStoredRecords()).toEqual(records);
      expect(readMediaFiles(newPhone)).toEqual(readMediaFiles(oldPhone));
    }),
    { seed: 6, numRuns: 150 },
  );
});

test('an image of several chunks whose bytes look like zip headers is restored intact', async () => {
  const image = Buffer.alloc(2_500_000, 'PK\x07\x08PK\x03\x04PK\x05\x06', 'latin1');

  const { newPhone } = await copyToEmptyInstall(LINKED_RECORDS, () => new Uint8Array(image));

  const restoredImages = Object.values(readMediaFiles(newPhone));
  expect(restoredImages.map((bytes) => image.equals(bytes))).toEqual([true, true, true, true]);
});

test('a project of several pages keeps its drops in order', async () => {
  const records = builders.buildTestRecords({ drops: builders.buildTestDrops(1201) });

  const { newPhone } = await copyToEmptyInstall(records);

  expect(await newPhone.readStoredRecords()).toEqual(records);
});
