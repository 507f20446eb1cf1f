import fc from 'fast-check';

import { createWorkbook } from '../../../services/reports/createWorkbook';
import { getGroupReport } from '../../../services/reports/reportData';
import { buildGroupWorkbook } from '../../../services/reports/workbook/groupWorkbook';
import { createSheetName } from '../../../services/reports/workbook/sheetNames';
import {
  buildTestDrops,
  buildTestGroup,
  buildTestProject,
  buildTestRecords,
} from '../../support/builders';
import { getSheet, readLabeledRow, readWorkbook } from '../../support/workbooks';

const group = buildTestGroup();
const groupId = group.id;

async function exportGroup(
  collections: Parameters<typeof buildTestRecords>[0],
  includeArchived = true,
) {
  const records = buildTestRecords({ groups: [group], ...collections });
  const report = getGroupReport(records, groupId, includeArchived);
  return readWorkbook(await buildGroupWorkbook(report, new Date('2026-03-10T15:00:00Z')));
}

const collections = {
  projects: [
    buildTestProject({ id: 'x', name: 'X', client: 'Acme', groupId }),
    buildTestProject({ id: 'y', name: 'Y', archived: true, groupId }),
    buildTestProject({ id: 'z', name: 'Ungrouped' }),
  ],
  drops: [
    ...buildTestDrops(2, { projectId: 'x', completeOverride: true }),
    ...buildTestDrops(2, { projectId: 'x' }),
    ...buildTestDrops(1, { projectId: 'y', completeOverride: true }),
    ...buildTestDrops(1, { projectId: 'z' }),
  ],
};

test('the portfolio has a row per member and totals that include archived projects', async () => {
  const sheet = getSheet(await exportGroup(collections), 'Portfolio');
  expect(['X', 'Y (archived)', 'Total'].map((label) => readLabeledRow(sheet, label))).toEqual([
    ['Acme', 4, 4, 0, 0, 0, 0, 2, 0.5, 0],
    [null, 1, 1, 0, 0, 0, 0, 1, 1, 0],
    [null, 5, 5, 0, 0, 0, 0, 3, 0.6, 0],
  ]);
  expect(sheet.getCell('A2').text).toContain('2 projects, includes 1 archived');
});

test('without archived projects, neither a sheet nor the totals have them', async () => {
  const workbook = await exportGroup(collections, false);
  expect(workbook.worksheets.map(({ name }) => name)).toEqual(['Portfolio', 'X']);
  expect(readLabeledRow(getSheet(workbook, 'Portfolio'), 'Total')[1]).toBe(4);
});

test('an empty group exports totals of zero', async () => {
  const totals = readLabeledRow(getSheet(await exportGroup({}), 'Portfolio'), 'Total');
  expect(totals).toEqual([null, ...Array(9).fill(0)]);
});

test('projects with reserved, invalid or similar names each get a sheet', async () => {
  const longName = 'Northgate High School Main Building';
  const names = [
    'Bldg A/B',
    "O'Neil",
    'portfolio',
    'History',
    `${longName} East`,
    `${longName} West`,
  ];
  const projects = names.map((name, index) => buildTestProject({ id: `p${index}`, name, groupId }));
  const workbook = await exportGroup({ projects });
  expect(workbook.worksheets.map(({ name }) => name)).toEqual([
    'Portfolio',
    'Bldg A-B',
    'History (2)',
    'Northgate High Schoo…lding East',
    'Northgate High Schoo…lding West',
    'O’Neil',
    'portfolio (2)',
  ]);
});

test('exceljs accepts the sheet names of any list of project names', () => {
  const unit = fc.constantFrom('a', 'A', "'", '/', '[', ' ', '🔌', 'History', 'x'.repeat(30));
  fc.assert(
    fc.property(fc.array(fc.string({ unit, maxLength: 4 }), { maxLength: 12 }), (names) => {
      const workbook = createWorkbook();
      const sheetNames: string[] = [];
      for (const name of [...names, ...names]) sheetNames.push(createSheetName(name, sheetNames));
      expect(sheetNames.map((name) => workbook.addWorksheet(name).name)).toEqual(sheetNames);
    }),
    { seed: 1 },
  );
});
