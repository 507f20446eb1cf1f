import { createBulkDrops, revealDrops } from '../../contexts/store/bulkThunks';
import { resetDropFilters, selectDropQuery } from '../../contexts/store/dropListSettings';
import { selectDrops } from '../../contexts/store/selectors';
import type { BulkInput } from '../../services/bulk/bulkBatch';
import { getInitialBulkInput } from '../../services/bulk/bulkDefaults';
import { previewBulkBatch } from '../../services/bulk/bulkPreview';
import type { Drop } from '../../services/models/entities';
import { SAVE_FAILED_MESSAGE } from '../../services/models/errors';
import { NO_STAGES } from '../../services/models/factories';
import { EMPTY_CONTENTS, getProjectContents } from '../../services/records/records';
import { buildTestDrop, buildTestRecords, TEST_PROJECT_ID } from '../support/builders';
import { createTestStore } from '../support/createTestStore';

const INPUT: BulkInput = {
  ...getInitialBulkInput(EMPTY_CONTENTS),
  prefix: 'C',
  end: '6',
  padWidth: '0',
};

async function launchStore(drops: Drop[] = []) {
  const launch = await createTestStore({ records: buildTestRecords({ drops }) });
  return {
    ...launch,
    getDrops: () => selectDrops(launch.store.getState(), TEST_PROJECT_ID),
    createBatch: (values: Partial<BulkInput>, skipsConflicts = false) =>
      launch.store.dispatch(
        createBulkDrops(TEST_PROJECT_ID, { ...INPUT, ...values }, { skipsConflicts }),
      ),
  };
}

describe('createBulkDrops', () => {
  test("gives the last drop the remainder's size", async () => {
    const { createBatch, getDrops } = await launchStore();
    await createBatch({ size: 4 });
    expect(getDrops().map((drop) => drop.size)).toEqual([4, 2]);
  });

  test('dates the stages that the drops start with', async () => {
    const { createBatch, services } = await launchStore();
    const { drops } = await createBatch({ stageFlags: { ...NO_STAGES, roughPulled: true } });
    expect(drops[0]?.stageCompletedAt).toEqual({ roughPulled: services.clock.now().toISOString() });
  });

  test('refuses the whole batch when a drop conflicts', async () => {
    const { createBatch, getDrops } = await launchStore([buildTestDrop({ cableIds: ['c3'] })]);
    await expect(createBatch({})).rejects.toThrow('1 drop would conflict');
    expect(getDrops()).toHaveLength(1);
  });

  test('skips a conflicting drop whole, without regrouping the rest', async () => {
    const { createBatch } = await launchStore([buildTestDrop({ cableIds: ['c3'] })]);
    const { drops, undoMessage } = await createBatch({ size: 2 }, true);
    expect(drops.map((drop) => drop.cableIds.join())).toEqual(['C1,C2', 'C5,C6']);
    expect(undoMessage).toBe('Created 2 drops, skipped 1');
  });

  test('stores no drop when a write fails partway', async () => {
    const { createBatch, services, readStoredRecords } = await launchStore();
    services.storage.failAfterWrites(2);
    await expect(createBatch({ end: '500' })).rejects.toThrow(SAVE_FAILED_MESSAGE);
    services.storage.clearFaults();
    expect(getProjectContents(await readStoredRecords(), TEST_PROJECT_ID).drops).toEqual([]);
  });
});

test('previewBulkBatch states the numbers when the batch would pass the drop limit', () => {
  expect(previewBulkBatch(INPUT, new Map(), 19_995)).toEqual({
    batch: null,
    errors: { end: expect.stringContaining('has 19,995, and 6 more would make 20,001') },
  });
});

test.each([
  ['keeps a filter that lists the new drops', ['incomplete'], ['incomplete']],
  ['clears a filter that hides the new drops', ['complete'], []],
] as const)('revealDrops %s', async (_, statuses, expectedStatuses) => {
  const { store } = await launchStore();
  await store.dispatch(resetDropFilters(TEST_PROJECT_ID, { statuses }));
  await store.dispatch(revealDrops(TEST_PROJECT_ID, [buildTestDrop()]));
  expect(selectDropQuery(store.getState(), TEST_PROJECT_ID).filters.statuses).toEqual(
    expectedStatuses,
  );
});
