import {
  applyChangeSet,
  isEmptyChangeSet,
  type ChangeSet,
} from '../../../services/records/changeSet';
import { getProjectContents } from '../../../services/records/records';
import { stampChangeSet } from '../../../services/records/stampChangeSet';
import {
  buildTestDrop,
  buildTestIdf,
  buildTestMediaItem,
  buildTestProject,
  buildTestRecords,
  TEST_PROJECT_ID,
} from '../../support/builders';

const NOW = '2026-03-10T15:00:00.000Z';
const JUST_AFTER_NOW = '2026-03-10T15:00:00.001Z';

const project = buildTestProject();
const idf = buildTestIdf();
const drop = buildTestDrop({ idfId: idf.id });
const photo = buildTestMediaItem();
const initialRecords = buildTestRecords({ idfs: [idf], drops: [drop], mediaItems: [photo] });

/** Stamps and applies each of `changeSets` at `NOW`. */
function applyEdits(...changeSets: ChangeSet[]) {
  const records = changeSets.reduce(
    (previous, changeSet) => applyChangeSet(previous, stampChangeSet(previous, changeSet, NOW)),
    initialRecords,
  );
  return { projects: records.projects, ...getProjectContents(records, TEST_PROJECT_ID) };
}

test('dates the record and only its changed fields', () => {
  const { drops } = applyEdits({ drops: { put: [{ ...drop, tested: true, location: 'Room 4' }] } });
  expect(drops[0]?.updatedAt).toBe(NOW);
  expect(drops[0]?.fieldUpdatedAt).toEqual({ tested: NOW, location: NOW });
});

test('omits records that equal the stored ones', () => {
  const changeSet = {
    projects: { put: [{ ...project }] },
    idfs: { put: [{ ...idf }] },
    drops: { put: [{ ...drop, cableIds: [...drop.cableIds] }] },
    mediaItems: { put: [{ ...photo }] },
  };
  expect(isEmptyChangeSet(stampChangeSet(initialRecords, changeSet, NOW))).toBe(true);
});

test('stores a new record as it was built', () => {
  const newDrop = buildTestDrop({ cableIds: ['C-002'] });
  expect(applyEdits({ drops: { put: [newDrop] } }).drops[1]).toBe(newDrop);
});

test('dates a change after the one it replaces when the clock has not advanced', () => {
  const { drops } = applyEdits(
    { drops: { put: [{ ...drop, tested: true }] } },
    { drops: { put: [drop] } },
  );
  expect(drops[0]?.fieldUpdatedAt).toEqual({ tested: JUST_AFTER_NOW });
});

test('dates a stage again when only its date changes', () => {
  const testedDrop = { ...drop, tested: true };
  const { drops } = applyEdits(
    { drops: { put: [testedDrop] } },
    { drops: { put: [{ ...testedDrop, stageCompletedAt: { tested: NOW } }] } },
  );
  expect(drops[0]?.fieldUpdatedAt).toEqual({ tested: JUST_AFTER_NOW });
});

test('does not update the drops of a renamed IDF', () => {
  const { drops, idfs } = applyEdits({ idfs: { put: [{ ...idf, name: 'MDF' }] } });
  expect(idfs[0]?.fieldUpdatedAt).toEqual({ name: NOW });
  expect(drops[0]).toBe(drop);
});

test('stores an archived project without dating a field', () => {
  const { projects } = applyEdits({ projects: { put: [{ ...project, archived: true }] } });
  expect(projects).toEqual([{ ...project, archived: true, updatedAt: NOW }]);
});

test('writes a tombstone for each deleted drop, IDF and media item', () => {
  const { tombstones } = applyEdits({
    drops: { remove: [drop] },
    idfs: { remove: [idf] },
    mediaItems: { remove: [photo] },
  });
  expect(tombstones).toMatchObject([
    { id: drop.id, collection: 'drops', record: drop, deletedAt: NOW },
    { id: idf.id, collection: 'idfs', record: idf, deletedAt: NOW },
    { id: photo.id, collection: 'mediaItems', record: photo, deletedAt: NOW },
  ]);
});

test('removes the tombstone of a restored record, and dates it after the deletion', () => {
  const { drops, tombstones } = applyEdits(
    { drops: { remove: [drop] } },
    { drops: { put: [drop] } },
  );
  expect(tombstones).toEqual([]);
  expect(drops[0]?.fieldUpdatedAt).toEqual({ exists: JUST_AFTER_NOW });
});

describe('photo links', () => {
  const linkPhoto = { mediaItems: { put: [{ ...photo, dropIds: [drop.id] }] } };

  test('dates a new link and updates its drop', () => {
    const { drops, mediaItems } = applyEdits(linkPhoto);
    expect(mediaItems[0]?.linkUpdatedAt).toEqual({ [drop.id]: NOW });
    expect(drops[0]?.updatedAt).toBe(NOW);
  });

  test('dates a removed link after its creation', () => {
    const { mediaItems } = applyEdits(linkPhoto, { mediaItems: { put: [photo] } });
    expect(mediaItems[0]).toMatchObject({
      dropIds: [],
      linkUpdatedAt: { [drop.id]: JUST_AFTER_NOW },
    });
  });

  test('keeps the edit of a drop that is linked in the same change', () => {
    const { drops } = applyEdits({ ...linkPhoto, drops: { put: [{ ...drop, tested: true }] } });
    expect(drops).toMatchObject([{ tested: true }]);
  });

  test('does not restore a drop that is unlinked and deleted in the same change', () => {
    const { drops } = applyEdits(linkPhoto, {
      mediaItems: { put: [photo] },
      drops: { remove: [drop] },
    });
    expect(drops).toEqual([]);
  });
});
