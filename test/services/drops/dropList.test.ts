import fc from 'fast-check';

import {
  createStableQuery,
  queryDrops,
  type DropQuery,
  type DropSource,
} from '../../../services/drops/dropList';
import { NO_FILTERS, type DropFilters } from '../../../services/drops/filters';
import { STAGES, type Drop } from '../../../services/models/entities';
import {
  buildTestDrop,
  buildTestDrops,
  buildTestDropType,
  buildTestIdf,
} from '../../support/builders';

const ALL_STAGES = { roughPulled: true, terminated: true, tested: true, patched: true };
const idfs = [
  buildTestIdf({ id: 'idf1', name: 'IDF-1', sortOrder: 10 }),
  buildTestIdf({ id: 'mdf', name: 'MDF', sortOrder: 2 }),
];
const dropTypes = [buildTestDropType({ id: 'camera', name: 'Camera' })];

const buildSource = (drops: readonly Drop[]): DropSource => ({ drops, idfs, dropTypes });
const buildDrop = (cableId: string, values: Partial<Drop> = {}) =>
  buildTestDrop({ cableIds: [cableId], ...values });
const getCableIds = (drops: readonly Drop[]) => drops.map((drop) => drop.cableIds[0]);

function buildQuery(values: Partial<DropQuery> = {}): DropQuery {
  return { searchText: '', filters: NO_FILTERS, sort: 'cableId', ...values };
}

function listCableIds(drops: Drop[], values?: Partial<DropQuery>) {
  return getCableIds(queryDrops(buildSource(drops), buildQuery(values)));
}

function changeDrop(drops: readonly Drop[], index: number, values: Partial<Drop>): Drop[] {
  return drops.map((drop, dropIndex) => (dropIndex === index ? { ...drop, ...values } : drop));
}

describe('filters', () => {
  const drops = [
    buildDrop('A', { idfId: 'idf1', dropTypeId: 'camera' }),
    buildDrop('B', { idfId: 'mdf', roughPulled: true, attention: true }),
    buildDrop('C', { idfId: 'idf1', roughPulled: true, terminated: true, notes: 'Tight bend' }),
    buildDrop('D', { ...ALL_STAGES, attention: true, notes: ' ' }),
    buildDrop('E', { completeOverride: true }),
    buildDrop('e', { patched: true }),
  ];

  test.each<[Partial<DropFilters>, string]>([
    [{}, 'ABCDEe'],
    [{ statuses: ['complete'] }, 'DE'],
    [{ statuses: ['incomplete'] }, 'ABCe'],
    [{ statuses: ['terminated'] }, 'CD'],
    [{ statuses: ['roughOnly'] }, 'B'],
    [{ statuses: ['patched'] }, 'De'],
    [{ statuses: ['attention'] }, 'BD'],
    [{ statuses: ['notes'] }, 'C'],
    [{ statuses: ['duplicates'] }, 'Ee'],
    [{ statuses: ['attention', 'complete'] }, 'D'],
    [{ idfIds: ['idf1', 'mdf'] }, 'ABC'],
    [{ idfIds: [null] }, 'DEe'],
    [{ dropTypeIds: ['camera'] }, 'A'],
    [{ dropTypeIds: [null], idfIds: ['idf1'] }, 'C'],
    [{ todoStage: 'roughPulled' }, 'Ae'],
    [{ todoStage: 'terminated' }, 'ABe'],
    [{ todoStage: 'tested' }, 'ABCe'],
    [{ todoStage: 'patched' }, 'ABC'],
  ])('%j lists the drops %s', (filters, expectedIds) => {
    expect(listCableIds(drops, { filters: { ...NO_FILTERS, ...filters } }).join('')).toBe(
      expectedIds,
    );
  });
});

describe('search', () => {
  const drops = [
    buildTestDrop({ cableIds: ['A-1', 'A-2', 'A-3'], location: 'Room 204' }),
    buildDrop('B.1', { dropTypeId: 'camera', attention: true }),
    buildDrop('C-1', { notes: 'Behind the CAMERA (north)' }),
  ];

  test.each([
    ['a cable inside a range, ignoring case', 'a-2', ['A-1']],
    ['the location, trimmed', '  room 2 ', ['A-1']],
    ['the type name and the notes', 'camera', ['B.1', 'C-1']],
    ['pattern characters literally', '.', ['B.1']],
    ['an unbalanced parenthesis', '(nor', ['C-1']],
    ['nothing across two cable IDs', '1 A', []],
    ['everything for blank text', '  ', ['A-1', 'B.1', 'C-1']],
  ])('finds %s', (_title, searchText, expectedIds) => {
    expect(listCableIds(drops, { searchText })).toEqual(expectedIds);
  });

  test('combines with the filters by AND', () => {
    const filters: DropFilters = { ...NO_FILTERS, statuses: ['attention'] };
    expect(listCableIds(drops, { searchText: 'camera', filters })).toEqual(['B.1']);
  });
});

