import { createExport } from '../../contexts/store/exportThunks';
import { DEFAULT_PDF_OPTIONS } from '../../services/reports/exportFiles';
import { buildTestRecords, TEST_PROJECT_ID } from '../support/builders';
import { createTestStore } from '../support/createTestStore';

afterEach(() => jest.useRealTimers());

test('a second export prints only after the first has timed out', async () => {
  const { store, services } = await createTestStore({ records: buildTestRecords() });
  const request = { format: 'pdf', projectId: TEST_PROJECT_ID, ...DEFAULT_PDF_OPTIONS } as const;
  jest.useFakeTimers();
  services.printer.fault = 'hang';

  const results = Promise.allSettled([1, 2].map(() => store.dispatch(createExport(request))));
  await jest.advanceTimersByTimeAsync(10_000);
  expect(services.printer.jobs).toHaveLength(1);
  services.printer.fault = null;
  await jest.advanceTimersByTimeAsync(60_000);

  expect(await results).toMatchObject([{ status: 'rejected' }, { status: 'fulfilled' }]);
});
