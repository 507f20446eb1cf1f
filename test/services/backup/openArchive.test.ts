import { strToU8, unzipSync, zipSync } from 'fflate';

import { EMPTY_RECORDS } from '../../../services/records/records';
import {
  createBackupBytes,
  createPhone,
  editEntries,
  editFirstRecord,
  editManifest,
  LINKED_RECORDS,
  openBytes,
  readMediaFiles,
  restoreBytes,
} from '../../support/archives';
import { buildTestDrops, buildTestIdf, buildTestRecords } from '../../support/builders';
import { createTestStore } from '../../support/createTestStore';

const PHOTO_PATH = 'media/project1/photo1.jpg';
const CENTRAL_HEADER_SIGNATURE = 'PK\x01\x02';

let backup: Uint8Array;

beforeAll(async () => {
  backup = await createBackupBytes();
});

/** Resolves to the message of the refusal, after checking that it changed nothing. */
async function getRefusalMessage(bytes: Uint8Array): Promise<string> {
  const phone = await createTestStore();
  const message = await restoreBytes(phone, bytes).then(
    () => 'The file was accepted',
    (error: Error) => error.message,
  );
  expect(await phone.readStoredRecords()).toEqual(EMPTY_RECORDS);
  expect([...phone.services.fileSystem.files.keys()]).toEqual(['file:///cache/generated/1.zip']);
  return message;
}

function patchBytes(bytes: Uint8Array, marker: string, offset: number, values: number[]) {
  const patchedBytes = Buffer.from(bytes);
  patchedBytes.set(values, patchedBytes.indexOf(marker, 0, 'latin1') + offset);
  return new Uint8Array(patchedBytes);
}

test('an opened archive has its creation time and records, and changes nothing', async () => {
  const phone = await createTestStore();

  const archive = await openBytes(phone, backup);

  expect(archive).toMatchObject({ createdAt: '2026-03-10T15:00:00.000Z', records: LINKED_RECORDS });
  expect(phone.services.fileSystem.listFileUris()).toEqual([]);
});

test('a backup that a computer unpacked and compressed again restores the same', async () => {
  const entries = { 'My backup': unzipSync(backup), __MACOSX: { '._x': strToU8('metadata') } };
  const phone = await createTestStore();

  await restoreBytes(phone, zipSync(entries, { level: 9 }));

  expect(await phone.readStoredRecords()).toEqual(LINKED_RECORDS);
  expect(readMediaFiles(phone)).toEqual(readMediaFiles(await createPhone()));
});

test('a field that the format lacks is not stored', async () => {
  const phone = await createTestStore();

  await restoreBytes(phone, editFirstRecord(backup, 'projects', { projectId: 'x', color: 'red' }));

  expect(await phone.readStoredRecords()).toEqual(LINKED_RECORDS);
});

test.each<[string, () => Uint8Array, string]>([
  ['an empty file', () => new Uint8Array(0), 'This file is empty, not a backup'],
  ['a PDF', () => strToU8('%PDF-1.7'), 'This file is a PDF, not a backup'],
  ['plain text', () => strToU8('Cable ID,IDF'), 'This file is not a backup'],
  ['a workbook', () => zipSync({ 'xl/workbook.xml': strToU8('<a/>') }), 'is an Excel workbook'],
  ['another app’s zip', () => editManifest(backup, { format: 'other' }), 'is not a backup'],
  ['a truncated file', () => backup.slice(0, -30), 'This file is incomplete'],
  ['a newer format', () => editManifest(backup, { formatVersion: 2 }), 'newer version'],
  ['an invalid manifest', () => editManifest(backup, { createdAt: 'May' }), 'its description'],
  ['a missing page', () => editManifest(backup, { pageCount: 1e9 }), 'records are missing'],
  ['a wrong drop count', () => editManifest(backup, { dropCount: 3 }), 'records are missing'],
  [
    'a missing image',
    () => editEntries(backup, (entries) => delete entries[PHOTO_PATH]),
    'a photo or plan is missing',
  ],
  [
    'a changed byte in an image',
    () => patchBytes(backup, `Image at ${PHOTO_PATH}`, 0, [0]),
    'a photo or plan cannot be read',
  ],
  [
    'a changed byte in the records',
    () => patchBytes(editManifest(backup, {}), 'Main Office', 0, [0x52]),
    'its records cannot be read',
  ],
  ['a password', () => patchBytes(backup, CENTRAL_HEADER_SIGNATURE, 8, [9]), 'password'],
  [
    'an entry that declares a huge size',
    () => patchBytes(backup, CENTRAL_HEADER_SIGNATURE, 24, [0, 0, 0, 0x7f]),
    'more records than a phone has room for',
  ],
  [
    'an entry that inflates past its declared size',
    () => patchBytes(backup, CENTRAL_HEADER_SIGNATURE, 24, [10, 0, 0, 0]),
    'its records cannot be read',
  ],
])('%s is refused with its cause', async (_, buildBytes, expectedMessage) => {
  expect(await getRefusalMessage(buildBytes())).toContain(expectedMessage);
});

