import type { DropIdentity } from '../../../services/drops/duplicates';
import {
  describeConflicts,
  findCableConflicts,
  indexScopeDrops,
} from '../../../services/editor/cableConflicts';
import type { Drop } from '../../../services/models/entities';
import { buildTestDrop, buildTestDropType, buildTestIdf } from '../../support/builders';

function findConflicts(drops: Drop[], values: Partial<DropIdentity>, storedDrop?: Drop) {
  const identity = { ...buildTestDrop(), ...storedDrop, ...values };
  return findCableConflicts(indexScopeDrops(drops, identity, storedDrop?.id), identity, storedDrop);
}

describe('findCableConflicts', () => {
  const otherDrop = buildTestDrop({ cableIds: ['A1'] });

  test('finds an ID that differs in case and spaces, among drops with no IDF and no type', () => {
    expect(findConflicts([otherDrop], { cableIds: ['B1', ' a1 '] })).toEqual([
      { index: 1, cableId: 'a1', otherDrop, isIntroduced: true },
    ]);
  });

  test.each<[string, Partial<DropIdentity>]>([
    ['another IDF', { cableIds: ['A1'], idfId: 'idf2' }],
    ['another type', { cableIds: ['A1'], dropTypeId: 'camera' }],
    ['other padding', { cableIds: ['A01'] }],
    ['blank IDs', { cableIds: ['', ' '] }],
  ])('finds none with %s', (_, values) => {
    expect(findConflicts([otherDrop], values)).toEqual([]);
  });

  test('finds an ID that repeats inside the drop', () => {
    expect(findConflicts([], { cableIds: ['B1', 'b1'] })).toMatchObject([
      { index: 1, otherDrop: null, isIntroduced: true },
    ]);
  });

  test('does not compare a drop with its stored version', () => {
    expect(findConflicts([otherDrop], {}, otherDrop)).toEqual([]);
  });

  test('tells a stored conflict from a repetition that the edit adds', () => {
    const storedDrop = buildTestDrop({ cableIds: ['A1'] });
    const conflicts = findConflicts([otherDrop], { cableIds: ['A1', 'A1'] }, storedDrop);
    expect(conflicts.map((conflict) => conflict.isIntroduced)).toEqual([false, true]);
  });

  test('counts a conflict in the IDF that the drop moves to as introduced', () => {
    const storedDrop = buildTestDrop({ cableIds: ['A1'], idfId: 'idf2' });
    expect(findConflicts([otherDrop], { idfId: null }, storedDrop)).toMatchObject([
      { isIntroduced: true },
    ]);
  });
});

describe('describeConflicts', () => {
  const idfs = [buildTestIdf({ id: 'idf2', name: 'IDF-2' })];
  const dropTypes = [buildTestDropType({ id: 'camera', name: 'Camera' })];

  test.each<[Partial<Drop>, string]>([
    [
      { cableIds: ['A1'], idfId: 'idf2', dropTypeId: 'camera', location: 'Stair B' },
      'A1 is already used by the Camera drop at Stair B in IDF-2.',
    ],
    [{ cableIds: ['A1'] }, 'A1 is already used by another drop with no IDF.'],
    [
      { cableIds: ['A1', 'A2'], idfId: 'idf2' },
      'A1 and A2 are already used by the drop A1 · A2 in IDF-2.',
    ],
  ])('names the drop %j', (values, expectedText) => {
    const conflicts = findConflicts([buildTestDrop(values)], values);
    const messages = describeConflicts(conflicts, { idfs, dropTypes });
    expect(messages.map(({ subject, detail }) => `${subject} ${detail}`)).toEqual([expectedText]);
  });
});
