import { createBackup } from '../../contexts/store/backupThunks';
import { toggleStage } from '../../contexts/store/dropThunks';
import { createPhone, getLastSharedBytes, restoreBytes } from '../support/archives';
import { buildTestDrop, buildTestRecords, TEST_PROJECT_ID } from '../support/builders';
import { createTestStore } from '../support/createTestStore';
import { exportProject, readAppWorkbook } from '../support/planImports';

afterEach(() => jest.restoreAllMocks());

describe.each(['1970-01-02', '2107-06-01', '4001-01-01'])('with the clock set to %s', (date) => {
  const setSystemClock = () => jest.spyOn(Date, 'now').mockReturnValue(Date.parse(date));

  test('an edit is backed up and restored', async () => {
    const phone = await createPhone();
    const newPhone = await createTestStore();
    phone.services.clock.setTime(date);
    setSystemClock();

    await phone.store.dispatch(toggleStage(TEST_PROJECT_ID, 'drop1', 'tested'));
    await phone.store.dispatch(createBackup());
    await restoreBytes(newPhone, getLastSharedBytes(phone));

    expect(newPhone.store.getState().records).toEqual(phone.store.getState().records);
  });

  test('a workbook is read', async () => {
    const bytes = await exportProject(buildTestRecords({ drops: [buildTestDrop()] }));
    setSystemClock();

    expect(await readAppWorkbook(bytes)).toMatchObject([{ rows: [{}], warnings: [] }]);
  });
});
