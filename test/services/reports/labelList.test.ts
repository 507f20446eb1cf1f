import { parse } from 'papaparse';

import { buildLabelList } from '../../../services/reports/labelList';
import { getProjectReport } from '../../../services/reports/reportData';
import {
  buildTestDrop,
  buildTestDropType,
  buildTestIdf,
  buildTestRecords,
  TEST_PROJECT_ID,
} from '../../support/builders';

function exportRows(collections: Parameters<typeof buildTestRecords>[0]): string[][] {
  const csv = buildLabelList(getProjectReport(buildTestRecords(collections), TEST_PROJECT_ID));
  return parse<string[]>(csv, { delimiter: ',', skipEmptyLines: true }).data;
}

test('the list has a row per cable, by IDF and then in natural order', () => {
  const idf = buildTestIdf();
  const dropType = buildTestDropType();
  const values = { idfId: idf.id, dropTypeId: dropType.id };
  const drops = [
    buildTestDrop({ cableIds: ['A-1'] }),
    buildTestDrop({ ...values, cableIds: ['C-10'], location: 'Hall, "east"' }),
    buildTestDrop({ ...values, cableIds: ['C-2', 'C-3'], location: 'Büro' }),
  ];
  expect(exportRows({ idfs: [idf], dropTypes: [dropType], drops })).toEqual([
    ['Cable ID', 'IDF', 'Type', 'Location'],
    ['C-2', 'IDF-1', 'Data', 'Büro'],
    ['C-3', 'IDF-1', 'Data', 'Büro'],
    ['C-10', 'IDF-1', 'Data', 'Hall, "east"'],
    ['A-1', '', '', ''],
  ]);
});

test('ordinary cable IDs are unchanged', () => {
  const cableIds = ['001', '1-2', '1.10', 'A=B'];
  const rows = exportRows({ drops: [buildTestDrop({ cableIds })] });
  expect(rows.slice(1).map(([cableId]) => cableId)).toEqual(cableIds);
});

test.each(['=A1', '+1', '-2+3', '@SUM(A1)', '=A1\nB'])(
  'the text %j cannot run as a formula',
  (text) => {
    const idf = buildTestIdf({ name: text });
    const drops = [buildTestDrop({ cableIds: [text], idfId: idf.id, location: text })];
    expect(exportRows({ idfs: [idf], drops })[1]).toEqual([`'${text}`, `'${text}`, '', `'${text}`]);
  },
);

test('a project without drops gives only the headers', () => {
  expect(exportRows({})).toEqual([['Cable ID', 'IDF', 'Type', 'Location']]);
});
