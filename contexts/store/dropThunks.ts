import { addAttentionReason, type AttentionReason } from '../../services/drops/attentionReasons';
import { describeDrops } from '../../services/drops/cableIds';
import { applyDropValues } from '../../services/drops/dropValues';
import { findMoveConflicts, isAtTarget, type MoveTarget } from '../../services/drops/duplicates';
import type { DropFlag } from '../../services/drops/selection';
import type { Drop, Stage, Timestamp } from '../../services/models/entities';
import { NO_IDF_LABEL, NO_TYPE_LABEL, STAGE_LABELS } from '../../services/models/labels';
import { getProjectContents, requireById, type Records } from '../../services/records/records';
import { formatNumber } from '../../services/text/format';
import { commitEdit, type Edit } from './commit';
import type { AppThunk } from './createStore';

const FLAG_LABELS: Record<DropFlag, string> = {
  ...STAGE_LABELS,
  attention: 'Attention',
  completeOverride: 'Complete mark',
};

function findDrops(records: Records, projectId: string, dropIds: ReadonlySet<string>): Drop[] {
  return getProjectContents(records, projectId).drops.filter((drop) => dropIds.has(drop.id));
}

function planFlagChange(drops: Drop[], flag: DropFlag, isOn: boolean, now: Timestamp): Edit {
  const values = { [flag]: isOn };
  const put = drops
    .filter((drop) => drop[flag] !== isOn)
    .map((drop) => applyDropValues(drop, values, now));
  return {
    changeSet: { drops: { put } },
    undoMessage: `${FLAG_LABELS[flag]} ${isOn ? 'set' : 'cleared'} on ${describeDrops(put)}`,
  };
}

export function toggleStage(projectId: string, dropId: string, stage: Stage): AppThunk<Edit> {
  return commitEdit((records, { now }) => {
    const drop = requireById(getProjectContents(records, projectId).drops, dropId, 'drop');
    return planFlagChange([drop], stage, !drop[stage], now);
  });
}

/** A drop that already has the value keeps its stage date and its `updatedAt`. */
export function setDropFlag(
  projectId: string,
  dropIds: ReadonlySet<string>,
  flag: DropFlag,
  isOn: boolean,
): AppThunk<Edit> {
  return commitEdit((records, { now }) =>
    planFlagChange(findDrops(records, projectId, dropIds), flag, isOn, now),
  );
}

export function addReasonToDrops(
  projectId: string,
  dropIds: ReadonlySet<string>,
  reason: AttentionReason,
): AppThunk<Edit> {
  return commitEdit((records) => {
    const put = findDrops(records, projectId, dropIds).map((drop) => ({
      ...drop,
      notes: addAttentionReason(drop.notes, reason),
    }));
    return {
      changeSet: { drops: { put } },
      undoMessage: `“${reason}” noted on ${describeDrops(put)}`,
    };
  });
}

function requireTargetName(records: Records, projectId: string, target: MoveTarget): string {
  if ('idfId' in target) {
    const { idfs } = getProjectContents(records, projectId);
    return target.idfId === null ? NO_IDF_LABEL : requireById(idfs, target.idfId, 'IDF').name;
  }
  return target.dropTypeId === null
    ? NO_TYPE_LABEL
    : requireById(records.dropTypes, target.dropTypeId, 'type').name;
}

/** With `skipsConflicts`, the drops that would become duplicates at `target` stay unchanged. */
export function moveDrops(
  projectId: string,
  dropIds: ReadonlySet<string>,
  target: MoveTarget,
  { skipsConflicts }: { skipsConflicts: boolean },
): AppThunk<Edit> {
  return commitEdit((records) => {
    const targetName = requireTargetName(records, projectId, target);
    const { drops } = getProjectContents(records, projectId);
    const selectedDrops = findDrops(records, projectId, dropIds);
    const skippedDrops = new Set(
      skipsConflicts ? findMoveConflicts(drops, selectedDrops, target) : [],
    );
    const put = selectedDrops
      .filter((drop) => !skippedDrops.has(drop) && !isAtTarget(drop, target))
      .map((drop) => ({ ...drop, ...target }));
    const verb = 'idfId' in target ? 'Moved' : 'Changed';
    const skipNote = skippedDrops.size > 0 ? `, skipped ${formatNumber(skippedDrops.size)}` : '';
    return {
      changeSet: { drops: { put } },
      undoMessage: `${verb} ${describeDrops(put)} to ${targetName}${skipNote}`,
    };
  });
}

/** Also unlinks the drops' photos, which stay in the gallery. */
export function deleteDrops(projectId: string, dropIds: ReadonlySet<string>): AppThunk<Edit> {
  return commitEdit((records) => {
    const deletedDrops = findDrops(records, projectId, dropIds);
    const unlinkedItems = getProjectContents(records, projectId).mediaItems.map((item) => ({
      ...item,
      dropIds: item.dropIds.filter((dropId) => !dropIds.has(dropId)),
    }));
    return {
      changeSet: { drops: { remove: deletedDrops }, mediaItems: { put: unlinkedItems } },
      undoMessage: `Deleted ${describeDrops(deletedDrops)}`,
    };
  });
}
