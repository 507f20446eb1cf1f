import { toggleStage } from '../../contexts/store/dropThunks';
import { buildTestDrops, buildTestRecords, TEST_PROJECT_ID } from '../support/builders';
import { createTestStore } from '../support/createTestStore';

test('stores each of 20 taps that were not awaited', async () => {
  const drops = buildTestDrops(20);
  const { store, readStoredRecords } = await createTestStore({
    records: buildTestRecords({ drops }),
  });
  await Promise.all(
    drops.map((drop) => store.dispatch(toggleStage(TEST_PROJECT_ID, drop.id, 'tested'))),
  );
  expect(
    (await readStoredRecords()).contents[TEST_PROJECT_ID]?.drops.filter((drop) => drop.tested),
  ).toHaveLength(20);
});