describe('sort', () => {
  const drops = [
    buildDrop('C-10', { idfId: 'idf1', location: 'Room 9', updatedAt: '2026-03-04T00:00:00.000Z' }),
    buildDrop('c-2', { idfId: 'idf1', location: 'room 10', updatedAt: '2026-03-04T00:00:00.000Z' }),
    buildDrop('C-1', { updatedAt: '2026-03-03T00:00:00.000Z' }),
    buildDrop('C-30', { idfId: 'mdf', location: 'Room 9', updatedAt: '2026-03-05T00:00:00.000Z' }),
  ];

  test.each<[string, DropQuery['sort'], string[]]>([
    ['cable IDs naturally', 'cableId', ['C-1', 'c-2', 'C-10', 'C-30']],
    ['locations naturally, with blank ones last', 'location', ['C-10', 'C-30', 'c-2', 'C-1']],
    ['IDFs in their own order, with No IDF last', 'idf', ['C-30', 'c-2', 'C-10', 'C-1']],
    ['the last updated first, then by cable ID', 'updated', ['C-30', 'c-2', 'C-10', 'C-1']],
  ])('orders %s', (_title, sort, expectedIds) => {
    expect(listCableIds(drops, { sort })).toEqual(expectedIds);
  });

  test.each<[DropQuery['sort'], Partial<Drop>]>([
    ['cableId', { cableIds: ['Z'] }],
    ['location', { location: 'Zone' }],
    ['idf', { idfId: null }],
    ['updated', { updatedAt: '2026-01-01T00:00:00.000Z' }],
  ])('the cached %s order follows a change of %j', (sort, values) => {
    const original = buildTestDrops(2, { idfId: 'mdf', location: 'Hall' });
    listCableIds(original, { sort });
    expect(listCableIds(changeDrop(original, 0, values), { sort })[0]).toBe('C-002');
  });

  test('the cached duplicates follow a change of type', () => {
    const filters: DropFilters = { ...NO_FILTERS, statuses: ['duplicates'] };
    const original = [buildDrop('A'), buildDrop('A')];
    expect(listCableIds(original, { filters })).toHaveLength(2);
    expect(listCableIds(changeDrop(original, 0, { dropTypeId: 'camera' }), { filters })).toEqual(
      [],
    );
  });
});

describe('createStableQuery', () => {
  const needsTesting = buildQuery({ filters: { ...NO_FILTERS, todoStage: 'tested' } });

  function startQuery(query: DropQuery, drops: Drop[]) {
    const getRows = createStableQuery(query);
    getRows(buildSource(drops));
    return (nextDrops: Drop[]) => getRows(buildSource(nextDrops));
  }

  test('keeps the current version of a drop that no longer matches', () => {
    const drops = buildTestDrops(3);
    const nextDrops = changeDrop(drops, 1, { tested: true });
    expect(startQuery(needsTesting, drops)(nextDrops)).toEqual(nextDrops);
  });

  test('keeps the position of a drop that would now sort first', () => {
    const drops = buildTestDrops(3);
    const getRows = startQuery(buildQuery({ sort: 'updated' }), drops);
    const rows = getRows(changeDrop(drops, 2, { updatedAt: '2026-04-01T00:00:00.000Z' }));
    expect(getCableIds(rows)).toEqual(['C-001', 'C-002', 'C-003']);
  });

  test('inserts a drop that starts to match, in order', () => {
    const drops = changeDrop(buildTestDrops(3), 1, { tested: true });
    const rows = startQuery(needsTesting, drops)(changeDrop(drops, 1, { tested: false }));
    expect(getCableIds(rows)).toEqual(['C-001', 'C-002', 'C-003']);
  });

  test('returns a restored drop to its position although it does not match', () => {
    const drops = buildTestDrops(3);
    const getRows = startQuery(needsTesting, drops);
    const [firstDrop, ...otherDrops] = changeDrop(drops, 0, { tested: true });
    expect(getCableIds(getRows(otherDrops))).toEqual(['C-002', 'C-003']);
    expect(getCableIds(getRows([...otherDrops, firstDrop!]))).toEqual(['C-001', 'C-002', 'C-003']);
  });

  test('after any stage taps, lists every match once and reorders no earlier row', () => {
    const tapArbitrary = fc.tuple(fc.nat(7), fc.constantFrom(...STAGES));
    const property = fc.property(fc.array(tapArbitrary, { maxLength: 30 }), (taps) => {
      const query = buildQuery({
        sort: 'updated',
        filters: { ...NO_FILTERS, statuses: ['roughOnly'] },
      });
      const getRows = createStableQuery(query);
      let drops = buildTestDrops(8);
      let previousIds = getCableIds(getRows(buildSource(drops)));
      taps.forEach(([index, stage], tapIndex) => {
        const updatedAt = new Date(Date.UTC(2026, 3, 1 + tapIndex)).toISOString();
        drops = changeDrop(drops, index, { [stage]: !drops[index]![stage], updatedAt });
        const rowIds = getCableIds(getRows(buildSource(drops)));
        expect(rowIds.filter((id) => previousIds.includes(id))).toEqual(previousIds);
        expect(rowIds).toEqual(expect.arrayContaining(listCableIds(drops, query)));
        expect(new Set(rowIds).size).toBe(rowIds.length);
        previousIds = rowIds;
      });
    });
    fc.assert(property, { seed: 1 });
  });
});
