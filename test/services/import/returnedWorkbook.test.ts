import type { Workbook } from 'exceljs';

import { planWorkbookUpdate } from '../../../services/import/appWorkbook/planWorkbookUpdate';
import type { Drop } from '../../../services/models/entities';
import { isEmptyChangeSet } from '../../../services/records/changeSet';
import { getProjectContents } from '../../../services/records/records';
import { getGroupReport } from '../../../services/reports/reportData';
import { buildGroupWorkbook } from '../../../services/reports/workbook/groupWorkbook';
import {
  buildTestDrop,
  buildTestGroup,
  buildTestProject,
  buildTestRecords,
  TEST_PROJECT_ID,
} from '../../support/builders';
import { editXlsx, setDropSheetCell } from '../../support/importFiles';
import {
  applyPlan,
  exportProject,
  IMPORT_CONTEXT,
  readAppWorkbook,
} from '../../support/planImports';

const now = new Date(IMPORT_CONTEXT.now);

async function updateFrom(records: Records, bytes: Uint8Array) {
  return applyPlan(
    records,
    planWorkbookUpdate(records, TEST_PROJECT_ID, await readAppWorkbook(bytes), IMPORT_CONTEXT),
  );
}

describe('a returned workbook', () => {
  const drop = buildTestDrop({ location: 'Lobby', roughPulled: true, notes: 'Line 1\nLine 2' });

  async function importEdits(
    editWorkbook: (workbook: Workbook) => void,
    phoneValues: Partial<Drop> = {},
  ) {
    const bytes = await editXlsx(
      await exportProject(buildTestRecords({ drops: [drop] })),
      editWorkbook,
    );
    return updateFrom(buildTestRecords({ drops: [{ ...drop, ...phoneValues }] }), bytes);
  }

  it('applies edited dropdowns, locations and notes', async () => {
    const { drops } = await importEdits((workbook) => {
      setDropSheetCell(workbook, 2, 'roughPulled', 'No');
      setDropSheetCell(workbook, 2, 'completeOverride', 'yes');
      setDropSheetCell(workbook, 2, 'location', 214);
      setDropSheetCell(workbook, 2, 'notes', null);
    });

    expect(drops).toMatchObject([
      { roughPulled: false, completeOverride: true, location: '214', notes: '' },
    ]);
  });

  it('does not undo later work on the phone with an untouched cell', async () => {
    const phoneValues = { roughPulled: false, tested: true, location: 'Dock', notes: 'New' };
    const { drops } = await importEdits(
      (workbook) => setDropSheetCell(workbook, 2, 'patched', 'Yes'),
      phoneValues,
    );

    expect(drops).toMatchObject([{ ...phoneValues, patched: true }]);
  });

  it('keeps and lists a value that changed on both sides', async () => {
    const { drops, plan } = await importEdits(
      (workbook) => setDropSheetCell(workbook, 2, 'location', 'Office'),
      { location: 'Dock' },
    );

    expect(drops[0]?.location).toBe('Dock');
    expect(plan.conflicts).toEqual([
      { subject: 'C-001', detail: 'Location: “Dock” on the phone, “Office” in the workbook' },
    ]);
  });

  it('takes rewritten line breaks for no edit', async () => {
    const { plan } = await importEdits((workbook) =>
      setDropSheetCell(workbook, 2, 'notes', 'Line 1\r\nLine 2'),
    );

    expect(isEmptyChangeSet(plan.changeSet)).toBe(true);
  });

  it('finds its columns after the office inserted a column and a title', async () => {
    const { drops } = await importEdits((workbook) => {
      setDropSheetCell(workbook, 2, 'tested', 'Yes');
      workbook.worksheets[0]?.spliceColumns(1, 0, ['Invoice', '1042']);
      workbook.worksheets[0]?.insertRow(1, ['Week 11']);
    });

    expect(drops[0]?.tested).toBe(true);
  });

  it.each([
    ['an unclear mark', 'roughPulled', 'maybe', 'not a clear yes or no'],
    ['a row sorted without its hidden cells', 'cableIds', 'C-002', 'sorted without'],
    ['changed hidden values', 'exportedValues', '[]', 'hidden cells were changed'],
    ['a row without a record ID', 'recordId', null, 'added after the export'],
    ['a drop that the phone lacks', 'recordId', 'other', 'not on this phone'],
  ] as const)('reports %s and changes nothing', async (_name, column, value, expectedMessage) => {
    const { drops, plan } = await importEdits((workbook) =>
      setDropSheetCell(workbook, 2, column, value),
    );

    expect(drops).toEqual([drop]);
    expect(plan.warnings[0]?.message).toContain(expectedMessage);
  });

  it('is refused when it has a newer format', async () => {
    const marker = 'Cable Pull Tracker record ID (format 2)';

    await expect(
      importEdits((workbook) => setDropSheetCell(workbook, 1, 'recordId', marker)),
    ).rejects.toThrow('newer version');
  });
});

describe('a returned group workbook', () => {
  const group = buildTestGroup();

  async function importGroupEdits(isAnnexArchived: boolean) {
    const records = buildTestRecords({
      groups: [group],
      projects: [
        buildTestProject({ name: 'Main', groupId: group.id }),
        buildTestProject({
          id: 'annex',
          name: 'Annex',
          groupId: group.id,
          archived: isAnnexArchived,
        }),
      ],
      drops: [buildTestDrop(), buildTestDrop({ projectId: 'annex' })],
    });
    const bytes = await editXlsx(
      await buildGroupWorkbook(getGroupReport(records, group.id, true), now),
      (workbook) => {
        setDropSheetCell(workbook, 2, 'tested', 'Yes', 'Main');
        setDropSheetCell(workbook, 2, 'patched', 'Yes', 'Annex');
      },
    );
    const result = await updateFrom(records, bytes);
    return { ...result, annexDrops: getProjectContents(result.records, 'annex').drops };
  }

  it('updates each project from its own sheet', async () => {
    const { drops, annexDrops } = await importGroupEdits(false);

    expect(drops).toMatchObject([{ tested: true, patched: false }]);
    expect(annexDrops).toMatchObject([{ tested: false, patched: true }]);
  });

  it('reports the sheet of an archived project and leaves it alone', async () => {
    const { annexDrops, plan } = await importGroupEdits(true);

    expect(annexDrops).toMatchObject([{ patched: false }]);
    expect(plan.warnings[0]?.message).toContain('“Annex” is archived');
  });
});
