import { sumBy } from '../../collections';
import { applyDropValues } from '../../drops/dropValues';
import { buildPreviewItem, type PreviewItem } from '../../drops/previewItem';
import { DROP_FLAGS, type Drop, type DropValues, type Project } from '../../models/entities';
import type { EditContext } from '../../models/factories';
import { getProjectContents, indexById, type Records } from '../../records/records';
import { DROP_SHEET_HEADERS, NO, YES } from '../../reports/workbookLayout';
import { buildUndoMessage, sortWarnings, type ImportPlan } from '../importPlan';
import { createWarningReporter, normalizeLine, type RowWarning } from '../sheet';
import type { DropSheet, WorkbookRow } from './readDropSheets';

export interface WorkbookUpdatePlan extends ImportPlan {
  changes: PreviewItem[];
  /** Cells that were edited in the workbook while the value on the phone changed too. */
  conflicts: PreviewItem[];
  rowCount: number;
  /** The projects that the changes are in. */
  projectNames: string[];
}

const EDITABLE_FIELDS = [...DROP_FLAGS, 'location', 'notes'] as const;
type FieldValue = string | boolean;

function isSameValue(left: FieldValue, right: FieldValue): boolean {
  if (typeof left === 'boolean' || typeof right === 'boolean') return left === right;
  return left === right || normalizeLine(left) === normalizeLine(right);
}

function formatValue(value: FieldValue): string {
  if (typeof value === 'boolean') return value ? YES : NO;
  return value === '' ? 'empty' : `“${value}”`;
}

/** True when a row of `dropSheets` is a drop of the project, also one that was deleted since. */
export function isExportOfProject(
  records: Records,
  projectId: string,
  dropSheets: readonly DropSheet[],
): boolean {
  const { drops, tombstones } = getProjectContents(records, projectId);
  const recordIds = new Set([...drops, ...tombstones].map(({ id }) => id));
  return dropSheets.some(({ rows }) => rows.some(({ recordId }) => recordIds.has(recordId)));
}

/** A three-way merge of one row: the exported values are the common ancestor. */
function mergeRow(drop: Drop, { exported, edited }: WorkbookRow) {
  const values: Partial<DropValues> = {};
  const changeLines: string[] = [];
  const conflictLines: string[] = [];
  for (const field of EDITABLE_FIELDS) {
    const value = edited[field];
    if (isSameValue(value, exported[field]) || isSameValue(value, drop[field])) continue;
    const label = DROP_SHEET_HEADERS[field];
    if (isSameValue(drop[field], exported[field])) {
      Object.assign(values, { [field]: value });
      changeLines.push(`${label}: ${formatValue(drop[field])} → ${formatValue(value)}`);
    } else {
      conflictLines.push(
        `${label}: ${formatValue(drop[field])} on the phone, ${formatValue(value)} in the workbook`,
      );
    }
  }
  return { values, changeLines, conflictLines };
}

function describeSkippedSheet(project: Project | undefined): string | null {
  if (!project) return 'This whole sheet was left out: its project is not on this phone.';
  return project.archived ? `This whole sheet was left out: “${project.name}” is archived.` : null;
}

/**
 * Applies the edited cells of each sheet to the project that it was exported from. `projectId` has
 * precedence when a copy of a project has the same record IDs.
 */
export function planWorkbookUpdate(
  records: Records,
  projectId: string,
  dropSheets: readonly DropSheet[],
  { now }: EditContext,
): WorkbookUpdatePlan {
  const projects = [...records.projects].sort(
    (left, right) => Number(right.id === projectId) - Number(left.id === projectId),
  );
  const updatedDrops = new Map<string, Drop>();
  const changes: PreviewItem[] = [];
  const conflicts: PreviewItem[] = [];
  const projectNames = new Set<string>();
  const warnings: RowWarning[] = dropSheets.flatMap((sheet) => sheet.warnings);

  for (const sheet of dropSheets.filter(({ rows }) => rows.length > 0)) {
    const project = projects.find(({ id }) => isExportOfProject(records, id, [sheet]));
    const message = describeSkippedSheet(project);
    if (message) warnings.push({ sheetName: sheet.name, rowNumber: 1, message });
    if (message || !project) continue;

    const dropsById = indexById(getProjectContents(records, project.id).drops);
    const prefix = project.id === projectId ? [] : [`In ${project.name}`];
    for (const row of sheet.rows) {
      const drop = updatedDrops.get(row.recordId) ?? dropsById.get(row.recordId);
      if (!drop) {
        const reportWarning = createWarningReporter(warnings, row.exported);
        reportWarning(
          `Skipped: ${row.exported.cableIds.join(', ')} is not in the project on this phone.`,
        );
        continue;
      }
      const { values, changeLines, conflictLines } = mergeRow(drop, row);
      if (conflictLines.length > 0) {
        conflicts.push(buildPreviewItem(drop, [...prefix, ...conflictLines].join('\n')));
      }
      if (changeLines.length === 0) continue;
      changes.push(buildPreviewItem(drop, [...prefix, ...changeLines].join('\n')));
      updatedDrops.set(drop.id, applyDropValues(drop, values, now));
      projectNames.add(project.name);
    }
  }

  return {
    changeSet: { drops: { put: [...updatedDrops.values()] } },
    undoMessage: buildUndoMessage(0, updatedDrops.size),
    warnings: sortWarnings(
      warnings,
      dropSheets.map(({ name }) => name),
    ),
    changes,
    conflicts,
    rowCount: sumBy(dropSheets, ({ rows }) => rows.length),
    projectNames: [...projectNames],
  };
}
