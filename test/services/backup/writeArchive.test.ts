import { strFromU8, unzipSync } from 'fflate';

import {
  createBackup,
  selectBackupStatus,
  shareProject,
} from '../../../contexts/store/backupThunks';
import { SAVE_FAILED_MESSAGE } from '../../../services/models/errors';
import { applyChangeSet } from '../../../services/records/changeSet';
import { CancelledError } from '../../../services/tasks/progress';
import {
  createMediaFileSystem,
  createPhone,
  getLastSharedBytes,
  LINKED_RECORDS,
  openBytes,
  type TestPhone,
} from '../../support/archives';
import * as builders from '../../support/builders';

const EVERYTHING = { includesPhotos: true, includesPlans: true };
const TWO_PROJECT_RECORDS = applyChangeSet(LINKED_RECORDS, {
  groups: { put: [builders.buildTestGroup({ name: 'Other client' })] },
  projects: { put: [builders.buildTestProject({ id: 'project2', name: 'Depot' })] },
  dropTypes: { put: [builders.buildTestDropType({ id: 'camera', name: 'Camera' })] },
  drops: { put: [builders.buildTestDrop({ projectId: 'project2', dropTypeId: 'camera' })] },
});

function listCacheFiles({ services: { fileSystem } }: TestPhone): string[] {
  return fileSystem.listFileUris(fileSystem.cacheDirectoryUri);
}

