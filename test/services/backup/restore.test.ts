import { shareProject } from '../../../contexts/store/backupThunks';
import { restoreArchive } from '../../../contexts/store/restoreThunks';
import { CancelledError } from '../../../services/tasks/progress';
import { assertValidReferences } from '../../../services/backup/validation/references';
import { SAVE_FAILED_MESSAGE } from '../../../services/models/errors';
import { applyChangeSet } from '../../../services/records/changeSet';
import { EMPTY_RECORDS, getProjectContents } from '../../../services/records/records';
import {
  createBackupBytes,
  createPhone,
  getLastSharedBytes,
  LINKED_RECORDS,
  openBytes,
  readMediaFiles,
  restoreBytes,
  type TestPhone,
} from '../../support/archives';
import * as builders from '../../support/builders';
import { createTestStore } from '../../support/createTestStore';

const ORIGINAL_CONTENTS = getProjectContents(LINKED_RECORDS, 'project1');

let backup: Uint8Array;

beforeAll(async () => {
  backup = await createBackupBytes();
});

async function restoreOnto(collections: Parameters<typeof builders.buildTestRecords>[0]) {
  const phone = await createPhone(builders.buildTestRecords({ projects: [], ...collections }));
  await restoreBytes(phone, backup);
  return phone.readStoredRecords();
}

describe('a project that is already on the phone', () => {
  async function addCopy() {
    const phone = await createPhone();
    await restoreBytes(phone, backup);
    const records = await phone.readStoredRecords();
    const project = records.projects[1]!;
    return { phone, records, project, contents: getProjectContents(records, project.id) };
  }

  test('is left as it is when a copy is added', async () => {
    const { records, project } = await addCopy();

    expect(applyChangeSet(records, { projects: { remove: [project] } })).toEqual(LINKED_RECORDS);
  });

  test('is copied under new IDs, with its links and pins', async () => {
    const { records, contents } = await addCopy();

    const [drop] = contents.drops;
    const [plan, photo] = contents.mediaItems;
    expect(JSON.stringify(contents)).not.toMatch(/"(project|drop|idf|plan|photo)\d"/);
    expect(drop).toMatchObject({ idfId: contents.idfs[0]!.id, pin: { mediaId: plan!.id } });
    expect(photo!.dropIds).toEqual([drop!.id]);
    assertValidReferences(records);
  });

  test('is copied with media files of its own', async () => {
    const { phone, project, contents } = await addCopy();

    const files = readMediaFiles(phone);
    expect(contents.mediaItems[1]!.filePath).toBe(`media/${project.id}/photo1.jpg`);
    expect(files[`file:///documents/media/${project.id}/photo1.jpg`]).toEqual(
      files['file:///documents/media/project1/photo1.jpg'],
    );
  });

  test('gives each copy its own name within the length limit', async () => {
    const name = 'N'.repeat(80);
    const records = builders.buildTestRecords({ projects: [builders.buildTestProject({ name })] });
    const phone = await createPhone(records);

    await restoreBytes(phone, await createBackupBytes(records));
    await restoreBytes(phone, await createBackupBytes(records));

    expect(phone.store.getState().records.projects.map((project) => project.name)).toEqual([
      name,
      `${name.slice(0, 73)} (copy)`,
      `${name.slice(0, 71)} (copy 2)`,
    ]);
  });

  test('causes no write when it is skipped', async () => {
    const phone = await createPhone();
    const { writeCount } = phone.services.storage;

    await phone.store.dispatch(restoreArchive(await openBytes(phone, backup), new Set()));

    expect(phone.services.storage.writeCount).toBe(writeCount);
  });
});