test.each(['../outside.jpg', 'media/../../outside.jpg', '/outside.jpg', 'media\\..\\a', 'C:/a'])(
  'an entry at %s is refused',
  async (path) => {
    const bytes = editEntries(backup, (entries) => (entries[path] = strToU8('x')));

    expect(await getRefusalMessage(bytes)).toContain('outside the app’s own folder');
  },
);

test.each([
  ['drops', { idfId: 'absent' }, 'a drop in “Main Office” refers to an IDF that is not'],
  ['drops', { dropTypeId: 'absent' }, 'refers to a drop type'],
  ['drops', { pin: { mediaId: 'absent', x: 0, y: 0 } }, 'refers to a plan'],
  ['drops', { projectId: 'absent' }, 'refers to a project'],
  ['mediaItems', { dropIds: ['drop3'] }, 'refers to a drop'],
  ['projects', { groupId: 'absent' }, 'refers to a group'],
  ['templates', { dropTypeId: 'absent' }, 'the template “Desk” refers to a drop type'],
  ['drops', { id: 'drop2' }, 'is there twice'],
  ['drops', { id: 'drop3' }, 'is there twice'],
  ['mediaItems', { filePath: PHOTO_PATH }, 'share one image'],
] as const)('%s with the reference %j are refused', async (collection, values, expectedMessage) => {
  const message = await getRefusalMessage(editFirstRecord(backup, collection, values));

  expect(message).toContain(expectedMessage);
});

test.each([
  ['projects', 'id', '__proto__'],
  ['projects', 'id', 'constructor'],
  ['projects', 'id', '../snapshots'],
  ['projects', 'name', ' '],
  ['drops', 'cableIds', ['x'.repeat(31)]],
  ['drops', 'size', 2],
  ['drops', 'notes', undefined],
  ['drops', 'tested', 'yes'],
  ['drops', 'updatedAt', '2026-13-01T00:00:00.000Z'],
  ['drops', 'fieldUpdatedAt', { size: '2026-03-01T00:00:00.000Z' }],
  ['drops', 'pin', { mediaId: 'plan1', x: 2, y: 0 }],
  ['mediaItems', 'filePath', 'media/project2/plan1.jpg'],
  ['mediaItems', 'filePath', 'media/project1/../../a.jpg'],
  ['mediaItems', 'filePath', 'media/project1/%2e%2e'],
  ['tombstones', 'record', { id: 'drop3', projectId: 'project1' }],
  ['tombstones', 'collection', 'toString'],
] as const)('%s whose %s is %j are refused', async (collection, field, value) => {
  const message = await getRefusalMessage(editFirstRecord(backup, collection, { [field]: value }));

  expect(message).toContain(`invalid value for “${field}”`);
});

test('two IDFs with one name are refused', async () => {
  const idfs = [buildTestIdf({ name: 'MDF' }), buildTestIdf({ name: 'mdf' })];

  const message = await getRefusalMessage(await createBackupBytes(buildTestRecords({ idfs })));

  expect(message).toContain('two IDFs in “Main Office” have the same name');
});

test('a project past the drop limit is refused with the numbers', async () => {
  const bytes = await createBackupBytes(buildTestRecords({ drops: buildTestDrops(20_001) }));

  expect(await getRefusalMessage(bytes)).toMatch(/20,001 drops.*at most 20,000/);
});
