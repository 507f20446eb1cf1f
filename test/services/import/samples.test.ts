import { importWithDefaults } from '../../../dev/scripts/importWithDefaults';
import expectedResults from '../../fixtures/import/expected.json';
import { readImportFixture } from '../../support/importFiles';

const { 'no-header.csv': _noHeader, ...pullSheets } = expectedResults;

describe('the sample pull sheets', () => {
  it.each(Object.entries(pullSheets))('%s gives its expected drops', async (name, expected) => {
    const { drops, warnings } = await importWithDefaults(readImportFixture(name));

    expect({ drops, warningRowNumbers: warnings.map(({ rowNumber }) => rowNumber) }).toEqual(
      expected,
    );
  });

  it('asks for the columns of a sheet without a header', async () => {
    await expect(importWithDefaults(readImportFixture('no-header.csv'))).rejects.toThrow(
      'Choose the column that holds the cable IDs.',
    );
  });
});
