import type { DropValues } from '../models/entities';
import type { ChangeSet } from '../records/changeSet';
import { formatCount, formatList } from '../text/format';
import type { RowReference, RowWarning } from './sheet';

/** A drop as a file describes it. A null name means no IDF or no type. */
export interface ImportedDrop extends Omit<DropValues, 'idfId' | 'dropTypeId'>, RowReference {
  idfName: string | null;
  dropTypeName: string | null;
}

/** What an import would do. The preview shows it, and the commit plans it again on current records. */
export interface ImportPlan {
  changeSet: ChangeSet;
  undoMessage: string;
  warnings: RowWarning[];
}

/** Gives `Imported 12 drops`, `Updated 3 drops` or `Imported 12 drops and updated 3`. */
export function buildUndoMessage(newCount: number, updatedCount: number): string {
  const updatedPhrase = `updated ${formatCount(updatedCount, 'drop')}`;
  if (newCount === 0) return `Updated ${formatCount(updatedCount, 'drop')}`;
  return formatList([
    `Imported ${formatCount(newCount, 'drop')}`,
    ...(updatedCount > 0 ? [updatedPhrase] : []),
  ]);
}

/** Orders `warnings` by row within each sheet, and the sheets as `sheetNames` does. */
export function sortWarnings(
  warnings: readonly RowWarning[],
  sheetNames: readonly (string | null)[],
): RowWarning[] {
  return [...warnings].sort(
    (left, right) =>
      sheetNames.indexOf(left.sheetName) - sheetNames.indexOf(right.sheetName) ||
      left.rowNumber - right.rowNumber,
  );
}
