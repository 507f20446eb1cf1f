import { getNewDropValues } from '../../../services/editor/newDropValues';
import type { Drop, Template } from '../../../services/models/entities';
import { NO_STAGES } from '../../../services/models/factories';
import { EMPTY_CONTENTS } from '../../../services/records/records';
import { buildTestDrop, buildTestIdf, buildTestTemplate } from '../../support/builders';

const EARLIER_TIME = '2026-01-01T00:00:00.000Z';

const getValues = (drops: Drop[], template?: Template) =>
  getNewDropValues({ ...EMPTY_CONTENTS, drops }, template);

describe('getNewDropValues', () => {
  test('starts as a blank single drop in an empty project', () => {
    expect(getValues([])).toMatchObject({ cableIds: [''], idfId: null, dropTypeId: null });
  });

  test.each([
    [['idf1'], 'idf1'],
    [['idf1', 'idf2'], null],
  ])('puts the first drop of a project with the IDFs %j in %s', (idfIds, expectedIdfId) => {
    const idfs = idfIds.map((id) => buildTestIdf({ id }));
    expect(getNewDropValues({ ...EMPTY_CONTENTS, idfs }).idfId).toBe(expectedIdfId);
  });

  test('takes the IDF, type and size of the newest drop, but not its location or stages', () => {
    const drop = buildTestDrop({
      cableIds: ['C-008', 'C-009'],
      idfId: 'idf1',
      dropTypeId: 'data',
      location: 'Room 4',
      tested: true,
    });
    expect(getValues([drop])).toMatchObject({
      cableIds: ['C-010', 'C-011'],
      idfId: 'idf1',
      dropTypeId: 'data',
      location: '',
      tested: false,
    });
  });

  test('ignores an older drop that Undo appended', () => {
    const restoredDrop = buildTestDrop({ cableIds: ['A1'], createdAt: EARLIER_TIME });
    const drops = [buildTestDrop({ cableIds: ['B7'] }), restoredDrop];
    expect(getValues(drops).cableIds).toEqual(['B8']);
  });

  test.each([
    [['C-099'], ['C-100']],
    [['9'], ['10']],
    [['1A-004'], ['1A-005']],
    [['7-WAP'], ['8-WAP']],
    [
      ['214A', '214B'],
      ['215A', '215B'],
    ],
    [
      ['Lobby', 'Hall'],
      ['', ''],
    ],
  ])('follows %j with %j', (cableIds, expectedIds) => {
    expect(getValues([buildTestDrop({ cableIds })]).cableIds).toEqual(expectedIds);
  });

  test('skips IDs that the IDF uses, in any case and for any type', () => {
    const drops = [
      buildTestDrop({ cableIds: ['c-4'], dropTypeId: 'camera' }),
      buildTestDrop({ cableIds: ['C-1', 'C-2'] }),
    ];
    expect(getValues(drops).cableIds).toEqual(['C-5', 'C-6']);
  });

  test('does not skip an ID that only another IDF uses', () => {
    const drops = [
      buildTestDrop({ cableIds: ['C-2'], idfId: 'idf2' }),
      buildTestDrop({ cableIds: ['C-1'], idfId: 'idf1' }),
    ];
    expect(getValues(drops).cableIds).toEqual(['C-2']);
  });

  test("takes the size, type and stages of a template, also the template's absent type", () => {
    const template = buildTestTemplate({ defaultFlags: { ...NO_STAGES, roughPulled: true } });
    const drop = buildTestDrop({ idfId: 'idf1', dropTypeId: 'data' });
    expect(getValues([drop], template)).toMatchObject({
      cableIds: ['C-002', 'C-003'],
      idfId: 'idf1',
      dropTypeId: null,
      roughPulled: true,
    });
  });
});
