import { toggleStage } from '../../contexts/store/dropThunks';
import { createGroup } from '../../contexts/store/groupThunks';
import { deleteMediaItem } from '../../contexts/store/mediaThunks';
import { mergeArchive } from '../../contexts/store/mergeThunks';
import { setProjectArchived, updateProject } from '../../contexts/store/projectThunks';
import { openSnapshot } from '../../services/backup/openSnapshot';
import { listSnapshotFiles } from '../../services/backup/snapshotFiles';
import { hasMergeChanges } from '../../services/merge/mergeProject';
import { SAVE_FAILED_MESSAGE } from '../../services/models/errors';
import { MAX_DROPS_PER_PROJECT } from '../../services/models/limits';
import { CancelledError } from '../../services/tasks/progress';
import { createBackupBytes, openBytes, readMediaFiles, type TestPhone } from '../support/archives';
import {
  buildTestDrops,
  buildTestMediaItem,
  buildTestProject,
  buildTestRecords,
  TEST_PROJECT_ID as projectId,
} from '../support/builders';
import {
  createCrewPhone,
  CREW_RECORDS,
  findDrop,
  getRecords,
  mergeFile,
  mergePhone,
  MINUTE_MS,
  shareFile,
} from '../support/crew';
import { addImage } from '../support/crewEdits';

let lead: TestPhone;
let technician: TestPhone;

beforeEach(async () => {
  lead = await createCrewPhone('lead');
  technician = await createCrewPhone('technician', MINUTE_MS);
});

const toggleTested = (phone: TestPhone) =>
  phone.store.dispatch(toggleStage(projectId, 'drop1', 'tested'));

test('a merge is one stored commit, after a snapshot of the records before it', async () => {
  await toggleTested(technician);
  await technician.store.dispatch(addImage(technician, 'photo', ['drop1']));
  const recordVersions = new Set([getRecords(lead)]);
  lead.store.subscribe(() => recordVersions.add(getRecords(lead)));

  await mergePhone(lead, technician);

  expect(recordVersions.size).toBe(2);
  expect(await lead.readStoredRecords()).toEqual(getRecords(lead));
  const { fileSystem } = lead.services;
  const snapshots = await listSnapshotFiles(fileSystem);
  expect(snapshots).toMatchObject([{ reason: 'merge' }]);
  expect((await openSnapshot(fileSystem, snapshots[0]!.name)).records).toEqual(CREW_RECORDS);
});

test('a failed save leaves the records and the media files as they were', async () => {
  await technician.store.dispatch(addImage(technician, 'photo'));
  await technician.store.dispatch(deleteMediaItem({ projectId, id: 'photo1' }));
  const files = readMediaFiles(lead);
  lead.services.storage.setItemFault = 'reject';

  await expect(mergePhone(lead, technician)).rejects.toThrow(SAVE_FAILED_MESSAGE);

  expect(getRecords(lead)).toEqual(CREW_RECORDS);
  expect(readMediaFiles(lead)).toEqual(files);
});

test('a cancelled merge changes no record, also when it has no file to copy', async () => {
  await toggleTested(technician);
  const archive = await openBytes(lead, await shareFile(technician));
  const observer = { signal: AbortSignal.abort() };
  const merge = lead.store.dispatch(mergeArchive(archive, projectId, { observer }));
  await expect(merge).rejects.toThrow(CancelledError);
  expect(getRecords(lead)).toEqual(CREW_RECORDS);
});

test('a file with only newer times takes no snapshot, and its times decide a later merge', async () => {
  const other = await createCrewPhone('other');
  await toggleTested(other);
  await toggleTested(technician);
  await toggleTested(technician);

  expect((await mergePhone(lead, technician)).changeCount).toBe(0);
  await mergePhone(lead, other);

  expect(findDrop(lead, 'drop1')?.tested).toBe(false);
  expect(await listSnapshotFiles(lead.services.fileSystem)).toEqual([]);
});

test('hasMergeChanges is true for a file until it is merged', async () => {
  await toggleTested(technician);
  const file = await shareFile(technician);
  const archive = await openBytes(lead, file);
  expect(hasMergeChanges(getRecords(lead), archive, projectId)).toBe(true);
  await mergeFile(lead, file);
  expect(hasMergeChanges(getRecords(lead), archive, projectId)).toBe(false);
});

test('the name and client merge, and the group and archived state stay this phone’s', async () => {
  const { group } = await technician.store.dispatch(createGroup('Schools'));
  const values = { name: 'Annex', client: 'District' };
  await technician.store.dispatch(updateProject(projectId, { ...values, groupId: group.id }));
  await technician.store.dispatch(setProjectArchived(projectId, true));
  await mergePhone(lead, technician);
  expect(getRecords(lead)).toMatchObject({
    groups: [],
    projects: [{ ...values, groupId: null, archived: false }],
  });
});

test('an archived project refuses a merge', async () => {
  await lead.store.dispatch(setProjectArchived(projectId, true));
  await expect(mergePhone(lead, technician)).rejects.toThrow('is archived. Unarchive it');
});

test.each([
  ['another project', 'Annex', 'This file holds “Annex”, not “Main Office”.'],
  ['a separate project of the same name', 'Main Office', 'created separately or added as a copy'],
])('a file of %s is refused with the cause', async (_title, name, message) => {
  const records = buildTestRecords({ projects: [buildTestProject({ id: 'other', name })] });
  await expect(mergeFile(lead, await createBackupBytes(records))).rejects.toThrow(message);
});

test('a merge past the drop limit is refused with the numbers', async () => {
  const records = buildTestRecords({ drops: buildTestDrops(MAX_DROPS_PER_PROJECT - 1) });
  const fullPhone = await createCrewPhone('full', 0, records);
  await expect(mergePhone(fullPhone, technician)).rejects.toThrow(
    'This one has 19,999, and 3 more would make 20,002.',
  );
});

test('a file whose new photo uses the image path of a photo on this phone is refused', async () => {
  const item = { ...buildTestMediaItem({ id: 'photo1' }), id: 'photo2' };
  const file = await createBackupBytes(buildTestRecords({ mediaItems: [item] }));
  await expect(mergeFile(lead, file)).rejects.toThrow('share one image');
});
