import fc from 'fast-check';

import { generateCableIdGroups, type BulkRange } from '../../../services/bulk/bulkRange';

const RANGE: BulkRange = {
  prefix: 'C-',
  start: '1',
  end: '2',
  padWidth: '3',
  size: 1,
  numbering: 'consecutive',
};

const generateGroups = (values: Partial<BulkRange>) =>
  generateCableIdGroups({ ...RANGE, ...values });

describe('generateCableIdGroups', () => {
  test.each<[string, Partial<BulkRange>, string[]]>([
    ['includes both ends', {}, ['C-001', 'C-002']],
    ['counts from 0 without a prefix', { prefix: '', start: '0', padWidth: '0' }, ['0', '1', '2']],
    ['keeps a long number whole', { start: '1000', end: '1000' }, ['C-1000']],
    ['reads spaces and leading zeros', { start: ' 002 ', padWidth: '' }, ['C-2']],
    ['keeps a space between prefix and number', { prefix: ' AP ', end: '1' }, ['AP 001']],
    ['leaves the remainder to the last drop', { end: '3', size: 2 }, ['C-001 C-002', 'C-003']],
    [
      'gives each drop a number and each cable a letter',
      { prefix: '', start: '214', end: '215', size: 2, numbering: 'lettered' },
      ['214A 214B', '215A 215B'],
    ],
  ])('%s', (_, values, expectedGroups) => {
    expect(generateGroups(values).map((cableIds) => cableIds.join(' '))).toEqual(expectedGroups);
  });

  test.each<[Partial<BulkRange>, string]>([
    [{ start: '' }, 'Enter the first number in From'],
    [{ start: '-1' }, 'From must be a whole number, 0 or higher'],
    [{ end: '2.5' }, 'To must be a whole number, 0 or higher'],
    [{ end: '1e3' }, 'To must be a whole number, 0 or higher'],
    [{ end: '9'.repeat(16) }, 'To can have at most 15 digits'],
    [{ start: '5' }, 'To must be 5 or higher'],
    [{ padWidth: '7' }, 'Digits must be from 0 to 6'],
    [{ end: '2001' }, 'This range has 2,001 cables. Create at most 2,000 at a time.'],
    [{ end: '9'.repeat(15) }, 'This range has 999,999,999,999,999 cables.'],
    [{ end: '501', size: 4, numbering: 'lettered' }, 'This range has 2,004 cables.'],
    [{ prefix: 'P'.repeat(27), end: '1000' }, 'The last cable ID would have 31 characters.'],
    [{ prefix: 'P'.repeat(27), numbering: 'lettered' }, 'would have 31 characters.'],
  ])('refuses %j', (values, expectedMessage) => {
    expect(() => generateGroups(values)).toThrow(expectedMessage);
  });

  test('accepts 2,000 cables of 30 characters', () => {
    expect(generateGroups({ prefix: 'P'.repeat(26), end: '2000' })).toHaveLength(2000);
  });

  test('uses each number of any range once, in order, and fills every drop but the last', () => {
    const property = fc.property(
      fc.nat(100_000),
      fc.integer({ min: 1, max: 200 }),
      fc.integer({ min: 1, max: 4 }),
      (start, count, size) => {
        const end = start + count - 1;
        const groups = generateGroups({ prefix: '', start: `${start}`, end: `${end}`, size });
        const expectedNumbers = Array.from({ length: count }, (_, index) => start + index);
        expect(groups.flat().map(Number)).toEqual(expectedNumbers);
        expect(groups.slice(0, -1).filter((cableIds) => cableIds.length !== size)).toEqual([]);
      },
    );
    fc.assert(property, { seed: 1 });
  });
});
