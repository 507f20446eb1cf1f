import { deleteDrops, moveDrops, toggleStage } from '../../../contexts/store/dropThunks';
import { deleteDropType, saveDropType } from '../../../contexts/store/dropTypeThunks';
import { createIdf, deleteIdf, renameIdf } from '../../../contexts/store/idfThunks';
import { sortIdfs } from '../../../services/drops/breakdown';
import type { MoveTarget } from '../../../services/drops/duplicates';
import { findById } from '../../../services/records/records';
import type { TestPhone } from '../../support/archives';
import { TEST_PROJECT_ID as projectId } from '../../support/builders';
import {
  createCrewPhone,
  exchangeFiles,
  findDrop,
  findTypeName,
  getContents,
  getRecords,
  mergePhone,
  MINUTE_MS,
} from '../../support/crew';

const MOVE_ALL = { skipsConflicts: false };
let early: TestPhone;
let late: TestPhone;

beforeEach(async () => {
  early = await createCrewPhone('early');
  late = await createCrewPhone('late', MINUTE_MS);
});

const moveDrop = (phone: TestPhone, dropId: string, target: MoveTarget) =>
  phone.store.dispatch(moveDrops(projectId, new Set([dropId]), target, MOVE_ALL));
const removeIdf = (phone: TestPhone, idfId: string) =>
  phone.store.dispatch(deleteIdf(projectId, idfId, { targetIdfId: null, ...MOVE_ALL }));
const listIdfNames = (phone: TestPhone) =>
  sortIdfs(getContents(phone).idfs).map(({ name }) => name);
const listTypeNames = (phone: TestPhone) => getRecords(phone).dropTypes.map(({ name }) => name);
const findIdfName = (phone: TestPhone, dropId: string) =>
  findById(getContents(phone).idfs, findDrop(phone, dropId)?.idfId ?? null)?.name;

describe('IDFs created separately under one name', () => {
  beforeEach(async () => {
    await early.store.dispatch(createIdf(projectId, 'IDF-3'));
    await late.store.dispatch(createIdf(projectId, 'idf-3'));
    await moveDrop(early, 'drop1', { idfId: 'early1' });
    await moveDrop(late, 'drop2', { idfId: 'late1' });
    await mergePhone(early, late);
  });

  test('become one, with the drops of both', () => {
    expect(listIdfNames(early)).toEqual(['IDF-1', 'IDF-2', 'IDF-3']);
    expect([findIdfName(early, 'drop1'), findIdfName(early, 'drop2')]).toEqual(['IDF-3', 'IDF-3']);
  });

  test('are no change to report on the phone whose IDF is the newer', async () => {
    const summary = await mergePhone(late, early);
    expect(summary.editedDrops.map(({ subject }) => subject)).toEqual(['C-001']);
    expect(summary.deletions).toEqual([]);
  });

  test('stay one when a phone that has merged them renames the IDF', async () => {
    await early.store.dispatch(renameIdf(projectId, 'early1', 'West'));
    await exchangeFiles(early, late);
    expect(listIdfNames(late)).toEqual(['IDF-1', 'IDF-2', 'West']);
    expect(findIdfName(late, 'drop2')).toBe('West');
  });

  test('separate, each with its drops, when a phone that has not merged renames its own', async () => {
    await late.store.dispatch(renameIdf(projectId, 'late1', 'IDF-4'));
    await mergePhone(early, late);
    expect([findIdfName(early, 'drop1'), findIdfName(early, 'drop2')]).toEqual(['IDF-3', 'IDF-4']);
  });

  test('are both deleted when a phone that has merged them deletes the IDF', async () => {
    await removeIdf(early, 'early1');
    await exchangeFiles(early, late);
    expect(listIdfNames(late)).toEqual(['IDF-1', 'IDF-2']);
  });
});

test('two IDFs renamed to one name become one, and the preview says so', async () => {
  await early.store.dispatch(renameIdf(projectId, 'idf1', 'MDF'));
  await late.store.dispatch(renameIdf(projectId, 'idf2', 'MDF'));
  const summary = await mergePhone(early, late);
  expect(listIdfNames(early)).toEqual(['MDF']);
  expect(summary.otherChanges).toEqual([
    { subject: 'MDF', detail: 'MDF and IDF-2 now have one name, and become one IDF' },
  ]);
});

test('a deleted IDF stays while another phone has a drop in it', async () => {
  await moveDrop(early, 'drop3', { idfId: 'idf2' });
  await removeIdf(late, 'idf2');
  await exchangeFiles(early, late);
  expect([findIdfName(early, 'drop3'), findIdfName(late, 'drop3')]).toEqual(['IDF-2', 'IDF-2']);
});

test('a deleted IDF without drops is deleted on the other phone', async () => {
  await removeIdf(early, 'idf2');
  const summary = await mergePhone(late, early);
  expect(listIdfNames(late)).toEqual(['IDF-1']);
  expect(summary.deletions).toEqual([{ subject: 'IDF-2', detail: 'IDF' }]);
});

test('types created separately under one name become one', async () => {
  await early.store.dispatch(saveDropType('Camera'));
  await late.store.dispatch(saveDropType('camera'));
  await moveDrop(late, 'drop3', { dropTypeId: 'late1' });
  await mergePhone(early, late);
  expect(listTypeNames(early)).toEqual(['Data', 'Camera']);
  expect(findTypeName(early, 'drop3')).toBe('Camera');
});

test('a renamed type goes to the project’s drops, and leaves the other phone’s own type', async () => {
  await early.store.dispatch(saveDropType('Cat6', 'data'));
  await exchangeFiles(early, late);
  expect([findTypeName(early, 'drop1'), findTypeName(late, 'drop1')]).toEqual(['Cat6', 'Cat6']);
  expect([listTypeNames(early), listTypeNames(late)]).toEqual([['Cat6'], ['Data', 'Cat6']]);
});

describe('a deleted type', () => {
  beforeEach(async () => {
    await early.store.dispatch(deleteDrops(projectId, new Set(['drop1'])));
    await early.store.dispatch(deleteDropType('data', { targetDropTypeId: null, ...MOVE_ALL }));
  });

  test('does not return for a deleted drop', async () => {
    await mergePhone(early, late);
    expect(listTypeNames(early)).toEqual([]);
  });

  test('returns with a drop that comes back', async () => {
    await late.store.dispatch(toggleStage(projectId, 'drop1', 'tested'));
    await mergePhone(early, late);
    expect(findTypeName(early, 'drop1')).toBe('Data');
  });
});
