import fc from 'fast-check';

import { isEmptyChangeSet } from '../../../services/records/changeSet';
import {
  buildTestDrop,
  buildTestDrops,
  buildTestDropType,
  buildTestIdf,
  buildTestRecords,
} from '../../support/builders';
import { importPullSheet } from '../../support/planImports';

const firstIdf = buildTestIdf({ name: 'IDF-1' });
const secondIdf = buildTestIdf({ name: 'IDF-2', sortOrder: 1 });
const drop = buildTestDrop({
  cableIds: ['A1'],
  idfId: firstIdf.id,
  location: 'Lobby',
  tested: true,
  notes: 'On site',
});
const records = buildTestRecords({ idfs: [firstIdf, secondIdf], drops: [drop] });

describe('new drops', () => {
  it('use the existing IDF and type of the same name in any case', () => {
    const dropType = buildTestDropType({ name: 'Camera' });
    const { drops, plan } = importPullSheet(
      buildTestRecords({ idfs: [firstIdf], dropTypes: [dropType] }),
      ['Jack,IDF,Type', 'B1,idf-1,CAMERA'],
    );

    expect(drops).toMatchObject([{ idfId: firstIdf.id, dropTypeId: dropType.id }]);
    expect(plan.newRecords).toMatchObject({ idfCount: 0, dropTypeCount: 0 });
  });

  it('are listed in the preview under the stored spelling of their IDF', () => {
    const { plan } = importPullSheet(records, ['Jack,IDF', 'B1,idf-1']);

    expect(plan.newRecords.dropItems).toEqual([{ subject: 'B1', detail: 'No type · IDF-1' }]);
  });

  it('put a new IDF after the existing ones', () => {
    expect(importPullSheet(records, ['Jack,IDF', 'B1,MDF']).idfs[2]).toMatchObject({
      name: 'MDF',
      sortOrder: 2,
    });
  });

  it('have no date on the stages that they arrive with', () => {
    const { drops } = importPullSheet(buildTestRecords(), ['Jack,Pulled', 'B1,3/9/2026']);

    expect(drops[0]?.roughPulled).toBe(true);
    expect(drops[0]?.stageCompletedAt).toEqual({});
  });

  it('are refused with the numbers past the project’s limit', () => {
    const fullRecords = buildTestRecords({ drops: buildTestDrops(20_000) });

    expect(() => importPullSheet(fullRecords, ['Jack', 'B1'])).toThrow('would make 20,001');
  });
});

describe('a revised sheet', () => {
  it('clears no stage, note or location', () => {
    expect(importPullSheet(records, ['Jack,Room,Tested,Notes', 'a1,,No,']).drops).toEqual([drop]);
  });

  it('applies a changed location', () => {
    const { drops, plan } = importPullSheet(records, ['Jack,Room', 'A1,Dock']);

    expect(drops).toEqual([{ ...drop, location: 'Dock' }]);
    expect(plan.locationChanges).toEqual([{ subject: 'A1', detail: 'Lobby → Dock' }]);
  });

  it('keeps the location when the user declines', () => {
    expect(
      importPullSheet(records, ['Jack,Room', 'A1,Dock'], { appliesLocations: false }).drops,
    ).toEqual([drop]);
  });

  it('only lists its further marks by default', () => {
    const { drops, plan } = importPullSheet(records, ['Jack,Pulled', 'A1,x']);

    expect(drops).toEqual([drop]);
    expect(plan.progressChanges).toEqual([{ subject: 'A1', detail: 'Rough pull' }]);
  });

  it('appends its marks and notes when the user accepts', () => {
    const { drops } = importPullSheet(records, ['Jack,Pulled,Notes', 'A1,x,Rev B'], {
      appliesProgress: true,
    });

    expect(drops).toEqual([{ ...drop, roughPulled: true, notes: 'On site\nRev B' }]);
  });

  it('lists the drops that it no longer has, and keeps them', () => {
    const { drops, plan } = importPullSheet(buildTestRecords({ drops: buildTestDrops(2) }), [
      'Jack',
      'C-001',
    ]);

    expect(drops).toHaveLength(2);
    expect(plan.missingDrops.map(({ subject }) => subject)).toEqual(['C-002']);
  });

  it('adds a further cable of an existing drop as its own drop, and reports it', () => {
    const { drops, plan } = importPullSheet(records, ['Jack', 'A1 / A2']);

    expect(drops.map(({ cableIds }) => cableIds)).toEqual([['A1'], ['A2']]);
    expect(plan.warnings).toHaveLength(1);
  });
});

