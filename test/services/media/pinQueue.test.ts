import { createPinQueue, peekPinQueue, skipDrop } from '../../../services/media/pinQueue';
import type { PinQueue } from '../../../services/media/pinQueue';
import type { Drop } from '../../../services/models/entities';
import { buildTestDrop } from '../../support/builders';

const ALL_DROPS: PinQueue = { query: { searchText: '' } };
const DROPS = [
  buildTestDrop({ cableIds: ['C-10'], idfId: 'idf2', location: 'Room 205' }),
  buildTestDrop({ cableIds: ['C-2'], idfId: 'idf1' }),
  buildTestDrop({ cableIds: ['C-1'], idfId: 'idf1', pin: { mediaId: 'plan', x: 0, y: 0 } }),
  buildTestDrop({ cableIds: ['C-3'], idfId: null }),
];

/** The first cable IDs of the drops that the queue offers while each is skipped in turn. */
function listOffers(drops: Drop[], initialQueue: PinQueue, offerCount: number): string[] {
  let queue = initialQueue;
  return Array.from({ length: offerCount }, () => {
    const drop = peekPinQueue(drops, [], queue).nextDrop!;
    queue = skipDrop(drops, [], queue, drop);
    return drop.cableIds[0]!;
  });
}

test('unpinned drops are offered in natural order, and skipped ones return at the end', () => {
  expect(listOffers(DROPS, ALL_DROPS, 4)).toEqual(['C-2', 'C-3', 'C-10', 'C-2']);
});

test('a chosen drop is offered first, and the order continues from it', () => {
  expect(listOffers(DROPS, { ...ALL_DROPS, start: DROPS[3] }, 3)).toEqual(['C-3', 'C-10', 'C-2']);
});

test('skipping reaches each of two drops that have the same cable ID', () => {
  const drops = [...DROPS, buildTestDrop({ cableIds: ['C-2'], idfId: 'idf2' })];
  expect(listOffers(drops, ALL_DROPS, 3)).toEqual(['C-2', 'C-2', 'C-3']);
});

test.each([
  [{ idfId: 'idf2', searchText: '' }, 'C-10'],
  [{ idfId: null, searchText: '' }, 'C-3'],
  [{ searchText: ' room 205 ' }, 'C-10'],
])('the query %j offers only %s', (query, expectedCableId) => {
  expect(peekPinQueue(DROPS, [], { query })).toMatchObject({
    nextDrop: { cableIds: [expectedCableId] },
    remainingCount: 1,
  });
});

test('a plan whose pins share an IDF continues with that IDF', () => {
  expect(createPinQueue(DROPS, 'plan').query.idfId).toBe('idf1');
});

test('a plan whose IDF is fully pinned continues with all drops', () => {
  const drops = DROPS.filter((drop) => drop.cableIds[0] !== 'C-2');
  expect(createPinQueue(drops, 'plan').query.idfId).toBeUndefined();
});

test('a plan with pins of several IDFs continues with all drops', () => {
  const drops = [...DROPS, buildTestDrop({ idfId: 'idf2', pin: { mediaId: 'plan', x: 1, y: 1 } })];
  expect(createPinQueue(drops, 'plan').query.idfId).toBeUndefined();
});
