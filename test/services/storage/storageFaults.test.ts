import fc from 'fast-check';

import { applyChangeSet, type ChangeSet } from '../../../services/records/changeSet';
import { EMPTY_RECORDS, getProjectContents, type Records } from '../../../services/records/records';
import { RecordRepository } from '../../../services/storage/RecordRepository';
import { flattenRecords, isManifestKey } from '../../../services/storage/storageFormat';
import { FakeStorage } from '../../fakes/FakeStorage';
import {
  buildTestDrops,
  buildTestIdf,
  buildTestProject,
  buildTestRecords,
  TEST_PROJECT_ID,
} from '../../support/builders';
import { readStoredRecords, writeStoredRecords } from '../../support/storedRecords';

const listDrops = (records: Records) => getProjectContents(records, TEST_PROJECT_ID).drops;
const serializeRecords = (records: Records) => JSON.stringify([...flattenRecords(records)]);

const EDITS = {
  'a bulk create': () => ({
    projects: { put: [buildTestProject()] },
    idfs: { put: [buildTestIdf()] },
    drops: { put: buildTestDrops(130) },
  }),
  'a stage tap': (records) => ({
    drops: {
      put: listDrops(records)
        .slice(0, 1)
        .map((drop) => ({ ...drop, tested: !drop.tested })),
    },
  }),
  'an edit of every drop': (records) => ({
    drops: { put: listDrops(records).map((drop) => ({ ...drop, attention: !drop.attention })) },
  }),
  'a deletion across pages': (records) => ({
    drops: { remove: listDrops(records).slice(60, 220) },
  }),
  'a project deletion': (records) => ({ projects: { remove: records.projects } }),
} satisfies Record<string, (records: Records) => ChangeSet>;

const FAULTS = {
  reject: (storage) => (storage.setItemFault = 'reject'),
  rejectAndKeep: (storage) => (storage.setItemFault = 'reject-and-keep'),
  onlyOnManifest: (storage) => (storage.faultKeyPattern = /manifest/),
  rejectRemoval: (storage) => (storage.rejectsRemoveItem = true),
} satisfies Record<string, (storage: FakeStorage) => unknown>;

async function launchRepository(storage: FakeStorage) {
  storage.clearFaults();
  const repository = new RecordRepository(storage);
  return { repository, records: (await repository.loadRecords()) ?? EMPTY_RECORDS };
}

function isFulfilled(promise: Promise<void>): Promise<boolean> {
  return promise.then(
    () => true,
    () => false,
  );
}

describe.each([
  ['a first launch', null],
  ['250 drops', buildTestRecords({ drops: buildTestDrops(250) })],
])('starting from %s', (_, initialRecords) => {
  test.each(Object.entries(EDITS))(
    'a stop after any write of %s leaves the state before it, or after it once acknowledged',
    async (_name, planEdit) => {
      for (let writeCount = 0, wasStopped = true; wasStopped; writeCount++) {
        const storage = new FakeStorage();
        if (initialRecords) await writeStoredRecords(storage, initialRecords);
        const { repository, records } = await launchRepository(storage);
        const nextRecords = applyChangeSet(records, planEdit(records));
        storage.failAfterWrites(writeCount);

        const isSaved = await isFulfilled(repository.saveRecords(nextRecords));

        expect(serializeRecords(await readStoredRecords(storage))).toBe(
          serializeRecords(isSaved ? nextRecords : records),
        );
        wasStopped = storage.writeCount === writeCount;
      }
    },
  );
});

const stepArbitrary = fc.record({
  editName: fc.constantFrom(...(Object.keys(EDITS) as (keyof typeof EDITS)[])),
  faultNames: fc.subarray(Object.keys(FAULTS) as (keyof typeof FAULTS)[]),
  allowedWriteCount: fc.option(fc.nat(6), { freq: 2 }),
  restartsAfterwards: fc.boolean(),
});

test('any sequence of faults and restarts loses no acknowledged commit and leaks no key', async () => {
  const property = fc.asyncProperty(
    fc.array(stepArbitrary, { minLength: 4, maxLength: 14 }),
    async (steps) => {
      const storage = new FakeStorage();
      let { repository, records } = await launchRepository(storage);
      // The acknowledged state, and each later rejected commit that storage may have kept whole.
      let allowedStates = [serializeRecords(records)];

      for (const { editName, faultNames, allowedWriteCount, restartsAfterwards } of steps) {
        for (const faultName of faultNames) FAULTS[faultName](storage);
        if (allowedWriteCount !== null) storage.failAfterWrites(allowedWriteCount);
        const nextRecords = applyChangeSet(records, EDITS[editName](records));
        if (await isFulfilled(repository.saveRecords(nextRecords))) {
          records = nextRecords;
          allowedStates = [];
        }
        allowedStates.push(serializeRecords(nextRecords));
        storage.clearFaults();

        expect(allowedStates).toContain(serializeRecords(await readStoredRecords(storage)));
        if (restartsAfterwards) {
          ({ repository, records } = await launchRepository(storage));
          allowedStates = [serializeRecords(records)];
        }
      }

      await repository.saveRecords(EMPTY_RECORDS);
      expect([...storage.values.keys()].map(isManifestKey)).toEqual([true]);
    },
  );
  await fc.assert(property, { seed: 568, numRuns: 500 });
});