describe('an ID that several drops have', () => {
  const otherDrop = buildTestDrop({ cableIds: ['A1'], idfId: secondIdf.id });
  const twoDropRecords = buildTestRecords({
    idfs: [firstIdf, secondIdf],
    drops: [drop, otherDrop],
  });

  it('is narrowed by the row’s IDF', () => {
    const { drops } = importPullSheet(twoDropRecords, ['Jack,IDF,Room', 'A1,IDF-2,Dock']);

    expect(drops.map(({ location }) => location)).toEqual(['Lobby', 'Dock']);
  });

  it('is reported and not applied when the row names no IDF', () => {
    const { drops, plan } = importPullSheet(twoDropRecords, ['Jack,Room', 'A1,Dock']);

    expect(drops).toEqual([drop, otherDrop]);
    expect(plan.warnings[0]?.message).toContain('2 drops have this ID');
  });
});

describe('an ID that exists only under another IDF', () => {
  const lines = ['Jack,IDF,Room', 'A1,IDF-2,Dock'];

  it('updates that drop when the user says it is the same', () => {
    expect(importPullSheet(records, lines, { elsewhereAnswer: 'same' }).drops).toEqual([
      { ...drop, location: 'Dock' },
    ]);
  });

  it('adds a drop when the user says it is new', () => {
    expect(importPullSheet(records, lines, { elsewhereAnswer: 'new' }).drops).toMatchObject([
      drop,
      { idfId: secondIdf.id },
    ]);
  });

  it('raises no question when another row is that drop', () => {
    const { drops, plan } = importPullSheet(records, [...lines, 'A1,IDF-1,Lobby']);

    expect(plan.elsewhereCables).toEqual([]);
    expect(drops).toHaveLength(2);
  });
});

it('changes nothing when any sheet is imported a second time', () => {
  const rowArbitrary = fc.tuple(
    fc.constantFrom('1A', '1B', '1a', '2', '3', '1A / 2', '3 / 1B', ''),
    fc.constantFrom('', 'MDF', 'mdf', 'IDF-1'),
    fc.constantFrom('', 'Data', 'Camera'),
    fc.constantFrom('', 'Lobby', 'Dock'),
    fc.constantFrom('', 'x'),
    fc.constantFrom('', 'Note one', 'Note two'),
  );
  const sheetArbitrary = fc
    .array(rowArbitrary, { minLength: 1, maxLength: 8 })
    .map((rows) => [
      'Jack,IDF,Type,Room,Pulled,Notes',
      '9,,,,,',
      ...rows.map((row) => row.join(',')),
    ]);
  const choicesArbitrary = fc.record({
    elsewhereAnswer: fc.constantFrom('same' as const, 'new' as const),
    appliesProgress: fc.boolean(),
  });

  fc.assert(
    fc.property(sheetArbitrary, sheetArbitrary, choicesArbitrary, (firstSheet, sheet, choices) => {
      const earlierRecords = importPullSheet(buildTestRecords(), firstSheet).records;
      const importedRecords = importPullSheet(earlierRecords, sheet, choices).records;

      expect(
        isEmptyChangeSet(importPullSheet(importedRecords, sheet, choices).plan.changeSet),
      ).toBe(true);
    }),
    { seed: 7, numRuns: 2000 },
  );
});
