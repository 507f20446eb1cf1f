import { getInitialBulkInput } from '../../../services/bulk/bulkDefaults';
import { EMPTY_CONTENTS } from '../../../services/records/records';
import { buildTestDrop } from '../../support/builders';

describe('getInitialBulkInput', () => {
  test('starts at 1 with consecutive numbering in an empty project', () => {
    expect(getInitialBulkInput(EMPTY_CONTENTS)).toMatchObject({
      prefix: '',
      start: '1',
      end: '',
      size: 1,
      numbering: 'consecutive',
    });
  });

  test.each([
    ['3A-048', { prefix: '3A-', start: '49', padWidth: '3' }],
    ['D9', { prefix: 'D', start: '10', padWidth: '2' }],
    ['214A', { prefix: '', start: '215', padWidth: '3' }],
    ['Lobby', { prefix: '', start: '1', padWidth: '3' }],
  ])('continues after %s', (cableId, expectedRange) => {
    const drops = [buildTestDrop({ cableIds: [cableId] })];
    expect(getInitialBulkInput({ ...EMPTY_CONTENTS, drops })).toMatchObject(expectedRange);
  });
});
