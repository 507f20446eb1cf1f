import { expect, test } from '@playwright/test';

import { generateRecords } from '../../dev/sampleData/generateRecords';
import { planWorkbookUpdate } from '../../services/import/appWorkbook/planWorkbookUpdate';
import { readDropSheets } from '../../services/import/appWorkbook/readDropSheets';
import { readSheets } from '../../services/import/reading/readSheets';
import { getProjectReport } from '../../services/reports/reportData';
import { buildProjectWorkbook } from '../../services/reports/workbook/projectWorkbook';
import { TEST_PROJECT_ID } from '../support/builders';
import { editXlsx, setDropSheetCell } from '../support/importFiles';
import { IMPORT_CONTEXT } from '../support/planImports';
import { convertWithLibreOffice } from './support/programs';
import { buildAwkwardRecords } from './support/stressRecords';

const date = new Date(IMPORT_CONTEXT.now);
const SCENARIOS = [
  ['5,000 drops', () => generateRecords([5000], date)],
  ['awkward text', buildAwkwardRecords],
] as const;

for (const [subject, buildRecords] of SCENARIOS) {
  test(`a workbook of ${subject} that LibreOffice saved changes only its edited cell`, async () => {
    const records = buildRecords();
    const exportedBytes = await buildProjectWorkbook(
      getProjectReport(records, TEST_PROJECT_ID),
      date,
    );
    const editedBytes = await editXlsx(
      await convertWithLibreOffice(exportedBytes, 'xlsx'),
      (workbook) => setDropSheetCell(workbook, 2, 'location', 'North gate'),
    );
    const sheets = await readSheets(await convertWithLibreOffice(editedBytes, 'xlsx'));

    const plan = planWorkbookUpdate(
      records,
      TEST_PROJECT_ID,
      readDropSheets(sheets),
      IMPORT_CONTEXT,
    );

    expect(plan.changeSet.drops?.put).toMatchObject([{ location: 'North gate' }]);
    expect(plan).toMatchObject({ conflicts: [], warnings: [] });
  });
}