test('a drop type matches the phone’s type of that name, ignoring case', async () => {
  const dropTypes = [builders.buildTestDropType({ id: 'ownData', name: 'DATA' })];

  const records = await restoreOnto({ dropTypes });

  expect(records.dropTypes).toEqual(dropTypes);
  expect(records.templates[0]!.dropTypeId).toBe('ownData');
  expect(records.contents.project1).toMatchObject({
    drops: [{ dropTypeId: 'ownData' }, { dropTypeId: null }],
    tombstones: [{ record: { dropTypeId: 'ownData' } }],
  });
});

test('a drop type that the phone has renamed keeps its name, and the old name is added', async () => {
  const records = await restoreOnto({ dropTypes: [{ id: 'data', name: 'Cat6A' }] });

  expect(records.dropTypes.map((dropType) => dropType.name)).toEqual(['Cat6A', 'Data']);
  expect(records.contents.project1!.drops[0]!.dropTypeId).toBe(records.dropTypes[1]!.id);
});

test('a project joins the phone’s group of the same name', async () => {
  const records = await restoreOnto({ groups: [builders.buildTestGroup({ id: 'ownGroup' })] });

  expect(records).toMatchObject({ groups: [{}], projects: [{ groupId: 'ownGroup' }] });
});

test('a template does not replace the phone’s template of the same name', async () => {
  const templates = [builders.buildTestTemplate({ name: 'desk', size: 4 })];

  expect((await restoreOnto({ templates })).templates).toEqual(templates);
});

test('a project shared without media has no media items and no pins', async () => {
  const sender = await createPhone();
  await sender.store.dispatch(
    shareProject('project1', { includesPhotos: false, includesPlans: false }),
  );
  const phone = await createTestStore();

  await restoreBytes(phone, getLastSharedBytes(sender));

  const { drops, mediaItems } = getProjectContents(await phone.readStoredRecords(), 'project1');
  expect(mediaItems).toEqual([]);
  expect(drops[0]).toEqual({
    ...ORIGINAL_CONTENTS.drops[0],
    pin: null,
    hiddenPin: ORIGINAL_CONTENTS.drops[0]?.pin,
  });
});

test.each<[string, (services: TestPhone['services']) => void, string]>([
  ['too little room', ({ fileSystem }) => (fileSystem.availableBytes = 10), 'not enough room'],
  ['a failed write', ({ fileSystem }) => fileSystem.failOperation('write', 2), SAVE_FAILED_MESSAGE],
  ['a failed move', ({ fileSystem }) => fileSystem.failOperation('moveFile', 2), 'Could not save'],
  ['a failed commit', ({ storage }) => (storage.setItemFault = 'reject'), SAVE_FAILED_MESSAGE],
])('a restore with %s leaves no record and no file', async (_, injectFault, expectedMessage) => {
  const phone = await createTestStore();
  injectFault(phone.services);

  await expect(restoreBytes(phone, backup)).rejects.toThrow(expectedMessage);

  expect(phone.store.getState().records).toEqual(EMPTY_RECORDS);
  expect(await phone.readStoredRecords()).toEqual(EMPTY_RECORDS);
  expect([...phone.services.fileSystem.files.keys()]).toEqual(['file:///cache/generated/1.zip']);
});

test('a cancelled restore leaves no record and no file', async () => {
  const phone = await createTestStore();
  const archive = await openBytes(phone, backup);
  const restore = restoreArchive(archive, new Set(['project1']), { signal: { aborted: true } });

  await expect(phone.store.dispatch(restore)).rejects.toThrow(CancelledError);

  expect(await phone.readStoredRecords()).toEqual(EMPTY_RECORDS);
  expect(phone.services.fileSystem.files.size).toBe(1);
});

test('a failed restore keeps the media files that were there before it', async () => {
  const { fileSystem } = (await createPhone()).services;
  const phone = await createTestStore({ services: { fileSystem } });
  phone.services.storage.setItemFault = 'reject';

  await expect(restoreBytes(phone, backup)).rejects.toThrow(SAVE_FAILED_MESSAGE);

  expect(fileSystem.listFileUris()).toHaveLength(4);
});
