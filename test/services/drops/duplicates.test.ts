import { findDuplicateDropIds, findMoveConflicts } from '../../../services/drops/duplicates';
import type { Drop } from '../../../services/models/entities';
import { buildTestDrop } from '../../support/builders';

const buildDrop = (values: Partial<Drop> = {}) => buildTestDrop({ cableIds: ['A1'], ...values });

describe('findDuplicateDropIds', () => {
  test.each([
    ['is the same with no IDF and no type', ['A1']],
    ['differs only in case and spaces', [' a1 ']],
    ['is the second cable of the other', ['B7', 'A1']],
  ])('marks both drops when an ID %s', (_, cableIds) => {
    const drops = [buildDrop({ id: 'first' }), buildDrop({ id: 'second', cableIds })];
    expect(findDuplicateDropIds(drops)).toEqual(new Set(['first', 'second']));
  });

  test.each([
    ['IDFs', { idfId: 'mdf' }],
    ['types', { dropTypeId: 'voice' }],
    ['leading zeros', { cableIds: ['A01'] }],
  ])('marks no drop when the %s differ', (_, values) => {
    expect(findDuplicateDropIds([buildDrop(), buildDrop(values)]).size).toBe(0);
  });

  test('marks a drop that repeats one of its own IDs', () => {
    expect(findDuplicateDropIds([buildDrop({ id: 'only', cableIds: ['A1', 'a1'] })])).toEqual(
      new Set(['only']),
    );
  });
});

describe('findMoveConflicts', () => {
  const target = { idfId: 'mdf' };

  test('returns a drop whose ID is in use at the target', () => {
    const movedDrops = [buildDrop(), buildDrop({ cableIds: ['A2'] })];
    expect(findMoveConflicts([buildDrop(target), ...movedDrops], movedDrops, target)).toEqual([
      movedDrops[0],
    ]);
  });

  test('returns only the later of two moved drops that share an ID', () => {
    const drops = [buildDrop({ idfId: 'east' }), buildDrop({ idfId: 'west' })];
    expect(findMoveConflicts(drops, drops, target)).toEqual([drops[1]]);
  });

  test('does not return a drop that is already at the target', () => {
    const drops = [buildDrop(target)];
    expect(findMoveConflicts(drops, drops, target)).toEqual([]);
  });
});