function listSharedMediaPaths(phone: TestPhone): string[] {
  return Object.keys(unzipSync(getLastSharedBytes(phone))).filter((path) => /^media\//.test(path));
}

test('a backup is shared as one dated zip', async () => {
  const { store, services } = await createPhone();

  await store.dispatch(createBackup());

  expect(services.sharing.sharedFiles).toMatchObject([
    { name: 'Cable Pull Tracker backup 2026-03-10.zip', mimeType: 'application/zip' },
  ]);
});

test('a shared project holds nothing of another project', async () => {
  const phone = await createPhone(TWO_PROJECT_RECORDS);

  await phone.store.dispatch(shareProject('project1', EVERYTHING));

  const { records } = await openBytes(phone, getLastSharedBytes(phone));
  expect(records).toEqual({ ...LINKED_RECORDS, templates: [] });
});

test('a project shared without photos has only the files of its plans', async () => {
  const phone = await createPhone();

  await phone.store.dispatch(shareProject('project1', { ...EVERYTHING, includesPhotos: false }));

  expect(listSharedMediaPaths(phone)).toEqual([
    'media/project1/plan1.jpg',
    'media/project1/plan1-thumbnail.jpg',
  ]);
});

describe('the original of an image, which can hold location tags', () => {
  const ORIGINAL_PATH = 'media/project1/image1-original.jpg';

  async function readArchivedOriginal(kind, action) {
    const item = builders.buildTestMediaItem({ id: 'image1', kind, filePath: ORIGINAL_PATH });
    const phone = await createPhone(builders.buildTestRecords({ mediaItems: [item] }));
    await phone.store.dispatch(action);
    return strFromU8(unzipSync(getLastSharedBytes(phone))[ORIGINAL_PATH]);
  }

  test('is replaced by the display copy in a shared project, once it is a photo', async () => {
    expect(await readArchivedOriginal('photo', shareProject('project1', EVERYTHING))).toBe(
      'Image at media/project1/image1.jpg',
    );
  });

  test('is in a shared project while it is a plan', async () => {
    expect(await readArchivedOriginal('floorplan', shareProject('project1', EVERYTHING))).toBe(
      `Image at ${ORIGINAL_PATH}`,
    );
  });

  test('is in a backup', async () => {
    expect(await readArchivedOriginal('photo', createBackup())).toBe(`Image at ${ORIGINAL_PATH}`);
  });
});

test('sharing a project does not count as a backup', async () => {
  const { store } = await createPhone();

  await store.dispatch(shareProject('project1', EVERYTHING));

  expect(selectBackupStatus(store.getState()).lastBackupAt).toBeNull();
});

test('a photo whose file is gone is left out and reported, and the backup opens', async () => {
  const phone = await createPhone();
  await phone.services.fileSystem.removeFile('file:///documents/media/project1/photo1.jpg');

  const { missingMediaItems } = await phone.store.dispatch(createBackup());

  expect(missingMediaItems.map((item) => item.id)).toEqual(['photo1']);
  expect((await openBytes(phone, getLastSharedBytes(phone))).mediaFiles.size).toBe(2);
});

test('no read of an image is larger than one chunk', async () => {
  const fileSystem = createMediaFileSystem(LINKED_RECORDS, () => new Uint8Array(3_000_000));
  const { store } = await createPhone(LINKED_RECORDS, fileSystem);
  const readLengths: number[] = [];
  const openReader = fileSystem.openReader.bind(fileSystem);
  fileSystem.openReader = async (uri) => {
    const reader = await openReader(uri);
    const read = (offset: number, length: number) => {
      readLengths.push(length);
      return reader.read(offset, length);
    };
    return { ...reader, read };
  };

  await store.dispatch(createBackup());

  expect(Math.max(...readLengths)).toBe(1024 * 1024);
});

test.each([
  ['several projects', TWO_PROJECT_RECORDS, 'save the projects one at a time'],
  ['one project', LINKED_RECORDS, 'leave out the photos'],
])('over 4 GB of media in %s is refused with advice', async (_, records, expectedAdvice) => {
  const phone = await createPhone(records);
  phone.services.fileSystem.getFileSize = async () => 1_100_000_000;

  await expect(phone.store.dispatch(createBackup())).rejects.toThrow(
    new RegExp(`take 4.4 GB, and one file holds at most 4 GB.*${expectedAdvice}`),
  );
  expect(listCacheFiles(phone)).toEqual([]);
});

test('more entries than a zip holds are refused', async () => {
  const mediaItems = Array.from({ length: 32_768 }, () => builders.buildTestMediaItem());
  const { store } = await createPhone(builders.buildTestRecords({ mediaItems }));

  await expect(store.dispatch(createBackup())).rejects.toThrow('too many photos and plans');
});

test('a backup that the phone has no room for is refused with both sizes', async () => {
  const { store, services } = await createPhone();
  services.fileSystem.availableBytes = 500_000;

  await expect(store.dispatch(createBackup())).rejects.toThrow('needs 1 MB, and 500 KB is free');
});

test('a failed write leaves no file and records no backup', async () => {
  const phone = await createPhone();
  phone.services.fileSystem.failOperation('write', 5);

  await expect(phone.store.dispatch(createBackup())).rejects.toThrow(SAVE_FAILED_MESSAGE);

  expect(listCacheFiles(phone)).toEqual([]);
  expect(selectBackupStatus(phone.store.getState()).lastBackupAt).toBeNull();
});

test('a file that the phone cut short without an error is not shared', async () => {
  const { store, services } = await createPhone();
  const openWriter = services.fileSystem.openWriter.bind(services.fileSystem);
  services.fileSystem.openWriter = async (uri) => {
    const writer = await openWriter(uri);
    return { ...writer, write: (bytes) => writer.write(bytes.subarray(0, 100)) };
  };

  await expect(store.dispatch(createBackup())).rejects.toThrow(SAVE_FAILED_MESSAGE);

  expect(services.sharing.sharedFiles).toEqual([]);
});

test('a share sheet that does not open records no backup', async () => {
  const { store, services } = await createPhone();
  services.sharing.rejectsShareFile = true;

  await expect(store.dispatch(createBackup())).rejects.toThrow('share sheet did not open');

  expect(selectBackupStatus(store.getState()).lastBackupAt).toBeNull();
});

test('cancelling while the file is written shares nothing and leaves no file', async () => {
  const phone = await createPhone();
  const signal = {
    get aborted() {
      return listCacheFiles(phone).length > 0;
    },
  };

  await expect(phone.store.dispatch(createBackup({ signal }))).rejects.toThrow(CancelledError);

  expect(listCacheFiles(phone)).toEqual([]);
  expect(phone.services.sharing.sharedFiles).toEqual([]);
});
