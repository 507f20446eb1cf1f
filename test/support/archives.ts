import { strFromU8, strToU8, unzipSync, zipSync, type Unzipped } from 'fflate';

import { createBackup } from '../../contexts/store/backupThunks';
import { restoreArchive } from '../../contexts/store/restoreThunks';
import type { Archive } from '../../services/backup/archive';
import { openArchive } from '../../services/backup/openArchive';
import { listMediaItems } from '../../services/backup/summary';
import { listMediaPaths } from '../../services/records/mediaPaths';
import type { CollectionTypes, Records } from '../../services/records/records';
import { FakeFileSystem } from '../fakes/FakeFileSystem';
import {
  buildTestDrop,
  buildTestDropType,
  buildTestGroup,
  buildTestIdf,
  buildTestMediaItem,
  buildTestProject,
  buildTestRecords,
  buildTestTemplate,
  TEST_CREATED_AT,
  TEST_PROJECT_ID,
} from './builders';
import { createTestStore } from './createTestStore';

export type TestPhone = Awaited<ReturnType<typeof createTestStore>>;

/** One project that uses every collection and every kind of reference. */
export const LINKED_RECORDS = buildTestRecords({
  groups: [buildTestGroup({ id: 'group1' })],
  projects: [buildTestProject({ groupId: 'group1' })],
  dropTypes: [buildTestDropType({ id: 'data' })],
  templates: [buildTestTemplate({ id: 'desk', dropTypeId: 'data' })],
  idfs: [buildTestIdf({ id: 'idf1' })],
  drops: [
    buildTestDrop({
      id: 'drop1',
      idfId: 'idf1',
      dropTypeId: 'data',
      roughPulled: true,
      stageCompletedAt: { roughPulled: TEST_CREATED_AT },
      pin: { mediaId: 'plan1', x: 0.25, y: 0.75 },
      fieldUpdatedAt: { pin: TEST_CREATED_AT },
    }),
    buildTestDrop({ id: 'drop2', cableIds: ['C-002', 'C-003'], notes: 'Büro 2 – 日本語' }),
  ],
  mediaItems: [
    buildTestMediaItem({ id: 'plan1', kind: 'floorplan' }),
    buildTestMediaItem({
      id: 'photo1',
      dropIds: ['drop1'],
      linkUpdatedAt: { drop1: TEST_CREATED_AT },
    }),
  ],
  tombstones: [
    {
      id: 'drop3',
      projectId: TEST_PROJECT_ID,
      collection: 'drops',
      record: buildTestDrop({ id: 'drop3', cableIds: ['C-004'], dropTypeId: 'data' }),
      deletedAt: TEST_CREATED_AT,
    },
  ],
});

/** Has a file for each media path of `records`. By default its content names its path. */
export function createMediaFileSystem(
  records: Records,
  buildContent: (path: string) => Uint8Array | string = (path) => `Image at ${path}`,
): FakeFileSystem {
  const fileSystem = new FakeFileSystem();
  for (const path of listMediaItems(records).flatMap(listMediaPaths)) {
    fileSystem.addFile(fileSystem.documentDirectoryUri + path, buildContent(path));
  }
  return fileSystem;
}

export function createPhone(
  records = LINKED_RECORDS,
  fileSystem = createMediaFileSystem(records),
): Promise<TestPhone> {
  return createTestStore({ records, services: { fileSystem } });
}

export function getLastSharedBytes({ services }: Pick<TestPhone, 'services'>): Uint8Array {
  return services.sharing.sharedFiles.at(-1)!.bytes;
}

export async function createBackupBytes(records = LINKED_RECORDS): Promise<Uint8Array> {
  const phone = await createPhone(records);
  await phone.store.dispatch(createBackup());
  return getLastSharedBytes(phone);
}

export function openBytes({ services }: TestPhone, bytes: Uint8Array): Promise<Archive> {
  return openArchive(services.fileSystem, services.fileSystem.addCacheFile('zip', bytes));
}

export async function restoreAllProjects({ store }: TestPhone, archive: Archive): Promise<void> {
  const projectIds = new Set(archive.records.projects.map((project) => project.id));
  await store.dispatch(restoreArchive(archive, projectIds));
}

export async function restoreBytes(phone: TestPhone, bytes: Uint8Array): Promise<void> {
  await restoreAllProjects(phone, await openBytes(phone, bytes));
}

/** The bytes of each media file, by its URI. */
export function readMediaFiles({ services: { fileSystem } }: Pick<TestPhone, 'services'>) {
  const uris = fileSystem.listFileUris(`${fileSystem.documentDirectoryUri}media/`);
  return Object.fromEntries(uris.map((uri) => [uri, fileSystem.getBytes(uri)]));
}

/** Returns a well-formed zip with the entries that `edit` leaves. */
export function editEntries(bytes: Uint8Array, edit: (entries: Unzipped) => void): Uint8Array {
  const entries = unzipSync(bytes);
  edit(entries);
  return zipSync(entries, { level: 0 });
}

type JsonObject = Record<string, unknown>;

export function editManifest(bytes: Uint8Array, values: JsonObject): Uint8Array {
  return editEntries(bytes, (entries) => {
    const manifest = JSON.parse(strFromU8(entries['manifest.json']!));
    entries['manifest.json'] = strToU8(JSON.stringify({ ...manifest, ...values }));
  });
}

/** Sets `values` on the first record of `collection`. */
export function editFirstRecord(
  bytes: Uint8Array,
  collection: keyof CollectionTypes,
  values: JsonObject,
): Uint8Array {
  return editEntries(bytes, (entries) => {
    for (const path of Object.keys(entries).filter((name) => name.startsWith('records/'))) {
      const page = JSON.parse(strFromU8(entries[path]!));
      if (page.collection !== collection) continue;
      page.records[0] = { ...page.records[0], ...values };
      entries[path] = strToU8(JSON.stringify(page));
    }
  });
}
