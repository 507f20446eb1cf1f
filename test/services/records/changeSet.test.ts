import { applyChangeSet, isEmptyChangeSet } from '../../../services/records/changeSet';
import { getProjectContents } from '../../../services/records/records';
import {
  buildTestDrop,
  buildTestProject,
  buildTestRecords,
  TEST_PROJECT_ID,
} from '../../support/builders';

const firstDrop = buildTestDrop();
const secondDrop = buildTestDrop({ cableIds: ['C-002'] });
const otherProject = buildTestProject({ id: 'other' });
const otherDrop = buildTestDrop({ projectId: otherProject.id });
const records = buildTestRecords({
  projects: [buildTestProject(), otherProject],
  drops: [firstDrop, secondDrop, otherDrop],
});
const editedDrop = { ...firstDrop, tested: true };

test('replaces a record at its index and appends a new one', () => {
  const newDrop = buildTestDrop({ cableIds: ['C-003'] });
  const nextRecords = applyChangeSet(records, { drops: { put: [newDrop, editedDrop] } });
  expect(getProjectContents(nextRecords, TEST_PROJECT_ID).drops).toEqual([
    editedDrop,
    secondDrop,
    newDrop,
  ]);
});

test('removes each record from its own project', () => {
  const nextRecords = applyChangeSet(records, { drops: { remove: [firstDrop, otherDrop] } });
  expect(getProjectContents(nextRecords, TEST_PROJECT_ID).drops).toEqual([secondDrop]);
  expect(getProjectContents(nextRecords, otherProject.id).drops).toEqual([]);
});

test('keeps the identity of everything that did not change', () => {
  const nextRecords = applyChangeSet(records, { drops: { put: [editedDrop] } });
  expect(nextRecords.projects).toBe(records.projects);
  expect(nextRecords.contents[otherProject.id]).toBe(records.contents[otherProject.id]);
  expect(getProjectContents(nextRecords, TEST_PROJECT_ID).drops[1]).toBe(secondDrop);
});

test('does not mutate the given records', () => {
  const initialJson = JSON.stringify(records);
  applyChangeSet(records, { drops: { put: [editedDrop] }, projects: { remove: [otherProject] } });
  expect(JSON.stringify(records)).toBe(initialJson);
});

test('removes the contents of a removed project', () => {
  const nextRecords = applyChangeSet(records, { projects: { remove: [otherProject] } });
  expect(Object.keys(nextRecords.contents)).toEqual([TEST_PROJECT_ID]);
});

test('a change set is empty only when it puts and removes no record', () => {
  expect(isEmptyChangeSet({ drops: { put: [] }, idfs: {} })).toBe(true);
  expect(isEmptyChangeSet({ drops: { put: [], remove: [firstDrop] } })).toBe(false);
});
