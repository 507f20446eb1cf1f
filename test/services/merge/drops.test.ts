import { undoEdit } from '../../../contexts/store/commit';
import { deleteDrops, toggleStage } from '../../../contexts/store/dropThunks';
import { createDrop, updateDrop } from '../../../contexts/store/editorThunks';
import { getDuplicateIds } from '../../../services/drops/duplicates';
import { describeMerge } from '../../../services/merge/mergeSummary';
import { DEFAULT_DROP_VALUES } from '../../../services/models/factories';
import type { TestPhone } from '../../support/archives';
import { TEST_PROJECT_ID as projectId } from '../../support/builders';
import {
  createCrewPhone,
  exchangeFiles,
  findDrop,
  getContents,
  mergeFile,
  mergePhone,
  MINUTE_MS,
  shareFile,
} from '../../support/crew';
import { addImage } from '../../support/crewEdits';

let early: TestPhone;
let late: TestPhone;

beforeEach(async () => {
  early = await createCrewPhone('early');
  late = await createCrewPhone('late', MINUTE_MS);
});

const setNotes = (phone: TestPhone, notes: string) =>
  phone.store.dispatch(updateDrop(projectId, 'drop1', { notes }));
const toggleTested = (phone: TestPhone) =>
  phone.store.dispatch(toggleStage(projectId, 'drop1', 'tested'));
const deleteDrop = (phone: TestPhone) =>
  phone.store.dispatch(deleteDrops(projectId, new Set(['drop1'])));

describe('fields', () => {
  test('a stage from one phone and a note from another both survive', async () => {
    await toggleTested(early);
    await setNotes(late, 'No box');
    await mergePhone(late, early);
    expect(findDrop(late, 'drop1')).toMatchObject({
      tested: true,
      stageCompletedAt: { tested: early.services.clock.now().toISOString() },
      notes: 'No box',
    });
  });

  test('a cleared stage loses its date, and is listed', async () => {
    await toggleTested(early);
    await mergePhone(late, early);
    await toggleTested(late);
    const summary = await mergePhone(early, late);
    expect(findDrop(early, 'drop1')?.stageCompletedAt).toEqual({});
    expect(summary.clearedFlags).toEqual([{ subject: 'C-001', detail: 'Tested cleared' }]);
  });

  test('the size comes with the newer cable IDs', async () => {
    await early.store.dispatch(updateDrop(projectId, 'drop1', { cableIds: ['A', 'B', 'C'] }));
    await late.store.dispatch(updateDrop(projectId, 'drop1', { cableIds: ['X', 'Y'] }));
    await mergePhone(early, late);
    expect(findDrop(early, 'drop1')).toMatchObject({ size: 2, cableIds: ['X', 'Y'] });
  });

  test('both phones choose the same value when the times are equal', async () => {
    early.services.clock.advanceTime(MINUTE_MS);
    await setNotes(early, 'Blocked');
    await setNotes(late, 'No box');
    await exchangeFiles(early, late);
    expect([early, late].map((phone) => findDrop(phone, 'drop1')?.notes)).toEqual([
      'No box',
      'No box',
    ]);
  });

  test('a phone with a slow clock wins over the value that it had seen', async () => {
    await toggleTested(late);
    await mergePhone(early, late);
    await toggleTested(early);
    await mergePhone(late, early);
    expect(findDrop(late, 'drop1')?.tested).toBe(false);
  });

  test('an Undo wins over the change that another phone already has', async () => {
    await toggleTested(early);
    await mergePhone(late, early);
    await early.store.dispatch(undoEdit(early.store.getState().undoEntry!));
    await mergePhone(late, early);
    expect(findDrop(late, 'drop1')?.tested).toBe(false);
  });

  test('drops created separately with one cable ID are both kept, as duplicates', async () => {
    const values = { ...DEFAULT_DROP_VALUES, cableIds: ['N-1'] };
    for (const { store } of [early, late]) await store.dispatch(createDrop(projectId, values));
    const summary = await mergePhone(early, late);
    expect(getDuplicateIds(getContents(early).drops)).toEqual(new Set(['early1', 'late1']));
    expect(summary.newDuplicateCount).toBe(2);
  });
});

describe('deletions', () => {
  test('a deleted drop does not return with a file that has an earlier edit', async () => {
    await toggleTested(early);
    await deleteDrop(late);
    await exchangeFiles(early, late);
    expect([early, late].map((phone) => findDrop(phone, 'drop1'))).toEqual([undefined, undefined]);
  });

  test('a later edit brings the drop back with the edits made before its deletion', async () => {
    await setNotes(early, 'No box');
    await deleteDrop(early);
    await toggleTested(late);
    const summary = await mergePhone(early, late);
    expect(findDrop(early, 'drop1')).toMatchObject({ tested: true, notes: 'No box' });
    expect(describeMerge(summary)).toBe('1 brought back');
  });

  test('a deletion on a slow clock wins over the edit that it had seen', async () => {
    await toggleTested(late);
    await mergePhone(early, late);
    await deleteDrop(early);
    await mergePhone(late, early);
    expect(findDrop(late, 'drop1')).toBeUndefined();
  });
});

describe('notes', () => {
  beforeEach(() => setNotes(early, 'No box'));

  test('Keep both spreads to the other phone, even from a slow clock', async () => {
    await setNotes(late, 'Blocked');
    await mergeFile(early, await shareFile(late), ['drop1']);
    const summary = await mergePhone(late, early);
    expect(findDrop(late, 'drop1')?.notes).toBe('No box\nBlocked');
    expect(summary.replacedNotes).toEqual([]);
  });

  test.each([
    ['lines that both have once', 'Door\nNo box', 'Door\nBlocked', 'Door\nNo box\nBlocked'],
    ['this phone’s note when the file removes it', 'No box', '', 'No box'],
    [
      '2,000 characters',
      'a'.repeat(1000),
      'b'.repeat(999),
      `${'a'.repeat(1000)}\n${'b'.repeat(999)}`,
    ],
    ['the newer note when both do not fit', 'a'.repeat(1000), 'b'.repeat(1000), 'b'.repeat(1000)],
  ])('Keep both keeps %s', async (_title, phoneNotes, fileNotes, expectedNotes) => {
    await setNotes(early, phoneNotes);
    await setNotes(late, 'Draft');
    await setNotes(late, fileNotes);
    await mergeFile(early, await shareFile(late), ['drop1']);
    expect(findDrop(early, 'drop1')?.notes).toBe(expectedNotes);
  });
});

test('the summary counts each kind of change in the user’s words', async () => {
  for (const dropId of ['drop1', 'drop2']) {
    await late.store.dispatch(toggleStage(projectId, dropId, 'terminated'));
  }
  await toggleTested(late);
  await late.store.dispatch(createDrop(projectId, { ...DEFAULT_DROP_VALUES, cableIds: ['N-1'] }));
  await late.store.dispatch(addImage(late, 'photo', ['drop1']));
  await late.store.dispatch(deleteDrops(projectId, new Set(['drop3'])));
  expect(describeMerge(await mergePhone(early, late))).toBe(
    '2 terminated, 1 tested, 1 new drop, 1 photo, 1 deleted',
  );
});
