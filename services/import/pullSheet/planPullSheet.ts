import { groupBy } from '../../collections';
import { formatCableIds } from '../../drops/cableIds';
import { buildPreviewItem, type PreviewItem } from '../../drops/previewItem';
import type { Drop } from '../../models/entities';
import type { EditContext } from '../../models/factories';
import { assertDropLimit } from '../../records/commitRules';
import type { Records } from '../../records/records';
import { DropBuilder, type NewRecords } from '../DropBuilder';
import { buildUndoMessage, sortWarnings, type ImportedDrop, type ImportPlan } from '../importPlan';
import { formatNames, listNamedDrops, type NamedDrop } from '../namedDrops';
import { createWarningReporter, type RowWarning } from '../sheet';
import { matchCables, type CableMatch } from './matchCables';
import type { PullSheet } from './readPullSheet';
import { findLocationRevision, findProgressRevision } from './reviseDrop';

/** The user's answers in the preview. */
export interface PullSheetChoices {
  /** What the IDs are that exist only under another IDF or type. Null until the user answers. */
  elsewhereAnswer: 'same' | 'new' | null;
  appliesLocations: boolean;
  /** Off by default: an old sheet would set a stage again that was cleared on site. */
  appliesProgress: boolean;
}

export const DEFAULT_PULL_SHEET_CHOICES: PullSheetChoices = {
  elsewhereAnswer: null,
  appliesLocations: true,
  appliesProgress: false,
};

export interface PullSheetPlan extends ImportPlan {
  newRecords: NewRecords;
  matchedDropCount: number;
  updatedDropCount: number;
  elsewhereCables: PreviewItem[];
  locationChanges: PreviewItem[];
  progressChanges: PreviewItem[];
  /** The project's drops that a revised sheet no longer has. They stay. */
  missingDrops: PreviewItem[];
}

function describeElsewhereMatch({ cableId, candidates, importedDrop }: CableMatch): PreviewItem {
  const currentNames = candidates.slice(0, 3).map(formatNames).join('; ');
  return {
    subject: cableId,
    detail: `In the project: ${currentNames}\nIn the sheet: ${formatNames(importedDrop)}`,
  };
}

/** Adds the new drops to `builder`, and returns the rows that describe each existing drop. */
function assignMatches(matches: CableMatch[], builder: DropBuilder, warnings: RowWarning[]) {
  const rowsByDrop = new Map<NamedDrop, ImportedDrop[]>();
  groupBy(matches, (match) => match.importedDrop).forEach((dropMatches, importedDrop) => {
    const reportWarning = createWarningReporter(warnings, importedDrop);
    const newCableIds: string[] = [];
    for (const { cableId, candidates } of dropMatches) {
      const [candidate, otherCandidate] = candidates;
      if (!candidate) newCableIds.push(cableId);
      else if (otherCandidate) {
        reportWarning(
          `Skipped ${cableId}: ${candidates.length} drops have this ID, and the row does not say which one it is.`,
        );
      } else rowsByDrop.set(candidate, [...(rowsByDrop.get(candidate) ?? []), importedDrop]);
    }
    if (newCableIds.length === 0) return;
    const isWhole = newCableIds.length === dropMatches.length;
    builder.addDrop(isWhole ? importedDrop : { ...importedDrop, cableIds: newCableIds });
    if (!isWhole) {
      reportWarning(
        `${formatCableIds(newCableIds)} becomes a drop of its own, since the rest of ${formatCableIds(importedDrop.cableIds)} is already in the project.`,
      );
    }
  });
  return rowsByDrop;
}

function reviseDrops(rowsByDrop: Map<NamedDrop, ImportedDrop[]>, choices: PullSheetChoices) {
  const updatedDrops: Drop[] = [];
  const locationChanges: PreviewItem[] = [];
  const progressChanges: PreviewItem[] = [];
  rowsByDrop.forEach((rows, { drop }) => {
    const location = findLocationRevision(drop, rows);
    const progress = findProgressRevision(drop, rows);
    if (location) locationChanges.push(buildPreviewItem(drop, location.detail));
    if (progress) progressChanges.push(buildPreviewItem(drop, progress.detail));
    // A sheet does not say when a stage was done, so these stages get no date either.
    const values = {
      ...(choices.appliesLocations ? location?.values : null),
      ...(choices.appliesProgress ? progress?.values : null),
    };
    if (Object.keys(values).length > 0) updatedDrops.push({ ...drop, ...values });
  });
  return { updatedDrops, locationChanges, progressChanges };
}

export function planPullSheet(
  records: Records,
  projectId: string,
  pullSheet: PullSheet,
  choices: PullSheetChoices,
  context: EditContext,
): PullSheetPlan {
  const namedDrops = listNamedDrops(records, projectId);
  const allMatches = matchCables(pullSheet.drops, namedDrops);
  const matches = allMatches.map((match) =>
    match.isElsewhere && choices.elsewhereAnswer === 'new' ? { ...match, candidates: [] } : match,
  );

  const builder = new DropBuilder(records, projectId, context);
  const warnings = [...pullSheet.warnings];
  const rowsByDrop = assignMatches(
    matches.filter((match) => !match.isElsewhere || choices.elsewhereAnswer !== null),
    builder,
    warnings,
  );
  assertDropLimit(namedDrops.length, builder.newDrops.length);
  const { updatedDrops, locationChanges, progressChanges } = reviseDrops(rowsByDrop, choices);

  // A sheet that matches no drop covers another part of the job, and is not a revision.
  const mentionedDrops = new Set(matches.flatMap((match) => match.candidates));
  const missingDrops = namedDrops.filter(
    (namedDrop) => mentionedDrops.size > 0 && !mentionedDrops.has(namedDrop),
  );

  return {
    changeSet: builder.buildChangeSet(updatedDrops),
    undoMessage: buildUndoMessage(builder.newDrops.length, updatedDrops.length),
    warnings: sortWarnings(warnings, pullSheet.sheetNames),
    newRecords: builder.describeNewRecords(),
    matchedDropCount: rowsByDrop.size,
    updatedDropCount: updatedDrops.length,
    elsewhereCables: allMatches.filter((match) => match.isElsewhere).map(describeElsewhereMatch),
    locationChanges,
    progressChanges,
    missingDrops: missingDrops.map((named) => buildPreviewItem(named.drop, formatNames(named))),
  };
}
