import { formatCableIds, incrementCableId, sortByCableId } from '../../../services/drops/cableIds';
import { buildTestDrop } from '../../support/builders';

test.each([
  ['C-009', 'C-010'],
  ['C-999', 'C-1000'],
  ['1A-07B', '1A-08B'],
  ['9007199254740993', '9007199254740994'],
  ['LOBBY', null],
])('increments %s to %s', (cableId, expectedId) => {
  expect(incrementCableId(cableId)).toBe(expectedId);
});

test.each([
  [['C-001'], 'C-001'],
  [['C-001', 'C-002'], 'C-001 · C-002'],
  [['C-009', 'C-010', 'C-011'], 'C-009 – C-011'],
  [['C-001', 'C-002', 'C-004'], 'C-001 · C-002 · C-004'],
  [['A', 'B', 'C'], 'A · B · C'],
])('formats %j as %s', (cableIds, expectedText) => {
  expect(formatCableIds(cableIds)).toBe(expectedText);
});

test('sorts drops naturally by their first cable ID, then by the next', () => {
  const drops = [['C-10'], ['C-2', 'C-11'], ['C-2', 'C-3'], ['C-2']].map((cableIds) =>
    buildTestDrop({ cableIds }),
  );
  expect(sortByCableId(drops).map((drop) => drop.cableIds.join())).toEqual([
    'C-2',
    'C-2,C-3',
    'C-2,C-11',
    'C-10',
  ]);
});
