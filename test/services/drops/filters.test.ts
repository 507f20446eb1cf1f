import { NO_FILTERS, removeDeletedIds, toggleStatus } from '../../../services/drops/filters';
import { buildTestIdf } from '../../support/builders';

test.each([
  ['complete', 'incomplete'],
  ['incomplete', 'complete'],
] as const)('choosing %s clears %s and keeps the other statuses', (status, oppositeStatus) => {
  const filters = toggleStatus({ ...NO_FILTERS, statuses: ['notes', oppositeStatus] }, status);
  expect(filters.statuses).toEqual(['notes', status]);
});

test('choosing an active status clears it', () => {
  expect(toggleStatus({ ...NO_FILTERS, statuses: ['notes'] }, 'notes')).toEqual(NO_FILTERS);
});

test('a deleted IDF or type leaves the filters, and No IDF stays', () => {
  const filters = { ...NO_FILTERS, idfIds: ['idf1', 'deleted', null], dropTypeIds: ['deleted'] };
  expect(removeDeletedIds(filters, [buildTestIdf({ id: 'idf1' })], [])).toEqual({
    ...NO_FILTERS,
    idfIds: ['idf1', null],
  });
});
