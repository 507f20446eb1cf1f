import { assertValidReferences } from '../../services/backup/validation/references';
import { UserError } from '../../services/models/errors';
import { RecordRepository } from '../../services/storage/RecordRepository';
import { flattenRecords } from '../../services/storage/storageFormat';
import { createTestStore } from '../support/createTestStore';
import { createRandomSource } from '../support/randomSource';
import { createRandomAction } from './userActions';

const ACTIONS_PER_SEED = 500;

function serializeRecords(records) {
  return JSON.stringify(
    [...flattenRecords(records)].sort(([left], [right]) => (left < right ? -1 : 1)),
  );
}

/** Arms a random fault for the next action. Returns whether the app is killed during it. */
function armFault(storage, getRandomInteger) {
  const faultIndex = getRandomInteger(16);
  if (faultIndex === 0) storage.setItemFault = 'reject';
  if (faultIndex === 1) storage.setItemFault = 'reject-and-keep';
  if (faultIndex === 2) storage.rejectsRemoveItem = true;
  if (getRandomInteger(2) === 0) storage.faultKeyPattern = /manifest/;
  const isKilled = faultIndex === 3 || faultIndex === 4;
  if (isKilled) storage.failAfterWrites(getRandomInteger(5));
  return isKilled;
}

afterEach(() => jest.restoreAllMocks());

test.each([1, 2, 3, 4, 5, 6, 7, 8])(
  'with seed %i, a restart has the acknowledged records or those plus the whole action in flight',
  async (seed) => {
    const getRandomInteger = createRandomSource(seed);
    const saveRecords = jest.spyOn(RecordRepository.prototype, 'saveRecords');
    const { services, store: firstStore } = await createTestStore();
    let store = firstStore;
    let commitCount = 0;

    for (let step = 0; step < ACTIONS_PER_SEED; step++) {
      services.clock.advanceTime(getRandomInteger(5000));
      const previousRecords = store.getState().records;
      const isKilled = armFault(services.storage, getRandomInteger);
      saveRecords.mockClear();

      const error = await store
        .dispatch(createRandomAction(store.getState(), services, getRandomInteger))
        .then(
          () => null,
          (reason) => reason,
        );

      const { records } = store.getState();
      if (error) {
        if (!(error instanceof UserError)) throw error;
        expect(records).toBe(previousRecords);
      }
      if (records !== previousRecords) commitCount++;
      expect(saveRecords.mock.calls.length).toBeLessThanOrEqual(1);
      assertValidReferences(records);
      services.storage.clearFaults();

      if (isKilled || getRandomInteger(12) === 0) {
        const inFlightRecords = isKilled ? saveRecords.mock.calls.map(([saved]) => saved) : [];
        const allowedStates = [records, ...inFlightRecords].map(serializeRecords);
        ({ store } = await createTestStore({ services }));
        expect(store.getState().loadStatus).toBe('ready');
        expect(allowedStates).toContain(serializeRecords(store.getState().records));
      }
    }
    expect(commitCount).toBeGreaterThan(ACTIONS_PER_SEED / 4);
  },
);
